import { z } from "zod";
import type { InstitutionSource } from "../../../config/institutionSource";
import type { PageRequest } from "../../fetching/page";
import { span } from "../../fields/courseFacts";
import type { CourseReader, ListedCourse } from "../courseReader";
import { labelledDetail } from "../labels/labelledDetail";
import { looseText, parseJson, requiredText } from "./jsonRows";

const PAGE_SIZE = 9;

const rowSchema = z.object({
  d_sbjct_sn: requiredText,
  d_sbjct_cycl_sn: requiredText,
  d_sbjct_nm: requiredText,
  d_total_cnt: looseText,
  d_edu_bgng_dt: looseText,
  d_edu_end_dt: looseText,
  d_edu_wday_cd_nm: looseText,
  d_edu_start_time: looseText,
  d_edu_end_time: looseText,
  d_sbjct_trgt_nm: looseText,
  d_sbjct_trgt_nm_1: looseText,
  d_clsf_depth1_nm: looseText,
  d_clsf_depth2_nm: looseText,
  d_clsf_depth3_nm: looseText,
  d_sbjct_amt: looseText,
  d_prepar_cmdty_amt: looseText,
  d_edu_nope: looseText,
  d_aply_cnt: looseText,
  d_stdnt_chice_mthd_cd_nm: looseText,
  d_recrut_stts_nm: looseText,
});

/** The list's page for people, whether the source names it, its search address or only the site. */
function listUrl({ url }: InstitutionSource): string {
  const { origin, pathname } = new URL(url);
  return `${origin}${pathname.replace(/\/(user\/course\/offline\/.*)?$/, "")}/user/course/offline/list`;
}

function search(source: InstitutionSource, pageNumber: number): PageRequest {
  const start = (pageNumber - 1) * PAGE_SIZE + 1;
  const rows = { s_row_start: String(start), s_row_end: String(start + PAGE_SIZE) };
  return {
    url: `${listUrl(source)}/search`,
    form: {
      s_sort_by: "1",
      ...Object.fromEntries(new URL(source.url).searchParams),
      ...source.params,
      ...rows,
    },
    headers: { referer: listUrl(source), "x-requested-with": "XMLHttpRequest" },
  };
}

function toCourse(row: z.infer<typeof rowSchema>, source: InstitutionSource): ListedCourse {
  const query = new URLSearchParams({
    s_sbjct_sn: row.d_sbjct_sn,
    s_sbjct_cycl_sn: row.d_sbjct_cycl_sn,
  });
  const url = new URL(`view?${query}`, listUrl(source)).href;
  const materials = row.d_sbjct_amt && /[1-9]/.test(row.d_prepar_cmdty_amt);
  return {
    externalId: `${row.d_sbjct_sn}-${row.d_sbjct_cycl_sn}`,
    applyUrl: url,
    detail: { url },
    texts: {
      title: row.d_sbjct_nm,
      classPeriod: span(row.d_edu_bgng_dt, row.d_edu_end_dt),
      schedule: `${row.d_edu_wday_cd_nm} ${span(row.d_edu_start_time, row.d_edu_end_time)}`,
      audience: row.d_sbjct_trgt_nm_1 || row.d_sbjct_trgt_nm,
      subject: `${row.d_clsf_depth3_nm} ${row.d_clsf_depth2_nm} ${row.d_clsf_depth1_nm}`,
      fee: materials
        ? `${row.d_sbjct_amt}원 (재료비 ${row.d_prepar_cmdty_amt}원)`
        : row.d_sbjct_amt,
      seats: row.d_edu_nope,
      applied: row.d_aply_cnt,
      selection: row.d_stdnt_chice_mthd_cd_nm,
      state: row.d_recrut_stts_nm,
    },
  };
}

/** Gyeonggi's lifelong-learning portals. Only a course's own page has its registration period. */
export const gseek: CourseReader = {
  firstPage: (source) => search(source, 1),
  parseList(page, source, pageNumber) {
    const rows = parseJson(page, z.array(rowSchema));
    return {
      courses: rows.map((row) => toCourse(row, source)),
      next: search(source, pageNumber + 1),
      total: Number(rows[0]?.d_total_cnt) || undefined,
    };
  },
  parseDetail: labelledDetail,
};
