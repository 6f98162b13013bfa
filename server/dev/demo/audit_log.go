package demo

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// seedAuditLog derives its entries from the generated records, so the log agrees with them. It covers
// each admission and receipt, an edited phone for some students, and two weeks of the other modules.
func seedAuditLog(ctx context.Context, tx pgx.Tx, college *College) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO audit_entries (institution_id, actor_id, topic, action, record_id, record_label, student_id, changes, created_at)
		SELECT @institution, actor_id, topic, action, record_id, record_label, student_id,
			(SELECT coalesce(jsonb_object_agg(key, jsonb_build_object('before', before -> key, 'after', value)), '{}') FROM jsonb_each(after)),
			least(created_at, @now)
		FROM (
			SELECT @admin::uuid, 'students', 'student.admitted', id, name, id, '{}'::jsonb,
				jsonb_build_object('admissionNo', admission_no, 'admissionDate', admission_date, 'guardianName', guardian_name),
				(admission_date + time '08:15' + get_byte(uuid_send(id), 0) * interval '10 seconds') AT TIME ZONE @TimeZone
			FROM students WHERE institution_id = @institution
			UNION ALL
			(SELECT @admin, 'students', 'student.updated', id, name, id,
				jsonb_build_object('guardianPhone', overlay(guardian_phone PLACING '47' FROM 8)), jsonb_build_object('guardianPhone', guardian_phone),
				@now::timestamptz - row_number() OVER (ORDER BY id) * interval '1 day 3 minutes' + interval '23 hours 50 minutes'
			FROM students WHERE institution_id = @institution AND admission_date < @since AND guardian_phone <> '' ORDER BY id LIMIT 12)
			UNION ALL
			SELECT collected_by, 'fees', 'receipt.created', id, receipt_no, student_id, '{}',
				jsonb_build_object('amount', amount, 'date', date, 'mode', mode), created_at
			FROM fee_collections WHERE institution_id = @institution
			UNION ALL
			SELECT @management, 'fees', 'receipt.voided', id, receipt_no, student_id, '{}', jsonb_build_object('voidReason', void_reason), voided_at
			FROM fee_collections WHERE institution_id = @institution AND voided_at IS NOT NULL
			UNION ALL
			SELECT created_by, 'enquiries', 'enquiry.created', id, name, NULL, '{}',
				jsonb_build_object('course', course, 'phone', phone, 'source', source), created_at
			FROM enquiries WHERE institution_id = @institution AND created_on >= @since
			UNION ALL
			SELECT marked_by, 'attendance', 'attendance.marked', sessions.id,
				label || ', ' || to_char(date, 'FMDD Mon YYYY') || ', period ' || period, NULL, '{}',
				jsonb_build_object('present', present_count, 'absent', absent_count, 'late', late_count), submitted_at
			FROM attendance_sessions AS sessions
			JOIN sections ON (sections.institution_id, sections.id) = (sessions.institution_id, section_id)
			WHERE sessions.institution_id = @institution AND date >= @since
			UNION ALL
			SELECT reviewer_id, 'leave', 'leave.' || status, requests.id, name || ', ' || to_char(from_date, 'FMDD Mon'), NULL,
				'{"status": "pending"}', jsonb_build_object('status', status), decided_at
			FROM leave_requests AS requests
			JOIN staff ON (staff.institution_id, staff.id) = (requests.institution_id, staff_id)
			WHERE requests.institution_id = @institution AND reviewer_id IS NOT NULL AND decided_at::date >= @since
		) AS entries (actor_id, topic, action, record_id, record_label, student_id, before, after, created_at)
		ORDER BY created_at`,
		pgx.NamedArgs{
			"institution": college.ID, "admin": college.Admin.ID, "management": college.Management.ID,
			"now": college.Now, "since": college.Today.AddDays(-14), "TimeZone": TimeZone,
		})
	return err
}
