package httpapi

import (
	"context"
	"errors"

	"aplomb/server/api"
	"aplomb/server/internal/changelog"
	"aplomb/server/internal/database"
	"aplomb/server/internal/timesheet"
)

// SyncHandlers serves the synced records and /changes.
type SyncHandlers struct {
	Timesheet *timesheet.Service
	Database  *database.DB
}

func (h *SyncHandlers) deleteRecord(ctx context.Context, recordType api.RecordType, id string, mutation api.Mutation) (api.WriteResult, error) {
	return h.Timesheet.DeleteRecord(ctx, changelog.Key{UserID: getUserID(ctx), Type: recordType, RecordID: id}, mutation)
}

func (h *SyncHandlers) PutEntry(ctx context.Context, request api.PutEntryRequestObject) (api.PutEntryResponseObject, error) {
	result, err := h.Timesheet.PutEntry(ctx, getUserID(ctx), request.Id, *request.Body)
	if conflictErr, ok := errors.AsType[*timesheet.ConflictError](err); ok {
		return api.PutEntry409JSONResponse{ConflictedJSONResponse: api.ConflictedJSONResponse(conflictErr.Conflict)}, nil
	}
	return api.PutEntry200JSONResponse{WrittenJSONResponse: api.WrittenJSONResponse(result)}, err
}

func (h *SyncHandlers) DeleteEntry(ctx context.Context, request api.DeleteEntryRequestObject) (api.DeleteEntryResponseObject, error) {
	result, err := h.deleteRecord(ctx, api.RecordTypeEntry, request.Id, api.Mutation(request.Params))
	if conflictErr, ok := errors.AsType[*timesheet.ConflictError](err); ok {
		return api.DeleteEntry409JSONResponse{ConflictedJSONResponse: api.ConflictedJSONResponse(conflictErr.Conflict)}, nil
	}
	return api.DeleteEntry200JSONResponse{WrittenJSONResponse: api.WrittenJSONResponse(result)}, err
}

func (h *SyncHandlers) PutSite(ctx context.Context, request api.PutSiteRequestObject) (api.PutSiteResponseObject, error) {
	result, err := h.Timesheet.PutSite(ctx, getUserID(ctx), request.Id, *request.Body)
	return api.PutSite200JSONResponse{WrittenJSONResponse: api.WrittenJSONResponse(result)}, err
}

func (h *SyncHandlers) DeleteSite(ctx context.Context, request api.DeleteSiteRequestObject) (api.DeleteSiteResponseObject, error) {
	result, err := h.deleteRecord(ctx, api.RecordTypeSite, request.Id, api.Mutation(request.Params))
	return api.DeleteSite200JSONResponse{WrittenJSONResponse: api.WrittenJSONResponse(result)}, err
}

func (h *SyncHandlers) PutPunch(ctx context.Context, request api.PutPunchRequestObject) (api.PutPunchResponseObject, error) {
	result, err := h.Timesheet.PutPunch(ctx, getUserID(ctx), request.Id, *request.Body)
	return api.PutPunch200JSONResponse{WrittenJSONResponse: api.WrittenJSONResponse(result)}, err
}

func (h *SyncHandlers) DeletePunch(ctx context.Context, request api.DeletePunchRequestObject) (api.DeletePunchResponseObject, error) {
	result, err := h.deleteRecord(ctx, api.RecordTypePunch, request.Id, api.Mutation(request.Params))
	return api.DeletePunch200JSONResponse{WrittenJSONResponse: api.WrittenJSONResponse(result)}, err
}

func (h *SyncHandlers) PutDeclaredHours(ctx context.Context, request api.PutDeclaredHoursRequestObject) (api.PutDeclaredHoursResponseObject, error) {
	result, err := h.Timesheet.PutDeclaredHours(ctx, getUserID(ctx), request.Id, *request.Body)
	return api.PutDeclaredHours200JSONResponse{WrittenJSONResponse: api.WrittenJSONResponse(result)}, err
}

func (h *SyncHandlers) DeleteDeclaredHours(ctx context.Context, request api.DeleteDeclaredHoursRequestObject) (api.DeleteDeclaredHoursResponseObject, error) {
	result, err := h.deleteRecord(ctx, api.RecordTypeDeclaredHours, request.Id, api.Mutation(request.Params))
	return api.DeleteDeclaredHours200JSONResponse{WrittenJSONResponse: api.WrittenJSONResponse(result)}, err
}

func (h *SyncHandlers) PutEmployerAlias(ctx context.Context, request api.PutEmployerAliasRequestObject) (api.PutEmployerAliasResponseObject, error) {
	result, err := h.Timesheet.PutEmployerAlias(ctx, getUserID(ctx), request.Id, *request.Body)
	return api.PutEmployerAlias200JSONResponse{WrittenJSONResponse: api.WrittenJSONResponse(result)}, err
}

func (h *SyncHandlers) DeleteEmployerAlias(ctx context.Context, request api.DeleteEmployerAliasRequestObject) (api.DeleteEmployerAliasResponseObject, error) {
	result, err := h.deleteRecord(ctx, api.RecordTypeEmployerAlias, request.Id, api.Mutation(request.Params))
	return api.DeleteEmployerAlias200JSONResponse{WrittenJSONResponse: api.WrittenJSONResponse(result)}, err
}
