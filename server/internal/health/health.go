// Package health serves the liveness and readiness probes.
package health

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"rostra/api"
)

// Handler serves the probes.
type Handler struct {
	DB *pgxpool.Pool
}

// GetLiveness succeeds while the process runs.
func (Handler) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{Status: "ok"}, nil
}

// GetReadiness succeeds while the database answers.
func (h Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.DB.Ping(ctx); err != nil {
		return nil, err
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
