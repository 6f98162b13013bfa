-- +goose Up
-- The planner predicts one row for an institution that is missing from a table's statistics, and then picks
-- plans whose time is quadratic in its real rows. By default a table is analyzed when a tenth of it has
-- changed, which a new institution beside larger ones may not cause for months. Without the scale factor,
-- 50 changed rows suffice.
-- +goose StatementBegin
DO $$
DECLARE
    institution_table regclass;
BEGIN
    FOR institution_table IN
        SELECT attrelid FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
        WHERE attname = 'institution_id' AND relkind = 'r' AND relnamespace = current_schema()::regnamespace
    LOOP
        EXECUTE format('ALTER TABLE %s SET (autovacuum_analyze_scale_factor = 0)', institution_table);
    END LOOP;
END $$;
-- +goose StatementEnd

-- The largest table has one index, so the planner has no wrong one to pick.
ALTER TABLE attendance_entries SET (autovacuum_analyze_threshold = 50000);
