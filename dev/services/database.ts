import { userInfo } from 'node:os';

import { Client, DatabaseError, defaults, escapeIdentifier } from 'pg';

const MAINTENANCE_DATABASE = 'postgres';
const UNKNOWN_DATABASE_CODE = '3D000';
const UNKNOWN_TABLE_CODE = '42P01';
const CONNECTION_TIMEOUT_MS = 5000;

// The server's driver defaults to this role. pg reads $USER, which containers do not set.
defaults.user = userInfo().username;

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof DatabaseError && error.code === code;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!hasErrorCode(error, UNKNOWN_DATABASE_CODE)) throw error;
    await executeStatement(
      replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
      `CREATE DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeStatement(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
    `DROP DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}

export async function deleteProviderResponses(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'DELETE FROM provider_responses');
  } catch (error) {
    // A new database has no tables until the server has started.
    if (!hasErrorCode(error, UNKNOWN_TABLE_CODE)) throw error;
  }
}
