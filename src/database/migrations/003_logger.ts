export const CREATE_LOGGER = `
  -- An unpaired logger keeps its row, so that pairing it again imports nothing twice.
  CREATE TABLE loggers (
    serial TEXT PRIMARY KEY,
    device_id TEXT NOT NULL,
    is_paired INTEGER NOT NULL,
    status_json TEXT NOT NULL,
    last_seen_at_ms INTEGER NOT NULL,
    last_sync_at_ms INTEGER
  );

  -- The newest row of a logger is its current assignment. applied_at_ms is null until the logger has it.
  CREATE TABLE vehicle_assignments (
    id INTEGER PRIMARY KEY,
    serial TEXT NOT NULL,
    vehicle_id TEXT REFERENCES vehicles (id) ON DELETE SET NULL,
    assigned_at_ms INTEGER NOT NULL,
    applied_at_ms INTEGER
  );

  -- One row per stored session. It outlives the imported session, which therefore never comes back.
  CREATE TABLE downloads (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    serial TEXT NOT NULL,
    sid INTEGER NOT NULL,
    crc32 INTEGER NOT NULL,
    boot_id INTEGER,
    started_at_ms INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    chunk_size_bytes INTEGER NOT NULL,
    vehicle_id TEXT REFERENCES vehicles (id) ON DELETE SET NULL,
    state TEXT NOT NULL DEFAULT 'pending',
    -- Not a foreign key: an id without a session row identifies a deleted session.
    session_id TEXT,
    UNIQUE (serial, sid, crc32)
  );

  -- The range of logger time in each session. session_id is null once the session is deleted.
  CREATE TABLE recorded_ranges (
    session_id TEXT UNIQUE REFERENCES sessions (id) ON DELETE SET NULL,
    serial TEXT NOT NULL,
    boot_id INTEGER NOT NULL,
    start_t INTEGER NOT NULL,
    end_t INTEGER NOT NULL
  );
`;
