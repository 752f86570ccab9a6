package declaredimport

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"aplomb/server/api"
)

const (
	commaHeader     = "period,employer,hours\n"
	semicolonHeader = "period;employer;hours\n"
)

func parseText(t *testing.T, text string) Preview {
	t.Helper()
	preview, err := Parse([]byte(text))
	require.NoError(t, err)
	return preview
}

func TestParseReadsEachLayout(t *testing.T) {
	cases := map[string]struct {
		text       string
		lineNumber int
	}{
		"comma":                 {commaHeader + "2026-05,Coffrages Boréal,37.5\n", 2},
		"quoted decimal comma":  {commaHeader + `2026-05, "Coffrages Boréal", "37,5"`, 2},
		"French with CRLF":      {"Période;Employeur;Heures\r\n2026-05;Coffrages Boréal;37,5\r\n", 2},
		"CR line endings":       {"Période;Employeur;Heures\r2026-05;Coffrages Boréal;37,5\r", 2},
		"tab and extra column":  {"Month\tSector\tEmployer\tHours\nMay 2026\t\tCoffrages Boréal\t37.5\n", 2},
		"title, blank, total":   {"\uFEFFRelevé 2026;;\n;;\nEMPLOYEUR; Mois ;Heures déclarées\n\nCoffrages Boréal;mai 2026;37,5 h\nTotal;;37,5 h\n", 5},
		"separator hint":        {"sep=;\n" + semicolonHeader + "2026-05;Coffrages Boréal;37:30\n", 3},
		"year column":           {"Année;Mois;Entreprise;Hrs\n2026;5;Coffrages Boréal;37h30\n", 2},
		"employer number":       {"No d’employeur;Nom de l’employeur;Mois;Heures\n12;Coffrages Boréal;2026-05;37,5\n", 2},
		"date beside period":    {"Date,Period,Employer,Hours\n2026-07-15,2026-05,Coffrages Boréal,37.5\n", 2},
		"trailing delimiter":    {commaHeader + "2026-05,Coffrages Boréal,37.5,\n", 2},
		"repeated header":       {commaHeader + "hours,period,employer\n37.5,2026-05,Coffrages Boréal\n", 3},
		"multi-line title":      {"\"Relevé\n2026\",,\n" + commaHeader + "2026-05,Coffrages Boréal,37.5\n", 4},
		"decomposed, invisible": {commaHeader + "2026-05,\u00a0Coffrages  Bore\u0301al\u200b,37.5\n", 2},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			expected := Preview{Rows: []Row{{testCase.lineNumber, "2026-05", "Coffrages Boréal", 37.5}}}
			assert.Equal(t, expected, parseText(t, testCase.text))
		})
	}
}

func TestParseDecodesExcelEncodings(t *testing.T) {
	// The first accent is past the first 1,024 bytes and is the last character of the file.
	text := "hours;period;employer\n" + strings.Repeat("8;2026-04;Toitures Nord\n", 60) + "8;2026-05;Pavage Gaspé"
	for name, fileEncoding := range map[string]encoding.Encoding{
		"UTF-8":        unicode.UTF8,
		"UTF-8 BOM":    unicode.UTF8BOM,
		"UTF-16LE":     unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
		"UTF-16BE":     unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
		"Windows-1252": charmap.Windows1252,
	} {
		t.Run(name, func(t *testing.T) {
			encoded, err := fileEncoding.NewEncoder().String(text)
			require.NoError(t, err)
			assert.Equal(t, "Pavage Gaspé", parseText(t, encoded).Rows[60].Employer)
		})
	}
}

func TestParseIgnoresTotalRows(t *testing.T) {
	for _, line := range []string{"Total;;8", ";TOTAL :;8", "2026-05;Sous-total;8", ";Total mai 2026;8", "Total Toitures Nord;;8", ";Grand total;8"} {
		assert.Equal(t, Preview{}, parseText(t, semicolonHeader+line), line)
	}
}

func TestParseKeepsEmployerNames(t *testing.T) {
	for _, employer := range []string{"Total Construction", "Rénovation Total", `Béton "Le Roc"`, "9123-4567 Québec inc.", "=1+1", "Entreprise Nord"} {
		preview := parseText(t, semicolonHeader+"2026-05;"+employer+";8 heures")
		assert.Contains(t, preview.Rows, Row{2, "2026-05", employer, 8})
	}
}

func TestParseReportsBadLineAndKeepsTheNext(t *testing.T) {
	longName := strings.Repeat("é", 201)
	for line, expected := range map[string]LineError{
		",Total Construction,8":           {2, api.ImportErrorCodeMissingPeriod, ""},
		"soon,Toitures Nord,8":            {2, api.ImportErrorCodeInvalidPeriod, "soon"},
		"01/02/2026,Toitures Nord,8":      {2, api.ImportErrorCodeAmbiguousPeriod, "01/02/2026"},
		"2026-05,-,8":                     {2, api.ImportErrorCodeMissingEmployer, "-"},
		"2026-05," + longName + ",8":      {2, api.ImportErrorCodeEmployerTooLong, strings.Repeat("é", 60)},
		"2026-05,Toitures Nord":           {2, api.ImportErrorCodeMissingHours, ""},
		"2026-05,Toitures Nord,n/a":       {2, api.ImportErrorCodeInvalidHours, "n/a"},
		"2026-05,Toitures Nord,152,5":     {2, api.ImportErrorCodeAmbiguousHours, "152,5"},
		"2026-05,Toitures Nord,745":       {2, api.ImportErrorCodeHoursOutOfRange, "745"},
		"2026-05,Toitures Nord, inc.,8.5": {2, api.ImportErrorCodeMalformedLine, "2026-05,Toitures Nord,inc.,8.5"},
		`2026-05,"Toitures Nord,8`:        {2, api.ImportErrorCodeMalformedLine, `2026-05,"Toitures Nord,8`},
	} {
		preview := parseText(t, commaHeader+line+"\n2026-06,\"Pavage Sud\",4\n")
		assert.Equal(t, Preview{Rows: []Row{{3, "2026-06", "Pavage Sud", 4}}, Errors: []LineError{expected}}, preview, line)
	}
}

func TestParseAcceptsTheRowLimit(t *testing.T) {
	preview := parseText(t, commaHeader+strings.Repeat("2026-05,Toitures Nord,1\n", maxRowCount))
	assert.Len(t, preview.Rows, maxRowCount)
}

func TestParseRejectsFile(t *testing.T) {
	cases := map[string]struct {
		text     string
		expected error
	}{
		"empty":             {"", errMissingHeader},
		"no header":         {"2026-05,Toitures Nord,8\n", errMissingHeader},
		"two hours columns": {"period,employer,regular hours,overtime hours\n", errAmbiguousHeader},
		"binary":            {"\xd0\xcf\x11\xe0\x00\x00", errUnsupportedFile},
		"PDF":               {"%PDF-1.7\n", errUnsupportedFile},
		"truncated ZIP":     {zipSignature + "data", errUnsupportedFile},
		"one row too many":  {commaHeader + strings.Repeat("2026-05,A,1\n", maxRowCount+1), errTooManyRows},
		"far too many rows": {commaHeader + strings.Repeat("2026-05,A,1\n", 10*maxRowCount), errTooManyRows},
		"one byte too many": {strings.Repeat("a", MaxFileBytes+1), errFileTooLarge},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := Parse([]byte(testCase.text))
			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}
