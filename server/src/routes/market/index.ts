import type { FeatureRoutes } from "../routeTypes";
import { addressRoutes } from "./addresses";
import { cartRoutes } from "./cart";
import { imageRoutes } from "./images";
import { orderRoutes } from "./orders";
import { paymentRoutes } from "./payments";
import { productRoutes } from "./products";
import { staffOrderRoutes } from "./staffOrders";

export const marketRoutes: FeatureRoutes[] = [
  productRoutes,
  imageRoutes,
  cartRoutes,
  addressRoutes,
  orderRoutes,
  paymentRoutes,
  staffOrderRoutes,
];
