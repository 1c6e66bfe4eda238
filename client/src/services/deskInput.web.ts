// What react-native-web leaves out for people with a keyboard and a mouse.

const TOGGLES = "[role=checkbox], [role=radio], [role=switch], [role=tab]";

/** It presses only buttons with Space, and scrolls the page for the rest. */
function pressWithSpace(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (key !== " " || !(target instanceof HTMLElement) || !target.matches(TOGGLES)) return;
  event.preventDefault();
  if (!repeat) target.click();
}

/** A row of chips has no scroll bar, and most wheels turn only one way. */
function wheelSideways(event: WheelEvent): void {
  if (event.deltaX !== 0) return;
  const row = event
    .composedPath()
    .find((box) => box instanceof Element && getComputedStyle(box).overflow === "auto hidden");
  if (row instanceof Element) row.scrollLeft += event.deltaY;
}

export function supportDeskInput(): void {
  document.addEventListener("keydown", pressWithSpace);
  // While capturing, since a scroll view lets no wheel event out.
  document.addEventListener("wheel", wheelSideways, { capture: true, passive: true });
}
