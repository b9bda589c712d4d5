package imaging

import (
	"image"
	"image/color"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func generateSize(t *rapid.T, label string, limit image.Point) image.Point {
	return image.Pt(rapid.IntRange(1, limit.X).Draw(t, label+" width"), rapid.IntRange(1, limit.Y).Draw(t, label+" height"))
}

func newPlane(size image.Point) plane {
	return plane{samples: make([]uint8, size.X*size.Y), stride: size.X, size: size}
}

func TestScalingKeepsAUniformColorAtAnySizeAndSubsampling(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		size := generateSize(t, "source", image.Pt(40, 40))
		ratio := image.YCbCrSubsampleRatio(rapid.IntRange(0, int(image.YCbCrSubsampleRatio410)).Draw(t, "ratio"))
		// The decoder pads an image to whole blocks, which stay black here.
		source := image.NewYCbCr(image.Rect(0, 0, 48, 48), ratio).SubImage(image.Rectangle{Max: size}).(*image.YCbCr)
		for index := range size.X * size.Y {
			x, y := index%size.X, index/size.X
			source.Y[source.YOffset(x, y)], source.Cb[source.COffset(x, y)], source.Cr[source.COffset(x, y)] = 255, 90, 200
		}

		scaled := scalePlanes(source, generateSize(t, "target", size))

		for index := range scaled.Rect.Dx() * scaled.Rect.Dy() {
			require.Equal(t, color.YCbCr{Y: 255, Cb: 90, Cr: 200}, scaled.YCbCrAt(index%scaled.Rect.Dx(), index/scaled.Rect.Dx()))
		}
	})
}

func TestAverageQuadsEqualsAverageAreas(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		size := generateSize(t, "target", image.Pt(6, 6))
		source, expected, actual := newPlane(size.Mul(2)), newPlane(size), newPlane(size)
		source.samples = rapid.SliceOfN(rapid.Byte(), len(source.samples), len(source.samples)).Draw(t, "samples")

		averageAreas(expected, source)
		averageQuads(actual, source)

		require.Equal(t, expected, actual)
	})
}
