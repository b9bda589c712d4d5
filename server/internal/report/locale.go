package report

import (
	"fmt"
	"time"

	"tramo/server/internal/model"
)

// Locale formats text in the report language and the time zone of a project.
type Locale struct {
	*Messages
	Location *time.Location
}

// NewLocale returns the locale of the deliverables of project.
func NewLocale(project model.Project) (*Locale, error) {
	location, err := time.LoadLocation(project.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", project.TimeZone, err)
	}
	messages := &english
	if project.ReportSettings.Language == model.LanguageEs {
		messages = &spanish
	}
	return &Locale{Messages: messages, Location: location}, nil
}

// FormatDate returns the day of instant in the project time zone, such as "1 Mar 2026".
func (l *Locale) FormatDate(instant time.Time) string {
	return l.formatDay(instant.In(l.Location))
}

// FormatDateTime returns instant in the project time zone, such as "1 Mar 2026, 09:30".
func (l *Locale) FormatDateTime(instant time.Time) string {
	return l.FormatDate(instant) + ", " + instant.In(l.Location).Format("15:04")
}

// FormatLocalDate formats a wall-clock date, which no time zone shifts.
func (l *Locale) FormatLocalDate(date model.LocalDate) string {
	day, err := time.Parse(time.DateOnly, date)
	if err != nil {
		return date
	}
	return l.formatDay(day)
}

func (l *Locale) formatDay(day time.Time) string {
	return fmt.Sprintf("%d %s %d", day.Day(), l.months[day.Month()-1], day.Year())
}
