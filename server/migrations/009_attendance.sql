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
    location_erased boolean NOT NULL DEFAULT false,
    present_count integer NOT NULL,
    absent_count integer NOT NULL,
    late_count integer NOT NULL,
    version integer NOT NULL DEFAULT 1,
    -- The revision of the submit that created the session.
    revision integer NOT NULL DEFAULT 0,
    submitted_at timestamptz NOT NULL,
    PRIMARY KEY (institution_id, id),
    CONSTRAINT location_incomplete CHECK ((lat IS NULL) = (lng IS NULL)),
    CONSTRAINT session_exists UNIQUE (institution_id, section_id, date, period),
    FOREIGN KEY (institution_id, section_id) REFERENCES sections DEFERRABLE,
    FOREIGN KEY (institution_id, marked_by) REFERENCES staff DEFERRABLE
);
CREATE INDEX ON attendance_sessions (institution_id, date, period) INCLUDE (section_id, subject, present_count, absent_count, late_count);
CREATE INDEX ON attendance_sessions (institution_id, marked_by, date);
CREATE INDEX ON attendance_sessions (submitted_at) WHERE lat IS NOT NULL;

-- student_id is checked by the foreign key of attendance_bitmaps, where each entry has a row. A key of
-- its own would make deleting each student scan all entries.
CREATE TABLE attendance_entries (
    institution_id uuid NOT NULL,
    session_id uuid NOT NULL,
    student_id uuid NOT NULL,
    status text NOT NULL CHECK (status IN ('present', 'absent', 'late')),
    PRIMARY KEY (institution_id, session_id, student_id),
    FOREIGN KEY (institution_id, session_id) REFERENCES attendance_sessions ON DELETE CASCADE
);
CREATE INDEX ON attendance_entries (institution_id, session_id, student_id) WHERE status = 'absent';

-- changes is an array of {studentId, before, after}. before is null for a student who had no entry.
CREATE TABLE attendance_corrections (
    institution_id uuid NOT NULL,
    id uuid NOT NULL,
    session_id uuid NOT NULL,
    requested_by uuid NOT NULL,
    reason text NOT NULL,
    changes jsonb NOT NULL,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'applied', 'declined')),
    reviewer_id uuid,
    comment text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    decided_at timestamptz,
    PRIMARY KEY (institution_id, id),
    FOREIGN KEY (institution_id, session_id) REFERENCES attendance_sessions ON DELETE CASCADE,
    FOREIGN KEY (institution_id, requested_by) REFERENCES staff DEFERRABLE,
    FOREIGN KEY (institution_id, reviewer_id) REFERENCES staff DEFERRABLE
);
CREATE INDEX ON attendance_corrections (institution_id, created_at DESC, id DESC);
CREATE INDEX ON attendance_corrections (institution_id, session_id);

-- One row per accepted edit. An edit that changed nothing is stored too, so that repeating it is
-- recognized. edit_id is the client's editId, the session's id for a revised create, or the id of
-- an applied correction. version is the session's version after the edit.
CREATE TABLE attendance_edits (
    institution_id uuid NOT NULL,
    session_id uuid NOT NULL,
    edit_id uuid NOT NULL,
    revision integer NOT NULL,
    version integer NOT NULL,
    edited_by uuid NOT NULL,
    changes jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (institution_id, session_id, edit_id, revision),
    FOREIGN KEY (institution_id, session_id) REFERENCES attendance_sessions ON DELETE CASCADE,
    FOREIGN KEY (institution_id, edited_by) REFERENCES staff DEFERRABLE
);

-- list_roster returns the memberships that cover class_date.
CREATE FUNCTION list_roster(institution uuid, section uuid, class_date date) RETURNS SETOF section_memberships
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM section_memberships
    WHERE institution_id = institution AND section_id = section
        AND from_date <= class_date AND (until_date IS NULL OR until_date > class_date)
$$;

-- list_unmarked_classes returns the classes of class_date that have no session. A section with no
-- timetable has one row, with a null period and faculty_id, until any of its periods is marked.
-- A holiday and a section with no students have no classes.
-- +goose StatementBegin
CREATE FUNCTION list_unmarked_classes(institution uuid, class_date date)
RETURNS TABLE (section_id uuid, period integer, subject text, faculty_id uuid)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM (
        SELECT slots.section_id, slots.period, slots.subject, slots.faculty_id
        FROM timetable_slots AS slots
        WHERE institution_id = institution AND weekday = extract(isodow FROM class_date)::integer AND valid_from <= class_date
            AND (slots.section_id, slots.period) NOT IN (
                SELECT marked.section_id, marked.period FROM attendance_sessions AS marked
                WHERE institution_id = institution AND date = class_date)
        UNION ALL
        SELECT id, NULL, '', NULL FROM sections
        WHERE institution_id = institution
            AND NOT EXISTS (SELECT FROM timetable_slots AS slots WHERE institution_id = institution AND slots.section_id = sections.id OFFSET 0)
            AND NOT EXISTS (
                SELECT FROM attendance_sessions AS marked
                WHERE institution_id = institution AND marked.section_id = sections.id AND date = class_date)
    ) AS classes
    WHERE NOT EXISTS (SELECT FROM holidays WHERE institution_id = institution AND class_date BETWEEN from_date AND to_date)
        -- OFFSET 0 keeps the subquery an index probe that stops at its first row.
        AND EXISTS (SELECT FROM list_roster(institution, classes.section_id, class_date) OFFSET 0)
$$;
-- +goose StatementEnd
