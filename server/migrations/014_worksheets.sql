-- +goose Up
-- Only submitted worksheets are stored; drafts stay on the phone.
CREATE TABLE worksheets (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    id uuid NOT NULL,
    staff_id uuid NOT NULL,
    date date NOT NULL,
    total_hours numeric(4, 2) NOT NULL CHECK (total_hours BETWEEN 0.25 AND 16),
    submitted_at timestamptz NOT NULL,
    PRIMARY KEY (institution_id, id),
    CONSTRAINT worksheet_exists UNIQUE (institution_id, staff_id, date),
    FOREIGN KEY (institution_id, staff_id) REFERENCES staff DEFERRABLE
);
CREATE INDEX ON worksheets (institution_id, date) INCLUDE (staff_id, total_hours);

CREATE TABLE worksheet_entries (
    institution_id uuid NOT NULL,
    worksheet_id uuid NOT NULL,
    entry_index integer NOT NULL,
    activity text NOT NULL,
    hours numeric(4, 2) NOT NULL CHECK (hours BETWEEN 0.25 AND 12),
    task_id uuid,
    PRIMARY KEY (institution_id, worksheet_id, entry_index),
    FOREIGN KEY (institution_id, worksheet_id) REFERENCES worksheets ON DELETE CASCADE,
    FOREIGN KEY (institution_id, task_id) REFERENCES tasks DEFERRABLE
);
CREATE INDEX ON worksheet_entries (institution_id, task_id) WHERE task_id IS NOT NULL;
