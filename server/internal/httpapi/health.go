package httpapi

import (
	"context"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/database"
)

// HealthHandlers serves /healthz.
type HealthHandlers struct {
	Database *database.DB
}

func (h *HealthHandlers) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := h.Database.Read(ctx).Exec("SELECT epoch FROM database_state").Error; err != nil {
		return nil, apperror.New(api.ErrorCodeStorageUnavailable, "the database cannot be read").WithCause(err)
	}
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}
