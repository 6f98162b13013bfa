-- +goose Up
-- A section search reads these instead of normalizing each row's text again. They are not named
-- search_text, which would be ambiguous in the staff search's join with departments.
ALTER TABLE sections ADD COLUMN search_label text
    GENERATED ALWAYS AS (normalize_text(course || ' ' || year::text || ' ' || name)) STORED;
ALTER TABLE departments ADD COLUMN search_name text GENERATED ALWAYS AS (normalize_text(name)) STORED;
