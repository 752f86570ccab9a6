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

var evidenceColors = []color{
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
	r.top += sectionSpacing
	if r.pdf.PageNo() == 1 || r.top > contentBottom/2 {
		r.addPage()
	}
	r.drawParagraphs(paragraph{r.texts.logHeading, headingStyle})
	dailyLog := &table{canvas: r.canvas, columns: []column{
		{r.texts.date, 102, false},
		{r.texts.site, 134, false},
		{r.texts.start, 40, true},
		{r.texts.breakTime, 48, true},
		{r.texts.end, 50, true},
		{r.texts.regular, 54, true},
		{r.texts.overtime, 52, true},
		{r.texts.km, 52, true},
	}}
	for _, employer := range r.employers {
		for _, current := range employer.periods {
			if len(current.entries) > 0 {
				r.drawPeriodEntries(dailyLog, current)
			}
		}
	}
	r.drawGrandTotal(dailyLog)
}

func (r renderer) drawPeriodEntries(dailyLog *table, current periodSummary) {
	r.top += headingSpacing
	period := r.texts.formatPeriod(current.period) + " · " + r.texts.formatPeriodDates(current.period, r.content.Basis)
	dailyLog.startSection(paragraph{current.Employer, subheadingStyle}, paragraph{period, bodyStyle})
	rows := make([]row, len(current.entries))
	for index, entry := range current.entries {
		rows[index] = r.layoutEntryRow(dailyLog, entry)
	}
	label := fmt.Sprintf(r.texts.periodTotalFormat, r.texts.formatHours(current.LoggedHours))
	labelCell := dailyLog.layoutCell(dateColumn, endColumn, paragraph{label, boldStyle})
	figures := r.layoutFigures(dailyLog, document.SumEntries(current.entries...), boldStyle)
	dailyLog.drawSection(rows, row{cells: append([]block{labelCell}, figures...)})
}

func (r renderer) layoutFigures(dailyLog *table, totals document.Totals, style textStyle) []block {
	return dailyLog.layoutValues(regularColumn, style,
		r.texts.formatHours(totals.RegularHours), r.texts.formatHours(totals.OvertimeHours), r.texts.formatKm(totals.Km))
}

func (r renderer) layoutEntryRow(dailyLog *table, entry document.Entry) row {
	date := r.texts.weekdays[entry.Day.Weekday()] + " " + r.texts.formatShortDate(entry.Day)
	end := []paragraph{{entry.End, bodyStyle}}
	if entry.End < entry.Start {
		end = append(end, paragraph{r.texts.nextDay, captionStyle})
	}
	kind, details := r.texts.describeEvidence(entry)
	receivedAt := entry.ReceivedAt.In(r.content.TimeZone)
	received := fmt.Sprintf(r.texts.receivedFormat, r.texts.formatShortDate(receivedAt), receivedAt.Format(clockLayout))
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
		notes: [][]block{
			{
				dailyLog.layoutCell(dateColumn, dateColumn, paragraph{r.texts.evidenceLabels[kind], boldCaptionStyle.withColor(evidenceColors[kind])}),
				dailyLog.layoutCell(siteColumn, breakColumn, paragraph{entry.SiteAddress, captionStyle.withColor(textColor)}),
				dailyLog.layoutCell(endColumn, kmColumn, paragraph{received, captionStyle}),
			},
			{dailyLog.layoutCell(siteColumn, kmColumn, paragraph{details, captionStyle})},
		},
	}
}

// drawGrandTotal spans columns, because the figures of a long range are wider than one column.
func (r renderer) drawGrandTotal(dailyLog *table) {
	totals := document.SumEntries(r.content.Entries...)
	label := fmt.Sprintf(r.texts.grandTotalFormat, r.texts.formatHours(totals.RegularHours+totals.OvertimeHours))
	figures := fmt.Sprintf(r.texts.grandTotalFiguresFormat,
		r.texts.formatHours(totals.RegularHours), r.texts.formatHours(totals.OvertimeHours), r.texts.formatKm(totals.Km))
	total := row{fill: primaryTintColor, cells: []block{
		dailyLog.layoutCell(dateColumn, siteColumn, paragraph{label, boldStyle}),
		dailyLog.layoutCell(startColumn, kmColumn, paragraph{figures, bodyStyle}),
	}}
	r.top += headingSpacing
	// The signature never stands on a page without the total that it attests.
	r.reserveHeight(total.getHeight() + attestationHeight)
	dailyLog.drawRow(total)
}
