package geo

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"time"

	"aplomb/server/api"
)

const maxPhotonResponseBytes = 1 << 20

// Photon is the street-level Geocoder, backed by the operator's own Photon server.
type Photon struct {
	baseURL *url.URL
	client  *http.Client
}

type photonFeature struct {
	Geometry struct {
		// Coordinates is [longitude, latitude].
		Coordinates []float64 `json:"coordinates"`
	} `json:"geometry"`
	Properties struct {
		Type        string `json:"type"`
		Name        string `json:"name"`
		HouseNumber string `json:"housenumber"`
		Street      string `json:"street"`
		City        string `json:"city"`
		State       string `json:"state"`
	} `json:"properties"`
}

// NewPhoton returns a client that abandons each request after timeout.
func NewPhoton(baseURL string, timeout time.Duration) (*Photon, error) {
	parsedURL, err := url.Parse(baseURL)
	if err != nil {
		return nil, fmt.Errorf("parse Photon base URL: %w", err)
	}
	return &Photon{baseURL: parsedURL, client: &http.Client{Timeout: timeout}}, nil
}

// Geocode implements Geocoder. Its errors never contain the address.
func (photon *Photon) Geocode(ctx context.Context, address string, locale api.Locale) ([]api.GeocodeResult, error) {
	features, err := photon.fetchFeatures(ctx, address, locale)
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		// The URL's query holds the user's address, which must stay out of the logs.
		err = urlError.Err
	}
	if err != nil {
		return nil, fmt.Errorf("query Photon: %w", err)
	}
	results := []api.GeocodeResult{}
	for _, feature := range features {
		result, isValid := convertFeature(feature)
		// Photon returns one feature per section of a street.
		isRepeated := slices.ContainsFunc(results, func(other api.GeocodeResult) bool { return other.Label == result.Label })
		if isValid && !isRepeated && len(results) < maxResultCount {
			results = append(results, result)
		}
	}
	return results, nil
}

func (photon *Photon) fetchFeatures(ctx context.Context, address string, locale api.Locale) ([]photonFeature, error) {
	requestURL := photon.baseURL.JoinPath("api")
	requestURL.RawQuery = url.Values{
		"q":     {address},
		"lang":  {string(locale)},
		"limit": {strconv.Itoa(maxResultCount)},
		// Biases the ranking toward southern Québec.
		"lat":  {"46.3"},
		"lon":  {"-72.5"},
		"zoom": {"6"},
	}.Encode()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL.String(), nil)
	if err != nil {
		return nil, err
	}
	response, err := photon.client.Do(request)
	if err != nil {
		return nil, err
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("HTTP status %d", response.StatusCode)
	}
	var collection struct {
		Features []photonFeature `json:"features"`
	}
	err = json.NewDecoder(io.LimitReader(response.Body, maxPhotonResponseBytes)).Decode(&collection)
	return collection.Features, err
}

func convertFeature(feature photonFeature) (result api.GeocodeResult, isValid bool) {
	coordinates, properties := feature.Geometry.Coordinates, feature.Properties
	if len(coordinates) < 2 {
		return result, false
	}
	streetAddress := strings.TrimSpace(properties.HouseNumber + " " + properties.Street)
	result = api.GeocodeResult{
		Label:     formatLabel(properties.Name, streetAddress, properties.City, properties.State),
		Lat:       coordinates[1],
		Lng:       coordinates[0],
		Precision: api.PositionPrecisionTown,
	}
	if streetAddress != "" || properties.Type == "house" || properties.Type == "street" {
		result.Precision = api.PositionPrecisionExact
	}
	return result, result.Label != ""
}
