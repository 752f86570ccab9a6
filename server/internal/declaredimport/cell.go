package declaredimport

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var tokenPattern = regexp.MustCompile(`\pL+|\d+`)

// normalizeCell collapses whitespace and removes invisible characters, a byte-order mark included.
func normalizeCell(cell string) string {
	visible := strings.Map(func(character rune) rune {
		if !unicode.IsSpace(character) && unicode.In(character, unicode.Cc, unicode.Cf) {
			return -1
		}
		return character
	}, cell)
	return norm.NFC.String(strings.Join(strings.Fields(visible), " "))
}

// splitTokens returns the runs of letters and of digits in text, in lower case and without accents.
func splitTokens(text string) []string {
	folded := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
	return tokenPattern.FindAllString(folded, -1)
}

func isFilled(cell string) bool {
	return cell != ""
}
