/**
 * A public list is serialised and compressed once per change, and then sent from memory. Every
 * `recheckMs` one request asks the database whether the list's mark has changed. While the database
 * is down, the list in memory goes on being sent, and /api/city says that it may be out of date.
 */
import { createHash } from "node:crypto";
import type { OutgoingHttpHeaders } from "node:http";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Context } from "../context";
import { revisionOf } from "../controllers/changes";
import { lastKnown } from "./lastKnown";

export type PreparedHandler = (
  request: FastifyRequest,
  reply: FastifyReply,
) => void | Promise<void>;

/** A public list, or a page with the headers that it needs besides. */
type Body = { json: string } | { html: string; headers?: OutgoingHttpHeaders };

export type Preparation = Body & {
  /** What the ETag covers, where that is less than the whole body. */
  identity?: string;
  /** When the clock alone makes the body wrong. */
  validUntil?: number;
};

type Encoding = "br" | "gzip" | "identity";
const ENCODINGS: Encoding[] = ["br", "gzip", "identity"];

interface Prepared {
  revision: string | undefined;
  validUntil: number;
  etag: string;
  headers: OutgoingHttpHeaders;
  variants: Record<Encoding, { body: Buffer; headers: OutgoingHttpHeaders }>;
}

const LIST_HEADERS = {
  "content-type": "application/json; charset=utf-8",
  "cache-control": "no-cache",
  "access-control-allow-origin": "*",
  "access-control-expose-headers": "etag",
  "x-content-type-options": "nosniff",
};
// With "no-cache", Back and a restored tab would show the browser's old copy.
const PAGE_HEADERS = { "content-type": "text/html; charset=utf-8", "cache-control": "no-store" };
/** While one request waits for a rebuild, the others get the former body for this many rechecks. */
const REBUILD_GRACE = 6;
// Level 11 takes a hundred times as long, and the default window far more memory, to save little.
const BROTLI = {
  params: { [constants.BROTLI_PARAM_QUALITY]: 6, [constants.BROTLI_PARAM_LGWIN]: 19 },
};

async function encode(preparation: Preparation, revision: string | undefined): Promise<Prepared> {
  const plain = Buffer.from("json" in preparation ? preparation.json : preparation.html);
  const [br, gzipped] = await Promise.all([
    promisify(brotliCompress)(plain, BROTLI),
    promisify(gzip)(plain),
  ]);
  const digest = createHash("sha256").update(preparation.identity ?? plain);
  const etag = `W/"${digest.digest("base64url").slice(0, 22)}"`;
  const headers = {
    etag,
    vary: "accept-encoding",
    ...("json" in preparation ? LIST_HEADERS : { ...preparation.headers, ...PAGE_HEADERS }),
  };
  const variant = (body: Buffer, encoding?: Encoding): Prepared["variants"][Encoding] => ({
    body,
    headers: {
      ...headers,
      "content-length": body.length,
      ...(encoding && { "content-encoding": encoding }),
    },
  });
  return {
    revision,
    validUntil: preparation.validUntil ?? Infinity,
    etag,
    headers,
    variants: { br: variant(br, "br"), gzip: variant(gzipped, "gzip"), identity: variant(plain) },
  };
}

function send(prepared: Prepared, request: FastifyRequest, reply: FastifyReply): void {
  const response = reply.hijack().raw;
  if (request.headers["if-none-match"]?.includes(prepared.etag.slice(2))) {
    response.writeHead(304, prepared.headers).end();
    return;
  }
  const encoding = negotiate(request.headers["accept-encoding"] ?? "", ENCODINGS) ?? "identity";
  const { body, headers } = prepared.variants[encoding];
  response.writeHead(200, headers).end(body);
}

/** For bodies that are not kept. A crowd that asks for one at the same moment shares its making. */
export function unkeptReply(
  prepare: (id: string) => Promise<Preparation>,
): (id: string, request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  const making = new Map<string, Promise<Prepared>>();
  return async (id, request, reply) => {
    if (!making.has(id)) {
      const body = prepare(id).then((preparation) => encode(preparation, undefined));
      making.set(
        id,
        body.finally(() => making.delete(id)),
      );
    }
    send(await making.get(id)!, request, reply);
  };
}

/**
 * A handler for the body that `prepare` makes and that `markChanged(subject)` outdates. Give
 * `sendInstead` where a former body must never stand in for one that could not be made in time.
 */
export function preparedReply(
  context: Context,
  subject: string,
  prepare: (revision: string | undefined) => Promise<Preparation>,
  sendInstead?: (reply: FastifyReply, error?: unknown) => Promise<void>,
): PreparedHandler {
  let current: Prepared | undefined;
  let checkedAt = -Infinity;
  let preparedAt = -Infinity;
  let checking = false;

  // A clock that was set back also outdates what was worked out from it.
  const holdsAt = (now: number): boolean => now >= preparedAt && now < current!.validUntil;

  const refresh = lastKnown(context, subject, async () => {
    const startedAt = performance.now();
    checking = true;
    try {
      const revision = await revisionOf(context, subject);
      const now = context.now();
      if (!current || current.revision !== revision || !holdsAt(now)) {
        current = await encode(await prepare(revision), revision);
        preparedAt = now;
      }
      return current;
    } finally {
      checkedAt = startedAt;
      checking = false;
    }
  });

  return (request, reply) => {
    const rechecks = checking && !sendInstead ? REBUILD_GRACE : 1;
    const trusted = performance.now() - checkedAt < context.recheckMs * rechecks;
    if (current && trusted && holdsAt(context.now())) return send(current, request, reply);
    return refresh().then(
      ({ value, isCurrent }) =>
        isCurrent || !sendInstead ? send(value, request, reply) : sendInstead(reply),
      sendInstead && ((error) => sendInstead(reply, error)),
    );
  };
}
