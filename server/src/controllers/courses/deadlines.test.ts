import { MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import { describe, expect, test } from "vitest";
import { allSources } from "../../models/sources/sources";
import { editableSite } from "../../testing/editableSite";
import { at, isoAt } from "../../testing/fixedRecords";

const WINDOW = "2027-01-04 10:00 ~ 2027-01-20 18:00";
const DEADLINE = isoAt("2027-01-20 18:00");
const row = (no, 접수기간, more = {}) => ({
  no,
  cells: { 강좌명: `수채화 ${no}반`, 접수기간, ...more },
});
const three = (make) => [1, 2, 3].map(make);

describe("several rounds", () => {
  const rounds = (firstEnd = "1. 8.(금) 18:00") =>
    `1차 2027. 1. 4.(월) 10:00 ~ ${firstEnd}<br>추가접수 1. 18.(월) 10:00 ~ 1. 19.(화) 17:00`;

  test("are all kept, and the API names the current one without a write", async () => {
    const site = await editableSite([row(1, rounds())]);
    await site.readAt("2027-01-06 12:00");
    const [course] = await site.listed();
    expect(course).toMatchObject({
      status: "open",
      applyEnd: isoAt("2027-01-08 18:00"),
      rounds: [{ label: "1차" }, { label: "추가접수" }],
    });
    const [{ nextRunAt }] = await site
      .readAt("2027-01-07 20:00")
      .then(() => allSources(site.server.context.db));
    expect(nextRunAt).toBe(isoAt("2027-01-07 21:00"));

    site.server.clock.now = at("2027-01-12 12:00");
    const inTheGap = {
      ...course,
      status: "upcoming",
      applyStart: isoAt("2027-01-18 10:00"),
      applyEnd: isoAt("2027-01-19 17:00"),
    };
    expect(await site.listed()).toEqual([inTheGap]);
    expect(await site.detail(course.id)).toMatchObject(inTheGap);
    expect(await site.readAt("2027-01-12 12:00")).toMatchObject({ changed: 0, removed: 0 });
  });

  test("on the course's page outlast a list that shows their span", async () => {
    const site = await editableSite([
      { ...row(1, "2027-01-04 ~ 2027-01-19"), page: { 접수기간: rounds() } },
    ]);
    await site.readAt("2027-01-06 06:00");
    expect(await site.readAt("2027-01-06 12:00")).toMatchObject({ changed: 0, pagesRead: [] });
    expect(await site.listed()).toMatchObject([{ applyEnd: isoAt("2027-01-08 18:00") }]);
  });

  test("show a move only in the round that moved", async () => {
    const site = await editableSite([row(1, rounds())]);
    await site.readAt("2027-01-06 12:00");
    site.rows = [row(1, rounds("1. 9.(토) 18:00"))];
    await site.readAt("2027-01-07 12:00");
    expect(await site.listed()).toMatchObject([{ previousApplyEnd: isoAt("2027-01-08 18:00") }]);
    await site.readAt("2027-01-11 12:00");
    expect(await site.listed()).toMatchObject([{ previousApplyEnd: null }]);
  });

  test.each([
    ["drops the round that is over", rounds()],
    ["shows one round at a time", "2027-01-04 10:00 ~ 2027-01-08 18:00"],
  ])("are no moved deadline where the site %s", async (_how, before) => {
    const site = await editableSite([row(1, before)]);
    await site.readAt("2027-01-06 12:00");
    site.rows = [row(1, "2027-01-18 10:00 ~ 2027-01-19 17:00")];
    await site.readAt("2027-01-11 12:00");
    expect(await site.listed()).toMatchObject([{ previousApplyEnd: null, rounds: [] }]);
  });

  test("closed between them reopens, unless the site still says so in the next", async () => {
    const site = await editableSite([row(1, rounds(), { 상태: "접수마감" })]);
    await site.readAt("2027-01-11 12:00");
    expect(await site.readAt("2027-01-12 12:00")).toMatchObject({ changed: 0 });
    site.server.clock.now = at("2027-01-18 10:00");
    expect(await site.listed()).toMatchObject([{ status: "open", sourceState: null }]);
    await site.readAt("2027-01-18 11:00");
    expect(await site.listed()).toMatchObject([{ sourceState: "closed" }]);
  });
});

describe("a changed date spelling", () => {
  const ODD = "04/01/2027 ~ 20/01/2027";

  test("keeps every deadline, shows the wording and fails until it is mended", async () => {
    const site = await editableSite(three((no) => row(no, WINDOW)));
    await site.readAt("2027-01-06 06:00");
    const before = await site.listed();
    site.rows = three((no) => row(no, ODD));
    for (const time of ["2027-01-06 12:00", "2027-01-06 13:00"]) {
      expect(await site.readAt(time)).toMatchObject({
        status: "failed",
        reason: expect.stringContaining(`3 of 3 deadlines cannot be read, such as "${ODD}"`),
      });
      expect(await site.listed()).toMatchObject(
        three(() => ({ applyEnd: DEADLINE, applyText: ODD })),
      );
    }
    site.rows = three((no) => row(no, WINDOW));
    expect(await site.readAt("2027-01-06 14:00")).toMatchObject({ status: "ok" });
    expect(await site.listed()).toEqual(
      before.map((course) => ({ ...course, updatedAt: isoAt("2027-01-06 14:00") })),
    );
  });

  test("on one course is a warning, and that course keeps its own read time", async () => {
    const site = await editableSite(three((no) => row(no, WINDOW)));
    await site.readAt("2027-01-06 06:00");
    site.rows[0] = row(1, "1월 하순까지");
    await site.readAt("2027-01-06 12:00");
    expect(await site.readAt("2027-01-06 18:00")).toMatchObject({ status: "ok", changed: 0 });
    const [odd, sound] = await Promise.all((await site.listed()).map(({ id }) => site.detail(id)));
    expect(odd).toMatchObject({
      applyEnd: DEADLINE,
      applyText: "1월 하순까지",
      readAt: isoAt("2027-01-06 06:00"),
    });
    expect(sound).toMatchObject({ applyText: null, readAt: isoAt("2027-01-06 18:00") });
  });

  test("or a period that vanishes loses no deadline either", async () => {
    const classes = { 교육기간: "2027-02-02 ~ 2027-02-23" };
    const site = await editableSite(three((no) => row(no, WINDOW, classes)));
    await site.readAt("2027-01-06 06:00");
    site.rows = three((no) => row(no, "", classes));
    for (const time of ["2027-01-06 12:00", "2027-01-06 13:00"]) {
      expect(await site.readAt(time)).toMatchObject({ status: "failed" });
    }
    expect(await site.listed()).toMatchObject(three(() => ({ applyEnd: DEADLINE })));
  });
});

describe("deadlines that only course pages have", () => {
  const onPage = (no) => ({
    no,
    cells: { 강좌명: `수채화 ${no}반`, 교육기간: "2027-02-02 ~ 2027-02-23", 상태: "접수중" },
    page: { 접수기간: no === 1 ? "2027-01-04 10:00 ~ 2027-01-07 10:00" : WINDOW },
  });

  test("put the source out of date while the pages are down", async () => {
    const site = await editableSite(three(onPage));
    await site.readAt("2027-01-06 06:00");
    const before = await site.listed();
    site.isDown = () => true;
    expect(await site.readAt("2027-01-06 12:00")).toMatchObject({
      status: "failed",
      reason: expect.stringMatching(/own pages.*404/),
    });
    const { sources } = (await site.server.call("GET", "/api/city")).body;
    expect(sources).toMatchObject([{ name: "중앙도서관", stale: true }]);
    const [{ nextRunAt }] = await allSources(site.server.context.db);
    expect(nextRunAt).toBe(toIso(site.server.clock.now + 10 * MINUTE));
    expect(await site.listed()).toEqual(before);

    site.isDown = () => false;
    expect(await site.readAt("2027-01-06 12:10")).toMatchObject({ status: "ok", pagesRead: [1] });
    const readAts = await Promise.all(before.map(async ({ id }) => (await site.detail(id)).readAt));
    expect(readAts).toEqual(
      ["12:10", "06:00", "06:00"].map((clock) => isoAt(`2027-01-06 ${clock}`)),
    );
  });

  test("leave the source sound when one page alone is broken", async () => {
    const site = await editableSite(three(onPage));
    await site.readAt("2027-01-06 06:00");
    site.isDown = (no) => no === 1;
    expect(await site.readAt("2027-01-06 12:00")).toMatchObject({
      status: "ok",
      pagesRead: [1, 2],
      warnings: [expect.stringContaining("수채화 1반")],
    });
  });

  test("are read on every run while near, and once after, for an extension", async () => {
    const site = await editableSite(three(onPage));
    await site.readAt("2027-01-07 06:00");
    const pages = [];
    for (const clock of ["09:00", "12:00", "18:00"]) {
      pages.push((await site.readAt(`2027-01-07 ${clock}`)).pagesRead);
    }
    expect(pages).toEqual([[1], [1], []]);
  });
});

test("a list with its oldest courses first is read to its end", async () => {
  const archive = Array.from({ length: 40 }, (_, index) => {
    const day = toIso(at("2026-01-05 12:00") + index * 7 * 24 * 60 * MINUTE).slice(0, 10);
    return row(index + 1, `${day} ~ ${day}`);
  });
  const site = await editableSite([...archive, row(41, WINDOW)]);
  expect(await site.readAt("2027-01-06 12:00")).toMatchObject({ status: "ok", found: 41 });
  expect(await site.listed()).toMatchObject([{ title: "수채화 41반" }]);

  site.rows.reverse();
  expect(await site.readAt("2027-01-06 18:00")).toMatchObject({ found: 30, removed: 0 });
});
