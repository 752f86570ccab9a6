package httpapi

import (
	"context"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/auth"
	"aplomb/server/internal/clock"
	"aplomb/server/internal/ratelimit"
)

func newTestContext(t *testing.T) *gin.Context {
	t.Helper()
	c, _ := gin.CreateTestContext(httptest.NewRecorder())
	c.Request = httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil)
	return c
}

func TestHandlerContextOutlivesGinsReuseOfTheOriginal(t *testing.T) {
	original := newTestContext(t)
	original.Set(identityKey, auth.Identity{UserID: "first"})
	var handlerContext context.Context
	_, err := copyContext(func(c *gin.Context, _ any) (any, error) {
		handlerContext = c
		return nil, nil
	}, "")(original, nil)
	require.NoError(t, err)

	original.Set(identityKey, auth.Identity{UserID: "second"})

	assert.Equal(t, "first", getUserID(handlerContext))
}

func TestPanicAnswersWithGenericFailure(t *testing.T) {
	router, response := gin.New(), httptest.NewRecorder()
	router.GET("/", recoverPanics, func(*gin.Context) { panic("private detail") })

	router.ServeHTTP(response, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil))

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.JSONEq(t, `{"code":"internal_error","message":"internal server error"}`, response.Body.String())
}

func TestErrorDuringDownloadAbortsTheConnection(t *testing.T) {
	c := newTestContext(t)
	c.String(http.StatusOK, "partial")

	assert.PanicsWithValue(t, http.ErrAbortHandler, func() { writeError(c, assert.AnError) })
}

func TestEveryLimitNamesAnOperation(t *testing.T) {
	operations, err := loadOperations(clock.System{}, ratelimit.Rule{})
	require.NoError(t, err)
	var operationIDs []string
	for _, operation := range operations {
		operationIDs = append(operationIDs, operation.route.Operation.OperationID)
	}

	assert.Subset(t, operationIDs, slices.Concat(slices.Collect(maps.Keys(userRules)), slices.Collect(maps.Keys(maxUploadBytes))))
}
