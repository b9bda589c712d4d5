package xlsx

import (
	"fmt"
	"strings"

	"github.com/xuri/excelize/v2"
)

type cellStyle struct {
	numberFormat             string
	isHeader, isLink, isBold bool
	// isRightAligned puts a heading above the numbers of its column.
	isRightAligned bool
}

const textFormat = "@"

// styleSheet registers each distinct cellStyle once.
type styleSheet struct {
	file *excelize.File
	ids  map[cellStyle]int
}

func (s *styleSheet) convertCell(content cell) (any, error) {
	if content.value == nil {
		return nil, nil
	}
	id, ok := s.ids[content.style]
	if !ok {
		var err error
		if id, err = s.file.NewStyle(content.style.convert()); err != nil {
			return nil, fmt.Errorf("create style %+v: %w", content.style, err)
		}
		s.ids[content.style] = id
	}
	return excelize.Cell{StyleID: id, Formula: content.formula, Value: content.value}, nil
}

func (c cellStyle) convert() *excelize.Style {
	style := &excelize.Style{
		Font:      &excelize.Font{Family: "Calibri", Size: 11, Bold: c.isBold || c.isHeader},
		Alignment: &excelize.Alignment{Vertical: "top"},
	}
	if c.numberFormat != "" {
		style.CustomNumFmt = &c.numberFormat
	}
	if c.numberFormat == textFormat || c.isLink {
		style.Alignment = &excelize.Alignment{Vertical: "top", Horizontal: "left", Indent: 1, WrapText: !c.isLink}
	}
	if c.isLink {
		style.Font.Color, style.Font.Underline = "0066B2", "single"
	}
	if c.isHeader {
		style.Font.Color = "FFFFFF"
		style.Fill = excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"0066B2"}}
		style.Alignment = &excelize.Alignment{Vertical: "center", Horizontal: "left", Indent: 1, WrapText: true}
	}
	if c.isRightAligned {
		// The indent clears the filter button.
		style.Alignment.Horizontal, style.Alignment.Indent = "right", 2
	}
	return style
}

// buildDecimalFormat returns a number format with thousands separators and decimalCount decimals.
func buildDecimalFormat(decimalCount int) string {
	return strings.TrimSuffix("#,##0."+strings.Repeat("0", decimalCount), ".")
}
