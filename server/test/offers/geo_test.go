package offers_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"aplomb/server/api"
	"aplomb/server/internal/app"
	"aplomb/server/test/apptest"
)

func TestGeocodeUsesTheGazetteerByDefault(t *testing.T) {
	response := startFixture(t).SignIn(workerEmail).Post("/geo/geocode", api.GeocodeRequest{Address: "1200 rue Saint-Jean, St-Jérôme QC J7Z 1A1"})
	assert.Equal(t, "Saint-Jérôme, Laurentides, QC", apptest.Decode[api.GeocodeResultList](response.RequireStatus(http.StatusOK)).Results[0].Label)
}

func TestFailingPhotonServerIsReportedAsUnavailable(t *testing.T) {
	photon := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(photon.Close)
	worker := startFixture(t, func(options *app.Options) { options.Config.GeocoderURL = photon.URL }).SignIn(workerEmail)
	worker.Post("/geo/geocode", api.GeocodeRequest{Address: "Laval"}).RequireFailure(http.StatusServiceUnavailable, api.ErrorCodeGeocoderUnavailable)
}

func TestDistanceIsEstimated(t *testing.T) {
	request := api.DistanceRequest{From: api.Position{Lat: 45.50884, Lng: -73.58781}, To: api.Position{Lat: 46.81228, Lng: -71.21454}}
	response := startFixture(t).SignIn(workerEmail).Post("/geo/distance", request)
	assert.JSONEq(t, `{"oneWayKm": 279.9}`, string(response.RequireStatus(http.StatusOK).Body))
}
