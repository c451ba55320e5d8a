import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { MAILDEV_SCRIPT_PATH } from './paths';
import { hasExited, stopOnExit, stopProcess } from './processes';
import { waitUntil } from './waitUntil';

const LOOPBACK_HOST = '127.0.0.1';

interface MailDev {
  smtpPort: number;
  url: string;
  stop: () => Promise<void>;
}

interface ReceivedMail {
  id: string;
  time: string;
  text: string;
  to: { address: string }[];
}

/** Starts MailDev on free loopback ports. */
export async function startMailDev(mailDirectory: string): Promise<MailDev> {
  const [smtpPort, webPort] = await findTwoFreePorts();
  const url = `http://${LOOPBACK_HOST}:${webPort}`;
  const args = [
    `--ip=${LOOPBACK_HOST}`,
    `--smtp=${smtpPort}`,
    `--web-ip=${LOOPBACK_HOST}`,
    `--web=${webPort}`,
    `--mail-directory=${mailDirectory}`,
  ];
  const child = spawn(process.execPath, [MAILDEV_SCRIPT_PATH, ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  stopOnExit(child);
  try {
    await waitUntil('MailDev to start', () => {
      if (hasExited(child)) {
        throw new Error(`MailDev exited with code ${child.exitCode}`);
      }
      return fetch(`${url}/api/healthz`).catch(() => undefined);
    });
  } catch (error) {
    await stopProcess(child);
    throw error;
  }
  return { smtpPort, url, stop: () => stopProcess(child) };
}

/**
 * Waits for a sign-in mail to `email` and returns the newest one's code. The mail is deleted, so the
 * next call waits for a new code.
 */
export async function readSignInCode(mailUrl: string, email: string): Promise<string> {
  const address = email.trim().toLowerCase();
  const mails = await waitUntil(`a sign-in mail to ${address}`, async () => {
    const allMails = (await (await fetch(`${mailUrl}/api/email`)).json()) as ReceivedMail[];
    const matches = allMails.filter((mail) => mail.to.some((to) => to.address === address));
    return matches.length > 0 ? matches : undefined;
  });
  await Promise.all(
    mails.map(({ id }) => fetch(`${mailUrl}/api/email/${id}`, { method: 'DELETE' })),
  );

  const [newestMail] = mails.sort((left, right) => Date.parse(right.time) - Date.parse(left.time));
  const code = newestMail?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) {
    throw new Error(`The mail to ${address} contains no six-digit code`);
  }
  return code;
}

async function findTwoFreePorts(): Promise<[number, number]> {
  const first = createServer().listen(0, LOOPBACK_HOST);
  const second = createServer().listen(0, LOOPBACK_HOST);
  await Promise.all([once(first, 'listening'), once(second, 'listening')]);
  const ports: [number, number] = [
    (first.address() as AddressInfo).port,
    (second.address() as AddressInfo).port,
  ];
  await Promise.all([once(first.close(), 'close'), once(second.close(), 'close')]);
  return ports;
}
