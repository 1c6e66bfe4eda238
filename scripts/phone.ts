import { spawn } from "node:child_process";
import { createInterface } from "node:readline";
import { renderUnicodeCompact } from "uqr";
import { lanAddress, originOf } from "../server/src/config/publicOrigin";
import { readSettings } from "../server/src/config/settings";
import { EXPO_SDK, expoCommand } from "./expo";

if (!lanAddress() && !process.env.PUBLIC_URL) {
  console.error("This machine is on no network that a phone could share.");
  process.exit(1);
}

const { host, port, publicUrl } = readSettings({ HOST: "0.0.0.0", ...process.env });
const origin = publicUrl ?? originOf(host, port);
console.log(`The phone will use ${origin}. Anyone on this network can reach it.`);

const { hostname } = new URL(origin);
const expoPort = process.env.EXPO_PORT ?? "8081";
const { argv, ...options } = expoCommand(["start", "--port", expoPort, ...process.argv.slice(2)], {
  EXPO_PUBLIC_API_URL: origin,
  // Offline, Expo leaves out the login that Expo Go asks for on an iPhone.
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? (process.env.CI ? "1" : "0"),
  // Expo would otherwise download React Native DevTools. This also hides its QR code.
  EXPO_UNSTABLE_HEADLESS: "1",
  REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
});
const backend = spawn(process.execPath, ["dist/server/main.js", "start"], {
  env: { ...process.env, HOST: host, PUBLIC_URL: origin },
  stdio: ["ignore", "pipe", "inherit"],
});
const children = [backend, spawn(process.execPath, argv, { ...options, stdio: "inherit" })];

createInterface(backend.stdout).on("line", (line) => {
  console.log(line);
  if (!line.endsWith(`ready at ${origin}`)) return;
  const link = `exp://${hostname}:${expoPort}`;
  console.log(`${renderUnicodeCompact(link, { border: 2 })}\nScan to open ${link} in Expo Go.`);
  console.log(`It needs the Expo Go for SDK ${EXPO_SDK}, which may not be the one in the stores:
  Android  https://expo.dev/go?sdkVersion=${EXPO_SDK}&platform=android&device=true
  iPhone   https://sign.expo.dev, signed in to the same account as "npx expo login"`);
});

function stopBoth(): void {
  for (const child of children) child.kill();
}
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stopBoth);
for (const child of children) {
  child.once("exit", (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
