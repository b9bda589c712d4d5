package imaging

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"io"
)

// Longest sides of the renditions, in pixels. A smaller source is never enlarged.
const (
	ThumbnailSide = 320
	// PrintSide gives 150 dpi up to 16 cm, which covers every grid but the full-page photo.
	PrintSide = 960
	// FullPageSide gives 150 dpi up to 24 cm.
	FullPageSide = 1440
	logoSide     = 600
)

const jpegQuality = 80

// Renditions holds the JPEG files that are derived from a photo or signature.
type Renditions struct {
	Thumbnail []byte
	Print     []byte
}

// CreateRenditions derives every rendition from one decode of source.
func CreateRenditions(ctx context.Context, source io.ReadSeeker) (Renditions, error) {
	printImage, err := decodeUpright(ctx, source, PrintSide)
	if err != nil {
		return Renditions{}, err
	}
	printData, err := encodeJPEG(printImage)
	if err != nil {
		return Renditions{}, err
	}
	thumbnailData, err := encodeJPEG(scaleDown(printImage, ThumbnailSide))
	if err != nil {
		return Renditions{}, err
	}
	return Renditions{Thumbnail: thumbnailData, Print: printData}, nil
}

// Resize returns source as a JPEG file with a longest side of at most maxSide pixels.
func Resize(ctx context.Context, source io.ReadSeeker, maxSide int) ([]byte, error) {
	resized, err := decodeUpright(ctx, source, maxSide)
	if err != nil {
		return nil, err
	}
	return encodeJPEG(resized)
}

// NormalizeLogo returns source as an 8-bit opaque PNG file that a PDF can embed as it is.
func NormalizeLogo(ctx context.Context, source io.ReadSeeker) ([]byte, error) {
	logo, err := decodeUpright(ctx, source, logoSide)
	if err != nil {
		return nil, err
	}
	var output bytes.Buffer
	if err := png.Encode(&output, convertToRGBA(logo)); err != nil {
		return nil, fmt.Errorf("encode PNG: %w", err)
	}
	return output.Bytes(), nil
}

func encodeJPEG(source image.Image) ([]byte, error) {
	var output bytes.Buffer
	if err := jpeg.Encode(&output, source, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return output.Bytes(), nil
}
