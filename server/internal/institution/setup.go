package institution

import (
	"context"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/optional"
	"rostra/internal/problem"
	"rostra/internal/session"
)

var defaultSettings = api.Institution{TimeZone: "UTC", Currency: "USD", NumberLocale: "en-US", AttendanceTarget: 75, Version: 1}

// CreateInstitution completes first-run setup and makes the caller its Management.
func (h Handler) CreateInstitution(ctx context.Context, request api.CreateInstitutionRequestObject) (api.CreateInstitutionResponseObject, error) {
	actor := session.GetActor(ctx)
	stored, created, err := database.CreateOnce(ctx, h.DB, request.Body.ID,
		func(tx pgx.Tx, id uuid.UUID) (api.Institution, error) {
			if _, err := database.QueryValue[bool](ctx, tx, `SELECT true FROM staff WHERE institution_id = $1 AND id = $2`, id, actor.ID); err != nil {
				return api.Institution{}, err
			}
			return Get(ctx, tx, id)
		},
		func(tx pgx.Tx, id uuid.UUID) (api.Institution, error) {
			settings, err := buildSettings(*request.Body, actor.Now)
			if err != nil {
				return settings, err
			}
			settings.ID = id
			return settings, insertInstitution(ctx, tx, actor, settings, request.Body.Departments)
		})
	if created {
		return api.CreateInstitution201JSONResponse(stored), err
	}
	return api.CreateInstitution200JSONResponse(stored), err
}

func buildSettings(body api.NewInstitution, now time.Time) (api.Institution, error) {
	settings := applyEdit(defaultSettings, api.InstitutionEdit{
		Name: &body.Name, AcademicYear: &body.AcademicYear, TimeZone: body.TimeZone, Currency: body.Currency, NumberLocale: body.NumberLocale,
	})
	settings.CreatedAt = now
	location, err := calendar.LoadLocation(settings.TimeZone)
	if err != nil {
		return settings, newUnknownTimeZoneError()
	}
	today := calendar.DateOf(now.In(location))
	start := optional.GetOr(body.AcademicYearStart, deriveYearStart(settings.AcademicYear, today))
	end := optional.GetOr(body.AcademicYearEnd, calendar.NewDate(start.Year()+1, start.Month(), start.Day()-1))
	settings.AcademicYearStart, settings.AcademicYearEnd = start, end

	if err := validateSettings(settings); err != nil {
		return settings, err
	}
	if today.Before(start) || today.After(end) {
		return settings, problem.InvalidField("academic_year_excludes_today", "academicYearStart", "the academic year must contain "+today.String())
	}
	return settings, nil
}

// deriveYearStart returns 1 January for a year named after today's calendar year, and else the latest 1 June.
func deriveYearStart(yearName string, today calendar.Date) calendar.Date {
	switch {
	case yearName == strconv.Itoa(today.Year()):
		return calendar.NewDate(today.Year(), time.January, 1)
	case today.Month() < time.June:
		return calendar.NewDate(today.Year()-1, time.June, 1)
	default:
		return calendar.NewDate(today.Year(), time.June, 1)
	}
}

func insertInstitution(ctx context.Context, tx pgx.Tx, actor session.Actor, settings api.Institution, departmentNames []string) error {
	// The lock serializes parallel setups, and an invitation that replaces this account.
	if _, err := database.QueryValue[bool](ctx, tx, `SELECT true FROM accounts WHERE id = $1 FOR UPDATE`, actor.ID); err != nil {
		return err
	}
	isMember, err := database.QueryValue[bool](ctx, tx, `SELECT EXISTS (SELECT FROM staff WHERE id = $1)`, actor.ID)
	if err != nil {
		return err
	}
	if isMember {
		return problem.Conflict("already_set_up", "the account already belongs to an institution")
	}
	batch := &pgx.Batch{}
	batch.Queue(`
		INSERT INTO institutions (id, name, academic_year, time_zone, currency, number_locale, attendance_target, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		settings.ID, settings.Name, settings.AcademicYear, settings.TimeZone, settings.Currency, settings.NumberLocale,
		settings.AttendanceTarget, settings.CreatedAt)
	batch.Queue(`INSERT INTO academic_years (institution_id, name, start_date, end_date) VALUES ($1, $2, $3, $4)`,
		settings.ID, settings.AcademicYear, settings.AcademicYearStart, settings.AcademicYearEnd)
	batch.Queue(`
		INSERT INTO departments (institution_id, id, name)
		SELECT $1, gen_random_uuid(), btrim(name) FROM unnest($2::text[]) AS name
		ON CONFLICT DO NOTHING`, settings.ID, departmentNames)
	batch.Queue(`
		INSERT INTO staff (institution_id, id, name, email, role, created_at)
		SELECT $1, id, name, email, 'management', $3 FROM accounts WHERE id = $2`, settings.ID, actor.ID, actor.Now)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return err
	}
	actor.InstitutionID = settings.ID
	return audit.Record(ctx, tx, actor, audit.Entry{
		Topic: api.TopicInstitution, Action: "institution.created", RecordID: settings.ID, RecordLabel: settings.Name, After: settings,
	})
}
