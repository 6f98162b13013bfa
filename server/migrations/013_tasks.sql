-- +goose Up
CREATE TABLE tasks (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    id uuid NOT NULL,
    title text NOT NULL,
    description text NOT NULL DEFAULT '',
    assignee_id uuid NOT NULL,
    assigner_id uuid NOT NULL,
    due_date date NOT NULL,
    priority text NOT NULL CHECK (priority IN ('low', 'normal', 'high')),
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'in_progress', 'done', 'cancelled')),
    progress integer NOT NULL DEFAULT 0 CHECK (progress BETWEEN 0 AND 100),
    completed_on date,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_text(title)) STORED,
    PRIMARY KEY (institution_id, id),
    FOREIGN KEY (institution_id, assignee_id) REFERENCES staff DEFERRABLE,
    FOREIGN KEY (institution_id, assigner_id) REFERENCES staff DEFERRABLE
);
CREATE INDEX ON tasks (institution_id, assignee_id, due_date);
CREATE INDEX ON tasks (institution_id, assigner_id, due_date);
