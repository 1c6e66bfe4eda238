import { persistedStore } from "./persistedStore";

export const useRememberedName = persistedStore("rememberedName", { username: "" });
