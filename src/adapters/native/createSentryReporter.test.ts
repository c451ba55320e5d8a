import { captureException, init } from '@sentry/react-native';

import { createSentryReporter } from './createSentryReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.test/1';
const REQUEST_BREADCRUMB = { type: 'http', data: { url: 'https://api.test/users/coach' } };

function getSentryOptions() {
  createSentryReporter(DSN);
  return jest.mocked(init).mock.lastCall![0];
}

beforeEach(() => jest.clearAllMocks());

it('does not start Sentry without a DSN', () => {
  createSentryReporter(undefined).reportError(new Error('Example'));

  expect(init).not.toHaveBeenCalled();
  expect(captureException).not.toHaveBeenCalled();
});

it('reports an error to Sentry with a DSN', () => {
  const error = new Error('Example');

  createSentryReporter(DSN).reportError(error);

  expect(captureException).toHaveBeenCalledWith(error);
});

it('records no breadcrumb of a request', () => {
  expect(getSentryOptions().beforeBreadcrumb!(REQUEST_BREADCRUMB)).toBeNull();
});

it("removes the native SDK's request breadcrumbs from a report", async () => {
  const event = { type: undefined, breadcrumbs: [REQUEST_BREADCRUMB, { type: 'navigation' }] };

  const sentEvent = await getSentryOptions().beforeSend!(event, {});

  expect(sentEvent?.breadcrumbs).toEqual([{ type: 'navigation' }]);
});
