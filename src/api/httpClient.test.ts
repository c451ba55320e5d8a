import { randomBytes } from 'node:crypto';

import { waitUntil } from '@dev/backend/waitUntil';
import { FakeApi } from '@dev/fakeApi/FakeApi';
import type { FakeResponse } from '@dev/fakeApi/fakeRoute';
import { createTestUpload, signInTestUser } from '@dev/fakeApi/testUsers';

import { createFirmwareApi } from './firmwareApi';
import { createHttpClient, type HttpClient } from './httpClient';
import { fetchInboxPage } from './inboxApi';
import { downloadMedia, uploadMedia } from './transfer';

let fakeApi: FakeApi;
let client: HttpClient;

beforeEach(async () => {
  fakeApi = await FakeApi.start();
  ({ client } = await signInTestUser(fakeApi));
});

afterEach(async () => {
  jest.useRealTimers();
  await fakeApi.stop();
});

describe('failures', () => {
  it('times out after 15 s without a reply', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    fakeApi.injectFaults('GET /inbox', { kind: 'noReply' });
    const onFailure = jest.fn();
    const request = fetchInboxPage(client).catch(onFailure);
    await waitUntil('the request', () => fakeApi.listRequests('GET /inbox')[0]);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onFailure).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    await request;

    expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  it('reports a dropped connection as unreachable', async () => {
    fakeApi.isReachable = false;

    await expect(fetchInboxPage(client)).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('tells the owner of the credentials about a 401', async () => {
    const onUnauthorized = jest.fn();
    const expiredClient = createHttpClient(fakeApi.apiUrl, { token: 'expired', onUnauthorized });

    await expect(fetchInboxPage(expiredClient)).rejects.toMatchObject({ code: 'unauthorized' });

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it.each<[string, FakeResponse, object]>([
    ['a body that fails the schema', { status: 200, body: {} }, { code: 'invalidResponse' }],
    ['an HTML page', { status: 200, body: Buffer.from('<html>') }, { code: 'invalidResponse' }],
    ["a proxy's error", { status: 502, body: Buffer.from('x') }, { code: 'serviceUnavailable' }],
    [
      'a rate limit',
      {
        status: 429,
        headers: { 'Retry-After': 120 },
        body: { code: 'tooManyAttempts', message: '' },
      },
      { code: 'tooManyAttempts', retryAfterS: 120 },
    ],
  ])('gives a typed error for %s', async (_description, response, expectedError) => {
    fakeApi.injectFaults('GET /inbox', { kind: 'reply', response });

    await expect(fetchInboxPage(client)).rejects.toMatchObject(expectedError);
  });

  it('finds no release when no firmware is published', async () => {
    expect(await createFirmwareApi(fakeApi.apiUrl).fetchLatestRelease()).toBeNull();
  });
});

describe('transfers', () => {
  it('moves 256 KiB per request in both directions', async () => {
    const upload = createTestUpload(randomBytes(600_000));

    await uploadMedia(client, upload);
    await downloadMedia(client, upload);

    const bodySizes = fakeApi.listRequests('PUT /media/{}').map((request) => request.bodyBytes);
    expect(bodySizes).toEqual([262_144, 262_144, 75_712]);
    expect(fakeApi.listRequests('GET /media/{}')).toHaveLength(3);
  });

  it("continues at the server's offset after a mismatch", async () => {
    const bytes = randomBytes(1000);
    const upload = createTestUpload(bytes);
    fakeApi.injectFaults('PUT /media/{}', { kind: 'disconnect', bodyBytes: 400 });
    await expect(uploadMedia(client, upload)).rejects.toMatchObject({ code: 'unreachable' });
    fakeApi.injectFaults('HEAD /media/{}', { kind: 'reply', response: { status: 404 } });

    await uploadMedia(client, upload);

    expect(fakeApi.state.mediaById.get(upload.mediaId)?.bytes).toEqual(bytes);
  });

  it('refuses a range of the wrong length', async () => {
    const upload = createTestUpload(randomBytes(1000));
    const response = { status: 206, body: randomBytes(999) };
    fakeApi.injectFaults('GET /media/{}', { kind: 'reply', response });

    await expect(downloadMedia(client, upload)).rejects.toMatchObject({ code: 'invalidResponse' });
  });
});
