// Package geo geocodes addresses and estimates driving distances.
package geo

import (
	"context"
	"math"

	"aplomb/server/api"
)

const (
	maxResultCount = 8
	earthRadiusKm  = 6371
	roadFactor     = 1.2
)

// Geocoder finds the positions that match an address, best first. The result is never nil.
type Geocoder interface {
	Geocode(ctx context.Context, address string, locale api.Locale) ([]api.GeocodeResult, error)
}

// EstimateDrivingKm returns the haversine distance × 1.2, rounded to 0.1 km.
func EstimateDrivingKm(from, to api.Position) float64 {
	const radiansPerDegree = math.Pi / 180
	latitudeSine := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	longitudeSine := math.Sin((to.Lng - from.Lng) * radiansPerDegree / 2)
	haversine := latitudeSine*latitudeSine +
		math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*longitudeSine*longitudeSine
	// Rounding can push antipodal points just above 1, where Asin is NaN.
	straightLineKm := 2 * earthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
	return math.Round(straightLineKm*roadFactor*10) / 10
}
