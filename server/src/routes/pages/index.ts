/**
 * The addresses that residents share open as small pages with their real content, which the app
 * replaces when it has loaded (`client/src/services/webStart.web.ts`). A page is true at the moment
 * it is sent. Where it cannot be, the empty shell is sent, and the app says what is wrong.
 */
import type { OutgoingHttpHeaders } from "node:http";
import { idParamsSchema } from "@local-courses/core/schemas/common";
import type { FastifyReply } from "fastify";
import type { Context } from "../../context";
import { marketInfo } from "../../controllers/market/marketInfo";
import { Refusal } from "../../controllers/Refusal";
import { sourceHealth } from "../../controllers/sources/cityStatus";
import { StorageError } from "../../StorageError";
import {
  preparedReply,
  unkeptReply,
  type Preparation,
  type PreparedHandler,
} from "../preparedReply";
import type { Api } from "../routeTypes";
import { coursePage, productPage } from "./detailPages";
import { homeOutline, nextRewording, type HomeOutline } from "./homeOutline";
import { homePage } from "./homePage";
import { wholePage } from "./wholePage";

const HIDDEN = { schema: { hide: true } };

/** The list is read once per change, and worded again each minute. */
function homePreparer(
  context: Context,
  security: OutgoingHttpHeaders,
): (revision: string | undefined) => Promise<Preparation> {
  let kept: (HomeOutline & { revision: string | undefined }) | undefined;
  return async (revision) => {
    const now = context.now();
    if (!kept || kept.revision !== revision || now < kept.madeAt || now >= kept.validUntil)
      kept = { ...(await homeOutline(context)), revision };
    const stale = (await sourceHealth(context))
      .filter((source) => source.topic === "courses" && source.stale)
      .map(({ name }) => name);
    const { inUse } = await marketInfo(context);
    return {
      html: await wholePage(context, homePage(context.city, { ...kept, stale, now }, inUse)),
      headers: security,
      validUntil: nextRewording(kept, now),
    };
  };
}

export function registerPages(app: Api, context: Context): void {
  async function sendShell(reply: FastifyReply, reason?: unknown): Promise<void> {
    const isExpected = reason instanceof Refusal || reason instanceof StorageError;
    if (reason && !isExpected) context.log.error(reason, "A page was not prepared");
    await reply.sendFile("index.html");
  }

  let sendHome: PreparedHandler | undefined;
  app.get("/", HIDDEN, (request, reply) => {
    // The first request has been through the hooks, and lends its security headers to the shortcut.
    sendHome ??= preparedReply(
      context,
      "courses",
      homePreparer(context, reply.raw.getHeaders()),
      sendShell,
    );
    app.shortcuts.set("/", sendHome);
    return sendHome(request, reply);
  });

  for (const [path, pageOf] of [
    ["/courses/:id", coursePage],
    ["/products/:id", productPage],
  ] as const) {
    const sendPage = unkeptReply(async (id) => ({
      html: await wholePage(context, await pageOf(context, id)),
    }));
    app.get(path, HIDDEN, async (request, reply) => {
      const id = idParamsSchema.safeParse(request.params).data?.id;
      if (!id) return sendShell(reply);
      await sendPage(id, request, reply).catch((error) => sendShell(reply, error));
    });
  }
}
