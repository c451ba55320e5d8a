// Jest loads this directory as CommonJS, so it uses Node's own API and no ESM-only package.
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Resolves to the exit code, which is 1 if a signal ended the process. */
export async function waitForExit(child: ChildProcess): Promise<number> {
  if (!hasExited(child)) {
    await once(child, 'close');
  }
  return child.exitCode ?? 1;
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  child.kill(signal);
  await waitForExit(child);
}

/** Makes sure that `child` does not outlive this process. */
export function stopOnExit(child: ChildProcess): void {
  const stopChild = () => child.kill('SIGTERM');
  process.once('exit', stopChild);
  child.once('exit', () => process.off('exit', stopChild));
}

/**
 * Runs a command-line script. SIGINT and SIGTERM abort `signal` instead of ending the process, so
 * that the script can stop its children and clean up.
 */
export function runScript(script: (signal: AbortSignal) => Promise<number>): void {
  const controller = new AbortController();
  for (const name of STOP_SIGNALS) {
    process.on(name, () => controller.abort());
  }
  script(controller.signal).then(
    (exitCode) => {
      process.exitCode = exitCode;
    },
    (error: unknown) => {
      if (!controller.signal.aborted) {
        console.error(error instanceof Error ? error.message : error);
      }
      process.exitCode = 1;
    },
  );
}

/** Sends SIGTERM to `child` when `signal` aborts. */
export function stopOnAbort(child: ChildProcess, signal: AbortSignal | undefined): void {
  const stopChild = () => child.kill('SIGTERM');
  if (signal?.aborted) {
    stopChild();
  }
  signal?.addEventListener('abort', stopChild, { once: true });
}
