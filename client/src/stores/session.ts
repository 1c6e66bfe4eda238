import type { User } from "@local-courses/core/schemas/user";
import { create } from "zustand";

export interface Session {
  token: string;
  user: User;
}

/** In memory only: closing the app signs the resident out. */
export const useSession = create<{ session: Session | null }>(() => ({ session: null }));

export const useUser = (): User | undefined => useSession(({ session }) => session?.user);
export const startSession = (session: Session): void => useSession.setState({ session });
export const endSession = (): void => useSession.setState({ session: null });
