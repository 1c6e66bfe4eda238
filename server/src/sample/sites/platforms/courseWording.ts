import { koreaClock, koreaDay } from "@local-courses/core/rules/koreaTime";
import { scatter } from "../calendar/choice";
import type { SampleCourse } from "../calendar/courses";
import { dayAndTime, weekdayName } from "../calendar/days";
import { markup, type Markup } from "../../../markup";

export type Facts = Record<string, string>;

export const dotted = (text: string): string => text.replaceAll("-", ".");

export const lastApplyDay = ({ closesAt }: SampleCourse): string => koreaDay(closesAt - 1);

const closing = (closesAt: number): string =>
  `${koreaDay(closesAt - 1)} ${koreaClock(closesAt).replace("00:00", "24:00")}`;

export function applyPeriod(course: SampleCourse): string {
  const { opensAt, closesAt, pause, wording } = course;
  if (wording === "상시") return wording;
  if (wording === "dayOnly") return `${koreaDay(opensAt)} ~ ${lastApplyDay(course)}`;
  if (!pause) return `${dayAndTime(opensAt)} ~ ${wording ?? closing(closesAt)}`;
  const first = `1차 ${dayAndTime(opensAt)} ~ ${closing(pause.from)}`;
  return `${first} / 추가접수 ${dayAndTime(pause.until)} ~ ${closing(closesAt)}`;
}

export const classPeriod = ({ firstDay, lastDay }: SampleCourse): string =>
  `${firstDay} ~ ${lastDay}`;

export const classTime = ({ firstDay, startTime, endTime }: SampleCourse): string =>
  `${weekdayName(firstDay)} ${startTime}~${endTime}`;

export const feeText = ({ fee }: SampleCourse): string =>
  fee === 0 ? "무료" : `${fee.toLocaleString("en-US")}원`;

export const selectionText = ({ lottery }: SampleCourse): string => (lottery ? "추첨" : "선착순");

/** No Korean exchange is 000, so the number reaches nobody. */
export const courseNotes = ({ about, materials, institution }: SampleCourse): Facts => ({
  강좌소개: about,
  ...(materials && { 준비물: materials }),
  신청자격: institution.kind === "library" ? "도서관 회원(본인 이름으로 신청)" : "한빛시민",
  문의전화: `031-000-${1000 + (scatter(institution.id) % 9000)}`,
});

/** What a course's page tells people, under the labels that most sites use. */
export const courseFacts = (course: SampleCourse): Facts => ({
  신청기간: dotted(applyPeriod(course)),
  학습기간: dotted(classPeriod(course)),
  교육시간: classTime(course),
  교육대상: course.audience,
  모집인원: `${course.capacity}명`,
  수강료: feeText(course),
  교육장소: course.venue,
  ...courseNotes(course),
});

export const definitionList = (facts: Facts): Markup =>
  markup`<dl>${Object.entries(facts).map(([label, value]) => markup`<dt>${label}</dt><dd>${value}</dd>`)}</dl>`;

/** The front page of a site whose list is otherwise drawn by script. */
export const courseLinks = (courses: SampleCourse[], link: (id: number) => string): Markup =>
  markup`${courses.map(
    (course) => markup`<div class="cont_area"><a href="${link(course.id)}">
<span class="post_title">${course.title}</span><p>${course.audience} · ${dotted(applyPeriod(course))}</p>
</a></div>`,
  )}`;
