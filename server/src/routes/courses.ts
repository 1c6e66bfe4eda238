import { idParamsSchema } from "@local-courses/core/schemas/common";
import { courseDetailSchema, courseListSchema } from "@local-courses/core/schemas/course";
import { getCourseDetail, listCourses } from "../controllers/courses/courseList";
import { preparedReply } from "./preparedReply";
import type { FeatureRoutes } from "./routeTypes";

export const courseRoutes: FeatureRoutes = {
  guest(api, context) {
    const sendList = preparedReply(context, "courses", async () => {
      const { courses, institutions, validUntil } = await listCourses(context);
      const coursesJson = JSON.stringify(courses);
      // A read that changed nothing keeps the ETag; /api/city has the newest read times.
      const timeless = institutions.map((institution) => ({
        ...institution,
        lastFetchedAt: null,
      }));
      return {
        json: `{"courses":${coursesJson},"institutions":${JSON.stringify(institutions)}}`,
        identity: coursesJson + JSON.stringify(timeless),
        validUntil,
      };
    });
    api.shortcuts.set("/api/courses", sendList);
    api.get(
      "/courses",
      {
        schema: { summary: "Every listed course", response: { 200: courseListSchema } },
      },
      sendList,
    );

    api.get(
      "/courses/:id",
      {
        schema: {
          summary: "One course",
          params: idParamsSchema,
          response: { 200: courseDetailSchema },
        },
      },
      (request) => getCourseDetail(context, request.params.id),
    );
  },
};
