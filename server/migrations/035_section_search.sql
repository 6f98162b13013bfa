-- +goose NO TRANSACTION
-- Requests lock these two tables in either order, so one transaction that alters both can deadlock with
-- a replica that is still serving. IF NOT EXISTS lets an interrupted run be repeated.

-- +goose Up
-- A section search reads these instead of normalizing each row's text again. They are not named
-- search_text, which would be ambiguous in the staff search's join with departments.
ALTER TABLE sections ADD COLUMN IF NOT EXISTS search_label text
    GENERATED ALWAYS AS (normalize_text(course || ' ' || year::text || ' ' || name)) STORED;
ALTER TABLE departments ADD COLUMN IF NOT EXISTS search_name text GENERATED ALWAYS AS (normalize_text(name)) STORED;
