package workbook

import (
	"errors"
	"fmt"
	"slices"
	"unicode/utf8"

	"github.com/xuri/excelize/v2"
)

type cellFormat int

const (
	textFormat cellFormat = iota
	dateFormat
	timeFormat
	integerFormat
	hoursFormat
	kmFormat
	moneyFormat
)

// Widths are in characters.
const (
	minColumnWidth    = 12
	maxColumnWidth    = 60
	filterButtonWidth = 5
)

type column struct {
	title  string
	format cellFormat
}

type sheet struct {
	name    string
	columns []column
	rows    [][]any
	// totalRow follows a blank row, so that sorting and filtering leave it alone. It may be nil.
	totalRow []any
}

func (s sheet) getLastRowNumber() int {
	if s.totalRow == nil {
		return len(s.rows) + 1
	}
	return len(s.rows) + 3
}

// styles holds style ids of one workbook, indexed by cellFormat.
type styles struct {
	header      int
	body, total []int
}

func registerStyles(file *excelize.File, moneyNumberFormat string) (styles, error) {
	var errs []error
	register := func(style *excelize.Style) int {
		id, err := file.NewStyle(style)
		errs = append(errs, err)
		return id
	}
	result := styles{header: register(&excelize.Style{
		Font:      &excelize.Font{Bold: true, Color: "FFFFFF"},
		Fill:      excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"C2410C"}},
		Alignment: &excelize.Alignment{Vertical: "center"},
	})}
	numberFormats := []string{
		textFormat: "@", dateFormat: "yyyy-mm-dd", timeFormat: "hh:mm", integerFormat: "0",
		hoursFormat: "#,##0.00", kmFormat: "#,##0.0", moneyFormat: moneyNumberFormat,
	}
	for format, numberFormat := range numberFormats {
		style := excelize.Style{
			CustomNumFmt: &numberFormat,
			Alignment:    &excelize.Alignment{Vertical: "top", WrapText: cellFormat(format) == textFormat},
		}
		result.body = append(result.body, register(&style))
		style.Font = &excelize.Font{Bold: true}
		result.total = append(result.total, register(&style))
	}
	return result, errors.Join(errs...)
}

func writeSheet(file *excelize.File, content sheet, styleIDs styles) error {
	// The stream writer keeps the settings that the worksheet has when it is created.
	if err := configureSheet(file, content); err != nil {
		return err
	}
	writer, err := file.NewStreamWriter(content.name)
	if err != nil {
		return err
	}
	if err := writeHeader(writer, content, styleIDs.header); err != nil {
		return err
	}
	for index, values := range content.rows {
		if err := writeRow(writer, index+2, content.columns, values, styleIDs.body); err != nil {
			return err
		}
	}
	if content.totalRow != nil {
		if err := writeRow(writer, content.getLastRowNumber(), content.columns, content.totalRow, styleIDs.total); err != nil {
			return err
		}
	}
	return writer.Flush()
}

func configureSheet(file *excelize.File, content sheet) error {
	lastColumn, err := excelize.ColumnNumberToName(len(content.columns))
	if err != nil {
		return err
	}
	return errors.Join(
		file.AutoFilter(content.name, fmt.Sprintf("A1:%s%d", lastColumn, len(content.rows)+1), nil),
		file.SetSheetDimension(content.name, fmt.Sprintf("A1:%s%d", lastColumn, content.getLastRowNumber())),
		file.SetSheetProps(content.name, &excelize.SheetPropsOptions{FitToPage: new(true)}),
		file.SetPageLayout(content.name, &excelize.PageLayoutOptions{Orientation: new("landscape"), FitToWidth: new(1), FitToHeight: new(0)}),
	)
}

func writeHeader(writer *excelize.StreamWriter, content sheet, styleID int) error {
	titles := make([]any, len(content.columns))
	// excelize writes the widths in reverse call order, and Excel writes them ascending.
	for index, current := range slices.Backward(content.columns) {
		titles[index] = excelize.Cell{StyleID: styleID, Value: current.title}
		if err := writer.SetColWidth(index+1, index+1, fitColumnWidth(content, index)); err != nil {
			return err
		}
	}
	if err := writer.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	return writer.SetRow("A1", titles, excelize.RowOpts{Height: 22})
}

func writeRow(writer *excelize.StreamWriter, rowNumber int, columns []column, values []any, styleIDs []int) error {
	cells := make([]any, len(values))
	for index, value := range values {
		if value == "" {
			continue // An empty string would not count as a blank cell.
		}
		cells[index] = excelize.Cell{StyleID: styleIDs[columns[index].format], Value: value}
	}
	return writer.SetRow(fmt.Sprintf("A%d", rowNumber), cells)
}

func fitColumnWidth(content sheet, index int) float64 {
	width := max(minColumnWidth, utf8.RuneCountInString(content.columns[index].title)+filterButtonWidth)
	for _, values := range content.rows {
		if text, isText := values[index].(string); isText {
			width = max(width, utf8.RuneCountInString(text)+2)
		}
	}
	return float64(min(width, maxColumnWidth))
}
