-- +goose Up
CREATE TABLE attendance_sessions (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    id uuid NOT NULL,
    section_id uuid NOT NULL,
    date date NOT NULL,
    period integer NOT NULL CHECK (period BETWEEN 1 AND 8),
    -- The timetable's subject when the session was marked; empty for a period outside the timetable.
    subject text NOT NULL DEFAULT '',
    marked_by uuid NOT NULL,
    lat double precision,
    lng double precision,
    accuracy_metres double precision,
    present_count integer NOT NULL,
    absent_count integer NOT NULL,
    late_count integer NOT NULL,
    version integer NOT NULL DEFAULT 1,
    submitted_at timestamptz NOT NULL,
    PRIMARY KEY (institution_id, id),
    CONSTRAINT session_exists UNIQUE (institution_id, section_id, date, period),
    FOREIGN KEY (institution_id, section_id) REFERENCES sections DEFERRABLE,
    FOREIGN KEY (institution_id, marked_by) REFERENCES staff DEFERRABLE
);
CREATE INDEX ON attendance_sessions (institution_id, date);

CREATE TABLE attendance_entries (
    institution_id uuid NOT NULL,
    session_id uuid NOT NULL,
    student_id uuid NOT NULL,
    status text NOT NULL CHECK (status IN ('present', 'absent', 'late')),
    PRIMARY KEY (institution_id, session_id, student_id),
    FOREIGN KEY (institution_id, session_id) REFERENCES attendance_sessions ON DELETE CASCADE,
    FOREIGN KEY (institution_id, student_id) REFERENCES students DEFERRABLE
);
