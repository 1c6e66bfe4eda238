import { randomUUID } from "node:crypto";
import pg from "pg";
import type { DatabaseLocation } from "../models/openDatabase";

export interface TestDatabase {
  location: DatabaseLocation;
  drop(): Promise<void>;
}

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: in memory, or on the PostgreSQL server that TEST_DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  if (!POSTGRES_URL) return { location: { sqlitePath: ":memory:" }, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return {
    location: { postgresUrl: url.href },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
