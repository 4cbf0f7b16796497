import { sql, type Compilable } from "kysely";
import type { Database } from "../../db/database";
import type { SeqWindow } from "../../db/newestFirst";
import { preparedQuery } from "../../db/prepared";
import { selectVisibleCars, type ViewedCarRow } from "../cars/carReads";
import { FEED_ORDER, type Feed } from "./listings";
import { SCANS } from "./listingScans";

/** Bounds the number of statements that a connection keeps prepared. */
const MAX_SEPARATE_TOKENS = 10;

export interface ListingFilter {
  feed: Feed;
  /** A listing needs a token of each group. */
  groups: string[][];
  following?: boolean;
  wishlist?: boolean;
}

/** All that a statement's text depends on. */
interface Shape {
  feed: Feed;
  scan: keyof typeof SCANS;
  clauses: number;
}

interface Given extends SeqWindow {
  viewerId: string;
  tsqueries: string[];
}

type FoundCarRow = ViewedCarRow & { seq: number };
type Statement = (db: Database, given: Given) => Promise<FoundCarRow[]>;

function tsquery(tokens: string[], operator: "&" | "|"): string {
  return tokens.map((token) => `'${token.replace(/['\\]/g, "$&$&")}'`).join(operator);
}

// The index leaps from one clause's match to the next's, but crawls through the parts of one clause.
function tsqueriesOf(groups: string[][]): string[] {
  const required = groups.filter((group) => group.length === 1);
  const choices = groups.filter((group) => group.length > 1);
  return [
    ...required.slice(0, MAX_SEPARATE_TOKENS).map((token) => tsquery(token, "&")),
    tsquery(required.slice(MAX_SEPARATE_TOKENS).flat(), "&"),
    ...choices.map((group) => tsquery(group, "|")),
  ].filter(Boolean);
}

function scanFor({ groups, following, wishlist }: ListingFilter): Shape["scan"] {
  if (wishlist) return following ? "wishedAndFollowed" : "wished";
  if (following) return "followed";
  return groups.length > 0 ? "tokens" : "newest";
}

// The subqueries hide the values, for which the planner would else plan each call anew.
export function selectScanned(
  db: Database,
  { feed, scan, clauses }: Shape,
  given: Given,
): Compilable<FoundCarRow> {
  const conditions = Array.from(
    { length: clauses },
    (_, index) =>
      sql`tokens @@ (select (${given.tsqueries}::text[])[${sql.lit(index + 1)}]::tsquery)`,
  );
  const ids = SCANS[scan]({
    table: sql.table(feed),
    viewerId: given.viewerId,
    before: sql`(select ${given.before}::bigint)`,
    limit: sql`(select ${given.limit}::integer)`,
    matches: sql.join([sql`true`, ...conditions], sql` and `),
  });
  return selectVisibleCars(db, given.viewerId)
    .select(sql.ref<number>(FEED_ORDER[feed]).as("seq"))
    .where(sql<boolean>`cars.id = any(${ids}::uuid[])`)
    .orderBy(FEED_ORDER[feed], "desc");
}

const statements = new Map<string, Statement>();

/** Planning takes longer than most searches, so each shape of search is prepared once. */
function statementFor(shape: Shape): Statement {
  const key = Object.values(shape).join();
  const statement =
    statements.get(key) ?? preparedQuery((db, given: Given) => selectScanned(db, shape, given));
  statements.set(key, statement);
  return statement;
}

/** Newest first. */
export async function searchListings(
  db: Database,
  viewerId: string,
  filter: ListingFilter,
  { before, limit }: SeqWindow,
): Promise<FoundCarRow[]> {
  if (filter.groups.some((group) => group.length === 0)) return [];
  const tsqueries = tsqueriesOf(filter.groups);
  const shape = { feed: filter.feed, scan: scanFor(filter), clauses: tsqueries.length };
  return statementFor(shape)(db, { viewerId, before, limit, tsqueries });
}
