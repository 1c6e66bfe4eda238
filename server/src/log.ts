export interface Log {
  info(message: string): void;
  error(error: unknown, during?: string): void;
}

export const consoleLog: Log = {
  info: (message) => console.log(message),
  // Only the stack: a database error's other properties quote the row, with its personal data.
  error(error, during = "Error") {
    const trace = error instanceof Error ? error.stack : String(error);
    console.error(`${new Date().toISOString()} ${during}: ${trace}`);
  },
};
