package httpapi

import (
	"context"
	"net/http"
	"time"

	"aplomb/server/api"
	"aplomb/server/internal/account"
)

// exportTimeout replaces the server's write timeout, since years of photos take long on a phone network.
const exportTimeout = 3 * time.Hour

// AccountHandlers serves /profile and /account.
type AccountHandlers struct {
	Accounts *account.Service
}

func (h *AccountHandlers) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	result, err := h.Accounts.UpdateProfile(ctx, getUserID(ctx), *request.Body, request.Params.LostRevision)
	return api.UpdateProfile200JSONResponse{WrittenJSONResponse: api.WrittenJSONResponse(result)}, err
}

func (h *AccountHandlers) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Accounts.Delete(ctx, getUserID(ctx))
}

func (h *AccountHandlers) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	export, err := h.Accounts.PrepareExport(ctx, getUserID(ctx))
	return exportResponse{export}, err
}

type exportResponse struct {
	export *account.Export
}

func (r exportResponse) VisitExportAccountResponse(writer http.ResponseWriter) error {
	if err := http.NewResponseController(writer).SetWriteDeadline(time.Now().Add(exportTimeout)); err != nil {
		return err
	}
	writer.Header().Set("Content-Type", "application/zip")
	writer.Header().Set("Content-Disposition", `attachment; filename="aplomb-data.zip"`)
	return r.export.WriteZip(writer)
}
