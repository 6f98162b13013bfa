-- +goose Up
-- One bitmap row per student and section replaces one per calendar year, so that no date range reads two.
ALTER TABLE attendance_bitmaps RENAME TO yearly_bitmaps;
ALTER INDEX attendance_bitmaps_pkey RENAME TO yearly_bitmaps_pkey;

-- One bit per period from bits_from up to, but not including, bits_until: bit (date - bits_from) * 8 + period - 1.
-- The span grows by whole months, so most updates change no indexed column. A submit updates all
-- rows of a page, and the fillfactor leaves room for their new versions.
CREATE TABLE attendance_bitmaps (
    institution_id uuid NOT NULL,
    student_id uuid NOT NULL,
    section_id uuid NOT NULL,
    bits_from date NOT NULL,
    bits_until date NOT NULL,
    entry_bits bit varying NOT NULL,
    -- Set for the statuses present and late.
    attended_bits bit varying NOT NULL,
    PRIMARY KEY (institution_id, student_id, section_id)
) WITH (fillfactor = 50);
CREATE INDEX ON attendance_bitmaps (institution_id, section_id, bits_until);

CREATE FUNCTION get_month_start(value date, month_offset integer) RETURNS date
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (date_trunc('month', value::timestamp) + make_interval(months => month_offset))::date;

-- pad_attendance_bits pads bits, which start at bits_from, with zeros to span span_from up to span_until.
-- "bit" is the cast to bit(n); as a function it takes a computed length.
CREATE FUNCTION pad_attendance_bits(bits bit, bits_from date, span_from date, span_until date) RETURNS bit
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN "bit"(bits, (span_until - span_from) * 8, true) >> (bits_from - span_from) * 8;

INSERT INTO attendance_bitmaps
SELECT institution_id, student_id, section_id, bits_from, bits_until,
    bit_or(pad_attendance_bits(substring(entry_bits FROM (bits_from - year_start) * 8 + 1), greatest(year_start, bits_from), bits_from, bits_until)),
    bit_or(pad_attendance_bits(substring(attended_bits FROM (bits_from - year_start) * 8 + 1), greatest(year_start, bits_from), bits_from, bits_until))
FROM yearly_bitmaps JOIN (
    SELECT institution_id, section_id, get_month_start(min(date), 0) AS bits_from, get_month_start(max(date), 1) AS bits_until
    FROM attendance_day_totals GROUP BY institution_id, section_id
) AS section_spans USING (institution_id, section_id)
GROUP BY institution_id, section_id, student_id, bits_from, bits_until
ORDER BY institution_id, section_id, student_id;

DROP TABLE yearly_bitmaps;
ALTER TABLE attendance_bitmaps
    ADD FOREIGN KEY (institution_id, student_id) REFERENCES students DEFERRABLE,
    ADD FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE;
ANALYZE attendance_bitmaps;

-- It returns a set of one row, because the planner inlines an aggregate only from a set-returning function.
DROP FUNCTION get_attendance_percentage;
CREATE FUNCTION get_attendance_percentage(institution uuid, student uuid, from_date date, to_date date) RETURNS SETOF double precision
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT compute_percentage(
        sum(count_attendance_bits(attended_bits, bits_from, from_date, to_date)),
        sum(count_attendance_bits(entry_bits, bits_from, from_date, to_date)))
    FROM attendance_bitmaps WHERE institution_id = institution AND student_id = student
$$;

-- roll_up_entries adds (argument 1) or subtracts (argument -1) the rows of changed_entries. For a
-- bitmap both are an exclusive or, because a student has at most one entry per section, date and period.
-- +goose StatementBegin
CREATE OR REPLACE FUNCTION roll_up_entries() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    direction constant integer := TG_ARGV[0];
    changed_day record;
    changed_from date;
    changed_until date;
BEGIN
    FOR changed_day IN
        SELECT institution_id, section_id, date, sum(entry_count) AS entry_count, sum(attended_count) AS attended_count
        FROM (
            SELECT institution_id, session_id AS id, count(*) AS entry_count, count(*) FILTER (WHERE status <> 'absent') AS attended_count
            FROM changed_entries GROUP BY institution_id, session_id
        ) AS changed_sessions
        JOIN attendance_sessions USING (institution_id, id)
        GROUP BY institution_id, section_id, date ORDER BY section_id
    LOOP
        -- Every rollup row belongs to one section, so writers that hold its lock cannot deadlock on rows.
        PERFORM pg_advisory_xact_lock(uuid_hash_extended(changed_day.section_id, 1));
        INSERT INTO attendance_day_totals AS stored (institution_id, section_id, date, entry_count, attended_count)
        VALUES (changed_day.institution_id, changed_day.section_id, changed_day.date,
            direction * changed_day.entry_count, direction * changed_day.attended_count)
        ON CONFLICT (institution_id, date, section_id) DO UPDATE
        SET entry_count = stored.entry_count + excluded.entry_count, attended_count = stored.attended_count + excluded.attended_count;
        changed_from := least(changed_from, get_month_start(changed_day.date, 0));
        changed_until := greatest(changed_until, get_month_start(changed_day.date, 1));
    END LOOP;
    IF NOT FOUND THEN
        RETURN NULL;
    END IF;

    INSERT INTO attendance_bitmaps AS stored (institution_id, student_id, section_id, bits_from, bits_until, entry_bits, attended_bits)
    SELECT entries.institution_id, student_id, section_id, changed_from, changed_until,
        bit_or(pad_attendance_bits(B'1', date, changed_from, changed_until) >> period - 1),
        bit_or(pad_attendance_bits(CASE status WHEN 'absent' THEN B'0' ELSE B'1' END, date, changed_from, changed_until) >> period - 1)
    FROM changed_entries AS entries
    JOIN attendance_sessions AS sessions ON (sessions.institution_id, sessions.id) = (entries.institution_id, entries.session_id)
    GROUP BY entries.institution_id, section_id, student_id
    ON CONFLICT (institution_id, student_id, section_id) DO UPDATE
    SET (bits_from, bits_until, entry_bits, attended_bits) = (
        SELECT span_from, span_until,
            pad_attendance_bits(stored.entry_bits, stored.bits_from, span_from, span_until)
                # pad_attendance_bits(excluded.entry_bits, changed_from, span_from, span_until),
            pad_attendance_bits(stored.attended_bits, stored.bits_from, span_from, span_until)
                # pad_attendance_bits(excluded.attended_bits, changed_from, span_from, span_until)
        FROM (VALUES (least(stored.bits_from, changed_from), greatest(stored.bits_until, changed_until))) AS span (span_from, span_until));
    RETURN NULL;
END $$;
-- +goose StatementEnd
