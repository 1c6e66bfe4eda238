import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { onTestFinished } from "vitest";

type State = "up" | "down" | "silent";

/** A loopback relay in front of PostgreSQL, which stands for a restart or a network that stops. */
export async function relayTo(postgresUrl: string) {
  const target = new URL(postgresUrl);
  const sockets = new Set<Socket>();
  let state: State = "up";

  function forward(from: Socket, to: Socket): void {
    sockets.add(from);
    let lostBytes = false;
    from.on("data", (chunk) => (lostBytes ||= state === "silent") || to.write(chunk));
    from.on("end", () => lostBytes || state === "silent" || to.end());
    from.on("error", () => to.destroy()).on("close", () => sockets.delete(from));
  }
  const server = createServer({ allowHalfOpen: true }, (client) => {
    if (state === "down") return void client.destroy();
    const database = connect(Number(target.port || 5432), target.hostname);
    forward(client, database);
    forward(database, client);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  function set(next: State): void {
    state = next;
    if (next === "down") for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => (set("down"), void server.close()));

  const url = new URL(postgresUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url: url.href, set };
}
