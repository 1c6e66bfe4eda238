import { create } from "zustand";

/** Counts the forms and panels that have closed, each uncovering other buttons under the finger. */
export const useClosings = create(() => ({ count: 0 }));

export const shieldFromSecondTap = (): void =>
  useClosings.setState(({ count }) => ({ count: count + 1 }));
