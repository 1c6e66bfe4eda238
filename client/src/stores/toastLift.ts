import { create } from "zustand";

/** The height of the bar above the tabs, which a toast must not cover. */
export const useToastLift = create(() => 0);
