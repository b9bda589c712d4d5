package imaging

import (
	"context"
	"fmt"
	"image"
	"io"

	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
	"golang.org/x/sync/semaphore"
)

// orientation is the value of the EXIF Orientation tag, from 1 to 8.
type orientation int

const upright orientation = 1

func (o orientation) swapsAxes() bool { return o >= 5 }

// decodeBudget bounds the memory of concurrent decodes. A larger image decodes alone.
const decodeBudgetPixels = 12_000_000

var decodeBudget = semaphore.NewWeighted(decodeBudgetPixels)

// decodeUpright decodes source and scales it down to a longest side of at most maxSide.
func decodeUpright(ctx context.Context, source io.ReadSeeker, maxSide int) (*image.RGBA, error) {
	header, err := ReadHeader(source)
	if err != nil {
		return nil, err
	}
	weight := int64(min(header.Width*header.Height, decodeBudgetPixels))
	if err := decodeBudget.Acquire(ctx, weight); err != nil {
		return nil, fmt.Errorf("wait for the decode budget: %w", err)
	}
	defer decodeBudget.Release(weight)

	decoded, _, err := image.Decode(source)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrInvalidImage, err)
	}
	return applyOrientation(scaleDown(decoded, maxSide), header.orientation), nil
}

// scaleDown returns a copy of source on a white background, within maxSide pixels.
//
// It halves the image until the last step is at most 2:1. Bilinear sampling reads every pixel up
// to that ratio, so thin cracks stay continuous at a fraction of the cost of a filtering kernel.
func scaleDown(source image.Image, maxSide int) *image.RGBA {
	size := source.Bounds().Size()
	longestSide := max(size.X, size.Y)
	target := size
	if longestSide > maxSide {
		target.X = max(1, (size.X*maxSide+longestSide/2)/longestSide)
		target.Y = max(1, (size.Y*maxSide+longestSide/2)/longestSide)
	}
	for max(size.X, size.Y) > 2*maxSide {
		size = image.Pt((size.X+1)/2, (size.Y+1)/2)
		source = resample(source, size)
	}
	return resample(source, target)
}

func resample(source image.Image, size image.Point) *image.RGBA {
	result := image.NewRGBA(image.Rectangle{Max: size})
	draw.Draw(result, result.Rect, image.White, image.Point{}, draw.Src)
	draw.ApproxBiLinear.Scale(result, result.Rect, source, source.Bounds(), draw.Over, nil)
	return result
}

func applyOrientation(source *image.RGBA, value orientation) *image.RGBA {
	if value == upright {
		return source
	}
	size := source.Rect.Size()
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
	draw.NearestNeighbor.Transform(result, matrices[value], source, source.Rect, draw.Src, nil)
	return result
}
