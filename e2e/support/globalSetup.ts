import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startTestBackend } from '@dev/backend/startTestBackend';
import sirv from 'sirv';

type Teardown = () => Promise<void>;

async function serveDevEntry(): Promise<Teardown> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'kerbline-web-'));
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: join(__dirname, '../../dev'),
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = createServer(sirv(outputDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.E2E_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return async () => {
    server.close();
    await rm(outputDirectory, { recursive: true });
  };
}

async function startBackend(): Promise<Teardown> {
  const { apiUrl, mailUrl, stop } = await startTestBackend();
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_MAIL_URL = mailUrl;
  return stop;
}

/** Starts the app and the backend, unless the environment names ones that are already running. */
export default async function startServers(): Promise<Teardown> {
  const stopApp = process.env.E2E_APP_URL ? null : await serveDevEntry();
  const stopBackend = process.env.E2E_API_URL ? null : await startBackend();
  return async () => {
    await stopApp?.();
    await stopBackend?.();
  };
}
