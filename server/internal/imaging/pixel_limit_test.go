package imaging_test

import (
	"bytes"
	"encoding/binary"
	"errors"
	"hash/crc32"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/imaging"
	"tramo/server/internal/imaging/imagingtest"
)

const headerWidth = 10_000

// createJPEGHeader returns a JPEG whose frame header, which follows EXIF data, claims the given height.
func createJPEGHeader(t *testing.T, frameMarker byte, height uint16) []byte {
	t.Helper()
	data := imagingtest.AddOrientation(imagingtest.CreateJPEG(t, 8, 8), 1)
	frameOffset := bytes.Index(data, []byte{0xFF, 0xC0})
	data[frameOffset+1] = frameMarker
	binary.BigEndian.PutUint16(data[frameOffset+5:], height)
	binary.BigEndian.PutUint16(data[frameOffset+7:], headerWidth)
	return data
}

func createPNGHeader(bitDepth, interlaceMethod byte, height uint16) []byte {
	const trueColor = 2
	chunk := binary.BigEndian.AppendUint32([]byte("IHDR"), headerWidth)
	chunk = binary.BigEndian.AppendUint32(chunk, uint32(height))
	chunk = append(chunk, bitDepth, trueColor, 0, 0, interlaceMethod)
	chunk = binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk))
	return slices.Concat([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), chunk)
}

func TestReadHeaderAppliesThePixelLimitOfTheEncoding(t *testing.T) {
	encodings := map[string]struct {
		maxHeight    uint16
		createHeader func(height uint16) []byte
	}{
		"baseline JPEG":    {5000, func(height uint16) []byte { return createJPEGHeader(t, 0xC0, height) }},
		"progressive JPEG": {1300, func(height uint16) []byte { return createJPEGHeader(t, 0xC2, height) }},
		"8-bit PNG":        {5000, func(height uint16) []byte { return createPNGHeader(8, 0, height) }},
		"interlaced PNG":   {1300, func(height uint16) []byte { return createPNGHeader(8, 1, height) }},
		"16-bit PNG":       {1300, func(height uint16) []byte { return createPNGHeader(16, 0, height) }},
	}
	for name, encoding := range encodings {
		t.Run(name, func(t *testing.T) {
			_, err := imaging.ReadHeader(bytes.NewReader(encoding.createHeader(encoding.maxHeight)))
			require.NoError(t, err)

			_, err = imaging.ReadHeader(bytes.NewReader(encoding.createHeader(encoding.maxHeight + 1)))
			limitError, isLimitError := errors.AsType[*imaging.PixelLimitError](err)
			require.True(t, isLimitError, "error: %v", err)
			require.Equal(t, headerWidth*int(encoding.maxHeight), limitError.Limit)
		})
	}
}
