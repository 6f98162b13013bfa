package me

import (
	"context"
	"strings"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/session"
	"rostra/internal/staff"
)

// UpdateProfile changes the caller's phone. HR and Management maintain the other details.
func (h Handler) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	actor := session.GetActor(ctx)
	member, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.Staff, error) {
		member, err := staff.Get(ctx, tx, actor, actor.ID)
		before, after := api.ProfileEdit{Phone: member.Phone}, api.ProfileEdit{Phone: strings.TrimSpace(request.Body.Phone)}
		if err != nil || before == after {
			return member, err
		}
		err = tx.QueryRow(ctx, `UPDATE staff SET phone = $3, version = version + 1 WHERE institution_id = $1 AND id = $2 RETURNING phone, version`,
			actor.InstitutionID, actor.ID, after.Phone).Scan(&member.Phone, &member.Version)
		if err != nil {
			return member, err
		}
		return member, audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicStaff, Action: "staff.updated", RecordID: actor.ID, RecordLabel: actor.Name, Before: before, After: after,
		})
	})
	return api.UpdateProfile200JSONResponse(member), err
}
