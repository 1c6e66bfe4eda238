import type { FeatureRoutes } from "../routeTypes";

export const marketRoutes: FeatureRoutes[] = [];
