import { isIPv6 } from "node:net";
import { networkInterfaces } from "node:os";

/** This machine's address on the local network, for a phone to reach. */
export function lanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
}

export function originOf(host: string, port: number): string {
  const reachable = ["0.0.0.0", "::"].includes(host) ? (lanAddress() ?? "127.0.0.1") : host;
  return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}
