// Package xlsx renders a report as a workbook with one sheet per template.
package xlsx

import (
	"archive/zip"
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/klauspost/compress/flate"
	"github.com/xuri/excelize/v2"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
)

// ContentType is the media type of the output.
const ContentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

// Render writes one sheet per template, then a sheet of totals when a field has a unit.
func Render(ctx context.Context, output io.Writer, document *report.Document) (err error) {
	file := excelize.NewFile().SetZipWriter(newZipWriter)
	defer func() { err = errors.Join(err, file.Close()) }()

	styles := &styleSheet{file: file, ids: map[cellStyle]int{}}
	var sheets []sheet
	for _, section := range document.Sections {
		sheets = append(sheets, buildRecordSheet(document, section))
	}
	if totals := buildTotalsSheet(document); totals.rowCount > 0 {
		sheets = append(sheets, totals)
	}

	usedNames := map[string]bool{}
	for index, content := range sheets {
		content.name = reserveSheetName(usedNames, content.name)
		if index == 0 {
			err = file.SetSheetName(file.GetSheetName(0), content.name)
		} else {
			_, err = file.NewSheet(content.name)
		}
		if err != nil {
			return fmt.Errorf("add sheet %q: %w", content.name, err)
		}
		if err := configurePrinting(file, content.name, document.Project.ReportSettings.PaperSize); err != nil {
			return fmt.Errorf("set the page layout of sheet %q: %w", content.name, err)
		}
		if err := content.write(ctx, file, styles); err != nil {
			return fmt.Errorf("write sheet %q: %w", content.name, err)
		}
	}

	err = file.SetDocProps(&excelize.DocProperties{
		Title:   report.Join(document.Project.Name, document.FormatPeriod()),
		Creator: "Tramo",
		Created: document.GeneratedAt.UTC().Format(time.RFC3339),
	})
	if err != nil {
		return fmt.Errorf("set document properties: %w", err)
	}
	return file.Write(output)
}

// paperSizeCodes holds the values that ECMA-376 defines.
var paperSizeCodes = map[model.ReportSettingsPaperSize]int{model.ReportSettingsPaperSizeLetter: 1, model.ReportSettingsPaperSizeA4: 9}

// configurePrinting selects landscape pages that repeat the header row and the first column.
func configurePrinting(file *excelize.File, sheetName string, paperSize model.ReportSettingsPaperSize) error {
	return errors.Join(
		file.SetPageLayout(sheetName, &excelize.PageLayoutOptions{Orientation: new("landscape"), Size: new(paperSizeCodes[paperSize])}),
		file.SetDefinedName(&excelize.DefinedName{
			Name: "_xlnm.Print_Titles", Scope: sheetName, RefersTo: fmt.Sprintf("'%[1]s'!$A:$A,'%[1]s'!$1:$1", sheetName),
		}),
	)
}

// newZipWriter uses a faster compressor, since compression is the largest cost of a workbook.
func newZipWriter(output io.Writer) excelize.ZipWriter {
	writer := zip.NewWriter(output)
	writer.RegisterCompressor(zip.Deflate, func(entry io.Writer) (io.WriteCloser, error) {
		return flate.NewWriter(entry, flate.DefaultCompression)
	})
	return writer
}
