package workbook

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io/fs"
	"reflect"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"aplomb/server/api"
	"aplomb/server/internal/report/document"
	"aplomb/server/test/documenttest"
)

func buildFile(t *testing.T, content document.Content) []byte {
	t.Helper()
	file, err := Build(content)
	require.NoError(t, err)
	return file
}

func newSampleContent() document.Content {
	first, second, third := documenttest.NewEntry("2026-06-01"), documenttest.NewEntry("2026-06-02"), documenttest.NewEntry("2026-06-03")
	first.End, first.OvertimeHours, first.Notes = "16:45", 1.25, "Wall forms"
	first.Expenses = []api.Expense{
		{Category: api.ExpenseCategoryMeal, AmountCents: 1999, PhotoId: new("photo")},
		{Category: api.ExpenseCategoryParking, AmountCents: 115, Note: "Meter"},
	}
	second.Km = 0
	third.Sector, third.SiteAddress = api.SectorIndustrial, ""
	return documenttest.NewContent(first, second, third)
}

func TestEntriesSheetHasOneRowPerEntry(t *testing.T) {
	rows := documenttest.ReadSheetRows(t, buildFile(t, newSampleContent()), "Entries")
	require.Len(t, rows, 4)
	assert.Equal(t, [][]string{
		{"Date", "Site", "Regular (h)", "Overtime (h)", "km", "Expenses", "Employer", "Sector", "Start", "End", "Break (min)", "Notes"},
		{"2026-06-01", "Tour du Canal", "8.00", "1.25", "62.4", "$21.14", "Coffrages Boréal", "Commercial", "07:00", "16:45", "30", "Wall forms"},
	}, rows[:2])
}

func TestExpensesSheetHasOneRowPerExpense(t *testing.T) {
	assert.Equal(t, [][]string{
		{"2026-06-01", "Tour du Canal", "Coffrages Boréal", "Meal", "$19.99", "Yes"},
		{"2026-06-01", "Tour du Canal", "Coffrages Boréal", "Parking", "$1.15", "No", "Meter"},
	}, documenttest.ReadSheetRows(t, buildFile(t, newSampleContent()), "Expenses")[1:])
}

func TestTotalsSheetGroupsByEmployerAndSector(t *testing.T) {
	assert.Equal(t, [][]string{
		{"Coffrages Boréal", "Commercial", "16.00", "1.25", "17.25", "62.4", "$21.14"},
		{"Coffrages Boréal", "Industrial", "8.00", "0.00", "8.00", "62.4", "$0.00"},
		nil,
		{"Total", "", "24.00", "1.25", "25.25", "124.8", "$21.14"},
	}, documenttest.ReadSheetRows(t, buildFile(t, newSampleContent()), "Totals")[1:])
}

func TestTravelLogbookListsOnlyDaysWithKilometres(t *testing.T) {
	assert.Equal(t, [][]string{
		{"2026-06-01", "Tour du Canal, 100, rue du Canal, Montréal", "Site work for Coffrages Boréal", "62.4"},
		{"2026-06-03", "Tour du Canal", "Site work for Coffrages Boréal", "62.4"},
	}, documenttest.ReadSheetRows(t, buildFile(t, newSampleContent()), "Travel logbook")[1:])
}

func TestDatesAndFiguresAreNumberCells(t *testing.T) {
	file := documenttest.OpenWorkbook(t, buildFile(t, newSampleContent()))
	for cell, expected := range map[string]string{"A2": "46174", "D2": "1.25", "F2": "21.14", "K2": "30"} {
		value, err := file.GetCellValue("Entries", cell, excelize.Options{RawCellValue: true})
		require.NoError(t, err)
		cellType, err := file.GetCellType("Entries", cell)
		require.NoError(t, err)
		assert.Equal(t, expected, value)
		assert.Equal(t, excelize.CellTypeUnset, cellType, "a number cell has no type attribute")
	}
}

func TestUserTextStaysText(t *testing.T) {
	for _, text := range []string{"=1+1", "+1", "@A1", "007", "<b>&amp;", "Béton 🏗️\nniveau 2", "_x0041_", strings.Repeat("é", 5000)} {
		content := newSampleContent()
		content.Entries[0].Notes = text
		file := documenttest.OpenWorkbook(t, buildFile(t, content))
		value, err := file.GetCellValue("Entries", "L2")
		require.NoError(t, err)
		cellType, err := file.GetCellType("Entries", "L2")
		require.NoError(t, err)
		assert.Equal(t, text, value)
		assert.Equal(t, excelize.CellTypeInlineString, cellType)
	}
}

func TestEverySheetHasAFrozenHeaderAndAFilter(t *testing.T) {
	file := buildFile(t, newSampleContent())
	archive, err := zip.NewReader(bytes.NewReader(file), int64(len(file)))
	require.NoError(t, err)
	for index, filterRange := range []string{"$A$1:$L$4", "$A$1:$G$3", "$A$1:$G$3", "$A$1:$D$3"} {
		sheetXML, err := fs.ReadFile(archive, fmt.Sprintf("xl/worksheets/sheet%d.xml", index+1))
		require.NoError(t, err)
		assert.Contains(t, string(sheetXML), `state="frozen"`)
		assert.Contains(t, string(sheetXML), `<autoFilter ref="`+filterRange+`"`)
	}
}

func TestSheetDimensionCoversEveryRow(t *testing.T) {
	dimension, err := documenttest.OpenWorkbook(t, buildFile(t, newSampleContent())).GetSheetDimension("Totals")
	require.NoError(t, err)
	assert.Equal(t, "A1:G5", dimension)
}

func TestColumnWidthFitsTheLongestText(t *testing.T) {
	content := newSampleContent()
	content.Entries[2].SiteName = strings.Repeat("é", 40)
	width, err := documenttest.OpenWorkbook(t, buildFile(t, content)).GetColWidth("Entries", "B")
	require.NoError(t, err)
	assert.InDelta(t, 42, width, 0)
}

func TestFrenchWorkbookHasFrenchSheets(t *testing.T) {
	content := newSampleContent()
	content.Locale = api.LocaleFr
	assert.Equal(t, []string{"Quarts", "Dépenses", "Totaux", "Registre de déplacements"},
		documenttest.OpenWorkbook(t, buildFile(t, content)).GetSheetList())
}

func TestEveryLocaleDefinesEveryText(t *testing.T) {
	for locale, localeTexts := range textsByLocale {
		for field, value := range reflect.ValueOf(*localeTexts).Fields() {
			assert.False(t, value.IsZero(), "%s.%s", locale, field.Name)
		}
	}
}

func BenchmarkBuild(b *testing.B) {
	for _, entryCount := range []int{250, 2500, 25000} {
		content := documenttest.NewLongContent(entryCount)
		b.Run(fmt.Sprintf("entries=%d", entryCount), func(b *testing.B) {
			for b.Loop() {
				_, err := Build(content)
				require.NoError(b, err)
			}
		})
	}
}
