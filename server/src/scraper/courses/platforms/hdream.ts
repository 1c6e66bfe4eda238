import { z } from "zod";
import type { InstitutionSource } from "../../../config/institutionSource";
import type { PageRequest } from "../../fetching/page";
import { fillTemplate } from "../../html/links";
import type { CourseReader, ListedCourse } from "../courseReader";
import { looseText, parseJson, requiredText } from "./jsonRows";

const PAGE_SIZE = 10;
const STATES: Record<string, string> = {
  open: "접수중",
  wait: "접수예정",
  ready: "접수예정",
  end: "마감",
};
const UNFILTERED = {
  searchProgram: "",
  searchType: "information",
  payWay: "",
  applyYn: "",
  experienceType: "",
  programTarget: "",
  sortOrder: "latest",
};

const rowSchema = z.object({
  PROGRAM_ID: requiredText,
  PROGRAM_TITLE: requiredText,
  TOTAL_COUNT: looseText,
  APPLY_PERIOD: looseText,
  PRGROM_PERIOD: looseText,
  PROGRAM_APPLY_STATUS: looseText,
  EXPERIENCE_TARGET: looseText,
  EXPERIENCE_TYPE: looseText,
  COST_YN: looseText,
  COST: looseText,
  COST_INFO: looseText,
  MAX_APPLY: looseText,
  APPLY_COUNT: looseText,
  SHOW_PLACE_NAME: looseText,
  PLACE_NAME: looseText,
});
type Row = z.infer<typeof rowSchema>;

function search(source: InstitutionSource, pageNumber: number): PageRequest {
  const url = new URL(source.url);
  const rows = { startRow: String((pageNumber - 1) * PAGE_SIZE), pagingGap: String(PAGE_SIZE) };
  url.search = String(
    new URLSearchParams({
      ...UNFILTERED,
      ...Object.fromEntries(url.searchParams),
      ...source.params,
      ...rows,
    }),
  );
  return { url: url.href };
}

function feeOf({ COST_YN, COST, COST_INFO }: Row): string {
  if (COST_YN === "N") return "무료";
  return /[1-9]/.test(COST) ? COST : COST_INFO || (COST_YN === "Y" ? "유료" : "");
}

function toCourse(
  row: Row,
  { url, homepage, linkTemplate = "/experience-program/program/{id}" }: InstitutionSource,
): ListedCourse {
  return {
    externalId: row.PROGRAM_ID,
    applyUrl: new URL(fillTemplate(linkTemplate, [row.PROGRAM_ID]) ?? "", homepage ?? url).href,
    texts: {
      title: row.PROGRAM_TITLE,
      applyPeriod: row.APPLY_PERIOD,
      classPeriod: row.PRGROM_PERIOD,
      audience: row.EXPERIENCE_TARGET,
      subject: row.EXPERIENCE_TYPE,
      fee: feeOf(row),
      seats: row.MAX_APPLY,
      applied: row.APPLY_COUNT,
      venue: row.SHOW_PLACE_NAME || row.PLACE_NAME,
      state: Object.hasOwn(STATES, row.PROGRAM_APPLY_STATUS)
        ? STATES[row.PROGRAM_APPLY_STATUS]
        : "",
    },
  };
}

/** The education foundation's programme API. */
export const hdream: CourseReader = {
  firstPage: (source) => search(source, 1),
  parseList(page, source, pageNumber) {
    const { data } = parseJson(
      page,
      z.object({ code: z.literal("response.ok"), data: z.array(rowSchema) }),
    );
    return {
      courses: data.map((row) => toCourse(row, source)),
      next: search(source, pageNumber + 1),
      total: Number(data[0]?.TOTAL_COUNT) || undefined,
    };
  },
};
