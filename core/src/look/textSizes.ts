/** What the app's own setting multiplies the system's text size by. */
export const TEXT_SIZES = { normal: 1, large: 1.125, larger: 1.3125, largest: 1.5 };

/** From this text scale on, the layout gives the text all the room it can. */
export const LARGE_TEXT = 1.4;
