-- +goose Up
-- A deleted institution has no accounts. Its rows remain until a job has purged them.
ALTER TABLE institutions ADD COLUMN deleted_at timestamptz;

-- roll_up_entries reads the entries' session, so they are deleted while it still exists. The rollups
-- of a deleted institution are purged too, and nothing needs subtracting.
-- +goose StatementBegin
CREATE OR REPLACE FUNCTION delete_session_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM institutions WHERE id = OLD.institution_id AND deleted_at IS NULL) THEN
        DELETE FROM attendance_entries WHERE institution_id = OLD.institution_id AND session_id = OLD.id;
    END IF;
    RETURN OLD;
END $$;
-- +goose StatementEnd
