import { koreaDay, toIso } from "@local-courses/core/rules/koreaTime";
import { newsSourceSchema } from "../../config/newsSource";
import { SetupError } from "../../config/SetupError";
import { readNews } from "../../scraper/news/readNews";
import { withPreviewSite, type PreviewRequest } from "./previewSite";

export interface PreviewedStory {
  headline: string;
  url: string;
  summary: string | null;
  /** An instant, or only a Korean day where the source gives no time. */
  publishedAt: string | null;
}

/** The stories of one feed or one page of a board, whatever their age or city. */
export async function previewNews(
  request: PreviewRequest & { linkTemplate?: string },
): Promise<{ stories: PreviewedStory[]; warnings: string[] }> {
  const { data: linkTemplate, error } = newsSourceSchema.shape.linkTemplate.safeParse(
    request.linkTemplate,
  );
  if (error) throw new SetupError(`--link-template: ${error.issues[0]?.message}.`);
  return withPreviewSite(request, async ({ url, now, saved, fetchPage }) => {
    const { articles, warnings } = await readNews(
      saved ?? (await fetchPage({ url })),
      { linkTemplate },
      now,
      fetchPage && { fetchPage },
    );
    return {
      warnings,
      stories: articles.map(({ headline, url, summary, published }) => ({
        headline,
        url,
        summary,
        publishedAt: published && (published.hasTime ? toIso : koreaDay)(published.at),
      })),
    };
  });
}
