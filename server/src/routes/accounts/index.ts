import type { FeatureRoutes } from "../routeTypes";
import { ownAccountRoutes } from "./account";
import { authRoutes } from "./auth";
import { followRoutes } from "./follows";
import { inboxRoutes } from "./inbox";
import { keywordAlertRoutes } from "./keywordAlerts";

export const accountRoutes: FeatureRoutes[] = [
  authRoutes,
  ownAccountRoutes,
  followRoutes,
  keywordAlertRoutes,
  inboxRoutes,
];
