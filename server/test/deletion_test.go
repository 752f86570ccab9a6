package test

import (
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/internal/userfiles"
	"aplomb/server/test/apptest"
)

const personalText = "personal-text-of-the-worker"

// fillAccount creates data through every feature, and returns the id of its photo.
func fillAccount(t *testing.T, server *apptest.Server, user *apptest.Client) string {
	t.Helper()
	profile := api.ProfileFields{Name: new(personalText), Trade: new("roofer"), Regions: &[]string{"estrie"}}
	user.Patch("/profile", profile).RequireStatus(http.StatusOK)
	entry := storeEntry(user, newEntryEdit(0, personalText+" first"))
	user.Put(entry.path, newEntryEdit(entry.revision, personalText+" second")).RequireStatus(http.StatusOK)
	user.Put("/sites/"+uuid.NewString(), apptest.NewSite()).RequireStatus(http.StatusOK)
	user.Put("/punches/"+uuid.NewString(), apptest.NewPunch()).RequireStatus(http.StatusOK)
	user.Put("/declared-hours/"+uuid.NewString(), apptest.NewDeclaredHours()).RequireStatus(http.StatusOK)
	user.Put("/employer-aliases/"+uuid.NewString(), newEmployerAlias(personalText)).RequireStatus(http.StatusOK)
	user.Put("/push-token", api.PushTokenWrite{PushToken: personalText}).RequireStatus(http.StatusNoContent)
	user.Put("/subscription", api.SubscriptionWrite{Subscribed: true, Channels: []api.AlertChannel{api.AlertChannelEmail, api.AlertChannelPush}}).
		RequireStatus(http.StatusOK)
	user.Put("/availability", api.AvailabilityWrite{Available: true, TimeZone: "America/Toronto"}).RequireStatus(http.StatusOK)
	server.NewClient(apptest.AdminToken).Post("/admin/offers", api.OfferIntake{
		ExternalId: "1", Trade: "roofer", Region: "estrie", Employer: "Toitures Méridien", StartDate: "2026-06-16", ContactInstructions: "Appelez.",
	}).RequireStatus(http.StatusOK)
	user.Post("/support/tickets", api.TicketRequest{Id: uuid.NewString(), Subject: "Help", Body: personalText}).RequireStatus(http.StatusCreated)
	user.Post("/reports", api.ReportRequest{
		Id: uuid.NewString(), StartDate: "2026-06-01", EndDate: "2026-06-30", Format: api.ReportFormatXlsx, Recipient: user.Email,
	}).RequireStatus(http.StatusAccepted)
	server.WaitForJobs()
	return storePhoto(t, user)
}

func deleteAccount(user *apptest.Client) {
	user.Delete("/account").RequireStatus(http.StatusNoContent)
}

// findInTables returns the tables with a row that contains one of the values.
func findInTables(t *testing.T, server *apptest.Server, values ...string) (matches []string) {
	t.Helper()
	var tables []string
	require.NoError(t, server.Core.Database.Read(t.Context()).Raw("SELECT name FROM sqlite_schema WHERE type = 'table'").Scan(&tables).Error)
	for _, table := range tables {
		var rows []map[string]any
		require.NoError(t, server.Core.Database.Read(t.Context()).Table(table).Find(&rows).Error)
		if containsAny(fmt.Sprintf("%s", rows), values) {
			matches = append(matches, table)
		}
	}
	return matches
}

// findInDirectory returns the paths whose name or bytes contain one of the values.
func findInDirectory(directory string, values ...string) (matches []string, err error) {
	files := os.DirFS(directory)
	err = fs.WalkDir(files, ".", func(path string, entry fs.DirEntry, err error) error {
		var content []byte
		if err == nil && !entry.IsDir() {
			content, err = fs.ReadFile(files, path)
		}
		if containsAny(path+string(content), values) {
			matches = append(matches, path)
		}
		return err
	})
	return matches, err
}

func containsAny(text string, values []string) bool {
	return slices.ContainsFunc(values, func(value string) bool { return strings.Contains(text, value) })
}

func TestDeletionLeavesNothingInTablesOrFiles(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	values := []string{user.UserID, user.Email, personalText, fillAccount(t, server, user)}
	require.Subset(t, findInTables(t, server, values...), []string{"users", "record_revisions", "photos", "reports", "support_tickets"})

	deleteAccount(user)
	server.WaitForJobs()

	assert.Empty(t, findInTables(t, server, values...))
	// The job truncates the write-ahead log after its own row is gone.
	assert.EventuallyWithT(t, func(t *assert.CollectT) {
		matches, err := findInDirectory(server.Core.Config.DataDirectory, values...)
		require.NoError(t, err)
		assert.Empty(t, matches)
	}, apptest.WaitTimeout, 20*time.Millisecond)
}

func TestEveryUserColumnCascadesFromUsers(t *testing.T) {
	t.Parallel()
	var tables []string
	require.NoError(t, apptest.Start(t).Core.Database.Read(t.Context()).Raw(`
		SELECT t.name FROM sqlite_schema t, pragma_table_info(t.name) c
		WHERE t.type = 'table' AND c.name = 'user_id' AND NOT EXISTS (
			SELECT 1 FROM pragma_foreign_key_list(t.name) WHERE "from" = 'user_id' AND "table" = 'users' AND on_delete = 'CASCADE')`,
	).Scan(&tables).Error)

	assert.Empty(t, tables)
}

func TestDeletionKeepsOtherUsersData(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	otherUser := server.SignIn(otherEmail)
	fillAccount(t, server, otherUser)
	expected := downloadExport(t, otherUser)

	deleteAccount(user)
	server.WaitForJobs()

	assert.Equal(t, expected, downloadExport(t, otherUser))
}

func TestDeletedAccountIsReportedToAnotherPhoneWithAnExpiredToken(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	otherPhone := server.SignIn(workerEmail)

	deleteAccount(user)
	server.Clock.Advance(400 * day)

	otherPhone.Get("/changes").RequireFailure(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
}

func TestSignInAfterDeletionStartsANewAccount(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	user.CreateEntry(apptest.NewEntry())
	deleteAccount(user)

	session := signInWithPreviousToken(server, workerEmail, user.Token)
	server.WaitForJobs()

	assert.NotEqual(t, user.UserID, session.UserId)
	assert.Len(t, pullChanges(server.NewClient(session.Token), "").Changes, 1)
}

func TestMaintenanceRemovesFileWrittenDuringRemoval(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	deleteAccount(user)
	server.WaitForJobs()
	_, err := server.Core.Files.Write(user.UserID, "reports", "late.pdf", strings.NewReader("late"))
	require.NoError(t, err)

	require.NoError(t, server.Core.RunMaintenance(t.Context()))

	assert.NoDirExists(t, filepath.Join(server.Core.Config.DataDirectory, userfiles.DirectoryName, user.UserID))
}
