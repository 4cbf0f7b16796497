import type { Generated } from "kysely";

export interface ImportTables {
  imports: { id: Generated<string>; ownerId: string; createdAt: Generated<Date> };
}
