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
CREATE INDEX ON concessions (institution_id, student_id);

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
CREATE INDEX ON fee_collections (institution_id, date, length(receipt_no), receipt_no) INCLUDE (amount, mode, voided_at);
CREATE INDEX ON fee_collections (institution_id, collected_by);
CREATE INDEX ON fee_collections (institution_id, student_id, academic_year) INCLUDE (amount, voided_at);

-- One row per student and academic year in which they belonged to a section. The fee is that of
-- their last section in the year, so a later transfer or rollover leaves earlier years unchanged.
-- A concession counts only up to the fee, which can fall after the concession was granted.
-- For a few students, filter on student_id = value or use a LATERAL subquery: a plain join cannot
-- push its keys into the sum of payments.
CREATE VIEW student_balances AS
SELECT years.institution_id, years.name AS academic_year, memberships.student_id, memberships.section_id,
    coalesce(section_fees.amount, 0) AS fee,
    least(coalesce(concessions.amount, 0), coalesce(section_fees.amount, 0)) AS concession,
    coalesce(payments.amount, 0) AS paid,
    coalesce(section_fees.amount, 0) - least(coalesce(concessions.amount, 0), coalesce(section_fees.amount, 0)) - coalesce(payments.amount, 0) AS balance
FROM academic_years AS years
JOIN section_memberships AS memberships ON memberships.institution_id = years.institution_id
    AND memberships.from_date <= years.end_date
    AND (memberships.until_date IS NULL OR memberships.until_date > years.start_date)
LEFT JOIN section_fees ON section_fees.institution_id = years.institution_id
    AND section_fees.academic_year = years.name AND section_fees.section_id = memberships.section_id
LEFT JOIN concessions ON concessions.institution_id = years.institution_id
    AND concessions.academic_year = years.name AND concessions.student_id = memberships.student_id
LEFT JOIN (
    SELECT institution_id, student_id, academic_year, sum(amount) AS amount
    FROM fee_collections WHERE voided_at IS NULL
    GROUP BY institution_id, student_id, academic_year
) AS payments ON payments.institution_id = years.institution_id
    AND payments.academic_year = years.name AND payments.student_id = memberships.student_id
-- A membership that lasts to the end of the year is the last one without a lookup.
WHERE memberships.until_date IS NULL OR memberships.until_date > years.end_date OR NOT EXISTS (
    SELECT FROM section_memberships AS later
    WHERE later.institution_id = memberships.institution_id AND later.student_id = memberships.student_id
        AND later.from_date > memberships.from_date AND later.from_date <= years.end_date
);
