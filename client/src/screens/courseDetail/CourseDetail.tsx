import type { ReactNode } from "react";

export function CourseDetail(): ReactNode {
  return null;
}
