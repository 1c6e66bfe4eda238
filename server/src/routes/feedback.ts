import { idParamsSchema } from "@local-courses/core/schemas/common";
import {
  feedbackAnswerSchema,
  feedbackInputSchema,
  feedbackPageSchema,
  feedbackQuerySchema,
  feedbackSchema,
  newFeedbackSchema,
} from "@local-courses/core/schemas/feedback";
import {
  answerPost,
  createPost,
  editPost,
  listPosts,
  readPost,
  removePost,
} from "../controllers/feedback/posts";
import { writeOnce } from "../controllers/writeOnce";
import { NO_CONTENT } from "./noContent";
import type { FeatureRoutes } from "./routeTypes";
import { writeKeyHeaders, writeKeyOf } from "./writeKey";

const params = idParamsSchema;

export const feedbackRoutes: FeatureRoutes = {
  resident(api, context) {
    api.get(
      "/feedback",
      {
        schema: {
          summary: "Everyone's posts, newest first",
          querystring: feedbackQuerySchema,
          response: { 200: feedbackPageSchema },
        },
      },
      ({ user, query }) => listPosts(context, user, query),
    );

    api.get(
      "/feedback/:id",
      { schema: { summary: "One post", params, response: { 200: feedbackSchema } } },
      (request) => readPost(context, request.user, request.params.id),
    );

    api.post(
      "/feedback",
      {
        schema: {
          summary: "Post feedback",
          headers: writeKeyHeaders,
          body: newFeedbackSchema,
          response: { 201: feedbackSchema },
        },
      },
      async (request, reply) => {
        const post = await writeOnce(context, writeKeyOf(request), (inside) =>
          createPost(inside, request.user, request.body),
        );
        return reply.code(201).send(post);
      },
    );

    api.put(
      "/feedback/:id",
      {
        schema: {
          summary: "Edit your post, which opens it again",
          params,
          body: feedbackInputSchema,
          response: { 200: feedbackSchema },
        },
      },
      (request) => editPost(context, request.user, request.params.id, request.body),
    );

    api.delete(
      "/feedback/:id",
      { schema: { summary: "Delete your post", params, response: NO_CONTENT } },
      async (request, reply) =>
        reply.code(204).send(await removePost(context, request.params.id, request.user.id)),
    );
  },

  staff(api, context) {
    api.put(
      "/feedback/:id",
      {
        schema: {
          summary: "Set a post's reply and status",
          params,
          body: feedbackAnswerSchema,
          response: { 200: feedbackSchema },
        },
      },
      (request) => answerPost(context, request.user, request.params.id, request.body),
    );

    api.delete(
      "/feedback/:id",
      { schema: { summary: "Take down anyone's post", params, response: NO_CONTENT } },
      async (request, reply) => reply.code(204).send(await removePost(context, request.params.id)),
    );
  },
};
