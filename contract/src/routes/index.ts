import { accountRoutes } from "./account";
import { albumRoutes } from "./albums";
import { authRoutes } from "./auth";
import { boardRoutes } from "./boards";
import { carRoutes } from "./cars";
import { catalogRoutes } from "./catalog";
import { chatRoutes } from "./chat";
import { exploreRoutes } from "./explore";
import { exportRoutes } from "./exports";
import { importRoutes } from "./imports";
import { manufacturerRequestRoutes } from "./manufacturerRequests";
import { mediaRoutes } from "./media";
import { moderationRoutes } from "./moderation";
import { notificationRoutes } from "./notifications";
import { operationRoutes } from "./operation";
import { profileRoutes } from "./profile";
import { rankingRoutes } from "./rankings";
import { socialRoutes } from "./social";
import { statsRoutes } from "./stats";
import { subscriptionRoutes } from "./subscription";
import { syncRoutes } from "./sync";

/** Every HTTP route, by the name that the server, the app and the tests call it. */
export const routes = {
  ...accountRoutes,
  ...albumRoutes,
  ...authRoutes,
  ...boardRoutes,
  ...carRoutes,
  ...catalogRoutes,
  ...chatRoutes,
  ...exploreRoutes,
  ...exportRoutes,
  ...importRoutes,
  ...manufacturerRequestRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...operationRoutes,
  ...profileRoutes,
  ...rankingRoutes,
  ...socialRoutes,
  ...statsRoutes,
  ...subscriptionRoutes,
  ...syncRoutes,
};
