import { captureException, init } from '@sentry/react-native';

import type { CrashReporter } from '../deviceServices';

/** Without a `dsn`, Sentry is not started and reports go nowhere. */
export function createSentryReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  init({
    dsn,
    sendDefaultPii: false,
    // Request URLs hold user handles.
    beforeBreadcrumb: (breadcrumb) => (breadcrumb.type === 'http' ? null : breadcrumb),
  });
  return { reportError: (error) => void captureException(error) };
}
