import { type ChildProcess, spawn } from 'node:child_process';
import { closeSync, openSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildServer } from './cargo';
import { createTemporaryDatabase } from './database';
import { readSignInCode, startMailDev } from './mailDev';
import { hasExited, stopOnExit, stopProcess } from './processes';
import { createServerEnvironment, generateSecretKey } from './serverEnvironment';
import { waitUntil } from './waitUntil';

export interface TestBackend {
  apiUrl: string;
  /** MailDev's HTTP API, for `readSignInCode`. */
  mailUrl: string;
  readSignInCode: (email: string) => Promise<string>;
  /** Ends the server without a graceful shutdown. */
  killServer: () => Promise<void>;
  /** Starts the server again after `killServer`, with the same address and data. */
  restartServer: () => Promise<void>;
  /** Stops both processes and removes the database and the files. */
  stop: () => Promise<void>;
}

/**
 * Builds the server and starts it with MailDev, on a database, a directory and loopback ports of
 * their own. It accepts any browser origin. A first build takes minutes, so allow for that in the
 * caller's timeout.
 */
export async function startTestBackend(): Promise<TestBackend> {
  const cleanupSteps: (() => Promise<void>)[] = [];
  const stop = async () => {
    for (const cleanUp of cleanupSteps.splice(0).reverse()) {
      await cleanUp();
    }
  };

  try {
    const database = await createTemporaryDatabase();
    cleanupSteps.push(database.drop);
    const executablePath = await buildServer();
    const directory = await mkdtemp(join(tmpdir(), 'kerbline-backend-'));
    cleanupSteps.push(() => rm(directory, { recursive: true, force: true }));
    const mailDev = await startMailDev(join(directory, 'mail'));
    cleanupSteps.push(mailDev.stop);

    const environment = createServerEnvironment({
      listenAddress: '127.0.0.1:0',
      databaseUrl: database.url,
      secretKey: generateSecretKey(),
      smtpPort: mailDev.smtpPort,
      mediaDirectory: join(directory, 'media'),
      corsOrigins: '*',
    });
    const logPath = join(directory, 'server.log');
    let server = spawnServer(executablePath, environment, logPath);
    cleanupSteps.push(() => stopProcess(server));
    const apiUrl = await waitForApiUrl(server, logPath);
    return {
      apiUrl,
      mailUrl: mailDev.url,
      readSignInCode: (email) => readSignInCode(mailDev.url, email),
      killServer: () => stopProcess(server, 'SIGKILL'),
      async restartServer() {
        const LISTEN_ADDRESS = new URL(apiUrl).host;
        server = spawnServer(executablePath, { ...environment, LISTEN_ADDRESS }, logPath);
        await waitForApiUrl(server, logPath);
      },
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}

function spawnServer(executablePath: string, environment: NodeJS.ProcessEnv, logPath: string) {
  const logFile = openSync(logPath, 'w');
  const server = spawn(executablePath, {
    // The address is read from the log, which an inherited RUST_LOG could silence.
    env: { ...environment, RUST_LOG: 'warn,kerbline_server=info' },
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  stopOnExit(server);
  return server;
}

function waitForApiUrl(server: ChildProcess, logPath: string): Promise<string> {
  return waitUntil('the server to listen', async () => {
    const isStopped = hasExited(server);
    const log = await readFile(logPath, 'utf8');
    if (isStopped) {
      throw new Error(`The server exited with code ${server.exitCode}:\n${log}`);
    }
    return log.match(/listening on (\S+)\n/)?.[1];
  });
}
