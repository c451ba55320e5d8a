import type { createDevLogger } from './fakeLogger/createDevLogger';
import type { Seed } from './seed/applySeed';

export type DevLoggerOptions = Parameters<typeof createDevLogger>[0];
export type DevLoggerControls = ReturnType<typeof createDevLogger>['controls'];

/** Set by a Playwright test before the page loads. With them, the dev panel is hidden. */
export interface DevOptions {
  apiUrl: string;
  logger?: DevLoggerOptions;
  seed?: Seed;
}

declare global {
  var kerblineDevOptions: DevOptions | undefined;
  var kerblineDev: { logger: DevLoggerControls };
}
