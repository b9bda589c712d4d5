package rules

import (
	"maps"
	"math"
	"slices"
	"time"

	"tramo/server/internal/model"
)

const (
	secondsPerWeek     = 7 * 24 * 60 * 60
	firstMondaySeconds = 4 * 24 * 60 * 60 // 1970-01-05

	maxKmBinCount       = 40
	minKmBinWidthMeters = 100
)

// kmBinFactors are the bin widths, in multiples of minKmBinWidthMeters.
var kmBinFactors = []int{1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000}

// histogram holds counts by bin index.
type histogram map[int]int

// getIndexRange returns the first and last index. For an empty histogram, last is below first.
func (h histogram) getIndexRange() (first, last int) {
	if len(h) == 0 {
		return 0, -1
	}
	indexes := slices.Collect(maps.Keys(h))
	return slices.Min(indexes), slices.Max(indexes)
}

func getWeekIndex(instant time.Time, location *time.Location) int {
	wallClockSeconds := instant.Add(getOffset(instant, location)).Unix()
	return int(math.Floor(float64(wallClockSeconds-firstMondaySeconds) / secondsPerWeek))
}

func getKmIndex(km float64) int {
	return int(math.Round(km*1000)) / minKmBinWidthMeters
}

// buildWeekCounts includes empty weeks.
func buildWeekCounts(weeks histogram) []model.WeekCount {
	counts := []model.WeekCount{}
	for index, last := weeks.getIndexRange(); index <= last; index++ {
		monday := time.Unix(firstMondaySeconds+int64(index)*secondsPerWeek, 0).UTC()
		counts = append(counts, model.WeekCount{WeekStart: monday.Format(time.DateOnly), Count: weeks[index]})
	}
	return counts
}

// buildKmBins merges kilometerPoints into the narrowest round bins that fit the chart, and includes
// empty bins.
func buildKmBins(kilometerPoints histogram) []model.KmBin {
	bins := []model.KmBin{}
	first, last := kilometerPoints.getIndexRange()
	factorIndex := slices.IndexFunc(kmBinFactors, func(factor int) bool {
		return last/factor-first/factor < maxKmBinCount
	})
	if factorIndex < 0 {
		return bins
	}
	factor := kmBinFactors[factorIndex]
	merged := histogram{}
	for index, count := range kilometerPoints {
		merged[index/factor] += count
	}
	widthMeters := factor * minKmBinWidthMeters
	for index, lastBin := merged.getIndexRange(); index <= lastBin; index++ {
		bins = append(bins, model.KmBin{
			KmStart: float64(index*widthMeters) / 1000,
			KmEnd:   float64((index+1)*widthMeters) / 1000,
			Count:   merged[index],
		})
	}
	return bins
}
