package complaint

import "slices"

const (
	cellPadding = 6.0
	rowPadding  = 4.5
	noteSpacing = 1.0
)

type column struct {
	title          string
	width          float64
	isRightAligned bool
}

// table draws measured rows, and repeats its heading on each page.
type table struct {
	*canvas
	columns []column
	// heading is drawn above the next row when isHeadingPending, and after each page break.
	heading          []row
	isHeadingPending bool
}

type row struct {
	cells []block
	// notes are further tiers of blocks below the cells.
	notes [][]block
	// fill is the background. The zero value draws a rule below the row instead.
	fill color
}

func getMaxHeight(blocks []block) float64 {
	height := 0.0
	for _, current := range blocks {
		height = max(height, current.height)
	}
	return height
}

func (r row) getHeight() float64 {
	height := getMaxHeight(r.cells) + 2*rowPadding
	for _, tier := range r.notes {
		height += noteSpacing + getMaxHeight(tier)
	}
	return height
}

// layoutCell lays out paragraphs across the columns from firstIndex to lastIndex.
func (t *table) layoutCell(firstIndex, lastIndex int, paragraphs ...paragraph) block {
	left, width := pageMargin, 0.0
	for index, current := range t.columns[:lastIndex+1] {
		if index < firstIndex {
			left += current.width
		} else {
			width += current.width
		}
	}
	cell := t.layoutBlock(left+cellPadding, width-2*cellPadding, paragraphs...)
	cell.isRightAligned = t.columns[firstIndex].isRightAligned
	return cell
}

// layoutValues lays out one value per column, starting at firstIndex.
func (t *table) layoutValues(firstIndex int, style textStyle, values ...string) []block {
	cells := make([]block, len(values))
	for offset, value := range values {
		cells[offset] = t.layoutCell(firstIndex+offset, firstIndex+offset, paragraph{value, style})
	}
	return cells
}

// startSection sets the heading to title followed by the column titles.
func (t *table) startSection(title ...paragraph) {
	titles := make([]string, len(t.columns))
	for index, current := range t.columns {
		titles[index] = current.title
	}
	t.heading = []row{
		{cells: []block{t.layoutCell(0, len(t.columns)-1, title...)}, fill: primaryTintColor},
		{cells: t.layoutValues(0, boldCaptionStyle, titles...)},
	}
	t.isHeadingPending = true
}

// drawRows keeps rows together on one page, and never leaves a heading alone at the bottom.
func (t *table) drawRows(rows ...row) {
	headedRows := slices.Concat(t.heading, rows)
	if t.isHeadingPending {
		rows = headedRows
	}
	height := 0.0
	for _, current := range rows {
		height += current.getHeight()
	}
	if t.reserveHeight(height) {
		rows = headedRows
	}
	t.isHeadingPending = false
	for _, current := range rows {
		t.drawRow(current)
	}
}

func (t *table) drawRow(current row) {
	height := current.getHeight()
	if current.fill == 0 {
		t.drawRule(pageMargin, contentWidth, t.top+height, borderColor)
	} else {
		t.fillRectangle(pageMargin, t.top, contentWidth, height, 4, current.fill)
	}
	tierTop := t.top + rowPadding
	for _, tier := range append([][]block{current.cells}, current.notes...) {
		for _, cell := range tier {
			t.drawBlock(cell, tierTop)
		}
		tierTop += getMaxHeight(tier) + noteSpacing
	}
	t.top += height
}

// drawSection draws rows and a total row, which stays on the page of the last row.
func (t *table) drawSection(rows []row, total row) {
	for _, current := range rows[:len(rows)-1] {
		t.drawRows(current)
	}
	total.fill = mutedSurfaceColor
	t.drawRows(rows[len(rows)-1], total)
}
