export interface SearchTables {
  /** A narrow row for each car that others may see. Its `seq` is the car's `postSeq`. */
  listings: { seq: number; carId: string; ownerId: string; tokens: string };
  /** The same for each of those that is for sale. Its `seq` is the car's `offerSeq`. */
  offers: SearchTables["listings"];
  /** A planned car, with the token that a matching car for sale carries. */
  wishes: { carId: string; userId: string; token: string };
}
