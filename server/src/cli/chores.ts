import { on } from "node:events";
import type { ChoreReply, ChoreRequest } from "../chores/choreProcess";
import { openContext, type OpenContext } from "../openContext";

/** The child's side of `choreProcess`. It stops when the server hangs up, or is killed. */
export async function serveChores(): Promise<void> {
  // Ctrl-C reaches the whole process group, and the server decides when this one ends.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
  if (!process.connected) return;

  let context: OpenContext | undefined;
  const replies: Promise<void>[] = [];
  const reply = (answer: ChoreReply): void => void process.send?.(answer, () => {});
  for await (const [message] of on(process, "message", { close: ["disconnect"] })) {
    const { id, chore, ...workplace } = message as ChoreRequest;
    context ??= await openContext(workplace);
    replies.push(
      context.doChore(chore).then(
        () => reply({ id }),
        (error: Error) => reply({ id, failure: error.stack }),
      ),
    );
  }
  context?.stop();
  await Promise.all(replies);
  await context?.close();
}
