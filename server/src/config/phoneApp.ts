import { z } from "zod";
import { SetupError } from "./SetupError";

const FINGERPRINT = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

export const phoneAppVariables = {
  IOS_APP_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}\.[\w.-]+$/, "Expected the team id, a dot and the bundle identifier")
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, "Expected a name such as org.example.courses")
    .optional(),
  ANDROID_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(",").map((one) => one.trim().toUpperCase()))
    .pipe(z.array(z.string().regex(FINGERPRINT, "Expected a SHA-256 fingerprint, with colons")))
    .optional(),
};

/** The builds that may open this server's links. */
export interface PhoneApp {
  iosAppId?: string;
  android?: { name: string; fingerprints: string[] };
}

export function phoneAppOf({
  IOS_APP_ID: iosAppId,
  ANDROID_PACKAGE: name,
  ANDROID_FINGERPRINTS: fingerprints,
}: z.infer<z.ZodObject<typeof phoneAppVariables>>): PhoneApp {
  if (!name !== !fingerprints) {
    throw new SetupError("Set ANDROID_PACKAGE and ANDROID_FINGERPRINTS together.");
  }
  return { iosAppId, android: name && fingerprints ? { name, fingerprints } : undefined };
}
