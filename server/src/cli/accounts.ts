import { randomBytes } from "node:crypto";
import { text } from "node:stream/consumers";
import { PASSWORD_LENGTH, USERNAME_LENGTH } from "@local-courses/core/rules/accountLimits";
import { newPasswordSchema, signUpSchema, type User } from "@local-courses/core/schemas/user";
import { SetupError } from "../config/SetupError";
import type { Context } from "../context";
import { findAccount, promoteToStaff } from "../controllers/accounts/account";
import { setPassword } from "../controllers/accounts/passwords";
import { createAccount } from "../controllers/accounts/signIn";
import { withContext } from "./withContext";

interface PasswordOptions {
  passwordStdin?: boolean;
}

function readUsername(typed: string): string {
  const { data } = signUpSchema.shape.username.safeParse(typed);
  if (data) return data;
  const { min, max } = USERNAME_LENGTH;
  throw new SetupError(`A username is ${min} to ${max} letters, digits or . _ @ + -`);
}

/** Never an argument, which other users of the machine and the shell's history would see. */
async function choosePassword({ passwordStdin }: PasswordOptions): Promise<string> {
  if (!passwordStdin) return randomBytes(12).toString("base64url");
  const { data } = newPasswordSchema.safeParse((await text(process.stdin)).replace(/\r?\n$/, ""));
  if (data) return data;
  throw new SetupError(
    `A password is ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters.`,
  );
}

async function existingAccount(context: Context, username: string): Promise<User> {
  const user = await findAccount(context, username);
  if (!user) throw new SetupError(`There is no account named ${username}.`);
  return user;
}

export function makeStaff(
  typedName: string,
  options: PasswordOptions & { existing?: boolean },
): Promise<void> {
  const username = readUsername(typedName);
  return withContext(async (context) => {
    if (options.existing) {
      await promoteToStaff(context, await existingAccount(context, username));
      return console.log(`${username} is now staff.`);
    }
    // Anyone may have signed up as "admin" in the hope of being promoted by mistake.
    if (await findAccount(context, username)) {
      throw new SetupError(
        `${username} is taken. If you know whose account it is, promote it with --existing.`,
      );
    }
    const password = await choosePassword(options);
    await createAccount(context, { username, password }, "staff");
    console.log(`Created the staff account ${username}.`);
    if (!options.passwordStdin) console.log(`Password: ${password}`);
  });
}

export function resetPassword(typedName: string, options: PasswordOptions): Promise<void> {
  const username = readUsername(typedName);
  return withContext(async (context) => {
    const user = await existingAccount(context, username);
    const password = await choosePassword(options);
    await setPassword(context, user, password);
    console.log(`${username} has a new password and is signed out everywhere.`);
    if (!options.passwordStdin) console.log(`Password: ${password}`);
  });
}
