import { expect, test } from "vitest";
import { MAINTENANCE_PAGE, readCanned } from "../../../testing/cannedSource";
import { isoAt } from "../../../testing/fixedRecords";

const SOURCE = { reader: "hnyouth", url: "https://youth.example/Centre/" } as const;
const HEADER = '<tr class="xx"><th>강좌명</th></tr>';
const LINK = `<a onclick="go('00417','','02','01','001','01','1','%EB%86%8D%EA%B5%AC+A','1','1','30000','T','01')">농구 A</a>`;
const CELLS = ["체육", "구기", LINK, "초등", "토 10:00~11:00", "1", "30,000", "14/16", "", "준비"];
const HIDDEN = ["16", "14", "20270107", "20270109", "0900", "1800", "20270116", "", ""];
const row = (hidden = HIDDEN) =>
  `<tr class="tt">${hidden.map((value) => `<input type="hidden" value="${value}">`).join("")}<td>${CELLS.join("</td><td>")}</td></tr>`;
const DATES =
  '<input name="Special_Start_Date" value="2027-01-16"><input name="Special_End_Date" value="2027-01-23">';
const centre =
  (first, later = "") =>
  ({ url, form }) =>
    url.endsWith("pro_view.php") ? DATES : form.page === "1" ? first : later;

test("reads a row, its hidden dates and its class dates", async () => {
  const { courses, requests } = await readCanned(centre(HEADER + row()), SOURCE);
  expect(requests.at(-1).form).toMatchObject({ sales_code: "00417", ntitle: "농구 A", xtype: "J" });
  expect(courses).toMatchObject([
    {
      externalId: "00417",
      title: "농구 A",
      audiences: ["elementary"],
      audienceText: "초등",
      field: "health",
      fee: 30000,
      feeText: "30,000",
      capacity: 16,
      applied: 14,
      selection: null,
      applyStart: isoAt("2027-01-07 09:00"),
      applyStartHasTime: true,
      applyEnd: isoAt("2027-01-09 18:00"),
      applyEndHasTime: true,
      classStart: "2027-01-16",
      classEnd: "2027-01-23",
      sessions: ["2027-01-16", "2027-01-23"].map((date) => ({
        date,
        start: "10:00",
        end: "11:00",
      })),
      scheduleText: "토 10:00~11:00",
      venue: null,
      applyUrl: SOURCE.url,
      sourceState: "upcoming",
    },
  ]);
});

test("a closing time of zeros is a time not stated", async () => {
  const { courses } = await readCanned(centre(row(HIDDEN.with(5, "0000"))), SOURCE);
  expect(courses).toMatchObject([
    { applyEnd: isoAt("2027-01-09 23:59:59.999"), applyEndHasTime: false },
  ]);
});

test.each([HEADER, "<p>검색된 강좌가 없습니다.</p>"])("%s is an empty list", async (reply) => {
  expect((await readCanned(centre(reply), SOURCE)).courses).toEqual([]);
});

test.each([
  ["a blank first page", centre("")],
  ["an error on a later page", centre(row(), MAINTENANCE_PAGE)],
  ["a script in place of a later page", centre(row(), "<script>location.href='/wait'</script>")],
  ["hidden values that do not match the rows", centre(row(HIDDEN.slice(1)))],
])("fails on %s", async (_what, answer) => {
  await expect(readCanned(answer, SOURCE)).rejects.toMatchObject({ kind: "unrecognised" });
});
