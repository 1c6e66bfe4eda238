import type { ChildProcessWithoutNullStreams } from "node:child_process";

/** The address that a `start` process prints once it is ready. */
export function readyAddress(server: ChildProcessWithoutNullStreams): Promise<string> {
  return new Promise((resolve, reject) => {
    let printed = "";
    server.stderr.on("data", (chunk) => (printed += chunk));
    server.stdout.on("data", (chunk) => {
      printed += chunk;
      const address = printed.match(/is ready at (\S+)\s/)?.[1];
      if (address) resolve(address);
    });
    server.once("close", () => reject(new Error(`The server ended early:\n${printed}`)));
  });
}
