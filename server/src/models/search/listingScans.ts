import { sql, type RawBuilder } from "kysely";
import { userVisibleTo } from "../visibility";

type Sql = RawBuilder<unknown>;

interface Wanted {
  /** `listings` or `offers`. */
  table: Sql;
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
type Scan = (wanted: Wanted) => Sql;

const BUCKET_BITS = sql.lit(16);
const NEWEST_POSTS = sql.lit(2000);
const TRIAL_BUCKETS = sql.lit(2);
const MOST_FETCHED_AT_ONCE = sql.lit(500);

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

const newest: Scan = ({ table, viewerId, before, limit }) =>
  firstVisible(
    sql`select * from ${table} where seq < ${before} order by seq desc`,
    viewerId,
    limit,
  );

/**
 * What is common fills a page from the newest posts. What is not is looked up in the token index,
 * bucket by bucket until the page is full. What fills under a quarter of it in the first buckets is
 * so rare that one lookup of all the rest is cheaper, unless that shows it to be common further back.
 * `seq + 0` keeps the planner off the primary key.
 */
const tokens: Scan = ({ table, viewerId, before, limit, matches }) => {
  const floor = sql`(select seq from floor)`;
  const firstBucket = sql`(${floor} >> ${BUCKET_BITS})`;
  const inNewest = sql`
    select "carId", "ownerId" from (
      select * from ${table} where seq < ${before} and seq > ${floor} order by seq desc offset 0
    ) as newest where ${matches}`;
  const inBucket = sql`
    select "carId", "ownerId" from ${table}
    where seq >> ${BUCKET_BITS} = bucket and seq + 0 <= ${floor} and ${matches}
    order by seq + 0 desc`;
  const restIfFew = sql`
    select coalesce(array_agg(seq), '{}') from (
      select seq from ${table} where seq + 0 < (bucket + 1) << ${BUCKET_BITS} and ${matches}
      limit ${MOST_FETCHED_AT_ONCE}
    ) as older having count(*) < ${MOST_FETCHED_AT_ONCE}`;
  const inRest = sql`select "carId", "ownerId" from ${table} where seq = any(rest) order by seq desc`;
  const seemsRare = sql`bucket = ${firstBucket} - ${TRIAL_BUCKETS} and cardinality(ids) * 4 < ${limit}`;
  const lacking = sql`${limit} - cardinality(ids)`;
  return sql`(
    with recursive floor as (
      select max(seq) - ${NEWEST_POSTS} as seq from ${table} where seq < ${before}
    ), probes (bucket, ids) as (
      select ${firstBucket}, ${firstVisible(inNewest, viewerId, limit)}
      union all
      select case when rest is null then bucket - 1 else -1 end,
        ids || case when rest is null
          then ${firstVisible(inBucket, viewerId, lacking)}
          else ${firstVisible(inRest, viewerId, lacking)} end
      from probes, lateral (select case when ${seemsRare} then (${restIfFew}) end offset 0) as _ (rest)
      where bucket >= 0 and ${lacking} > 0
    )
    select ids from probes order by bucket limit 1
  )`;
};

/** Merges a page from each collector who is followed. */
const followed: Scan = ({ table, viewerId, before, limit, matches }) => {
  const listings = sql`
    select "carId", "ownerId" from ${followeesOf(viewerId)} as followed, lateral (
      select seq, "carId", "ownerId" from (
        select * from ${table} where "ownerId" = "followeeId" and seq < ${before}
        order by seq desc offset 0
      ) as theirs where ${matches} limit ${limit}
    ) as pages order by seq desc`;
  return firstVisible(listings, viewerId, limit);
};

/** Looks each of the viewer's wishes up in the token index. */
const wished: Scan = ({ table, viewerId, before, limit, matches }) => {
  const listings = sql`
    select distinct seq, "carId", "ownerId"
    from (select distinct token from wishes where "userId" = ${viewerId}) as wished,
      lateral (select * from ${table} where tokens @@ token::tsquery offset 0) as offered
    where seq < ${before} and ${matches}
    order by seq desc`;
  return firstVisible(listings, viewerId, limit);
};

const wishedAndFollowed: Scan = (wanted) =>
  wished({
    ...wanted,
    matches: sql`${wanted.matches} and "ownerId" in ${followeesOf(wanted.viewerId)}`,
  });

export const SCANS = { newest, tokens, followed, wished, wishedAndFollowed };
