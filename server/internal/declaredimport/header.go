package declaredimport

import (
	"slices"
	"strings"
)

type columnKind string

const (
	unknownColumn  columnKind = ""
	hoursColumn    columnKind = "hours"
	periodColumn   columnKind = "period"
	dateColumn     columnKind = "date"
	yearColumn     columnKind = "year"
	employerColumn columnKind = "employer"
)

const (
	maxHeaderCellBytes  = 100
	maxTitleRecordCount = 100
)

// columnKeywords is in priority order: "Heures déclarées par l'employeur" is an hours column,
// and "Employer number" is not the employer's name.
var columnKeywords = []struct {
	kind     columnKind
	keywords []string
}{
	{unknownColumn, []string{"rate", "taux"}},
	{hoursColumn, []string{"hours", "hour", "heures", "heure", "hrs", "hres", "h"}},
	{unknownColumn, []string{"number", "numero", "no", "n", "id", "code", "address", "adresse", "phone", "telephone"}},
	{periodColumn, []string{"period", "periode", "month", "mois"}},
	{dateColumn, []string{"date"}},
	{yearColumn, []string{"year", "annee"}},
	{employerColumn, []string{"employer", "employeur", "employers", "employeurs", "company", "compagnie", "entreprise", "contractor", "entrepreneur"}},
}

var (
	totalKeywords   = []string{"total", "totals", "totaux", "subtotal"}
	totalQualifiers = []string{"sous", "sub", "grand", "general", "des", "du", "de", "of", "for", "heures", "hours", "mois", "month", "annuel", "annual"}
)

// header locates the columns. yearIndex is -1 when the year has no column of its own.
type header struct {
	record
	periodIndex, yearIndex, employerIndex, hoursIndex int
}

func classifyColumn(cell string) columnKind {
	if len(cell) > maxHeaderCellBytes {
		return unknownColumn
	}
	tokens := splitTokens(cell)
	for _, candidate := range columnKeywords {
		if containsAny(tokens, candidate.keywords) {
			return candidate.kind
		}
	}
	return unknownColumn
}

func indexColumns(current record) map[columnKind][]int {
	indexes := map[columnKind][]int{}
	for index, cell := range current.cells {
		if kind := classifyColumn(cell); kind != unknownColumn {
			indexes[kind] = append(indexes[kind], index)
		}
	}
	// Beside a period column, a date is that of the statement or the payment.
	if len(indexes[periodColumn]) == 0 {
		indexes[periodColumn] = indexes[dateColumn]
	}
	return indexes
}

// findHeaderIndex returns -1 unless a header follows at most maxTitleRecordCount records.
func findHeaderIndex(records []record) int {
	return slices.IndexFunc(records[:min(len(records), maxTitleRecordCount+1)], isHeader)
}

func isHeader(current record) bool {
	if len(current.cells) < 3 || len(current.cells) > maxColumnCount {
		return false
	}
	indexes := indexColumns(current)
	return len(indexes[periodColumn]) > 0 && len(indexes[employerColumn]) > 0 && len(indexes[hoursColumn]) > 0
}

// parseHeader requires a record for which isHeader is true.
func parseHeader(current record) (header, error) {
	indexes := indexColumns(current)
	for _, kind := range []columnKind{periodColumn, employerColumn, hoursColumn} {
		if len(indexes[kind]) > 1 {
			return header{}, errAmbiguousHeader
		}
	}
	columns := header{
		record:        current,
		periodIndex:   indexes[periodColumn][0],
		yearIndex:     -1,
		employerIndex: indexes[employerColumn][0],
		hoursIndex:    indexes[hoursColumn][0],
	}
	if len(indexes[yearColumn]) == 1 {
		columns.yearIndex = indexes[yearColumn][0]
	}
	return columns, nil
}

// getPeriodText returns the period cell, joined with the year cell when it holds only a month.
func (h header) getPeriodText(current record) string {
	text := current.getCell(h.periodIndex)
	if tokens := splitTokens(text); len(tokens) == 1 && parseMonth(tokens[0]) != 0 {
		return strings.TrimSpace(text + " " + current.getCell(h.yearIndex))
	}
	return text
}

func isTotalRow(current record, columns header) bool {
	period, employer := current.getCell(columns.periodIndex), current.getCell(columns.employerIndex)
	if current.isMalformed {
		return false
	}
	if period == "" && employer == "" {
		return slices.ContainsFunc(current.cells, isTotalLabel)
	}
	return containsAny(splitTokens(period), totalKeywords) || isTotalLabel(employer)
}

// isTotalLabel accepts "Sous-total" and "Total mai 2026", but not the name "Total Construction".
func isTotalLabel(cell string) bool {
	tokens := splitTokens(cell)
	return containsAny(tokens, totalKeywords) && !slices.ContainsFunc(tokens, func(token string) bool {
		isDatePart := monthsByName[token] != 0 || (len(token) == 4 && parseYear(token) != 0)
		return !isDatePart && !slices.Contains(totalKeywords, token) && !slices.Contains(totalQualifiers, token)
	})
}

func containsAny(tokens, keywords []string) bool {
	return slices.ContainsFunc(tokens, func(token string) bool { return slices.Contains(keywords, token) })
}
