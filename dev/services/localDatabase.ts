import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

import { SettingsError } from '@server/settings';

const UNKNOWN_DATABASE = '3D000';

/** The address of database `name` on the server that DATABASE_URL or the PG* variables name. */
export function getDatabaseUrl(name: string): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const host = encodeURIComponent(process.env.PGHOST ?? 'localhost');
  const url = new URL(
    process.env.DATABASE_URL || `postgres://${user}@${host}:${process.env.PGPORT ?? 5432}`,
  );
  url.pathname = `/${name}`;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== UNKNOWN_DATABASE) throw error;
      return runStatement(
        getDatabaseUrl('postgres'),
        `create database ${getQuotedName(databaseUrl)}`,
      );
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SettingsError(
      `Cannot use PostgreSQL at ${decodeURIComponent(new URL(databaseUrl).host)}: ${message || code}\n` +
        'Start PostgreSQL 15 or later, or set DATABASE_URL (or PGHOST, PGUSER, PGPASSWORD) to a role that may create databases.',
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runStatement(
    getDatabaseUrl('postgres'),
    `drop database if exists ${getQuotedName(databaseUrl)} with (force)`,
  );
}
