package imaging

import (
	"context"
	"fmt"
	"image"
	"image/color"
	"io"
	"sync"

	"golang.org/x/image/draw"
	"golang.org/x/image/font"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"

	"tramo/server/internal/fonts"
)

const watermarkedSide = 1920

var watermarkBackground = image.NewUniform(color.RGBA{A: 160})

var loadWatermarkFont = sync.OnceValues(func() (*opentype.Font, error) {
	return opentype.Parse(fonts.Bold)
})

// DrawWatermark returns source as a JPEG file with lines drawn on a band along its bottom edge.
func DrawWatermark(ctx context.Context, source io.ReadSeeker, lines []string) ([]byte, error) {
	decoded, err := decodeUpright(ctx, source, watermarkedSide)
	if err != nil {
		return nil, err
	}
	photo := convertToRGBA(decoded)
	bounds := photo.Rect
	fontSize := float64(max(bounds.Dx(), bounds.Dy())) / 50
	padding := int(fontSize * 0.7)
	face, err := createFittingFace(lines, fontSize, bounds.Dx()-2*padding)
	if err != nil {
		return nil, err
	}

	metrics := face.Metrics()
	lineHeight := metrics.Height.Ceil() * 11 / 10
	band := bounds
	band.Min.Y = bounds.Max.Y - len(lines)*lineHeight - padding
	draw.Draw(photo, band, watermarkBackground, image.Point{}, draw.Over)

	drawer := font.Drawer{Dst: photo, Src: image.White, Face: face}
	for index, line := range lines {
		drawer.Dot = fixed.P(padding, band.Min.Y+padding/2+index*lineHeight+metrics.Ascent.Ceil())
		drawer.DrawString(line)
	}
	return encodeJPEG(photo)
}

// createFittingFace reduces fontSize until the longest of lines fits in maxWidth pixels.
func createFittingFace(lines []string, fontSize float64, maxWidth int) (font.Face, error) {
	face, err := createFace(fontSize)
	if err != nil {
		return nil, err
	}
	width := 0
	for _, line := range lines {
		width = max(width, font.MeasureString(face, line).Ceil())
	}
	if width <= maxWidth || maxWidth <= 0 {
		return face, nil
	}
	return createFace(fontSize * float64(maxWidth) / float64(width))
}

func createFace(fontSize float64) (font.Face, error) {
	typeface, err := loadWatermarkFont()
	if err != nil {
		return nil, fmt.Errorf("parse the watermark font: %w", err)
	}
	face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: fontSize, DPI: 72})
	if err != nil {
		return nil, fmt.Errorf("create a font face of size %.1f: %w", fontSize, err)
	}
	return face, nil
}
