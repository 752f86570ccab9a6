package declaredimport

import (
	"bytes"
	"errors"
	"fmt"
	"math"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
)

const (
	// maxSheetTextBytes counts each use of a shared string.
	maxSheetTextBytes = 4 << 20
	maxColumnCount    = 256
	maxSheetCount     = 50
	// Serial numbers in this range are the dates from 1954 to 2119.
	minDateSerial = 20_000
	maxDateSerial = 80_000
)

// readWorkbookTable returns the one visible worksheet that has a header row.
func readWorkbookTable(content []byte) (table, error) {
	if !isArchiveWithinLimits(content) {
		return table{}, errUnsupportedFile
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{
		UnzipSizeLimit:    maxUnzippedBytes,
		UnzipXMLSizeLimit: maxUnzippedBytes,
	})
	if err != nil {
		return table{}, errUnsupportedFile
	}
	defer func() { _ = workbook.Close() }()

	sheets := workbook.GetSheetList()
	if len(sheets) == 0 || len(sheets) > maxSheetCount {
		return table{}, errUnsupportedFile
	}
	var source table
	for _, sheet := range sheets {
		records, err := readVisibleSheet(workbook, sheet)
		if errors.Is(err, errTooManyRows) {
			return table{}, err
		}
		if err != nil {
			return table{}, errUnsupportedFile
		}
		headerIndex := findHeaderIndex(records)
		if headerIndex < 0 {
			continue
		}
		if source.records != nil {
			return table{}, errAmbiguousHeader
		}
		source.records = records[headerIndex:]
	}
	if source.records == nil {
		return table{}, errMissingHeader
	}
	return source, nil
}

// readVisibleSheet reads each row twice: the raw value has the full precision,
// and only the displayed value tells a date or a duration from a number.
func readVisibleSheet(workbook *excelize.File, sheet string) ([]record, error) {
	if isVisible, err := workbook.GetSheetVisible(sheet); err != nil || !isVisible {
		return nil, err
	}
	properties, propertiesErr := workbook.GetWorkbookProps()
	rawRows, rawErr := workbook.Rows(sheet)
	displayedRows, displayedErr := workbook.Rows(sheet)
	if err := errors.Join(propertiesErr, rawErr, displayedErr); err != nil {
		return nil, err
	}
	defer func() { _, _ = rawRows.Close(), displayedRows.Close() }()
	isDate1904 := properties.Date1904 != nil && *properties.Date1904

	var records []record
	textBytes := 0
	for lineNumber := 1; rawRows.Next() && displayedRows.Next(); lineNumber++ {
		cells, err := readCells(rawRows, displayedRows, isDate1904)
		if err != nil {
			return nil, err
		}
		if textBytes += len(strings.Join(cells, "")); textBytes > maxSheetTextBytes {
			return nil, errUnsupportedFile
		}
		if records, err = appendRecord(records, record{lineNumber: lineNumber, cells: cells}); err != nil {
			return nil, err
		}
	}
	return records, rawRows.Error()
}

func readCells(rawRows, displayedRows *excelize.Rows, isDate1904 bool) ([]string, error) {
	cells, rawErr := rawRows.Columns(excelize.Options{RawCellValue: true})
	displayedCells, displayedErr := displayedRows.Columns()
	if err := errors.Join(rawErr, displayedErr); err != nil {
		return nil, err
	}
	if len(cells) > maxColumnCount {
		return nil, fmt.Errorf("column count %d exceeds %d", len(cells), maxColumnCount)
	}
	for index := range min(len(cells), len(displayedCells)) {
		cells[index] = convertCell(cells[index], displayedCells[index], isDate1904)
	}
	return cells, nil
}

// convertCell returns the text that a CSV file would hold for the cell.
func convertCell(raw, displayed string, isDate1904 bool) string {
	number, err := strconv.ParseFloat(raw, 64)
	if err != nil || raw == displayed {
		return raw
	}
	if date, isDate := formatDateSerial(number, isDate1904); isDate {
		return date
	}
	if isDuration(number, displayed) {
		minuteCount := int(math.Round(number * 24 * 60))
		return fmt.Sprintf("%d:%02d", minuteCount/60, minuteCount%60)
	}
	return strconv.FormatFloat(number, 'g', 15, 64)
}

func formatDateSerial(number float64, isDate1904 bool) (date string, isDate bool) {
	if math.IsNaN(number) || number < minDateSerial || number > maxDateSerial {
		return "", false
	}
	instant, err := excelize.ExcelDateToTime(number, isDate1904)
	return instant.Format(time.DateOnly), err == nil
}

// isDuration reports whether number counts days and is displayed as 16:15 or 16 h 15.
func isDuration(number float64, displayed string) bool {
	return number >= 0 && number < minDateSerial &&
		(strings.Contains(displayed, ":") || durationPattern.MatchString(strings.ToLower(displayed)))
}
