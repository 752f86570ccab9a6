package offers_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"aplomb/server/api"
)

// receiveUnsubscribePath publishes an offer and returns the target of its email's List-Unsubscribe header.
func (f *fixture) receiveUnsubscribePath() string {
	f.publishOffer(newIntake())
	header := f.Inbox.List(workerEmail)[0].Headers["List-Unsubscribe"]
	return strings.TrimPrefix(strings.Trim(header, "<>"), f.Core.Config.PublicURL)
}

func TestEmailHasTheOneClickHeadersAndTheLink(t *testing.T) {
	f := startFixture(t)
	f.createAvailableWorker(api.AlertChannelEmail)
	path := f.receiveUnsubscribePath()
	message := f.Inbox.List(workerEmail)[0]
	assert.Equal(t, "List-Unsubscribe=One-Click", message.Headers["List-Unsubscribe-Post"])
	assert.Regexp(t, `^/unsubscribe\?token=\S+$`, path)
	assert.Contains(t, message.HTML, `href="`+f.Core.Config.PublicURL+path+`"`)
}

func TestOpeningTheLinkUnsubscribesNobody(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker(api.AlertChannelEmail)
	assert.Equal(t, http.StatusOK, f.openBrowser().getPage(f.receiveUnsubscribePath()).status)
	assert.True(t, getSubscription(worker).Subscribed)
}

func TestUnsubscribePageIsInTheUsersLanguage(t *testing.T) {
	f := startFixture(t)
	updateProfile(f.createAvailableWorker(api.AlertChannelEmail), api.ProfileFields{Locale: new(api.LocaleFr)})
	html := f.openBrowser().getPage(f.receiveUnsubscribePath()).html
	assert.Contains(t, html, `<html lang="fr">`)
	assert.Contains(t, html, "Me désabonner")
}

func TestOneClickPostStopsEveryChannel(t *testing.T) {
	f := startFixture(t)
	worker := f.createAvailableWorker(allChannels...)
	mailProvider := f.openBrowser()
	mailProvider.header.Set("Sec-Fetch-Site", "cross-site")

	assert.Contains(t, mailProvider.postForm(f.receiveUnsubscribePath(), "List-Unsubscribe", "One-Click").html, "Job alerts are off")

	assert.False(t, getSubscription(worker).Subscribed)
	assert.Zero(t, f.publishOffer(newIntake()).RecipientCount)
}

func TestAlteredTokenUnsubscribesNobody(t *testing.T) {
	f := startFixture(t)
	worker, other := f.createAvailableWorker(api.AlertChannelEmail), f.createWorker("other@example.com")
	putSubscription(other, true).RequireStatus(http.StatusOK)
	path := f.receiveUnsubscribePath()
	for _, altered := range []string{"/unsubscribe", path[:len(path)-1], strings.Replace(path, worker.UserID, other.UserID, 1)} {
		assert.Equal(t, http.StatusNotFound, f.openBrowser().postForm(altered).status, altered)
	}
	assert.True(t, getSubscription(worker).Subscribed)
	assert.True(t, getSubscription(other).Subscribed)
}

func TestUnsubscribeTokenIsNotLogged(t *testing.T) {
	f := startFixture(t)
	f.createAvailableWorker(api.AlertChannelEmail)
	path := f.receiveUnsubscribePath()
	f.openBrowser().getPage(path)
	_, signature, _ := strings.Cut(path, ".")
	assert.NotContains(t, f.GetLogs(), signature)
}
