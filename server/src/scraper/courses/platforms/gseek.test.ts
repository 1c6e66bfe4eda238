import { expect, test } from "vitest";
import { MAINTENANCE_PAGE, readCanned } from "../../../testing/cannedSource";
import { isoAt } from "../../../testing/fixedRecords";

const SOURCE = {
  reader: "gseek",
  url: "https://city.example/user/course/offline/list",
  params: { resion: "42" },
} as const;
const DETAIL =
  "<dl><dt>신청기간</dt><dd>2027.01.04.(월) ~ 2027.01.08.(금)</dd><dt>교육장소</dt><dd>3층 강의실</dd></dl>";
const row = (id, total) => ({
  d_sbjct_sn: String(id),
  d_sbjct_cycl_sn: "2",
  d_total_cnt: String(total),
  d_sbjct_nm: "생활 영어 &amp; 여행",
  d_edu_bgng_dt: "2027.01.12",
  d_edu_end_dt: "2027.01.14",
  d_edu_wday_cd_nm: "화,목",
  d_edu_start_time: "19:00",
  d_edu_end_time: "21:00",
  d_sbjct_trgt_nm_1: "성인",
  d_clsf_depth1_nm: "외국어",
  d_sbjct_amt: "20000",
  d_prepar_cmdty_amt: "3000",
  d_edu_nope: "20",
  d_aply_cnt: "20",
  d_stdnt_chice_mthd_cd_nm: "선착",
  d_recrut_stts_nm: "대기접수",
});
const portal =
  (count, total = count) =>
  ({ form }) => {
    if (!form) return DETAIL;
    const rows = Array.from({ length: count }, (_, index) => row(index + 1, total));
    return JSON.stringify(rows.slice(form.s_row_start - 1, form.s_row_end - 1));
  };

test("reads a course, with its deadline from its own page", async () => {
  const { courses, requests } = await readCanned(portal(1), SOURCE);
  expect(requests[0]).toEqual({
    url: `${SOURCE.url}/search`,
    form: { s_sort_by: "1", s_row_start: "1", s_row_end: "10", resion: "42" },
    headers: { referer: SOURCE.url, "x-requested-with": "XMLHttpRequest" },
  });
  expect(courses).toMatchObject([
    {
      externalId: "1-2",
      title: "생활 영어 & 여행",
      audiences: ["adult"],
      audienceText: "성인",
      field: "language",
      fee: 20000,
      feeText: "20000원 (재료비 3000원)",
      capacity: 20,
      applied: 20,
      selection: "firstCome",
      applyStart: isoAt("2027-01-04 00:00"),
      applyStartHasTime: false,
      applyEnd: isoAt("2027-01-08 23:59:59.999"),
      applyEndHasTime: false,
      classStart: "2027-01-12",
      classEnd: "2027-01-14",
      sessions: ["2027-01-12", "2027-01-14"].map((date) => ({
        date,
        start: "19:00",
        end: "21:00",
      })),
      scheduleText: "화,목 19:00 ~ 21:00",
      venue: "3층 강의실",
      applyUrl: "https://city.example/user/course/offline/view?s_sbjct_sn=1&s_sbjct_cycl_sn=2",
      sourceState: "waitlist",
    },
  ]);
});

test("reads every page, and fails if they fall short of the stated total", async () => {
  expect((await readCanned(portal(20), SOURCE)).courses).toHaveLength(20);
  await expect(readCanned(portal(9, 20), SOURCE)).rejects.toThrow("9 of 20");
});

test("an empty array is an empty list", async () => {
  expect((await readCanned(portal(0), SOURCE)).courses).toEqual([]);
});

test.each([MAINTENANCE_PAGE, '{"error":true}', '[{"id":1}]'])("fails on %s", async (reply) => {
  await expect(readCanned(() => reply, SOURCE)).rejects.toMatchObject({ kind: "unrecognised" });
});
