package rules

import (
	"fmt"
	"time"

	"tramo/server/internal/model"
)

const day = 24 * time.Hour

// ResolveDateRange returns the inclusive days of filter. An open end is empty.
func ResolveDateRange(filter model.DateFilter, now time.Time, location *time.Location) (from, to model.LocalDate) {
	year, month, today := now.In(location).Date()
	formatDate := func(month time.Month, dayOfMonth int) model.LocalDate {
		return time.Date(year, month, dayOfMonth, 0, 0, 0, 0, time.UTC).Format(time.DateOnly)
	}
	switch getValueOr(filter.Preset, "") {
	case model.DatePresetToday:
		return formatDate(month, today), formatDate(month, today)
	case model.DatePresetLast7Days:
		return formatDate(month, today-6), formatDate(month, today)
	case model.DatePresetLast30Days:
		return formatDate(month, today-29), formatDate(month, today)
	case model.DatePresetThisMonth:
		return formatDate(month, 1), formatDate(month+1, 0)
	case model.DatePresetLastMonth:
		return formatDate(month-1, 1), formatDate(month, 0)
	default:
		return getValueOr(filter.From, ""), getValueOr(filter.To, "")
	}
}

// GetDateBounds returns the UTC instants of filter, with start inclusive and end exclusive. An open
// bound is the zero time.
func GetDateBounds(filter model.DateFilter, now time.Time, location *time.Location) (start, end time.Time, err error) {
	from, to := ResolveDateRange(filter, now, location)
	if from != "" {
		date, err := time.Parse(time.DateOnly, from)
		if err != nil {
			return time.Time{}, time.Time{}, fmt.Errorf("date filter from: %w", err)
		}
		start = getStartOfDay(date, location)
	}
	if to != "" {
		date, err := time.Parse(time.DateOnly, to)
		if err != nil {
			return time.Time{}, time.Time{}, fmt.Errorf("date filter to: %w", err)
		}
		end = getStartOfDay(date.Add(day), location)
	}
	return start, end, nil
}

// getStartOfDay returns the first instant in location of the date of utcMidnight. time.Date does
// not guarantee that where a clock change skips or repeats midnight.
func getStartOfDay(utcMidnight time.Time, location *time.Location) time.Time {
	before, after := getOffset(utcMidnight.Add(-day), location), getOffset(utcMidnight.Add(day), location)
	earliest := utcMidnight.Add(-max(before, after))
	if earliest.Add(getOffset(earliest, location)).Before(utcMidnight) {
		return utcMidnight.Add(-min(before, after))
	}
	return earliest
}

func getOffset(instant time.Time, location *time.Location) time.Duration {
	_, seconds := instant.In(location).Zone()
	return time.Duration(seconds) * time.Second
}
