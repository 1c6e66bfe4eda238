import {
  CORRECTABLE,
  correctionSchema,
  type Correction,
  type CourseValues,
} from "@local-courses/core/schemas/correction";
import { z } from "zod";

/** The form holds the course as residents are to see it. */
export interface CorrectionDraft extends CourseValues {
  hidden: boolean;
}

export const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Only what differs from the source is a correction; the rest goes on following the source. */
export const draftSchemaFor = (source: CourseValues): z.ZodType<Correction, CorrectionDraft> =>
  z
    .custom<CorrectionDraft>()
    .transform((draft): z.input<typeof correctionSchema> => {
      const changed = CORRECTABLE.filter((name) => !isSame(draft[name], source[name]));
      return {
        hidden: draft.hidden,
        ...Object.fromEntries(changed.map((name) => [name, draft[name]])),
      };
    })
    .pipe(correctionSchema);
