package complaint

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"aplomb/server/internal/report/document"
	"aplomb/server/test/documenttest"
)

func newContentWithSite(siteName string) document.Content {
	entry := documenttest.NewEntry("2026-06-01")
	entry.SiteName = siteName
	return documenttest.NewContent(entry)
}

func TestSanitizeText(t *testing.T) {
	for name, testCase := range map[string]struct{ text, expected string }{
		"keeps what Inter has":             {"Œuvre — n° 2 ™ Phở Ελλάς Київ", "Œuvre — n° 2 ™ Phở Ελλάς Київ"},
		"composes accents":                 {"Be\u0301ton", "Béton"},
		"removes invisible characters":     {"a\r\nb\x00\u202Ec \u200Dd", "a bc d"},
		"marks a text of only those":       {"\u200B", "□"},
		"gives unsupported code points":    {"Tour 中𠮷", "Tour [U+4E2D][U+20BB7]"},
		"takes no private use for emoji":   {"\uE001\U000F0000", "[U+E001][U+F0000]"},
		"marks what is past the 20th code": {strings.Repeat("中", 22) + "a", strings.Repeat("[U+4E2D]", 20) + "□□a"},
	} {
		assert.Equal(t, testCase.expected, newCanvas().sanitizeText(testCase.text), name)
	}
}

func TestEmojiSequenceIsOneGlyph(t *testing.T) {
	for _, text := range []string{"🏗️", "⚡", "❤️", "👷‍♀️", "👷🏽‍♂️", "🇨🇦", "1️⃣"} {
		glyphs := []rune(newCanvas().sanitizeText(text))
		require.Len(t, glyphs, 1, text)
		assert.True(t, isEmojiRune(glyphs[0]), text)
	}
}

func TestUnknownEmojiSequenceIsDrawnAsItsParts(t *testing.T) {
	page := newCanvas()
	assert.Equal(t, page.sanitizeText("🔨🚧"), page.sanitizeText("🔨\u200D🚧"))
}

func TestEmojiKeepTheirCharactersInTheDocument(t *testing.T) {
	page := buildPages(t, newContentWithSite("Tour🏗️Nord👷‍♀️👷🏽‍♂️"))[1]
	assert.Contains(t, page, "Tour 🏗️ Nord 👷‍♀️ 👷🏽‍♂️")
}

func TestEmojiFontIsEmbeddedOnlyWhenUsed(t *testing.T) {
	for siteName, expectedFontCount := range map[string]int{"Tour": 2, "中": 2, "🏗️": 3} {
		file, err := Build(newContentWithSite(siteName))
		require.NoError(t, err)
		assert.Equal(t, expectedFontCount, strings.Count(string(file), "/FontFile2"), siteName)
	}
}

func TestCodePointsAreExplainedOnlyWhenUsed(t *testing.T) {
	assert.Contains(t, buildPages(t, newContentWithSite("中"))[1], englishTexts.unsupportedTextNote)
	assert.NotContains(t, buildPages(t, newContentWithSite("🏗️"))[1], englishTexts.unsupportedTextNote)
}

func TestBoldFontHasEveryCharacterOfTheRegularFont(t *testing.T) {
	boldFont := mustParseFont(boldFontFile)
	for character := range rune(0x10000) {
		if isInTextFont(character) {
			_, hasGlyph := boldFont.NominalGlyph(character)
			require.True(t, hasGlyph, "%U", character)
		}
	}
}

func TestWrapTextKeepsEveryCharacterWithinTheWidth(t *testing.T) {
	page := newCanvas()
	rapid.Check(t, func(t *rapid.T) {
		text := page.sanitizeText(rapid.String().Draw(t, "text"))
		width := rapid.Float64Range(30, contentWidth).Draw(t, "width")
		lines := page.wrapText(text, bodyStyle, width)
		require.Equal(t, strings.ReplaceAll(text, " ", ""), strings.ReplaceAll(strings.Join(lines, ""), " ", ""))
		for _, line := range lines {
			require.LessOrEqual(t, page.measureText(line, bodyStyle), width+0.01)
		}
	})
}

// newContentWithCharacters spreads the characters from first to last over addresses of addressLength.
func newContentWithCharacters(first, last, addressLength rune) document.Content {
	content := documenttest.NewContent()
	for start := first; start <= last; start += addressLength {
		entry := documenttest.NewEntry("2026-06-01")
		for offset := range addressLength {
			entry.SiteAddress += string(start + offset)
		}
		content.Entries = append(content.Entries, entry)
	}
	return content
}

func TestBuildAcceptsEveryCharacter(t *testing.T) {
	assert.Contains(t, strings.Join(buildPages(t, newContentWithCharacters(0, 0x101FF, 256)), " "), "Signature")
}

func TestWholeEmojiBlockIsDrawn(t *testing.T) {
	const firstEmoticon, lastEmoticon = 0x1F600, 0x1F64F
	text := strings.Join(buildPages(t, newContentWithCharacters(firstEmoticon, lastEmoticon, maxSubstitutionCount)), " ")
	for character := rune(firstEmoticon); character <= lastEmoticon; character++ {
		assert.Contains(t, text, string(character))
	}
}
