package test

import (
	"bytes"
	"encoding/base64"
	"image"
	"image/png"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/photo"
	"aplomb/server/internal/userfiles"
	"aplomb/server/test/apptest"
)

// smallestWebP is a lossless image of one pixel.
const smallestWebP = "UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA=="

func runMaintenanceAfter(t *testing.T, server *apptest.Server, delay time.Duration) {
	t.Helper()
	server.Clock.Advance(delay)
	require.NoError(t, server.Core.RunMaintenance(t.Context()))
}

func requireNoFiles(t *testing.T, server *apptest.Server, user *apptest.Client) {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(server.Core.Config.DataDirectory, userfiles.DirectoryName, user.UserID, "*", "*"))
	require.NoError(t, err)
	require.Empty(t, paths)
}

func TestPhotoIsServedWithTheTypeOfItsContent(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	var pngImage bytes.Buffer
	require.NoError(t, png.Encode(&pngImage, image.NewGray(image.Rect(0, 0, 8, 8))))
	webpImage, err := base64.StdEncoding.DecodeString(smallestWebP)
	require.NoError(t, err)

	for contentType, content := range map[string][]byte{"image/jpeg": encodeJPEG(t, 8), "image/png": pngImage.Bytes(), "image/webp": webpImage} {
		id := uuid.NewString()
		postPhoto(user, id, content).RequireStatus(http.StatusOK)

		response := user.Get("/photos/" + id).RequireStatus(http.StatusOK)
		assert.Equal(t, contentType, response.Header.Get("Content-Type"))
		assert.Equal(t, content, response.Body)
	}
}

func TestRepeatedUploadKeepsFirstPhotoAndKey(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	id := uuid.NewString()
	first := postPhoto(user, id, encodeJPEG(t, 8)).RequireStatus(http.StatusOK)

	second := postPhoto(user, id, encodeJPEG(t, 16)).RequireStatus(http.StatusOK)

	assert.Equal(t, first.Body, second.Body)
	assert.Equal(t, encodeJPEG(t, 8), user.Get("/photos/"+id).Body)
}

func TestPhotoIsServedOnlyToItsOwner(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)

	server.SignIn(otherEmail).Get("/photos/"+storePhoto(t, user)).RequireFailure(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestNonImageIsRefused(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	for _, content := range []string{"", "<svg xmlns='http://www.w3.org/2000/svg'/>", "\xff\xd8\xffnot a JPEG"} {
		postPhoto(user, uuid.NewString(), []byte(content)).RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidImage)
	}
	requireNoFiles(t, server, user)
}

func TestPhotoIDMustBeAUUID(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)

	failure := postPhoto(user, "../photo", encodeJPEG(t, 8)).RequireFailure(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	assert.Equal(t, new("id"), failure.Field)
}

func TestPhotoSizeLimitIsExact(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	content := make([]byte, photo.MaxBytes+1)
	copy(content, encodeJPEG(t, 8))

	postPhoto(user, uuid.NewString(), content).RequireFailure(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	requireNoFiles(t, server, user)
	postPhoto(user, uuid.NewString(), content[:photo.MaxBytes]).RequireStatus(http.StatusOK)
}

func TestFullQuotaRefusesOnlyNewPhotos(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	id := storePhoto(t, user)
	require.NoError(t, server.Core.Database.Write(t.Context(), func(tx *gorm.DB) error {
		return tx.Exec("UPDATE photos SET byte_count = ?", 20<<30).Error
	}))

	postPhoto(user, uuid.NewString(), encodeJPEG(t, 8)).RequireFailure(http.StatusRequestEntityTooLarge, api.ErrorCodePhotoQuotaExceeded)
	postPhoto(user, id, encodeJPEG(t, 8)).RequireStatus(http.StatusOK)
}

func TestUnwritablePhotoDirectoryIsReportedAsStorageFailure(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	require.NoError(t, os.WriteFile(filepath.Join(server.Core.Config.DataDirectory, userfiles.DirectoryName), nil, 0o600))

	postPhoto(user, uuid.NewString(), encodeJPEG(t, 8)).RequireFailure(http.StatusServiceUnavailable, api.ErrorCodeStorageUnavailable)
}

func TestPhotoIsRemovedThirtyDaysAfterItsLastReference(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	id, write := storePhoto(t, user), apptest.NewEntry()
	write.PhotoIds = []string{id}
	entry := storeEntry(user, write)
	runMaintenanceAfter(t, server, 40*day)
	user.Delete(buildDeletePath(entry.path, apptest.NewMutation(entry.revision))).RequireStatus(http.StatusOK)
	runMaintenanceAfter(t, server, 0)

	runMaintenanceAfter(t, server, 29*day)
	user.Get("/photos/" + id).RequireStatus(http.StatusOK)
	runMaintenanceAfter(t, server, day)
	user.Get("/photos/" + id).RequireStatus(http.StatusNotFound)
	requireNoFiles(t, server, user)
}

func TestPhotoAndReceiptAreKeptWhenTheirEntryArrivesLate(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	photoID, receiptID, write := storePhoto(t, user), storePhoto(t, user), apptest.NewEntry()
	runMaintenanceAfter(t, server, 0)
	write.PhotoIds = []string{photoID}
	write.Expenses = []api.Expense{
		{Id: uuid.NewString(), Category: api.ExpenseCategoryMeal},
		{Id: uuid.NewString(), Category: api.ExpenseCategoryTools, PhotoId: &receiptID},
	}
	user.CreateEntry(write)

	runMaintenanceAfter(t, server, 31*day)
	runMaintenanceAfter(t, server, 31*day)

	user.Get("/photos/" + photoID).RequireStatus(http.StatusOK)
	user.Get("/photos/" + receiptID).RequireStatus(http.StatusOK)
}
