export type SessionErrorCode =
  | 'tooLong'
  | 'noSamples'
  | 'vehicleNotFound'
  | 'notFound'
  | 'readOnly'
  | 'noLapsOnTrack'
  | 'noCircuit';

/** A refusal that the user can act on; nothing was changed. */
export class SessionError extends Error {
  constructor(
    readonly code: SessionErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'SessionError';
  }
}
