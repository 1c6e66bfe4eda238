import { isUtf8 } from "node:buffer";
import { decodeBuffer, getEncoding } from "encoding-sniffer";
import { isKnownEncoding, standardLabel, UNDECODABLE } from "../../config/encodingLabels";
import { SourceFailure } from "../SourceFailure";

export interface EncodingHints {
  /** The charset of the Content-Type header. */
  charset?: string;
  /** The source's own setting, which overrides whatever the page declares. */
  encoding?: string;
}

/** Half a letter, where a site shortened a text by counting bytes. */
const CUT_LETTER = /(?<=[가-힣] ?)\uFFFD(?=\.\.|…|<|\]\]>)/g;
/** Every byte fits Latin-1, but no Western word is a run of accents and signs, as Korean bytes are. */
const KOREAN_AS_LATIN = /([^\s -~])(?!\1)[^\s -~]{3}/;

/** Turns HTML, XML, JSON or CSV bytes into text, or fails. What declares nothing is UTF-8. */
export function decodePage(
  bytes: Buffer,
  hints: EncodingHints = {},
): { text: string; encoding: string } {
  if (hints.encoding !== undefined && !isKnownEncoding(hints.encoding)) {
    throw new SourceFailure("encoding", `"${hints.encoding}" is not a known encoding`);
  }
  const options = {
    userEncoding: standardLabel(hints.encoding),
    transportLayerEncodingLabel: standardLabel(hints.charset),
    defaultEncoding: "utf-8",
  };
  const encoding = getEncoding(bytes, options).toLowerCase();
  if (encoding === UNDECODABLE) {
    throw new SourceFailure("encoding", "The page declares an encoding that cannot be read");
  }
  const text = decodeBuffer(bytes, options).replace(CUT_LETTER, "");
  // In valid UTF-8 the replacement mark is the publisher's own, and no setting would mend it.
  const misfits = text.includes("\uFFFD") && !(encoding === "utf-8" && isUtf8(bytes));
  if (misfits || (encoding === "windows-1252" && KOREAN_AS_LATIN.test(text))) {
    const others = ["cp949", "utf-8"].filter(
      (name) => name !== encoding.replace("euc-kr", "cp949"),
    );
    throw new SourceFailure(
      "encoding",
      `The text is garbled when read as ${encoding}. Give the source its real encoding, such as "encoding": "${others.join('" or "')}"`,
    );
  }
  return { text, encoding };
}
