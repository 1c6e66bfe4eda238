import { previewNews } from "../controllers/preview/previewNews";
import type { PreviewFlags } from "./previewCommand";

export async function printNews(
  location: string,
  { json, ...flags }: PreviewFlags & { linkTemplate?: string },
): Promise<void> {
  const { stories, warnings } = await previewNews({ location, ...flags });
  for (const warning of warnings) console.error(`Warning: ${warning}`);
  if (json) return console.log(JSON.stringify(stories, null, 2));
  for (const { headline, publishedAt, url, summary } of stories) {
    console.log(
      `${headline}\n  ${publishedAt ?? "no date"}  ${url}\n  ${summary ?? "no summary"}\n`,
    );
  }
  console.log(`${stories.length} stories`);
}
