package geo

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// A segment is the normalized words between two commas. A hyphenated name stays one word, with
// spaces for its hyphens, so that "Curé-Labelle" is never split into the town "Labelle".
type segment []string

var (
	postalCodePattern       = regexp.MustCompile(`(?i)\b[a-z]\d[a-z]?(?:[ -]?\d(?:[a-z]\d?)?)?\b`)
	civicNumberCommaPattern = regexp.MustCompile(`^(\s*\d+\s?[a-dA-D]?)\s*,`)
	civicNumberPattern      = regexp.MustCompile(`^\d[\d ]*[a-d]?$`)
	quebecCityPattern       = regexp.MustCompile(`(?i)qu[eé]bec city`)

	abbreviations = map[string]string{"st": "saint", "ste": "sainte", "mt": "mont", "mtl": "montreal"}

	// These precede the street name or unit number.
	leadingStreetTypes = strings.Fields(`rue avenue av ave boulevard boul bd blvd chemin ch rang route rte
		autoroute montee cote place promenade croissant terrasse impasse allee carre
		app apt appartement bureau local suite unit unite`)
	// These open a street name without identifying it.
	nameParticles = strings.Fields("de du des la le les saint sainte mont notre")
	// These follow the street name.
	streetSuffixes = strings.Fields("street road rd drive dr saint est ouest nord sud east west north south")
)

// normalizeName lower-cases text, removes accents and punctuation, and expands abbreviations.
func normalizeName(text string) string {
	unaccented := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return character
	}, norm.NFD.String(strings.ReplaceAll(strings.ToLower(text), "œ", "oe")))
	tokens := strings.FieldsFunc(unaccented, func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	for index, token := range tokens {
		if expansion, found := abbreviations[token]; found {
			tokens[index] = expansion
		}
	}
	return strings.Join(tokens, " ")
}

// parseAddress splits an address into non-empty segments, without its postal code and country.
func parseAddress(address string) []segment {
	address = postalCodePattern.ReplaceAllString(address, ",")
	address = quebecCityPattern.ReplaceAllString(address, "Québec")
	address = civicNumberCommaPattern.ReplaceAllString(address, "$1 ")
	var segments []segment
	for part := range strings.FieldsFuncSeq(address, isSegmentSeparator) {
		var words segment
		for field := range strings.FieldsSeq(part) {
			if word := normalizeName(field); word != "" {
				words = append(words, word)
			}
		}
		if len(words) > 0 {
			segments = append(segments, words)
		}
	}
	segments, _ = cutTrailingName(segments, "canada")
	return segments
}

func isSegmentSeparator(character rune) bool { return strings.ContainsRune(",;()\n", character) }

// cutTrailingName removes the normalized name from the end of segments and reports whether it was there.
func cutTrailingName(segments []segment, name string) ([]segment, bool) {
	if len(segments) == 0 {
		return segments, false
	}
	lastIndex := len(segments) - 1
	words := segments[lastIndex]
	for index := range words {
		if strings.Join(words[index:], " ") != name {
			continue
		}
		if index == 0 {
			return segments[:lastIndex], true
		}
		return append(slices.Clone(segments[:lastIndex]), words[:index]), true
	}
	return segments, false
}

// cutStreet returns the words after the first identifying word of a street name, which are the only
// ones that can name a town, and reports whether words holds a street.
func cutStreet(words segment) (segment, bool) {
	index := slices.IndexFunc(words, func(word string) bool {
		return unicode.IsDigit(rune(word[0])) || slices.Contains(leadingStreetTypes, word)
	})
	if index < 0 {
		return words, false
	}
	if civicNumberPattern.MatchString(words[index]) {
		index++
	}
	for index < len(words) && (slices.Contains(leadingStreetTypes, words[index]) || slices.Contains(nameParticles, words[index])) {
		index++
	}
	return words[min(index+1, len(words)):], true
}
