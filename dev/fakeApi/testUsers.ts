import { randomBytes, randomUUID } from 'node:crypto';

import { requestSignInCode, verifySignInCode } from '@/api/accountApi';
import { createHttpClient, type HttpClient } from '@/api/httpClient';
import { deliverSession } from '@/api/inboxApi';
import type { ApiSchemas, SessionSummary, SignInResponse } from '@/api/schemas';
import { type MediaUpload, uploadMedia } from '@/api/transfer';

import { hashBytes } from './fakeRoute';

/** The fake or the real server. */
export interface ApiUnderTest {
  apiUrl: string;
  readSignInCode(email: string): Promise<string>;
}

export interface TestUser extends SignInResponse {
  client: HttpClient;
}

export const TEST_SUMMARY: SessionSummary = {
  trackName: 'Test circuit',
  vehicleName: 'Track R6',
  vehicleType: 'bike',
  startedAt: '2026-06-14T09:30:00Z',
  lapCount: 3,
  bestLapMs: 60_000,
  trackOutline: '0000ff80',
};

export function createTestEmail(): string {
  return `${randomUUID()}@example.test`;
}

export async function requestTestCode(api: ApiUnderTest, email: string): Promise<string> {
  await requestSignInCode(createHttpClient(api.apiUrl), { email, language: 'en' });
  return api.readSignInCode(email);
}

export async function signInTestUser(
  api: ApiUnderTest,
  email = createTestEmail(),
): Promise<TestUser> {
  const code = await requestTestCode(api, email);
  const user = await verifySignInCode(createHttpClient(api.apiUrl), { email, code });
  const credentials = { token: user.token, onUnauthorized: () => undefined };
  return { ...user, client: createHttpClient(api.apiUrl, credentials) };
}

export function createTestUpload(bytes: Uint8Array): MediaUpload {
  return {
    mediaId: randomUUID(),
    sizeBytes: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** Uploads `bytes`, which need not be a bundle, and returns the request that delivers them. */
export async function uploadTestBytes(
  sender: TestUser,
  recipientHandle: string,
  bytes: Uint8Array = randomBytes(100),
): Promise<ApiSchemas['SendSessionRequest']> {
  const upload = createTestUpload(bytes);
  await uploadMedia(sender.client, upload);
  const sha256 = hashBytes(bytes);
  return { recipientHandle, mediaId: upload.mediaId, sha256, summary: TEST_SUMMARY };
}

/** Resolves to the inbox item's id. */
export async function sendTestBytes(
  sender: TestUser,
  recipientHandle: string,
  bytes?: Uint8Array,
): Promise<string> {
  const request = await uploadTestBytes(sender, recipientHandle, bytes);
  return (await deliverSession(sender.client, request)).itemId;
}
