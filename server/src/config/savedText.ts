import { readFileSync } from "node:fs";
import { decodeBuffer } from "encoding-sniffer";

/** A file as an editor saves it: UTF-8, or what its byte-order mark says, with any line ends. */
export function readSavedText(path: string): string {
  const text = decodeBuffer(readFileSync(path), { transportLayerEncodingLabel: "utf-8" });
  if (text.includes("\uFFFD")) {
    throw new Error("it has another encoding, such as Notepad's ANSI. Save it again as UTF-8.");
  }
  return text.replace(/\r\n?/g, "\n");
}
