import type { FetchPage, Page, Validators } from "../fetching/page";
import { pageNumberOf } from "../html/pager";
import { reachList } from "../html/reachList";
import { SourceFailure } from "../SourceFailure";
import { readPressPage, type PressPage } from "./pressPage/readPressPage";
import { isFeed, readFeed } from "./readFeed";
import type { PageHints, Article, ArticleList } from "./article";
import { articleIdentity } from "./articleIdentity";

const MAX_PAGES = 150;

export interface IdentifiedArticle extends Article {
  identity: string;
}

export interface NewsReading extends ArticleList {
  articles: IdentifiedArticle[];
  /** True when a later page of a press list failed, so that older articles may be missing. */
  unfinished: boolean;
  /** Empty where the articles are in a frame, which changes while the page around it does not. */
  validators: Validators;
}

export interface ReadBack {
  fetchPage: FetchPage;
  /** Whether a page with these articles makes the one after it worth reading. */
  wantsMore?(articles: IdentifiedArticle[]): Promise<boolean>;
}

/** Reads a feed or a press list's page, each article once; with `readBack`, a press list's later pages too. */
export async function readNews(
  first: Page,
  hints: PageHints,
  now: number,
  readBack?: ReadBack,
): Promise<NewsReading> {
  const numberOf = ({ url }: Page): number => pageNumberOf(url, hints.pageParameter);
  const read = async (page: Page): Promise<PressPage> =>
    isFeed(page)
      ? { ...(await readFeed(page, now)), next: null }
      : readPressPage(page, hints, now, numberOf(page));
  const start = readBack
    ? await reachList(first, readBack.fetchPage, read)
    : { list: await read(first), page: first };

  const validators = start.page === first ? first.validators : {};
  const reading: NewsReading = { articles: [], warnings: [], unfinished: false, validators };
  const identities = new Set<string>();
  function take({ articles, warnings }: ArticleList): IdentifiedArticle[] {
    const fresh = articles
      .map((article) => ({ ...article, identity: articleIdentity(article.url) }))
      .filter(({ identity }) => !identities.has(identity) && identities.add(identity));
    reading.articles.push(...fresh);
    reading.warnings.push(...warnings);
    return fresh;
  }

  let page = start.list;
  for (let count = 1; ; count++) {
    const fresh = take(page);
    if (!page.next || fresh.length === 0 || !(await readBack?.wantsMore?.(fresh))) return reading;
    if (count === MAX_PAGES) {
      reading.warnings.push(`Only the first ${MAX_PAGES} pages were read`);
      return reading;
    }
    try {
      page = readPressPage(
        await readBack!.fetchPage(page.next),
        hints,
        now,
        numberOf(start.page) + count,
      );
    } catch (error) {
      if (!(error instanceof SourceFailure)) throw error;
      reading.warnings.push(`Page ${count + 1} failed and will be tried again: ${error.message}`);
      return { ...reading, unfinished: true };
    }
  }
}
