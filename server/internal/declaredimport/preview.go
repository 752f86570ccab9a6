// Package declaredimport parses a CSV, TSV or XLSX file of declared hours.
// A value with more than one reading produces a coded error.
package declaredimport

import (
	"bytes"
	"errors"
	"fmt"
	"slices"
	"unicode/utf8"
)

// MaxFileBytes is the size limit of an imported file.
const MaxFileBytes = 2 << 20

const (
	maxRowCount = 10_000
	// maxRecordCount leaves room for title, header and total lines.
	maxRecordCount      = maxRowCount + 1_000
	maxEmployerLength   = 200
	maxErrorValueLength = 60
	zipSignature        = "PK\x03\x04"
)

// Errors that reject the whole file.
var (
	ErrFileTooLarge    = fmt.Errorf("file exceeds %d bytes", MaxFileBytes)
	ErrTooManyRows     = fmt.Errorf("file exceeds %d rows", maxRowCount)
	ErrUnsupportedFile = errors.New("file is not a readable CSV, TSV or XLSX file")
	ErrMissingHeader   = errors.New("file has no header row with period, employer and hours columns")
	ErrAmbiguousHeader = errors.New("file has an ambiguous header")
)

// ErrorCode is the reason that one line was rejected.
type ErrorCode string

// The values of the API's ImportErrorCode.
const (
	MissingPeriod   ErrorCode = "missing_period"
	InvalidPeriod   ErrorCode = "invalid_period"
	AmbiguousPeriod ErrorCode = "ambiguous_period"
	MissingEmployer ErrorCode = "missing_employer"
	EmployerTooLong ErrorCode = "employer_too_long"
	MissingHours    ErrorCode = "missing_hours"
	InvalidHours    ErrorCode = "invalid_hours"
	AmbiguousHours  ErrorCode = "ambiguous_hours"
	HoursOutOfRange ErrorCode = "hours_out_of_range"
	MalformedLine   ErrorCode = "malformed_line"
)

// Row is one accepted line. Period is YYYY-MM.
type Row struct {
	LineNumber int
	Period     string
	Employer   string
	Hours      float64
}

// LineError is one rejected line. Value is the offending cell.
type LineError struct {
	LineNumber int
	Code       ErrorCode
	Value      string
}

// Preview holds one Row or LineError for each data line, in file order.
type Preview struct {
	Rows   []Row
	Errors []LineError
}

// record is a non-blank line of a text file or row of a worksheet.
type record struct {
	lineNumber  int
	cells       []string
	isMalformed bool
}

func (r record) getCell(index int) string {
	if index < 0 || index >= len(r.cells) {
		return ""
	}
	return r.cells[index]
}

// table holds the records from the header row onward. delimiter is 0 for a worksheet.
type table struct {
	records   []record
	delimiter rune
}

// Parse reads the declarations in content. An error rejects the whole file.
func Parse(content []byte) (Preview, error) {
	if len(content) > MaxFileBytes {
		return Preview{}, ErrFileTooLarge
	}
	readTable := readTextTable
	if bytes.HasPrefix(content, []byte(zipSignature)) {
		readTable = readWorkbookTable
	}
	source, err := readTable(content)
	if err != nil {
		return Preview{}, err
	}
	return parseTable(source)
}

func parseTable(source table) (Preview, error) {
	columns, err := parseHeader(source.records[0])
	if err != nil {
		return Preview{}, err
	}
	var preview Preview
	for _, current := range source.records[1:] {
		if isTotalRow(current, columns) {
			continue
		}
		row, lineError := parseRow(current, columns, source.delimiter)
		switch {
		case lineError == nil:
			preview.Rows = append(preview.Rows, row)
		case isHeader(current):
			// Statements pasted one below another repeat the header, possibly in another order.
			if columns, err = parseHeader(current); err != nil {
				return Preview{}, err
			}
		default:
			preview.Errors = append(preview.Errors, *lineError)
		}
	}
	if len(preview.Rows)+len(preview.Errors) > maxRowCount {
		return Preview{}, ErrTooManyRows
	}
	return preview, nil
}

func parseRow(current record, columns header, delimiter rune) (Row, *LineError) {
	if lineError := checkAlignment(current, columns, delimiter); lineError != nil {
		return Row{}, lineError
	}
	periodText := columns.getPeriodText(current)
	period, code := parsePeriod(periodText)
	if code != "" {
		return Row{}, newLineError(current, code, periodText)
	}
	employer := current.getCell(columns.employerIndex)
	if len(splitTokens(employer)) == 0 {
		return Row{}, newLineError(current, MissingEmployer, employer)
	}
	if utf8.RuneCountInString(employer) > maxEmployerLength {
		return Row{}, newLineError(current, EmployerTooLong, employer)
	}
	hoursText := current.getCell(columns.hoursIndex)
	hours, code := parseHours(hoursText)
	if code != "" {
		return Row{}, newLineError(current, code, hoursText)
	}
	return Row{LineNumber: current.lineNumber, Period: period, Employer: employer, Hours: hours}, nil
}

func newLineError(current record, code ErrorCode, value string) *LineError {
	characters := []rune(value)
	return &LineError{
		LineNumber: current.lineNumber,
		Code:       code,
		Value:      string(characters[:min(len(characters), maxErrorValueLength)]),
	}
}

// appendRecord normalizes the cells of current and appends it unless it is blank.
func appendRecord(records []record, current record) ([]record, error) {
	for index, cell := range current.cells {
		current.cells[index] = normalizeCell(cell)
	}
	if !slices.ContainsFunc(current.cells, isFilled) {
		return records, nil
	}
	if len(records) == maxRecordCount {
		return nil, ErrTooManyRows
	}
	return append(records, current), nil
}
