import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ShieldAfterClosing } from "./components/layout/DoubleTapShield";
import { ConfirmDialog } from "./components/messages/ConfirmDialog";
import { Toasts } from "./components/messages/Toasts";
import { Themed } from "./components/layout/Themed";
import { RootNavigator } from "./routes/RootNavigator";
import { StartGate } from "./routes/StartGate";
import { queryClient } from "./services/queryClient";

export function App(): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider>
        <Themed className="flex-1 items-center bg-canvas">
          <View className="w-full max-w-column flex-1">
            <StartGate>
              <RootNavigator />
              <ShieldAfterClosing />
              <ConfirmDialog />
              <Toasts />
            </StartGate>
          </View>
        </Themed>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}
