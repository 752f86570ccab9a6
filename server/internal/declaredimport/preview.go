// Package declaredimport parses a CSV, TSV or XLSX file of declared hours.
// A value with more than one reading produces a coded error.
package declaredimport

import (
	"bytes"
	"slices"
	"unicode/utf8"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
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
	errFileTooLarge    = apperror.New(api.ErrorCodePayloadTooLarge, "file exceeds %d bytes", MaxFileBytes)
	errTooManyRows     = apperror.New(api.ErrorCodeTooManyRows, "file exceeds %d rows", maxRowCount)
	errUnsupportedFile = apperror.New(api.ErrorCodeUnsupportedFile, "file is not a readable CSV, TSV or XLSX file within the sheet, column and unzipped size limits")
	errMissingHeader   = apperror.New(api.ErrorCodeMissingHeader, "file has no header row with period, employer and hours columns")
	errAmbiguousHeader = apperror.New(api.ErrorCodeAmbiguousHeader, "file has more than one period, employer or hours column, or more than one sheet of hours")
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
	Code       api.ImportErrorCode
	Value      string
}

// Preview holds one Row or LineError for each data line, in file order.
type Preview struct {
	Rows   []Row
	Errors []LineError
}

// ToAPI returns the wire format, whose lists are never null.
func (p Preview) ToAPI() api.ImportPreview {
	result := api.ImportPreview{Rows: []api.ImportRow{}, Errors: []api.ImportLineError{}}
	for _, row := range p.Rows {
		result.Rows = append(result.Rows, api.ImportRow{LineNumber: row.LineNumber, Period: row.Period, Employer: row.Employer, Hours: row.Hours})
	}
	for _, lineError := range p.Errors {
		result.Errors = append(result.Errors, api.ImportLineError{LineNumber: lineError.LineNumber, Code: lineError.Code, Value: lineError.Value})
	}
	return result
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
		return Preview{}, errFileTooLarge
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
		return Preview{}, errTooManyRows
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
		return Row{}, newLineError(current, api.ImportErrorCodeMissingEmployer, employer)
	}
	if utf8.RuneCountInString(employer) > maxEmployerLength {
		return Row{}, newLineError(current, api.ImportErrorCodeEmployerTooLong, employer)
	}
	hoursText := current.getCell(columns.hoursIndex)
	hours, code := parseHours(hoursText)
	if code != "" {
		return Row{}, newLineError(current, code, hoursText)
	}
	return Row{LineNumber: current.lineNumber, Period: period, Employer: employer, Hours: hours}, nil
}

func newLineError(current record, code api.ImportErrorCode, value string) *LineError {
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
		return nil, errTooManyRows
	}
	return append(records, current), nil
}
