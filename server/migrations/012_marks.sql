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
