-- +goose Up
-- A section outlasts the academic year: students move between sections, the sections stay.
CREATE TABLE sections (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    id uuid NOT NULL,
    department_id uuid NOT NULL,
    course text NOT NULL,
    year integer NOT NULL CHECK (year BETWEEN 1 AND 5),
    name text NOT NULL,
    label text GENERATED ALWAYS AS (course || ' ' || year::text || ' ' || name) STORED,
    version integer NOT NULL DEFAULT 1,
    timetable_version integer NOT NULL DEFAULT 1,
    PRIMARY KEY (institution_id, id),
    FOREIGN KEY (institution_id, department_id) REFERENCES departments DEFERRABLE
);
CREATE UNIQUE INDEX section_name_taken ON sections (institution_id, lower(course), year, lower(name));

CREATE TABLE section_faculty (
    institution_id uuid NOT NULL,
    section_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    PRIMARY KEY (institution_id, section_id, staff_id),
    FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE,
    FOREIGN KEY (institution_id, staff_id) REFERENCES staff ON DELETE CASCADE
);
CREATE INDEX ON section_faculty (institution_id, staff_id);

-- One row per academic year that a rollover started. A repeated request returns the stored result.
CREATE TABLE rollovers (
    institution_id uuid NOT NULL,
    academic_year text NOT NULL,
    from_academic_year text NOT NULL,
    result jsonb NOT NULL,
    PRIMARY KEY (institution_id, academic_year),
    FOREIGN KEY (institution_id, academic_year) REFERENCES academic_years ON UPDATE CASCADE ON DELETE CASCADE,
    FOREIGN KEY (institution_id, from_academic_year) REFERENCES academic_years ON UPDATE CASCADE ON DELETE CASCADE
);
