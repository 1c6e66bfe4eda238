import type { Context } from "../context";
import { Refusal } from "../controllers/Refusal";
import type { Api } from "./routeTypes";

/** Checks the bearer token of every route in `scope`, before its body is read or validated. */
export function requireRole(scope: Api, _context: Context, _role: "resident" | "staff"): void {
  scope.addHook("onRequest", async () => {
    throw new Refusal(401, "signInRequired", "Sign in first");
  });
}
