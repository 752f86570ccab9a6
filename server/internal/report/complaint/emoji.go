package complaint

import (
	"fmt"
	"slices"
	"unicode"
	"unicode/utf16"

	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/harfbuzz"
)

// In laid-out text an emoji is one character: firstEmojiRune + its index in the document's emojiSet.
// No font has a glyph from there on, since Unicode reserves the range for private use.
const firstEmojiRune = 0xF0000

// emoji is a sequence of characters that the emoji font draws as one glyph.
type emoji struct {
	text  string
	glyph font.GID
	// width is a fraction of the font size.
	width float64
}

// emojiSet holds the emoji of one document. The zero value is empty and has loaded no font.
type emojiSet struct {
	shaper      *harfbuzz.Font
	emojis      []emoji
	runesByText map[string]rune
}

func isEmojiRune(character rune) bool {
	return character >= firstEmojiRune
}

func isSkinTone(character rune) bool {
	return 0x1F3FB <= character && character <= 0x1F3FF
}

func (s *emojiSet) getEmoji(character rune) emoji {
	return s.emojis[character-firstEmojiRune]
}

// addEmoji returns the emoji rune that stands for cluster, or false unless the font draws cluster as one glyph.
func (s *emojiSet) addEmoji(cluster []rune) (rune, bool) {
	text := string(cluster)
	if character, isKnown := s.runesByText[text]; isKnown {
		return character, true
	}
	if s.shaper == nil {
		s.shaper, s.runesByText = harfbuzz.NewFont(font.NewFace(getEmojiFont())), map[string]rune{}
	}
	buffer := harfbuzz.NewBuffer()
	// The font is monochrome and has no ligature with a skin tone.
	toneless := append([]rune{cluster[0]}, slices.DeleteFunc(slices.Clone(cluster[1:]), isSkinTone)...)
	buffer.AddRunes(toneless, 0, len(toneless))
	buffer.GuessSegmentProperties()
	buffer.Flags = harfbuzz.RemoveDefaultIgnorables
	buffer.Shape(s.shaper, nil)
	character := firstEmojiRune + rune(len(s.emojis))
	if len(buffer.Info) != 1 || buffer.Info[0].Glyph == 0 || character > unicode.MaxRune {
		return 0, false
	}
	s.emojis = append(s.emojis, emoji{text, buffer.Info[0].Glyph, float64(buffer.Pos[0].XAdvance) / float64(s.shaper.XScale)})
	s.runesByText[text] = character
	return character, true
}

// drawEmoji embeds the emoji font on its first call. ActualText gives a PDF reader the emoji's real characters.
func (c *canvas) drawEmoji(left, baseline float64, current emoji) {
	if !c.hasEmojiFont {
		file, err := buildRemappedEmojiFont()
		c.pdf.SetError(err)
		c.pdf.AddUTF8FontFromBytes(emojiFontFamily, "", file)
		c.hasEmojiFont = true
	}
	c.pdf.SetFont(emojiFontFamily, "", c.style.size)
	c.pdf.RawWriteStr(fmt.Sprintf("/Span <</ActualText <FEFF%s>>> BDC", formatUTF16(current.text)))
	c.pdf.Text(left, baseline, string(firstGlyphRune+rune(current.glyph)))
	c.pdf.RawWriteStr("EMC")
	c.selectTextFont()
}

func formatUTF16(text string) (hexDigits string) {
	for _, codeUnit := range utf16.Encode([]rune(text)) {
		hexDigits += fmt.Sprintf("%04X", codeUnit)
	}
	return hexDigits
}
