import type { Credentials, PasswordChange } from "@local-courses/core/schemas/user";
import { useDevice } from "../stores/device";
import { forgetFollows, useAlertOwner } from "../stores/follows";
import { useRememberedName } from "../stores/rememberedName";
import { endSession, startSession, useSession } from "../stores/session";
import { call } from "./call";
import { isPublic, queryClient } from "./queryClient";
import { randomId } from "./randomId";

export async function authenticate(
  action: "sign-in" | "sign-up",
  credentials: Credentials,
): Promise<void> {
  const deviceId = useDevice.getState().id || randomId();
  useDevice.setState({ id: deviceId });
  const data = await call(`POST /auth/${action}`, { body: { ...credentials, deviceId } });
  const username = data.user.authSubject;
  if (username !== useRememberedName.getState().username) forgetFollows();
  useRememberedName.setState({ username });
  useAlertOwner.setState({ accountId: data.user.id });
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
  call("POST /auth/sign-out", { headers }).catch(() => {});
  forgetFollows();
  endSession();
}

export async function changePassword(change: PasswordChange): Promise<void> {
  await call("PUT /account/password", { body: change });
}

function forgetAccount(): void {
  forgetFollows();
  endSession();
  useRememberedName.setState({ username: "" });
}

export async function deleteAccount(): Promise<void> {
  await call("DELETE /account");
  forgetAccount();
}

/** Needs no token. Only the server's plain "no" ends the alerts; a failed request ends nothing. */
export async function forgetAccountIfDeleted(): Promise<void> {
  const { accountId: id } = useAlertOwner.getState();
  if (!id) return;
  const { exists } = await call("GET /accounts/{id}", { path: { id } });
  if (exists === false && useAlertOwner.getState().accountId === id) forgetAccount();
}
