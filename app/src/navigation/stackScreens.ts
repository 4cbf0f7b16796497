import { adminScreens, type AdminParams } from "../screens/admin/stack";
import { albumScreens, type AlbumParams } from "../screens/albums/stack";
import { boardScreens, type BoardParams } from "../screens/boards/stack";
import { carDetailScreens, type CarDetailParams } from "../screens/carDetail/stack";
import { carFormScreens, type CarFormParams } from "../screens/carForm/stack";
import { chatScreens, type ChatParams } from "../screens/chat/stack";
import { collectionScreens, type CollectionParams } from "../screens/collection/stack";
import { collectorScreens, type CollectorParams } from "../screens/collector/stack";
import { exploreScreens, type ExploreParams } from "../screens/explore/stack";
import { exportScreens, type ExportParams } from "../screens/exporting/stack";
import { importScreens, type ImportParams } from "../screens/importing/stack";
import { notificationScreens, type NotificationParams } from "../screens/notifications/stack";
import { paywallScreens, type PaywallParams } from "../screens/paywall/stack";
import { requestScreens, type RequestParams } from "../screens/requests/stack";
import { settingsScreens, type SettingsParams } from "../screens/settings/stack";
import { statsScreens, type StatsParams } from "../screens/stats/stack";

export type FeatureParams = AdminParams &
  AlbumParams &
  BoardParams &
  CarDetailParams &
  CarFormParams &
  ChatParams &
  CollectionParams &
  CollectorParams &
  ExploreParams &
  ExportParams &
  ImportParams &
  NotificationParams &
  PaywallParams &
  RequestParams &
  SettingsParams &
  StatsParams;

/** Every screen that opens over the tabs. Each feature lists its own. */
export const stackScreens = {
  ...adminScreens,
  ...albumScreens,
  ...boardScreens,
  ...carDetailScreens,
  ...carFormScreens,
  ...chatScreens,
  ...collectionScreens,
  ...collectorScreens,
  ...exploreScreens,
  ...exportScreens,
  ...importScreens,
  ...notificationScreens,
  ...paywallScreens,
  ...requestScreens,
  ...settingsScreens,
  ...statsScreens,
};
