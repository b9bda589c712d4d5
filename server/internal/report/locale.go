package report

import (
	"fmt"
	"time"

	"golang.org/x/text/language"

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

// Plural holds the singular and plural forms of a message. Each has one %d verb.
type Plural struct{ one, other string }

// Format returns the form that agrees with count.
func (p Plural) Format(count int) string {
	if count == 1 {
		return fmt.Sprintf(p.one, count)
	}
	return fmt.Sprintf(p.other, count)
}

// Messages holds the text of deliverables in one language. Names that end in Format hold verbs.
type Messages struct {
	tag    language.Tag
	months [12]string

	Statuses     map[model.RecordStatus]string
	ReviewedBy   map[model.RecordStatus]string
	Sides        map[model.Side]string
	SignOffRoles map[model.SignOffRole]string

	// Records.
	RecordNumber, Date, Status, Agent, RecordedBy, Approver, ApprovedOn string
	EndKm, Side, Offset, SideAndOffset, Latitude, Longitude, NoKm       string
	ReturnComment, ExclusionReason, Continued, Code                     string

	// Photos.
	Photos, ViewPhoto, ViewSignature, NotReceived, Unreadable string
	UnknownTime, UnknownPosition, ClockError                  string

	// Summary.
	Title, Summary, Contract, Contractor, Client, Road, Filters                                     string
	Records, Template, Approved, Unapproved, Page, Volume, Volumes, Contents                        string
	Quantities, Quantity, Unit, Breakdown, Value, Total, TotalApproved, TotalUnapproved, StripChart string
	PageFormat, VolumeFormat, BreakdownPageFormat, Generated, TimeZoneFormat                        string
	RecordCount, PhotoCount, MissingPhotosNote, NoKmNote                                            Plural

	// Filters.
	ByApprovalDate, AllButDrafts, Search, OnlyExcluded, FromFormat, UntilFormat string
}
