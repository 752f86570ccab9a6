package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"aplomb/server/api"
	"aplomb/server/test/apptest"
)

func TestHealthNeedsNoToken(t *testing.T) {
	t.Parallel()
	response := apptest.Start(t).NewClient("").Get("/healthz").RequireStatus(http.StatusOK)

	assert.Equal(t, "ok", apptest.Decode[api.Health](response).Status)
}
