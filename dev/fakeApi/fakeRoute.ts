import { createHash } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

import { FakeApiRefusal, type FakeApiState, type FakeUser } from './fakeApiState';

export interface FakeRequest {
  state: FakeApiState;
  /** The value of the `{}` segment of the route's path. */
  parameter: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface FakeResponse {
  status: number;
  headers?: Record<string, string | number>;
  /** A buffer is sent as it is, anything else as JSON. */
  body?: unknown;
}

/** Handlers by method and path, such as `GET /users/{}`. */
export type FakeRoutes = Record<string, (request: FakeRequest) => FakeResponse>;

export const NO_CONTENT: FakeResponse = { status: 204 };

export function authenticateUser({ state, headers }: FakeRequest): FakeUser {
  const user = state.findUserByToken(headers.authorization?.replace('Bearer ', '') ?? '');
  if (!user) throw new FakeApiRefusal(401, 'unauthorized');
  return user;
}

export function readJsonBody<Body>(request: FakeRequest): Body {
  return JSON.parse(request.body.toString()) as Body;
}

export function createRangeResponse({ headers }: FakeRequest, file: Buffer): FakeResponse {
  const [, firstByte, lastByte] = headers.range?.match(/^bytes=(\d+)-(\d+)$/) ?? [];
  if (!firstByte) return { status: 200, body: file };
  if (Number(firstByte) >= file.length) throw new FakeApiRefusal(416, 'rangeNotSatisfiable');
  return { status: 206, body: file.subarray(Number(firstByte), Number(lastByte) + 1) };
}

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}
