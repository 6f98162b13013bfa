-- +goose Up
-- staff.id equals accounts.id. A member whose invitation is pending has no account yet.
CREATE TABLE staff (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    id uuid NOT NULL,
    name text NOT NULL,
    email text NOT NULL CHECK (email = lower(btrim(email))),
    phone text NOT NULL DEFAULT '',
    role text NOT NULL CHECK (role IN ('admin', 'faculty', 'hr', 'management')),
    department_id uuid,
    active boolean NOT NULL DEFAULT true,
    invitation_pending boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    sort_name text COLLATE "C" GENERATED ALWAYS AS (normalize_text(name)) STORED,
    search_text text GENERATED ALWAYS AS (' ' || normalize_text(name || ' ' || email) || ' ' || extract_digits(phone)) STORED,
    PRIMARY KEY (institution_id, id),
    CONSTRAINT staff_email_taken UNIQUE (institution_id, email),
    FOREIGN KEY (institution_id, department_id) REFERENCES departments DEFERRABLE
);
CREATE UNIQUE INDEX ON staff (id);
CREATE INDEX ON staff (institution_id, sort_name, id);
CREATE INDEX ON staff (institution_id, department_id);

CREATE TABLE audit_entries (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    id bigint GENERATED ALWAYS AS IDENTITY,
    actor_id uuid NOT NULL,
    topic text NOT NULL,
    action text NOT NULL,
    record_id uuid NOT NULL,
    record_label text NOT NULL,
    student_id uuid,
    changes jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (institution_id, id),
    FOREIGN KEY (institution_id, actor_id) REFERENCES staff DEFERRABLE
);
CREATE INDEX ON audit_entries (institution_id, record_id, id);
CREATE INDEX ON audit_entries (institution_id, student_id, id) WHERE student_id IS NOT NULL;
