package test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/test/apptest"
)

// requireRefusedEverywhere sends every operation that is not public. Admin operations always answer unauthorized.
func requireRefusedEverywhere(t *testing.T, client *apptest.Client, expectedCode api.ErrorCode) {
	t.Helper()
	for _, operation := range slices.DeleteFunc(listOperations(t), operation.isPublic) {
		response := operation.sendValid(t, client, uuid.NewString())
		require.Equal(t, http.StatusUnauthorized, response.Status, operation.OperationID)
		if !operation.isAdmin() {
			assert.Equal(t, expectedCode, apptest.Decode[api.ApiFailure](response).Code, operation.OperationID)
		}
	}
}

func TestOnlyHealthAndSignInArePublic(t *testing.T) {
	t.Parallel()
	var publicIDs []string
	for _, operation := range listOperations(t) {
		if operation.isPublic() {
			publicIDs = append(publicIDs, operation.OperationID)
		}
	}

	assert.ElementsMatch(t, []string{"getHealth", "requestSignInCode", "verifySignInCode"}, publicIDs)
}

func TestEveryOperationRefusesAMissingToken(t *testing.T) {
	t.Parallel()
	requireRefusedEverywhere(t, apptest.Start(t).NewClient(""), api.ErrorCodeUnauthorized)
}

func TestEveryOperationRefusesAnExpiredToken(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	server.Clock.Advance(90 * day)

	requireRefusedEverywhere(t, user, api.ErrorCodeUnauthorized)
}

func TestEveryOperationRefusesARevokedToken(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	user.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	requireRefusedEverywhere(t, user, api.ErrorCodeUnauthorized)
}

func TestEveryOperationRefusesADeletedAccountsToken(t *testing.T) {
	t.Parallel()
	_, user := startSignedIn(t)
	deleteAccount(user)

	requireRefusedEverywhere(t, user, api.ErrorCodeAccountDeleted)
}

func TestAdminAndSessionTokensAreNotInterchangeable(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	for _, operation := range slices.DeleteFunc(listOperations(t), operation.isPublic) {
		client := server.NewClient(apptest.AdminToken)
		if operation.isAdmin() {
			client = user
		}

		assert.Equal(t, http.StatusUnauthorized, operation.sendEmpty(client).Status, operation.OperationID)
	}
}

// listOwnedIDs returns the id of the account and of everything that fillAccount gave it.
func listOwnedIDs(user *apptest.Client, photoID string) []string {
	ids := []string{
		photoID,
		apptest.Decode[api.ReportList](user.Get("/reports")).Reports[0].Id,
		apptest.Decode[api.JobOfferList](user.Get("/offers")).Offers[0].Id,
		apptest.Decode[api.SupportTicketList](user.Get("/support/tickets")).Tickets[0].Id,
	}
	for _, change := range pullChanges(user, "").Changes {
		ids = append(ids, change.Id)
	}
	return ids
}

func TestNoOperationReadsOrChangesAnotherUsersData(t *testing.T) {
	t.Parallel()
	server, owner := startSignedIn(t)
	ownedIDs := listOwnedIDs(owner, fillAccount(t, server, owner))
	expectedExport := downloadExport(t, owner)

	for _, operation := range listOperations(t) {
		if operation.Security != nil {
			continue
		}
		for _, id := range ownedIDs {
			// Each caller is a new account without data, so a difference between its answers comes from the owner's.
			expected := operation.sendValid(t, server.SignIn(uuid.NewString()+"@example.com"), uuid.NewString())
			actual := operation.sendValid(t, server.SignIn(uuid.NewString()+"@example.com"), id)

			require.Equal(t, expected.Status, actual.Status, "%s: %s", operation.OperationID, actual.Body)
			require.Less(t, actual.Status, http.StatusInternalServerError, operation.OperationID)
			ownerTexts := []string{personalText, owner.Email, "Boréal", "Méridien", "2026-06-30"}
			require.False(t, containsAny(string(actual.Body), ownerTexts), "%s: %s", operation.OperationID, actual.Body)
			if !operation.takesID() {
				break
			}
		}
	}

	assert.Equal(t, expectedExport, downloadExport(t, owner))
}

func TestNoOperationLogsATokenOrPersonalText(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	secrets := []string{callerText, "@example.com", "Boréal", apptest.AdminToken}
	// Refused emails make the sign-in, report and ticket failures reach the log too.
	server.Inbox.SetRecipientStatus(451)

	for _, operation := range listOperations(t) {
		user := server.SignIn(uuid.NewString() + "@example.com")
		user.CreateEntry(newEntryEdit(0, callerText))
		client := chooseClient(server, user, operation)
		operation.sendValid(t, client, uuid.NewString())
		client.Send(operation.method, operation.getPath(callerText)+"?period="+callerText, map[string]string{"id": callerText})
		secrets = append(secrets, client.Token)
	}
	server.WaitForJobs()

	logs := server.GetLogs()
	assert.Contains(t, logs, "job attempt failed")
	for _, secret := range secrets {
		assert.NotContains(t, logs, secret)
	}
}
