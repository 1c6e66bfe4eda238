import type { CheerioAPI } from "cheerio";
import type { Page, PageRequest } from "../fetching/page";
import { PAGE_PARAMETER } from "./links";
import { pageNumberOf, readPager, withPageNumber } from "./pager";

export interface Paging {
  /** Null on the last page. */
  next: PageRequest | null;
  /** How many later pages the pager shows by their number. */
  pagesAhead: number;
  /** The parameter that carries the page number, which is no part of a record's identity. */
  pageParameter?: string;
}

/** How a list goes on after its page number `pageNumber`. `$` must still hold its hidden fields and scripts. */
export function nextPage(
  $: CheerioAPI,
  { url, encoding }: Page,
  pageNumber: number,
  pageParameter?: string,
): Paging {
  const inAddress =
    pageParameter ??
    [...new URL(url).searchParams.keys()].find((name) => PAGE_PARAMETER.test(name));
  const number = inAddress ? pageNumberOf(url, inAddress) : pageNumber;
  const pager = readPager($, { url, encoding, page: number, parameter: pageParameter });
  // With no pager to go by, an address that has a page number is counted up until the list ends.
  const next =
    pager.lastPage === null && inAddress
      ? { url: withPageNumber(url, inAddress, number + 1) }
      : pager.next;
  return {
    next,
    pagesAhead: pager.pagesAhead,
    pageParameter: pageParameter ?? pager.parameter,
  };
}
