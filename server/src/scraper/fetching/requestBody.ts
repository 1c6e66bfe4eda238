import iconv from "iconv-lite";

export interface RequestBody {
  type: string;
  text: string;
}

export type FormFields = [name: string, value: string][];

/** Fields as a browser sends them: in the encoding of the page that holds their form. */
export function encodeFields(fields: FormFields, encoding = "utf-8"): string {
  if (encoding.startsWith("utf") || !iconv.encodingExists(encoding)) {
    return String(new URLSearchParams(fields));
  }
  const escape = (text: string): string =>
    text.replace(/[^\w.*-]+/g, (run) =>
      Buffer.from(iconv.encode(run, encoding)).toString("hex").toUpperCase().replace(/../g, "%$&"),
    );
  return fields.map((field) => field.map(escape).join("=")).join("&");
}

export const formBody = (fields: FormFields, encoding?: string): RequestBody => ({
  type: "application/x-www-form-urlencoded",
  text: encodeFields(fields, encoding),
});
