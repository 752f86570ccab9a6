package httpapi

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime/multipart"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/database"
	"aplomb/server/internal/declaredimport"
	"aplomb/server/internal/hourscheck"
	"aplomb/server/internal/report"
)

// DocumentHandlers serves /hours-check, /declared-hours/preview and /reports.
type DocumentHandlers struct {
	Database *database.DB
	Reports  *report.Service
}

func (h *DocumentHandlers) GetHoursCheck(ctx context.Context, request api.GetHoursCheckRequestObject) (api.GetHoursCheckResponseObject, error) {
	check, err := hourscheck.CheckPeriod(ctx, h.Database, getUserID(ctx), request.Params)
	return api.GetHoursCheck200JSONResponse(check), err
}

func (h *DocumentHandlers) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	created, err := h.Reports.CreateReport(ctx, getUserID(ctx), *request.Body)
	return api.CreateReport202JSONResponse(created), err
}

func (h *DocumentHandlers) ListReports(ctx context.Context, _ api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	reports, err := h.Reports.ListReports(ctx, getUserID(ctx))
	return api.ListReports200JSONResponse{Reports: reports}, err
}

func (h *DocumentHandlers) DownloadReport(ctx context.Context, request api.DownloadReportRequestObject) (api.DownloadReportResponseObject, error) {
	file, err := h.Reports.GetFile(ctx, getUserID(ctx), request.Id)
	return api.DownloadReport200ApplicationResponse{
		Body: bytes.NewReader(file.Data), ContentType: file.ContentType, ContentLength: int64(len(file.Data)),
	}, err
}

func (h *DocumentHandlers) PreviewDeclaredHours(_ context.Context, request api.PreviewDeclaredHoursRequestObject) (api.PreviewDeclaredHoursResponseObject, error) {
	content, err := readImportFile(request.Body)
	if err != nil {
		return nil, err
	}
	preview, err := declaredimport.Parse(content)
	return api.PreviewDeclaredHours200JSONResponse(preview.ToAPI()), err
}

// readImportFile reads one byte past the size limit, so that the parser can tell that it was exceeded.
func readImportFile(form *multipart.Reader) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, apperror.NewInvalidField("file", "the file part is required")
		}
		if err != nil {
			return nil, newDecodingError(err)
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(io.LimitReader(part, declaredimport.MaxFileBytes+1))
		if err != nil {
			return nil, newDecodingError(err)
		}
		return content, nil
	}
}
