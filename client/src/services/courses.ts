import { MINUTE } from "@local-courses/core/rules/koreaTime";
import type { CourseDetail, CourseList } from "@local-courses/core/schemas/course";
import { queryOptions } from "@tanstack/react-query";
import { call, request } from "./call";
import { cityQuery } from "./city";
import { PUBLIC_LIST } from "./queryClient";

export const COURSES_KEY = "courses";

export interface CourseCatalogue extends CourseList {
  etag: string | undefined;
}

/** Nothing, if the list is still the one with this ETag. */
export async function fetchListIfChanged(etag?: string): Promise<CourseCatalogue | undefined> {
  const { status, data, headers } = await request("GET /courses", {
    headers: { "If-None-Match": etag },
    validateStatus: (code) => code === 200 || code === 304,
  });
  return status === 304 ? undefined : { ...data, etag: headers.etag };
}

export const coursesQuery = queryOptions({
  ...PUBLIC_LIST,
  queryKey: [COURSES_KEY],
  refetchInterval: 5 * MINUTE,
  async queryFn({ client, queryKey }): Promise<CourseCatalogue> {
    const cached = client.getQueryData<CourseCatalogue>(queryKey);
    const [catalogue = cached!, city] = await Promise.all([
      fetchListIfChanged(cached?.etag),
      client.fetchQuery({ ...cityQuery, staleTime: 0 }),
    ]);
    // A 304 says that the seats are unchanged; the city's reply says as of when.
    const institutions = catalogue.institutions.map((institution) => {
      const source = city.sources.find(
        ({ topic, id }) => topic === "courses" && id === institution.id,
      );
      return { ...institution, lastFetchedAt: source?.lastFetchedAt ?? institution.lastFetchedAt };
    });
    return { ...catalogue, institutions };
  },
});

export const fetchCourse = (id: string): Promise<CourseDetail> =>
  call("GET /courses/{id}", { path: { id } });
