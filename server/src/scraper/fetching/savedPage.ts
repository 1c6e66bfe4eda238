import { createReadStream } from "node:fs";
import { SourceFailure } from "../SourceFailure";
import { decodePage } from "./decode";
import { FETCH_LIMITS, readCapped } from "./limits";
import type { Page } from "./page";

export interface SavedPageOptions {
  /** The address that the page came from, against which its links resolve. */
  url: string;
  encoding?: string;
  maxBytes?: number;
}

const FILE_FAULTS: Record<string, string> = {
  ENOENT: "there is no such file",
  EISDIR: "it is a folder",
  EACCES: "permission is denied",
};

export async function readLocalFile(path: string, maxBytes: number): Promise<Buffer> {
  try {
    return await readCapped(createReadStream(path), path, maxBytes);
  } catch (error) {
    if (error instanceof SourceFailure) throw error;
    const { code = "", message } = error as NodeJS.ErrnoException;
    const kind = code === "ENOENT" ? "notFound" : "settings";
    throw new SourceFailure(kind, `Cannot read ${path}: ${FILE_FAULTS[code] ?? message}`);
  }
}

/** Reads a file as if it had been fetched from `url`, or throws a `SourceFailure`. */
export async function readSavedPage(
  path: string,
  { url, encoding, maxBytes = FETCH_LIMITS.maxFileBytes }: SavedPageOptions,
): Promise<Page> {
  const decoded = decodePage(await readLocalFile(path, maxBytes), { encoding });
  return { url, ...decoded, notModified: false, validators: {} };
}
