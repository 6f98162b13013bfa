package me

import (
	"context"

	"rostra/api"
	"rostra/internal/institution"
	"rostra/internal/session"
	"rostra/internal/staff"
)

// GetMe returns the caller, their institution and its clock.
func (h Handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	actor := session.GetActor(ctx)
	member, err := staff.Get(ctx, h.DB, actor, actor.ID)
	if err != nil {
		return nil, err
	}
	settings, err := institution.Get(ctx, h.DB, actor.InstitutionID)
	if err != nil {
		return nil, err
	}
	_, offsetSeconds := actor.Now.Zone()
	return api.GetMe200JSONResponse{
		Staff: member, Institution: settings, Today: actor.Today(), Now: actor.Now, UtcOffsetMinutes: offsetSeconds / 60,
	}, nil
}
