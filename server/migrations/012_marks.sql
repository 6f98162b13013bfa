-- +goose Up
CREATE TABLE mark_records (
    institution_id uuid NOT NULL,
    id uuid NOT NULL,
    student_id uuid NOT NULL,
    -- The student's section and the academic year when the mark was entered.
    section_id uuid NOT NULL,
    academic_year text NOT NULL,
    term text NOT NULL,
    exam text NOT NULL,
    subject text NOT NULL,
    marks numeric(7, 2) NOT NULL,
    max_marks numeric(7, 2) NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (institution_id, id),
    CONSTRAINT marks_out_of_range CHECK (max_marks > 0 AND marks BETWEEN 0 AND max_marks),
    FOREIGN KEY (institution_id, student_id) REFERENCES students ON DELETE CASCADE,
    FOREIGN KEY (institution_id, section_id) REFERENCES sections DEFERRABLE,
    FOREIGN KEY (institution_id, academic_year) REFERENCES academic_years ON UPDATE CASCADE DEFERRABLE
);
CREATE UNIQUE INDEX mark_exists ON mark_records (institution_id, student_id, academic_year, lower(term), lower(exam), lower(subject));
CREATE INDEX ON mark_records (institution_id, section_id, academic_year);

-- A rollup of mark_records per section, exam and subject. Every write of marks rebuilds the rows of
-- its section and year in the same transaction.
CREATE TABLE exam_results (
    institution_id uuid NOT NULL,
    academic_year text NOT NULL,
    section_id uuid NOT NULL,
    term text NOT NULL,
    exam text NOT NULL,
    subject text NOT NULL,
    mark_count integer NOT NULL,
    total_marks numeric NOT NULL,
    total_max_marks numeric NOT NULL,
    highest_percentage double precision NOT NULL,
    lowest_percentage double precision NOT NULL,
    -- Marks below 40%, from 40%, from 60%, from 75% and from 90%.
    band_counts integer[] NOT NULL,
    first_entered_at timestamptz NOT NULL,
    PRIMARY KEY (institution_id, section_id, academic_year, term, exam, subject),
    FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE,
    FOREIGN KEY (institution_id, academic_year) REFERENCES academic_years ON UPDATE CASCADE ON DELETE CASCADE
);

CREATE FUNCTION compute_mark_percentage(marks numeric, max_marks numeric) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN compute_percentage((marks * 100)::bigint, (max_marks * 100)::bigint);
