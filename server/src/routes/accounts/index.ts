import type { FeatureRoutes } from "../routeTypes";
import { authRoutes } from "./auth";

export const accountRoutes: FeatureRoutes[] = [authRoutes];
