import type { Credentials, PasswordChange, SignedIn } from "@local-courses/core/schemas/user";
import { useAlertLedger, useFollows } from "../stores/follows";
import { useRememberedName } from "../stores/rememberedName";
import { endSession, startSession, useSession } from "../stores/session";
import { api } from "./api";
import { isPublic, queryClient } from "./queryClient";

export function forgetFollows(): void {
  useAlertLedger.setState({ dueAt: {} });
  useFollows.setState({ courseIds: [] });
}

export async function enter(door: "sign-in" | "sign-up", credentials: Credentials): Promise<void> {
  const { data } = await api.post<SignedIn>(`/auth/${door}`, credentials);
  const username = data.user.authSubject;
  if (username !== useRememberedName.getState().username) forgetFollows();
  useRememberedName.setState({ username });
  startSession(data);
  // Screens that an expired token emptied are still mounted.
  void queryClient.refetchQueries(
    { type: "active", predicate: (query) => !isPublic(query) },
    { cancelRefetch: false },
  );
}

/** Works offline too: the only copy of the token is dropped, whatever the server hears. */
export function signOut(): void {
  const headers = { Authorization: `Bearer ${useSession.getState().session?.token}` };
  api.post("/auth/sign-out", undefined, { headers }).catch(() => {});
  endSession();
  forgetFollows();
}

export async function changePassword(change: PasswordChange): Promise<void> {
  await api.put("/account/password", change);
}

export async function deleteAccount(): Promise<void> {
  await api.delete("/account");
  endSession();
  forgetFollows();
  useRememberedName.setState({ username: "" });
}
