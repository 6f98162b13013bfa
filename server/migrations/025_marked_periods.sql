-- +goose Up
CREATE INDEX ON timetable_slots (institution_id, weekday, section_id, period) INCLUDE (faculty_id, valid_from, subject);

-- A rollup of attendance_sessions, with one bit per period of a calendar year at get_attendance_bit_index.
-- The triggers below are its only writers; a session's section, date and period never change.
CREATE TABLE attendance_marked_periods (
    institution_id uuid NOT NULL,
    year_start date NOT NULL,
    section_id uuid NOT NULL,
    marked_bits bit(2928) NOT NULL,
    PRIMARY KEY (institution_id, section_id, year_start),
    FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE
) WITH (fillfactor = 80);

CREATE FUNCTION get_period_bit(session_date date, period integer) RETURNS bit(2928)
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN B'1'::bit(2928) >> get_attendance_bit_index(session_date, period);

-- +goose StatementBegin
CREATE FUNCTION set_marked_periods() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO attendance_marked_periods AS stored (institution_id, section_id, year_start, marked_bits)
    SELECT institution_id, section_id, get_year_start(date), bit_or(get_period_bit(date, period))
    FROM inserted_sessions GROUP BY 1, 2, 3
    ON CONFLICT (institution_id, section_id, year_start) DO UPDATE SET marked_bits = stored.marked_bits | excluded.marked_bits;
    RETURN NULL;
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION clear_marked_periods() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE attendance_marked_periods AS stored SET marked_bits = marked_bits & ~deleted_bits
    FROM (
        SELECT institution_id, section_id, get_year_start(date) AS year_start, bit_or(get_period_bit(date, period)) AS deleted_bits
        FROM deleted_sessions
        -- The join skips an institution that is being deleted.
        JOIN institutions ON institutions.id = institution_id
        GROUP BY 1, 2, 3
    ) AS deleted
    WHERE (stored.institution_id, stored.section_id, stored.year_start) = (deleted.institution_id, deleted.section_id, deleted.year_start);
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER set_inserted_periods AFTER INSERT ON attendance_sessions
REFERENCING NEW TABLE AS inserted_sessions FOR EACH STATEMENT EXECUTE FUNCTION set_marked_periods();
CREATE TRIGGER clear_deleted_periods AFTER DELETE ON attendance_sessions
REFERENCING OLD TABLE AS deleted_sessions FOR EACH STATEMENT EXECUTE FUNCTION clear_marked_periods();

INSERT INTO attendance_marked_periods (institution_id, section_id, year_start, marked_bits)
SELECT institution_id, section_id, get_year_start(date), bit_or(get_period_bit(date, period))
FROM attendance_sessions GROUP BY 1, 2, 3;
ANALYZE attendance_marked_periods;

-- list_unmarked_classes returns the classes of class_date that have no session. A section with no
-- timetable has one row, with a null period and faculty_id, until any of its periods is marked.
-- A holiday and a section with no students have no classes.
-- OFFSET 0 keeps each subquery one index probe per section, with or without statistics.
-- +goose StatementBegin
CREATE OR REPLACE FUNCTION list_unmarked_classes(institution uuid, class_date date)
RETURNS TABLE (section_id uuid, period integer, subject text, faculty_id uuid)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT sections.id, slots.period, coalesce(slots.subject, ''), slots.faculty_id
    FROM sections
    LEFT JOIN LATERAL (
        SELECT substring(marked_bits FROM get_attendance_bit_index(class_date, 1) + 1 FOR 8) AS day_bits FROM attendance_marked_periods
        WHERE (institution_id, section_id, year_start) = (institution, sections.id, get_year_start(class_date)) OFFSET 0
    ) AS marked ON true
    LEFT JOIN LATERAL (
        SELECT period, subject, faculty_id FROM timetable_slots
        WHERE (institution_id, weekday, section_id) = (institution, extract(isodow FROM class_date)::integer, sections.id)
            AND valid_from <= class_date OFFSET 0
    ) AS slots ON true
    WHERE sections.institution_id = institution
        AND NOT EXISTS (SELECT FROM holidays WHERE institution_id = institution AND class_date BETWEEN from_date AND to_date)
        AND EXISTS (SELECT FROM list_roster(institution, sections.id, class_date) OFFSET 0)
        AND CASE
            WHEN slots.period IS NOT NULL THEN coalesce(get_bit(day_bits, slots.period - 1), 0) = 0
            ELSE coalesce(bit_count(day_bits), 0) = 0
                AND NOT EXISTS (SELECT FROM timetable_slots WHERE institution_id = institution AND section_id = sections.id OFFSET 0)
        END
$$;
-- +goose StatementEnd
