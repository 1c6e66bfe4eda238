import { Readable } from "node:stream";
import { foldText } from "@local-courses/core/rules/searchText";
import { CsvError, parse } from "csv-parse";
import { homepageOf, type InstitutionSource } from "../../../config/institutionSource";
import { yieldToRequests } from "../../../yieldToRequests";
import type { Page } from "../../fetching/page";
import { firstFullDay } from "../../fields/calendarDays";
import { span } from "../../fields/courseFacts";
import { resolveLink } from "../../html/links";
import { cleanText } from "../../html/text";
import { keyOf, unrecognised, type CourseReader, type ListedCourse } from "../courseReader";

const REQUIRED = ["강좌명", "접수시작일자", "접수종료일자", "교육시작일자", "운영기관명"];
const SLICE_BYTES = 64 * 1024;

type Cell = (heading: string) => string;

/** Undoes a spreadsheet's number formats: `36.000`, `36 000` and `3.6E+04`. */
function plainNumber(text: string): string {
  if (/^\d{1,3}([,. ]\d{3})+$/.test(text)) return text.replace(/\D/g, "");
  return /^\d+(\.\d+)?(e\+?\d\d?)?$/i.test(text) ? String(Number(text)) : text;
}

const isTotal = (cell: Cell): boolean => /^(합 ?계|총 ?계|소 ?계|계|total)$/i.test(cell("강좌명"));

function toCourse(cell: Cell, source: InstitutionSource): ListedCourse {
  const site = cell("홈페이지주소");
  const address = /^[\w-]+(\.[\w-]+)+(\/|$)/.test(site) ? `https://${site}` : site;
  const classStart = cell("교육시작일자");
  // A spreadsheet saves a date as that day at 0:00, which states no time.
  const day = (heading: string): string =>
    cell(heading).replace(/[ T]+(오전 12|0?0):00(:00(\.0+)?)?Z?$/, "");
  return {
    externalId: keyOf(
      cell("운영기관명"),
      cell("강좌명"),
      firstFullDay(classStart) ?? classStart,
      cell("교육장소"),
    ),
    applyUrl: (URL.canParse(address) && resolveLink(address, address)) || homepageOf(source),
    texts: {
      title: cell("강좌명"),
      applyStart: day("접수시작일자"),
      applyEnd: day("접수종료일자"),
      classStart: day("교육시작일자"),
      classEnd: day("교육종료일자"),
      schedule: `${cell("운영요일")} ${span(cell("교육시작시각"), cell("교육종료시각"))}`,
      audience: cell("교육대상구분"),
      subject: cell("강좌내용"),
      fee: plainNumber(cell("수강료")),
      seats: plainNumber(cell("강좌정원수")),
      selection: cell("선정방법구분"),
      venue: cell("교육장소"),
    },
  };
}

/** The national file is large, and the API is served from this process meanwhile. */
async function* slices(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    yield bytes.subarray(at, at + SLICE_BYTES);
    await yieldToRequests();
  }
}

/** The records from the header on. */
async function* records(page: Page): AsyncGenerator<{ cells: string[]; line: number }> {
  const lines = page.text
    .slice(0, SLICE_BYTES)
    .normalize("NFC")
    .split(/\r\n?|\n/);
  const headerAt = lines.findIndex((line) => line.includes("강좌명") && /접수.?종료/.test(line));
  if (!page.text.trim()) unrecognised(page, "is empty");
  if (headerAt < 0) {
    unrecognised(page, "has no header with 강좌명 and 접수종료일자");
  }
  const delimiter = /[,;\t|]/.exec(lines[headerAt]!)?.[0];
  const parser = parse({
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    from_line: headerAt + 1,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    info: true,
  });
  Readable.from(slices(Buffer.from(page.text))).pipe(parser);
  try {
    for await (const { record, info } of parser) yield { cells: record, line: info.lines };
  } catch (error) {
    if (error instanceof CsvError) unrecognised(page, `is damaged: ${error.message}`);
    throw error;
  }
}

/** The national data set of lifelong-learning courses (전국평생학습강좌표준데이터). */
export const standardCsv: CourseReader = {
  firstPage: ({ url }) => ({ url }),
  async parseList(page, source) {
    const courses: ListedCourse[] = [];
    let headings: string[] | undefined;
    let untitledLine: number | undefined;
    for await (const { cells, line } of records(page)) {
      if (!headings) {
        headings = cells.map(foldText);
        while (headings.at(-1) === "") headings.pop();
        const missing = REQUIRED.filter((heading) => !headings!.includes(heading));
        if (missing.length > 0) unrecognised(page, `lacks the columns ${missing.join(", ")}`);
        continue;
      }
      const cell: Cell = (heading) => cleanText(cells[headings!.indexOf(heading)] ?? "");
      // A note under the table, or the header again where two files were joined.
      if (cells.filter((value) => value.trim()).length < 3 || foldText(cell("강좌명")) === "강좌명")
        continue;
      if (cells.length < headings.length || cells.slice(headings.length).join("").trim()) {
        unrecognised(
          page,
          `has ${cells.length} values on line ${line}, under ${headings.length} columns`,
        );
      }
      const place = `${cell("교육장도로명주소")} ${cell("운영기관명")}`;
      const wanted = source.include?.some((word) => place.includes(word)) ?? true;
      if (!cell("강좌명") && cell("접수종료일자")) untitledLine ??= line;
      if (wanted && cell("강좌명") && !isTotal(cell)) courses.push(toCourse(cell, source));
    }
    if (courses.length === 0 && untitledLine)
      unrecognised(page, `has no 강좌명 on line ${untitledLine}`);
    return { courses, next: null };
  },
};
