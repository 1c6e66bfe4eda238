import { create } from "zustand";

export const useConnection = create(() => ({ online: true, reachable: true }));

/** False while the device is offline or the server does not answer. Writes are disabled then. */
export const useConnected = (): boolean =>
  useConnection(({ online, reachable }) => online && reachable);
