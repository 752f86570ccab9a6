package test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io/fs"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/test/apptest"
)

func downloadExport(t *testing.T, user *apptest.Client) map[string]string {
	t.Helper()
	body := user.Get("/account/export").RequireStatus(http.StatusOK).Body
	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(t, err)
	contents := map[string]string{}
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		contents[file.Name] = string(content)
	}
	return contents
}

func TestExportHoldsEveryRecordRevisionAndFile(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	photoID := fillAccount(t, server, user)

	contents := downloadExport(t, user)

	for name, expected := range map[string]string{
		"profile.json":               workerEmail,
		"sites.json":                 "Tour du Canal",
		"punches.json":               "2026-06-15T07:00:00-04:00",
		"entries.json":               personalText + " second",
		"entry_revisions.json":       personalText + " first",
		"declared_hours.json":        "2026-06",
		"support_tickets.json":       personalText,
		"reports.json":               workerEmail,
		"photos.json":                "2026-06-15T14:00:00.000Z",
		"photos/" + photoID + ".jpg": string(encodeJPEG(t, 8)),
	} {
		assert.Contains(t, contents[name], expected, name)
	}
	assert.Regexp(t, `reports/\S+\.xlsx`, slices.Collect(maps.Keys(contents)))
}

func TestExportHoldsNothingOfOtherUsers(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	photoID := fillAccount(t, server, user)

	contents := downloadExport(t, server.SignIn(otherEmail))

	assert.False(t, containsAny(fmt.Sprint(contents), []string{user.UserID, user.Email, personalText, photoID}))
}
