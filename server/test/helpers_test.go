// Package test exercises the application through its HTTP API.
package test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"image"
	"image/jpeg"
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/test/apptest"
)

const (
	workerEmail = "worker@example.com"
	otherEmail  = "other@example.com"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

func startSignedIn(t *testing.T) (*apptest.Server, *apptest.Client) {
	t.Helper()
	server := apptest.Start(t)
	return server, server.SignIn(workerEmail)
}

func postCodeRequest(server *apptest.Server, email string) *apptest.Response {
	return server.NewClient("").Post("/auth/code", api.CodeRequest{Email: email})
}

func requestCode(server *apptest.Server, email string) string {
	postCodeRequest(server, email).RequireStatus(http.StatusAccepted)
	return codePattern.FindString(server.Inbox.List("")[0].Text)
}

func verifyCode(server *apptest.Server, email, code string) *apptest.Response {
	return server.NewClient("").Post("/auth/verify", api.CodeVerification{Email: email, Code: code})
}

func decodeSession(response *apptest.Response) api.Session {
	return apptest.Decode[api.Session](response.RequireStatus(http.StatusOK))
}

func decodeRevision(response *apptest.Response) int64 {
	return apptest.Decode[api.WriteResult](response.RequireStatus(http.StatusOK)).Revision
}

func pullChanges(user *apptest.Client, query string) api.ChangePage {
	return apptest.Decode[api.ChangePage](user.Get("/changes" + query).RequireStatus(http.StatusOK))
}

// pullRecord returns nil for a deleted record.
func pullRecord[Record any](t *testing.T, user *apptest.Client, id string) (record *Record) {
	t.Helper()
	for _, change := range pullChanges(user, "").Changes {
		if change.Id == id {
			if !change.Deleted {
				require.NoError(t, json.Unmarshal(change.Record, &record))
			}
			return record
		}
	}
	require.Failf(t, "record not found", "/changes has no id %s", id)
	return nil
}

func buildDeletePath(path string, mutation api.Mutation) string {
	return fmt.Sprintf("%s?baseRevision=%d&mutationId=%s", path, mutation.BaseRevision, mutation.MutationId)
}

func newEntryEdit(baseRevision int64, notes string) api.EntryWrite {
	write := apptest.NewEntry()
	write.BaseRevision, write.Notes = baseRevision, notes
	return write
}

func newEmployerAlias(alias string) api.EmployerAliasWrite {
	site := apptest.NewSite()
	return api.EmployerAliasWrite{Mutation: site.Mutation, EmployerAlias: api.EmployerAlias{
		Alias: alias, AliasKey: alias, Employer: site.Employer, EmployerKey: site.EmployerKey, UpdatedAt: site.UpdatedAt,
	}}
}

// storedEntry is an entry that was written once.
type storedEntry struct {
	id       string
	path     string
	revision int64
}

func storeEntry(user *apptest.Client, write api.EntryWrite) storedEntry {
	id := uuid.NewString()
	return storedEntry{id: id, path: "/entries/" + id, revision: decodeRevision(user.Put("/entries/"+id, write))}
}

func encodeJPEG(t *testing.T, width int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, 8)), nil))
	return encoded.Bytes()
}

func postPhoto(user *apptest.Client, id string, content []byte) *apptest.Response {
	return user.Upload("/photos", map[string]string{"id": id, "entryId": uuid.NewString()}, "photo.jpg", content)
}

func storePhoto(t *testing.T, user *apptest.Client) string {
	t.Helper()
	id := uuid.NewString()
	postPhoto(user, id, encodeJPEG(t, 8)).RequireStatus(http.StatusOK)
	return id
}
