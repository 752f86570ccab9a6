package complaint

import (
	"fmt"
	"strings"

	"aplomb/server/internal/hourscheck"
)

const maxListedStatementNameCount = 4

func (r renderer) drawComparison() {
	const minHeight = 150
	basis := r.texts.regulatorBasis
	if r.content.Basis == hourscheck.CalendarBasis {
		basis = r.texts.calendarBasis
	}
	r.top += sectionSpacing
	r.reserveHeight(minHeight)
	r.drawParagraphs(paragraph{r.texts.comparisonHeading, headingStyle}, paragraph{basis, captionStyle})

	comparison := &table{canvas: r.canvas, columns: []column{
		{r.texts.period, 152, false},
		{r.texts.logged, 66, true},
		{r.texts.declared, 82, true},
		{r.texts.difference, 146, true},
		{r.texts.runningDifference, 86, true},
	}}
	for _, employer := range r.employers {
		r.top += headingSpacing
		comparison.startSection(paragraph{employer.name, subheadingStyle}, paragraph{r.describeStatementNames(employer), bodyStyle})
		r.drawEmployerComparison(comparison, employer)
	}
}

func (r renderer) describeStatementNames(employer employerSummary) string {
	if len(employer.statementNames) == 0 {
		return ""
	}
	names := r.texts.truncateList(employer.statementNames, maxListedStatementNameCount)
	return fmt.Sprintf(r.texts.statementNameFormat, strings.Join(names, " / "))
}

func (r renderer) drawEmployerComparison(comparison *table, employer employerSummary) {
	rows := make([]row, len(employer.periods))
	for index, current := range employer.periods {
		rows[index] = r.layoutPeriodRow(comparison, current)
	}
	totals := sumComparisons(employer)
	if totals.comparedPeriodCount < 2 {
		for _, current := range rows {
			comparison.drawRows(current)
		}
		return
	}
	runningDifference := r.texts.formatDifference(employer.periods[len(rows)-1].runningDifferenceHours)
	comparison.drawSection(rows, row{cells: comparison.layoutValues(0, boldStyle,
		r.texts.comparedTotal, r.texts.formatHours(totals.comparedHours), r.texts.formatHours(totals.declaredHours), "", runningDifference)})
}

func (r renderer) layoutPeriodRow(comparison *table, current periodSummary) row {
	declared, runningDifference := paragraph{absentValue, bodyStyle}, absentValue
	if current.DeclaredHours != nil {
		declared.text = r.texts.formatHours(*current.DeclaredHours)
		runningDifference = r.texts.formatDifference(current.runningDifferenceHours)
		if *current.DeclaredHours == 0 && hourscheck.IsFlagged(*current.DifferenceHours) {
			declared = paragraph{r.texts.notDeclared, boldStyle.withColor(dangerColor)}
		}
	}
	return row{cells: []block{
		comparison.layoutCell(0, 0,
			paragraph{r.texts.formatPeriod(current.period), boldStyle},
			paragraph{r.texts.formatPeriodDates(current.period, r.content.Basis), captionStyle}),
		comparison.layoutCell(1, 1, paragraph{r.texts.formatHours(current.LoggedHours), bodyStyle}),
		comparison.layoutCell(2, 2, declared),
		comparison.layoutCell(3, 3, r.describeDifference(current.DifferenceHours)...),
		comparison.layoutCell(4, 4, paragraph{runningDifference, bodyStyle}),
	}}
}

func (r renderer) describeDifference(differenceHours *float64) []paragraph {
	if differenceHours == nil {
		return []paragraph{{r.texts.noFigure, bodyStyle.withColor(mutedTextColor)}}
	}
	if !hourscheck.IsFlagged(*differenceHours) {
		return []paragraph{{r.texts.matches, bodyStyle.withColor(successColor)}}
	}
	explanation := r.texts.missing
	if *differenceHours < 0 {
		explanation = r.texts.excess
	}
	return []paragraph{
		{r.texts.formatDifference(*differenceHours), boldStyle.withColor(dangerColor)},
		{explanation, captionStyle.withColor(dangerColor)},
	}
}
