package complaint

import (
	"fmt"
	"slices"
	"strings"
	"unicode"

	"github.com/rivo/uniseg"
	"golang.org/x/text/unicode/norm"
)

const (
	// maxSubstitutionCount bounds the emoji and code points of one text, so that its row fits on a page.
	maxSubstitutionCount = 20
	placeholder          = "□"
	codePointPrefix      = "[U+"
)

// sanitizeText returns text in characters that the canvas can draw, with single spaces.
// Text that has only invisible characters becomes a placeholder, so that it is not mistaken for an empty value.
func (c *canvas) sanitizeText(text string) string {
	sanitized := strings.Map(replaceSpace, norm.NFC.String(text))
	if strings.ContainsFunc(sanitized, needsSubstitution) {
		sanitized = c.substituteClusters(sanitized)
	}
	for strings.Contains(sanitized, "  ") {
		sanitized = strings.ReplaceAll(sanitized, "  ", " ")
	}
	if sanitized = strings.TrimSpace(sanitized); sanitized == "" && strings.TrimSpace(text) != "" {
		return placeholder
	}
	return sanitized
}

func replaceSpace(character rune) rune {
	if character != '\u00A0' && unicode.IsSpace(character) {
		return ' '
	}
	return character
}

func isInvisible(character rune) bool {
	return (character < ' ' || character > '~') && unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector)
}

func needsSubstitution(character rune) bool {
	return isInvisible(character) || !isInTextFont(character)
}

// substituteClusters replaces each emoji by its emoji rune, and each character that no font has by its code point.
func (c *canvas) substituteClusters(text string) string {
	var result strings.Builder
	substitutionCount := 0
	for _, cluster := range c.splitClusters(text) {
		switch {
		case !slices.ContainsFunc(cluster, needsSubstitution):
			result.WriteString(string(cluster))
		case substitutionCount == maxSubstitutionCount:
			result.WriteString(placeholder)
			c.hasUnsupportedText = true
		default:
			result.WriteString(c.substituteCluster(cluster))
			substitutionCount++
		}
	}
	return result.String()
}

// splitClusters returns each emoji sequence whole, and every other visible character alone.
func (c *canvas) splitClusters(text string) (clusters [][]rune) {
	for graphemes := uniseg.NewGraphemes(text); graphemes.Next(); {
		grapheme := graphemes.Runes()
		if len(grapheme) > 1 && c.isEmoji(grapheme) {
			clusters = append(clusters, grapheme)
			continue
		}
		for _, character := range grapheme {
			if !isInvisible(character) {
				clusters = append(clusters, []rune{character})
			}
		}
	}
	return clusters
}

func (c *canvas) isEmoji(cluster []rune) bool {
	_, isEmoji := c.emojis.addEmoji(cluster)
	return isEmoji && cluster[0] != ' '
}

func (c *canvas) substituteCluster(cluster []rune) string {
	if character, isEmoji := c.emojis.addEmoji(cluster); isEmoji {
		return string(character)
	}
	c.hasUnsupportedText = true
	return fmt.Sprintf("%s%04X]", codePointPrefix, cluster[0])
}
