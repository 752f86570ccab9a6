package geo

import (
	"encoding/json"
	"math/rand/v2"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
)

func TestDistanceMatchesTheVectorsSharedWithTheApp(t *testing.T) {
	content, err := os.ReadFile("../../../testdata/distances.json")
	require.NoError(t, err)
	var vectors []struct {
		Name     string
		From, To api.Position
		OneWayKm float64
	}
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)
	for _, vector := range vectors {
		assert.InDelta(t, vector.OneWayKm, EstimateDrivingKm(vector.From, vector.To), 1e-9, vector.Name)
	}
}

func TestAntipodalDistanceIsHalfTheCircumference(t *testing.T) {
	random := rand.New(rand.NewPCG(5, 6))
	for range 1000 {
		from := api.Position{Lat: random.Float64()*180 - 90, Lng: random.Float64() * 180}
		assert.InDelta(t, 24018.1, EstimateDrivingKm(from, api.Position{Lat: -from.Lat, Lng: from.Lng - 180}), 1e-9)
	}
}
