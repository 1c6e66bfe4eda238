import type { ReactNode } from "react";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { DisplaySettings } from "../../components/settings/DisplaySettings";

export function Settings(): ReactNode {
  return (
    <ScrollPage>
      <DisplaySettings />
    </ScrollPage>
  );
}
