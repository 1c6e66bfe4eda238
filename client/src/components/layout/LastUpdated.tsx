import { recentTime } from "@local-courses/core/wording/formats";
import Refresh from "@material-design-icons/svg/filled/refresh.svg";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { useToday } from "../../hooks/useNow";
import { clockOffset } from "../../services/clock";
import { useClockOffset } from "../../stores/clockOffset";
import { Icon } from "../text/Icon";
import { BarText } from "../text/Titles";

interface Props extends Pick<UseQueryResult, "dataUpdatedAt"> {
  onRefresh(): void;
}

/** The age of a list, and a way to refresh it that needs no pulling. */
export function LastUpdated({ dataUpdatedAt, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  useClockOffset();
  if (!dataUpdatedAt) return null;
  const text = t("common.lastUpdated", {
    time: recentTime(t, dataUpdatedAt + clockOffset(), today),
  });
  return (
    <Pressable
      role="button"
      aria-label={`${t("common.refresh")}. ${text}`}
      className="min-h-12 max-w-full flex-row items-center gap-1 rounded-md px-2 active:bg-pressed"
      onPress={onRefresh}
    >
      <BarText size={14} growth={1.3} tone="inkSoft" className="shrink">
        {text}
      </BarText>
      <Icon glyph={Refresh} size={18} tone="inkSoft" />
    </Pressable>
  );
}
