import type { ExportFormat } from "@shelfpark/contract";
import type { IconName } from "../../components/Icon";

interface FormatWords {
  icon: IconName;
  title: string;
  detail: string;
  action: string;
}

export const FORMATS: Record<ExportFormat, FormatWords> = {
  xlsx: {
    icon: "grid-outline",
    title: "Spreadsheet (XLSX)",
    detail: "Every car and every field, for Excel, Numbers or Google Sheets.",
    action: "Export spreadsheet",
  },
  csv: {
    icon: "list-outline",
    title: "Plain list (CSV)",
    detail: "The same cars and fields, in a file that almost any app reads.",
    action: "Export list",
  },
  pdf: {
    icon: "shield-checkmark-outline",
    title: "Insurance inventory (PDF)",
    detail: "The cars you own, with photos, prices paid, values and totals.",
    action: "Export inventory",
  },
  zip: {
    icon: "archive-outline",
    title: "Everything (ZIP)",
    detail: "Your cars, full-size photos and all your account's data. Best on Wi-Fi.",
    action: "Export everything",
  },
};
