import type { SampleStory } from "../calendar/stories";
import { page } from "../layout";
import { markup } from "../../../markup";
import type { SiteReply } from "../site";

export const articlePage = (siteName: string, story: SampleStory, date: string): SiteReply =>
  page(
    siteName,
    story.headline,
    markup`<time>${date}</time>
<article class="bbs_content"><p>${story.lead}</p><p>${story.closing}</p></article>`,
  );
