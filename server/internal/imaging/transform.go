package imaging

import (
	"context"
	"fmt"
	"image"
	"io"

	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"

	"tramo/server/internal/memory"
)

// orientation is the value of the EXIF Orientation tag, from 1 to 8.
type orientation int

const upright orientation = 1

func (o orientation) swapsAxes() bool { return o >= 5 }

// reservedBytesPerPixel covers decoding and scaling a progressive JPEG, and makes an image above 12.5
// megapixels take the whole memory budget.
const reservedBytesPerPixel = 18

// decodeUpright decodes source and scales it down to a longest side of at most maxSide.
func decodeUpright(ctx context.Context, source io.ReadSeeker, maxSide int) (image.Image, error) {
	header, err := ReadHeader(source)
	if err != nil {
		return nil, err
	}
	var scaled image.Image
	err = memory.WithReservation(ctx, int64(header.Width*header.Height)*reservedBytesPerPixel, func(context.Context) error {
		decoded, _, err := image.Decode(source)
		if err != nil {
			return fmt.Errorf("%w: %w", ErrInvalidImage, err)
		}
		scaled = applyOrientation(scaleDown(decoded, maxSide), header.orientation)
		return nil
	})
	return scaled, err
}

// scaleDown returns source as an opaque image within maxSide pixels.
func scaleDown(source image.Image, maxSide int) image.Image {
	size := source.Bounds().Size()
	longestSide := max(size.X, size.Y)
	target := size
	if longestSide > maxSide {
		target.X = max(1, (size.X*maxSide+longestSide/2)/longestSide)
		target.Y = max(1, (size.Y*maxSide+longestSide/2)/longestSide)
	}
	if photo, ok := source.(*image.YCbCr); ok {
		return scalePlanes(photo, target)
	}
	// Bilinear sampling reads every pixel only up to a ratio of 2:1.
	for max(size.X, size.Y) > 2*maxSide {
		size = image.Pt((size.X+1)/2, (size.Y+1)/2)
		source = resampleOnWhite(source, size)
	}
	return resampleOnWhite(source, target)
}

func resampleOnWhite(source image.Image, size image.Point) *image.RGBA {
	result := image.NewRGBA(image.Rectangle{Max: size})
	draw.Draw(result, result.Rect, image.White, image.Point{}, draw.Src)
	draw.ApproxBiLinear.Scale(result, result.Rect, source, source.Bounds(), draw.Over, nil)
	return result
}

func applyOrientation(source image.Image, value orientation) image.Image {
	if value == upright {
		return source
	}
	size := source.Bounds().Size()
	width, height := float64(size.X), float64(size.Y)
	matrices := map[orientation]f64.Aff3{
		2: {-1, 0, width, 0, 1, 0},
		3: {-1, 0, width, 0, -1, height},
		4: {1, 0, 0, 0, -1, height},
		5: {0, 1, 0, 1, 0, 0},
		6: {0, -1, height, 1, 0, 0},
		7: {0, -1, height, -1, 0, width},
		8: {0, 1, 0, -1, 0, width},
	}
	if value.swapsAxes() {
		size.X, size.Y = size.Y, size.X
	}
	result := image.NewRGBA(image.Rectangle{Max: size})
	draw.NearestNeighbor.Transform(result, matrices[value], source, source.Bounds(), draw.Src, nil)
	return result
}

func convertToRGBA(source image.Image) *image.RGBA {
	result := image.NewRGBA(source.Bounds())
	draw.Draw(result, result.Rect, source, image.Point{}, draw.Src)
	return result
}
