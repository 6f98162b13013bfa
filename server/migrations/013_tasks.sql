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
    -- The copy without phone punctuation matches a query such as 2026-27, which is reduced to its digits.
    search_text text GENERATED ALWAYS AS (' ' || normalize_text(title || ' ' || translate(title, '+()./-', ''))) STORED,
    -- Ascending order lists unfinished tasks by earliest due date, then finished ones by latest.
    sort_rank integer GENERATED ALWAYS AS (
        CASE WHEN status IN ('open', 'in_progress') THEN due_date - DATE '2200-01-01' ELSE DATE '2200-01-01' - due_date END
    ) STORED,
    PRIMARY KEY (institution_id, id),
    FOREIGN KEY (institution_id, assignee_id) REFERENCES staff DEFERRABLE,
    FOREIGN KEY (institution_id, assigner_id) REFERENCES staff DEFERRABLE
);
CREATE INDEX ON tasks (institution_id, assignee_id, due_date);
CREATE INDEX ON tasks (institution_id, assigner_id, due_date);
CREATE INDEX ON tasks (institution_id, sort_rank, id);
CREATE INDEX ON tasks (institution_id, due_date) INCLUDE (status, assignee_id, assigner_id) WHERE status IN ('open', 'in_progress');

-- assignee_id and progress are the task's values after the event.
CREATE TABLE task_events (
    institution_id uuid NOT NULL,
    task_id uuid NOT NULL,
    id bigint GENERATED ALWAYS AS IDENTITY,
    kind text NOT NULL CHECK (kind IN ('assigned', 'edited', 'reassigned', 'progressed', 'cancelled', 'commented')),
    actor_id uuid NOT NULL,
    assignee_id uuid NOT NULL,
    progress integer NOT NULL,
    note text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (institution_id, task_id, id),
    FOREIGN KEY (institution_id, task_id) REFERENCES tasks ON DELETE CASCADE,
    FOREIGN KEY (institution_id, actor_id) REFERENCES staff DEFERRABLE,
    FOREIGN KEY (institution_id, assignee_id) REFERENCES staff DEFERRABLE
);
CREATE INDEX ON task_events (institution_id, actor_id);
CREATE INDEX ON task_events (institution_id, assignee_id);
