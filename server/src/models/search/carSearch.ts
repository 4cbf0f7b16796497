import { sql } from "kysely";
import type { Database } from "../../db/database";
import type { SeqWindow } from "../../db/newestFirst";
import { preparedQuery } from "../../db/prepared";
import { selectVisibleCars, type ViewedCarQuery, type ViewedCarRow } from "../cars/carReads";
import {
  scanFollowed,
  scanNewest,
  scanTokens,
  scanWished,
  scanWishedAndFollowed,
  type Scan,
} from "./listingScans";

interface ListingSearch extends SeqWindow {
  viewerId: string;
  /** A listing needs a token of each group. */
  groups: string[][];
  following?: boolean;
  wishlist?: boolean;
}

interface Given extends SeqWindow {
  viewerId: string;
  tsqueries: string[];
}

type Statement = (db: Database, given: Given) => Promise<ViewedCarRow[]>;

function tsquery(tokens: string[], operator: "&" | "|"): string {
  return tokens.map((token) => `'${token.replace(/['\\]/g, "$&$&")}'`).join(operator);
}

// Each choice between tokens has a tsquery of its own: merged into one, they take seconds.
function tsqueriesOf(groups: string[][]): string[] {
  const required = groups.filter((group) => group.length === 1).flat();
  const choices = groups.filter((group) => group.length > 1);
  return [tsquery(required, "&"), ...choices.map((group) => tsquery(group, "|"))].filter(Boolean);
}

function scanFor({ groups, following, wishlist }: ListingSearch): Scan {
  if (wishlist) return following ? scanWishedAndFollowed : scanWished;
  if (following) return scanFollowed;
  return groups.length > 0 ? scanTokens : scanNewest;
}

// The subqueries hide the values, for which the planner would else plan each call anew.
export function selectScanned(
  db: Database,
  scan: Scan,
  clauses: number,
  given: Given,
): ViewedCarQuery {
  const conditions = Array.from(
    { length: clauses },
    (_, index) => sql`tokens @@ (select (${given.tsqueries}::tsquery[])[${sql.lit(index + 1)}])`,
  );
  const ids = scan({
    viewerId: given.viewerId,
    before: sql`(select ${given.before}::bigint)`,
    limit: sql`(select ${given.limit}::integer)`,
    matches: sql.join([sql`true`, ...conditions], sql` and `),
  });
  return selectVisibleCars(db, given.viewerId)
    .where(sql<boolean>`cars.id = any(${ids}::uuid[])`)
    .orderBy("cars.postSeq", "desc");
}

const statements = new Map<Scan, Statement[]>();

/** Planning takes longer than most searches, so each shape of search is prepared once. */
function statementFor(scan: Scan, clauses: number): Statement {
  const byClauses = statements.get(scan) ?? [];
  statements.set(scan, byClauses);
  return (byClauses[clauses] ??= preparedQuery((db, given: Given) =>
    selectScanned(db, scan, clauses, given),
  ));
}

/** Newest post first. */
export async function searchListings(db: Database, search: ListingSearch): Promise<ViewedCarRow[]> {
  if (search.groups.some((group) => group.length === 0)) return [];
  const tsqueries = tsqueriesOf(search.groups);
  return statementFor(scanFor(search), tsqueries.length)(db, { ...search, tsqueries });
}
