import NetInfo from "@react-native-community/netinfo";
import { SERVER_URL } from "./serverAddress";

export function watchNetwork(report: (online: boolean) => void): () => void {
  // Left alone, the library probes a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/api/health`,
    reachabilityTest: async (response) => response.ok,
  });
  return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
}
