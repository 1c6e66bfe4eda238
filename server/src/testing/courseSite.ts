import type { CityFile } from "../config/city";
import { page, paged } from "../sample/sites/layout";
import { markup } from "../markup";
import { startLoopbackSite, type LoopbackSite, type SiteHandler } from "./loopbackSite";

export interface ListedCourse {
  id: number;
  title: string;
  /** As the site writes it. */
  deadline: string;
  applied: number;
  state: string;
  /** Shown only on the course's own page. */
  fee: string;
}

/** A library site that a test edits between reads. It lists ten courses to a page. */
export interface CourseSite extends LoopbackSite {
  courses: ListedCourse[];
  /** Answers in the site's place, unless it returns undefined. */
  fault?: SiteHandler;
  institution: NonNullable<CityFile["institutions"]>[number];
}

export const listedCourses = (count: number): ListedCourse[] =>
  Array.from({ length: count }, (_, index) => ({
    id: index + 1,
    title: `독서 교실 ${index + 1}반`,
    deadline: "2027-01-20 18:00",
    applied: 3,
    state: "접수중",
    fee: "10,000원",
  }));

function listPage(courses: ListedCourse[], params: URLSearchParams): string {
  const { rows, pager } = paged(courses, params, "pageIndex");
  const body = rows.map(
    ({ id, title, deadline, applied, state }) => markup`<tr>
<td><a href="/view?lectureNo=${id}">${title}</a></td><td>성인</td>
<td>2027-01-04 10:00 ~ ${deadline}</td><td>2027-02-02 ~ 2027-02-23</td>
<td>${applied} / 20</td><td>${state}</td></tr>`,
  );
  const headers = ["강좌명", "대상", "접수기간", "교육기간", "신청/정원", "상태"];
  const table = markup`<table>
<thead><tr>${headers.map((header) => markup`<th>${header}</th>`)}</tr></thead>
<tbody>${rows.length > 0 ? body : markup`<tr><td colspan="6">등록된 강좌가 없습니다.</td></tr>`}</tbody>
</table>${pager}`;
  return String(page("도서관", "문화강좌", table).body);
}

const coursePage = ({ title, fee }: ListedCourse): string =>
  markup`<table><tr><th>강좌명</th><td>${title}</td></tr><tr><th>수강료</th><td>${fee}</td></tr>
<tr><th>시간</th><td>화 10:00~12:00</td></tr><tr><th>장소</th><td>배움터</td></tr></table>`.text;

export async function startCourseSite(id: string, count: number): Promise<CourseSite> {
  const loopback = await startLoopbackSite((request, response) => {
    const answer = site.fault?.(request, response);
    if (answer !== undefined) return answer;
    const { pathname, searchParams } = request.url;
    if (pathname === "/list") return listPage(site.courses, searchParams);
    const course = site.courses.find(({ id }) => `${id}` === searchParams.get("lectureNo"));
    return course ? coursePage(course) : response.writeHead(404).end();
  });
  const site: CourseSite = {
    ...loopback,
    courses: listedCourses(count),
    institution: { id, name: `${id} 도서관`, kind: "library", url: `${loopback.url}/list` },
  };
  return site;
}
