import { SetupError } from "./config/SetupError";

export interface Log {
  info(message: string): void;
  error(error: unknown, during?: string): void;
}

export const consoleLog: Log = {
  info: (message) => console.log(message),
  // Only the stack: a database error's other properties quote the row, with its personal data.
  error(error, during = "Error") {
    const isBug = error instanceof Error && !(error instanceof SetupError);
    const trace = isBug ? error.stack : String((error as Error)?.message ?? error);
    console.error(`${new Date().toISOString()} ${during}: ${trace}`);
  },
};
