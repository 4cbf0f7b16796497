import { sql, type RawBuilder } from "kysely";
import type { Database } from "../db/database";
import { selectVisibleCars, type ViewedCarQuery, type ViewedCarRow } from "./carReads";
import { userVisibleTo } from "./visibility";

export interface ListingRange {
  viewerId: string;
  /** Only listings with a lower `seq`. */
  before: number;
  limit: number;
}

export interface ListingSearch extends ListingRange {
  /** A listing needs a token of each group. */
  groups: string[][];
  following?: boolean;
  wishlist?: boolean;
}

type Sql = RawBuilder<unknown>;

const BUCKET_BITS = sql.lit(16);
const NEWEST_ROWS = sql.lit(2000);

function tsquery(tokens: string[], operator: "&" | "|"): string {
  return tokens.map((token) => `'${token.replace(/['\\]/g, "$&$&")}'`).join(operator);
}

// Each choice between tokens has a clause of its own: merged into one tsquery, they take seconds.
function hasTokens(groups: string[][]): Sql {
  const required = groups.filter((group) => group.length === 1).flat();
  const choices = groups.filter((group) => group.length > 1);
  const clauses = [tsquery(required, "&"), ...choices.map((group) => tsquery(group, "|"))]
    .filter(Boolean)
    .map((query) => sql`tokens @@ ${query}::tsquery`);
  return sql.join([sql`true`, ...clauses], sql` and `);
}

/** An array of the first cars that the viewer may see, of some listings that come newest first. */
function firstVisible(listings: Sql, viewerId: string, count: number | Sql): Sql {
  // As a scalar subquery, an owner is looked up only until the page is full.
  return sql`array(
    select "carId" from (${listings} offset 0) as found
    where (select ${userVisibleTo(viewerId, "users")} from users where id = found."ownerId")
    limit ${count}
  )`;
}

function newestBefore(before: number): Sql {
  return sql`select * from listings where seq < ${before} order by seq desc`;
}

/**
 * What is common fills a page from the newest rows. What is not is looked up in the token index,
 * bucket by bucket until the page is full. `seq + 0` keeps the planner off the primary key.
 */
function amongEveryone({ viewerId, before, limit, groups }: ListingSearch): Sql {
  const floor = sql`(select max(seq) - ${NEWEST_ROWS} from listings where seq < ${before})`;
  const newest = sql`
    select "carId", "ownerId" from (
      select * from listings where seq < ${before} and seq > ${floor} order by seq desc offset 0
    ) as newest where ${hasTokens(groups)}`;
  const inBucket = sql`
    select "carId", "ownerId" from listings
    where seq >> ${BUCKET_BITS} = bucket and seq + 0 <= ${floor} and ${hasTokens(groups)}
    order by seq + 0 desc`;
  return sql`(
    with recursive probes (bucket, ids) as (
      select ${floor} >> ${BUCKET_BITS}, ${firstVisible(newest, viewerId, limit)}
      union all
      select bucket - 1, ids || ${firstVisible(inBucket, viewerId, sql`${limit} - cardinality(ids)`)}
      from probes where bucket >= 0 and cardinality(ids) < ${limit}
    )
    select ids from probes order by bucket limit 1
  )`;
}

function followeesOf(viewerId: string): Sql {
  return sql`(select "followeeId" from follows where "followerId" = ${viewerId})`;
}

/** Reads a page from each collector who is followed. */
function amongFollowed({ viewerId, before, limit, groups }: ListingSearch): Sql {
  const listings = sql`
    select "carId", "ownerId" from ${followeesOf(viewerId)} as followed, lateral (
      select seq, "carId", "ownerId" from (
        select * from listings where "ownerId" = "followeeId" and seq < ${before}
        order by seq desc offset 0
      ) as theirs where ${hasTokens(groups)} limit ${limit}
    ) as pages order by seq desc`;
  return firstVisible(listings, viewerId, limit);
}

/** Looks each of the viewer's wishes up in the token index. */
function amongWished({ viewerId, before, limit, groups, following }: ListingSearch): Sql {
  const listings = sql`
    select distinct seq, "carId", "ownerId"
    from (select distinct token from wishes where "userId" = ${viewerId}) as wished,
      lateral (select * from listings where tokens @@ token::tsquery offset 0) as offered
    where seq < ${before} and ${hasTokens(groups)}
      ${following ? sql`and "ownerId" in ${followeesOf(viewerId)}` : sql``}
    order by seq desc`;
  return firstVisible(listings, viewerId, limit);
}

function selectFound(db: Database, viewerId: string, ids: Sql): ViewedCarQuery {
  return selectVisibleCars(db, viewerId)
    .where(sql<boolean>`cars.id = any(${ids}::uuid[])`)
    .orderBy("cars.postSeq", "desc");
}

export function selectFeed(
  db: Database,
  { viewerId, before, limit }: ListingRange,
): ViewedCarQuery {
  return selectFound(db, viewerId, firstVisible(newestBefore(before), viewerId, limit));
}

export async function searchListings(db: Database, search: ListingSearch): Promise<ViewedCarRow[]> {
  const { viewerId, groups, following, wishlist } = search;
  if (groups.some((group) => group.length === 0)) return [];
  if (wishlist) return selectFound(db, viewerId, amongWished(search)).execute();
  if (following) return selectFound(db, viewerId, amongFollowed(search)).execute();
  if (groups.length > 0) return selectFound(db, viewerId, amongEveryone(search)).execute();
  return selectFeed(db, search).execute();
}
