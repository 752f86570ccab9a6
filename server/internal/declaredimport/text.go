package declaredimport

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html/charset"

	"aplomb/server/api"
)

// delimiters has the comma last because it also occurs inside titles.
var delimiters = []rune{'\t', ';', '|', ','}

var (
	newlineReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	fractionPattern = regexp.MustCompile(`^\d{1,3}( ?h)?$`)
)

func readTextTable(content []byte) (table, error) {
	text, err := decodeText(content)
	if err != nil {
		return table{}, err
	}
	for _, delimiter := range delimiters {
		if !strings.ContainsRune(text, delimiter) {
			continue
		}
		records, err := readRecords(text, delimiter)
		if err != nil {
			return table{}, err
		}
		if headerIndex := findHeaderIndex(records); headerIndex >= 0 {
			return table{records: records[headerIndex:], delimiter: delimiter}, nil
		}
	}
	return table{}, errMissingHeader
}

func decodeText(content []byte) (string, error) {
	// DetermineEncoding inspects 1,024 bytes and discards a final multi-byte character.
	firstNonASCII := slices.IndexFunc(content, func(value byte) bool { return value >= utf8.RuneSelf })
	sample := slices.Concat(content[max(firstNonASCII, 0):], []byte("\n"))
	encoding, _, _ := charset.DetermineEncoding(sample, "text/csv")
	decoded, err := encoding.NewDecoder().Bytes(content)
	if err != nil || bytes.ContainsRune(decoded, 0) || bytes.HasPrefix(decoded, []byte("%PDF")) {
		return "", errUnsupportedFile
	}
	return newlineReplacer.Replace(strings.TrimPrefix(string(decoded), "\uFEFF")), nil
}

func readRecords(text string, delimiter rune) ([]record, error) {
	var records []record
	for lineNumber := 1; ; {
		remainder := strings.TrimLeft(text, "\n")
		lineNumber += len(text) - len(remainder)
		if remainder == "" {
			return records, nil
		}
		current, byteCount := readRecord(remainder, delimiter)
		current.lineNumber = lineNumber
		var err error
		if records, err = appendRecord(records, current); err != nil {
			return nil, err
		}
		lineNumber += strings.Count(remainder[:byteCount], "\n")
		text = remainder[byteCount:]
	}
}

// readRecord reads the first record of text and returns its length in bytes.
// A quoting error consumes one line only, so that an unclosed quote cannot hide the lines below it.
func readRecord(text string, delimiter rune) (record, int) {
	line, _, _ := strings.Cut(text, "\n")
	if !strings.Contains(line, `"`) {
		return record{cells: strings.Split(line, string(delimiter))}, len(line)
	}
	reader := newCSVReader(strings.NewReader(text), delimiter)
	cells, err := reader.Read()
	if err == nil {
		return record{cells: cells}, int(reader.InputOffset())
	}
	if errors.Is(err, csv.ErrBareQuote) {
		reader = newCSVReader(strings.NewReader(line), delimiter)
		reader.LazyQuotes = true
		if cells, err = reader.Read(); err == nil {
			return record{cells: cells}, len(line)
		}
	}
	return record{cells: []string{line}, isMalformed: true}, len(line)
}

func newCSVReader(source io.Reader, delimiter rune) *csv.Reader {
	reader := csv.NewReader(source)
	reader.Comma = delimiter
	// TrimLeadingSpace would also consume the tab that ends an empty cell.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// checkAlignment rejects a line whose cells were shifted by an unquoted delimiter,
// such as 152,5 in a comma-separated file, which would otherwise read as 152.
func checkAlignment(current record, columns header, delimiter rune) *LineError {
	if delimiter == 0 {
		return nil
	}
	extraCells := current.cells[min(len(columns.cells), len(current.cells)):]
	nextIndex := columns.hoursIndex + 1
	isNextCellUnexplained := len(extraCells) > 0 || columns.getCell(nextIndex) == ""
	if delimiter == ',' && isNextCellUnexplained && fractionPattern.MatchString(current.getCell(nextIndex)) {
		return newLineError(current, api.ImportErrorCodeAmbiguousHours, current.getCell(columns.hoursIndex)+","+current.getCell(nextIndex))
	}
	if current.isMalformed || slices.ContainsFunc(extraCells, isFilled) {
		return newLineError(current, api.ImportErrorCodeMalformedLine, strings.Join(current.cells, string(delimiter)))
	}
	return nil
}
