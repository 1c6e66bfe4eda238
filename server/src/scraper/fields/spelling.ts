import { cleanText } from "../html/text";

/** No field's wording is longer; the cut also bounds the work of every pattern. */
export const MAX_FIELD_LENGTH = 400;

export const clip = (text: string, length = MAX_FIELD_LENGTH): string =>
  cleanText(cleanText(text).slice(0, length));

/** One spelling for each digit, tilde, dash and middle dot, so that patterns stay short. */
export const plainSpelling = (text = ""): string =>
  clip(
    text
      .replace(/[∼〜˜⁓→]/g, "~")
      .replace(/[‐-―−]/g, "-")
      .replace(/[ㆍ・･•‧∙⋅]/g, "·")
      .normalize("NFKC"),
  );
