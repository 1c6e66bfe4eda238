import { decodeHTML } from "entities";
import { z } from "zod";
import type { Page } from "../../fetching/page";
import { unrecognised } from "../courseReader";

/** A value that a platform sends as text or as a number, or leaves out. */
export const looseText = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => decodeHTML(String(value ?? "")).trim());

export const requiredText = looseText.pipe(z.string().min(1, "is missing"));

export function parseJson<Reply>(page: Page, schema: z.ZodType<Reply>): Reply {
  let json: unknown;
  try {
    json = JSON.parse(page.text);
  } catch {
    unrecognised(page, "did not answer with JSON");
  }
  const { data, error } = schema.safeParse(json);
  const [issue] = error?.issues ?? [];
  if (issue)
    unrecognised(page, `answered in an unknown shape: ${issue.path.join(".")} ${issue.message}`);
  return data!;
}
