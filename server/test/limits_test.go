package test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/internal/app"
	"aplomb/server/internal/ratelimit"
	"aplomb/server/test/apptest"
)

// listRoutes returns the HTML pages too, which openapi.yaml omits.
func listRoutes(t *testing.T, server *apptest.Server) gin.RoutesInfo {
	t.Helper()
	routes := server.GetApp().Handler.(*gin.Engine).Routes()
	require.Greater(t, len(routes), len(listOperations(t)))
	return routes
}

func TestEveryRouteRefusesAnOversizedBodyWithoutReadingIt(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	maxBytesByPath := map[string]int64{"/photos": 5<<20 + 64<<10, "/declared-hours/preview": 2<<20 + 64<<10}
	for _, route := range listRoutes(t, server) {
		body := strings.NewReader("unread")
		request := httptest.NewRequestWithContext(t.Context(), route.Method, route.Path, body)
		request.ContentLength = max(maxBytesByPath[route.Path], 1<<20) + 1

		failure := user.DoInProcess(request).RequireFailure(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)

		assert.Contains(t, failure.Message, "limit", route.Path)
		assert.EqualValues(t, body.Size(), body.Len(), route.Path)
	}
}

func TestEveryJSONOperationRefusesAnOversizedChunkedBody(t *testing.T) {
	t.Parallel()
	server, user := startSignedIn(t)
	for _, operation := range listOperations(t) {
		if operation.RequestBody == nil || operation.RequestBody.Value.Content["application/json"] == nil {
			continue
		}
		request := httptest.NewRequestWithContext(t.Context(), operation.method, operation.getPath(uuid.NewString()), strings.NewReader(strings.Repeat(" ", 1<<20+1)))
		request.ContentLength = -1
		request.Header.Set("Content-Type", "application/json")

		response := chooseClient(server, user, operation).DoInProcess(request)

		assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status, operation.OperationID)
	}
}

func TestEveryRouteIsRateLimitedPerAddressWithoutCredentials(t *testing.T) {
	t.Parallel()
	server := startWithOneRequestPerAddress(t)
	client := server.NewClient("")
	client.Get("/healthz").RequireStatus(http.StatusOK)
	for _, route := range listRoutes(t, server) {
		response := client.Send(route.Method, route.Path, nil)

		require.Equal(t, http.StatusTooManyRequests, response.Status, route.Path)
		assert.Equal(t, "3600", response.Header.Get("Retry-After"), route.Path)
	}
}

func TestEveryOperationIsRateLimitedPerCaller(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, func(options *app.Options) { options.UserRule = ratelimit.Rule{Burst: 1, Interval: time.Hour} })
	for _, operation := range listOperations(t) {
		// A caller can send these two only once.
		if operation.isPublic() || operation.OperationID == "deleteAccount" || operation.OperationID == "revokeSession" {
			continue
		}
		client := chooseClient(server, server.SignIn(operation.OperationID+"@example.com"), operation)
		require.NotEqual(t, http.StatusTooManyRequests, operation.sendEmpty(client).Status, operation.OperationID)

		response := operation.sendEmpty(client)

		require.Equal(t, http.StatusTooManyRequests, response.Status, operation.OperationID)
		assert.Equal(t, "3600", response.Header.Get("Retry-After"), operation.OperationID)
	}
}
