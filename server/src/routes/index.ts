import { accountHandlers } from "./account";
import { albumHandlers } from "./albums";
import { authHandlers } from "./auth";
import { boardHandlers } from "./boards";
import { carHandlers } from "./cars";
import { catalogHandlers } from "./catalog";
import { chatHandlers } from "./chat";
import { exploreHandlers } from "./explore";
import { exportHandlers } from "./exports";
import { importHandlers } from "./imports";
import { manufacturerRequestHandlers } from "./manufacturerRequests";
import { mediaHandlers } from "./media";
import { moderationHandlers } from "./moderation";
import { notificationHandlers } from "./notifications";
import { operationHandlers } from "./operation";
import { profileHandlers } from "./profile";
import { rankingHandlers } from "./rankings";
import { socialHandlers } from "./social";
import { statsHandlers } from "./stats";
import { subscriptionHandlers } from "./subscription";
import { syncHandlers } from "./sync";
import type { Handler } from "./handle";

export const handlers: Handler[] = [
  ...accountHandlers,
  ...albumHandlers,
  ...authHandlers,
  ...boardHandlers,
  ...carHandlers,
  ...catalogHandlers,
  ...chatHandlers,
  ...exploreHandlers,
  ...exportHandlers,
  ...importHandlers,
  ...manufacturerRequestHandlers,
  ...mediaHandlers,
  ...moderationHandlers,
  ...notificationHandlers,
  ...operationHandlers,
  ...profileHandlers,
  ...rankingHandlers,
  ...socialHandlers,
  ...statsHandlers,
  ...subscriptionHandlers,
  ...syncHandlers,
];
