import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { formatDate } from "../../utils/format";

export function dayLabel(iso: string): string {
  if (isToday(iso)) return "Today";
  return isYesterday(iso) ? "Yesterday" : formatDate(iso);
}
