import { useQuery } from "@tanstack/react-query";
import { allowPush, pushPermissionQuery } from "../services/alerts/enablePush";
import type { PermissionStatus } from "../services/alerts/push";
import { showProblem } from "../services/problemText";

/** Read again whenever the app returns, since it changes in the system's settings. */
export function usePushPermission(): { status: PermissionStatus | undefined; allow(): void } {
  const { data: status, refetch } = useQuery(pushPermissionQuery);
  return { status, allow: () => void allowPush().catch(showProblem).finally(refetch) };
}
