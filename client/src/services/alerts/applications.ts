import type { Application, CourseFollow } from "@local-courses/core/schemas/alert";
import type { Course } from "@local-courses/core/schemas/course";
import { useApplications } from "../../stores/follows";
import { useSession } from "../../stores/session";
import { call } from "../call";
import { saveCourses } from "./savedCourses";

function store(side: "byCourse" | "onServer", id: string, application: Application | null): void {
  const { [id]: held = null, ...others } = useApplications.getState()[side];
  if (held === application) return;
  useApplications.setState({ [side]: application ? { ...others, [id]: application } : others });
}

/** Works offline and for guests. The course's follow hears of it once the resident is signed in. */
export function setApplication(course: Course, application: Application | null): void {
  store("byCourse", course.id, application);
  saveCourses([course]);
}

/** Sends what was changed on this device, and takes what was changed on another. */
export async function exchangeApplications(follows: CourseFollow[]): Promise<void> {
  const { session } = useSession.getState();
  const followed = new Set(follows.map(({ courseId }) => courseId));
  for (const id of Object.keys(useApplications.getState().onServer)) {
    if (!followed.has(id)) store("onServer", id, null);
  }
  for (const { courseId: id, application: theirs } of follows) {
    const { byCourse, onServer } = useApplications.getState();
    const application = byCourse[id] === onServer[id] ? theirs : (byCourse[id] ?? null);
    store("byCourse", id, application);
    if (application !== theirs) {
      await call("PUT /courses/{id}/follow/application", { path: { id }, body: { application } });
      if (useSession.getState().session?.token !== session?.token) return;
    }
    store("onServer", id, application);
  }
}
