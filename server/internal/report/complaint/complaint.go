// Package complaint builds the PDF that a worker attaches to a wage complaint.
package complaint

import (
	"bytes"
	"cmp"
	"fmt"

	"aplomb/server/internal/report/document"
)

const (
	productName    = "Aplomb"
	sectionSpacing = 20.0
	headingSpacing = 7.0
)

type renderer struct {
	*canvas
	content   document.Content
	texts     *texts
	employers []employerSummary
}

// Build returns the PDF for content, whose range must cover whole periods.
func Build(content document.Content) ([]byte, error) {
	employers, err := summarizeEmployers(content)
	if err != nil {
		return nil, err
	}
	r := renderer{canvas: newCanvas(), content: content, texts: textsByLocale[content.Locale], employers: employers}
	r.pdf.SetTitle(r.texts.title, true)
	r.pdf.SetCreator(productName, true)
	r.pdf.SetCreationDate(content.CreatedAt)
	r.pdf.SetModificationDate(content.CreatedAt)

	r.addPage()
	r.drawBanner()
	r.drawParties()
	r.drawTotals()
	r.drawComparison()
	r.drawEvidenceCounts()
	r.drawMethod()
	r.drawDailyLog()
	r.drawAttestation()
	r.drawPageMargins()

	var output bytes.Buffer
	if err := r.pdf.Output(&output); err != nil {
		return nil, fmt.Errorf("write PDF: %w", err)
	}
	return output.Bytes(), nil
}

func (r renderer) formatRange() string {
	return fmt.Sprintf(r.texts.rangeFormat, r.texts.formatDate(r.content.StartDate), r.texts.formatDate(r.content.EndDate))
}

func (r renderer) drawMethod() {
	const minHeight = 110
	r.top += sectionSpacing
	r.reserveHeight(minHeight)
	r.drawParagraphs(paragraph{r.texts.methodHeading, subheadingStyle})
	evidenceMethod := fmt.Sprintf(r.texts.evidenceMethodFormat, r.content.TimeZone)
	for _, text := range []string{r.texts.hoursMethod, r.texts.differenceMethod, evidenceMethod} {
		r.top += 4
		r.drawParagraphs(paragraph{text, captionStyle})
	}
}

const attestationHeight = 104.0

func (r renderer) drawAttestation() {
	const signatureWidth, dateLeft = 330.0, pageMargin + 360
	r.reserveHeight(attestationHeight)
	r.top += sectionSpacing
	r.drawParagraphs(paragraph{r.texts.attestationHeading, subheadingStyle})
	r.top += 3
	r.drawParagraphs(paragraph{r.texts.attestation, bodyStyle})
	r.top += 42
	r.drawRule(pageMargin, signatureWidth, r.top, textColor)
	r.drawRule(dateLeft, contentRight-dateLeft, r.top, textColor)
	r.drawBlock(r.layoutLine(pageMargin, signatureWidth, r.texts.signature, captionStyle), r.top+3)
	r.drawBlock(r.layoutLine(dateLeft, contentRight-dateLeft, r.texts.date, captionStyle), r.top+3)
}

// drawPageMargins runs last, when the page count is known.
// gofpdf's {nb} alias would also be replaced inside the user's text.
func (r renderer) drawPageMargins() {
	const headerTop, footerTop, halfWidth = 34.0, 754.0, contentWidth / 2
	drawLine := func(top, indent float64, leftText, rightText string, leftStyle textStyle) {
		r.drawBlock(r.layoutLine(pageMargin+indent, halfWidth-indent, leftText, leftStyle), top)
		right := r.layoutLine(pageMargin+halfWidth, halfWidth, rightText, captionStyle)
		right.isRightAligned = true
		r.drawBlock(right, top)
	}
	prepared := fmt.Sprintf(r.texts.preparedFormat, r.texts.formatDate(r.content.CreatedAt.In(r.content.TimeZone)))
	worker := cmp.Or(getText(r.content.Profile.Name), r.content.Profile.Email)
	pageCount := r.pdf.PageCount()
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		r.selectPage(pageNumber)
		if pageNumber > 1 {
			r.drawMark(pageMargin, headerTop-4, 17, primaryColor)
			drawLine(headerTop, 14, r.texts.title, worker, boldCaptionStyle.withColor(textColor))
			r.drawRule(pageMargin, contentWidth, headerTop+19, borderColor)
		}
		if r.hasUnsupportedText {
			r.drawBlock(r.layoutLine(pageMargin, contentWidth, r.texts.unsupportedTextNote, captionStyle), contentBottom)
		}
		r.drawRule(pageMargin, contentWidth, footerTop-4, borderColor)
		drawLine(footerTop, 0, productName+" · "+prepared, r.formatRange()+" · "+fmt.Sprintf(r.texts.pageFormat, pageNumber, pageCount), captionStyle)
	}
}
