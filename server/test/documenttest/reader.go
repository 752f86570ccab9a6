package documenttest

import (
	"bytes"
	"compress/zlib"
	"encoding/hex"
	"io"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"
)

var (
	pageStreamPattern = regexp.MustCompile(`/Contents \d+ 0 R>>\nendobj\n\d+ 0 obj\n<<[^>]*>>\nstream\n`)
	textPattern       = regexp.MustCompile(`(?s)BT (\S+) (\S+) Td \(((?:[^\\)]|\\.)*)\) Tj`)
	// emojiPattern matches the text operators of an emoji, and captures its ActualText.
	emojiPattern    = regexp.MustCompile(`(?s)/Span <</ActualText <FEFF(\w+)>>> BDC.*?(BT \S+ \S+ Td) .*?\nEMC`)
	stringEscaper   = strings.NewReplacer(`\`, `\\`, `)`, `\)`)
	stringUnescaper = strings.NewReplacer(`\\`, `\`, `\(`, `(`, `\)`, `)`, `\r`, "\r")
)

// ReadPDFPages returns the text of each page of a gofpdf file in drawing order, joined by plain spaces.
// It fails the test if any text starts outside the printable area.
// The PDF readers available for Go garble characters above U+00FF, the minus sign included.
func ReadPDFPages(t testing.TB, content []byte) []string {
	t.Helper()
	decoder := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder()
	var pages []string
	for _, location := range pageStreamPattern.FindAllIndex(content, -1) {
		reader, err := zlib.NewReader(bytes.NewReader(content[location[1]:]))
		require.NoError(t, err)
		stream, err := io.ReadAll(reader)
		require.NoError(t, err)
		var lines []string
		for _, match := range textPattern.FindAllStringSubmatch(inlineActualText(t, string(stream)), -1) {
			line, err := decoder.String(stringUnescaper.Replace(match[3]))
			require.NoError(t, err)
			requirePrintable(t, match[1], 612, line)
			requirePrintable(t, match[2], 792, line)
			lines = append(lines, line)
		}
		pages = append(pages, strings.ReplaceAll(strings.Join(lines, " "), "\u00A0", " "))
	}
	require.NotEmpty(t, pages)
	return pages
}

// inlineActualText replaces each emoji's glyph by the characters that a PDF reader copies.
func inlineActualText(t testing.TB, stream string) string {
	t.Helper()
	return emojiPattern.ReplaceAllStringFunc(stream, func(span string) string {
		match := emojiPattern.FindStringSubmatch(span)
		text, err := hex.DecodeString(match[1])
		require.NoError(t, err)
		return match[2] + " (" + stringEscaper.Replace(string(text)) + ") Tj"
	})
}

func requirePrintable(t testing.TB, coordinate string, pageLength float64, line string) {
	t.Helper()
	const unprintableMargin = 24
	position, err := strconv.ParseFloat(coordinate, 64)
	require.NoError(t, err)
	require.InDelta(t, pageLength/2, position, pageLength/2-unprintableMargin, "position of %q", line)
}

// OpenWorkbook parses an XLSX file.
func OpenWorkbook(t testing.TB, content []byte) *excelize.File {
	t.Helper()
	file, err := excelize.OpenReader(bytes.NewReader(content))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, file.Close()) })
	return file
}

// ReadSheetRows returns the displayed values of a sheet.
func ReadSheetRows(t testing.TB, content []byte, sheet string) [][]string {
	t.Helper()
	rows, err := OpenWorkbook(t, content).GetRows(sheet)
	require.NoError(t, err)
	return rows
}
