CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    -- The "C" collation makes lower() independent of the database's locale.
    handle text COLLATE "C" NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX users_handle_key ON users (lower(handle));

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash bytea NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key_hash bytea PRIMARY KEY,
    event_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TYPE mail_language AS ENUM ('en', 'pl', 'de', 'it', 'es');

CREATE TABLE mail_outbox (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email text NOT NULL,
    language mail_language NOT NULL,
    code text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX mail_outbox_email_idx ON mail_outbox (email);

CREATE TABLE media (
    -- Chosen by the client, which may upload under the same id again after a removal.
    id uuid PRIMARY KEY,
    -- The file's name on disk. Never reused, so removing an old file cannot affect a new upload.
    file_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    size_bytes bigint NOT NULL CHECK (size_bytes > 0),
    -- The number of bytes synced to disk.
    offset_bytes bigint NOT NULL DEFAULT 0 CHECK (offset_bytes BETWEEN 0 AND size_bytes),
    verified_sha256 text,
    lock_id uuid,
    lock_expires_at timestamptz,
    -- The last write or send.
    last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX media_owner_idx ON media (owner_id);

CREATE TYPE inbox_item_status AS ENUM ('pending', 'accepted', 'declined');

-- An answered item outlives its file, so that a repeated send or accept has no second effect.
CREATE TABLE inbox_items (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    media_id uuid NOT NULL,
    file_id uuid REFERENCES media (file_id) ON DELETE SET NULL,
    size_bytes bigint NOT NULL,
    sha256 text NOT NULL,
    -- json, not jsonb: it is only ever read whole, and jsonb would be converted to text each time.
    summary json NOT NULL,
    status inbox_item_status NOT NULL DEFAULT 'pending',
    sent_at timestamptz NOT NULL DEFAULT now(),
    answered_at timestamptz,
    UNIQUE (sender_id, recipient_id, media_id)
);
CREATE INDEX inbox_items_recipient_idx ON inbox_items (recipient_id, status, sequence_number);
CREATE INDEX inbox_items_file_idx ON inbox_items (file_id);
