import { existsSync } from "node:fs";
import { dirname, join, resolve } from "node:path";
import { z } from "zod";
import { institutionSourceSchema } from "./institutionSource";
import { marketSettingsSchema } from "./marketSettings";
import { newsSourceSchema } from "./newsSource";
import { operatorSchema, readPolicies, type Policies } from "./operator";
import { CITIES_DIR } from "./packageInfo";
import { readSavedText } from "./savedText";
import { SAMPLE_CITY } from "./settings";
import { SetupError } from "./SetupError";

function uniqueIds(sources: { id: string }[], context: z.RefinementCtx): void {
  sources.forEach(({ id }, index) => {
    if (sources.findIndex((other) => other.id === id) === index) return;
    context.addIssue({ code: "custom", path: [index, "id"], message: `"${id}" is used twice` });
  });
}

export const cityFileSchema = z.strictObject({
  name: z.string().trim().min(1),
  requestGapMs: z.int().min(0).default(1000),
  institutions: z.array(institutionSourceSchema).superRefine(uniqueIds).default([]),
  news: z.array(newsSourceSchema).superRefine(uniqueIds).default([]),
  market: marketSettingsSchema.prefault({}),
  operator: operatorSchema.prefault({}),
});
export type CityFile = z.input<typeof cityFileSchema>;

export interface City extends z.output<typeof cityFileSchema> {
  sample: boolean;
  /** The folder against which the file's relative paths resolve. */
  folder: string;
  policies: Policies;
}

function readJson(path: string): unknown {
  try {
    return JSON.parse(readSavedText(path));
  } catch (error) {
    throw new SetupError(`Cannot read ${path} as UTF-8 JSON: ${(error as Error).message}`);
  }
}

export function cityOf(file: z.output<typeof cityFileSchema>, folder: string): City {
  return { ...file, sample: false, folder, policies: readPolicies(file.operator, folder) };
}

const shippedPath = (name: string): string => join(CITIES_DIR, `${name}.json`);

/** A value of CITY that means the same city from any working directory. */
export const cityReference = (nameOrPath: string): string =>
  existsSync(shippedPath(nameOrPath)) ? nameOrPath : resolve(nameOrPath);

/** Loads a shipped city by its name, or any other by the path of its file. */
export function loadCity(nameOrPath: string): City {
  const shipped = shippedPath(nameOrPath);
  const path = existsSync(shipped) ? shipped : resolve(nameOrPath);
  if (!existsSync(path)) {
    throw new SetupError(`CITY is "${nameOrPath}", which is neither a shipped city nor a file.`);
  }
  const { data, error } = cityFileSchema.safeParse(readJson(path));
  if (error) throw new SetupError(`${path} has a mistake:\n${z.prettifyError(error)}`);
  return { ...cityOf(data, dirname(path)), sample: path === shippedPath(SAMPLE_CITY) };
}
