import { getEncoding } from "encoding-sniffer";

/** Korean servers and people write these for what the Encoding Standard calls windows-949. */
export const standardLabel = (label?: string): string | undefined =>
  label?.replace(/^\s*(cp-?949|ms949|uhc)\s*$/i, "windows-949");

/** The Encoding Standard's name for the encodings that it refuses to decode. */
export const UNDECODABLE = "replacement";

export const isKnownEncoding = (label: string): boolean =>
  getEncoding(new Uint8Array(), {
    userEncoding: standardLabel(label),
    defaultEncoding: UNDECODABLE,
  }) !== UNDECODABLE;
