package complaint

import (
	"slices"

	"github.com/jung-kurt/gofpdf"
)

// Lengths are points on a US Letter page.
const (
	pageWidth     = 612.0
	pageMargin    = 40.0
	contentWidth  = pageWidth - 2*pageMargin
	contentRight  = pageWidth - pageMargin
	contentTop    = 68.0
	contentBottom = 738.0
)

// canvas draws measured text and tracks the vertical position.
type canvas struct {
	pdf *gofpdf.Fpdf
	top float64
	// style is the one last sent to pdf, which writes an operator on every font change.
	style textStyle
	// The widths of the characters measured so far, as fractions of the font size.
	regularWidths, boldWidths map[rune]float64
	emojis                    emojiSet
	hasEmojiFont              bool
	// hasUnsupportedText is true once a character was replaced by its code point or a placeholder.
	hasUnsupportedText bool
}

func newCanvas() *canvas {
	pdf := gofpdf.New("P", "pt", "Letter", "")
	pdf.SetAutoPageBreak(false, 0)
	// gofpdf writes into the font bytes while it subsets them.
	pdf.AddUTF8FontFromBytes(textFontFamily, "", slices.Clone(regularFontFile))
	pdf.AddUTF8FontFromBytes(textFontFamily, "B", slices.Clone(boldFontFile))
	return &canvas{pdf: pdf, regularWidths: map[rune]float64{}, boldWidths: map[rune]float64{}}
}

func (c *canvas) addPage() {
	c.pdf.AddPage()
	c.top = contentTop
}

// reserveHeight starts a page unless height fits on this one, and reports whether it did.
func (c *canvas) reserveHeight(height float64) bool {
	if c.top+height <= contentBottom {
		return false
	}
	c.addPage()
	return true
}

func (c *canvas) fillRectangle(left, top, width, height, radius float64, fill color) {
	c.pdf.SetFillColor(fill.toRGB())
	c.pdf.RoundedRect(left, top, width, height, radius, "1234", "F")
}

func (c *canvas) drawRule(left, width, top float64, stroke color) {
	c.pdf.SetDrawColor(stroke.toRGB())
	c.pdf.Line(left, top, left+width, top)
}

// drawMark draws the plumb bob. It is designed on a grid 34 wide and 70 high.
func (c *canvas) drawMark(left, top, height float64, fill color) {
	unit := height / 70
	c.fillRectangle(left+15.25*unit, top, 3.5*unit, 20*unit, 1.75*unit, fill)
	c.fillRectangle(left+10*unit, top+16*unit, 14*unit, 7*unit, 2.5*unit, fill)
	c.fillRectangle(left, top+25.5*unit, 34*unit, 8*unit, 3*unit, fill)
	c.pdf.Polygon([]gofpdf.PointType{
		{X: left, Y: top + 37*unit},
		{X: left + 34*unit, Y: top + 37*unit},
		{X: left + 17*unit, Y: top + 70*unit},
	}, "F")
}

// selectPage reopens an earlier page, whose last font and fill differ from the current ones.
func (c *canvas) selectPage(pageNumber int) {
	c.pdf.SetPage(pageNumber)
	c.pdf.SetFillColor(white.toRGB())
	c.style = textStyle{}
}
