-- +goose Up
-- No receipt may be written between the backfill and the replacement of the trigger function.
LOCK TABLE fee_collections IN SHARE MODE;
DROP TABLE collection_day_totals;

-- A rollup of the receipts that are not void. roll_up_receipts is its only writer. A date has one row,
-- with integer columns per mode, because reading a year costs mostly per row and per numeric value.
CREATE TABLE collection_day_totals (
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    date date NOT NULL,
    bank_hundredths bigint NOT NULL,
    bank_count integer NOT NULL,
    card_hundredths bigint NOT NULL,
    card_count integer NOT NULL,
    cash_hundredths bigint NOT NULL,
    cash_count integer NOT NULL,
    online_hundredths bigint NOT NULL,
    online_count integer NOT NULL,
    amount numeric GENERATED ALWAYS AS ((bank_hundredths + card_hundredths + cash_hundredths + online_hundredths) * 0.01) STORED,
    receipt_count integer GENERATED ALWAYS AS (bank_count + card_count + cash_count + online_count) STORED,
    PRIMARY KEY (institution_id, date)
);

INSERT INTO collection_day_totals
SELECT institution_id, date,
    sum(amount * 100 * (mode = 'bank')::integer), count(*) FILTER (WHERE mode = 'bank'),
    sum(amount * 100 * (mode = 'card')::integer), count(*) FILTER (WHERE mode = 'card'),
    sum(amount * 100 * (mode = 'cash')::integer), count(*) FILTER (WHERE mode = 'cash'),
    sum(amount * 100 * (mode = 'online')::integer), count(*) FILTER (WHERE mode = 'online')
FROM fee_collections WHERE voided_at IS NULL GROUP BY institution_id, date ORDER BY institution_id, date;

-- roll_up_receipts adds (argument 1) or subtracts (argument -1) the rows of changed_receipts.
-- +goose StatementBegin
CREATE OR REPLACE FUNCTION roll_up_receipts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    direction constant integer := TG_ARGV[0];
BEGIN
    -- Two edits that move receipts between the same two rows would otherwise lock them in opposite orders.
    PERFORM pg_advisory_xact_lock(uuid_hash_extended(institution_id, 2))
    FROM (SELECT DISTINCT institution_id FROM changed_receipts ORDER BY institution_id) AS changed_institutions;

    -- The join skips an institution that is being purged.
    INSERT INTO collection_day_totals AS stored
    SELECT institution_id, date,
        direction * sum(amount * 100 * (mode = 'bank')::integer), direction * count(*) FILTER (WHERE mode = 'bank'),
        direction * sum(amount * 100 * (mode = 'card')::integer), direction * count(*) FILTER (WHERE mode = 'card'),
        direction * sum(amount * 100 * (mode = 'cash')::integer), direction * count(*) FILTER (WHERE mode = 'cash'),
        direction * sum(amount * 100 * (mode = 'online')::integer), direction * count(*) FILTER (WHERE mode = 'online')
    FROM changed_receipts JOIN institutions ON institutions.id = institution_id
    WHERE voided_at IS NULL
    GROUP BY institution_id, date
    ON CONFLICT (institution_id, date) DO UPDATE SET
        bank_hundredths = stored.bank_hundredths + excluded.bank_hundredths, bank_count = stored.bank_count + excluded.bank_count,
        card_hundredths = stored.card_hundredths + excluded.card_hundredths, card_count = stored.card_count + excluded.card_count,
        cash_hundredths = stored.cash_hundredths + excluded.cash_hundredths, cash_count = stored.cash_count + excluded.cash_count,
        online_hundredths = stored.online_hundredths + excluded.online_hundredths, online_count = stored.online_count + excluded.online_count;
    RETURN NULL;
END $$;
-- +goose StatementEnd
