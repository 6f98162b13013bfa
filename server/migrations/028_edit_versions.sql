-- +goose Up
ALTER TABLE departments ADD COLUMN name_version integer NOT NULL DEFAULT 1;
ALTER TABLE holidays ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE institutions ADD COLUMN period_times_version integer NOT NULL DEFAULT 1;

-- A fee or concession without a row has version 1, so its first edit stores version 2.
ALTER TABLE section_fees ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE concessions ADD COLUMN version integer NOT NULL DEFAULT 1;
