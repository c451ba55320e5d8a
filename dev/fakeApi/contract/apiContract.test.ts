import '../installWebSocket';

import { randomBytes } from 'node:crypto';

import { SERVER_BUILD_TIMEOUT_MS } from '../../backend/cargo';
import { startTestBackend } from '../../backend/startTestBackend';
import { FakeApi } from '../FakeApi';
import type { ApiUnderTest } from '../testUsers';
import { defineAccountContract } from './accountContract';
import { defineFileContract } from './fileContract';
import { defineInboxContract } from './inboxContract';

interface RunningApi extends ApiUnderTest {
  stop(): Promise<void>;
}

async function startFakeApi(): Promise<RunningApi> {
  const fakeApi = await FakeApi.start();
  fakeApi.state.firmware = { version: '1.5.0', image: randomBytes(300_000) };
  return fakeApi;
}

describe.each([
  ['the fake', startFakeApi],
  ['the real server', startTestBackend],
])('API contract of %s', (_name, startApi) => {
  let api: RunningApi;

  beforeAll(async () => {
    api = await startApi();
  }, SERVER_BUILD_TIMEOUT_MS);

  afterAll(() => api?.stop());

  describe('accounts', () => defineAccountContract(() => api));
  describe('files', () => defineFileContract(() => api));
  describe('inbox', () => defineInboxContract(() => api));
});
