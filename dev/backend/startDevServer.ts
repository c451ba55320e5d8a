// The server part of `npm run dev`. To reach it from a phone, set LISTEN_ADDRESS=0.0.0.0:8787.
import { spawn } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildServer } from './cargo';
import { ensureDevDatabase } from './database';
import { DEV_DATA_DIRECTORY } from './paths';
import { runScript, stopOnAbort, waitForExit } from './processes';
import { createServerEnvironment, generateSecretKey } from './serverEnvironment';

const DEFAULT_LISTEN_ADDRESS = '127.0.0.1:8787';
const DEFAULT_CORS_ORIGINS = 'http://localhost:8081,http://127.0.0.1:8081';
const MAILDEV_SMTP_PORT = 1025;

/** The key is generated once per checkout, so tokens stay valid across restarts. */
function readOrCreateSecretKey(): string {
  const path = join(DEV_DATA_DIRECTORY, 'secret-key');
  if (!existsSync(path)) {
    mkdirSync(DEV_DATA_DIRECTORY, { recursive: true });
    writeFileSync(path, generateSecretKey(), { mode: 0o600 });
  }
  return readFileSync(path, 'utf8');
}

runScript(async (signal) => {
  const databaseUrl = await ensureDevDatabase();
  console.log('Building the server. The first build takes a few minutes.');
  const executablePath = await buildServer(signal);

  const server = spawn(executablePath, {
    env: createServerEnvironment({
      listenAddress: process.env.LISTEN_ADDRESS || DEFAULT_LISTEN_ADDRESS,
      databaseUrl,
      secretKey: readOrCreateSecretKey(),
      smtpPort: MAILDEV_SMTP_PORT,
      mediaDirectory: join(DEV_DATA_DIRECTORY, 'media'),
      corsOrigins: process.env.CORS_ORIGINS || DEFAULT_CORS_ORIGINS,
    }),
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  stopOnAbort(server, signal);
  return waitForExit(server);
});
