export const CREATE_FIRMWARE = `
  CREATE TABLE pending_firmware_updates (
    serial TEXT PRIMARY KEY,
    from_version TEXT NOT NULL,
    to_version TEXT NOT NULL
  );

  CREATE TABLE latest_firmware_release (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    release_json TEXT NOT NULL
  );
`;
