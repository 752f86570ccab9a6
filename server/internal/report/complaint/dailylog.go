package complaint

import (
	"fmt"
	"slices"

	"aplomb/server/internal/report/document"
)

// Indexes of the daily log's columns.
const (
	dateColumn = iota
	siteColumn
	startColumn
	breakColumn
	endColumn
	regularColumn
	overtimeColumn
	kmColumn
)

var evidenceColors = map[evidenceKind]color{
	handPunchEvidence:      successColor,
	automaticPunchEvidence: successColor,
	editedPunchEvidence:    warningColor,
	missingPunchEvidence:   warningColor,
	typedEvidence:          mutedTextColor,
}

// drawDailyLog groups by employer and period, as the employer's own register does.
func (r renderer) drawDailyLog() {
	if len(r.content.Entries) == 0 {
		return
	}
	r.addPage()
	r.drawParagraphs(paragraph{r.texts.logHeading, headingStyle})
	dailyLog := &table{canvas: r.canvas, columns: []column{
		{r.texts.date, 102, false},
		{r.texts.site, 140, false},
		{r.texts.start, 40, true},
		{r.texts.breakTime, 48, true},
		{r.texts.end, 52, true},
		{r.texts.regular, 52, true},
		{r.texts.overtime, 50, true},
		{r.texts.km, 48, true},
	}}
	for _, employer := range r.employers {
		for _, current := range employer.periods {
			if len(current.entries) > 0 {
				r.drawPeriodEntries(dailyLog, current)
			}
		}
	}
	r.drawGrandTotal()
}

func (r renderer) drawPeriodEntries(dailyLog *table, current periodSummary) {
	r.top += headingSpacing
	period := r.texts.formatPeriod(current.period) + " · " + r.texts.formatPeriodDates(current.period, r.content.Basis)
	dailyLog.startSection(paragraph{current.Employer, subheadingStyle}, paragraph{period, bodyStyle})
	rows := make([]row, len(current.entries))
	for index, entry := range current.entries {
		rows[index] = r.layoutEntryRow(dailyLog, entry)
	}
	totals := document.SumEntries(current.entries...)
	label := fmt.Sprintf(r.texts.periodTotalFormat, r.texts.formatHours(current.LoggedHours))
	dailyLog.drawSection(rows, row{cells: append(
		[]block{dailyLog.layoutCell(dateColumn, endColumn, paragraph{label, boldStyle})},
		r.layoutFigures(dailyLog, totals, boldStyle)...,
	)})
}

func (r renderer) layoutFigures(dailyLog *table, totals document.Totals, style textStyle) []block {
	return dailyLog.layoutValues(regularColumn, style,
		r.texts.formatHours(totals.RegularHours), r.texts.formatHours(totals.OvertimeHours), r.texts.formatNumber(totals.Km))
}

func (r renderer) layoutEntryRow(dailyLog *table, entry document.Entry) row {
	date := r.texts.weekdays[entry.Day.Weekday()] + " " + r.texts.formatShortDate(entry.Day)
	end := []paragraph{{entry.End, bodyStyle}}
	if entry.End < entry.Start {
		end = append(end, paragraph{r.texts.nextDay, captionStyle})
	}
	kind, details := r.texts.describeEvidence(entry, r.content.TimeZone)
	return row{
		cells: slices.Concat(
			[]block{
				dailyLog.layoutCell(dateColumn, dateColumn, paragraph{date, boldStyle}),
				dailyLog.layoutCell(siteColumn, siteColumn, paragraph{entry.SiteName, bodyStyle}),
			},
			dailyLog.layoutValues(startColumn, bodyStyle, entry.Start, formatMinutes(entry.BreakMin)),
			[]block{dailyLog.layoutCell(endColumn, endColumn, end...)},
			r.layoutFigures(dailyLog, document.SumEntries(entry), bodyStyle),
		),
		notes: []block{
			dailyLog.layoutCell(dateColumn, dateColumn, paragraph{r.texts.evidenceLabels[kind], boldCaptionStyle.withColor(evidenceColors[kind])}),
			dailyLog.layoutCell(siteColumn, kmColumn, paragraph{entry.SiteAddress, captionStyle.withColor(textColor)}, paragraph{details, captionStyle}),
		},
	}
}

func (r renderer) drawGrandTotal() {
	const grandTotalHeight = 84
	totals := document.SumEntries(r.content.Entries...)
	r.top += headingSpacing
	// The signature never stands on a page without the total that it attests.
	r.reserveHeight(grandTotalHeight + attestationHeight)
	r.drawCards(
		newFigureCard(r.texts.grandTotal, r.texts.formatHours(totals.RegularHours+totals.OvertimeHours),
			fmt.Sprintf(r.texts.splitFormat, r.texts.formatHours(totals.RegularHours), r.texts.formatHours(totals.OvertimeHours)),
			textColor, mutedSurfaceColor),
		newFigureCard(r.texts.travelTotal, r.texts.formatNumber(totals.Km)+noBreakSpace+r.texts.km, "", textColor, mutedSurfaceColor),
	)
}
