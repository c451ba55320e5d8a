import { randomBytes } from 'node:crypto';

import { FIRMWARE_DIRECTORY } from './paths';

interface ServerSettings {
  listenAddress: string;
  databaseUrl: string;
  secretKey: string;
  smtpPort: number;
  mediaDirectory: string;
  corsOrigins: string;
}

export function generateSecretKey(): string {
  return randomBytes(32).toString('hex');
}

/** The environment of a development or test server. docs/server.md describes the variables. */
export function createServerEnvironment(settings: ServerSettings): NodeJS.ProcessEnv {
  return {
    ...process.env,
    LISTEN_ADDRESS: settings.listenAddress,
    DATABASE_URL: settings.databaseUrl,
    SECRET_KEY: settings.secretKey,
    SMTP_URL: `smtp://127.0.0.1:${settings.smtpPort}`,
    MAIL_FROM: 'Kerbline <sign-in@kerbline.test>',
    MEDIA_DIRECTORY: settings.mediaDirectory,
    FIRMWARE_DIRECTORY,
    CORS_ORIGINS: settings.corsOrigins,
    // Every sign-in comes from one address here.
    CODES_PER_CLIENT_PER_HOUR: '1000000',
  };
}
