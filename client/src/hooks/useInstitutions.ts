import type { SourceHealth } from "@local-courses/core/schemas/city";
import { useCity } from "./useCity";

export const useInstitutions = (): SourceHealth[] =>
  useCity()?.sources.filter(({ topic }) => topic === "courses") ?? [];
