package xlsx

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/xuri/excelize/v2"
)

// Column widths, in characters.
const (
	minColumnWidth  = 10
	maxColumnWidth  = 48
	maxHeadingWidth = 24
	// filterButtonWidth keeps the heading clear of its filter button.
	filterButtonWidth = 4
)

const headerRowHeight = 32

// sheet is a table whose cells are computed while they are written.
type sheet struct {
	name              string
	columns           []column
	rowCount          int
	frozenColumnCount int
}

type column struct {
	heading string
	// minWidth is for typed cells, whose display length is unknown. Text widens the column.
	minWidth int
	getCell  func(rowIndex int) cell
}

// cell is empty when value is nil.
type cell struct {
	value   any
	formula string
	style   cellStyle
}

func (s sheet) write(ctx context.Context, file *excelize.File, styles *styleSheet) error {
	if err := s.configure(file); err != nil {
		return err
	}
	writer, err := file.NewStreamWriter(s.name)
	if err != nil {
		return err
	}
	if err := s.writeHeader(writer, styles); err != nil {
		return err
	}
	row := make([]any, len(s.columns))
	for rowIndex := range s.rowCount {
		if err := ctx.Err(); err != nil {
			return err
		}
		for columnIndex, column := range s.columns {
			if row[columnIndex], err = styles.convertCell(column.getCell(rowIndex)); err != nil {
				return err
			}
		}
		if err := writer.SetRow(fmt.Sprintf("A%d", rowIndex+2), row); err != nil {
			return err
		}
	}
	return writer.Flush()
}

// configure sets what a stream writer cannot. It must run before the writer is created.
func (s sheet) configure(file *excelize.File) error {
	lastCell, err := excelize.CoordinatesToCellName(len(s.columns), s.rowCount+1)
	if err != nil {
		return err
	}
	if err := file.SetSheetDimension(s.name, "A1:"+lastCell); err != nil {
		return err
	}
	return file.AutoFilter(s.name, "A1:"+lastCell, nil)
}

func (s sheet) writeHeader(writer *excelize.StreamWriter, styles *styleSheet) error {
	firstScrollingCell, err := excelize.CoordinatesToCellName(s.frozenColumnCount+1, 2)
	if err != nil {
		return err
	}
	panes := &excelize.Panes{Freeze: true, XSplit: s.frozenColumnCount, YSplit: 1, TopLeftCell: firstScrollingCell, ActivePane: "bottomRight"}
	if err := writer.SetPanes(panes); err != nil {
		return err
	}
	header := make([]any, len(s.columns))
	for index, column := range s.columns {
		if err := writer.SetColWidth(index+1, index+1, float64(s.measureColumn(column))); err != nil {
			return err
		}
		style := cellStyle{isHeader: true, isRightAligned: s.holdsTypedValues(column)}
		if header[index], err = styles.convertCell(cell{value: column.heading, style: style}); err != nil {
			return err
		}
	}
	return writer.SetRow("A1", header, excelize.RowOpts{Height: headerRowHeight})
}

// holdsTypedValues reports whether the first value of column is a number, date or time.
func (s sheet) holdsTypedValues(column column) bool {
	for rowIndex := range s.rowCount {
		if value := column.getCell(rowIndex).value; value != nil {
			_, isText := value.(string)
			return !isText
		}
	}
	return false
}

func (s sheet) measureColumn(column column) int {
	headingWidth := min(utf8.RuneCountInString(column.heading), maxHeadingWidth) + filterButtonWidth
	width := max(minColumnWidth, column.minWidth, headingWidth)
	if column.minWidth == 0 {
		for rowIndex := range s.rowCount {
			if text, ok := column.getCell(rowIndex).value.(string); ok {
				width = max(width, utf8.RuneCountInString(text)+2)
			}
		}
	}
	return min(width, maxColumnWidth)
}
