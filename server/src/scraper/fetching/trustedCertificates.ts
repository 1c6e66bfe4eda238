import { X509Certificate } from "node:crypto";
import { rootCertificates } from "node:tls";
import { SourceFailure } from "../SourceFailure";
import { FETCH_LIMITS } from "./limits";
import { readLocalFile } from "./savedPage";

/** The default roots and those of `caFile`: naming any at all would otherwise replace the defaults. */
export async function trustedCertificates(caFile: string): Promise<string[]> {
  const pem = (await readLocalFile(caFile, FETCH_LIMITS.maxBytes)).toString();
  try {
    new X509Certificate(pem);
  } catch {
    throw new SourceFailure("settings", `${caFile} holds no certificate in PEM form`);
  }
  return [...rootCertificates, pem];
}
