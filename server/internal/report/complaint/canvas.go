package complaint

import (
	"cmp"
	_ "embed"
	"slices"
	"strings"

	"github.com/jung-kurt/gofpdf"
)

// Lengths are points on a US Letter page.
const (
	pageWidth       = 612.0
	pageMargin      = 40.0
	contentWidth    = pageWidth - 2*pageMargin
	contentRight    = pageWidth - pageMargin
	contentTop      = 68.0
	contentBottom   = 738.0
	lineHeightRatio = 1.36
	fontFamily      = "Inter"
)

var (
	//go:embed fonts/Inter-Regular.ttf
	regularFont []byte
	//go:embed fonts/Inter-Bold.ttf
	boldFont []byte
)

// paragraph is text in one style. It wraps within a block.
type paragraph struct {
	text  string
	style textStyle
}

// block is a measured column of lines.
type block struct {
	lines          []paragraph
	left, width    float64
	height         float64
	isRightAligned bool
}

// canvas draws measured text and tracks the vertical position.
type canvas struct {
	pdf *gofpdf.Fpdf
	top float64
	// style is the one last sent to pdf, which writes an operator on every font change.
	style textStyle
}

func newCanvas() *canvas {
	pdf := gofpdf.New("P", "pt", "Letter", "")
	pdf.SetAutoPageBreak(false, 0)
	// gofpdf writes into the font bytes while it subsets them.
	pdf.AddUTF8FontFromBytes(fontFamily, "", slices.Clone(regularFont))
	pdf.AddUTF8FontFromBytes(fontFamily, "B", slices.Clone(boldFont))
	return &canvas{pdf: pdf}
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

func (c *canvas) setFont(style textStyle) {
	if style.size == c.style.size && style.isBold == c.style.isBold {
		return
	}
	weight := ""
	if style.isBold {
		weight = "B"
	}
	c.pdf.SetFont(fontFamily, weight, style.size)
	c.style.size, c.style.isBold = style.size, style.isBold
}

func (c *canvas) layoutBlock(left, width float64, paragraphs ...paragraph) block {
	result := block{left: left, width: width}
	for _, current := range paragraphs {
		c.setFont(current.style)
		for _, line := range c.wrapText(sanitizeText(current.text), width) {
			result.lines = append(result.lines, paragraph{line, current.style})
			result.height += current.style.size * lineHeightRatio
		}
	}
	return result
}

// layoutLine returns a block of one line, shortened with an ellipsis if text exceeds width.
func (c *canvas) layoutLine(left, width float64, text string, style textStyle) block {
	result := c.layoutBlock(left, width-style.size, paragraph{text, style})
	if len(result.lines) > 1 {
		result.lines = []paragraph{{result.lines[0].text + "…", style}}
	}
	result.width, result.height = width, style.size*lineHeightRatio
	return result
}

// wrapText breaks text at spaces, and inside a word that is wider than width.
func (c *canvas) wrapText(text string, width float64) []string {
	var lines []string
	for text != "" {
		end := c.findLineEnd(text, width)
		lines = append(lines, text[:end])
		text = strings.TrimLeft(text[end:], " ")
	}
	return lines
}

func (c *canvas) findLineEnd(text string, width float64) int {
	lineWidth, spaceIndex := 0.0, 0
	for index, character := range text {
		if character == ' ' {
			spaceIndex = index
		}
		lineWidth += c.pdf.GetStringWidth(string(character))
		if lineWidth > width && index > 0 {
			return cmp.Or(spaceIndex, index)
		}
	}
	return len(text)
}

func (c *canvas) drawBlock(content block, top float64) {
	for _, line := range content.lines {
		c.setFont(line.style)
		if line.style.color != c.style.color {
			c.pdf.SetTextColor(line.style.color.toRGB())
			c.style.color = line.style.color
		}
		left := content.left
		if content.isRightAligned {
			left += content.width - c.pdf.GetStringWidth(line.text)
		}
		c.pdf.Text(left, top+line.style.size*1.04, line.text)
		top += line.style.size * lineHeightRatio
	}
}

// drawParagraphs draws full-width text at the current position and moves below it.
func (c *canvas) drawParagraphs(paragraphs ...paragraph) {
	content := c.layoutBlock(pageMargin, contentWidth, paragraphs...)
	c.reserveHeight(content.height)
	c.drawBlock(content, c.top)
	c.top += content.height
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
