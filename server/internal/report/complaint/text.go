package complaint

import (
	"cmp"
	"strings"
	"unicode/utf8"
)

const (
	lineHeightRatio = 1.36
	baselineRatio   = 1.04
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

func (c *canvas) setFont(style textStyle) {
	if style.size == c.style.size && style.isBold == c.style.isBold {
		return
	}
	c.style.size, c.style.isBold = style.size, style.isBold
	c.selectTextFont()
}

func (c *canvas) selectTextFont() {
	weight := ""
	if c.style.isBold {
		weight = "B"
	}
	c.pdf.SetFont(textFontFamily, weight, c.style.size)
}

// measureRune caches widths by weight, because gofpdf measures only in its current font
// and writes an operator to the page on every font change.
func (c *canvas) measureRune(character rune, style textStyle) float64 {
	if isEmojiRune(character) {
		return c.emojis.getEmoji(character).width * style.size
	}
	widths := c.regularWidths
	if style.isBold {
		widths = c.boldWidths
	}
	width, isCached := widths[character]
	if !isCached {
		c.setFont(style)
		width = c.pdf.GetStringWidth(string(character)) / style.size
		widths[character] = width
	}
	return width * style.size
}

func (c *canvas) measureText(text string, style textStyle) (width float64) {
	for _, character := range text {
		width += c.measureRune(character, style)
	}
	return width
}

func (c *canvas) layoutBlock(left, width float64, paragraphs ...paragraph) block {
	result := block{left: left, width: width}
	for _, current := range paragraphs {
		for _, line := range c.wrapText(c.sanitizeText(current.text), current.style, width) {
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

// wrapText breaks text at spaces, before code points, and inside a word that is wider than width.
func (c *canvas) wrapText(text string, style textStyle, width float64) []string {
	var lines []string
	for text != "" {
		end := c.findLineEnd(text, style, width)
		lines = append(lines, text[:end])
		text = strings.TrimLeft(text[end:], " ")
	}
	return lines
}

func (c *canvas) findLineEnd(text string, style textStyle, width float64) int {
	lineWidth, breakIndex := 0.0, 0
	for index, character := range text {
		if character == ' ' || strings.HasPrefix(text[index:], codePointPrefix) {
			breakIndex = index
		}
		lineWidth += c.measureRune(character, style)
		if lineWidth > width && index > 0 {
			return cmp.Or(breakIndex, index)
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
			left += content.width - c.measureText(line.text, line.style)
		}
		c.drawText(left, top+line.style.size*baselineRatio, line.text)
		top += line.style.size * lineHeightRatio
	}
}

func (c *canvas) drawText(left, baseline float64, text string) {
	for text != "" {
		end := strings.IndexFunc(text, isEmojiRune)
		switch end {
		case -1:
			c.pdf.Text(left, baseline, text)
			return
		case 0:
			character, size := utf8.DecodeRuneInString(text)
			c.drawEmoji(left, baseline, c.emojis.getEmoji(character))
			end = size
		default:
			c.pdf.Text(left, baseline, text[:end])
		}
		left, text = left+c.measureText(text[:end], c.style), text[end:]
	}
}

// drawParagraphs draws full-width text at the current position and moves below it.
func (c *canvas) drawParagraphs(paragraphs ...paragraph) {
	content := c.layoutBlock(pageMargin, contentWidth, paragraphs...)
	c.reserveHeight(content.height)
	c.drawBlock(content, c.top)
	c.top += content.height
}
