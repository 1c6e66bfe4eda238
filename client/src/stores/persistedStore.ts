import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { deviceStorage } from "../services/deviceStorage";

const restores: Promise<void>[] = [];

/** A store kept on the device. A change to its shape needs a new version and a `migrate`. */
export function persistedStore<State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const storage = createJSONStorage<State>(() => deviceStorage);
  const store = create<State>()(
    persist(() => initial, { name, storage, version: 1, skipHydration: true }),
  );
  restores.push(Promise.resolve(store.persist.rehydrate()));
  return store;
}

export const storesRestored = (): Promise<unknown> => Promise.all(restores);
