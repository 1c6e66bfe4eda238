import { randomUUID } from "node:crypto";
import { DAY } from "@local-courses/core/rules/koreaTime";
import {
  MAX_IMAGE_MEGAPIXELS,
  MAX_IMAGE_SIDE,
  MAX_PROGRESSIVE_MEGAPIXELS,
} from "@local-courses/core/rules/marketLimits";
import pLimit from "p-limit";
import type { Metadata } from "sharp";
import type { Context } from "../../context";
import { deleteUnusedImages, findImage, insertImage } from "../../models/market/images";
import { notFound, Refusal } from "../Refusal";

const LONGEST_SIDE = 1080;
const PHOTO_FORMATS = ["jpeg", "png", "webp"];

/** Each picture takes one of Node's four worker threads, which lists and sign-ins need too. */
const inTurn = pLimit(1);

const pathOf = (id: string): string => `/api/images/${id}`;

function refuseUnreadable(): never {
  throw new Refusal(415, "badImage", "The file is not a whole JPEG, PNG or WebP picture");
}

function checkSize({ width, height, isProgressive }: Metadata): void {
  const megapixels = isProgressive ? MAX_PROGRESSIVE_MEGAPIXELS : MAX_IMAGE_MEGAPIXELS;
  if (width * height <= megapixels * 1e6 && Math.max(width, height) <= MAX_IMAGE_SIDE) return;
  const message = `The picture is over ${megapixels} megapixels, or ${MAX_IMAGE_SIDE} pixels a side`;
  throw new Refusal(413, "imageTooLarge", message);
}

/** Upright, shrunk, and as WebP. sharp copies no metadata, so a photo's location is dropped. */
async function shrink(upload: Buffer): Promise<Buffer> {
  // Loaded on first use: the library and its cache would otherwise cost every server memory.
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  if (upload.length === 0) refuseUnreadable();
  const picture = sharp(upload, { autoOrient: true, limitInputPixels: false, failOn: "error" });
  const metadata = await picture.metadata().catch(refuseUnreadable);
  if (!PHOTO_FORMATS.includes(metadata.format)) refuseUnreadable();
  checkSize(metadata);
  return picture
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: "inside", withoutEnlargement: true })
    .webp({ effort: 2 })
    .toBuffer()
    .catch(refuseUnreadable);
}

/** Returns the path at which the picture is served. */
export async function storeImage({ db, now }: Context, upload: Buffer): Promise<string> {
  const path = pathOf(randomUUID());
  await insertImage(db, path, await inTurn(shrink, upload), now());
  return path;
}

export async function getImage({ db }: Context, id: string): Promise<Uint8Array> {
  const bytes = await findImage(db, pathOf(id));
  if (!bytes) throw notFound("image");
  return bytes;
}

export const pruneImages = ({ db, now }: Context): Promise<void> =>
  deleteUnusedImages(db, now() - DAY);
