package declaredimport

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"strconv"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestParseRoundTripsAnyColumnOrderAndDelimiter(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		order := rapid.Permutation([]int{0, 1, 2, 3}).Draw(t, "order")
		decimalSeparator := rapid.SampledFrom([]string{".", ","}).Draw(t, "decimalSeparator")
		var content bytes.Buffer
		writer := csv.NewWriter(&content)
		writer.Comma = rapid.SampledFrom(delimiters).Draw(t, "delimiter")
		writer.UseCRLF = rapid.Bool().Draw(t, "useCRLF")
		writeCells := func(cells ...string) {
			require.NoError(t, writer.Write([]string{cells[order[0]], cells[order[1]], cells[order[2]], cells[order[3]]}))
		}

		writeCells("Mois", "Employeur", "Heures", "Secteur")
		var expected Preview
		for index := range rapid.IntRange(1, 10).Draw(t, "rowCount") {
			row := Row{
				LineNumber: index + 2,
				Period:     fmt.Sprintf("%d-%02d", rapid.IntRange(minYear, maxYear).Draw(t, "year"), rapid.IntRange(1, 12).Draw(t, "month")),
				Employer:   rapid.StringMatching(`Béton [a-zéœ’&,;|"0-9]{1,20}`).Draw(t, "employer"),
				Hours:      float64(rapid.IntRange(0, maxHours*100).Draw(t, "hundredths")) / 100,
			}
			hours := strings.Replace(strconv.FormatFloat(row.Hours, 'f', -1, 64), ".", decimalSeparator, 1)
			writeCells(row.Period, row.Employer, hours, "Industriel")
			expected.Rows = append(expected.Rows, row)
		}
		writer.Flush()

		preview, err := Parse(content.Bytes())
		require.NoError(t, err)
		require.Equal(t, expected, preview)
	})
}

func TestParseReturnsOneResultPerLine(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		lines := rapid.SliceOf(rapid.StringMatching(`(2026-05|x);[a-c;, ]{0,6};[0-9,.:h-]{0,5}`)).Draw(t, "lines")
		preview, err := Parse([]byte(semicolonHeader + strings.Join(lines, "\n")))
		require.NoError(t, err)
		require.Equal(t, len(lines), len(preview.Rows)+len(preview.Errors))
	})
}

func FuzzParse(f *testing.F) {
	f.Add([]byte(commaHeader + "2026-05,\"Toitures, Nord\",152.5\n01/02/2026,A,1,234\n"))
	f.Add([]byte("Titre;;\r\nAnn\xe9e;Mois;Employeur;Heures\r\n2026;mai;B\xe9ton;16:15\r\nTotal;;;16 h\r\n"))
	f.Add(encodeWorkbook(f, newWorkbook(f, "2026-05", "Pavage Sud", 37.75)))
	f.Fuzz(func(t *testing.T, content []byte) {
		preview, _ := Parse(content)
		for _, row := range preview.Rows {
			require.Regexp(t, `^\d{4}-(0[1-9]|1[0-2])$`, row.Period)
			require.True(t, row.Hours >= 0 && row.Hours <= maxHours, "hours %v", row.Hours)
			require.True(t, row.Employer != "" && utf8.ValidString(row.Employer), "employer %q", row.Employer)
			require.LessOrEqual(t, utf8.RuneCountInString(row.Employer), maxEmployerLength)
		}
		for _, lineError := range preview.Errors {
			require.LessOrEqual(t, utf8.RuneCountInString(lineError.Value), maxErrorValueLength)
		}
	})
}
