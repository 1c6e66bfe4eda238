// Calls the API by route, as in call("GET /courses/{id}", { path: { id } }). The types come from
// the server's OpenAPI document, which `npm run typecheck` writes to apiPaths.d.ts.
import type { AxiosRequestConfig, AxiosResponse } from "axios";
import { api } from "./api";
import type { paths } from "./apiPaths";

type Method = "get" | "post" | "put" | "patch" | "delete";

type RouteAt<Path extends keyof paths, Verb = Method> = Verb extends Method
  ? [Path, paths[Path][Verb]] extends [`/api${infer Rest}`, object]
    ? { route: `${Uppercase<Verb>} ${Rest}`; operation: paths[Path][Verb] }
    : never
  : never;
type Operations = {
  [
    Entry in { [Path in keyof paths]: RouteAt<Path> }[keyof paths] as Entry["route"]
  ]: Entry["operation"];
};
type Route = keyof Operations;

type Json<Message> = Message extends { content: { "application/json": infer Body } } ? Body : never;
type Success<Replies> = Replies extends object
  ? Replies[keyof Replies & (200 | 201 | 202 | 204)]
  : never;
type Reply<R extends Route> = Json<Success<Operations[R]["responses"]>>;

type Options<R extends Route> = Pick<Operations[R]["parameters"], "path" | "query"> &
  (Operations[R] extends { requestBody: infer Body } ? { body: Json<Body> } : { body?: FormData }) &
  Pick<AxiosRequestConfig, "headers" | "signal" | "timeout" | "validateStatus">;
type Arguments<R extends Route> =
  object extends Options<R> ? [options?: Options<R>] : [options: Options<R>];

/** The whole response, for a caller that needs its status or headers. */
export function request<R extends Route>(
  route: R,
  ...[options]: Arguments<R>
): Promise<AxiosResponse<Reply<R>>> {
  const [method, template] = route.split(" ") as [string, string];
  const { path, query, body, ...config } = (options ?? {}) as Record<
    string,
    Record<string, string>
  >;
  const url = template.replace(/\{(\w+)\}/g, (_mark, name) => encodeURIComponent(path![name]!));
  return api.request({ method, url, params: query, data: body, ...config });
}

export const call = async <R extends Route>(
  route: R,
  ...options: Arguments<R>
): Promise<Reply<R>> => (await request(route, ...options)).data;
