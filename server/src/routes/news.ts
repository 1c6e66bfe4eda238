import { idParamsSchema } from "@local-courses/core/schemas/common";
import {
  newsHiddenSchema,
  newsPageSchema,
  newsQuerySchema,
  staffNewsPageSchema,
} from "@local-courses/core/schemas/news";
import { listNews, listNewsForStaff, setNewsHidden } from "../controllers/news/newsList";
import { preparedReply } from "./preparedReply";
import type { FeatureRoutes } from "./routeTypes";

export const newsRoutes: FeatureRoutes = {
  guest(api, context) {
    const sendFirstPage = preparedReply(context, "news", async () => ({
      json: JSON.stringify(await listNews(context, {})),
    }));
    api.shortcuts.set("/api/news", sendFirstPage);
    api.get(
      "/news",
      {
        schema: {
          summary: "One page of news, newest first",
          querystring: newsQuerySchema,
          response: { 200: newsPageSchema },
        },
      },
      (request, reply) => {
        if (!Object.values(request.query).some(Boolean)) return sendFirstPage(request, reply);
        return listNews(context, request.query);
      },
    );
  },

  staff(api, context) {
    api.get(
      "/news",
      {
        schema: {
          summary: "One page of news, hidden items included",
          querystring: newsQuerySchema,
          response: { 200: staffNewsPageSchema },
        },
      },
      (request) => listNewsForStaff(context, request.query),
    );

    api.put(
      "/news/:id/hidden",
      {
        schema: {
          summary: "Hide a news item from residents, or show it again",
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
