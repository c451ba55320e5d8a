import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SERVER_MANIFEST_PATH } from './paths';
import { stopOnAbort, waitForExit } from './processes';

/** Allows for a first build, which compiles every dependency. */
export const SERVER_BUILD_TIMEOUT_MS = 20 * 60_000;

interface CargoOptions {
  environment?: Record<string, string>;
  signal?: AbortSignal;
}

/** Runs a cargo command on the server crate. Its progress goes to this process's stderr. */
export async function spawnCargo(command: string, args: string[], options: CargoOptions) {
  const cargo = spawn('cargo', [command, '--manifest-path', SERVER_MANIFEST_PATH, ...args], {
    env: { ...process.env, SQLX_OFFLINE: 'true', ...options.environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    await once(cargo, 'spawn');
  } catch (error) {
    throw new Error('Cannot run cargo. Install Rust from https://rustup.rs.', { cause: error });
  }
  stopOnAbort(cargo, options.signal);
  return cargo;
}

/** Builds the server and returns the path of its executable. */
export async function buildServer(signal?: AbortSignal): Promise<string> {
  const args = ['--bin', 'kerbline-server', '--message-format', 'json-render-diagnostics'];
  const cargo = await spawnCargo('build', args, { signal });
  const [output, exitCode] = await Promise.all([text(cargo.stdout), waitForExit(cargo)]);
  const executablePath = output
    .split('\n')
    .filter((line) => line.startsWith('{'))
    .map((line) => (JSON.parse(line) as { executable?: string | null }).executable)
    .find(Boolean);
  if (exitCode !== 0 || !executablePath) {
    throw new Error(`cargo build failed with exit code ${exitCode}`);
  }
  return executablePath;
}
