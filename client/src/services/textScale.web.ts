import { TEXT_SIZES } from "@local-courses/core/look/textSizes";
import { create } from "zustand";
import { usePreferences } from "../stores/preferences";

usePreferences.subscribe(({ textSize }) => {
  const percent = textSize === "normal" ? "" : `${TEXT_SIZES[textSize] * 100}%`;
  document.documentElement.style.fontSize = percent;
});

// A browser tells nobody of its text size, but an element of one rem changes with it.
const ruler = document.body.appendChild(document.createElement("div"));
ruler.style.cssText = "position: absolute; width: 1rem";
const measure = (): number => ruler.getBoundingClientRect().width / 16;

export const useTextScale = create(measure);
new ResizeObserver(() => useTextScale.setState(measure(), true)).observe(ruler);
