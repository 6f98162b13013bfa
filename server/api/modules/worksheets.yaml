paths:
  /worksheets:
    get:
      operationId: listWorksheets
      summary: List one member's submitted worksheets, newest first
      tags: [worksheets]
      x-roles: [admin, faculty, hr, management]
      parameters:
        - { name: staffId, in: query, description: The caller by default. Only HR and Management read others., schema: { $ref: '#/components/schemas/Id' } }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/WorksheetList' } } } }
    post:
      operationId: submitWorksheet
      summary: Submit the caller's worksheet, which locks it
      description: |
        The date is today or one of the two days before (`worksheet_date_future`, `worksheet_date_closed`).
        Also refused with `worksheet_exists`, `worksheet_hours_exceeded` and `task_not_assigned`.
      tags: [worksheets]
      x-roles: [admin, faculty, hr, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewWorksheet' } } } }
      responses:
        '201': { description: Submitted., content: { application/json: { schema: { $ref: '#/components/schemas/Worksheet' } } } }
        '200': { description: Already submitted with this id., content: { application/json: { schema: { $ref: '#/components/schemas/Worksheet' } } } }
  /worksheets/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getWorksheet
      summary: Read a worksheet
      tags: [worksheets]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The worksheet., content: { application/json: { schema: { $ref: '#/components/schemas/Worksheet' } } } }
  /worksheet-statuses:
    get:
      operationId: listWorksheetStatuses
      summary: List who has submitted a date's worksheet, who has not and who is on leave
      tags: [worksheets, leave, staff, timetable]
      x-roles: [hr, management]
      parameters: [{ name: date, in: query, required: true, schema: { $ref: '#/components/schemas/CalendarDate' } }]
      responses:
        '200': { description: All members by name., content: { application/json: { schema: { $ref: '#/components/schemas/WorksheetStatusList' } } } }
  /reports/staff:
    get:
      operationId: getStaffReport
      summary: Report each member's hours, tasks and leave for a date range
      tags: [worksheets, tasks, leave, staff]
      x-roles: [hr, management]
      parameters: [{ $ref: '#/components/parameters/RangeFrom' }, { $ref: '#/components/parameters/RangeTo' }]
      responses:
        '200': { description: The report., content: { application/json: { schema: { $ref: '#/components/schemas/StaffReport' } } } }
components:
  schemas:
    WorksheetActivity: { type: string, maxLength: 500, pattern: '[^\p{Z}\p{C}]', example: Graded the optics assignments }
    WorksheetEntryHours: { type: number, format: decimal, minimum: 0.25, maximum: 12, description: At most two decimals., example: 1.5 }
    WorksheetEntry:
      type: object
      required: [activity, hours, taskId, taskTitle]
      properties:
        activity: { $ref: '#/components/schemas/WorksheetActivity' }
        hours: { $ref: '#/components/schemas/WorksheetEntryHours' }
        taskId: { type: string, format: uuid, nullable: true }
        taskTitle: { type: string, nullable: true, example: Exam seating plan }
    Worksheet:
      type: object
      required: [id, staffId, staffName, date, submitted, totalHours, entries, submittedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        staffId: { $ref: '#/components/schemas/Id' }
        staffName: { type: string, example: Nikhil Das }
        date: { $ref: '#/components/schemas/CalendarDate' }
        submitted: { type: boolean, description: Always true; drafts stay on the phone., example: true }
        totalHours: { type: number, format: double, example: 1.5 }
        entries: { type: array, items: { $ref: '#/components/schemas/WorksheetEntry' } }
        submittedAt: { $ref: '#/components/schemas/Instant' }
    WorksheetList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Worksheet' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    NewWorksheetEntry:
      type: object
      additionalProperties: false
      required: [activity, hours]
      properties:
        activity: { $ref: '#/components/schemas/WorksheetActivity' }
        hours: { $ref: '#/components/schemas/WorksheetEntryHours' }
        taskId: { type: string, format: uuid, nullable: true }
    NewWorksheet:
      type: object
      additionalProperties: false
      required: [date, entries]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        entries: { type: array, minItems: 1, maxItems: 64, items: { $ref: '#/components/schemas/NewWorksheetEntry' } }
    WorksheetStatus: { type: string, enum: [submitted, missing, on_leave, day_off], example: submitted }
    MemberWorksheetStatus:
      type: object
      required: [staffId, staffName, role, departmentName, status, worksheetId, totalHours]
      properties:
        staffId: { $ref: '#/components/schemas/Id' }
        staffName: { type: string, example: Nikhil Das }
        role: { $ref: '#/components/schemas/Role' }
        departmentName: { type: string, nullable: true, example: Physics }
        status: { $ref: '#/components/schemas/WorksheetStatus' }
        worksheetId: { type: string, format: uuid, nullable: true }
        totalHours: { type: number, format: double, nullable: true, example: 7.5 }
    WorksheetStatusList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberWorksheetStatus' } }
    StaffReportRow:
      type: object
      required: [staffId, staffName, role, departmentName, worksheetCount, hours, doneTaskCount, overdueTaskCount, leaveDays]
      properties:
        staffId: { $ref: '#/components/schemas/Id' }
        staffName: { type: string, example: Nikhil Das }
        role: { $ref: '#/components/schemas/Role' }
        departmentName: { type: string, nullable: true, example: Physics }
        worksheetCount: { type: integer, example: 20 }
        hours: { type: number, format: double, example: 146.5 }
        doneTaskCount: { type: integer, description: Tasks completed in the range., example: 3 }
        overdueTaskCount: { type: integer, description: Tasks due in the range that are overdue today., example: 1 }
        leaveDays: { type: number, format: double, description: Approved leave that falls in the range., example: 1.5 }
    StaffReport:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffReportRow' } }
