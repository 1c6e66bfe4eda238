import { later, type StackScreens } from "./stackScreen";

export const MARKET_SCREENS: StackScreens = {
  ProductDetail: {
    component: later("ProductDetail"),
    title: "market.productTitle",
    path: "products/:id",
  },
  Cart: { component: later("Cart"), title: "cart.title", path: "cart", access: "resident" },
  Checkout: {
    component: later("Checkout"),
    title: "checkout.title",
    path: "checkout",
    access: "resident",
  },
  Payment: {
    component: later("Payment"),
    title: "checkout.paymentTitle",
    path: "orders/:id/pay",
    access: "resident",
  },
  OrderResult: {
    component: later("OrderResult"),
    title: "orders.detailTitle",
    path: "orders/:id",
    access: "resident",
  },
  Orders: { component: later("Orders"), title: "shell.orders", path: "orders", access: "resident" },
  Addresses: {
    component: later("Addresses"),
    title: "shell.addresses",
    path: "addresses",
    access: "resident",
  },
  AddressNew: {
    component: later("AddressNew"),
    title: "addresses.add",
    path: "addresses/new",
    access: "resident",
  },
  AddressEdit: {
    component: later("AddressEdit"),
    title: "addresses.edit",
    path: "addresses/:id",
    access: "resident",
  },
  AdminProducts: {
    component: later("AdminProducts"),
    title: "shop.products",
    path: "admin/products",
    access: "staff",
  },
  AdminProductNew: {
    component: later("AdminProductNew"),
    title: "shop.newProduct",
    path: "admin/products/new",
    access: "staff",
  },
  AdminProductEdit: {
    component: later("AdminProductEdit"),
    title: "shop.editProduct",
    path: "admin/products/:id",
    access: "staff",
  },
  AdminOrders: {
    component: later("AdminOrders"),
    title: "shop.orders",
    path: "admin/orders",
    access: "staff",
  },
  AdminOrder: {
    component: later("AdminOrder"),
    title: "orders.detailTitle",
    path: "admin/orders/:id",
    access: "staff",
  },
  AdminPacking: {
    component: later("AdminPacking"),
    title: "shop.packing",
    path: "admin/packing",
    access: "staff",
  },
};
