import type { Emitter } from 'mitt';

import type { SharingFailure } from '@/types/sharing';

/** What happens in the background that the user should be told. */
export type SharingEvents = Emitter<{
  sendDelivered: { recipientHandle: string };
  sendFailed: { sendId: string; failure: SharingFailure };
  sessionArrived: { senderHandle: string };
  /** The server refused the token, and the account is now signed out. */
  signInExpired: undefined;
}>;
