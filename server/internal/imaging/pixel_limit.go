package imaging

import (
	"bufio"
	"encoding/binary"
	"fmt"
	"image"
	"image/color"
	"io"
)

// Limits of the pixel count. Either keeps one decode near 300 MB.
const (
	// MaxPixelCount applies to an encoding that takes up to 4 bytes per pixel to decode.
	MaxPixelCount = 50_000_000
	// MaxCostlyPixelCount applies to the others, which take up to 24: a progressive, RGB or CMYK JPEG,
	// and an interlaced or 16-bit PNG.
	MaxCostlyPixelCount = 13_000_000
)

// PixelLimitError reports an image with more pixels than the limit of its encoding.
type PixelLimitError struct {
	Width, Height, Limit int
}

func (e *PixelLimitError) Error() string {
	return fmt.Sprintf("the image has %dx%d pixels, the limit for its encoding is %d", e.Width, e.Height, e.Limit)
}

// checkPixelCount moves the offset of source.
func checkPixelCount(source io.ReadSeeker, config image.Config, format string) error {
	if config.Width <= MaxCostlyPixelCount/config.Height {
		return nil
	}
	if err := rewind(source); err != nil {
		return err
	}
	hasPlainColors := config.ColorModel == color.YCbCrModel || config.ColorModel == color.GrayModel
	limit := MaxCostlyPixelCount
	if (format == "png" && isPlainPNG(source)) || (format == "jpeg" && hasPlainColors && isSequentialJPEG(source)) {
		limit = MaxPixelCount
	}
	if config.Width > limit/config.Height {
		return &PixelLimitError{Width: config.Width, Height: config.Height, Limit: limit}
	}
	return nil
}

// isPlainPNG reports whether the IHDR chunk gives at most 8 bits per sample and no interlacing.
func isPlainPNG(source io.Reader) bool {
	const bitDepthOffset, interlaceOffset = 24, 28
	var start [interlaceOffset + 1]byte
	_, err := io.ReadFull(source, start[:])
	return err == nil && string(start[12:16]) == "IHDR" && start[bitDepthOffset] <= 8 && start[interlaceOffset] == 0
}

// isSequentialJPEG skips to the frame marker, which image.DecodeConfig does not report. Anything but
// well-formed segments before it gives false.
func isSequentialJPEG(source io.Reader) bool {
	const (
		baselineFrame, extendedFrame                     = 0xFFC0, 0xFFC1
		huffmanTable, quantizationTable, restartInterval = 0xFFC4, 0xFFDB, 0xFFDD
		firstApplication, comment                        = 0xFFE0, 0xFFFE
	)
	reader := bufio.NewReader(source)
	for skippedByteCount := 2; ; {
		var segment struct{ Marker, Length uint16 }
		if _, err := reader.Discard(skippedByteCount); err != nil || binary.Read(reader, binary.BigEndian, &segment) != nil {
			return false
		}
		marker := segment.Marker
		isTable := marker == huffmanTable || marker == quantizationTable || marker == restartInterval
		isMetadata := marker >= firstApplication && marker <= comment
		if !isTable && !isMetadata {
			return marker == baselineFrame || marker == extendedFrame
		}
		// The length counts its own two bytes.
		skippedByteCount = int(segment.Length) - 2
	}
}
