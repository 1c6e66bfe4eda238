import type { InstitutionSource } from "../../../config/institutionSource";
import { coursesAt, findCourse, type SampleCourse } from "../calendar/courses";
import { weekdayName } from "../calendar/days";
import { page, paged } from "../layout";
import { markup, type Markup } from "../../../markup";
import type { Platform } from "../site";
import { applyPeriod, classPeriod, courseNotes, feeText, selectionText } from "./courseWording";

const HEADERS = ["번호", "대상", "강좌명", "교육기간", "접수기간", "신청/정원/대기", "상태"];
const STATES = {
  upcoming: "접수대기",
  open: "접수중",
  waitlist: "대기접수",
  closed: "접수마감",
  cancelled: "폐강",
};

function list(courses: SampleCourse[], params: URLSearchParams): Markup {
  const { rows, skipped, pager } = paged(courses, params, "pageIndex");
  const body = rows.map((course, index) => {
    const query = new URLSearchParams(params);
    query.set("edcLctreNo", String(course.id));
    const cells = [
      courses.length - skipped - index,
      course.audience,
      markup`<a href="./selectWebEdcLctreView.do?${query.toString()}">${course.title}</a>`,
      classPeriod(course),
      applyPeriod(course),
      `${course.applied} / ${course.capacity} / ${course.waiting}`,
      STATES[course.state],
    ];
    return markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
  });
  const empty = markup`<tr><td colspan="${HEADERS.length}">등록된 강좌가 없습니다.</td></tr>`;
  return markup`<div class="wide"><table>
<thead><tr>${HEADERS.map((header) => markup`<th scope="col">${header}</th>`)}</tr></thead>
<tbody>${rows.length > 0 ? body : empty}</tbody>
</table></div>${pager}`;
}

function view(course: SampleCourse): Markup {
  const facts = {
    강좌명: course.title,
    대상: course.audience,
    접수기간: applyPeriod(course),
    일정: classPeriod(course),
    시간: `매주 ${weekdayName(course.firstDay)}요일 ${course.startTime} ~ ${course.endTime}`,
    장소: course.venue,
    정원: `${course.capacity}명`,
    선정방법: selectionText(course),
    // Some pages leave the fee out, as real ones do.
    ...(course.id % 7 !== 0 && { 수강료: feeText(course) }),
    상태: STATES[course.state],
    ...courseNotes(course),
  };
  const rows = Object.entries(facts).map(
    ([label, value]) => markup`<tr><th scope="row">${label}</th><td>${value}</td></tr>`,
  );
  return markup`<table><tbody>${rows}</tbody></table>`;
}

/** A paged table, with a page of labelled rows for each course. */
export const librarySite: Platform<InstitutionSource> = (library, { path, params, now }) => {
  if (path === "selectWebEdcLctreList.do") {
    return page(library.name, "문화강좌 신청", list(coursesAt(library, now), params));
  }
  if (path !== "selectWebEdcLctreView.do") return undefined;
  const course = findCourse(library, params.get("edcLctreNo"), now);
  return course && page(library.name, course.title, view(course));
};
