import { isoAt, listedCourse } from "@local-courses/core/testing/courses";
import { newsItem } from "@local-courses/core/testing/news";

// One record of each kind, all with this id, and with an empty text wherever the API allows one.
export const ID = "7";

const createdAt = isoAt("2027-01-06 14:40");
const course = listedCourse({ id: ID, applyEnd: isoAt("2027-01-08 18:00"), venue: "" });
const source = { id: "central", name: "중앙도서관", lastFetchedAt: createdAt, stale: true };
const story = newsItem(0, { summary: "", headline: `${course.title} 모집` });
const contact = { recipient: "받는이", phone: "01012345678" };
const place = { postcode: "12345", line1: "호수로 12", line2: "" };
const product = {
  id: ID,
  name: "딸기",
  description: "",
  region: "강변동",
  images: ["/api/images/1", "/api/images/2"],
  price: 12_500,
  stock: 4,
  saleDeadline: isoAt("2027-01-08 20:00"),
  deliveryDate: "2027-01-09",
  pickupAllowed: true,
  active: true,
};
const items = [{ productId: ID, name: product.name, price: product.price, qty: 1 }];
const order = {
  id: ID,
  ...contact,
  items,
  method: "delivery",
  addressSnapshot: place,
  pickup: null,
  subtotal: 12_500,
  shippingFee: 3000,
  total: 15_500,
  deliveryDate: product.deliveryDate,
  cancelUntil: product.saleDeadline,
  status: "pending",
  failure: null,
  timeline: [{ status: "pending", at: createdAt }],
  payment: null,
  test: true,
  createdAt,
};
const post = {
  id: ID,
  category: "bug",
  body: "시간이 달라요",
  status: "open",
  reply: "",
  createdAt,
};
const counts = { found: 0, added: 0, changed: 0, removed: 0 };
const run = { id: ID, sourceName: source.name, finishedAt: createdAt, reason: "", ...counts };
const page = (list) => ({ ...list, nextCursor: null });

export const STAFF = { id: ID, authSubject: "operator", role: "staff", pushToken: null };

export const REPLIES = {
  "/city": {
    name: "한빛",
    sample: true,
    now: createdAt,
    sources: ["courses", "news"].map((topic) => ({ ...source, topic })),
  },
  "/courses": { courses: [course], institutions: [source] },
  "/news": page({ items: [story] }),
  "/market": { pickup: { place: "광장", time: "" }, postcodeSearchUrl: "", payments: "test" },
  "/products": { products: [product] },
  [`/products/${ID}`]: product,
  "/cart": { lines: [{ product, qty: 1, addedPrice: 12_000 }] },
  "/addresses": { addresses: [{ id: ID, ...contact, ...place, isDefault: true }] },
  "/orders": page({ orders: [order] }),
  [`/orders/${ID}`]: order,
  [`/orders/${ID}/pay`]: { url: "http://127.0.0.1:9/card", returnUrl: "http://127.0.0.1:9/return" },
  [`/orders/${ID}/abandon`]: { ...order, status: "failed" },
  "/follows": { follows: [{ courseId: ID, course }] },
  "/keyword-alerts": { alerts: [{ id: ID, keyword: "코딩", audience: null, institutionId: null }] },
  "/notifications": {
    notifications: [
      { id: ID, kind: "order", refId: ID, status: "paid", sentAt: createdAt, delivered: true },
    ],
  },
  [`/notifications/${ID}/courses`]: { keyword: "코딩", courses: [course] },
  "/feedback": page({ posts: [{ ...post, mine: true }] }),
  [`/feedback/${ID}`]: post,
  "/account/push-token": {},
  "/admin/scrape-runs": { runs: [{ ...run, status: "failed", warnings: ["날짜"] }], reading: 0 },
  "/admin/news": page({ items: [{ ...story, hidden: true }] }),
  "/admin/products": page({ products: [product] }),
  "/admin/orders": page({ orders: [order], refundsDue: 1 }),
  [`/admin/orders/${ID}`]: { ...order, status: "paid" },
  "/admin/packing": { days: [{ date: order.deliveryDate, orders: 1 }] },
  [`/admin/packing/${order.deliveryDate}`]: page({ orders: [order], totals: items }),
};
