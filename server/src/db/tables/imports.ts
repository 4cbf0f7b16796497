import type { Generated } from "kysely";

/** What a row of a sheet is known by when it comes again. */
export interface RowIdentity {
  /** A hash of the owner with our exported id, or else with the name, color and item number. */
  key: string;
  /** By `nameKey`, which stays the same when an unlisted manufacturer joins the list. */
  manufacturer: string | null;
  scaleId: string | null;
  /** A hash of all the cells, which tells copies apart for as long as they are unchanged. */
  fingerprint: string;
}

export interface ImportTables {
  imports: {
    id: Generated<string>;
    ownerId: string;
    fileName: string;
    created: number;
    /** The albums that it created. */
    albumIds: string[];
    /** A car that still has this revision is untouched since the import. */
    revision: number;
    undone: Generated<boolean>;
    createdAt: Generated<Date>;
  };
  importedRows: RowIdentity & {
    importId: string;
    carId: string;
    /** Stands in for the import's, once the car was written again without being edited. */
    revision?: number | null;
  };
}
