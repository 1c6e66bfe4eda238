import type { CityStatus, SourceHealth } from "@local-courses/core/schemas/city";
import { useQuery } from "@tanstack/react-query";
import { cityQuery } from "../services/city";

export const useCity = (): CityStatus | undefined => useQuery(cityQuery).data;

export const useInstitutions = (): SourceHealth[] =>
  useCity()?.sources.filter(({ topic }) => topic === "courses") ?? [];
