// Package imaging validates uploaded images and derives renditions from them.
// Every derived image is upright, opaque and free of EXIF data.
package imaging

import (
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the JPEG decoder.
	_ "image/png"  // Registers the PNG decoder.
	"io"

	"github.com/bep/imagemeta"
)

// MaxFileBytes is the size limit of an uploaded image.
const MaxFileBytes = 15 << 20

// ErrInvalidImage is caused by the content of a file. Retrying does not resolve it.
var ErrInvalidImage = errors.New("file is not a valid JPEG or PNG image")

// Header describes an image without its pixels.
type Header struct {
	// ContentType is image/jpeg or image/png.
	ContentType string
	// Width and Height are the dimensions after the EXIF orientation is applied.
	Width, Height int

	orientation orientation
}

// ReadHeader checks the format and the pixel count of source without decoding it.
// It reads from the start of source and leaves the offset there.
func ReadHeader(source io.ReadSeeker) (Header, error) {
	if err := rewind(source); err != nil {
		return Header{}, err
	}
	config, format, err := image.DecodeConfig(source)
	if err != nil {
		return Header{}, fmt.Errorf("%w: %w", ErrInvalidImage, err)
	}
	if config.Width < 1 || config.Height < 1 {
		return Header{}, fmt.Errorf("%w: size is %dx%d", ErrInvalidImage, config.Width, config.Height)
	}
	if err := checkPixelCount(source, config, format); err != nil {
		return Header{}, err
	}

	header := Header{ContentType: "image/" + format, Width: config.Width, Height: config.Height, orientation: upright}
	if format == "jpeg" {
		if err := rewind(source); err != nil {
			return Header{}, err
		}
		header.orientation = readOrientation(source)
	}
	if header.orientation.swapsAxes() {
		header.Width, header.Height = header.Height, header.Width
	}
	return header, rewind(source)
}

func rewind(source io.Seeker) error {
	if _, err := source.Seek(0, io.SeekStart); err != nil {
		return fmt.Errorf("seek to the start of the image: %w", err)
	}
	return nil
}

// readOrientation treats absent or damaged EXIF data as upright, as image viewers do.
func readOrientation(source io.ReadSeeker) orientation {
	result := upright
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:           source,
		ImageFormat: imagemeta.JPEG,
		Sources:     imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool {
			return tag.Tag == "Orientation" && tag.Namespace == "IFD0"
		},
		HandleTag: func(tag imagemeta.TagInfo) error {
			if value, ok := tag.Value.(uint16); ok && value >= 1 && value <= 8 {
				result = orientation(value)
			}
			return imagemeta.ErrStopWalking
		},
	})
	return result
}
