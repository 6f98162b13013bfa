-- +goose Up
CREATE TABLE institutions (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    academic_year text NOT NULL,
    time_zone text NOT NULL,
    currency text NOT NULL,
    number_locale text NOT NULL DEFAULT 'en-US',
    attendance_target integer NOT NULL DEFAULT 75 CHECK (attendance_target BETWEEN 1 AND 100),
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL
);

CREATE TABLE academic_years (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    name text NOT NULL,
    start_date date NOT NULL,
    end_date date NOT NULL,
    PRIMARY KEY (institution_id, name),
    CONSTRAINT academic_year_dates_reversed CHECK (start_date < end_date),
    CONSTRAINT academic_year_overlap EXCLUDE USING gist (institution_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
);

ALTER TABLE institutions ADD FOREIGN KEY (id, academic_year) REFERENCES academic_years (institution_id, name)
    ON UPDATE CASCADE DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE departments (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    id uuid NOT NULL,
    name text NOT NULL,
    PRIMARY KEY (institution_id, id)
);
CREATE UNIQUE INDEX department_name_taken ON departments (institution_id, lower(name));

-- Gapless counters for admission and receipt numbers. The row lock is held until commit.
CREATE TABLE number_sequences (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('admission', 'receipt')),
    year integer NOT NULL,
    last_value integer NOT NULL,
    PRIMARY KEY (institution_id, kind, year)
);
