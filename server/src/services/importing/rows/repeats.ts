import { batchesOf } from "../../../db/batches";
import type { Database } from "../../../db/database";
import type { RowIdentity } from "../../../db/tables/imports";
import { selectEarlierRows, selectOwnCarIds, type EarlierRow } from "../../../models/imports";
import { forEachPaced } from "../pacing";
import { identityOfExported } from "./identity";
import type { PlannedRow } from "./readRow";

/** Two rows pair up when one of the labels that the new one seeks is among the earlier one's. */
interface Likeness {
  labels(earlier: RowIdentity): string[];
  seeks(row: RowIdentity): string[];
}

const ANY = "*";
type Part = string | null;

function labelsFor(key: string, manufacturers: Part[], scales: Part[]): string[] {
  return manufacturers.flatMap((maker) => scales.map((scale) => [key, maker, scale].join()));
}

function both(label: (row: RowIdentity) => Part[]): Likeness {
  const labels = (row: RowIdentity): string[] => [label(row).join()];
  return { labels, seeks: labels };
}

/** From the closest to the loosest, so that of several copies it is the added one that is new. */
const LIKENESSES: Likeness[] = [
  both((row) => [row.key, row.manufacturer, row.scaleId, row.fingerprint]),
  both((row) => [row.key, row.manufacturer, row.scaleId]),
  // A default chosen on only one of two imports doesn't make the file's cars different ones.
  {
    labels: ({ key, manufacturer, scaleId }) => labelsFor(key, [manufacturer, ANY], [scaleId, ANY]),
    seeks: ({ key, manufacturer, scaleId }) =>
      labelsFor(
        key,
        manufacturer ? [manufacturer, null] : [ANY],
        scaleId ? [scaleId, null] : [ANY],
      ),
  },
];

async function loadEarlier(
  db: Database,
  ownerId: string,
  rows: PlannedRow[],
): Promise<EarlierRow[]> {
  const found: EarlierRow[][] = [];
  for (const keys of batchesOf([...new Set(rows.map(({ identity }) => identity.key))])) {
    found.push(await selectEarlierRows(db, keys));
  }
  for (const ids of batchesOf([...new Set(rows.flatMap((row) => row.exportedId ?? []))])) {
    const ownIds = await selectOwnCarIds(db, ownerId, ids);
    found.push(ownIds.map((id) => ({ ...identityOfExported(ownerId, id), deleted: false })));
  }
  // Rows are taken from the end, where a car that still exists should be.
  return found.flat().sort((a, b) => Number(b.deleted) - Number(a.deleted));
}

async function pairUp(
  rows: PlannedRow[],
  free: Set<EarlierRow>,
  likeness: Likeness,
): Promise<void> {
  const byLabel = new Map<string, EarlierRow[]>();
  await forEachPaced(free, (earlier) => {
    for (const label of likeness.labels(earlier)) {
      const alike = byLabel.get(label) ?? [];
      alike.push(earlier);
      byLabel.set(label, alike);
    }
  });

  const take = (row: PlannedRow): EarlierRow | undefined => {
    for (const label of likeness.seeks(row.identity)) {
      const alike = byLabel.get(label) ?? [];
      for (let earlier = alike.pop(); earlier; earlier = alike.pop()) {
        if (free.delete(earlier)) return earlier;
      }
    }
    return undefined;
  };
  await forEachPaced(rows, (row) => {
    const earlier = take(row);
    if (earlier) row.outcome = earlier.deleted ? "deleted" : "known";
  });
}

/** Marks the rows that came in before. Each earlier row accounts for one copy. */
export async function markRepeats(
  db: Database,
  ownerId: string,
  rows: PlannedRow[],
): Promise<void> {
  const unpaired = (): PlannedRow[] => rows.filter(({ outcome }) => outcome === "new");
  const free = new Set(await loadEarlier(db, ownerId, unpaired()));
  for (const likeness of LIKENESSES) {
    if (free.size > 0) await pairUp(unpaired(), free, likeness);
  }
}
