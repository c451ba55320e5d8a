import { type Breadcrumb, captureException, init } from '@sentry/react-native';

import type { CrashReporter } from '../deviceServices';

/** Request URLs hold user handles. */
function isPrivateBreadcrumb({ type }: Breadcrumb): boolean {
  return type === 'http';
}

/** Without a `dsn`, Sentry is not started and reports go nowhere. */
export function createSentryReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  init({
    dsn,
    sendDefaultPii: false,
    beforeBreadcrumb: (breadcrumb) => (isPrivateBreadcrumb(breadcrumb) ? null : breadcrumb),
    // The iOS SDK records requests itself, and its breadcrumbs do not pass `beforeBreadcrumb`.
    beforeSend: (event) => ({
      ...event,
      breadcrumbs: event.breadcrumbs?.filter((breadcrumb) => !isPrivateBreadcrumb(breadcrumb)),
    }),
  });
  return { reportError: (error) => void captureException(error) };
}
