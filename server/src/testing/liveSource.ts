import { institutionSourceSchema } from "../config/institutionSource";
import { readCourses, type CourseReading } from "../scraper/courses/readCourses";
import { fetcherForTest } from "./fetcherForTest";
import { TEST_NOW } from "./fixedRecords";

/** Reads the source at `url` through the real fetcher. `keys` are as in a city file. */
export async function readLive(url: string, keys: object = {}): Promise<CourseReading> {
  const source = institutionSourceSchema.parse({
    id: "test",
    name: "시험",
    kind: "library",
    url,
    ...keys,
  });
  const fetchPage = fetcherForTest().open(source);
  return readCourses(source, { fetchPage, now: TEST_NOW, known: new Map() });
}
