-- +goose Up
-- The attendance trend and the totals per section read only this index.
ALTER TABLE attendance_day_totals
    DROP CONSTRAINT attendance_day_totals_pkey,
    ADD CONSTRAINT attendance_day_totals_pkey PRIMARY KEY (institution_id, date, section_id) INCLUDE (entry_count, attended_count);

-- The department list counts this index, which is a fraction of the size of the one that includes names.
CREATE INDEX staff_department ON staff (institution_id, department_id);
