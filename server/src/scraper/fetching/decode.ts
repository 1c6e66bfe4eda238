import { decodeBuffer, getEncoding } from "encoding-sniffer";
import { SourceFailure } from "../SourceFailure";

export interface EncodingHints {
  /** The charset of the Content-Type header. */
  charset?: string;
  /** The source's own setting, which overrides whatever the page declares. */
  encoding?: string;
}

/** Korean servers and people write these for what the Encoding Standard calls windows-949. */
const standardLabel = (label?: string): string | undefined =>
  label?.replace(/^\s*(cp-?949|ms949|uhc)\s*$/i, "windows-949");

/** The Encoding Standard's name for the encodings that it refuses to decode. */
const UNDECODABLE = "replacement";

export const isKnownEncoding = (label: string): boolean =>
  getEncoding(new Uint8Array(), {
    userEncoding: standardLabel(label),
    defaultEncoding: UNDECODABLE,
  }) !== UNDECODABLE;

/** Turns HTML, XML, JSON or CSV bytes into text. What declares nothing is UTF-8. */
export function decodePage(bytes: Buffer, { charset, encoding }: EncodingHints = {}): string {
  if (encoding !== undefined && !isKnownEncoding(encoding)) {
    throw new SourceFailure("unrecognised", `"${encoding}" is not a known encoding`);
  }
  try {
    return decodeBuffer(bytes, {
      userEncoding: standardLabel(encoding),
      transportLayerEncodingLabel: standardLabel(charset),
      defaultEncoding: "utf-8",
    });
  } catch {
    throw new SourceFailure("unrecognised", "The page declares an encoding that cannot be read");
  }
}
