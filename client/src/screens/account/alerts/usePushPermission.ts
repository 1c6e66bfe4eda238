import { useEffect, useState } from "react";
import { allowPush } from "../../../services/alerts/enablePush";
import type { PermissionStatus } from "../../../services/alerts/push";
import { pushGateway } from "../../../services/alerts/pushGateway";
import { onReturnToApp } from "../../../services/foreground";
import { showProblem } from "../../../services/problemText";

/** Read again whenever the app returns, since it changes in the system's settings. */
export function usePushPermission(): { status: PermissionStatus | undefined; allow(): void } {
  const [status, setStatus] = useState<PermissionStatus>();
  useEffect(() => {
    const read = (): void => void pushGateway.permissionStatus().then(setStatus);
    read();
    return onReturnToApp(read);
  }, []);
  return { status, allow: () => void allowPush().then(setStatus, showProblem) };
}
