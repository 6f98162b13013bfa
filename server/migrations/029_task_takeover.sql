-- +goose Up
ALTER TABLE task_events
    DROP CONSTRAINT task_events_kind_check,
    ADD CONSTRAINT task_events_kind_check
        CHECK (kind IN ('assigned', 'edited', 'reassigned', 'taken_over', 'progressed', 'cancelled', 'commented'));
