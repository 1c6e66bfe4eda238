import type { RequestError } from "got";
import { SourceFailure, type FailureKind } from "../SourceFailure";
import { shortAddress } from "./sameSite";

/** Node's and OpenSSL's errors in plain words, matched against an error's code and message. */
const FAULTS: [sign: RegExp, kind: FailureKind, reason: string][] = [
  [
    /unsupported.protocol|protocol.version|legacy.(renegotiation|sigalg)|key.too.(small|weak)|alert.handshake.failure|wrong.signature.type/i,
    "oldTls",
    "the site offers only outdated encryption (TLS), which is not safe to use",
  ],
  [
    /wrong.version.number|packet.length.too.long/i,
    "settings",
    "the site does not speak https at this address",
  ],
  [/^HPE_(?!.*(CHUNK|EOF))/, "badHeaders", "the reply's headers are malformed"],
  [
    /^(Z_DATA_ERROR|ERR__ERROR_FORMAT|ZSTD_)|incorrect header check|Decompression failed/,
    "badCompression",
    "the reply is labelled as compressed, but does not unpack",
  ],
  [/^ECONNREFUSED/, "unreachable", "the connection was refused"],
  [/^ECONNRESET/, "unreachable", "the connection was cut"],
  [/^ERR_HTTP_CONTENT_LENGTH_MISMATCH/, "unreachable", "the reply was cut short"],
  [/^ENOTFOUND/, "unreachable", "the host name is unknown"],
  [/^EAI_AGAIN/, "unreachable", "the host name could not be looked up"],
];
const UNTRUSTED = /CERT|SELF_SIGNED|UNABLE_TO_VERIFY/;

export function explainFault(
  { code, message }: RequestError,
  url: URL,
  timeoutMs: number,
): SourceFailure {
  if (UNTRUSTED.test(code)) {
    return new SourceFailure(
      "certificate",
      `The certificate of ${url.host} is not trusted (${message}). If it comes from an issuer that you trust, name that issuer's PEM file as the source's "caFile"`,
    );
  }
  const failure = (kind: FailureKind, reason: string): SourceFailure =>
    new SourceFailure(kind, `Cannot read ${shortAddress(url)}: ${reason}`);
  if (code === "ETIMEDOUT") {
    return failure("timeout", `no complete reply within ${timeoutMs / 1000} s`);
  }
  const fault = FAULTS.find(([sign]) => sign.test(`${code} ${message}`));
  return fault ? failure(fault[1], fault[2]) : failure("unreachable", message);
}

/** Whether the next attempt may not meet this failure. */
export const mayPass = (error: unknown): boolean =>
  error instanceof SourceFailure && ["unreachable", "timeout"].includes(error.kind);
