export interface SearchTables {
  listings: { seq: number; carId: string; ownerId: string; tokens: string };
}
