-- +goose Up
CREATE TABLE leave_requests (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    id uuid NOT NULL,
    staff_id uuid NOT NULL,
    type text NOT NULL CHECK (type IN ('casual', 'sick', 'unpaid')),
    from_date date NOT NULL,
    to_date date NOT NULL,
    half_day boolean NOT NULL DEFAULT false,
    days numeric(4, 1) NOT NULL CHECK (days > 0),
    reason text NOT NULL,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
    reviewer_id uuid,
    comment text NOT NULL DEFAULT '',
    decided_at timestamptz,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (institution_id, id),
    FOREIGN KEY (institution_id, staff_id) REFERENCES staff DEFERRABLE,
    FOREIGN KEY (institution_id, reviewer_id) REFERENCES staff DEFERRABLE,
    CHECK (from_date <= to_date AND (NOT half_day OR from_date = to_date)),
    CONSTRAINT leave_overlap EXCLUDE USING gist (staff_id WITH =, institution_id WITH =, daterange(from_date, to_date, '[]') WITH &&)
        WHERE (status IN ('pending', 'approved'))
);
CREATE INDEX ON leave_requests (institution_id, status, from_date);
CREATE INDEX ON leave_requests (institution_id, staff_id, from_date);
CREATE INDEX ON leave_requests (institution_id, from_date, id);
CREATE INDEX ON leave_requests (institution_id, to_date) WHERE status IN ('pending', 'approved');
CREATE INDEX ON leave_requests (institution_id, reviewer_id);

-- The days that an approved paid request deducts from each calendar year's allowance.
CREATE TABLE leave_charges (
    institution_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    year integer NOT NULL,
    leave_request_id uuid NOT NULL,
    days numeric(3, 1) NOT NULL CHECK (days > 0),
    PRIMARY KEY (institution_id, staff_id, year, leave_request_id),
    FOREIGN KEY (institution_id, leave_request_id) REFERENCES leave_requests ON DELETE CASCADE
);
CREATE INDEX ON leave_charges (institution_id, leave_request_id);

-- get_leave_allowance returns the paid days that each member has in a calendar year.
CREATE FUNCTION get_leave_allowance() RETURNS numeric
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 12;

-- get_leave_balance returns what is left of the allowance of a calendar year.
CREATE FUNCTION get_leave_balance(institution uuid, member uuid, calendar_year integer) RETURNS numeric
LANGUAGE sql STABLE PARALLEL SAFE
RETURN get_leave_allowance() - (
    SELECT coalesce(sum(days), 0) FROM leave_charges
    WHERE institution_id = institution AND staff_id = member AND year = calendar_year
);

-- count_leave_days returns the weekdays from first_date to last_date inclusive, halved for a half day.
CREATE FUNCTION count_leave_days(first_date date, last_date date, half_day boolean) RETURNS numeric
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
    SELECT count(*) * CASE WHEN half_day THEN 0.5 ELSE 1 END
    FROM generate_series(0, last_date - first_date) AS day_offset
    WHERE extract(isodow FROM first_date + day_offset) <= 5
);

-- split_leave_days returns a request's days in each calendar year that has any.
-- +goose StatementBegin
CREATE FUNCTION split_leave_days(first_date date, last_date date, half_day boolean) RETURNS TABLE (year integer, days numeric)
LANGUAGE sql IMMUTABLE PARALLEL SAFE ROWS 2
BEGIN ATOMIC
    SELECT calendar_year, day_count
    FROM generate_series(extract(year FROM first_date)::integer, extract(year FROM last_date)::integer) AS calendar_year,
        count_leave_days(greatest(first_date, make_date(calendar_year, 1, 1)), least(last_date, make_date(calendar_year, 12, 31)), half_day) AS day_count
    WHERE day_count > 0;
END;
-- +goose StatementEnd

-- list_worksheet_statuses gives each member's status for a day. A worksheet is expected from Monday to
-- Friday and on the weekend days that the member teaches, except on holidays and full days of leave.
-- +goose StatementBegin
CREATE FUNCTION list_worksheet_statuses(institution uuid, day date)
RETURNS TABLE (staff_id uuid, status text, worksheet_id uuid, total_hours numeric)
LANGUAGE sql STABLE PARALLEL SAFE
BEGIN ATOMIC
    SELECT staff.id, CASE
        WHEN worksheets.id IS NOT NULL THEN 'submitted'
        WHEN EXISTS (SELECT FROM holidays WHERE institution_id = institution AND day BETWEEN from_date AND to_date) THEN 'day_off'
        WHEN extract(isodow FROM day) > 5 AND staff.id NOT IN (
            SELECT faculty_id FROM timetable_slots WHERE institution_id = institution AND weekday = extract(isodow FROM day) AND valid_from <= day
        ) THEN 'day_off'
        WHEN staff.id IN (
            SELECT staff_id FROM leave_requests
            WHERE institution_id = institution AND status = 'approved' AND NOT half_day AND day BETWEEN from_date AND to_date
        ) THEN 'on_leave'
        ELSE 'missing'
    END, worksheets.id, worksheets.total_hours
    FROM staff LEFT JOIN worksheets ON (worksheets.institution_id, worksheets.staff_id, date) = (institution, staff.id, day)
    WHERE staff.institution_id = institution AND (NOT invitation_pending OR worksheets.id IS NOT NULL);
END;
-- +goose StatementEnd
