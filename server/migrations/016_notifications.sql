-- +goose Up
CREATE TABLE notifications (
    institution_id uuid NOT NULL,
    id uuid NOT NULL,
    staff_id uuid NOT NULL,
    kind text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    -- The app route that the notification opens.
    route text NOT NULL,
    deduplication_key text,
    read_at timestamptz,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (institution_id, id),
    UNIQUE (institution_id, staff_id, deduplication_key),
    FOREIGN KEY (institution_id, staff_id) REFERENCES staff ON DELETE CASCADE
);
CREATE INDEX ON notifications (institution_id, staff_id, created_at DESC, id DESC);
CREATE INDEX ON notifications (institution_id, staff_id) WHERE read_at IS NULL;

-- A token belongs to a session, so signing out removes the device.
CREATE TABLE push_tokens (
    institution_id uuid NOT NULL,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    staff_id uuid NOT NULL,
    token text NOT NULL,
    registered_at timestamptz NOT NULL,
    PRIMARY KEY (institution_id, session_id),
    FOREIGN KEY (institution_id, staff_id) REFERENCES staff ON DELETE CASCADE
);
CREATE INDEX ON push_tokens (session_id);
CREATE INDEX ON push_tokens (institution_id, token);
