-- +goose Up
-- No entry may be written between the backfill and the creation of the triggers.
LOCK TABLE attendance_entries IN ACCESS EXCLUSIVE MODE;

-- A rollup of the absent attendance_entries, so that a date's absentees are one range of an index.
-- toggle_absences is its only writer.
CREATE TABLE attendance_absences (
    institution_id uuid NOT NULL,
    date date NOT NULL,
    student_id uuid NOT NULL,
    section_id uuid NOT NULL,
    -- 1 << period for each period missed. It is 0 when all of them were corrected.
    period_bits integer NOT NULL
) WITH (fillfactor = 90);

INSERT INTO attendance_absences
SELECT entries.institution_id, date, student_id, section_id, bit_or(1 << period)
FROM attendance_entries AS entries
JOIN attendance_sessions AS sessions ON (sessions.institution_id, sessions.id) = (entries.institution_id, session_id)
WHERE status = 'absent' GROUP BY 1, 2, 3, 4 ORDER BY 1, 2;

ALTER TABLE attendance_absences
    ADD PRIMARY KEY (institution_id, date, student_id, section_id),
    ADD FOREIGN KEY (institution_id) REFERENCES institutions ON DELETE CASCADE;
ANALYZE attendance_absences;

DROP INDEX attendance_entries_institution_id_session_id_student_id_idx;

-- Adding and subtracting are both an exclusive or, because a student has at most one entry per section,
-- date and period. Triggers fire in the order of their names, so roll_up_entries holds the section's lock.
-- +goose StatementBegin
CREATE FUNCTION toggle_absences() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO attendance_absences AS stored (institution_id, date, student_id, section_id, period_bits)
    SELECT entries.institution_id, date, student_id, section_id, bit_or(1 << period)
    FROM changed_entries AS entries
    JOIN attendance_sessions AS sessions ON (sessions.institution_id, sessions.id) = (entries.institution_id, session_id)
    WHERE status = 'absent' GROUP BY 1, 2, 3, 4
    ON CONFLICT (institution_id, date, student_id, section_id) DO UPDATE SET period_bits = stored.period_bits # excluded.period_bits;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER toggle_inserted_absences AFTER INSERT ON attendance_entries
REFERENCING NEW TABLE AS changed_entries FOR EACH STATEMENT EXECUTE FUNCTION toggle_absences();
CREATE TRIGGER toggle_new_absences AFTER UPDATE ON attendance_entries
REFERENCING NEW TABLE AS changed_entries FOR EACH STATEMENT EXECUTE FUNCTION toggle_absences();
CREATE TRIGGER toggle_old_absences AFTER UPDATE ON attendance_entries
REFERENCING OLD TABLE AS changed_entries FOR EACH STATEMENT EXECUTE FUNCTION toggle_absences();
CREATE TRIGGER toggle_deleted_absences AFTER DELETE ON attendance_entries
REFERENCING OLD TABLE AS changed_entries FOR EACH STATEMENT EXECUTE FUNCTION toggle_absences();
