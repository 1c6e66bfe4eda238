import type { Context } from "../../context";
import { courseTask } from "../courses/courseTask";
import { newsTasks } from "../news/newsTask";
import type { SourceTask } from "./sourceRun";

export function sourceTasks(context: Context): SourceTask[] {
  return [
    ...context.city.institutions.map((institution) => courseTask(context, institution)),
    ...newsTasks(context),
  ];
}
