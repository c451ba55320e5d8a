import { AxiosError, type AxiosInstance, type AxiosResponse, create, isAxiosError } from 'axios';
import { strFromU8 } from 'fflate';
import type { z } from 'zod';

import { parseJsonOrUndefined } from '@/utils/json';

import { ApiError } from './apiError';
import { errorBodySchema } from './schemas';

export const REQUEST_TIMEOUT_MS = 15_000;

/** An axios instance whose every rejection is an `ApiError`. */
export type HttpClient = AxiosInstance;

export interface Credentials {
  token: string;
  /** Called when the server refuses `token`. */
  onUnauthorized(): void;
}

export function createHttpClient(baseUrl: string, credentials?: Credentials): HttpClient {
  const client = create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: credentials ? { Authorization: `Bearer ${credentials.token}` } : {},
    // By default a timeout has the same code as an aborted connection.
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(undefined, (cause: unknown) => {
    const error = convertToApiError(cause);
    if (error.code === 'unauthorized') credentials?.onUnauthorized();
    throw error;
  });
  return client;
}

export function parseReply<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new ApiError('invalidResponse', result.error.message);
  return result.data;
}

function convertToApiError(cause: unknown): ApiError {
  if (!isAxiosError(cause)) return new ApiError('unreachable', String(cause));
  if (cause.code === AxiosError.ERR_CANCELED) return new ApiError('cancelled', cause.message);
  if (cause.code === AxiosError.ETIMEDOUT) return new ApiError('timeout', cause.message);
  // A response with a success status is one whose body was cut off.
  if (cause.response && cause.response.status >= 300) return convertErrorResponse(cause.response);
  return new ApiError('unreachable', cause.message);
}

/** A reply to HEAD, or one from a proxy, has no `ErrorBody`: only its status is known. */
function convertErrorResponse({ status, data, headers, config }: AxiosResponse): ApiError {
  const isBinary = config.responseType === 'arraybuffer';
  const body = errorBodySchema.safeParse(
    isBinary ? parseJsonOrUndefined(strFromU8(new Uint8Array(data))) : data,
  ).data;
  if (body) return new ApiError(body.code, body.message, Number(headers['retry-after']) || null);
  if (status === 401) return new ApiError('unauthorized', 'HTTP status 401');
  const code = status >= 500 ? 'serviceUnavailable' : 'invalidResponse';
  return new ApiError(code, `HTTP status ${status} without an error body`);
}
