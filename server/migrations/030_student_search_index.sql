-- +goose Up
-- A GIN scan steps through its columns in order, so the selective one comes first.
DROP INDEX students_institution_id_search_text_idx;
CREATE INDEX ON students USING gin (search_text gin_trgm_ops, institution_id);
