import { idParamsSchema } from "@local-courses/core/schemas/common";
import {
  newsHiddenSchema,
  newsPageSchema,
  newsQuerySchema,
  noticeListSchema,
  staffNewsPageSchema,
  storyPageSchema,
  storyQuerySchema,
} from "@local-courses/core/schemas/news";
import { listComingNotices } from "../controllers/news/comingNotices";
import {
  listArticles,
  listStories,
  listStoriesForStaff,
  setNewsHidden,
} from "../controllers/news/newsList";
import { preparedReply } from "./preparedReply";
import type { FeatureRoutes } from "./routeTypes";

const PUBLIC_LISTS = [
  {
    path: "/news/stories",
    summary: "One page of stories, each with its reprints, newest first",
    querystring: storyQuerySchema,
    page: storyPageSchema,
    list: listStories,
  },
  {
    path: "/news",
    summary: "One page of single articles, newest first",
    querystring: newsQuerySchema,
    page: newsPageSchema,
    list: listArticles,
  },
];

export const newsRoutes: FeatureRoutes = {
  guest(api, context) {
    for (const { path, summary, querystring, page, list } of PUBLIC_LISTS) {
      const sendFirstPage = preparedReply(context, "news", async () => ({
        json: JSON.stringify(await list(context, {})),
      }));
      api.shortcuts.set(`/api${path}`, sendFirstPage);
      api.get(
        path,
        { schema: { summary, querystring, response: { 200: page } } },
        (request, reply) => {
          if (!Object.values(request.query).some(Boolean)) return sendFirstPage(request, reply);
          return list(context, request.query);
        },
      );
    }

    api.get(
      "/news/notices",
      {
        schema: {
          summary: "Cuts and closures with a certain date that are not over, soonest first",
          response: { 200: noticeListSchema },
        },
      },
      () => listComingNotices(context),
    );
  },

  staff(api, context) {
    api.get(
      "/news",
      {
        schema: {
          summary: "One page of stories, hidden ones included",
          querystring: newsQuerySchema,
          response: { 200: staffNewsPageSchema },
        },
      },
      (request) => listStoriesForStaff(context, request.query),
    );

    api.put(
      "/news/:id/hidden",
      {
        schema: {
          summary: "Hide an article's whole story from residents, or show it again",
          params: idParamsSchema,
          body: newsHiddenSchema,
          response: { 200: newsHiddenSchema },
        },
      },
      async ({ params, body }) => {
        await setNewsHidden(context, params.id, body.hidden);
        return body;
      },
    );
  },
};
