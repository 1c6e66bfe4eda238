/** A number as people type it, without its spacing and separators, in ASCII digits. */
export const bareDigits = (typed: string): string =>
  typed.normalize("NFKC").replace(/[\s\p{Pd}\p{Cf}−ー.()]/gu, "");

/** Hyphenates a stored phone number; Seoul's area code is the only one of two digits. */
export const formatPhone = (digits: string): string =>
  digits.replace(/^(02|\d{3})(\d+)(\d{4})$/, "$1-$2-$3");
