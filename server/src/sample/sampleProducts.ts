import { createHash } from "node:crypto";
import {
  addDays,
  koreaDay,
  koreaInstant,
  toIso,
  weekdayOf,
} from "@local-courses/core/rules/koreaTime";
import type { Context } from "../context";
import { storeImage } from "../controllers/market/images";
import { createProduct } from "../controllers/market/products";
import { findProducts } from "../models/market/products";
import { SAMPLE_GOODS } from "./sampleGoods";

const CLOSING_TIME = "20:00";
const DAYS_TO_DELIVERY = 2;

function nextClosingDay(weekday: number, now: number): string {
  const today = koreaDay(now);
  const day = addDays(today, (weekday - weekdayOf(today) + 7) % 7);
  return koreaInstant(day, CLOSING_TIME) > now ? day : addDays(day, 7);
}

/** The same UUID for the same round, so that a restart or a second server adds nothing. */
function roundId(name: string, closingDay: string): string {
  const hex = createHash("sha256").update(`${name} ${closingDay}`).digest("hex");
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

async function photograph(svg: string): Promise<Buffer> {
  const { default: sharp } = await import("sharp");
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}

/** Puts each of the sample goods on sale for its coming weekly deadline, unless it already is. */
export async function seedSampleProducts(context: Context): Promise<void> {
  for (const { closesOn, picture, ...goods } of SAMPLE_GOODS) {
    const closingDay = nextClosingDay(closesOn, context.now());
    const id = roundId(goods.name, closingDay);
    if ((await findProducts(context.db, [id])).length > 0) continue;
    const round = {
      ...goods,
      images: [await storeImage(context, await photograph(picture()))],
      saleDeadline: toIso(koreaInstant(closingDay, CLOSING_TIME)),
      deliveryDate: addDays(closingDay, DAYS_TO_DELIVERY),
      active: true,
    };
    await createProduct(context, round, id);
  }
}
