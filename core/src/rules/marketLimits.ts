export const MAX_QTY = 99;
export const MAX_CART_LINES = 30;
export const MAX_ADDRESSES = 10;
export const MAX_PRODUCTS_ON_SALE = 100;
export const MAX_PRODUCT_IMAGES = 5;
/** Room for the full-size photo of a 48, 50 or 64-megapixel phone camera. */
export const MAX_IMAGE_MEGABYTES = 30;
export const MAX_IMAGE_MEGAPIXELS = 65;
/** A progressive or interlaced picture is unpacked whole, not row by row. No camera writes one. */
export const MAX_PROGRESSIVE_MEGAPIXELS = 25;
/** The rows held at once grow with the width. Room for a phone's panorama. */
export const MAX_IMAGE_SIDE = 20_000;

/** Card issuers take no charge under 100 won. */
export const PRICE = { min: 100, max: 10_000_000 };
export const STOCK = { min: 0, max: 100_000 };

export const RECIPIENT_LENGTH = { max: 40 };
export const ADDRESS_LINE_LENGTH = { max: 120 };
export const PRODUCT_NAME_LENGTH = { max: 60 };
export const REGION_LENGTH = { max: 60 };
export const DESCRIPTION_LENGTH = { min: 0, max: 2000 };
