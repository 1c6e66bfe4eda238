import { jsonReader } from "./jsonList";
import { fill, type Json } from "./jsonRows";

const PAGE_SIZE = 10;
const UNFILTERED =
  "searchProgram=&searchType=information&payWay=&applyYn=&experienceType=&programTarget=&sortOrder=latest";

function feeOf(row: Json): string {
  const [isPaid, cost] = [fill("COST_YN", row), fill("COST", row)];
  if (isPaid === "N") return "무료";
  return /[1-9]/.test(cost) ? cost : fill("COST_INFO", row) || (isPaid === "Y" ? "유료" : "");
}

/** The education foundation's programme API. */
export const hdream = jsonReader((source) => {
  const { homepage, params, linkTemplate = "/experience-program/program/{id}" } = source;
  const url = new URL(source.url);
  const query = Object.fromEntries([...new URLSearchParams(UNFILTERED), ...url.searchParams]);
  url.search = String(new URLSearchParams({ ...query, ...params, pagingGap: String(PAGE_SIZE) }));
  return {
    url: url.href,
    headers: { referer: new URL(homepage ?? url.origin).href },
    paging: { startRow: { first: 0, step: PAGE_SIZE } },
    expect: { code: "response.ok" },
    rows: "data",
    total: "data.0.TOTAL_COUNT?",
    id: "PROGRAM_ID",
    link: linkTemplate.replace(/\{(id|1)\}/g, "{PROGRAM_ID}"),
    fields: {
      title: "PROGRAM_TITLE",
      applyPeriod: "APPLY_PERIOD",
      classPeriod: "PRGROM_PERIOD?",
      audience: "EXPERIENCE_TARGET?",
      subject: "EXPERIENCE_TYPE?",
      seats: "MAX_APPLY?",
      applied: "APPLY_COUNT?",
      venue: "SHOW_PLACE_NAME|PLACE_NAME?",
      state: "PROGRAM_APPLY_STATUS?",
    },
    words: { state: { open: "접수중", wait: "접수예정", ready: "접수예정", end: "마감" } },
    moreTexts: (row) => ({ fee: feeOf(row) }),
  };
});
