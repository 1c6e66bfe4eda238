import { randomUUID } from "node:crypto";
import type { CourseFacts } from "@local-courses/core/schemas/course";
import type { CityFile } from "../config/city";
import type { StoredCourse } from "../models/courses/tables";

/** Korea time as people write it, such as "2027-01-08 18:00", as an instant. */
export const at = (korean: string): number => Date.parse(`${korean.replace(" ", "T")}+09:00`);
export const isoAt = (korean: string): string => new Date(at(korean)).toISOString();

/** A Wednesday. */
export const TEST_NOW = at("2027-01-06 14:40");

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

export function courseFacts(overrides: Partial<CourseFacts> = {}): CourseFacts {
  return {
    externalId: randomUUID(),
    title: "어린이 코딩 교실",
    audiences: ["elementary"],
    audienceText: "초등 1~3학년",
    field: "digital",
    fee: 0,
    feeText: "무료",
    capacity: 20,
    applied: 7,
    selection: "firstCome",
    applyStart: isoAt("2027-01-04 10:00"),
    applyStartHasTime: true,
    applyEnd: isoAt("2027-01-20 18:00"),
    applyEndHasTime: true,
    classStart: "2027-02-02",
    classEnd: "2027-02-09",
    sessions: [
      { date: "2027-02-02", start: "10:00", end: "12:00" },
      { date: "2027-02-09", start: "10:00", end: "12:00" },
    ],
    scheduleText: "화 10:00~12:00",
    venue: "2층 배움터",
    applyUrl: `${NOWHERE}/apply`,
    sourceState: "open",
    ...overrides,
  };
}

export function storedCourse(overrides: Partial<StoredCourse> = {}): StoredCourse {
  return {
    ...courseFacts(),
    id: randomUUID(),
    institutionId: "central",
    previousApplyEnd: null,
    closedAt: null,
    removedAt: null,
    firstSeenAt: isoAt("2027-01-04 06:00"),
    updatedAt: isoAt("2027-01-04 06:00"),
    ...overrides,
  };
}
