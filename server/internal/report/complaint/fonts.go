package complaint

import (
	"bytes"
	_ "embed"
	"encoding/binary"
	"sync"
	"unicode"

	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/font/opentype"
)

const (
	textFontFamily  = "Inter"
	emojiFontFamily = "NotoEmoji"

	// gofpdf addresses only characters up to U+FFFF and forms no ligature, so an emoji
	// is drawn as the private-use character firstGlyphRune + its glyph id.
	firstGlyphRune = 0xE000
	lastGlyphRune  = 0xF8FF
)

var (
	//go:embed fonts/Inter-Regular.ttf
	regularFontFile []byte
	//go:embed fonts/Inter-Bold.ttf
	boldFontFile []byte
	//go:embed fonts/NotoEmoji-Medium.ttf
	emojiFontFile []byte

	getTextFont  = sync.OnceValue(func() *font.Font { return mustParseFont(regularFontFile) })
	getEmojiFont = sync.OnceValue(func() *font.Font { return mustParseFont(emojiFontFile) })
)

func mustParseFont(file []byte) *font.Font {
	face, err := font.ParseTTF(bytes.NewReader(file))
	if err != nil {
		panic(err)
	}
	return face.Font
}

// isInTextFont excludes Inter's private-use glyphs, which are not what the user typed.
func isInTextFont(character rune) bool {
	if ' ' <= character && character <= '~' {
		return true
	}
	_, hasGlyph := getTextFont().NominalGlyph(character)
	return hasGlyph && character <= 0xFFFF && !unicode.Is(unicode.Co, character)
}

// buildRemappedEmojiFont returns the emoji font with a cmap table that maps firstGlyphRune + n to glyph n.
func buildRemappedEmojiFont() ([]byte, error) {
	loader, err := opentype.NewLoader(bytes.NewReader(emojiFontFile))
	if err != nil {
		return nil, err
	}
	var tables []opentype.Table
	for _, tag := range loader.Tables() {
		content, err := loader.RawTable(tag)
		if tag == opentype.MustNewTag("cmap") {
			content, err = encodeEmojiCmap()
		}
		if err != nil {
			return nil, err
		}
		tables = append(tables, opentype.Table{Tag: tag, Content: content})
	}
	return opentype.WriteTTF(tables), nil
}

// encodeEmojiCmap follows https://learn.microsoft.com/typography/opentype/spec/cmap, format 4.
func encodeEmojiCmap() ([]byte, error) {
	return binary.Append(nil, binary.BigEndian, []uint16{
		0, 1, // version, numTables
		3, 1, 0, 12, // platformID, encodingID, subtableOffset (32 bits)
		4, 32, 0, // format, length, language
		4, 4, 1, 0, // segCountX2, searchRange, entrySelector, rangeShift
		lastGlyphRune, 0xFFFF, 0, // endCode, reservedPad
		firstGlyphRune, 0xFFFF, // startCode
		0x10000 - firstGlyphRune, 1, // idDelta
		0, 0, // idRangeOffset
	})
}
