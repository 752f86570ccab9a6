package complaint

import (
	"cmp"
	"fmt"

	"aplomb/server/internal/catalog"
)

const (
	cardSpacing            = 10.0
	cardPadding            = 11.0
	cardRadius             = 9.0
	maxListedEmployerCount = 4
)

type card struct {
	paragraphs []paragraph
	fill       color
}

func getText(value *string) string {
	if value == nil {
		return ""
	}
	return *value
}

func (r renderer) drawBanner() {
	const top, height, textLeft = 36.0, 88.0, pageMargin + 92
	startRed, startGreen, startBlue := primaryDarkColor.toRGB()
	endRed, endGreen, endBlue := primaryColor.toRGB()
	r.pdf.ClipRoundedRect(pageMargin, top, contentWidth, height, 14, false)
	r.pdf.LinearGradient(pageMargin, top, contentWidth, height, startRed, startGreen, startBlue, endRed, endGreen, endBlue, 0, 1, 0.8, 0)
	r.pdf.SetFillColor(bannerCircleColor.toRGB())
	r.pdf.Circle(contentRight-24, top+6, 54, "F")
	r.pdf.SetDrawColor(bannerCircleColor.toRGB())
	r.pdf.Circle(contentRight-24, top+6, 74, "D")
	r.pdf.ClipEnd()

	r.drawMark(pageMargin+33, top+15, 43, white)
	r.drawBlock(r.layoutLine(pageMargin+24, 60, productName, subheadingStyle.withColor(white)), top+61)
	r.drawBlock(r.layoutBlock(textLeft, contentRight-textLeft,
		paragraph{r.texts.subtitle, textStyle{9, false, primaryTintColor}},
		paragraph{r.texts.title, textStyle{20, true, white}},
		paragraph{r.formatRange(), textStyle{11, false, white}},
	), top+16)

	r.top = top + height + cardSpacing
	r.drawParagraphs(paragraph{r.texts.notice, captionStyle})
}

func (r renderer) drawParties() {
	profile := r.content.Profile
	certificate := ""
	if number := getText(profile.CertificateNo); number != "" {
		certificate = fmt.Sprintf(r.texts.certificateFormat, number)
	}
	worker := []paragraph{
		{r.texts.worker, boldCaptionStyle},
		{cmp.Or(getText(profile.Name), r.texts.missingName), subheadingStyle},
		{catalog.GetTradeName(getText(profile.Trade), string(r.content.Locale)), bodyStyle},
		{certificate, bodyStyle},
		{profile.Email, bodyStyle},
		{formatPhone(getText(profile.Phone)), bodyStyle},
	}

	employers := []paragraph{{r.texts.employer, boldCaptionStyle}}
	if len(r.employers) > 1 {
		employers[0].text = r.texts.employers
	}
	var names []string
	for _, employer := range r.employers {
		names = append(names, employer.name)
	}
	for _, name := range r.texts.truncateList(names, maxListedEmployerCount) {
		employers = append(employers, paragraph{name, subheadingStyle})
	}
	if len(r.employers) == 1 {
		employers = append(employers, paragraph{r.describeStatementNames(r.employers[0]), bodyStyle})
	}
	r.drawCards(card{paragraphs: worker}, card{paragraphs: employers})
}

func (r renderer) drawTotals() {
	totals := sumComparisons(r.employers...)
	loggedNote, declared, declaredNote := "", absentValue, r.texts.noFigure
	if totals.comparedPeriodCount > 0 {
		declared, declaredNote = r.texts.formatHours(totals.declaredHours), ""
		if totals.uncomparedHours > 0 {
			loggedNote = fmt.Sprintf(r.texts.uncomparedFormat, r.texts.formatHours(totals.uncomparedHours))
			declaredNote = fmt.Sprintf(r.texts.comparedFormat, r.texts.formatHours(totals.comparedHours))
		}
	}
	r.drawCards(
		newFigureCard(r.texts.loggedTotal, r.texts.formatHours(totals.comparedHours+totals.uncomparedHours), loggedNote, textColor, mutedSurfaceColor),
		newFigureCard(r.texts.declaredTotal, declared, declaredNote, textColor, mutedSurfaceColor),
		r.newDifferenceCard(totals),
	)
}

func (r renderer) newDifferenceCard(totals comparisonTotals) card {
	switch {
	case totals.comparedPeriodCount == 0:
		return newFigureCard(r.texts.difference, absentValue, r.texts.nothingCompared, textColor, mutedSurfaceColor)
	case totals.missingHours > 0:
		note := ""
		if totals.excessHours > 0 {
			note = fmt.Sprintf(r.texts.excessFormat, r.texts.formatHours(totals.excessHours))
		}
		return newFigureCard(r.texts.missingTotal, r.texts.formatDifference(totals.missingHours), note, dangerColor, dangerTintColor)
	case totals.excessHours > 0:
		return newFigureCard(r.texts.excessTotal, r.texts.formatDifference(-totals.excessHours), "", dangerColor, dangerTintColor)
	default:
		return newFigureCard(r.texts.noDifference, r.texts.formatHours(0), "", successColor, successTintColor)
	}
}

// drawEvidenceCounts shows every kind, so that a count of zero edited entries is visible too.
func (r renderer) drawEvidenceCounts() {
	const height = 90
	if len(r.content.Entries) == 0 {
		return
	}
	counts := make([]float64, len(evidenceColors))
	for _, entry := range r.content.Entries {
		counts[classifyEvidence(entry, parsePunches(entry))]++
	}
	cards := make([]card, len(counts))
	for kind, count := range counts {
		cards[kind].paragraphs = []paragraph{
			{r.texts.formatNumber(count), headingStyle},
			{r.texts.evidenceLabels[evidenceKind(kind)], boldCaptionStyle.withColor(evidenceColors[kind])},
		}
	}
	r.top += sectionSpacing
	r.reserveHeight(height)
	r.drawParagraphs(paragraph{r.texts.evidenceHeading, subheadingStyle})
	r.drawCards(cards...)
}

func newFigureCard(label, figure, note string, foreground, fill color) card {
	return card{fill: fill, paragraphs: []paragraph{
		{label, boldStyle.withColor(foreground)},
		{figure, textStyle{21, true, foreground}},
		{note, captionStyle.withColor(foreground)},
	}}
}

// drawCards draws cards side by side at equal width and height. A card without fill is outlined.
func (r renderer) drawCards(cards ...card) {
	width := (contentWidth+cardSpacing)/float64(len(cards)) - cardSpacing
	blocks := make([]block, len(cards))
	for index, current := range cards {
		left := pageMargin + float64(index)*(width+cardSpacing)
		blocks[index] = r.layoutBlock(left+cardPadding, width-2*cardPadding, current.paragraphs...)
	}
	height := getMaxHeight(blocks) + 2*cardPadding
	r.top += cardSpacing
	r.reserveHeight(height)
	for index, content := range blocks {
		r.pdf.SetDrawColor(cmp.Or(cards[index].fill, borderColor).toRGB())
		r.pdf.SetFillColor(cmp.Or(cards[index].fill, white).toRGB())
		r.pdf.RoundedRect(content.left-cardPadding, r.top, width, height, cardRadius, "1234", "FD")
		r.drawBlock(content, r.top+cardPadding)
	}
	r.top += height
}
