-- +goose Up
CREATE TABLE section_fees (
    institution_id uuid NOT NULL,
    academic_year text NOT NULL,
    section_id uuid NOT NULL,
    amount numeric(12, 2) NOT NULL CHECK (amount >= 0),
    PRIMARY KEY (institution_id, academic_year, section_id),
    FOREIGN KEY (institution_id, academic_year) REFERENCES academic_years ON UPDATE CASCADE ON DELETE CASCADE,
    FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE
);

CREATE TABLE concessions (
    institution_id uuid NOT NULL,
    academic_year text NOT NULL,
    student_id uuid NOT NULL,
    amount numeric(12, 2) NOT NULL CHECK (amount >= 0),
    reason text NOT NULL DEFAULT '',
    PRIMARY KEY (institution_id, academic_year, student_id),
    FOREIGN KEY (institution_id, academic_year) REFERENCES academic_years ON UPDATE CASCADE ON DELETE CASCADE,
    FOREIGN KEY (institution_id, student_id) REFERENCES students ON DELETE CASCADE
);

CREATE TABLE fee_collections (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    id uuid NOT NULL,
    student_id uuid NOT NULL,
    -- The year whose balance the amount reduces; it can precede the year that contains date.
    academic_year text NOT NULL,
    amount numeric(12, 2) NOT NULL CHECK (amount > 0),
    date date NOT NULL,
    mode text NOT NULL CHECK (mode IN ('cash', 'card', 'bank', 'online')),
    reference text NOT NULL DEFAULT '',
    receipt_no text NOT NULL,
    collected_by uuid NOT NULL,
    voided_at timestamptz,
    void_reason text NOT NULL DEFAULT '',
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (institution_id, id),
    UNIQUE (institution_id, receipt_no),
    FOREIGN KEY (institution_id, student_id) REFERENCES students DEFERRABLE,
    FOREIGN KEY (institution_id, academic_year) REFERENCES academic_years ON UPDATE CASCADE DEFERRABLE,
    FOREIGN KEY (institution_id, collected_by) REFERENCES staff DEFERRABLE
);
CREATE INDEX ON fee_collections (institution_id, date);
CREATE INDEX ON fee_collections (institution_id, student_id);
