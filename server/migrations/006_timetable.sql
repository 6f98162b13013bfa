-- +goose Up
CREATE TABLE period_times (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    period integer NOT NULL CHECK (period BETWEEN 1 AND 8),
    start_time time NOT NULL,
    end_time time NOT NULL,
    PRIMARY KEY (institution_id, period),
    CONSTRAINT period_times_reversed CHECK (start_time < end_time)
);

-- weekday is the ISO day of the week: 1 is Monday. valid_from is the date the slot was scheduled;
-- no class is expected in the slot before it.
CREATE TABLE timetable_slots (
    institution_id uuid NOT NULL,
    section_id uuid NOT NULL,
    weekday integer NOT NULL CHECK (weekday BETWEEN 1 AND 7),
    period integer NOT NULL CHECK (period BETWEEN 1 AND 8),
    subject text NOT NULL,
    faculty_id uuid NOT NULL,
    valid_from date NOT NULL,
    PRIMARY KEY (institution_id, section_id, weekday, period),
    CONSTRAINT faculty_clash UNIQUE (institution_id, faculty_id, weekday, period),
    FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE,
    -- Deferred, so that deleting a section can cascade to its faculty and its slots in either order.
    FOREIGN KEY (institution_id, section_id, faculty_id) REFERENCES section_faculty DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE holidays (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    id uuid NOT NULL,
    name text NOT NULL,
    from_date date NOT NULL,
    to_date date NOT NULL,
    PRIMARY KEY (institution_id, id),
    CONSTRAINT holiday_dates_reversed CHECK (from_date <= to_date),
    CONSTRAINT holiday_too_long CHECK (to_date - from_date < 366)
);
