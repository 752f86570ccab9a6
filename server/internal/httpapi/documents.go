package httpapi

import (
	"context"
	"errors"

	"aplomb/server/api"
)

type DocumentHandlers struct{}

func (h *DocumentHandlers) PreviewDeclaredHours(context.Context, api.PreviewDeclaredHoursRequestObject) (api.PreviewDeclaredHoursResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *DocumentHandlers) GetHoursCheck(context.Context, api.GetHoursCheckRequestObject) (api.GetHoursCheckResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *DocumentHandlers) CreateReport(context.Context, api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *DocumentHandlers) ListReports(context.Context, api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *DocumentHandlers) DownloadReport(context.Context, api.DownloadReportRequestObject) (api.DownloadReportResponseObject, error) {
	return nil, errors.ErrUnsupported
}
