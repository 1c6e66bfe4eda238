import type { CourseTexts } from "../../fields/courseFacts";
import { jsonReader } from "./jsonList";
import { fill, type Json } from "./jsonRows";

const PAGE_SIZE = 9;

function feeOf(row: Json): CourseTexts {
  const [fee, materials] = [fill("d_sbjct_amt", row), fill("d_prepar_cmdty_amt", row)];
  return { fee: fee && /[1-9]/.test(materials) ? `${fee}원 (재료비 ${materials}원)` : fee };
}

/** Gyeonggi's lifelong-learning portals. Only a course's own page has its registration period. */
export const gseek = jsonReader(({ url, params }) => {
  // The source may name the list, its search address or only the site.
  const { origin, pathname, searchParams } = new URL(url);
  const folder = `${origin}${pathname.replace(/\/(user\/course\/offline\/.*)?$/, "")}/user/course/offline`;
  return {
    url: `${folder}/list/search`,
    form: { s_sort_by: "1", ...Object.fromEntries(searchParams), ...params },
    headers: { referer: `${folder}/list`, "x-requested-with": "XMLHttpRequest" },
    paging: {
      s_row_start: { first: 1, step: PAGE_SIZE },
      s_row_end: { first: 1 + PAGE_SIZE, step: PAGE_SIZE },
    },
    rows: "",
    total: "0.d_total_cnt?",
    id: "{d_sbjct_sn}-{d_sbjct_cycl_sn}",
    link: `${folder}/view?s_sbjct_sn={d_sbjct_sn}&s_sbjct_cycl_sn={d_sbjct_cycl_sn}`,
    readCoursePages: true,
    fields: {
      title: "d_sbjct_nm",
      classPeriod: "{d_edu_bgng_dt?} ~ {d_edu_end_dt?}",
      audience: "d_sbjct_trgt_nm_1|d_sbjct_trgt_nm?",
      subject: "{d_clsf_depth3_nm?} {d_clsf_depth2_nm?} {d_clsf_depth1_nm?}",
      seats: "d_edu_nope?",
      applied: "d_aply_cnt?",
      selection: "d_stdnt_chice_mthd_cd_nm?",
      state: "d_recrut_stts_nm?",
    },
    moreTexts: (row) => ({
      ...feeOf(row),
      schedule: `${fill("d_edu_wday_cd_nm", row)} ${fill("{d_edu_start_time} ~ {d_edu_end_time}", row)}`,
    }),
  };
});
