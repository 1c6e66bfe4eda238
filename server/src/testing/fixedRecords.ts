import type { CityFile } from "../config/city";

export * from "@local-courses/core/testing/courses";

// Nothing listens on port 9, and a test server reads no source until a test asks.
const NOWHERE = "http://127.0.0.1:9";

export const TEST_CITY: CityFile = {
  name: "한빛",
  requestGapMs: 0,
  institutions: [
    { id: "central", name: "중앙도서관", kind: "library", url: `${NOWHERE}/central` },
    { id: "lakeside", name: "호수도서관", kind: "library", url: `${NOWHERE}/lakeside` },
    { id: "portal", name: "평생학습관", kind: "portal", url: `${NOWHERE}/portal` },
  ],
  news: [
    { id: "press", name: "한빛시청", source: "cityPress", url: `${NOWHERE}/press` },
    { id: "daily", name: "한빛일보", source: "localPaper", url: `${NOWHERE}/daily` },
    { id: "weekly", name: "한빛신문", source: "localPaper", url: `${NOWHERE}/weekly` },
  ],
  market: { testPayments: true, pickup: { place: "시청 앞 광장", time: "10:00~17:00" } },
};
