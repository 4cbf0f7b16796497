import { isToday, isYesterday } from "date-fns";
import { formatDate } from "../../utils/format";

export function dayLabel(iso: string): string {
  if (isToday(iso)) return "Today";
  return isYesterday(iso) ? "Yesterday" : formatDate(iso);
}
