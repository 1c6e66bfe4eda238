import { koreaClock, koreaDay } from "@local-courses/core/rules/koreaTime";
import type { InstitutionSource } from "../../../config/institutionSource";
import { coursesAt, findCourse, type SampleCourse } from "../calendar/courses";
import { fragment, page, paged } from "../layout";
import { markup, type Markup } from "../../../markup";
import type { Platform } from "../site";
import { classTime, courseFacts, definitionList, feeText, lastApplyDay } from "./courseWording";

const STATES = {
  upcoming: "준비",
  open: "접수",
  waitlist: "대기",
  closed: "마감",
  cancelled: "폐강",
};

const digits = (text: string): string => text.replace(/\D/g, "");
const formEncoded = (text: string): string => new URLSearchParams({ "": text }).toString().slice(1);

function row(course: SampleCourse): Markup {
  const { title, capacity, applied, opensAt, closesAt, fee } = course;
  const salesCode = String(course.id).padStart(7, "0");
  const call = [
    salesCode,
    "문화강좌",
    "02",
    "01",
    "001",
    "01",
    "1",
    title,
    "01",
    "1",
    fee,
    "T",
    "01",
  ]
    .map((argument) => `'${formEncoded(String(argument))}'`)
    .join(",");
  const hidden = [
    capacity,
    applied,
    ...[koreaDay(opensAt), lastApplyDay(course)].map(digits),
    ...[koreaClock(opensAt), koreaClock(closesAt), course.firstDay].map(digits),
    "0",
    "N",
  ].map((value) => markup`<input type="hidden" value="${value}">`);
  const cells = [
    "교육문화",
    "문화강좌",
    markup`<a href="#" onclick="goLink(${call})">${title}</a>`,
    course.audience,
    classTime(course),
    "1개월",
    feeText(course),
    `${applied}/${capacity}`,
    markup`보기${hidden}`,
    STATES[course.state],
  ];
  return markup`<tr class="jone">${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
}

const HEADERS = [
  "분류",
  "종목",
  "강좌명",
  "대상",
  "요일/시간",
  "개월",
  "수강료",
  "신청/정원",
  "신청",
  "상태",
];

const table = (courses: SampleCourse[]): Markup => markup`<table>
<tr class="xx">${HEADERS.map((header) => markup`<th>${header}</th>`)}</tr>${courses.map(row)}
</table>`;

const classDates = ({ firstDay, lastDay }: SampleCourse): Markup => markup`<form>
<input type="hidden" name="Special_Start_Date" value="${firstDay}">
<input type="hidden" name="Special_End_Date" value="${lastDay}">
</form>`;

const frontPage = (courses: SampleCourse[]): Markup =>
  markup`${courses
    .filter(({ state }) => state !== "closed")
    .sort((a, b) => a.closesAt - b.closesAt)
    .map((course) => markup`<h2>${course.title}</h2>${definitionList(courseFacts(course))}`)}`;

/** Fragments for a script to place, and no address for a single course. */
export const youthCentreSite: Platform<InstitutionSource> = (centre, { path, params, now }) => {
  if (path === "") return page(centre.name, "수강 신청", frontPage(coursesAt(centre, now)));
  if (path === "s_center/jLecture_Search_List_202406.ajax.php") {
    return fragment(table(paged(coursesAt(centre, now), params, "page").rows));
  }
  if (path !== "s_center/pro_view.php") return undefined;
  const course = findCourse(centre, params.get("sales_code"), now);
  return course && fragment(classDates(course));
};
