package timetable

import (
	"context"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/sections"
	"rostra/internal/session"
	"rostra/internal/staff"
)

// GetSectionTimetable returns a section's week.
func (h Handler) GetSectionTimetable(ctx context.Context, request api.GetSectionTimetableRequestObject) (api.GetSectionTimetableResponseObject, error) {
	timetable, err := loadSectionTimetable(ctx, h.DB, session.GetActor(ctx), request.ID)
	return api.GetSectionTimetable200JSONResponse(timetable), err
}

// GetStaffTimetable returns the slots that a member teaches.
func (h Handler) GetStaffTimetable(ctx context.Context, request api.GetStaffTimetableRequestObject) (api.GetStaffTimetableResponseObject, error) {
	actor := session.GetActor(ctx)
	member, err := staff.Get(ctx, h.DB, actor, request.ID)
	if err != nil {
		return nil, err
	}
	slots, err := querySlots(ctx, h.DB, actor, `faculty_id = $2`, member.ID)
	return api.GetStaffTimetable200JSONResponse{Slots: slots}, err
}

// loadSectionTimetable reads the version first, so a concurrent write can only make it outdated.
func loadSectionTimetable(ctx context.Context, db database.Querier, actor session.Actor, sectionID uuid.UUID) (api.SectionTimetable, error) {
	version, err := database.QueryValue[int](ctx, db,
		`SELECT timetable_version FROM sections WHERE institution_id = $1 AND id = $2`, actor.InstitutionID, sectionID)
	if err != nil {
		return api.SectionTimetable{}, err
	}
	slots, err := querySlots(ctx, db, actor, `section_id = $2`, sectionID)
	return api.SectionTimetable{Slots: slots, Version: version}, err
}

// querySlots returns the slots that match condition, in which $2 is argument, by weekday and period.
func querySlots(ctx context.Context, db database.Querier, actor session.Actor, condition string, argument any) ([]api.TimetableSlot, error) {
	return database.QueryAll[api.TimetableSlot](ctx, db, `
		SELECT section_id, sections.label AS section_label, weekday, period, subject,
			faculty_id, staff.name AS faculty_name, `+sections.CanTeachCondition+` AS faculty_can_teach
		FROM timetable_slots AS slots
		JOIN sections ON (sections.institution_id, sections.id) = (slots.institution_id, section_id)
		JOIN staff ON (staff.institution_id, staff.id) = (slots.institution_id, faculty_id)
		WHERE slots.institution_id = $1 AND `+condition+` ORDER BY weekday, period`, actor.InstitutionID, argument)
}
