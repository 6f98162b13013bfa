-- +goose Up
-- The Dashboard, the leave review and the department list read these without visiting the tables.
CREATE INDEX ON sections (institution_id, department_id);
CREATE INDEX ON attendance_corrections (institution_id) WHERE status = 'pending';
CREATE INDEX staff_deactivated ON staff (institution_id) INCLUDE (id) WHERE NOT active;

DROP INDEX staff_institution_id_department_id_idx;
CREATE INDEX ON staff (institution_id, department_id) INCLUDE (id, name, active, invitation_pending);

DROP INDEX leave_requests_institution_id_to_date_idx;
CREATE INDEX ON leave_requests (institution_id, to_date) INCLUDE (from_date, status, staff_id, half_day, id)
    WHERE status IN ('pending', 'approved');
