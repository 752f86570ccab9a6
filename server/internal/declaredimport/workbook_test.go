package declaredimport

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

const firstSheet = "Sheet1"

var headerCells = []any{"Période", "Employeur", "Heures"}

// newWorkbook returns a title in row 1, the header in row 3 and cells in row 4.
func newWorkbook(t testing.TB, cells ...any) *excelize.File {
	t.Helper()
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetCellValue(firstSheet, "A1", "Relevé"))
	require.NoError(t, workbook.SetSheetRow(firstSheet, "A3", &headerCells))
	require.NoError(t, workbook.SetSheetRow(firstSheet, "A4", &cells))
	return workbook
}

func setNumberFormat(t *testing.T, workbook *excelize.File, cell, format string) {
	t.Helper()
	style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &format})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle(firstSheet, cell, cell, style))
}

func encodeWorkbook(t testing.TB, workbook *excelize.File) []byte {
	t.Helper()
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}

func assertWorkbookRow(t *testing.T, workbook *excelize.File) {
	t.Helper()
	preview, err := Parse(encodeWorkbook(t, workbook))
	require.NoError(t, err)
	assert.Equal(t, Preview{Rows: []Row{{4, "2026-05", "Pavage Sud", 37.75}}}, preview)
}

func TestParseReadsDateCell(t *testing.T) {
	assertWorkbookRow(t, newWorkbook(t, time.Date(2026, 5, 1, 0, 0, 0, 0, time.UTC), "Pavage Sud", 37.75))
}

func TestParseReadsDateCellOf1904Workbook(t *testing.T) {
	workbook := newWorkbook(t, 44681, "Pavage Sud", 37.75)
	require.NoError(t, workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}))
	setNumberFormat(t, workbook, "A4", "mmm-yy")
	assertWorkbookRow(t, workbook)
}

func TestParseReadsStoredHoursRatherThanDisplayedHours(t *testing.T) {
	workbook := newWorkbook(t, "2026-05", "Pavage Sud", 37.75)
	setNumberFormat(t, workbook, "C4", "0")
	assertWorkbookRow(t, workbook)
}

func TestParseReadsDurationCell(t *testing.T) {
	for _, format := range []string{"[h]:mm", "[h]:mm:ss", `[h]" h "mm`} {
		workbook := newWorkbook(t, "2026-05", "Pavage Sud", 37.75/24)
		setNumberFormat(t, workbook, "C4", format)
		assertWorkbookRow(t, workbook)
	}
}

func newTwoSheetWorkbook(t *testing.T) *excelize.File {
	t.Helper()
	workbook := newWorkbook(t, "2026-05", "Pavage Sud", 37.75)
	_, err := workbook.NewSheet("Copy")
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow("Copy", "A1", &headerCells))
	return workbook
}

func TestParseRejectsTwoSheetsOfHours(t *testing.T) {
	_, err := Parse(encodeWorkbook(t, newTwoSheetWorkbook(t)))
	assert.ErrorIs(t, err, errAmbiguousHeader)
}

func TestParseIgnoresHiddenSheet(t *testing.T) {
	workbook := newTwoSheetWorkbook(t)
	require.NoError(t, workbook.SetSheetVisible("Copy", false))
	assertWorkbookRow(t, workbook)
}

func TestParseRejectsWorkbookPastUnzippedLimit(t *testing.T) {
	workbook := newWorkbook(t, "2026-05", "Pavage Sud", 37.75)
	workbook.Pkg.Store("xl/padding.bin", []byte(strings.Repeat("0", maxUnzippedBytes)))
	_, err := Parse(encodeWorkbook(t, workbook))
	assert.ErrorIs(t, err, errUnsupportedFile)
}

func TestParseRejectsWorkbookPastColumnLimit(t *testing.T) {
	workbook := newWorkbook(t, "2026-05", "Pavage Sud", 37.75)
	require.NoError(t, workbook.SetCellValue(firstSheet, "XFD4", 1))
	_, err := Parse(encodeWorkbook(t, workbook))
	assert.ErrorIs(t, err, errUnsupportedFile)
}

func TestParseRejectsWorkbookPastSharedStringLimit(t *testing.T) {
	workbook := newWorkbook(t, "2026-05", "Pavage Sud", 37.75, strings.Repeat("é", maxSharedStringBytes/2+1))
	_, err := Parse(encodeWorkbook(t, workbook))
	assert.ErrorIs(t, err, errUnsupportedFile)
}

func TestParseRejectsWorkbookThatRepeatsALongString(t *testing.T) {
	workbook := newWorkbook(t, slices.Repeat([]any{strings.Repeat("a", 30_000)}, 200)...)
	_, err := Parse(encodeWorkbook(t, workbook))
	assert.ErrorIs(t, err, errUnsupportedFile)
}

func newWorkbookWithRows(t testing.TB, rowCount int) []byte {
	t.Helper()
	workbook := newWorkbook(t)
	for index := range rowCount {
		require.NoError(t, workbook.SetSheetRow(firstSheet, fmt.Sprintf("A%d", index+4), &[]any{"2026-05", "Pavage Sud", 8}))
	}
	return encodeWorkbook(t, workbook)
}

func TestParseRejectsWorkbookPastRowLimit(t *testing.T) {
	_, err := Parse(newWorkbookWithRows(t, maxRecordCount))
	assert.ErrorIs(t, err, errTooManyRows)
}

func BenchmarkParse(b *testing.B) {
	for name, content := range map[string][]byte{
		"csv":          []byte(commaHeader + strings.Repeat("2026-05,Pavage Sud,8\n", maxRowCount)),
		"xlsx":         newWorkbookWithRows(b, maxRowCount),
		"csv/noHeader": []byte(strings.Repeat(strings.Repeat("a,b;c\t|", 29)+"\n", maxRowCount)),
	} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				_, _ = Parse(content)
			}
		})
	}
}
