package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"

	"github.com/google/uuid"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
	"aplomb/server/internal/photo"
)

const maxUUIDPartBytes = 64

// PhotoHandlers serves /photos.
type PhotoHandlers struct {
	Photos *photo.Service
}

func (h *PhotoHandlers) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	upload, err := readPhotoUpload(request.Body)
	if err != nil {
		return nil, err
	}
	upload.UserID = getUserID(ctx)
	remoteKey, err := h.Photos.Store(ctx, upload)
	return api.UploadPhoto200JSONResponse{RemoteKey: remoteKey}, err
}

func (h *PhotoHandlers) DownloadPhoto(ctx context.Context, request api.DownloadPhotoRequestObject) (api.DownloadPhotoResponseObject, error) {
	stored, content, err := h.Photos.Open(ctx, getUserID(ctx), request.Id)
	return api.DownloadPhoto200ImageResponse{Body: content, ContentType: stored.ContentType, ContentLength: stored.ByteCount}, err
}

// readPhotoUpload stops at the file part, which is left unread so that it can be streamed.
func readPhotoUpload(form *multipart.Reader) (upload photo.Upload, err error) {
	for upload.Content == nil {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return upload, apperror.NewInvalidField("file", "the file part is required")
		}
		if err != nil {
			return upload, newDecodingError(err)
		}
		switch part.FormName() {
		case "id":
			upload.ID, err = readUUIDPart(part)
		case "entryId":
			upload.EntryID, err = readUUIDPart(part)
		case "file":
			upload.Content = part
		}
		if err != nil {
			return upload, err
		}
	}
	if upload.ID == "" || upload.EntryID == "" {
		return upload, apperror.NewInvalidField("file", "the id and entryId parts must precede the file part")
	}
	return upload, nil
}

func readUUIDPart(part *multipart.Part) (string, error) {
	value, err := io.ReadAll(io.LimitReader(part, maxUUIDPartBytes))
	if err != nil {
		return "", newDecodingError(err)
	}
	if parsed, err := uuid.ParseBytes(value); err != nil || parsed.String() != string(value) {
		return "", apperror.NewInvalidField(part.FormName(), "%s must be a lower-case UUID", part.FormName())
	}
	return string(value), nil
}
