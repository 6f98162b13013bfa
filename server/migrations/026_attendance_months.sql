-- +goose Up
-- One month of a section's attendance_bitmaps in one row, for reports on all students: PostgreSQL
-- takes longer to group 5,000 rows than the server takes to count 200 of these.
-- The storage parameters keep a usual row uncompressed and leave room for its next version.
CREATE TABLE attendance_months (
    institution_id uuid NOT NULL,
    section_id uuid NOT NULL,
    month_start date NOT NULL,
    -- 16 bytes per student. The other columns list the students in the same order.
    student_ids bytea NOT NULL,
    -- Per student, one byte for each day of the month, with one bit per period.
    entry_days bytea NOT NULL,
    attended_days bytea NOT NULL,
    -- Per student, one byte with the month's count, which is at most 31 × 8.
    entry_totals bytea NOT NULL,
    attended_totals bytea NOT NULL,
    PRIMARY KEY (institution_id, month_start, section_id),
    FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE
) WITH (toast_tuple_target = 8160, fillfactor = 50);

-- The binary form of a bit string is a length of four bytes and then the bits.
CREATE FUNCTION slice_attendance_bytes(bits bit varying, bits_from date, slice_from date, slice_until date) RETURNS bytea
LANGUAGE sql STABLE PARALLEL SAFE
RETURN substring(varbit_send(substring(bits FROM (slice_from - bits_from) * 8 + 1 FOR (slice_until - slice_from) * 8)) FROM 5);

-- pack_attendance_month is the only writer of attendance_months. Its caller holds the section's lock.
-- +goose StatementBegin
CREATE FUNCTION pack_attendance_month(institution uuid, section uuid, month_from date) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    month_until constant date := get_month_start(month_from, 1);
BEGIN
    INSERT INTO attendance_months (institution_id, section_id, month_start, student_ids, entry_days, attended_days, entry_totals, attended_totals)
    SELECT institution, section, month_from, string_agg(uuid_send(student_id), ''), string_agg(entry_days, ''), string_agg(attended_days, ''),
        string_agg(set_byte('\x00', 0, bit_count(entry_days)::integer), ''), string_agg(set_byte('\x00', 0, bit_count(attended_days)::integer), '')
    FROM (
        SELECT student_id, slice_attendance_bytes(entry_bits, bits_from, month_from, month_until) AS entry_days,
            slice_attendance_bytes(attended_bits, bits_from, month_from, month_until) AS attended_days
        FROM attendance_bitmaps
        WHERE institution_id = institution AND section_id = section AND bits_from <= month_from AND bits_until > month_from
        ORDER BY student_id
    ) AS students
    HAVING count(*) > 0
    ON CONFLICT (institution_id, month_start, section_id) DO UPDATE
    SET student_ids = excluded.student_ids, entry_days = excluded.entry_days, attended_days = excluded.attended_days,
        entry_totals = excluded.entry_totals, attended_totals = excluded.attended_totals;
END $$;
-- +goose StatementEnd

SELECT pack_attendance_month(institution_id, section_id, month_start)
FROM (SELECT DISTINCT institution_id, get_month_start(date, 0) AS month_start, section_id FROM attendance_day_totals) AS marked_months;

-- roll_up_entries adds (argument 1) or subtracts (argument -1) the rows of changed_entries. For a
-- bitmap both are an exclusive or, because a student has at most one entry per section, date and period.
-- +goose StatementBegin
CREATE OR REPLACE FUNCTION roll_up_entries() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    direction constant integer := TG_ARGV[0];
    changed_day attendance_day_totals;
    changed_days attendance_day_totals[];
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
        changed_days := changed_days || changed_day;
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

    PERFORM pack_attendance_month(institution_id, section_id, month_start)
    FROM (SELECT DISTINCT institution_id, get_month_start(date, 0) AS month_start, section_id FROM unnest(changed_days)) AS changed_months;
    RETURN NULL;
END $$;
-- +goose StatementEnd
