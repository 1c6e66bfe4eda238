import { cleanText } from "../html/text";

/** No field's wording is longer; the cut also bounds the work of every pattern. */
export const MAX_FIELD_LENGTH = 400;

export const clip = (text: string, length = MAX_FIELD_LENGTH): string =>
  cleanText(cleanText(text).slice(0, length));

const PACKED_INSTANT = /(?<!\d)(20\d\d[01]\d[0-3]\d)([0-2]\d)([0-5]\d)(?:\d\d)?(?!\d)/g;
/** A date and its time in neighbouring elements come with no space between them. */
const DATE_AGAINST_CLOCK = /\d{4}[./-]\d\d[./-]\d\d(?=\d\d:)/g;

/** One spelling for each digit, tilde, dash and middle dot, so that patterns stay short. */
export const plainSpelling = (text = ""): string =>
  clip(
    text
      .replace(/[∼〜˜⁓→]/g, "~")
      .replace(/[‐-―−]/g, "-")
      .replace(/[ㆍ・･•‧∙⋅]/g, "·")
      .normalize("NFKC")
      .replace(PACKED_INSTANT, "$1 $2:$3")
      .replace(DATE_AGAINST_CLOCK, "$& "),
  );
