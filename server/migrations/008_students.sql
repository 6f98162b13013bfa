-- +goose Up
CREATE TABLE students (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    id uuid NOT NULL,
    admission_no text NOT NULL,
    name text NOT NULL,
    dob date,
    gender text NOT NULL DEFAULT '',
    phone text NOT NULL DEFAULT '',
    email text NOT NULL DEFAULT '',
    address text NOT NULL DEFAULT '',
    guardian_name text NOT NULL DEFAULT '',
    guardian_phone text NOT NULL DEFAULT '',
    -- The section of the student's latest membership.
    section_id uuid NOT NULL,
    admission_date date NOT NULL,
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'withdrawn', 'graduated')),
    enquiry_id uuid,
    erased_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    sort_name text COLLATE "C" GENERATED ALWAYS AS (normalize_text(name)) STORED,
    search_text text GENERATED ALWAYS AS (
        ' ' || normalize_text(name || ' ' || admission_no) || ' ' || extract_digits(admission_no)
        || ' ' || extract_digits(phone) || ' ' || extract_digits(guardian_phone)
    ) STORED,
    PRIMARY KEY (institution_id, id),
    CONSTRAINT admission_no_taken UNIQUE (institution_id, admission_no),
    FOREIGN KEY (institution_id, section_id) REFERENCES sections DEFERRABLE,
    FOREIGN KEY (institution_id, enquiry_id) REFERENCES enquiries DEFERRABLE
);
CREATE INDEX ON students (institution_id, sort_name, id);
CREATE INDEX ON students (institution_id, status, sort_name, id);
CREATE INDEX ON students (institution_id, section_id, status);
CREATE INDEX ON students (institution_id, admission_date, id);
-- The last ten digits identify a phone with or without its country code or trunk prefix.
CREATE INDEX ON students (institution_id, right(extract_digits(phone), 10));
CREATE INDEX ON students USING gin (institution_id, search_text gin_trgm_ops);
CREATE UNIQUE INDEX enquiry_closed ON students (institution_id, enquiry_id) WHERE enquiry_id IS NOT NULL;

ALTER TABLE enquiries ADD FOREIGN KEY (institution_id, student_id) REFERENCES students DEFERRABLE;

-- A student is in section_id from from_date up to, but not including, until_date.
CREATE TABLE section_memberships (
    institution_id uuid NOT NULL,
    student_id uuid NOT NULL,
    section_id uuid NOT NULL,
    from_date date NOT NULL,
    until_date date,
    PRIMARY KEY (institution_id, student_id, from_date),
    FOREIGN KEY (institution_id, student_id) REFERENCES students ON DELETE CASCADE,
    FOREIGN KEY (institution_id, section_id) REFERENCES sections DEFERRABLE,
    CONSTRAINT membership_dates_reversed CHECK (from_date <= until_date),
    CONSTRAINT membership_overlap EXCLUDE USING gist (student_id WITH =, institution_id WITH =, daterange(from_date, until_date) WITH &&)
);
CREATE INDEX ON section_memberships (institution_id, section_id, from_date) INCLUDE (until_date, student_id);
