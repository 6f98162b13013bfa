package attendance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEntryCannotReferToAnotherInstitutionsSession(t *testing.T) {
	college := newFixture(t)
	saved := college.submitSession(today, 1, "present")
	other := college.AddCollege()

	_, err := college.DB.Exec(t.Context(), `INSERT INTO attendance_entries VALUES ($1, $2, $3, 'present')`, other.ID, saved.ID, other.AddStudent("Kavya Nair"))

	assert.ErrorContains(t, err, "has no attendance session")
}

func TestSessionIDIsImmutable(t *testing.T) {
	college := newFixture(t)
	college.submitSession(today, 1, "present")

	_, err := college.DB.Exec(t.Context(), `UPDATE attendance_sessions SET id = gen_random_uuid()`)

	assert.ErrorContains(t, err, "immutable")
}

func TestDeletedInstitutionLeavesNoEntries(t *testing.T) {
	college := newFixture(t)
	college.submitSession(today, 1, "present")

	college.Exec(`SET CONSTRAINTS ALL DEFERRED; DELETE FROM institutions`)

	assert.Zero(t, college.CountRows("attendance_entries"))
}
