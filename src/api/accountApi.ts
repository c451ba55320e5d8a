import { ignoreApiError } from './apiError';
import { type HttpClient, parseReply } from './httpClient';
import {
  type ApiSchemas,
  type SignInResponse,
  signInResponseSchema,
  type User,
  userSchema,
} from './schemas';

export async function requestSignInCode(
  client: HttpClient,
  request: ApiSchemas['SignInCodeRequest'],
): Promise<void> {
  await client.post('/auth/code', request);
}

export async function verifySignInCode(
  client: HttpClient,
  request: ApiSchemas['VerifyCodeRequest'],
): Promise<SignInResponse> {
  const { data } = await client.post('/auth/verify', request);
  return parseReply(signInResponseSchema, data);
}

/** Resolves to null for an unknown handle. */
export async function findUser(
  client: HttpClient,
  handle: string,
  signal?: AbortSignal,
): Promise<User | null> {
  const request = client.get(`/users/${encodeURIComponent(handle)}`, { signal });
  const response = await ignoreApiError(request, 'userNotFound');
  return response && parseReply(userSchema, response.data);
}

export async function fetchOwnUser(client: HttpClient): Promise<User> {
  const { data } = await client.get('/me');
  return parseReply(userSchema, data);
}

export async function updateOwnUser(
  client: HttpClient,
  request: ApiSchemas['UpdateAccountRequest'],
): Promise<User> {
  const { data } = await client.patch('/me', request);
  return parseReply(userSchema, data);
}

export async function deleteOwnUser(client: HttpClient): Promise<void> {
  await client.delete('/me');
}
