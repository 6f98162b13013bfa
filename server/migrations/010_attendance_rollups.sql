-- +goose Up
-- Rollups of attendance_entries. The triggers below are their only writers.

-- One bit per period of a calendar year: bit (date - year_start) * 8 + period - 1. A date range is a
-- contiguous run of bits, so a student's counts for any range need no entry rows.
CREATE TABLE attendance_bitmaps (
    institution_id uuid NOT NULL,
    student_id uuid NOT NULL,
    section_id uuid NOT NULL,
    year_start date NOT NULL,
    entry_bits bit(2928) NOT NULL,
    -- Set for the statuses present and late.
    attended_bits bit(2928) NOT NULL,
    PRIMARY KEY (institution_id, student_id, year_start, section_id),
    FOREIGN KEY (institution_id, student_id) REFERENCES students DEFERRABLE,
    FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE
) WITH (fillfactor = 70);
CREATE INDEX ON attendance_bitmaps (institution_id, section_id, year_start);

CREATE TABLE attendance_day_totals (
    institution_id uuid NOT NULL,
    section_id uuid NOT NULL,
    date date NOT NULL,
    entry_count integer NOT NULL,
    attended_count integer NOT NULL,
    PRIMARY KEY (institution_id, date, section_id),
    FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE
);
CREATE INDEX ON attendance_day_totals (institution_id, section_id, date);

CREATE FUNCTION get_year_start(value date) RETURNS date
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN date_trunc('year', value::timestamp)::date;

CREATE FUNCTION get_attendance_bit_index(session_date date, period integer) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (session_date - get_year_start(session_date)) * 8 + period - 1;

-- count_attendance_bits counts the set bits from from_date to to_date. Either can lie outside the year.
CREATE FUNCTION count_attendance_bits(bits bit, year_start date, from_date date, to_date date) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN bit_count(substring(bits FROM (from_date - year_start) * 8 + 1 FOR greatest(to_date - from_date + 1, 0) * 8))::integer;

-- compute_percentage rounds half up to one decimal, in integer arithmetic. It is NULL when total is 0.
CREATE FUNCTION compute_percentage(part bigint, total bigint) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ((part * 2000 + total) / nullif(total * 2, 0))::double precision / 10;

-- count_classes_needed is the number of consecutive classes to attend to reach target percent. It is 0
-- when the rounded percentage is not below target, and NULL when a target of 100 has been missed.
CREATE FUNCTION count_classes_needed(attended_count bigint, entry_count bigint, target integer) RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
    WHEN compute_percentage(attended_count, entry_count) < target
    THEN ceil((target * entry_count - 100 * attended_count)::numeric / nullif(100 - target, 0))::bigint
    ELSE 0
END;

-- PL/pgSQL keeps the plan between queries; an SQL function with an aggregate is planned in each one.
-- +goose StatementBegin
CREATE FUNCTION get_attendance_percentage(institution_id uuid, student_id uuid, from_date date, to_date date)
RETURNS double precision LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
    RETURN (
        SELECT compute_percentage(
            sum(count_attendance_bits(attended_bits, year_start, from_date, to_date)),
            sum(count_attendance_bits(entry_bits, year_start, from_date, to_date)))
        FROM attendance_bitmaps AS bitmaps
        WHERE bitmaps.institution_id = get_attendance_percentage.institution_id
            AND bitmaps.student_id = get_attendance_percentage.student_id
    );
END $$;
-- +goose StatementEnd

-- roll_up_entries adds (argument 1) or subtracts (argument -1) the rows of changed_entries. For a
-- bitmap both are an exclusive or, because a student has at most one entry per section, date and period.
-- +goose StatementBegin
CREATE FUNCTION roll_up_entries() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    direction constant integer := TG_ARGV[0];
    first_bit constant bit(2928) := B'1'::bit(2928);
    no_bits constant bit(2928) := B'0'::bit(2928);
