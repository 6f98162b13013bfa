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
