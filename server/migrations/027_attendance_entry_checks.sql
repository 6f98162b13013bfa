-- +goose Up
-- The triggers below do the work of this foreign key once per session. PostgreSQL checks a foreign
-- key once per row, which was a sixth of the time to save a class.
ALTER TABLE attendance_entries DROP CONSTRAINT attendance_entries_institution_id_session_id_fkey;

-- +goose StatementBegin
CREATE FUNCTION check_entry_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    referenced record;
BEGIN
    FOR referenced IN SELECT DISTINCT institution_id, session_id FROM changed_entries LOOP
        PERFORM FROM attendance_sessions WHERE institution_id = referenced.institution_id AND id = referenced.session_id FOR KEY SHARE;
        IF NOT FOUND THEN
            RAISE foreign_key_violation USING TABLE = 'attendance_entries',
                MESSAGE = format('institution %s has no attendance session %s', referenced.institution_id, referenced.session_id);
        END IF;
    END LOOP;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER check_inserted_entries AFTER INSERT ON attendance_entries
REFERENCING NEW TABLE AS changed_entries FOR EACH STATEMENT EXECUTE FUNCTION check_entry_sessions();
CREATE TRIGGER check_updated_entries AFTER UPDATE ON attendance_entries
REFERENCING NEW TABLE AS changed_entries FOR EACH STATEMENT EXECUTE FUNCTION check_entry_sessions();

-- It finds the entries that delete_session_entries leaves: those of a deleted institution.
-- +goose StatementBegin
CREATE FUNCTION cascade_session_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM attendance_entries WHERE institution_id = OLD.institution_id AND session_id = OLD.id;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER cascade_session_deletion AFTER DELETE ON attendance_sessions
FOR EACH ROW EXECUTE FUNCTION cascade_session_deletion();

-- +goose StatementBegin
CREATE FUNCTION refuse_session_key_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'institution_id and id of attendance session % are immutable: its entries refer to them', OLD.id;
END $$;
-- +goose StatementEnd

CREATE TRIGGER keep_session_key BEFORE UPDATE OF institution_id, id ON attendance_sessions
FOR EACH ROW WHEN ((OLD.institution_id, OLD.id) <> (NEW.institution_id, NEW.id)) EXECUTE FUNCTION refuse_session_key_change();
