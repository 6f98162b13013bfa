package server

import (
	"rostra/api"
	"rostra/internal/attendance"
	"rostra/internal/attendancereports"
	"rostra/internal/audit"
	"rostra/internal/auth"
	"rostra/internal/authenticator"
	"rostra/internal/dashboard"
	"rostra/internal/departments"
	"rostra/internal/enquiries"
	"rostra/internal/events"
	"rostra/internal/fees"
	"rostra/internal/health"
	"rostra/internal/imports"
	"rostra/internal/institution"
	"rostra/internal/leave"
	"rostra/internal/marks"
	"rostra/internal/me"
	"rostra/internal/notifications"
	"rostra/internal/privacy"
	"rostra/internal/reports"
	"rostra/internal/rollover"
	"rostra/internal/sections"
	"rostra/internal/session"
	"rostra/internal/staff"
	"rostra/internal/students"
	"rostra/internal/tasks"
	"rostra/internal/timetable"
	"rostra/internal/twostep"
	"rostra/internal/worksheets"
)

// The aliases give each embedded Handler a distinct field name.
type (
	attendanceHandler        = attendance.Handler
	attendanceReportsHandler = attendancereports.Handler
	auditHandler             = audit.Handler
	authHandler              = auth.Handler
	dashboardHandler         = dashboard.Handler
	departmentsHandler       = departments.Handler
	enquiriesHandler         = enquiries.Handler
	eventsHandler            = events.Handler
	feesHandler              = fees.Handler
	healthHandler            = health.Handler
	importsHandler           = imports.Handler
	institutionHandler       = institution.Handler
	leaveHandler             = leave.Handler
	marksHandler             = marks.Handler
	meHandler                = me.Handler
	notificationsHandler     = notifications.Handler
	privacyHandler           = privacy.Handler
	reportsHandler           = reports.Handler
	rolloverHandler          = rollover.Handler
	sectionsHandler          = sections.Handler
	staffHandler             = staff.Handler
	studentsHandler          = students.Handler
	tasksHandler             = tasks.Handler
	timetableHandler         = timetable.Handler
	twoStepHandler           = twostep.Handler
	worksheetsHandler        = worksheets.Handler
)

// handlers implements the whole contract by embedding one Handler per domain.
type handlers struct {
	attendanceHandler
	attendanceReportsHandler
	auditHandler
	authHandler
	dashboardHandler
	departmentsHandler
	enquiriesHandler
	eventsHandler
	feesHandler
	healthHandler
	importsHandler
	institutionHandler
	leaveHandler
	marksHandler
	meHandler
	notificationsHandler
	privacyHandler
	reportsHandler
	rolloverHandler
	sectionsHandler
	staffHandler
	studentsHandler
	tasksHandler
	timetableHandler
	twoStepHandler
	worksheetsHandler
}

func newHandlers(options Options, sessions *session.Manager, authenticators authenticator.Store, broker *events.Broker) api.StrictServerInterface {
	db, publicURL := options.DB, options.Config.PublicURL
	return handlers{
		attendanceHandler:        attendance.Handler{DB: db, Broker: broker},
		attendanceReportsHandler: attendancereports.Handler{DB: db},
		auditHandler:             audit.Handler{DB: db},
		authHandler: auth.Handler{
			DB: db, Sessions: sessions, Authenticators: authenticators, Now: options.Now, PublicURL: publicURL,
			SignUpOpen: options.Config.SignUpOpen, BcryptCost: options.BcryptCost,
		},
		dashboardHandler:     dashboard.Handler{DB: db},
		departmentsHandler:   departments.Handler{DB: db},
		enquiriesHandler:     enquiries.Handler{DB: db},
		eventsHandler:        events.Handler{Broker: broker},
		feesHandler:          fees.Handler{DB: db},
		healthHandler:        health.Handler{DB: db},
		importsHandler:       imports.Handler{DB: db, PublicURL: publicURL},
		institutionHandler:   institution.Handler{DB: db},
		leaveHandler:         leave.Handler{DB: db},
		marksHandler:         marks.Handler{DB: db},
		meHandler:            me.Handler{DB: db},
		notificationsHandler: notifications.Handler{DB: db},
		privacyHandler:       privacy.Handler{DB: db},
		reportsHandler:       reports.Handler{DB: db},
		rolloverHandler:      rollover.Handler{DB: db},
		sectionsHandler:      sections.Handler{DB: db},
		staffHandler:         staff.Handler{DB: db, PublicURL: publicURL},
		studentsHandler:      students.Handler{DB: db},
		tasksHandler:         tasks.Handler{DB: db},
		timetableHandler:     timetable.Handler{DB: db},
		twoStepHandler:       twostep.Handler{DB: db, Sessions: sessions, Authenticators: authenticators},
		worksheetsHandler:    worksheets.Handler{DB: db},
	}
}
