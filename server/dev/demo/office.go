package demo

import (
	"time"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/calendar"
)

// pickOfficeInstant returns a time within the office hours of date that is not after Now.
func (c *College) pickOfficeInstant(date calendar.Date) time.Time {
	const openingHour, openMinuteCount = 9, 8 * 60
	earliest, latest := c.getInstant(date, openingHour, 0), c.getInstant(date, openingHour, openMinuteCount)
	if c.Now.Before(earliest) {
		earliest = c.getInstant(date, 0, 0)
	}
	if c.Now.Before(latest) {
		latest = c.Now
	}
	return earliest.Add(time.Duration(c.random.Int64N(int64(latest.Sub(earliest)) + 1)))
}

// listOfficeStaffIDs lists each Admin three times and Management once, as weights for pickRandom.
func (c *College) listOfficeStaffIDs() []uuid.UUID {
	ids := []uuid.UUID{c.Management.ID}
	for _, member := range c.Staff {
		if member.Role == api.RoleAdmin {
			ids = append(ids, member.ID, member.ID, member.ID)
		}
	}
	return ids
}
