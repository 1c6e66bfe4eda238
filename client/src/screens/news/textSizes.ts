import type { TextSize } from "../../components/text/AppText";
import type { NewsTextSize } from "./newsReader";

export type StorySizes = Record<"headline" | "summary" | "detail", TextSize>;

/** The system's own text scale multiplies these. */
export const TEXT_SIZES: Record<NewsTextSize, StorySizes> = {
  normal: { headline: 18, summary: 16, detail: 14 },
  large: { headline: 20, summary: 18, detail: 16 },
  larger: { headline: 24, summary: 20, detail: 16 },
  largest: { headline: 28, summary: 24, detail: 18 },
};
