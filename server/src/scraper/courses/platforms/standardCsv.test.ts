import { writeFileSync } from "node:fs";
import { join } from "node:path";
import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { sweep } from "../../../controllers/sources/sweep";
import { MAINTENANCE_PAGE, readCanned } from "../../../testing/cannedSource";
import { isoAt } from "../../../testing/fixedRecords";
import { folderForTest } from "../../../testing/folderForTest";
import { serverForTest } from "../../../testing/serverForTest";

const HEADER =
  "강좌명,교육시작일자,교육종료일자,교육시작시각,교육종료시각,강좌내용,교육대상구분,운영요일,교육장소,강좌정원수,수강료,교육장도로명주소,운영기관명,접수시작일자,접수종료일자,선정방법구분,홈페이지주소";
const ROW =
  "똠얌꿍 만들기,2027-01-12,2027-01-19,09:30,11:30,요리,성인,화요일,조리실,16,36000,한빛시 호수로 1,한빛시청,2027-01-04,2027-01-08,선착순,learn.example";
const CLEAN = `${HEADER}\n${ROW}\n`;
const read = async (text, keys = {}) =>
  (await readCanned(() => text, { reader: "standard-csv", url: "courses.csv", ...keys })).courses;

test("reads a row", async () => {
  expect(await read(CLEAN)).toMatchObject([
    {
      externalId: expect.stringMatching(/^[\da-f]{16}$/),
      title: "똠얌꿍 만들기",
      audiences: ["adult"],
      audienceText: "성인",
      field: "living",
      fee: 36000,
      feeText: "36000",
      capacity: 16,
      applied: null,
      selection: "firstCome",
      applyStart: isoAt("2027-01-04 00:00"),
      applyStartHasTime: false,
      applyEnd: isoAt("2027-01-08 23:59:59.999"),
      applyEndHasTime: false,
      classStart: "2027-01-12",
      classEnd: "2027-01-19",
      sessions: ["2027-01-12", "2027-01-19"].map((date) => ({
        date,
        start: "09:30",
        end: "11:30",
      })),
      scheduleText: "화요일 09:30 ~ 11:30",
      venue: "조리실",
      applyUrl: "https://learn.example/",
      sourceState: null,
    },
  ]);
});

const withDates = (spelling) => CLEAN.replace(/(\d{4})-(\d\d)-(\d\d)/g, spelling);

test.each([
  ["CRLF", CLEAN.replaceAll("\n", "\r\n")],
  ["semicolons", CLEAN.replaceAll(",", ";")],
  ["tabs", CLEAN.replaceAll(",", "\t")],
  ["blank rows", `\n${HEADER}\n\n,,,\n${ROW}\n,,,,\n`],
  ["a title row and a note", `평생학습 강좌 (2027),,\n${CLEAN}출처: 한빛시\n`],
  ["empty last columns", CLEAN.replaceAll("\n", ",,\n")],
  ["two files joined", CLEAN + CLEAN],
  ["decomposed Hangul", CLEAN.normalize("NFD")],
  ["a row of totals", `${CLEAN}합계${",".repeat(9)}16,36000${",".repeat(6)}`],
  ["a spreadsheet's numbers", CLEAN.replace("16,36000", "1.6E+01,36 000")],
  ["dotted dates", withDates("$1. $2. $3.")],
  ["bare dates", withDates("$1$2$3")],
  ["dates at 0:00", withDates("$1/$2/$3 0:00")],
])("a file with %s reads the same", async (_what, text) => {
  expect(await read(text)).toEqual(await read(CLEAN));
});

test("a course keeps its id when its deadline moves, and `include` keeps one city", async () => {
  const [before] = await read(CLEAN);
  const other = ROW.replaceAll("한빛시", "다른시");
  const moved = await read(`${CLEAN.replace("2027-01-08", "2027-01-11")}${other}`, {
    include: ["한빛시"],
  });
  expect(moved.map(({ externalId }) => externalId)).toEqual([before.externalId]);
});

test.each([
  ["01/02/2027", "write the year first"],
  ["46395", "a spreadsheet's day number"],
])("the deadline %s is not guessed, and the warning says why", async (date, cause) => {
  const text = CLEAN.replace("2027-01-08", date);
  const { courses, warnings } = await readCanned(() => text, { reader: "standard-csv" });
  expect(courses).toMatchObject([{ applyEnd: null }]);
  expect(warnings).toEqual([expect.stringContaining(cause)]);
});

test("a header alone is an empty list", async () => {
  expect(await read(HEADER)).toEqual([]);
});

test.each([
  ["a web page", MAINTENANCE_PAGE, /has no header/],
  ["a missing column", CLEAN.replace("운영기관명", "기관"), /lacks the columns 운영기관명/],
  ["a file that was cut off", CLEAN.slice(0, -40), /values on line 2/],
  ["an empty file", "", /is empty/],
  ["a file with no titles", CLEAN.replace("똠얌꿍 만들기", ""), /no 강좌명 on line 2/],
  ["an open quote", `${CLEAN}"도예,`, /damaged/],
])("%s is refused with its cause", async (_what, text, cause) => {
  await expect(read(text)).rejects.toThrow(cause);
});

test("a CP949 file named in the city file reaches the API, and its path does not", async () => {
  const url = join(folderForTest(), "courses.csv");
  writeFileSync(url, iconv.encode(CLEAN, "cp949"));
  const institution = {
    id: "data",
    name: "표준",
    kind: "portal",
    reader: "standard-csv",
    url,
    encoding: "cp949",
  } as const;
  const server = await serverForTest({ city: { institutions: [institution], news: [] } });
  await sweep(server.context);
  const { body } = await server.call("GET", "/api/courses");
  expect(body.courses).toMatchObject([{ title: "똠얌꿍 만들기", status: "open" }]);
  expect(JSON.stringify([body, (await server.call("GET", "/api/city")).body])).not.toContain(
    "courses.csv",
  );
});
