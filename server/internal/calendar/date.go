// Package calendar provides dates that have no time of day and no time zone.
package calendar

import (
	"errors"
	"fmt"
	"time"
	_ "time/tzdata" // Institution time zones must load on hosts without a zone database.

	"github.com/jackc/pgx/v5/pgtype"
)

const (
	minYear = 1900
	maxYear = 2199

	secondsPerDay = 24 * 60 * 60
)

// Date is a calendar date. It is comparable with ==, encodes as YYYY-MM-DD and maps to SQL date.
type Date struct {
	midnightUTC time.Time
}

// NewDate returns the given date. Out-of-range months and days carry over, as in time.Date.
func NewDate(year int, month time.Month, day int) Date {
	return Date{time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// DateOf returns the date of instant in instant's own location.
func DateOf(instant time.Time) Date {
	return NewDate(instant.Date())
}

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
		return Date{}, fmt.Errorf("must be a YYYY-MM-DD date from %d to %d", minYear, maxYear)
	}
	return DateOf(parsed), nil
}

func (d Date) String() string              { return d.Format(time.DateOnly) }
func (d Date) Format(layout string) string { return d.midnightUTC.Format(layout) }
func (d Date) Year() int                   { return d.midnightUTC.Year() }
func (d Date) Month() time.Month           { return d.midnightUTC.Month() }
func (d Date) Day() int                    { return d.midnightUTC.Day() }
func (d Date) Before(other Date) bool      { return d.midnightUTC.Before(other.midnightUTC) }
func (d Date) After(other Date) bool       { return d.midnightUTC.After(other.midnightUTC) }
func (d Date) Compare(other Date) int      { return d.midnightUTC.Compare(other.midnightUTC) }

// AddDays returns the date dayCount days later, or earlier when it is negative.
func (d Date) AddDays(dayCount int) Date {
	return Date{time.Unix(d.midnightUTC.Unix()+int64(dayCount)*secondsPerDay, 0).UTC()}
}

// ISOWeekday returns 1 for Monday through 7 for Sunday.
func (d Date) ISOWeekday() int {
	return (int(d.midnightUTC.Weekday())+6)%7 + 1
}

// DaysSince returns the signed number of days from other to d.
func (d Date) DaysSince(other Date) int {
	return int((d.midnightUTC.Unix() - other.midnightUTC.Unix()) / secondsPerDay)
}

// StartIn returns the instant at which d begins in location.
func (d Date) StartIn(location *time.Location) time.Time {
	return time.Date(d.Year(), d.Month(), d.Day(), 0, 0, 0, 0, location)
}

// MarshalText cuts the date from RFC 3339, the one layout for which package time has a fast path.
func (d Date) MarshalText() ([]byte, error) {
	return d.midnightUTC.AppendFormat(make([]byte, 0, len(time.RFC3339)), time.RFC3339)[:len(time.DateOnly)], nil
}

func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// Bind parses a path or query parameter for the generated server.
func (d *Date) Bind(text string) error {
	return d.UnmarshalText([]byte(text))
}

// ScanDate implements pgtype.DateScanner.
func (d *Date) ScanDate(value pgtype.Date) error {
	if !value.Valid {
		return errors.New("cannot scan NULL into calendar.Date")
	}
	*d = DateOf(value.Time)
	return nil
}

// DateValue implements pgtype.DateValuer.
func (d Date) DateValue() (pgtype.Date, error) {
	return pgtype.Date{Time: d.midnightUTC, Valid: true}, nil
}
