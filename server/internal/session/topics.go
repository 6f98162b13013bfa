package session

import "rostra/api"

var (
	allRoles       = []api.Role{api.RoleAdmin, api.RoleFaculty, api.RoleHr, api.RoleManagement}
	studentReaders = []api.Role{api.RoleAdmin, api.RoleFaculty, api.RoleManagement}
	officeRoles    = []api.Role{api.RoleAdmin, api.RoleManagement}
	staffManagers  = []api.Role{api.RoleHr, api.RoleManagement}
)

// readersByTopic lists the roles that may read all records of a topic, not only their own.
var readersByTopic = map[api.Topic][]api.Role{
	api.TopicInstitution: allRoles,
	api.TopicSections:    allRoles,
	api.TopicStaff:       allRoles,
	api.TopicTimetable:   allRoles,
	api.TopicStudents:    studentReaders,
	api.TopicAttendance:  studentReaders,
	api.TopicFees:        studentReaders,
	api.TopicMarks:       studentReaders,
	api.TopicEnquiries:   officeRoles,
	api.TopicTasks:       staffManagers,
	api.TopicWorksheets:  staffManagers,
	api.TopicLeave:       staffManagers,
}

// CanReadAll reports whether the actor may read other people's records of topic.
func (a Actor) CanReadAll(topic api.Topic) bool {
	return a.HasRole(readersByTopic[topic]...)
}
