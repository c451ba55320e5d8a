import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost/kerbline';
const MAINTENANCE_DATABASE = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_CODE = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates the database in DATABASE_URL if it is absent, and returns its URL. */
export async function ensureDevDatabase(): Promise<string> {
  const url = readDatabaseUrl();
  try {
    await executeSql(url, 'SELECT 1');
  } catch (error) {
    const cause = error instanceof Error ? error.cause : undefined;
    if (!(cause instanceof DatabaseError && cause.code === UNKNOWN_DATABASE_CODE)) {
      throw error;
    }
    const name = decodeURIComponent(url.pathname.slice(1));
    await executeMaintenanceSql(`CREATE DATABASE ${escapeIdentifier(name)}`);
  }
  return url.href;
}

/** Creates an empty database with a random name on the PostgreSQL server in DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `kerbline_test_${randomBytes(8).toString('hex')}`;
  await executeMaintenanceSql(`CREATE DATABASE ${name}`);
  return {
    url: createUrlForDatabase(name).href,
    drop: () => executeMaintenanceSql(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

async function executeSql(url: URL, sql: string): Promise<void> {
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } catch (error) {
    throw new Error(
      `PostgreSQL at ${url.host || 'its socket'} is unreachable or refused the request: ` +
        `${describeError(error)}\nStart PostgreSQL, or set DATABASE_URL to ` +
        'postgres://USER:PASSWORD@HOST:PORT/kerbline with a role that can create databases.',
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

function executeMaintenanceSql(sql: string): Promise<void> {
  return executeSql(createUrlForDatabase(MAINTENANCE_DATABASE), sql);
}

function createUrlForDatabase(name: string): URL {
  const url = readDatabaseUrl();
  url.pathname = `/${name}`;
  return url;
}

function readDatabaseUrl(): URL {
  const text = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const url = URL.canParse(text) ? new URL(text) : undefined;
  if (!url?.protocol.startsWith('postgres') || url.pathname.length <= 1) {
    throw new Error('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE');
  }
  // pg defaults to $USER, which containers do not set; SQLx and libpq ask the operating system.
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  }
  return url;
}

/** A failed connection to a host with several addresses has a code but an empty message. */
function describeError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}
