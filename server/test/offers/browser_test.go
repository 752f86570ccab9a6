package offers_test

import (
	"io"
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"strings"

	"github.com/stretchr/testify/require"

	"aplomb/server/test/apptest"
)

// browser keeps cookies and follows redirects.
type browser struct {
	fixture *fixture
	client  *http.Client
	header  http.Header
}

type page struct {
	status int
	path   string
	header http.Header
	html   string
}

func (f *fixture) openBrowser() *browser {
	jar, err := cookiejar.New(nil)
	require.NoError(f.t, err)
	return &browser{fixture: f, client: &http.Client{Jar: jar}, header: http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}}
}

func (f *fixture) signInAgent() *browser {
	agent := f.openBrowser()
	require.Equal(f.t, "/admin/tickets", agent.postForm("/admin/sign-in", "token", apptest.AdminToken).path)
	return agent
}

func (b *browser) getPage(path string) page { return b.sendRequest(http.MethodGet, path, "") }

func (b *browser) postForm(path string, namesAndValues ...string) page {
	form := url.Values{}
	for index := 0; index+1 < len(namesAndValues); index += 2 {
		form.Add(namesAndValues[index], namesAndValues[index+1])
	}
	return b.sendRequest(http.MethodPost, path, form.Encode())
}

func (b *browser) sendRequest(method, path, body string) page {
	t := b.fixture.t
	request, err := http.NewRequestWithContext(t.Context(), method, b.fixture.URL+path, strings.NewReader(body))
	require.NoError(t, err)
	request.Header = b.header.Clone()
	response, err := b.client.Do(request)
	require.NoError(t, err)
	defer func() { _ = response.Body.Close() }()
	html, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return page{status: response.StatusCode, path: response.Request.URL.Path, header: response.Header, html: string(html)}
}
