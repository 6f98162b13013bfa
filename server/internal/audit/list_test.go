package audit_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
	"rostra/internal/audit"
	"rostra/internal/session"
)

func recordEntry(t *testing.T, college *apitest.College, member *apitest.Client, entry audit.Entry) {
	t.Helper()
	actor := session.Actor{ID: member.ID, InstitutionID: college.ID, Now: college.Now()}
	require.NoError(t, pgx.BeginFunc(t.Context(), college.DB, func(tx pgx.Tx) error { return audit.Record(t.Context(), tx, actor, entry) }))
}

func listEntries(reader *apitest.Client, query string) api.AuditEntryList {
	return apitest.Decode[api.AuditEntryList](reader.Get("/audit-entries?" + query))
}

func listLabels(reader *apitest.Client, query string) []string {
	var labels []string
	for _, entry := range listEntries(reader, query).Items {
		labels = append(labels, entry.RecordLabel)
	}
	return labels
}

func TestEntrySaysWhoChangedWhatFromWhatToWhat(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Admin.Patch("/departments/"+college.DepartmentID.String(), apitest.Object{"name": "Applied Physics"})

	entry := listEntries(college.Management, "").Items[0]

	assert.Equal(t, "Leela Pillai", entry.ActorName)
	assert.Equal(t, []api.AuditChange{{Field: "name", Before: "Physics", After: "Applied Physics"}}, entry.Changes)
}

func TestChangesAreTextWithoutIDs(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	recordEntry(t, college, college.Admin, audit.Entry{Topic: api.TopicFees, After: apitest.Object{
		"amount": 25000000.5, "sectionId": college.SectionID, "note": "",
		"faculty": []apitest.Object{{"id": college.Faculty.ID, "name": "Nikhil Das"}, {"name": "Asha Rao"}},
	}})

	assert.Equal(t, []api.AuditChange{{Field: "amount", After: "25000000.5"}, {Field: "faculty", After: "Nikhil Das, Asha Rao"}},
		listEntries(college.Admin, "").Items[0].Changes)
}

func TestReaderSeesOnlyTopicsThatTheirRoleMayRead(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	recordEntry(t, college, college.HR, audit.Entry{Topic: api.TopicLeave, RecordLabel: "Sick leave"})

	assert.Empty(t, listLabels(college.Admin, ""))
	assert.Empty(t, listLabels(college.Admin, "topic=leave"))
	assert.Equal(t, []string{"Sick leave"}, listLabels(college.Management, ""))
}

func TestLogOmitsOtherInstitutions(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	recordEntry(t, college, college.Admin, audit.Entry{Topic: api.TopicFees})

	assert.Empty(t, listLabels(college.AddCollege().Management, ""))
}

func TestLogFiltersByTopicPersonAndStudent(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")
	recordEntry(t, college, college.Admin, audit.Entry{Topic: api.TopicFees, RecordLabel: "Receipt"})
	recordEntry(t, college, college.HR, audit.Entry{Topic: api.TopicStaff, RecordLabel: "Member"})
	recordEntry(t, college, college.Admin, audit.Entry{Topic: api.TopicMarks, RecordLabel: "Mark", StudentID: &studentID})

	assert.Equal(t, []string{"Receipt"}, listLabels(college.Management, "topic=fees"))
	assert.Equal(t, []string{"Member"}, listLabels(college.Management, "actorId="+college.HR.ID.String()))
	assert.Equal(t, []string{"Mark"}, listLabels(college.Management, "studentId="+studentID.String()))
}

func TestDateFilterUsesTheInstitutionsTimeZone(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	for _, instant := range []string{"2026-06-09T18:29:00Z", "2026-06-10T18:29:00Z", "2026-06-10T18:30:00Z"} {
		college.SetTime(instant)
		recordEntry(t, college, college.Admin, audit.Entry{Topic: api.TopicFees, RecordLabel: instant})
	}

	assert.Equal(t, []string{"2026-06-10T18:29:00Z"}, listLabels(college.Admin, "from=2026-06-10&to=2026-06-10"))
}

func TestLogPagesNewestFirst(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	for _, label := range []string{"first", "second", "third"} {
		recordEntry(t, college, college.Admin, audit.Entry{Topic: api.TopicFees, RecordLabel: label})
	}

	cursor := *listEntries(college.Admin, "limit=2").NextCursor

	assert.Equal(t, []string{"third", "second"}, listLabels(college.Admin, "limit=2"))
	assert.Equal(t, []string{"first"}, listLabels(college.Admin, "limit=2&cursor="+cursor))
}
