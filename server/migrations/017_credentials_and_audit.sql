-- +goose Up
CREATE TABLE sign_up_codes (
    email text PRIMARY KEY,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- account_id has no foreign key, because an invitation precedes the account that it creates.
CREATE TABLE password_links (
    account_id uuid PRIMARY KEY,
    token_hash bytea NOT NULL UNIQUE,
    purpose text NOT NULL CHECK (purpose IN ('invitation', 'reset')),
    email text NOT NULL,
    expires_at timestamptz NOT NULL
);

-- key_hash covers a limit's name and its subject, such as an email or an IP address.
CREATE TABLE throttle_counters (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- The audit log is read newest first: whole, by topic or by person.
CREATE INDEX ON audit_entries (institution_id, created_at, id);
CREATE INDEX ON audit_entries (institution_id, topic, created_at, id);
CREATE INDEX ON audit_entries (institution_id, actor_id, created_at, id);
