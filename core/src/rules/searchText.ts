/** Text as searches compare it: no case, no spacing, one Unicode form. */
export const foldText = (text: string): string =>
  text.normalize("NFKC").toLowerCase().replace(/\s+/g, "");
