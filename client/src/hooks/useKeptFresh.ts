import { SECOND } from "@local-courses/core/rules/koreaTime";
import { useIsFocused } from "@react-navigation/native";

const REFETCH_INTERVAL = 15 * SECOND;

/** Query options for data that other people change: it is read again while its screen is on top. */
export const useKeptFresh = (): { refetchInterval: number | false } => ({
  refetchInterval: useIsFocused() && REFETCH_INTERVAL,
});
