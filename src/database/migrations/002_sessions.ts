/** Large JSON columns come last, so that a list query does not load their overflow pages. */
export const CREATE_SESSIONS = `
  CREATE TABLE tracks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    number INTEGER NOT NULL,
    source TEXT NOT NULL,
    is_confirmed INTEGER NOT NULL,
    length_m REAL NOT NULL,
    created_at_ms INTEGER NOT NULL,
    outline_json TEXT NOT NULL,
    layout_json TEXT NOT NULL
  );

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    track_id TEXT REFERENCES tracks (id) ON DELETE CASCADE,
    vehicle_id TEXT REFERENCES vehicles (id) ON DELETE SET NULL,
    vehicle_name_snapshot TEXT NOT NULL,
    vehicle_type_snapshot TEXT NOT NULL,
    source TEXT NOT NULL,
    sender_handle TEXT,
    started_at_ms INTEGER NOT NULL,
    duration_s REAL NOT NULL,
    sample_file_path TEXT NOT NULL,
    sample_count INTEGER NOT NULL,
    sample_rate_hz REAL NOT NULL,
    analysis_version INTEGER NOT NULL,
    note TEXT NOT NULL,
    channels_json TEXT NOT NULL,
    gps_offset_json TEXT NOT NULL,
    peaks_json TEXT NOT NULL,
    route_outline_json TEXT NOT NULL
  );
  CREATE INDEX sessions_by_track ON sessions (track_id, vehicle_id);
  CREATE INDEX sessions_by_vehicle ON sessions (vehicle_id);

  CREATE TRIGGER update_vehicle_snapshots AFTER UPDATE OF name, type ON vehicles
  BEGIN
    UPDATE sessions SET vehicle_name_snapshot = NEW.name, vehicle_type_snapshot = NEW.type
    WHERE vehicle_id = NEW.id;
  END;

  CREATE TABLE laps (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    number INTEGER NOT NULL,
    time_ms INTEGER NOT NULL,
    invalid_reason TEXT,
    detected_invalid_reason TEXT,
    start_time_ms REAL NOT NULL,
    start_index INTEGER NOT NULL,
    end_index INTEGER NOT NULL,
    sector_times_json TEXT NOT NULL,
    measurements_json TEXT NOT NULL
  );
  CREATE INDEX laps_by_session ON laps (session_id, invalid_reason, time_ms);

  CREATE TABLE lap_choices (
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    epoch_ms INTEGER NOT NULL,
    decision TEXT NOT NULL,
    PRIMARY KEY (session_id, epoch_ms)
  );
`;
