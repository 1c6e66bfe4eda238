import type { Context } from "../context";
import { findAccount } from "../controllers/accounts/account";
import { createAccount } from "../controllers/accounts/signIn";

export const SAMPLE_LOGINS = [
  { role: "resident", username: "resident", password: "sample-resident" },
  { role: "staff", username: "operator", password: "sample-operator" },
] as const;

export async function seedSampleAccounts(context: Context): Promise<void> {
  for (const { role, ...credentials } of SAMPLE_LOGINS) {
    const { username, password } = credentials;
    if (!(await findAccount(context, username))) {
      // Another server on the same database may have got there first.
      await createAccount(context, credentials, role).catch((error) => {
        if (error.code !== "usernameTaken") throw error;
      });
    }
    context.log.info(`Sample ${role} login: ${username} / ${password}`);
  }
}
