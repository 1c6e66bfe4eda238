import { expect, test } from "vitest";
import { MAINTENANCE_PAGE, readCanned } from "../../../testing/cannedSource";
import { isoAt } from "../../../testing/fixedRecords";
import { readLive } from "../../../testing/liveSource";
import { siteForTest } from "../../../testing/siteForTest";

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
  (first, later = HEADER, detail = DATES) =>
  ({ url, form }) =>
    url.endsWith("pro_view.php") ? detail : form.page === "1" ? first : later;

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
  ["a later page of no bytes", centre(row(), "")],
  ["a bare status on a later page", centre(row(), "<h1>500</h1>")],
  [
    "a later page with an error over its heading",
    centre(row(), `<p>DB 오류</p><table>${HEADER}</table>`),
  ],
  [
    "a later page that refreshes",
    centre(row(), '<meta http-equiv="refresh" content="0;url=/wait">'),
  ],
  ["hidden values out of step", centre(row(["1", ...HIDDEN.slice(0, -1)]))],
  ["an error on a later page", centre(row(), MAINTENANCE_PAGE)],
  ["a script in place of a later page", centre(row(), "<script>location.href='/wait'</script>")],
  ["hidden values that do not match the rows", centre(row(HIDDEN.slice(1)))],
])("fails on %s", async (_what, answer) => {
  await expect(readCanned(answer, SOURCE)).rejects.toMatchObject({ kind: "unrecognised" });
});

async function readCentre(first, later = HEADER, detail = DATES) {
  const site = await siteForTest(({ url, form, method, headers }, response) => {
    if (method === "GET") return void response.setHeader("set-cookie", "PHPSESSID=7").end();
    if (headers.cookie !== "PHPSESSID=7") return "<p>잘못된 접근입니다</p>";
    return centre(first, later, detail)({ url: url.href, form: Object.fromEntries(form) });
  });
  return (await readLive(`${site.url}/Centre/`, { reader: "hnyouth" })).courses;
}

test.each([
  ["a heading row of no class", `<table><tr>${"<th>항목</th>".repeat(10)}</tr></table>`],
  [
    "a pager",
    '<div><a href="#"><img src="prev.gif"></a> <a href="#">[1]</a> <b>2</b> <a href="#">다음</a></div>',
  ],
  ["a meta tag", '<meta charset="utf-8">'],
  [
    "all three and a script",
    `<meta charset="utf-8"><script>function go() {}</script><table>${HEADER}</table><a>1</a>`,
  ],
  ["a line break", "\n"],
])("the list ends at a page with only %s", async (_what, end) => {
  expect(await readCentre(row(), end)).toHaveLength(1);
});

test("an extra empty hidden input moves no date", async () => {
  const filled = [...HIDDEN.slice(0, 7), "0", "N"];
  expect(await readCentre(row(["", ...filled]))).toMatchObject([
    { applyEnd: isoAt("2027-01-09 18:00") },
  ]);
});

test("takes the whole title from the link's arguments, and the venue from the course's page", async () => {
  const detail = `${DATES}<table><tr><th>강습 장소</th><td>2층 체육관</td></tr></table>`;
  expect(await readCentre(row().replace(">농구 A<", ">농… NEW<"), HEADER, detail)).toMatchObject([
    { title: "농구 A", venue: "2층 체육관" },
  ]);
});
