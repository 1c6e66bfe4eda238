import { z } from "zod";
import { PASSWORD_LENGTH, USERNAME_LENGTH } from "../rules/accountLimits";
import { instantSchema } from "./common";
import { fault, typedText, withinLimits, withoutInvisibles } from "./typedText";

export const userSchema = z.object({
  id: z.uuid(),
  authSubject: z.string().describe("The username"),
  displayName: z.string().nullable(),
  role: z.enum(["resident", "staff"]),
  pushToken: z.string().nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;
export type Role = User["role"];

// Keyboards differ in case, width and Unicode form; the same keys must open the same account.
const username = z.string("required").normalize("NFKC").trim().toLowerCase();
const password = z.string("required").normalize("NFKC");

const currentPassword = withinLimits(password, { max: PASSWORD_LENGTH.max });
export const newPasswordSchema = withinLimits(password, PASSWORD_LENGTH);

export const signInSchema = z.object({
  username: withinLimits(username, { max: USERNAME_LENGTH.max }),
  password: currentPassword,
});
export type Credentials = z.infer<typeof signInSchema>;

export const signUpSchema = z.object({
  username: withinLimits(username, USERNAME_LENGTH)
    .regex(/^[\p{L}\p{N}._@+-]+$/u, fault("badUsername"))
    .refine((name) => name === withoutInvisibles(name), fault("badUsername")),
  password: newPasswordSchema,
});

const agreed = z.boolean("consentNeeded").refine(Boolean, "consentNeeded");
export const consentSchema = z.object({ atLeast14: agreed, terms: agreed, privacy: agreed });
export type Consent = z.infer<typeof consentSchema>;

/** What the app adds to a sign-in or sign-up. */
export const deviceSchema = z.object({
  deviceId: z
    .string()
    .min(16)
    .max(100)
    .optional()
    .describe("Random, and kept. Once it has signed in, others' wrong passwords do not pause it"),
});

export const passwordChangeSchema = z.object({ currentPassword, newPassword: newPasswordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const pushTokenSchema = z.object({ pushToken: typedText({ max: 512 }).nullable() });

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
