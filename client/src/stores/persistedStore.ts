import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist, type PersistOptions } from "zustand/middleware";
import { deviceStorage } from "../services/deviceStorage";

const restores = new Map<object, Promise<void>>();

/** A store kept on the device. A new key takes its initial value; any other change needs a `format`. */
export function persistedStore<State extends object>(
  name: string,
  initial: State,
  format: Pick<PersistOptions<State>, "version" | "migrate"> = { version: 1 },
): UseBoundStore<StoreApi<State>> {
  const storage = createJSONStorage<State>(() => deviceStorage);
  const store = create<State>()(
    persist(() => initial, { name, storage, skipHydration: true, ...format }),
  );
  restores.set(store, Promise.resolve(store.persist.rehydrate()));
  return store;
}

export const storeRestored = async (store: object): Promise<void> => restores.get(store);

export const storesRestored = (): Promise<unknown> => Promise.all(restores.values());
