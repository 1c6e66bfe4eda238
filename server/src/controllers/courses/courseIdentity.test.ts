import { describe, expect, test } from "vitest";
import { editableSite } from "../../testing/editableSite";
import { isoAt } from "../../testing/fixedRecords";

const CELLS = {
  강좌명: "생활 요가",
  접수기간: "2027-01-04 10:00 ~ 2027-01-20 18:00",
  교육기간: "2027-02-02 ~ 2027-02-23",
  교육시간: "화 10:00~12:00",
  장소: "다목적실",
};
const unlinked = (cells = {}) => ({ cells: { ...CELLS, ...cells } });
const idsBy = async (site, key) =>
  Object.fromEntries((await site.listed()).map((course) => [course[key], course.id]));

describe("a course with no link", () => {
  test.each([
    { 장소: "대강당" },
    { 교육기간: "2027-02-09 ~ 2027-03-02" },
    { 장소: "대강당", 교육기간: "2027-02-09 ~ 2027-03-02" },
  ])("is the same record after %o", async (edit) => {
    const site = await editableSite([unlinked()]);
    await site.readAt("2027-01-06 06:00");
    const [{ id, externalId }] = await site.listed();
    site.rows = [unlinked(edit)];
    expect(await site.readAt("2027-01-06 12:00")).toMatchObject({
      added: 0,
      changed: 1,
      removed: 0,
    });
    expect(await site.readAt("2027-01-06 18:00")).toMatchObject({
      added: 0,
      changed: 0,
      removed: 0,
    });
    expect(await site.listed()).toMatchObject([{ id, externalId }]);
  });

  test("is told from its namesake when both are edited", async () => {
    const evening = { 교육시간: "목 19:00~21:00" };
    const site = await editableSite([unlinked(), unlinked(evening)]);
    await site.readAt("2027-01-06 06:00");
    const before = await idsBy(site, "scheduleText");
    site.rows = [unlinked({ ...evening, 장소: "대강당" }), unlinked({ 장소: "대강당" })];
    expect(await site.readAt("2027-01-06 12:00")).toMatchObject({ added: 0, changed: 2 });
    expect(await idsBy(site, "scheduleText")).toEqual(before);
  });

  test.each([
    [
      "the next term's",
      { 접수기간: "2027-02-01 ~ 2027-02-19", 교육기간: "2027-03-02 ~ 2027-03-23" },
    ],
    ["another course in its place", { 강좌명: "생활 도예" }],
  ])("is not %s", async (_what, other) => {
    const site = await editableSite([unlinked()]);
    await site.readAt("2027-01-06 06:00");
    site.rows = [unlinked(other)];
    expect(await site.readAt("2027-01-06 12:00")).toMatchObject({ added: 1, removed: 1 });
  });

  test.each(["생활 요가", "접수중 생활 요가 김하늘", "수강신청"])(
    "that 0.1.0 stored as %s keeps its ids",
    async (title) => {
      const site = await editableSite([unlinked()]);
      const [{ id, externalId }] = await site.server.addCourses({
        title,
        externalId: "9f2c41d07be35a68",
        applyEnd: isoAt("2027-01-20 23:59:59.999"),
        applyEndHasTime: false,
        classEnd: "2027-02-23",
        audienceText: null,
        venue: "다목적실",
      });
      expect(await site.readAt("2027-01-06 15:00")).toMatchObject({ removed: 0 });
      expect(await site.listed()).toMatchObject([
        { id, externalId, title: "생활 요가", previousApplyEnd: null },
      ]);
    },
  );
});

test("two courses with one link on different pages stay apart, as either comes and goes", async () => {
  const linked = (no, 강좌명) => ({ no, cells: { ...CELLS, 강좌명 } });
  const others = Array.from({ length: 10 }, (_, index) => linked(index + 10, `독서 ${index}반`));
  const [first, second] = [linked(1, "생활 요가"), linked(1, "생활 도예")];
  const site = await editableSite([first, ...others]);
  await site.readAt("2027-01-06 06:00");
  const before = await idsBy(site, "title");

  site.rows = [second, ...others, first];
  expect(await site.readAt("2027-01-06 12:00")).toMatchObject({ found: 12, added: 1, removed: 0 });
  const both = await idsBy(site, "title");
  expect(both).toMatchObject(before);

  site.rows = [second, ...others];
  expect(await site.readAt("2027-01-06 18:00")).toMatchObject({ added: 0, removed: 1 });
  expect(await idsBy(site, "title")).toEqual(both);
  expect(await site.detail(both["생활 요가"])).toMatchObject({ status: "removed" });
});

test("a row that the list pushes onto the next page is one course", async () => {
  const rows = Array.from({ length: 11 }, (_, index) => ({
    no: index + 1,
    cells: { ...CELLS, 강좌명: `독서 ${index}반` },
  }));
  const site = await editableSite(rows.toSpliced(10, 0, rows[9]));
  expect(await site.readAt("2027-01-06 06:00")).toMatchObject({ found: 11 });
});
