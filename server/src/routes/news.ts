import type { FeatureRoutes } from "./routeTypes";

export const newsRoutes: FeatureRoutes = {};
