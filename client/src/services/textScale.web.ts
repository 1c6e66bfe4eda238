/** React Native's own figure knows nothing of the browser's text size. */
export const textScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
