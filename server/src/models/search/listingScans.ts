import { sql, type RawBuilder } from "kysely";
import { userVisibleTo } from "../visibility";

type Sql = RawBuilder<unknown>;

interface Wanted {
  viewerId: string;
  /** Only listings with a lower `seq`. */
  before: Sql;
  limit: Sql;
  /** A condition on a listing's `tokens`. */
  matches: Sql;
}

/**
 * A way to find a page of listings, as an array of their cars' ids. Each `offset 0` keeps the
 * planner from merging a subquery into its parent, and so holds the plan to what is written.
 */
export type Scan = (wanted: Wanted) => Sql;

const BUCKET_BITS = sql.lit(16);
const NEWEST_POSTS = sql.lit(2000);

/** Takes listings that come newest first, and looks their owners up until it has enough. */
function firstVisible(listings: Sql, viewerId: string, count: Sql): Sql {
  return sql`array(
    select "carId" from (${listings} offset 0) as found
    where (select ${userVisibleTo(viewerId, "users")} from users where id = found."ownerId")
    limit ${count}
  )`;
}

function followeesOf(viewerId: string): Sql {
  return sql`(select "followeeId" from follows where "followerId" = ${viewerId})`;
}

export const scanNewest: Scan = ({ viewerId, before, limit }) =>
  firstVisible(
    sql`select * from listings where seq < ${before} order by seq desc`,
    viewerId,
    limit,
  );

/**
 * What is common fills a page from the newest posts. What is not is looked up in the token index,
 * bucket by bucket until the page is full. `seq + 0` keeps the planner off the primary key.
 */
export const scanTokens: Scan = ({ viewerId, before, limit, matches }) => {
  const floor = sql`(select max(seq) - ${NEWEST_POSTS} from listings where seq < ${before})`;
  const newest = sql`
    select "carId", "ownerId" from (
      select * from listings where seq < ${before} and seq > ${floor} order by seq desc offset 0
    ) as newest where ${matches}`;
  const inBucket = sql`
    select "carId", "ownerId" from listings
    where seq >> ${BUCKET_BITS} = bucket and seq + 0 <= ${floor} and ${matches}
    order by seq + 0 desc`;
  const lacking = sql`${limit} - cardinality(ids)`;
  return sql`(
    with recursive probes (bucket, ids) as (
      select ${floor} >> ${BUCKET_BITS}, ${firstVisible(newest, viewerId, limit)}
      union all
      select bucket - 1, ids || ${firstVisible(inBucket, viewerId, lacking)}
      from probes where bucket >= 0 and ${lacking} > 0
    )
    select ids from probes order by bucket limit 1
  )`;
};

/** Merges a page from each collector who is followed. */
export const scanFollowed: Scan = ({ viewerId, before, limit, matches }) => {
  const listings = sql`
    select "carId", "ownerId" from ${followeesOf(viewerId)} as followed, lateral (
      select seq, "carId", "ownerId" from (
        select * from listings where "ownerId" = "followeeId" and seq < ${before}
        order by seq desc offset 0
      ) as theirs where ${matches} limit ${limit}
    ) as pages order by seq desc`;
  return firstVisible(listings, viewerId, limit);
};

/** Looks each of the viewer's wishes up in the token index. */
export const scanWished: Scan = ({ viewerId, before, limit, matches }) => {
  const listings = sql`
    select distinct seq, "carId", "ownerId"
    from (select distinct token from wishes where "userId" = ${viewerId}) as wished,
      lateral (select * from listings where tokens @@ token::tsquery offset 0) as offered
    where seq < ${before} and ${matches}
    order by seq desc`;
  return firstVisible(listings, viewerId, limit);
};

export const scanWishedAndFollowed: Scan = (wanted) =>
  scanWished({
    ...wanted,
    matches: sql`${wanted.matches} and "ownerId" in ${followeesOf(wanted.viewerId)}`,
  });
