paths:
  /dashboard:
    get:
      operationId: getDashboard
      summary: Get every figure of the caller's Dashboard
      description: A part that the caller's role may not read is absent.
      tags: [institution, sections, staff, timetable, students, attendance, enquiries, fees, tasks, worksheets, leave, notifications]
      x-roles: [admin, faculty, hr, management]
      x-pinned: true
      responses:
        '200': { description: The Dashboard., content: { application/json: { schema: { $ref: '#/components/schemas/Dashboard' } } } }
components:
  schemas:
    Dashboard:
      type: object
      required: [date, classes, own]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        classes: { type: array, items: { $ref: '#/components/schemas/AttendanceClass' } }
        own: { $ref: '#/components/schemas/DashboardOwnFigures' }
        attendance: { $ref: '#/components/schemas/AttendanceDaySummary' }
        office: { $ref: '#/components/schemas/DashboardOfficeFigures' }
        team: { $ref: '#/components/schemas/DashboardTeamFigures' }
        setup: { $ref: '#/components/schemas/DashboardSetup' }
    DashboardOwnFigures:
      type: object
      required: [unreadCount, dueTaskCount, overdueTaskCount, firstDueTaskTitle, worksheetHours]
      properties:
        unreadCount: { type: integer, example: 2 }
        dueTaskCount: { type: integer, description: Unfinished tasks due today or earlier., example: 2 }
        overdueTaskCount: { type: integer, example: 1 }
        firstDueTaskTitle: { type: string, nullable: true, example: Accreditation report }
        worksheetHours: { type: number, nullable: true, description: Null until today's worksheet is submitted., example: 6.5 }
    DashboardOfficeFigures:
      type: object
      required: [collectedTotal, receiptCount, dueFollowUpCount, overdueFollowUpCount, weekAdmissionCount, previousWeekAdmissionCount, pendingCorrectionCount]
      properties:
        collectedTotal: { $ref: '#/components/schemas/Money' }
        receiptCount: { type: integer, example: 14 }
        dueFollowUpCount: { type: integer, description: Due today., example: 7 }
        overdueFollowUpCount: { type: integer, example: 2 }
        weekAdmissionCount: { type: integer, description: The 7 days that end today., example: 23 }
        previousWeekAdmissionCount: { type: integer, example: 17 }
        pendingCorrectionCount: { type: integer, example: 1 }
    DashboardTeamFigures:
      type: object
      required: [pendingLeaveCount, earliestLeaveDate, awayCount, memberCount, worksheetCount]
      properties:
        pendingLeaveCount: { type: integer, description: The requests that the caller may decide., example: 3 }
        earliestLeaveDate: { type: string, format: date, nullable: true, example: '2026-10-19' }
        awayCount: { type: integer, example: 2 }
        memberCount: { type: integer, description: Active members who have accepted their invitation., example: 34 }
        worksheetCount: { type: integer, description: Submitted for today., example: 12 }
    DashboardSetup:
      type: object
      required: [departmentCount, sectionCount, hasColleagues, hasStudents]
      properties:
        departmentCount: { type: integer, example: 4 }
        sectionCount: { type: integer, example: 15 }
        hasColleagues: { type: boolean, example: true }
        hasStudents: { type: boolean, example: true }