BEGIN
    -- Every rollup row belongs to one section, so writers that hold its lock cannot deadlock on rows.
    PERFORM pg_advisory_xact_lock(uuid_hash_extended(section_id, 1))
    FROM (
        SELECT DISTINCT sessions.section_id
        FROM (SELECT DISTINCT institution_id, session_id AS id FROM changed_entries) AS changed_sessions
        JOIN attendance_sessions AS sessions USING (institution_id, id)
        ORDER BY sessions.section_id
    ) AS changed_sections;

    INSERT INTO attendance_day_totals AS stored (institution_id, section_id, date, entry_count, attended_count)
    SELECT institution_id, section_id, date, direction * sum(entry_count), direction * sum(attended_count)
    FROM (
        SELECT institution_id, session_id AS id, count(*) AS entry_count, count(*) FILTER (WHERE status <> 'absent') AS attended_count
        FROM changed_entries GROUP BY institution_id, session_id
    ) AS changed_sessions
    JOIN attendance_sessions USING (institution_id, id)
    GROUP BY institution_id, date, section_id
    ON CONFLICT (institution_id, date, section_id) DO UPDATE
    SET entry_count = stored.entry_count + excluded.entry_count, attended_count = stored.attended_count + excluded.attended_count;

    INSERT INTO attendance_bitmaps AS stored (institution_id, student_id, section_id, year_start, entry_bits, attended_bits)
    SELECT entries.institution_id, student_id, section_id, get_year_start(date),
        bit_or(first_bit >> get_attendance_bit_index(date, period)),
        coalesce(bit_or(first_bit >> get_attendance_bit_index(date, period)) FILTER (WHERE status <> 'absent'), no_bits)
    FROM changed_entries AS entries
    JOIN attendance_sessions AS sessions ON (sessions.institution_id, sessions.id) = (entries.institution_id, entries.session_id)
    GROUP BY entries.institution_id, section_id, get_year_start(date), student_id
    ON CONFLICT (institution_id, student_id, year_start, section_id) DO UPDATE
    SET entry_bits = stored.entry_bits # excluded.entry_bits, attended_bits = stored.attended_bits # excluded.attended_bits;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER add_inserted_entries AFTER INSERT ON attendance_entries
REFERENCING NEW TABLE AS changed_entries FOR EACH STATEMENT EXECUTE FUNCTION roll_up_entries(1);
CREATE TRIGGER add_updated_entries AFTER UPDATE ON attendance_entries
REFERENCING NEW TABLE AS changed_entries FOR EACH STATEMENT EXECUTE FUNCTION roll_up_entries(1);
CREATE TRIGGER subtract_updated_entries AFTER UPDATE ON attendance_entries
REFERENCING OLD TABLE AS changed_entries FOR EACH STATEMENT EXECUTE FUNCTION roll_up_entries('-1');
CREATE TRIGGER subtract_deleted_entries AFTER DELETE ON attendance_entries
REFERENCING OLD TABLE AS changed_entries FOR EACH STATEMENT EXECUTE FUNCTION roll_up_entries('-1');

-- roll_up_entries reads the entries' session, so they are deleted while it still exists. When the
-- institution is deleted, its rollups cascade and nothing needs subtracting.
-- +goose StatementBegin
CREATE FUNCTION delete_session_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM institutions WHERE id = OLD.institution_id) THEN
        DELETE FROM attendance_entries WHERE institution_id = OLD.institution_id AND session_id = OLD.id;
    END IF;
    RETURN OLD;
END $$;
-- +goose StatementEnd

CREATE TRIGGER delete_entries_first BEFORE DELETE ON attendance_sessions
FOR EACH ROW EXECUTE FUNCTION delete_session_entries();

-- +goose StatementBegin
CREATE FUNCTION refuse_session_move() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'section_id, date and period of attendance session % are immutable: the rollups are keyed by them', OLD.id;
END $$;
-- +goose StatementEnd

CREATE TRIGGER keep_session_slot BEFORE UPDATE OF section_id, date, period ON attendance_sessions
FOR EACH ROW WHEN ((OLD.section_id, OLD.date, OLD.period) <> (NEW.section_id, NEW.date, NEW.period))
EXECUTE FUNCTION refuse_session_move();
