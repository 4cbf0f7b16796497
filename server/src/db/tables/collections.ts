import type { AlbumInfo, CarFields, Money, Sale } from "@shelfpark/contract";
import type { Generated } from "kysely";

/** The part of a car that a change decides. The other columns follow from it. */
export interface CarRecord extends CarFields {
  id: string;
  sales: Sale[];
  removed: boolean;
  createdAt: Date;
}

interface CarsTable extends CarRecord {
  seq: Generated<number>;
  ownerId: string;
  likeCount: Generated<number>;
  commentCount: Generated<number>;
  /** Rises with posting time. Null while unposted. */
  postSeq: number | null;
  /** Rises with the time of going on sale. Null while the car isn't in For Sale. */
  offerSeq: number | null;
  /** What `isListed` says of this row. */
  listed: boolean;
  manufacturerKey: string | null;
  /** The `nameKey` of the requested manufacturer, while the car waits for it. */
  awaitedKey: string | null;
  scaleRatio: number | null;
  makeKey: string | null;
  modelKey: string;
  revision: number;
  updatedAt: Date;
}

interface Totals {
  userId: string;
  currency: string;
  totalValue: Money;
  carCount: number;
}

export interface CollectionTables {
  manufacturers: {
    id: Generated<string>;
    name: string;
    /** `nameKey(name)` */
    nameKey: string;
    /** `foldText(name)` */
    sortKey: string;
    country: string | null;
    active: Generated<boolean>;
  };
  scales: { id: Generated<string>; ratio: number; common: Generated<boolean> };
  albums: {
    id: Generated<string>;
    seq: Generated<number>;
    ownerId: string;
    name: string;
    kind: AlbumInfo["kind"];
    createdAt: Generated<Date>;
  };
  cars: CarsTable;
  deletedCars: { ownerId: string; id: string; revision: number };
  epoch: { id: string };
  collectionTotals: Totals;
  valueSnapshots: Totals & { date: string };
}
