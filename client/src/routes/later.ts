import { createElement, use, type ComponentType, type ReactNode } from "react";
import type * as LaterScreens from "./laterScreens";

type Later = typeof LaterScreens;

let loaded: Later | undefined;
let loading: Promise<Later> | undefined;

function loadLaterScreens(): Promise<Later> {
  loading ??= import("./laterScreens").then(
    (screens) => (loaded = screens),
    (error: unknown) => {
      // Forgotten shortly after it is shown, so that "Try again" works; React.lazy never retries.
      setTimeout(() => (loading = undefined), 1000);
      throw error;
    },
  );
  return loading;
}

/** A screen that the web app loads on first use. */
export function later<Name extends keyof Later>(name: Name): Later[Name] {
  function LaterScreen(props: object): ReactNode {
    const screens = loaded ?? use(loadLaterScreens());
    return createElement(screens[name] as ComponentType, props);
  }
  return LaterScreen as Later[Name];
}
