export interface Account {
  userId: string;
  handle: string;
  /** Kept on this phone only, to show which address signs in. */
  email: string;
  signedInAtMs: number;
}

export interface RecentRecipient {
  recipientId: string;
  /** As it was at the last send. */
  handle: string;
  lastSentAtMs: number;
}

/** Why an account, send or inbox operation failed, in the terms that the user is told. */
export type SharingFailure =
  | 'timeout'
  | 'unreachable'
  | 'serverError'
  | 'unauthorized'
  | 'invalidEmail'
  | 'incorrectCode'
  | 'codeExpired'
  | 'tooManyAttempts'
  | 'invalidHandle'
  | 'handleTaken'
  | 'userNotFound'
  | 'quotaExceeded'
  | 'tooManyPendingItems'
  | 'itemUnavailable'
  | 'sessionUnreadable'
  | 'bundleTooLarge'
  | 'bundleDamaged'
  | 'bundleNewerVersion'
  | 'storageFull'
  | 'unexpected';
