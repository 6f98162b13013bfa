-- +goose Up
ALTER TABLE institutions ADD two_step_required boolean NOT NULL DEFAULT false;
ALTER TABLE sessions ADD device_name text;

-- Like the other credentials, these tables have no institution_id, so no export includes them.
CREATE TABLE authenticators (
    account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    encrypted_secret bytea NOT NULL,
    -- The 30-second step of the last accepted code. Only a later step is accepted next.
    last_used_step bigint NOT NULL
);

CREATE TABLE recovery_codes (
    account_id uuid NOT NULL REFERENCES authenticators ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    PRIMARY KEY (account_id, code_hash)
);

-- A secret that no code has confirmed yet. Only the session that gave the password can confirm it.
CREATE TABLE authenticator_setups (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    encrypted_secret bytea NOT NULL,
    expires_at timestamptz NOT NULL
);
