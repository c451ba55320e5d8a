import { z } from 'zod';

import { VEHICLE_TYPES } from '@/types/vehicle';

import type { components } from './schema.generated';

/** The server's bodies by name. Each zod schema is typed with one, so the two cannot diverge. */
export type ApiSchemas = components['schemas'];

export type FirmwareRelease = ApiSchemas['FirmwareRelease'];
export type InboxItem = ApiSchemas['InboxItem'];
export type InboxPage = ApiSchemas['InboxPage'];
export type SendSessionResponse = ApiSchemas['SendSessionResponse'];
export type ServerMessage = ApiSchemas['ServerMessage'];
export type SessionSummary = ApiSchemas['SessionSummary'];
export type SignInResponse = ApiSchemas['SignInResponse'];
export type User = ApiSchemas['User'];

const errorCodes: { [Code in ApiSchemas['ErrorCode']]: Code } = {
  invalidRequest: 'invalidRequest',
  invalidEmail: 'invalidEmail',
  invalidHandle: 'invalidHandle',
  incorrectCode: 'incorrectCode',
  codeExpired: 'codeExpired',
  unauthorized: 'unauthorized',
  routeNotFound: 'routeNotFound',
  userNotFound: 'userNotFound',
  mediaNotFound: 'mediaNotFound',
  inboxItemNotFound: 'inboxItemNotFound',
  firmwareNotFound: 'firmwareNotFound',
  methodNotAllowed: 'methodNotAllowed',
  requestTimeout: 'requestTimeout',
  handleTaken: 'handleTaken',
  uploadOffsetMismatch: 'uploadOffsetMismatch',
  uploadLengthMismatch: 'uploadLengthMismatch',
  uploadLocked: 'uploadLocked',
  uploadIncomplete: 'uploadIncomplete',
  checksumMismatch: 'checksumMismatch',
  requestTooLarge: 'requestTooLarge',
  bundleTooLarge: 'bundleTooLarge',
  quotaExceeded: 'quotaExceeded',
  rangeNotSatisfiable: 'rangeNotSatisfiable',
  tooManyCodeRequests: 'tooManyCodeRequests',
  tooManyAttempts: 'tooManyAttempts',
  tooManyPendingItems: 'tooManyPendingItems',
  internalError: 'internalError',
  serviceUnavailable: 'serviceUnavailable',
};

const sha256Schema = z.hash('sha256');
const timestampSchema = z.iso.datetime({ offset: true });

export const errorBodySchema: z.ZodType<ApiSchemas['ErrorBody']> = z.object({
  code: z.enum(errorCodes),
  message: z.string(),
});

const userShape = { userId: z.uuid(), handle: z.string().min(1) };

export const userSchema: z.ZodType<User> = z.object(userShape);

export const signInResponseSchema: z.ZodType<SignInResponse> = z.object({
  ...userShape,
  token: z.string().min(1),
  isNewAccount: z.boolean(),
});

export const sendSessionResponseSchema: z.ZodType<SendSessionResponse> = z.object({
  itemId: z.uuid(),
  recipientHandle: z.string().min(1),
});

/** The sender writes the summary, and one malformed item must not fail a whole page. */
const sessionSummarySchema: z.ZodType<SessionSummary> = z.object({
  trackName: z.string().nullable(),
  vehicleName: z.string(),
  vehicleType: z.enum(VEHICLE_TYPES),
  // The server accepts a leap second, which `Date` cannot parse.
  startedAt: timestampSchema.catch(new Date(0).toISOString()),
  lapCount: z.int().nonnegative(),
  bestLapMs: z.int().nonnegative().nullable(),
  trackOutline: z.string().regex(/^([0-9a-f]{4})*$/),
});

export const inboxPageSchema: z.ZodType<InboxPage> = z.object({
  items: z.array(
    z.object({
      id: z.uuid(),
      senderHandle: z.string(),
      sentAt: timestampSchema,
      mediaId: z.guid(),
      sizeBytes: z.int().positive(),
      sha256: sha256Schema,
      summary: sessionSummarySchema,
    }),
  ),
  nextCursor: z.string().nullable(),
  pendingCount: z.int().nonnegative(),
});

export const serverMessageSchema: z.ZodType<ServerMessage> = z.discriminatedUnion('type', [
  z.object({ type: z.literal(['ready', 'resync', 'accountUpdated', 'heartbeat']) }),
  z.object({ type: z.literal('inboxItemAdded'), itemId: z.uuid(), senderHandle: z.string() }),
  z.object({ type: z.literal('inboxItemRemoved'), itemId: z.uuid() }),
]);

export const firmwareReleaseSchema: z.ZodType<FirmwareRelease> = z.object({
  version: z.string().min(1),
  sizeBytes: z.int().positive(),
  sha256: sha256Schema,
  releaseNotes: z.object({
    en: z.string(),
    pl: z.string().optional(),
    de: z.string().optional(),
    it: z.string().optional(),
    es: z.string().optional(),
  }),
});
