package complaint

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// sanitizeText removes emoji and control characters: gofpdf fails above U+FFFF, and Inter has no pictographs.
// Text with nothing else becomes a box, so that it is not mistaken for an empty value.
func sanitizeText(text string) string {
	sanitized := strings.Map(func(character rune) rune {
		switch {
		case character == '\u00A0' || (character >= ' ' && character <= '~'):
			return character
		case unicode.IsSpace(character):
			return ' '
		case character > 0xFFFF && unicode.In(character, unicode.L, unicode.N):
			return '□'
		case character > 0xFFFF, !unicode.IsGraphic(character), unicode.In(character, unicode.Variation_Selector, unicode.Me),
			character >= '⌀' && unicode.Is(unicode.So, character):
			return -1
		}
		return character
	}, norm.NFC.String(text))
	for strings.Contains(sanitized, "  ") {
		sanitized = strings.ReplaceAll(sanitized, "  ", " ")
	}
	if sanitized = strings.TrimSpace(sanitized); sanitized == "" && strings.TrimSpace(text) != "" {
		return "□"
	}
	return sanitized
}
