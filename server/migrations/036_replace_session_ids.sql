-- +goose Up
-- Replacing a session's token changes its id, and the rows that belong to the session follow it.
ALTER TABLE push_tokens
    DROP CONSTRAINT push_tokens_session_id_fkey,
    ADD FOREIGN KEY (session_id) REFERENCES sessions ON DELETE CASCADE ON UPDATE CASCADE;
ALTER TABLE authenticator_setups
    DROP CONSTRAINT authenticator_setups_session_id_fkey,
    ADD FOREIGN KEY (session_id) REFERENCES sessions ON DELETE CASCADE ON UPDATE CASCADE;
