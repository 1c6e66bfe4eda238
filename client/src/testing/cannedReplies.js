import { addressListSchema } from "@local-courses/core/schemas/address";
import {
  followListSchema,
  keywordAlertListSchema,
  keywordMatchesSchema,
} from "@local-courses/core/schemas/alert";
import { cartSchema } from "@local-courses/core/schemas/cart";
import { cityStatusSchema } from "@local-courses/core/schemas/city";
import { staffCourseListSchema, staffCourseSchema } from "@local-courses/core/schemas/correction";
import { courseDetailSchema, courseListSchema } from "@local-courses/core/schemas/course";
import { feedbackPageSchema, feedbackSchema } from "@local-courses/core/schemas/feedback";
import { marketInfoSchema } from "@local-courses/core/schemas/market";
import {
  noticeListSchema,
  staffNewsPageSchema,
  storyPageSchema,
} from "@local-courses/core/schemas/news";
import { inboxSchema } from "@local-courses/core/schemas/notification";
import {
  orderPageSchema,
  orderSchema,
  packingDaysSchema,
  packingListSchema,
  paymentPageSchema,
  staffOrderPageSchema,
} from "@local-courses/core/schemas/order";
import { overviewSchema } from "@local-courses/core/schemas/overview";
import {
  productListSchema,
  productPageSchema,
  productSchema,
} from "@local-courses/core/schemas/product";
import { scrapeLogSchema } from "@local-courses/core/schemas/scrapeLog";
import { userSchema } from "@local-courses/core/schemas/user";
import { detailedCourse, isoAt } from "@local-courses/core/testing/courses";
import { newsItem, newsStory } from "@local-courses/core/testing/news";

// One record of each kind, all with this id, and with an empty text wherever the API allows one.
// Each reply passes its route's schema, so that no screen is tested on what the server never sends.
export const ID = "00000000-0000-4000-8000-000000000007";

const SITE = "http://127.0.0.1:9/";
const createdAt = isoAt("2027-01-06 14:40");
const course = detailedCourse({ id: ID, applyEnd: isoAt("2027-01-08 18:00"), venue: "" });
const source = {
  id: "central",
  name: "중앙도서관",
  lastFetchedAt: createdAt,
  lastStatus: "failed",
};
const story = newsItem(0, { id: ID, storyId: ID, summary: "", headline: `${course.title} 모집` });
const listed = newsStory(0, story, [{ ...story, saysMore: true }]);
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
  createdAt,
};
const items = [{ productId: ID, name: product.name, price: product.price, qty: 1 }];
const order = {
  id: ID,
  userId: ID,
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
  paymentRef: null,
  payment: "none",
  refundFailures: 0,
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
  editedAt: null,
  course,
  mine: true,
};
const counts = { found: 0, added: 0, changed: 0, removed: 0 };
const run = {
  id: ID,
  topic: "courses",
  sourceId: source.id,
  sourceName: source.name,
  startedAt: createdAt,
  finishedAt: createdAt,
  status: "failed",
  failureKind: "timeout",
  reason: "",
  warnings: ["날짜"],
  ...counts,
};
const period = {
  label: "",
  startDay: null,
  startTime: null,
  endDay: "2027-01-08",
  endTime: "18:00",
};
const staffCourse = {
  id: ID,
  institutionId: source.id,
  source: { title: course.title, applyUrl: SITE, periods: [period] },
  corrected: { periods: [period, period] },
  hidden: true,
  changedAtSource: ["periods"],
};
const page = (list) => ({ ...list, nextCursor: null });

export const STAFF = userSchema.parse({
  id: ID,
  authSubject: "operator",
  displayName: null,
  role: "staff",
  pushToken: null,
  createdAt,
});

export const REPLIES = {
  "/city": cityStatusSchema.parse({
    name: "한빛",
    sample: true,
    now: createdAt,
    sources: ["courses", "news"].map((topic) => ({ ...source, topic, url: SITE, stale: true })),
  }),
  "/courses": courseListSchema.parse({
    courses: [course],
    institutions: [{ ...source, kind: "library", sourceUrl: SITE }],
  }),
  [`/courses/${ID}`]: courseDetailSchema.parse(course),
  "/news/stories": storyPageSchema.parse(page({ stories: [listed], listedUntil: listed.listedAt })),
  "/news/notices": noticeListSchema.parse({
    notices: [{ story: listed, from: listed.listedAt, until: course.applyEnd, hasTime: true }],
  }),
  "/market": marketInfoSchema.parse({
    pickup: { place: "광장", time: "" },
    postcodeSearchUrl: "",
    payments: "test",
    inUse: true,
  }),
  "/products": productListSchema.parse({ products: [product] }),
  [`/products/${ID}`]: productSchema.parse(product),
  "/cart": cartSchema.parse({ lines: [{ product, qty: 1, addedPrice: 12_000 }] }),
  "/addresses": addressListSchema.parse({
    addresses: [{ id: ID, ...contact, ...place, isDefault: true }],
  }),
  "/orders": orderPageSchema.parse(page({ orders: [order] })),
  [`/orders/${ID}`]: orderSchema.parse(order),
  [`/orders/${ID}/pay`]: paymentPageSchema.parse({
    url: `${SITE}card`,
    returnUrl: `${SITE}return`,
  }),
  [`/orders/${ID}/abandon`]: orderSchema.parse({ ...order, status: "failed" }),
  "/follows": followListSchema.parse({
    follows: [
      {
        courseId: ID,
        createdAt,
        notifiedOpen: true,
        notifiedClose: false,
        application: null,
        course,
      },
    ],
  }),
  "/keyword-alerts": keywordAlertListSchema.parse({
    alerts: [{ id: ID, keyword: "코딩", audience: null, institutionId: null, createdAt }],
  }),
  "/notifications": inboxSchema.parse({
    notifications: [
      { id: ID, kind: "order", refId: ID, status: "paid", sentAt: createdAt, delivered: true },
    ],
  }),
  [`/notifications/${ID}/courses`]: keywordMatchesSchema.parse({
    keyword: "코딩",
    courses: [course],
  }),
  "/feedback": feedbackPageSchema.parse(page({ posts: [post] })),
  [`/feedback/${ID}`]: feedbackSchema.parse(post),
  "/admin/overview": overviewSchema.parse({
    sources: [true, false].map((stale) => ({
      ...run,
      ...source,
      id: `${stale}`,
      url: SITE,
      stale,
      courses: 0,
      reading: false,
    })),
    correctionsToReview: 1,
    missing: ["terms"],
  }),
  "/admin/courses": staffCourseListSchema.parse({ courses: [staffCourse] }),
  [`/admin/courses/${ID}`]: staffCourseSchema.parse(staffCourse),
  "/admin/scrape-runs": scrapeLogSchema.parse({ runs: [run], reading: 0, heldRemovals: [] }),
  "/admin/news": staffNewsPageSchema.parse(
    page({ items: [{ ...story, reprints: [], hidden: true }] }),
  ),
  "/admin/products": productPageSchema.parse(page({ products: [product] })),
  "/admin/orders": staffOrderPageSchema.parse(page({ orders: [order], refundsDue: 1 })),
  [`/admin/orders/${ID}`]: orderSchema.parse({ ...order, status: "paid" }),
  "/admin/packing": packingDaysSchema.parse({ days: [{ date: order.deliveryDate, orders: 1 }] }),
  [`/admin/packing/${order.deliveryDate}`]: packingListSchema.parse(
    page({ orders: [order], totals: [{ ...items[0], testQty: 1 }] }),
  ),
};
