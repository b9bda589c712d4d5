package pdf

import "tramo/server/internal/model"

// Every length in this package is in points, measured from the top left corner of the page.

type color struct{ red, green, blue uint8 }

var (
	colorPrimary     = color{0x00, 0x66, 0xB2}
	colorPrimaryDark = color{0x01, 0x4A, 0x82}
	colorPrimaryTint = color{0xE6, 0xF4, 0xFF}
	colorHeading     = color{0x18, 0x1B, 0x1F}
	colorText        = color{0x20, 0x24, 0x2A}
	colorSecondary   = color{0x5B, 0x5F, 0x66}
	colorBorder      = color{0xD0, 0xD5, 0xDD}
	colorSurface     = color{0xF4, 0xF5, 0xF7}
	colorWhite       = color{0xFF, 0xFF, 0xFF}
)

type statusColors struct{ text, background color }

var colorsByStatus = map[model.RecordStatus]statusColors{
	model.RecordStatusDraft:     {color{0x47, 0x54, 0x67}, color{0xF1, 0xF3, 0xF5}},
	model.RecordStatusSubmitted: {color{0x92, 0x40, 0x0E}, color{0xFE, 0xF3, 0xC7}},
	model.RecordStatusReturned:  {color{0xCF, 0x13, 0x22}, color{0xFF, 0xF2, 0xF0}},
	model.RecordStatusApproved:  {color{0x16, 0x65, 0x34}, color{0xDC, 0xFC, 0xE7}},
}

var colorsWarning = colorsByStatus[model.RecordStatusSubmitted]

var (
	styleTitle       = textStyle{fontBlack, 26, colorHeading}
	styleSubtitle    = textStyle{fontBold, 12, colorPrimary}
	styleFigure      = textStyle{fontBlack, 20, colorPrimaryDark}
	styleSection     = textStyle{fontBlack, 15, colorPrimaryDark}
	styleHeading     = textStyle{fontBlack, 11.5, colorHeading}
	styleProject     = textStyle{fontBlack, 10, colorHeading}
	styleValue       = textStyle{fontBold, 9.5, colorText}
	styleBody        = textStyle{fontRegular, 9.5, colorText}
	styleSmall       = textStyle{fontRegular, 8.5, colorText}
	styleSmallStrong = textStyle{fontBold, 8.5, colorText}
	styleSmallLabel  = textStyle{fontRegular, 8.5, colorSecondary}
	styleCaption     = textStyle{fontRegular, 7.5, colorSecondary}
	styleChip        = textStyle{fontBold, 7.5, colorText}
	styleBadge       = textStyle{fontBlack, 8.5, colorHeading}
)

type size struct{ width, height float64 }

var paperSizes = map[model.ReportSettingsPaperSize]size{
	model.ReportSettingsPaperSizeLetter: {612, 792},
	model.ReportSettingsPaperSizeA4:     {595.28, 841.89},
}

const (
	marginSide   = 42.0
	marginTop    = 30.0
	marginBottom = 50.0

	gapSmall  = 4.0
	gapMedium = 8.0
	gapLarge  = 16.0

	hairline = 0.5
)
