import { z } from "zod";
import { SEARCH_LENGTH_LIMIT } from "../rules/newsSearch";
import { NEWS_TOPICS } from "../rules/newsTopics";
import { instantSchema } from "./common";

export const newsKindSchema = z.enum(["cityPress", "localPaper"]);
export type NewsKind = z.infer<typeof newsKindSchema>;

export const newsItemSchema = z.object({
  id: z.uuid(),
  source: newsKindSchema,
  publisherId: z.string().describe("The id of the news source in the city file"),
  publisher: z.string(),
  headline: z.string(),
  summary: z.string().nullable(),
  url: z.string(),
  publishedAt: instantSchema.describe("Midnight in Korea when `hasTime` is false"),
  hasTime: z.boolean().describe("False when the publisher gave only the day"),
  firstSeenAt: instantSchema,
  storyId: z.uuid().describe("Shared by reprints of one story"),
  sortKey: z.string().describe("The feed is in descending string order of this key"),
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const newsQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,200}$/, "Use the nextCursor of the previous page")
    .optional(),
  limit: z.coerce.number().int().min(1).max(100).optional(),
  kind: newsKindSchema.optional(),
  publisher: z.string().max(1000).optional().describe("Publisher ids, separated by commas"),
  q: z
    .string()
    .max(SEARCH_LENGTH_LIMIT)
    .optional()
    .describe("Words to find in the headline or summary"),
});
export type NewsQuery = z.infer<typeof newsQuerySchema>;

export const newsPageSchema = z.object({
  items: z.array(newsItemSchema),
  nextCursor: z.string().nullable(),
});
export type NewsPage = z.infer<typeof newsPageSchema>;

export const reprintSchema = newsItemSchema.extend({
  saysMore: z.boolean().describe("Its headline says something that the story's own does not"),
});
export type Reprint = z.infer<typeof reprintSchema>;

export const newsStorySchema = z.object({
  id: z.uuid().describe("The `storyId` of its articles"),
  sortKey: z.string().describe("Stories are in descending string order of this key"),
  listedAt: instantSchema.describe(
    "When the story first appeared. A story that appears later has a later one, wherever it sorts",
  ),
  article: newsItemSchema.describe("The article that stands for the story, under every filter"),
  reprints: z.array(reprintSchema).describe("The other publishers' articles, oldest first"),
});
export type NewsStory = z.infer<typeof newsStorySchema>;

const listingTime = z.iso.datetime({ precision: 3 }).optional();

export const storyQuerySchema = newsQuerySchema.extend({
  topic: z.enum(NEWS_TOPICS).optional().describe("Everyday notices, or calls for people"),
  listedUntil: listingTime.describe("Leaves out later stories, so that pages hold still"),
  listedAfter: listingTime.describe("Only stories that were listed later, wherever they sort"),
  orAbove: newsQuerySchema.shape.cursor.describe(
    "With `listedAfter`: also the stories above this `sortKey`",
  ),
});
export type StoryQuery = z.infer<typeof storyQuerySchema>;

export const storyPageSchema = z.object({
  stories: z.array(newsStorySchema),
  nextCursor: z.string().nullable(),
  listedUntil: instantSchema.describe("The latest `listedAt` of any story, on any page"),
});
export type StoryPage = z.infer<typeof storyPageSchema>;

export const comingNoticeSchema = z.object({
  story: newsStorySchema,
  from: instantSchema,
  until: instantSchema.describe("The first instant at which it is over"),
  hasTime: z.boolean().describe("False when the story gives only the days"),
});
export type ComingNotice = z.infer<typeof comingNoticeSchema>;

export const noticeListSchema = z.object({ notices: z.array(comingNoticeSchema) });
export type NoticeList = z.infer<typeof noticeListSchema>;

export const newsHiddenSchema = z.object({ hidden: z.boolean() });

/** A whole story, as the article that stands for it. */
export const staffNewsItemSchema = newsItemSchema.extend({
  ...newsHiddenSchema.shape,
  reprints: newsStorySchema.shape.reprints,
});
export type StaffNewsItem = z.infer<typeof staffNewsItemSchema>;

export const staffNewsPageSchema = newsPageSchema.extend({ items: z.array(staffNewsItemSchema) });
export type StaffNewsPage = z.infer<typeof staffNewsPageSchema>;
