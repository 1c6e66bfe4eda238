import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useClosings } from "../../stores/closings";

const DOUBLE_TAP_TIME = 350;

/** Takes the second half of a double tap, which would press whatever has just opened under it. */
export function DoubleTapShield(): ReactNode {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_TIME);
    return () => clearTimeout(timer);
  }, []);
  // A phone drops a view that draws nothing, unless told not to.
  return up && <View collapsable={false} className="absolute inset-0" />;
}

/** The same over the whole app, for what a form or panel has just uncovered by closing. */
export function ShieldAfterClosing(): ReactNode {
  const { count } = useClosings();
  return count > 0 && <DoubleTapShield key={count} />;
}
