package timetable

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/sections"
	"rostra/internal/session"
)

// ReplaceSectionTimetable makes the request's slots the section's week.
func (h Handler) ReplaceSectionTimetable(ctx context.Context, request api.ReplaceSectionTimetableRequestObject) (api.ReplaceSectionTimetableResponseObject, error) {
	actor, slots := session.GetActor(ctx), request.Body.Slots
	for index := range slots {
		slots[index].Subject = strings.TrimSpace(slots[index].Subject)
	}
	timetable, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.SectionTimetable, error) {
		if err := lockTimetables(ctx, tx, actor); err != nil {
			return api.SectionTimetable{}, err
		}
		section, err := sections.Lock(ctx, tx, actor.InstitutionID, request.ID)
		if err != nil {
			return api.SectionTimetable{}, err
		}
		before, err := loadSectionTimetable(ctx, tx, actor, section.ID)
		if err != nil {
			return before, err
		}
		if err := problem.CheckVersion(request.Body.Version, before.Version); err != nil {
			return before, err
		}
		if err := checkSlots(ctx, tx, actor, section, before.Slots, slots); err != nil {
			return before, err
		}
		if err := saveSlots(ctx, tx, actor, section.ID, slots); err != nil {
			return before, err
		}
		after, err := loadSectionTimetable(ctx, tx, actor, section.ID)
		if err != nil {
			return after, err
		}
		return after, audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicTimetable, Action: "timetable.updated", RecordID: section.ID, RecordLabel: section.Label,
			Before: describeSlots(before.Slots), After: describeSlots(after.Slots),
		})
	})
	return api.ReplaceSectionTimetable200JSONResponse(timetable), err
}

// checkSlots accepts a stored slot as it is, so that a week with a deactivated member can still be edited.
func checkSlots(ctx context.Context, tx pgx.Tx, actor session.Actor, section api.Section, stored []api.TimetableSlot, slots []api.TimetableSlotEdit) error {
	periods, err := database.QueryValues[int](ctx, tx, `SELECT period FROM period_times WHERE institution_id = $1`, actor.InstitutionID)
	if err != nil {
		return err
	}
	eligibleIDs, err := database.QueryValues[uuid.UUID](ctx, tx,
		`SELECT id FROM staff WHERE institution_id = $1 AND id = ANY ($2) AND `+sections.CanTeachCondition, actor.InstitutionID, section.FacultyIds)
	if err != nil {
		return err
	}
	facultySlots, err := querySlots(ctx, tx, actor, `faculty_id = ANY ($2)`, section.FacultyIds)
	if err != nil {
		return err
	}
	for index, slot := range slots {
		path := fmt.Sprintf("slots.%d.", index)
		switch {
		case slices.ContainsFunc(slots[:index], func(earlier api.TimetableSlotEdit) bool { return isSameTime(earlier, slot) }):
			return problem.InvalidField("slot_repeated", path+"period", "an earlier slot has the same weekday and period")
		case isStored(stored, slot):
			continue
		case !slices.Contains(periods, slot.Period):
			return problem.InvalidField("period_not_defined", path+"period", "the period has no start and end time")
		case !slices.Contains(section.FacultyIds, slot.FacultyID):
			return problem.InvalidField("faculty_not_listed", path+"facultyId", "the member is not in the section's facultyIds")
		case !slices.Contains(eligibleIDs, slot.FacultyID):
			return problem.InvalidField("faculty_not_eligible", path+"facultyId", "the member is deactivated or has the HR role")
		}
		if err := checkNoClash(facultySlots, section.ID, slot); err != nil {
			return err
		}
	}
	return nil
}

func checkNoClash(facultySlots []api.TimetableSlot, sectionID uuid.UUID, slot api.TimetableSlotEdit) error {
	for _, other := range facultySlots {
		if other.SectionID != sectionID && other.FacultyID == slot.FacultyID && isSameTime(convertToEdit(other), slot) {
			detail := fmt.Sprintf("member %s teaches section %s on weekday %d in period %d", other.FacultyID, other.SectionID, other.Weekday, other.Period)
			return problem.Conflict("faculty_clash", detail).
				With("facultyName", other.FacultyName).With("sectionLabel", other.SectionLabel).With("subject", other.Subject).
				With("weekday", other.Weekday).With("period", other.Period)
		}
	}
	return nil
}

// saveSlots writes only the differences, so an unchanged slot keeps its valid_from.
func saveSlots(ctx context.Context, tx pgx.Tx, actor session.Actor, sectionID uuid.UUID, slots []api.TimetableSlotEdit) error {
	const selectSlots = `SELECT * FROM jsonb_to_recordset($3) AS edited (weekday integer, period integer, subject text, "facultyId" uuid)`
	batch := &pgx.Batch{}
	batch.Queue(`
		DELETE FROM timetable_slots
		WHERE institution_id = $1 AND section_id = $2 AND (weekday, period, subject, faculty_id) NOT IN (`+selectSlots+`)`,
		actor.InstitutionID, sectionID, slots)
	batch.Queue(`
		INSERT INTO timetable_slots (institution_id, section_id, weekday, period, subject, faculty_id, valid_from)
		SELECT $1, $2, *, $4 FROM (`+selectSlots+`) AS edited
		WHERE (weekday, period) NOT IN (SELECT weekday, period FROM timetable_slots WHERE institution_id = $1 AND section_id = $2)`,
		actor.InstitutionID, sectionID, slots, actor.Today())
	batch.Queue(`UPDATE sections SET timetable_version = timetable_version + 1 WHERE institution_id = $1 AND id = $2`, actor.InstitutionID, sectionID)
	return tx.SendBatch(ctx, batch).Close()
}

func convertToEdit(slot api.TimetableSlot) api.TimetableSlotEdit {
	return api.TimetableSlotEdit{Weekday: slot.Weekday, Period: slot.Period, Subject: slot.Subject, FacultyID: slot.FacultyID}
}

func isStored(stored []api.TimetableSlot, slot api.TimetableSlotEdit) bool {
	return slices.ContainsFunc(stored, func(storedSlot api.TimetableSlot) bool { return convertToEdit(storedSlot) == slot })
}

func isSameTime(first, second api.TimetableSlotEdit) bool {
	return first.Weekday == second.Weekday && first.Period == second.Period
}

func describeSlots(slots []api.TimetableSlot) map[string]string {
	descriptions := map[string]string{}
	for _, slot := range slots {
		// time.Weekday numbers Sunday 0; the ISO weekday numbers it 7.
		descriptions[fmt.Sprintf("%s, period %d", time.Weekday(slot.Weekday%7), slot.Period)] = slot.Subject + " with " + slot.FacultyName
	}
	return descriptions
}
