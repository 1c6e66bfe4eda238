import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { courseFactsSchema, courseNotesSchema } from "@local-courses/core/schemas/course";
import { READER_NAMES } from "../../config/institutionSource";
import { MAINTENANCE_PAGE, readCanned, tableOf } from "../../testing/cannedSource";
import { at, isoAt } from "../../testing/fixedRecords";
import { SourceFailure } from "../SourceFailure";
import { MAX_PAGES } from "./readList";

const CURRENT = "2027-01-04 ~ 2027-01-08";
const LONG_CLOSED = "2026-03-02 ~ 2026-03-09";
const list = (...rows) => tableOf(["강좌명", "접수기간"], ...rows);
const row = (id, period = CURRENT) => [`<a href="view.do?no=${id}">강좌 ${id}</a>`, period];
const pageOf = ({ url }) => Number(new URL(url).searchParams.get("pageIndex"));

describe("paging", () => {
  const url = "https://library.example/list.do?pageIndex=1";
  const unlinked = (page, period = CURRENT) => list([`강좌 ${page}`, period]);
  const pager =
    '<div class="paging"><a href="?pageIndex=1">1</a><a href="?pageIndex=2">2</a></div>';

  test.each([
    ["an empty page", (page) => (page > 3 ? list() : unlinked(page)), 3],
    ["a repeated page", (page) => unlinked(Math.min(page, 2)), 2],
    ["the pager's last page", (page) => unlinked(page) + pager, 2],
    [
      "two pages of long-closed courses",
      (page) => unlinked(page, [2, 4, 5].includes(page) ? LONG_CLOSED : CURRENT),
      5,
    ],
  ])("ends at %s", async (_end, answer, count) => {
    expect((await readCanned((request) => answer(pageOf(request)), { url })).courses).toHaveLength(
      count,
    );
  });

  test.each([
    ["a missing later page", (page) => (page === 1 ? unlinked(1) : undefined), /404/],
    [
      "maintenance on a later page",
      (page) => (page === 1 ? unlinked(1) : MAINTENANCE_PAGE),
      /not a course list/,
    ],
    ["a list with no end", unlinked, new RegExp(`past ${MAX_PAGES} pages`)],
  ])("fails on %s", async (_fault, answer, reason) => {
    await expect(readCanned((request) => answer(pageOf(request)), { url })).rejects.toThrow(reason);
  });
});

describe("detail pages", () => {
  const facts = {
    접수기간: "2027-01-04 10:00 ~ 2027-01-08 18:00",
    일정: "2027. 1. 12.(화), 1. 26.(화)",
    시간: "10:00~12:00",
    대상: "성인",
    정원: "12명",
    수강료: "5,000원",
    장소: "공방",
  };
  const detail = (more = {}) =>
    `<nav><a>교육대상</a><a>이용안내</a></nav><table>${Object.entries({ ...facts, ...more })
      .map(([label, value]) => `<tr><th>${label}</th><td>${value}</td></tr>`)
      .join("")}</table>`;
  const site =
    (page, rows = [row(1)]) =>
    ({ url }) =>
      url.includes("view.do") ? page : list(...rows);

  test("fill the gaps and add the deadline's hour", async () => {
    expect((await readCanned(site(detail()))).courses).toMatchObject([
      {
        applyEnd: isoAt("2027-01-08 18:00"),
        fee: 5000,
        capacity: 12,
        venue: "공방",
        audiences: ["adult"],
        sessions: [{ date: "2027-01-12", start: "10:00" }, { date: "2027-01-26" }],
      },
    ]);
  });

  test("do not overrule the list's deadline", async () => {
    const { courses } = await readCanned(
      site(detail({ 접수기간: "2027-01-04 10:00 ~ 2027-01-07 18:00" })),
    );
    expect(courses[0].applyEnd).toBe(isoAt("2027-01-08 23:59:59.999"));
  });

  test.each([undefined, MAINTENANCE_PAGE])(
    "that fail leave the last known values",
    async (broken) => {
      const { courses: known } = await readCanned(site(detail()));
      const { courses, warnings } = await readCanned(site(broken), { known });
      expect(courses).toEqual(known);
      expect(warnings).toEqual([expect.stringContaining('The page of "강좌 1" failed')]);

      const extended = await readCanned(site(broken, [row(1, "2027-01-04 ~ 2027-01-15")]), {
        known,
      });
      expect(extended.courses).toMatchObject([
        { applyEnd: isoAt("2027-01-15 23:59:59.999"), fee: 5000 },
      ]);
    },
  );

  test("are not read once a course is over, which changes nothing", async () => {
    const { courses: known } = await readCanned(site(detail()));
    const later = await readCanned(site(detail()), { known, now: at("2027-01-20 12:00") });
    expect(later.requests).toHaveLength(1);
    expect(later.courses).toEqual(known);
  });

  test("are given up after five failures in a row", async () => {
    const rows = Array.from({ length: 9 }, (_, id) => row(id));
    const { courses, requests } = await readCanned(site(undefined, rows));
    expect([courses.length, requests.length]).toEqual([9, 6]);
  });
});

test.each(READER_NAMES)(
  "%s gives sound courses or a named failure, whatever the page",
  async (reader) => {
    const pieces = [
      ...[
        "<table>",
        "<tr class=jone>",
        "<th>",
        "<td>",
        "<td colspan=999 rowspan=9>",
        "</table>",
        "<ul><li>",
        "<dl><dt>",
        "<dd>",
        "<h3>",
        "<br>",
      ],
      ...[
        '<a href="view.do?no=1">',
        '<a href="http://[">',
        `<a onclick="go('12%3')">`,
        "</a>",
        "<input type=hidden value=20270230>",
      ],
      ...[
        "강좌명",
        "접수기간",
        "접수 :",
        "교육기간",
        "정원",
        "접수중",
        "도예",
        CURRENT,
        "2.30.",
        "24:00",
        "~",
        " ",
        "\0",
        "\ud800",
      ],
      ...[
        "강좌명,접수시작일자,접수종료일자,교육시작일자,운영기관명\n",
        ",",
        '"',
        "\n",
        "2027-01-08",
      ],
      ...[
        '[{"d_sbjct_sn":1,"d_sbjct_cycl_sn":1,"d_sbjct_nm":"',
        '{"code":"response.ok","data":[{"PROGRAM_ID":1,"PROGRAM_TITLE":"',
        '"}]',
        "}",
      ],
      list(row(1)).replace("</td></tr></tbody></table>", ""),
    ];
    const pages = fc
      .array(fc.constantFrom(...pieces), { maxLength: 30, size: "max" })
      .map((parts) => parts.join(""));
    await fc.assert(
      fc.asyncProperty(pages, async (page) => {
        const outcome = await readCanned(() => page, {
          reader,
          json: reader === "json-list" ? { id: "id", fields: { title: "name" } } : undefined,
        }).catch((error) => error);
        if (outcome instanceof Error) expect(outcome).toBeInstanceOf(SourceFailure);
        else
          expect(
            courseFactsSchema
              .extend(courseNotesSchema.shape)
              .strict()
              .array()
              .safeParse(outcome.courses).error,
          ).toBeUndefined();
      }),
      { seed: 20270106, numRuns: 500 },
    );
  },
);
