package enquiries

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const selectFollowUps = `
	SELECT id, enquiry_id, date, outcome, next_date, staff_id, created_at,
		(SELECT name FROM staff WHERE institution_id = $1 AND id = follow_ups.staff_id) AS staff_name
	FROM follow_ups WHERE institution_id = $1 AND enquiry_id = $2`

// ListFollowUps returns all follow-ups of an enquiry in one page.
func (h Handler) ListFollowUps(ctx context.Context, request api.ListFollowUpsRequestObject) (api.ListFollowUpsResponseObject, error) {
	actor := session.GetActor(ctx)
	if _, err := getEnquiry(ctx, h.DB, actor, request.ID); err != nil {
		return nil, err
	}
	items, err := database.QueryAll[api.FollowUp](ctx, h.DB, selectFollowUps+` ORDER BY date DESC, created_at DESC, id DESC`, actor.InstitutionID, request.ID)
	return api.ListFollowUps200JSONResponse{Items: items}, err
}

// CreateFollowUp adds a follow-up, moves a new enquiry to contacted and sets its next follow-up.
// It leaves the version alone, so a concurrent edit of the details still saves.
func (h Handler) CreateFollowUp(ctx context.Context, request api.CreateFollowUpRequestObject) (api.CreateFollowUpResponseObject, error) {
	actor := session.GetActor(ctx)
	getFollowUp := func(tx pgx.Tx, id uuid.UUID) (api.FollowUp, error) {
		return database.QueryOne[api.FollowUp](ctx, tx, selectFollowUps+` AND id = $3`, actor.InstitutionID, request.ID, id)
	}
	followUp, created, err := database.CreateOnce(ctx, h.DB, request.Body.ID, getFollowUp,
		func(tx pgx.Tx, id uuid.UUID) (api.FollowUp, error) {
			if err := insertFollowUp(ctx, tx, actor, request.ID, id, *request.Body); err != nil {
				return api.FollowUp{}, err
			}
			return getFollowUp(tx, id)
		})
	if created {
		return api.CreateFollowUp201JSONResponse(followUp), err
	}
	return api.CreateFollowUp200JSONResponse(followUp), err
}

func insertFollowUp(ctx context.Context, tx pgx.Tx, actor session.Actor, enquiryID, id uuid.UUID, body api.NewFollowUp) error {
	before, err := lockEnquiry(ctx, tx, actor, enquiryID)
	if err != nil {
		return err
	}
	if err := checkOpen(before); err != nil {
		return err
	}
	if err := calendar.CheckNotFuture(body.Date, actor.Today()); err != nil {
		return err
	}
	if body.NextDate != nil && body.NextDate.Before(body.Date) {
		return problem.InvalidField("next_date_before_date", "nextDate", fmt.Sprintf("%s is before date %s", body.NextDate, body.Date))
	}
	_, err = tx.Exec(ctx, `
		WITH follow_up AS (
			INSERT INTO follow_ups (institution_id, enquiry_id, id, date, outcome, next_date, staff_id, created_at)
			VALUES ($1, $2, $3, $4, btrim($5), $6, $7, $8)
		)
		UPDATE enquiries SET status = CASE status WHEN 'new' THEN 'contacted' ELSE status END, next_follow_up = $6
		WHERE institution_id = $1 AND id = $2`,
		actor.InstitutionID, enquiryID, id, body.Date, body.Outcome, body.NextDate, actor.ID, actor.Now)
	if err != nil {
		return err
	}
	_, err = recordChange(ctx, tx, actor, "follow_up.added", enquiryID, &before)
	return err
}
