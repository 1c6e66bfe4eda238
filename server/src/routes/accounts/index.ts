import type { FeatureRoutes } from "../routeTypes";

export const accountRoutes: FeatureRoutes[] = [];
