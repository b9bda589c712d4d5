package imaging

import "image"

const (
	weightBitCount = 12
	// fullWeight is the sum of the weights that make one target sample, along one axis.
	fullWeight = 1 << weightBitCount
)

// plane is one channel of an image.
type plane struct {
	samples []uint8
	stride  int
	size    image.Point
}

func (p plane) getRow(y int) []uint8 { return p.samples[y*p.stride:][:p.size.X] }

// splitPlanes returns the Y, Cb and Cr planes of source, whose bounds must start at the origin.
func splitPlanes(source *image.YCbCr) [3]plane {
	size := source.Rect.Size()
	lastChromaOffset := source.COffset(size.X-1, size.Y-1)
	chromaSize := image.Pt(lastChromaOffset%source.CStride+1, lastChromaOffset/source.CStride+1)
	return [3]plane{{source.Y, source.YStride, size}, {source.Cb, source.CStride, chromaSize}, {source.Cr, source.CStride, chromaSize}}
}

// scalePlanes scales a color JPEG in the color space in which it is decoded and encoded.
func scalePlanes(source *image.YCbCr, size image.Point) *image.YCbCr {
	if size == source.Rect.Size() {
		return source
	}
	result := image.NewYCbCr(image.Rectangle{Max: size}, image.YCbCrSubsampleRatio420)
	targets := splitPlanes(result)
	for index, channel := range splitPlanes(source) {
		if target := targets[index]; target.size.Mul(2) == channel.size {
			averageQuads(target, channel)
		} else {
			averageAreas(target, channel)
		}
	}
	return result
}

// averageQuads is averageAreas for a ratio of exactly 2:1, that of an uploaded photo to its print rendition.
func averageQuads(target, source plane) {
	for y := range target.size.Y {
		row, upper, lower := target.getRow(y), source.getRow(2*y), source.getRow(2*y+1)
		for x := range row {
			sum := uint32(upper[2*x]) + uint32(upper[2*x+1]) + uint32(lower[2*x]) + uint32(lower[2*x+1])
			row[x] = uint8((sum + 2) / 4)
		}
	}
}

// averageAreas sets each sample of target to the mean of the area that it covers in source. Every
// source sample counts equally, so a thin crack stays continuous.
func averageAreas(target, source plane) {
	columnSpans := computeSpans(source.size.X, target.size.X)
	columnSums := make([]uint32, source.size.X)
	for y, rowSpan := range computeSpans(source.size.Y, target.size.Y) {
		clear(columnSums)
		for offset, weight := range rowSpan.weights {
			for x, sample := range source.getRow(rowSpan.start + offset) {
				columnSums[x] += uint32(sample) * weight
			}
		}
		row := target.getRow(y)
		for x, columnSpan := range columnSpans {
			sum := uint32(fullWeight * fullWeight / 2)
			for offset, weight := range columnSpan.weights {
				sum += columnSums[columnSpan.start+offset] * weight
			}
			row[x] = uint8(sum >> (2 * weightBitCount))
		}
	}
}

// span holds the weights of the consecutive source samples that one target sample covers.
type span struct {
	start   int
	weights []uint32
}

func computeSpans(sourceLength, targetLength int) []span {
	spans := make([]span, targetLength)
	for index := range spans {
		// Positions are in units of 1/targetLength source samples, which makes every boundary an integer.
		start, end := index*sourceLength, (index+1)*sourceLength
		spans[index].start = start / targetLength
		for position, assignedWeight := start, 0; position < end; {
			position = min((position/targetLength+1)*targetLength, end)
			weight := (position-start)*fullWeight/sourceLength - assignedWeight
			spans[index].weights = append(spans[index].weights, uint32(weight))
			assignedWeight += weight
		}
	}
	return spans
}
