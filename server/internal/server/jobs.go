package server

import (
	"slices"

	"rostra/internal/attendance"
	"rostra/internal/auth"
	"rostra/internal/jobs"
	"rostra/internal/notifications"
	"rostra/internal/privacy"
)

// listJobs returns the scheduled work of all domains.
func listJobs() []jobs.Job {
	return slices.Concat(auth.ListJobs(), attendance.ListJobs(), notifications.ListJobs(), privacy.ListJobs())
}
