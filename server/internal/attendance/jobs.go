package attendance

import "rostra/internal/jobs"

// ListJobs returns this package's scheduled work.
func ListJobs() []jobs.Job {
	return nil
}
