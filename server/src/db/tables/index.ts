import type { AccountTables } from "./accounts";
import type { BoardTables } from "./boards";
import type { ChatTables } from "./chat";
import type { CollectionTables } from "./collections";
import type { ImportTables } from "./imports";
import type { JobTables } from "./jobs";
import type { ModerationTables } from "./moderation";
import type { SearchTables } from "./search";
import type { SocialTables } from "./social";
import type { SubscriptionTables } from "./subscriptions";

/** Columns carry the API's own names, so that no row has to be renamed on its way out. */
export interface Tables
  extends
    AccountTables,
    BoardTables,
    ChatTables,
    CollectionTables,
    ImportTables,
    JobTables,
    ModerationTables,
    SearchTables,
    SocialTables,
    SubscriptionTables {}
