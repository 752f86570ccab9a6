package complaint

import (
	"fmt"
	"reflect"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/api"
	"aplomb/server/internal/report/document"
	"aplomb/server/test/documenttest"
)

func buildPages(t *testing.T, content document.Content) []string {
	t.Helper()
	file, err := Build(content)
	require.NoError(t, err)
	return documenttest.ReadPDFPages(t, file)
}

// newDeclaredContent returns 16 logged hours in 2026-06 against declaredHours.
func newDeclaredContent(declaredHours float64) document.Content {
	content := documenttest.NewContent(documenttest.NewEntry("2026-06-01"), documenttest.NewEntry("2026-06-02"))
	content.Declarations = []api.DeclaredHours{documenttest.NewDeclaration("2026-06", declaredHours)}
	return content
}

func TestFirstPageIdentifiesTheWorker(t *testing.T) {
	assert.Contains(t, buildPages(t, newDeclaredContent(8))[0],
		"Test Worker Electrician Certificate no. 1234-5678 worker@example.com 514 555-0142")
}

func TestFirstPageLeavesALineForAMissingName(t *testing.T) {
	content := newDeclaredContent(8)
	content.Profile = api.Profile{Email: "worker@example.com"}
	assert.Contains(t, buildPages(t, content)[0], "Name: ___")
}

func TestFirstPageWordsEachDifference(t *testing.T) {
	for declaredHours, expected := range map[float64]string{
		8:    "16 h 8 h −8 h missing from the employer’s report",
		18:   "16 h 18 h +2 h more than the worker logged",
		0:    "16 h Not declared −16 h missing from the employer’s report",
		16:   "16 h 16 h Matches",
		15.9: "16 h 15.9 h Matches",
	} {
		assert.Contains(t, buildPages(t, newDeclaredContent(declaredHours))[0], "June 2026 May 31, 2026 to Jun 27, 2026 "+expected)
	}
}

func TestFirstPageClaimsNoDifferenceWithoutAFigure(t *testing.T) {
	page := buildPages(t, documenttest.NewContent(documenttest.NewEntry("2026-06-01")))[0]
	assert.Contains(t, page, "No difference is claimed")
	assert.NotContains(t, page, "−")
}

func TestExcessAtOneEmployerDoesNotOffsetAnother(t *testing.T) {
	content := newDeclaredContent(8)
	content.Declarations = append(content.Declarations, api.DeclaredHours{Period: "2026-06", Employer: "Pavage Sud", EmployerKey: "pavagesud", Hours: 8})
	assert.Contains(t, buildPages(t, content)[0], "Missing from the reports −8 h Separately, 8 h more than logged")
}

func TestRunningDifferenceSkipsPeriodsWithoutAFigure(t *testing.T) {
	content := newDeclaredContent(8)
	content.Entries = append(content.Entries, documenttest.NewEntry("2026-07-06"))
	content.Declarations = append(content.Declarations, documenttest.NewDeclaration("2026-08", 2))
	page := buildPages(t, content)[0]
	assert.Contains(t, page, "0 h 2 h +2 h more than the worker logged −6 h")
	assert.Contains(t, page, "Total of the periods compared 16 h 10 h −6 h")
}

func TestFirstPageShowsTheNameOnTheStatement(t *testing.T) {
	content := newDeclaredContent(8)
	content.Declarations[0].StatementEmployer = new("9123-4567 Québec inc.")
	assert.Contains(t, buildPages(t, content)[0], "Name on the statement: 9123-4567 Québec inc.")
}

func TestFirstPageCountsEntriesByEvidence(t *testing.T) {
	content := newDeclaredContent(8)
	content.Entries[1].End = "17:00"
	assert.Contains(t, buildPages(t, content)[0], "1 Punched by hand 0 Punched automatically 1 Edited after the punch")
}

func TestFrenchDocumentUsesQuebecFormats(t *testing.T) {
	content := newDeclaredContent(8.25)
	content.Locale = api.LocaleFr
	pages := buildPages(t, content)
	assert.Contains(t, pages[0], "Juin 2026 Du 31 mai 2026 au 27 juin 2026 16 h 8,25 h −7,75 h")
	assert.Contains(t, pages[1], "Début Pause Fin Régulières Suppl. km")
	assert.Contains(t, pages[1], "lun. 1er juin 2026 Tour du Canal 07:00 30 min 15:30 8 h 0 h 62,4")
}

func TestDailyLogEndsWithTotalsAndSignature(t *testing.T) {
	page := buildPages(t, newDeclaredContent(8))[1]
	assert.Contains(t, page, "Period total: 16 h 16 h 0 h 124.8")
	assert.Contains(t, page, "Signature Date")
}

func TestTenYearDocumentListsEveryEntryUnderARepeatedHeader(t *testing.T) {
	pages := buildPages(t, documenttest.NewLongContent(2500))
	assert.Equal(t, 2500, strings.Count(strings.Join(pages, " "), "Tour du Canal"))
	assert.Contains(t, pages[len(pages)-1], "20,000 h")
	for index, page := range pages {
		assert.Contains(t, page, fmt.Sprintf("Page %d of %d", index+1, len(pages)))
		if before, _, hasEntry := strings.Cut(page, "Tour du Canal"); hasEntry {
			assert.Contains(t, before, "Start Break End")
		}
	}
}

// buildPages fails if any text is outside the printable area.
func TestLargestValuesStayOnThePage(t *testing.T) {
	for _, character := range []string{"W", "中", "🚧"} {
		name := strings.Repeat(character, 200)
		content := newDeclaredContent(8)
		content.Locale, content.Profile.Name, content.Profile.CertificateNo = api.LocaleFr, &name, &name
		entry := &content.Entries[1]
		entry.SiteName, entry.Employer, entry.SiteAddress = name, name, strings.Repeat(character, 300)
		entry.Punches[0].Breaks = slices.Repeat(entry.Punches[0].Breaks, 100)
		entry.Punches = slices.Repeat(entry.Punches, 100)
		assert.Contains(t, strings.Join(buildPages(t, content), " "), "Signature", character)
	}
}

func TestLongestNameIsPrintedWhole(t *testing.T) {
	content := newDeclaredContent(8)
	content.Profile.Name = new(strings.Repeat("W", 200))
	assert.Contains(t, strings.ReplaceAll(buildPages(t, content)[0], " ", ""), *content.Profile.Name)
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
