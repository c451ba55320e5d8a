import { captureException, init } from '@sentry/react-native';

import { createSentryReporter } from './createSentryReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('does not start Sentry without a DSN', () => {
  createSentryReporter(undefined).reportError(new Error('Example'));

  expect(init).not.toHaveBeenCalled();
  expect(captureException).not.toHaveBeenCalled();
});

it('reports an error to Sentry with a DSN', () => {
  const error = new Error('Example');

  createSentryReporter('https://key@sentry.test/1').reportError(error);

  expect(captureException).toHaveBeenCalledWith(error);
});
