package geo

import (
	"context"
	_ "embed"
	"encoding/csv"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"aplomb/server/api"
)

//go:embed gazetteer.tsv
var gazetteerTSV string

// A shorter fragment that follows a street name matches too many towns to be a useful suggestion.
const minTrailingNameLength = 3

// provinceNames holds the normalized spellings that can follow a town, by postal abbreviation.
var provinceNames = map[string][]string{
	"QC": {"qc", "quebec", "que", "pq"},
	"ON": {"on", "ont", "ontario"},
	"NB": {"nb", "n b", "new brunswick", "nouveau brunswick"},
	"NL": {"nl", "newfoundland and labrador", "newfoundland", "terre neuve"},
	"NS": {"ns", "nova scotia", "nouvelle ecosse"},
	"PE": {"pe", "pei", "prince edward island"},
	"MB": {"mb", "manitoba"},
	"SK": {"sk", "saskatchewan"},
	"AB": {"ab", "alberta"},
	"BC": {"bc", "british columbia", "colombie britannique"},
	"YT": {"yt", "yukon"},
	"NT": {"nt", "northwest territories"},
	"NU": {"nu", "nunavut"},
}

type town struct {
	normalizedName   string
	compactName      string
	normalizedRegion string
	province         string
	result           api.GeocodeResult
}

// Gazetteer is the offline Geocoder. It resolves an address to the centre of its town.
type Gazetteer struct {
	towns []*town
}

// LoadGazetteer parses the embedded GeoNames localities.
func LoadGazetteer() (*Gazetteer, error) {
	reader := csv.NewReader(strings.NewReader(gazetteerTSV))
	reader.Comma, reader.Comment, reader.FieldsPerRecord = '\t', '#', 5
	rows, err := reader.ReadAll()
	if err != nil {
		return nil, fmt.Errorf("read gazetteer.tsv: %w", err)
	}
	towns := make([]*town, len(rows))
	for index, row := range rows {
		if towns[index], err = parseTown(row); err != nil {
			return nil, fmt.Errorf("parse gazetteer.tsv row %q: %w", row, err)
		}
	}
	return &Gazetteer{towns: towns}, nil
}

func parseTown(row []string) (*town, error) {
	name, region, province := row[0], row[1], row[2]
	latitude, latitudeError := strconv.ParseFloat(row[3], 64)
	longitude, longitudeError := strconv.ParseFloat(row[4], 64)
	return &town{
		normalizedName:   normalizeName(name),
		compactName:      removeSpaces(normalizeName(name)),
		normalizedRegion: normalizeName(region),
		province:         province,
		result: api.GeocodeResult{
			Label:     formatLabel(name, region, province),
			Lat:       latitude,
			Lng:       longitude,
			Precision: api.PositionPrecisionTown,
		},
	}, errors.Join(latitudeError, longitudeError)
}

// Geocode implements Geocoder. An address whose town is unknown has no result.
func (gazetteer *Gazetteer) Geocode(_ context.Context, address string, _ api.Locale) ([]api.GeocodeResult, error) {
	matches := findInProvince(gazetteer.towns, parseAddress(address))
	results := make([]api.GeocodeResult, min(len(matches), maxResultCount))
	for index := range results {
		results[index] = matches[index].result
	}
	return results, nil
}

// findInProvince restricts the search to the province that ends the address, if there is one.
func findInProvince(towns []*town, segments []segment) []*town {
	for province, names := range provinceNames {
		for _, name := range names {
			remainder, found := cutTrailingName(segments, name)
			if !found {
				continue
			}
			provinceTowns := filterTowns(towns, func(candidate *town) bool { return candidate.province == province })
			matches := findInRegion(provinceTowns, remainder)
			// "Québec" is the city in "10 rue Saint-Jean, Québec" but not in "Unknown Village, Québec".
			if len(matches) > 0 || (len(remainder) < len(segments) && endsWithTownName(remainder)) {
				return matches
			}
		}
	}
	return findInRegion(towns, segments)
}

// findInRegion tells apart towns of the same name when the last segment is their region.
func findInRegion(towns []*town, segments []segment) []*town {
	if lastIndex := len(segments) - 1; lastIndex > 0 {
		name, region := strings.Join(segments[lastIndex-1], " "), strings.Join(segments[lastIndex], " ")
		matches := filterTowns(towns, func(candidate *town) bool {
			return candidate.normalizedRegion == region && candidate.normalizedName == name
		})
		if len(matches) > 0 {
			return matches
		}
	}
	return findInSegments(towns, segments)
}

// findInSegments reads the address from its end. It stops at the first segment that is not a street,
// even if that town is unknown, because what precedes it can be a bare street name.
func findInSegments(towns []*town, segments []segment) []*town {
	for _, words := range slices.Backward(segments) {
		if matches := rankMatches(towns, words, true); len(matches) > 0 {
			return matches
		}
		trailingWords, isStreet := cutStreet(words)
		if matches := findTrailingTown(towns, trailingWords); len(matches) > 0 || !isStreet {
			return matches
		}
	}
	return nil
}

// findTrailingTown matches the longest run of final words that names a town.
func findTrailingTown(towns []*town, words segment) []*town {
	for index := range words {
		name := strings.Join(words[index:], " ")
		if len(name) < minTrailingNameLength || slices.Contains(streetSuffixes, name) {
			return nil
		}
		if matches := rankMatches(towns, words[index:], false); len(matches) > 0 {
			return matches
		}
	}
	return nil
}

// rankMatches returns the towns that words names or begins to name, best first. With allowsInfix, words
// can also start at a later word of a Québec name, as "Tremblant" does in "Mont-Tremblant".
func rankMatches(towns []*town, words segment, allowsInfix bool) []*town {
	name := strings.Join(words, " ")
	compactName, infix := removeSpaces(name), " "+name
	var quebecExact, quebecPrefix, otherExact, quebecInfix, otherPrefix []*town
	for _, candidate := range towns {
		isInQuebec := candidate.province == "QC"
		isExact := candidate.compactName == compactName
		isPrefix := strings.HasPrefix(candidate.compactName, compactName)
		switch {
		case isInQuebec && isExact:
			quebecExact = append(quebecExact, candidate)
		case isInQuebec && isPrefix:
			quebecPrefix = append(quebecPrefix, candidate)
		case isExact:
			otherExact = append(otherExact, candidate)
		case isInQuebec && allowsInfix && strings.Contains(candidate.normalizedName, infix):
			quebecInfix = append(quebecInfix, candidate)
		case isPrefix:
			otherPrefix = append(otherPrefix, candidate)
		}
	}
	return slices.Concat(quebecExact, quebecPrefix, otherExact, quebecInfix, otherPrefix)
}

func endsWithTownName(segments []segment) bool {
	if len(segments) == 0 {
		return false
	}
	_, isStreet := cutStreet(segments[len(segments)-1])
	return !isStreet
}

func filterTowns(towns []*town, isKept func(*town) bool) []*town {
	return slices.DeleteFunc(slices.Clone(towns), func(candidate *town) bool { return !isKept(candidate) })
}

func removeSpaces(text string) string { return strings.ReplaceAll(text, " ", "") }

// formatLabel joins the non-empty parts, without repeating a part such as Montréal's region.
func formatLabel(parts ...string) string {
	parts = slices.DeleteFunc(parts, func(part string) bool { return part == "" })
	return strings.Join(slices.Compact(parts), ", ")
}
