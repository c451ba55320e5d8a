export const CREATE_LIVE = `
  CREATE TABLE acceleration_runs (
    id TEXT PRIMARY KEY,
    vehicle_id TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    test TEXT NOT NULL,
    result_ms INTEGER NOT NULL,
    trap_kmh REAL NOT NULL,
    distance_m REAL NOT NULL,
    peak_g REAL NOT NULL,
    invalid_reason TEXT,
    trace_json TEXT NOT NULL,
    note TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL
  );
  CREATE INDEX acceleration_runs_by_vehicle ON acceleration_runs (vehicle_id, test, created_at_ms);

  -- A row exists from Start until the recording is committed as a session.
  CREATE TABLE manual_recordings (
    id TEXT PRIMARY KEY,
    serial TEXT NOT NULL,
    boot_id INTEGER,
    vehicle_id TEXT REFERENCES vehicles (id) ON DELETE SET NULL,
    started_at_ms INTEGER NOT NULL
  );
`;
