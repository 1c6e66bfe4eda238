import { institutionSourceSchema, type InstitutionSource } from "../config/institutionSource";
import { readCourses, type CourseReading } from "../scraper/courses/readCourses";
import type { PageRequest } from "../scraper/fetching/page";
import type { CourseContent } from "../scraper/fields/statement";
import { SourceFailure } from "../scraper/SourceFailure";
import { TEST_NOW } from "./fixedRecords";

export const MAINTENANCE_PAGE =
  "<html><head><title>안내</title></head><body><h1>시스템 점검 중입니다</h1><p>점검 기간 : 2027.01.06 ~ 2027.01.07</p></body></html>";

interface Options extends Partial<InstitutionSource> {
  known?: CourseContent[];
  now?: number;
}

/** Reads a source whose pages `answer` supplies, with no network. No answer is a 404. */
export async function readCanned(
  answer: (request: PageRequest) => string | undefined,
  { known = [], now = TEST_NOW, ...keys }: Options = {},
): Promise<CourseReading & { requests: PageRequest[] }> {
  const source = institutionSourceSchema.parse({
    id: "test",
    name: "시험",
    kind: "library",
    url: "https://library.example/list.do",
    ...keys,
  });
  const requests: PageRequest[] = [];
  const reading = await readCourses(source, {
    now,
    known: new Map(known.map((course) => [course.externalId, course])),
    async fetchPage(request) {
      requests.push(request);
      const text = answer(request);
      if (text === undefined) throw new SourceFailure("refused", `${request.url} answered 404`);
      return { url: request.url, text, notModified: false, validators: {} };
    },
  });
  return { ...reading, requests };
}

export const tableOf = (headings: string[], ...rows: string[][]): string =>
  `<table><thead><tr><th>${headings.join("</th><th>")}</th></tr></thead><tbody>${rows
    .map((cells) => `<tr><td>${cells.join("</td><td>")}</td></tr>`)
    .join("")}</tbody></table>`;
