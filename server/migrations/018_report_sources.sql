-- +goose Up
-- The section that a student's records of any date count for. Unlike memberships, a student's
-- placements have no gaps: the first has no start, and each lasts until the next one begins.
CREATE VIEW student_placements AS
SELECT institution_id, student_id, section_id,
    CASE WHEN row_number() OVER history = 1 THEN '-infinity' ELSE from_date END AS from_date,
    lead(from_date, 1, 'infinity') OVER history AS until_date
FROM section_memberships
WINDOW history AS (PARTITION BY institution_id, student_id ORDER BY from_date);

-- A rollup of the receipts that are not void. The triggers below are its only writers.
CREATE TABLE collection_day_totals (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    date date NOT NULL,
    mode text NOT NULL,
    amount numeric NOT NULL,
    receipt_count integer NOT NULL,
    PRIMARY KEY (institution_id, date, mode)
);

-- roll_up_receipts adds (argument 1) or subtracts (argument -1) the rows of changed_receipts.
-- +goose StatementBegin
CREATE FUNCTION roll_up_receipts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    direction constant integer := TG_ARGV[0];
BEGIN
    -- Two edits that move receipts between the same two rows would otherwise lock them in opposite orders.
    PERFORM pg_advisory_xact_lock(uuid_hash_extended(institution_id, 2))
    FROM (SELECT DISTINCT institution_id FROM changed_receipts ORDER BY institution_id) AS changed_institutions;

    -- The join skips an institution that is being deleted.
    INSERT INTO collection_day_totals AS stored (institution_id, date, mode, amount, receipt_count)
    SELECT institution_id, date, mode, direction * sum(amount), direction * count(*)
    FROM changed_receipts JOIN institutions ON institutions.id = institution_id
    WHERE voided_at IS NULL
    GROUP BY institution_id, date, mode
    ON CONFLICT (institution_id, date, mode) DO UPDATE
    SET amount = stored.amount + excluded.amount, receipt_count = stored.receipt_count + excluded.receipt_count;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER add_inserted_receipts AFTER INSERT ON fee_collections
REFERENCING NEW TABLE AS changed_receipts FOR EACH STATEMENT EXECUTE FUNCTION roll_up_receipts(1);
CREATE TRIGGER add_updated_receipts AFTER UPDATE ON fee_collections
REFERENCING NEW TABLE AS changed_receipts FOR EACH STATEMENT EXECUTE FUNCTION roll_up_receipts(1);
CREATE TRIGGER subtract_updated_receipts AFTER UPDATE ON fee_collections
REFERENCING OLD TABLE AS changed_receipts FOR EACH STATEMENT EXECUTE FUNCTION roll_up_receipts('-1');
CREATE TRIGGER subtract_deleted_receipts AFTER DELETE ON fee_collections
REFERENCING OLD TABLE AS changed_receipts FOR EACH STATEMENT EXECUTE FUNCTION roll_up_receipts('-1');
