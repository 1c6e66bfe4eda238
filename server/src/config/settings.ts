import { z } from "zod";
import { phoneAppOf, phoneAppVariables, type PhoneApp } from "./phoneApp";
import { SetupError } from "./SetupError";

export const SAMPLE_CITY = "sample";

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRUST_PROXY: z.string().optional(),
  WRITES_PER_MINUTE: z.coerce.number().int().min(0).default(300),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  SOURCE_WEBHOOK_URL: z.url({ protocol: /^https?$/ }).optional(),
  CITY: z.string().optional(),
  ...phoneAppVariables,
});

export interface Settings {
  port: number;
  host: string;
  /** The address that residents reach, where it differs from the one listened on. */
  publicUrl?: string;
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  /** For each user, and for each address on each guest route. 0 or none lifts the limit. */
  writesPerMinute?: number;
  dataDir: string;
  databaseUrl?: string;
  webhookUrl?: string;
  /** Absent when the data folder is to decide; see `cityOf`. */
  city?: string;
  phoneApp?: PhoneApp;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(`The environment has a mistake:\n${z.prettifyError(error)}`);
  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    trustProxy: data.TRUST_PROXY,
    writesPerMinute: data.WRITES_PER_MINUTE,
    dataDir: data.DATA_DIR,
    databaseUrl: data.DATABASE_URL,
    webhookUrl: data.SOURCE_WEBHOOK_URL,
    city: data.CITY,
    phoneApp: phoneAppOf(data),
  };
}
