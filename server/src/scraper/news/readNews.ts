import type { FetchPage, Page, Validators } from "../fetching/page";
import { pageNumberOf } from "../html/pager";
import { reachList } from "../html/reachList";
import { SourceFailure } from "../SourceFailure";
import { readBoard, type Board } from "./readBoard";
import { isFeed, readFeed } from "./readFeed";
import type { BoardHints, Story, StoryList } from "./story";
import { storyIdentity } from "./storyIdentity";

const MAX_PAGES = 150;

export interface IdentifiedStory extends Story {
  identity: string;
}

export interface NewsReading extends StoryList {
  stories: IdentifiedStory[];
  /** True when a later page of a board failed, so that older stories may be missing. */
  unfinished: boolean;
  /** Empty where the stories are in a frame, which changes while the page around it does not. */
  validators: Validators;
}

export interface ReadBack {
  fetchPage: FetchPage;
  /** Whether a page with these stories makes the one after it worth reading. */
  wantsMore?(stories: IdentifiedStory[]): Promise<boolean>;
}

/** Reads a feed or a board's page, each story once; with `readBack`, a board's later pages too. */
export async function readNews(
  first: Page,
  hints: BoardHints,
  now: number,
  readBack?: ReadBack,
): Promise<NewsReading> {
  const numberOf = ({ url }: Page): number => pageNumberOf(url, hints.pageParameter);
  const read = async (page: Page): Promise<Board> =>
    isFeed(page)
      ? { ...(await readFeed(page, now)), next: null }
      : readBoard(page, hints, now, numberOf(page));
  const start = readBack
    ? await reachList(first, readBack.fetchPage, read)
    : { list: await read(first), page: first };

  const validators = start.page === first ? first.validators : {};
  const reading: NewsReading = { stories: [], warnings: [], unfinished: false, validators };
  const identities = new Set<string>();
  function take({ stories, warnings }: StoryList): IdentifiedStory[] {
    const fresh = stories
      .map((story) => ({ ...story, identity: storyIdentity(story.url) }))
      .filter(({ identity }) => !identities.has(identity) && identities.add(identity));
    reading.stories.push(...fresh);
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
      page = readBoard(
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
