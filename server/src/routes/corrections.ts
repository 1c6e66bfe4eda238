import { idParamsSchema } from "@local-courses/core/schemas/common";
import {
  correctionSchema,
  staffCourseListSchema,
  staffCourseQuerySchema,
  staffCourseSchema,
} from "@local-courses/core/schemas/correction";
import {
  correctCourse,
  getStaffCourse,
  listCorrections,
  searchCourses,
} from "../controllers/courses/corrections";
import type { FeatureRoutes } from "./routeTypes";

const oneCourse = { params: idParamsSchema, response: { 200: staffCourseSchema } };

export const correctionRoutes: FeatureRoutes = {
  staff(api, context) {
    api.get(
      "/courses",
      {
        schema: {
          summary:
            "The corrected and hidden courses; with `q`, the newest with that in their title",
          querystring: staffCourseQuerySchema,
          response: { 200: staffCourseListSchema },
        },
      },
      async ({ query: { q } }) => ({
        courses: await (q ? searchCourses(context, q) : listCorrections(context)),
      }),
    );

    api.get(
      "/courses/:id",
      { schema: { summary: "What a course's source says, and its correction", ...oneCourse } },
      ({ params }) => getStaffCourse(context, params.id),
    );

    api.put(
      "/courses/:id/correction",
      {
        schema: {
          summary: "Correct or hide a course; an empty correction undoes that",
          body: correctionSchema,
          ...oneCourse,
        },
      },
      ({ params, body }) => correctCourse(context, params.id, body),
    );
  },
};
