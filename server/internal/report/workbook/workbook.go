// Package workbook builds the Excel export of a worker's log.
package workbook

import (
	"archive/zip"
	"cmp"
	"compress/flate"
	"fmt"
	"io"
	"maps"
	"math"
	"slices"
	"time"

	"github.com/xuri/excelize/v2"

	"aplomb/server/api"
	"aplomb/server/internal/report/document"
)

// Build returns the XLSX file for the entries of content.
func Build(content document.Content) ([]byte, error) {
	file := excelize.NewFile()
	defer func() { _ = file.Close() }()
	file.SetZipWriter(newFastZipWriter)
	if err := writeSheets(file, content); err != nil {
		return nil, fmt.Errorf("write sheets: %w", err)
	}
	buffer, err := file.WriteToBuffer()
	if err != nil {
		return nil, fmt.Errorf("write workbook: %w", err)
	}
	return buffer.Bytes(), nil
}

// newFastZipWriter trades a somewhat larger file for less than half the compression time.
func newFastZipWriter(output io.Writer) excelize.ZipWriter {
	archive := zip.NewWriter(output)
	archive.RegisterCompressor(zip.Deflate, func(output io.Writer) (io.WriteCloser, error) { return flate.NewWriter(output, flate.BestSpeed) })
	return archive
}

func writeSheets(file *excelize.File, content document.Content) error {
	t := textsByLocale[content.Locale]
	styleIDs, err := registerStyles(file, t.moneyNumberFormat)
	if err != nil {
		return err
	}
	createdAt := content.CreatedAt.UTC().Format(time.RFC3339)
	if err := file.SetDocProps(&excelize.DocProperties{Creator: "Aplomb", Created: createdAt, Modified: createdAt}); err != nil {
		return err
	}
	if err := file.SetSheetName(file.GetSheetName(0), t.entriesSheet); err != nil {
		return err
	}
	for _, current := range []sheet{
		t.newEntriesSheet(content.Entries), t.newExpensesSheet(content.Entries),
		t.newTotalsSheet(content.Entries), t.newTravelSheet(content.Entries),
	} {
		if _, err := file.NewSheet(current.name); err != nil {
			return err
		}
		if err := writeSheet(file, current, styleIDs); err != nil {
			return fmt.Errorf("sheet %q: %w", current.name, err)
		}
	}
	return nil
}

func (t *texts) newEntriesSheet(entries []document.Entry) sheet {
	result := sheet{name: t.entriesSheet, columns: []column{
		{t.date, dateFormat}, {t.site, textFormat}, {t.regular, hoursFormat}, {t.overtime, hoursFormat},
		{t.km, kmFormat}, {t.expenses, moneyFormat}, {t.employer, textFormat}, {t.sector, textFormat},
		{t.start, timeFormat}, {t.end, timeFormat}, {t.breakTime, integerFormat}, {t.notes, textFormat},
	}}
	for _, entry := range entries {
		result.rows = append(result.rows, []any{
			entry.Day, entry.SiteName, entry.RegularHours, entry.OvertimeHours,
			entry.Km, toDollars(document.SumEntries(entry).ExpenseCents), entry.Employer, t.sectors[entry.Sector],
			toDayFraction(entry.Start), toDayFraction(entry.End), entry.BreakMin, entry.Notes,
		})
	}
	return result
}

func (t *texts) newExpensesSheet(entries []document.Entry) sheet {
	result := sheet{name: t.expensesSheet, columns: []column{
		{t.date, dateFormat}, {t.site, textFormat}, {t.employer, textFormat}, {t.category, textFormat},
		{t.amount, moneyFormat}, {t.receipt, textFormat}, {t.notes, textFormat},
	}}
	for _, entry := range entries {
		for _, expense := range entry.Expenses {
			receipt := t.no
			if expense.PhotoId != nil {
				receipt = t.yes
			}
			result.rows = append(result.rows, []any{
				entry.Day, entry.SiteName, entry.Employer, t.categories[expense.Category],
				toDollars(expense.AmountCents), receipt, expense.Note,
			})
		}
	}
	return result
}

func (t *texts) newTotalsSheet(entries []document.Entry) sheet {
	type group struct {
		employerKey string
		sector      api.Sector
	}
	totalsByGroup, namesByKey := map[group]document.Totals{}, map[string]string{}
	for _, entry := range entries {
		key := group{entry.EmployerKey, entry.Sector}
		totals := totalsByGroup[key]
		totals.AddEntry(entry)
		totalsByGroup[key], namesByKey[entry.EmployerKey] = totals, entry.Employer
	}

	result := sheet{name: t.totalsSheet, totalRow: newTotalsRow(t.total, "", document.SumEntries(entries...)), columns: []column{
		{t.employer, textFormat}, {t.sector, textFormat}, {t.regular, hoursFormat}, {t.overtime, hoursFormat},
		{t.totalHours, hoursFormat}, {t.km, kmFormat}, {t.expenses, moneyFormat},
	}}
	for _, key := range slices.SortedFunc(maps.Keys(totalsByGroup), func(first, second group) int {
		return cmp.Or(cmp.Compare(first.employerKey, second.employerKey), cmp.Compare(first.sector, second.sector))
	}) {
		result.rows = append(result.rows, newTotalsRow(namesByKey[key.employerKey], t.sectors[key.sector], totalsByGroup[key]))
	}
	return result
}

func newTotalsRow(employer, sector string, totals document.Totals) []any {
	return []any{
		employer, sector, totals.RegularHours, totals.OvertimeHours,
		totals.RegularHours + totals.OvertimeHours, math.Round(totals.Km*100) / 100, toDollars(totals.ExpenseCents),
	}
}

func (t *texts) newTravelSheet(entries []document.Entry) sheet {
	result := sheet{name: t.travelSheet, columns: []column{
		{t.date, dateFormat}, {t.destination, textFormat}, {t.purpose, textFormat}, {t.km, kmFormat},
	}}
	for _, entry := range entries {
		if entry.Km == 0 {
			continue
		}
		destination := entry.SiteName
		if entry.SiteAddress != "" {
			destination += ", " + entry.SiteAddress
		}
		result.rows = append(result.rows, []any{entry.Day, destination, t.purposePrefix + entry.Employer, entry.Km})
	}
	return result
}

func toDollars(cents int) float64 {
	return float64(cents) / 100
}

func toDayFraction(localTime string) float64 {
	return document.ParseTimeOfDay(localTime).Hours() / 24
}
