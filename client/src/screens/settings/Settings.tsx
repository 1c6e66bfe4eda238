import type { ReactNode } from "react";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { AccountSettings } from "../../components/settings/AccountSettings";
import { DisplaySettings } from "../../components/settings/DisplaySettings";
import { PermissionSettings } from "../../components/settings/PermissionSettings";

export function Settings(): ReactNode {
  return (
    <ScrollPage>
      <AccountSettings />
      <PermissionSettings />
      <DisplaySettings />
    </ScrollPage>
  );
}
