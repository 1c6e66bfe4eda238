import { AUDIENCES } from "@local-courses/core/rules/courseTags";
import { courseDetailSchema, courseListSchema } from "@local-courses/core/schemas/course";
import { expect, test } from "vitest";
import { editableSite } from "../../testing/editableSite";

const OPEN = "2027-01-04 ~ 2027-01-20";
const NOT_YET = "2027-01-11 ~ 2027-01-20";

test.each([
  [{ 수강료: "한부모가족 : 무료" }, { fee: null, feeText: "한부모가족 : 무료" }],
  [{ 대상: "제한없음(초등6학년까지 보호자 동반)" }, { audiences: AUDIENCES, birthYears: null }],
  [{ 대상: "6~7세 12명" }, { birthYears: { from: 2021, to: 2022 }, capacity: 12 }],
  [{ 상태: "대기", 접수기간: NOT_YET }, { sourceState: "upcoming" }],
  [{ 상태: "대기" }, { sourceState: "waitlist" }],
  [{ 상태: "폐강" }, { sourceState: "cancelled" }],
  [{ 상태: "폐강", 접수기간: "상시" }, undefined],
])("a row with %o", async (cells, expected) => {
  const site = await editableSite([
    { no: 1, cells: { 강좌명: "수채화", 접수기간: OPEN, ...cells } },
  ]);
  expect(await site.readAt("2027-01-06 12:00")).toMatchObject({ status: "ok", found: 1 });
  expect(await site.listed()).toMatchObject(expected ? [expected] : []);
});

test("a course's notes are in its own reply and not in the list", async () => {
  const page = {
    강좌소개: "물과 붓으로 계절을 그립니다.",
    문의전화: "문화팀 031)790-1234",
    준비물: "앞치마,&nbsp;붓",
    신청자격: "도서관 회원",
  };
  const site = await editableSite([{ no: 1, cells: { 강좌명: "수채화", 접수기간: OPEN }, page }]);
  await site.readAt("2027-01-06 06:00");
  expect(await site.readAt("2027-01-06 12:00")).toMatchObject({ pagesRead: [] });

  const { body } = await site.server.call("GET", "/api/courses");
  expect(courseListSchema.parse(body)).toEqual(body);
  expect(courseDetailSchema.parse(await site.detail(body.courses[0].id))).toMatchObject({
    description: "물과 붓으로 계절을 그립니다.",
    phone: "031-790-1234",
    materials: "앞치마, 붓",
    eligibility: "도서관 회원",
  });
});
