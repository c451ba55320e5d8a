/** A recording started from Live that has not been committed as a session yet. */
export interface ManualRecording {
  id: string;
  serial: string;
  /** Null when the logger reports none. */
  bootId: number | null;
  /** Null after the vehicle was deleted. */
  vehicleId: string | null;
  startedAtMs: number;
}
