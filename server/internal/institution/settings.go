package institution

import (
	"context"

	"github.com/jackc/pgx/v5"
	"golang.org/x/text/language"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/optional"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// UpdateInstitution changes the settings of the caller's institution and of its current academic year.
func (h Handler) UpdateInstitution(ctx context.Context, request api.UpdateInstitutionRequestObject) (api.UpdateInstitutionResponseObject, error) {
	actor := session.GetActor(ctx)
	updated, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.Institution, error) {
		if _, err := tx.Exec(ctx, `SELECT FROM institutions WHERE id = $1 FOR NO KEY UPDATE`, actor.InstitutionID); err != nil {
			return api.Institution{}, err
		}
		before, err := Get(ctx, tx, actor.InstitutionID)
		if err != nil {
			return before, err
		}
		if err := problem.CheckVersion(request.Body.Version, before.Version); err != nil {
			return before, err
		}
		after := applyEdit(before, *request.Body)
		after.Version++
		if err := validateSettings(after); err != nil {
			return after, err
		}
		if err := checkStartKeepsRollover(ctx, tx, before, after.AcademicYearStart); err != nil {
			return after, err
		}
		if err := storeSettings(ctx, tx, before.AcademicYear, after); err != nil {
			return after, err
		}
		return after, audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicInstitution, Action: "institution.updated", RecordID: after.ID, RecordLabel: after.Name, Before: before, After: after,
		})
	})
	return api.UpdateInstitution200JSONResponse(updated), err
}

func applyEdit(settings api.Institution, edit api.InstitutionEdit) api.Institution {
	settings.Name = optional.GetTrimmedOr(edit.Name, settings.Name)
	settings.AcademicYear = optional.GetTrimmedOr(edit.AcademicYear, settings.AcademicYear)
	settings.AcademicYearStart = optional.GetOr(edit.AcademicYearStart, settings.AcademicYearStart)
	settings.AcademicYearEnd = optional.GetOr(edit.AcademicYearEnd, settings.AcademicYearEnd)
	settings.TimeZone = optional.GetOr(edit.TimeZone, settings.TimeZone)
	settings.Currency = optional.GetOr(edit.Currency, settings.Currency)
	settings.NumberLocale = optional.GetOr(edit.NumberLocale, settings.NumberLocale)
	settings.AttendanceTarget = optional.GetOr(edit.AttendanceTarget, settings.AttendanceTarget)
	return settings
}

func validateSettings(settings api.Institution) error {
	if _, err := calendar.LoadLocation(settings.TimeZone); err != nil {
		return newUnknownTimeZoneError()
	}
	if _, err := language.Parse(settings.NumberLocale); err != nil {
		return problem.InvalidField("unknown_locale", "numberLocale", "must be a BCP 47 language tag")
	}
	return CheckYearDates(settings.AcademicYearStart, settings.AcademicYearEnd, "academicYearEnd")
}

func newUnknownTimeZoneError() error {
	return problem.InvalidField("unknown_time_zone", "timeZone", "must be an IANA time zone name")
}

// storeSettings renames the academic year in academic_years only; foreign keys cascade the new name.
func storeSettings(ctx context.Context, tx pgx.Tx, storedYearName string, settings api.Institution) error {
	batch := &pgx.Batch{}
	batch.Queue(`UPDATE academic_years SET name = $3, start_date = $4, end_date = $5 WHERE institution_id = $1 AND name = $2`,
		settings.ID, storedYearName, settings.AcademicYear, settings.AcademicYearStart, settings.AcademicYearEnd)
	batch.Queue(`
		UPDATE institutions SET name = $2, time_zone = $3, currency = $4, number_locale = $5, attendance_target = $6, version = $7
		WHERE id = $1`,
		settings.ID, settings.Name, settings.TimeZone, settings.Currency, settings.NumberLocale, settings.AttendanceTarget, settings.Version)
	return tx.SendBatch(ctx, batch).Close()
}
