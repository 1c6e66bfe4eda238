import type { InstitutionSource } from "../../../config/institutionSource";
import { coursesAt, findCourse, type SampleCourse } from "../calendar/courses";
import { dayAndTime } from "../calendar/days";
import { page } from "../layout";
import { json, numberParam, type Platform } from "../site";
import { courseFacts, courseLinks, definitionList, dotted } from "./courseWording";

const STATES = {
  upcoming: "wait",
  open: "open",
  waitlist: "open",
  closed: "end",
  cancelled: "end",
};
const PROGRAM_PAGE = "experience-program/program/";

const row = (course: SampleCourse, total: number): object => ({
  TOTAL_COUNT: total,
  PROGRAM_ID: course.id,
  PROGRAM_TITLE: course.title,
  // This platform writes a midnight deadline as 00:00 of the next day.
  APPLY_PERIOD: dotted(`${dayAndTime(course.opensAt)} ~ ${dayAndTime(course.closesAt)}`),
  PRGROM_PERIOD: dotted(
    `${course.firstDay} ${course.startTime} ~ ${course.lastDay} ${course.endTime}`,
  ),
  PROGRAM_APPLY_STATUS: STATES[course.state],
  EXPERIENCE_TARGET: course.audience,
  EXPERIENCE_TYPE: "진로체험",
  COST_YN: course.fee > 0 ? "Y" : "N",
  COST: course.fee,
  COST_INFO: "",
  MAX_APPLY: course.capacity,
  APPLY_COUNT: course.applied,
  SHOW_PLACE_NAME: course.venue,
});

/** A JSON API, with separate pages for people. */
export const foundationSite: Platform<InstitutionSource> = (foundation, { path, params, now }) => {
  if (path === "") {
    const links = courseLinks(coursesAt(foundation, now), (id) => `./${PROGRAM_PAGE}${id}`);
    return page(foundation.name, "체험 프로그램", links);
  }
  if (path === "experience-program/user/program") {
    const courses = coursesAt(foundation, now);
    const start = numberParam(params, "startRow", 0);
    const rows = courses.slice(start, start + numberParam(params, "pagingGap", 10));
    return json({ code: "response.ok", data: rows.map((course) => row(course, courses.length)) });
  }
  if (!path.startsWith(PROGRAM_PAGE)) return undefined;
  const course = findCourse(foundation, path.slice(PROGRAM_PAGE.length), now);
  return course && page(foundation.name, course.title, definitionList(courseFacts(course)));
};
