import type { Generated } from "kysely";

export interface ModerationTables {
  manufacturerRequests: {
    id: Generated<string>;
    seq: Generated<number>;
    userId: string;
    name: string;
    nameKey: string;
    status: Generated<"pending" | "approved" | "rejected">;
    manufacturerId: string | null;
    createdAt: Generated<Date>;
  };
}
