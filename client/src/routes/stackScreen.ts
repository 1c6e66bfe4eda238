import type { ParseKeys } from "i18next";
import { createElement, use, type ComponentType, type ReactNode } from "react";
import type { ScreenProps, StackParams } from "../screenParams";
import type * as LaterScreens from "./laterScreens";

export type Access = "resident" | "staff";

export interface StackScreen<Name extends keyof StackParams> {
  component: ComponentType<ScreenProps<Name>>;
  title: ParseKeys;
  /** The deep link, which is also the address on the web. */
  path: string;
  access?: Access;
}

export type StackScreens = { [Name in keyof StackParams]?: StackScreen<Name> };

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
