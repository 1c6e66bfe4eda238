const TIMEOUT_MS = 10_000;

/** Posts JSON that Slack (`text`) and Discord (`content`) both show. The address is a secret. */
export async function postToWebhook(url: string, text: string, details: object): Promise<void> {
  const reply = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ text, content: text, ...details }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch((error) => {
    throw new Error(`The webhook did not answer (${error.cause?.code ?? error.name})`);
  });
  await reply.body?.cancel();
  if (!reply.ok) throw new Error(`The webhook answered ${reply.status}`);
}
