package geo

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
)

const homeAddress = "10 rue King & Wellington, Sherbrooke"

func queryPhoton(t *testing.T, timeout time.Duration, handler http.HandlerFunc) ([]api.GeocodeResult, error) {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	photon, err := NewPhoton(server.URL+"/photon/", timeout)
	require.NoError(t, err)
	return photon.Geocode(t.Context(), homeAddress, api.LocaleFr)
}

func respondWith(statusCode int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(statusCode)
		_, _ = io.WriteString(writer, body)
	}
}

func TestPhotonReceivesTheAddressAndLocale(t *testing.T) {
	results, err := queryPhoton(t, time.Minute, func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "/photon/api", request.URL.Path)
		assert.Equal(t, homeAddress, request.URL.Query().Get("q"))
		assert.Equal(t, "fr", request.URL.Query().Get("lang"))
		_, _ = io.WriteString(writer, `{"features": []}`)
	})
	require.NoError(t, err)
	assert.Equal(t, []api.GeocodeResult{}, results)
}

func TestPhotonFeaturesBecomeDistinctResults(t *testing.T) {
	results, err := queryPhoton(t, time.Minute, respondWith(http.StatusOK, `{"features": [
		{"geometry": {"coordinates": [-71.89, 45.4]},
		 "properties": {"type": "house", "housenumber": "10", "street": "Rue King", "city": "Sherbrooke", "state": "Québec"}},
		{"geometry": {"coordinates": [-71.9, 45.41]}, "properties": {"type": "city", "name": "Sherbrooke", "state": "Québec"}},
		{"geometry": {"coordinates": [-71.8, 45.42]}, "properties": {"type": "city", "name": "Sherbrooke", "state": "Québec"}},
		{"properties": {"name": "No geometry"}}]}`))
	require.NoError(t, err)
	assert.Equal(t, []api.GeocodeResult{
		{Label: "10 Rue King, Sherbrooke, Québec", Lat: 45.4, Lng: -71.89, Precision: api.PositionPrecisionExact},
		{Label: "Sherbrooke, Québec", Lat: 45.41, Lng: -71.9, Precision: api.PositionPrecisionTown},
	}, results)
}

func TestPhotonErrorStatusIsAnError(t *testing.T) {
	_, err := queryPhoton(t, time.Minute, respondWith(http.StatusBadGateway, "{}"))
	require.ErrorContains(t, err, "502")
}

func TestPhotonMalformedBodyIsAnError(t *testing.T) {
	_, err := queryPhoton(t, time.Minute, respondWith(http.StatusOK, "<html>"))
	require.Error(t, err)
}

func TestStalledPhotonTimesOutWithoutExposingTheAddress(t *testing.T) {
	_, err := queryPhoton(t, 20*time.Millisecond, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })
	require.ErrorContains(t, err, "Timeout")
	assert.NotContains(t, err.Error(), "Sherbrooke")
}
