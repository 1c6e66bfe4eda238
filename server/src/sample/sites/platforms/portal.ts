import { koreaDay } from "@local-courses/core/rules/koreaTime";
import type { InstitutionSource } from "../../../config/institutionSource";
import { coursesAt, findCourse, type SampleCourse } from "../calendar/courses";
import { weekdayName } from "../calendar/days";
import { page } from "../layout";
import { json, numberParam, type Platform } from "../site";
import {
  courseFacts,
  courseLinks,
  definitionList,
  dotted,
  lastApplyDay,
  selectionText,
  type Facts,
} from "./courseWording";

const STATES = {
  upcoming: "모집예정",
  open: "모집중",
  waitlist: "대기접수",
  closed: "마감",
  cancelled: "폐강",
};

const period = (...days: string[]): string =>
  days.map((day) => `${dotted(day)}.(${weekdayName(day)})`).join(" ~ ");

const row = (course: SampleCourse, total: number): Facts => ({
  d_sbjct_sn: String(course.id),
  d_sbjct_cycl_sn: "1",
  d_total_cnt: String(total),
  d_sbjct_nm: course.title,
  d_edu_gvmnfc: course.institution.name,
  d_edu_bgng_dt: dotted(course.firstDay),
  d_edu_end_dt: dotted(course.lastDay),
  d_edu_wday_cd_nm: weekdayName(course.firstDay),
  d_edu_start_time: course.startTime,
  d_edu_end_time: course.endTime,
  d_sbjct_trgt_nm_1: course.audience,
  d_sbjct_amt: String(course.fee),
  d_prepar_cmdty_amt: "0",
  d_edu_nope: String(course.capacity),
  d_aply_cnt: String(course.applied),
  d_stdnt_chice_mthd_cd_nm: selectionText(course),
  d_recrut_stts_nm: STATES[course.state],
});

const view = (course: SampleCourse): Facts => ({
  ...courseFacts(course),
  신청기간: period(koreaDay(course.opensAt), lastApplyDay(course)),
  학습기간: period(course.firstDay, course.lastDay),
});

/** A JSON search with no registration dates, which only each course's page has. */
export const portalSite: Platform<InstitutionSource> = (portal, { path, params, now }) => {
  if (path === "user/course/offline/list") {
    const link = (id: number): string => `./view?s_sbjct_sn=${id}&s_sbjct_cycl_sn=1`;
    return page(portal.name, "오프라인 강좌", courseLinks(coursesAt(portal, now), link));
  }
  if (path === "user/course/offline/list/search") {
    const courses = coursesAt(portal, now);
    const [start, end] = [
      numberParam(params, "s_row_start", 1),
      numberParam(params, "s_row_end", 10),
    ];
    return json(courses.slice(start - 1, end - 1).map((course) => row(course, courses.length)));
  }
  if (path !== "user/course/offline/view") return undefined;
  const course = findCourse(portal, params.get("s_sbjct_sn"), now);
  return course && page(portal.name, course.title, definitionList(view(course)));
};
