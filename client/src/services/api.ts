import type { Problem } from "@local-courses/core/schemas/common";
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from "axios";
import { useConnection } from "../stores/connection";
import { endSession, useSession } from "../stores/session";
import { randomId } from "./randomId";
import { SERVER_URL } from "./serverAddress";
import { askToSignIn } from "./signInFlow";

const GATEWAY_FAILURES = [502, 503, 504];
const WRITE_KEY = "Idempotency-Key";

export const api = create({ baseURL: `${SERVER_URL}/api`, timeout: 15_000 });

/** The server's reason for a refusal, or a reason of the same shape when it gave none. */
export function problemOf(error: unknown): Problem {
  if (!isAxiosError<Problem>(error)) return { code: "internal", message: String(error) };
  const { response, message } = error;
  if (response?.data?.code) return response.data;
  const answered = response && !GATEWAY_FAILURES.includes(response.status);
  return { code: answered ? "internal" : "unreachable", message };
}

/**
 * A write that failed may have been saved all the same. The next one to its route takes over its
 * key, by which the server knows a repeat.
 */
const keysInDoubt = new Map<string, string>();
const routeOf = ({ method, url }: AxiosRequestConfig): string => `${method} ${url}`;

api.interceptors.request.use((request) => {
  const token = useSession.getState().session?.token;
  if (token) request.headers.setAuthorization(`Bearer ${token}`);
  if (request.method !== "get") {
    request.headers.set(WRITE_KEY, keysInDoubt.get(routeOf(request)) ?? randomId());
    keysInDoubt.delete(routeOf(request));
  }
  return request;
});

api.interceptors.response.use(
  (response) => {
    useConnection.setState({ reachable: true });
    return response;
  },
  (error: unknown) => {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const { code } = problemOf(error);
    useConnection.setState({ reachable: code !== "unreachable" });

    const key = error.config?.headers.get(WRITE_KEY);
    if (key && code !== "keyReused") keysInDoubt.set(routeOf(error.config!), String(key));

    // A late refusal of an earlier token must not end the session that replaced it.
    const token = useSession.getState().session?.token;
    if (code === "signInRequired" && error.config?.headers.Authorization === `Bearer ${token}`) {
      endSession();
      askToSignIn();
    }
    throw error;
  },
);
