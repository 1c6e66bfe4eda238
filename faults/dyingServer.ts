// A server that kills itself just before or after a call to the card service takes effect.
import { troubleCards, type GatewayCall } from "../server/src/testing/cardTroubles";
import { startTestServer } from "../server/src/testing/testServer";

const [database, when, call] = process.argv.slice(2) as [string, "before" | "after", GatewayCall];
const server = await startTestServer({ database: JSON.parse(database) });
troubleCards(server.context).troubles[call] = async (act) => {
  if (when === "after") await act();
  process.kill(process.pid, "SIGKILL");
};
process.send!(server.url);
