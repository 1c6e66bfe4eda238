import { persistedStore } from "./persistedStore";

/** The id opens nothing. It tells the server that someone else's wrong passwords are not ours. */
export const useDevice = persistedStore("device", { id: "" });
