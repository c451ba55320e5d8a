export const CREATE_SHARING = `
  CREATE TABLE account (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    user_id TEXT NOT NULL,
    handle TEXT NOT NULL,
    email TEXT NOT NULL,
    signed_in_at_ms INTEGER NOT NULL
  );

  CREATE TABLE pending_sends (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    recipient_handle TEXT NOT NULL COLLATE NOCASE,
    recipient_id TEXT,
    failure TEXT,
    bundle_json TEXT,
    UNIQUE (session_id, user_id, recipient_handle)
  );

  CREATE TABLE recent_recipients (
    user_id TEXT NOT NULL,
    recipient_id TEXT NOT NULL,
    handle TEXT NOT NULL COLLATE NOCASE,
    last_sent_at_ms INTEGER NOT NULL,
    PRIMARY KEY (user_id, recipient_id),
    UNIQUE (user_id, handle)
  );

  CREATE TABLE imported_inbox_items (
    item_id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL UNIQUE REFERENCES sessions (id) ON DELETE CASCADE
  );
`;
