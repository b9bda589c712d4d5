// Package imagingtest generates images for tests.
package imagingtest

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// NewImage returns an image that is filled with one color.
func NewImage(width, height int, fill color.Color) *image.RGBA {
	result := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(result, result.Rect, image.NewUniform(fill), image.Point{}, draw.Src)
	return result
}

// EncodeJPEG returns source as a JPEG file.
func EncodeJPEG(t testing.TB, source image.Image) []byte {
	t.Helper()
	var output bytes.Buffer
	require.NoError(t, jpeg.Encode(&output, source, &jpeg.Options{Quality: 90}))
	return output.Bytes()
}

// CreateJPEG returns a white JPEG file.
func CreateJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	return EncodeJPEG(t, NewImage(width, height, color.White))
}

// Decode returns the pixels of a JPEG or PNG file.
func Decode(t testing.TB, data []byte) image.Image {
	t.Helper()
	decoded, _, err := image.Decode(bytes.NewReader(data))
	require.NoError(t, err)
	return decoded
}

// AddOrientation inserts an EXIF segment with the Orientation tag into a JPEG file.
func AddOrientation(data []byte, orientation byte) []byte {
	segment := []byte{
		0xFF, 0xE1, 0, 34, 'E', 'x', 'i', 'f', 0, 0,
		'M', 'M', 0, 42, 0, 0, 0, 8, // Big-endian TIFF header.
		0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, // One SHORT entry.
		0, 0, 0, 0,
	}
	return slices.Concat(data[:2], segment, data[2:])
}

// GetLuminance returns the gray level of one pixel, from 0 for black to 255 for white.
func GetLuminance(source image.Image, x, y int) int {
	red, green, blue, _ := source.At(x, y).RGBA()
	return int((299*red + 587*green + 114*blue) / 1000 >> 8)
}
