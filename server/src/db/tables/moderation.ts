import type {
  AdminLogEntry,
  ManufacturerRequest,
  NewReport,
  Report,
  ReportTargetType,
} from "@shelfpark/contract";
import type { Generated } from "kysely";

/** What a report keeps of its target. */
export interface ReportedContent {
  authorId: string;
  title: string | null;
  text: string | null;
  photoKeys: string[];
}

interface RequestsTable {
  id: Generated<string>;
  seq: Generated<number>;
  userId: string;
  name: string;
  nameKey: string;
  status: Generated<ManufacturerRequest["status"]>;
  manufacturerId: string | null;
  createdAt: Generated<Date>;
}

interface ReportsTable extends NewReport, ReportedContent {
  id: Generated<string>;
  seq: Generated<number>;
  reporterId: string;
  status: Generated<Report["status"]>;
  createdAt: Generated<Date>;
}

export interface ModerationTables {
  manufacturerRequests: RequestsTable;
  reports: ReportsTable;
  /** A view. */
  pendingRequests: RequestsTable & { userHandle: string };
  /** A view. */
  openReports: ReportsTable & { reporterHandle: string };
  adminLog: {
    id: Generated<string>;
    seq: Generated<number>;
    action: AdminLogEntry["action"];
    adminId: string | null;
    /** Whose account, content or request it was. */
    userId: string | null;
    reportId: string | null;
    requestId: string | null;
    targetType: ReportTargetType | null;
    /** A manufacturer's name or a scale's label. */
    catalogName: string | null;
    createdAt: Generated<Date>;
  };
}
