import type { ReportGroup } from "@shelfpark/contract";
import { sql } from "kysely";
import { countForBadge } from "../../db/badgeCount";
import type { Database } from "../../db/database";
import type { ReportedContent } from "../../db/tables/moderation";
import type { ReportRow } from "./reports";
import type { UserSummaryRow } from "../accounts/users";

const SHOWN_REPORTS = 20;
const SHOWN_COPIES = 5;
const SHOWN_MESSAGES = 3;

export interface ReportGroupRow
  extends
    ReportRow,
    Pick<
      ReportGroup,
      "targetDeleted" | "parentTitle" | "earlierMessages" | "reportCount" | "reports"
    > {
  author: UserSummaryRow;
  copies: Omit<ReportedContent, "authorId">[];
}

const onSameTarget = sql`"openReports" other
  where other."targetId" = oldest."targetId" and other."targetType" = oldest."targetType"`;

const reports = sql`array(
  select json_build_object('id', id, 'reporterHandle', "reporterHandle", 'reason', reason)
  from ${onSameTarget} order by seq limit ${SHOWN_REPORTS})`;

const copies = sql`array(
  select json_build_object('title', title, 'text', text, 'photoKeys', "photoKeys")
  from ${onSameTarget} group by title, text, "photoKeys" order by min(seq) limit ${SHOWN_COPIES})`;

const author = sql`(
  select json_build_object('id', id, 'handle', handle, 'avatarKey', "avatarKey", 'country', country)
  from users where id = oldest."authorId")`;

const targetDeleted = sql`case oldest."targetType"
  when 'car' then (select id from cars where id = oldest."targetId") is null
  when 'comment' then (select id from comments where id = oldest."targetId") is null
  when 'thread' then (select body from threads where id = oldest."targetId") is null
  when 'reply' then (select id from replies where id = oldest."targetId") is null
  else false end`;

// The surroundings are read as they are now, so that a report copies no third party's words.
const parentTitle = sql`case oldest."targetType"
  when 'comment' then (
    select concat_ws(' ', make, model) from comments join cars on cars.id = "carId"
    where comments.id = oldest."targetId")
  when 'reply' then (
    select threads.title from replies join threads on threads.id = "threadId"
    where replies.id = oldest."targetId")
  end`;

const earlierMessages = sql`array(
  select json_build_object('handle', handle, 'text', coalesce(earlier.text, 'Photo'))
  from messages reported
  join messages earlier on earlier."conversationId" = reported."conversationId"
    and earlier.seq between reported.seq - ${SHOWN_MESSAGES} and reported.seq - 1
  join users sender on sender.id = earlier."senderId"
  where oldest."targetType" = 'message' and reported.id = oldest."targetId" and not earlier.removed
  order by earlier.seq)`;

const fromQueue = sql`from "openReports" oldest
  where not exists (select from ${onSameTarget} and other.seq < oldest.seq)`;

/** Blocks play no part here: a moderator sees every report. */
export async function selectReportGroups(
  db: Database,
  afterSeq: number | undefined,
  limit: number,
): Promise<ReportGroupRow[]> {
  const { rows } = await sql<ReportGroupRow>`
    select oldest.*, ${author} as author, ${copies} as copies, ${reports} as reports,
      (select count(*) from ${onSameTarget}) as "reportCount", ${targetDeleted} as "targetDeleted",
      ${parentTitle} as "parentTitle", ${earlierMessages} as "earlierMessages"
    ${fromQueue} and seq > ${afterSeq ?? 0}
    order by seq limit ${limit + 1}
  `.execute(db);
  return rows;
}

export function countReportedTargets(db: Database): Promise<number> {
  return countForBadge(db, sql`${fromQueue} order by seq`);
}
