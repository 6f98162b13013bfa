paths:
  /sections/{id}/roster:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getRoster
      summary: List the students who were in a section on a date
      tags: [students, sections, timetable]
      x-roles: [admin, faculty, management]
      parameters: [{ $ref: '#/components/parameters/AttendanceDate' }]
      responses:
        '200': { description: The roster by name., content: { application/json: { schema: { $ref: '#/components/schemas/Roster' } } } }
  /sections/{id}/sessions/{date}:
    parameters: [{ $ref: '#/components/parameters/PathId' }, { $ref: '#/components/parameters/SessionDate' }]
    get:
      operationId: listSectionSessions
      summary: List a section's attendance sessions of one date with their entries
      tags: [attendance]
      x-roles: [admin, faculty, management]
      responses:
        '200': { description: The sessions by period., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceSessionList' } } } }
  /sections/{id}/sessions/{date}/stream:
    parameters: [{ $ref: '#/components/parameters/PathId' }, { $ref: '#/components/parameters/SessionDate' }]
    get:
      operationId: streamSectionSessions
      summary: Stream the changes to a section's attendance sessions of one date
      description: Each server-sent event's data is a ChangeEvent whose id is the session's.
      tags: [attendance]
      x-roles: [admin, faculty, management]
      responses:
        '200': { description: An open stream., content: { text/event-stream: { schema: { $ref: '#/components/schemas/ChangeEvent' } } } }
  /attendance-sessions:
    get:
      operationId: listMarkedSessions
      summary: List the classes that the caller marked on a date
      tags: [attendance, timetable]
      x-roles: [admin, faculty, management]
      parameters:
        - { $ref: '#/components/parameters/AttendanceDate' }
        - { name: markedBy, in: query, schema: { type: string, enum: [me], default: me } }
      responses:
        '200': { description: The classes by period., content: { application/json: { schema: { $ref: '#/components/schemas/MarkedSessionList' } } } }
    post:
      operationId: createAttendanceSession
      summary: Submit a class's attendance
      description: |
        Refused with `future_date`, `section_not_assigned`, `session_exists`, which adds
        `existingSessionId`, or `student_not_on_roster`, which adds `studentIds`.
        A student on the roster whom `entries` omits gets no entry.
      tags: [attendance]
      x-roles: [admin, faculty, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewAttendanceSession' } } } }
      responses:
        '201': { description: Created., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceSession' } } } }
        '200': { description: Already created with this id., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceSession' } } } }
  /attendance-sessions/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getAttendanceSession
      summary: Get an attendance session with its entries
      tags: [attendance]
      x-roles: [admin, faculty, management]
      responses:
        '200': { description: The session., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceSession' } } } }
    patch:
      operationId: updateAttendanceSession
      summary: Change the listed entries of an attendance session
      description: |
        Repeating an `editId` changes nothing. After the session's date only an Admin may edit;
        others are refused with `session_locked`.
      tags: [attendance]
      x-roles: [admin, faculty, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceSessionEdit' } } } }
      responses:
        '200': { description: The session after the edit., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceSession' } } } }
  /attendance-sessions/{id}/edits:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: listAttendanceEdits
      summary: List the edits of an attendance session
      tags: [attendance]
      x-roles: [admin, faculty, management]
      responses:
        '200': { description: 'The edits, newest first.', content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceEditList' } } } }
components:
  parameters:
    AttendanceDate: { name: date, in: query, description: Defaults to today., schema: { $ref: '#/components/schemas/CalendarDate' } }
    SessionDate: { name: date, in: path, required: true, schema: { $ref: '#/components/schemas/CalendarDate' } }
  schemas:
    AttendanceStatus: { type: string, enum: [present, absent, late], example: present }
    AttendancePeriod: { type: integer, minimum: 1, maximum: 8, example: 2 }
    AttendanceRevision:
      type: integer
      minimum: 0
      maximum: 100000
      description: |
        Counts how often the client changed this submit while it could not know whether an earlier
        attempt was saved. A repeat with a higher revision is applied as an edit, unless someone
        else has edited the session since. Defaults to 0.
      example: 0
    AttendanceMark:
      type: object
      additionalProperties: false
      required: [studentId, status]
      properties:
        studentId: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/AttendanceStatus' }
    AttendanceMarks: { type: array, minItems: 1, maxItems: 2000, items: { $ref: '#/components/schemas/AttendanceMark' } }
    NewAttendanceSession:
      type: object
      additionalProperties: false
      required: [sectionId, date, period, entries]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/AttendanceRevision' }
        sectionId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        period: { $ref: '#/components/schemas/AttendancePeriod' }
        lat: { type: number, nullable: true, minimum: -90, maximum: 90, example: 18.5204 }
        lng: { type: number, nullable: true, minimum: -180, maximum: 180, example: 73.8567 }
        accuracyMetres: { type: number, nullable: true, minimum: 0, maximum: 40000000, example: 12 }
        entries: { $ref: '#/components/schemas/AttendanceMarks' }
    AttendanceSessionEdit:
      type: object
      additionalProperties: false
      required: [entries]
      properties:
        editId: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/AttendanceRevision' }
        version: { $ref: '#/components/schemas/Version' }
        entries: { $ref: '#/components/schemas/AttendanceMarks' }
    AttendanceEntry:
      type: object
      required: [studentId, studentName, admissionNo, status]
      properties:
        studentId: { $ref: '#/components/schemas/Id' }
        studentName: { type: string, example: Aarav Shah }
        admissionNo: { type: string, example: 2025-0118 }
        status: { $ref: '#/components/schemas/AttendanceStatus' }
    AttendanceLocationStatus:
      type: string
      description: '`hidden` when the caller may not see the location, `erased` after 180 days.'
      enum: [recorded, not_recorded, hidden, erased]
      example: recorded
    AttendanceSession:
      type: object
      required: [id, sectionId, sectionLabel, date, period, subject, markedBy, markedByName, editedByName, locationStatus, lat, lng, accuracyMetres, presentCount, absentCount, lateCount, version, submittedAt, entries]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        sectionId: { $ref: '#/components/schemas/Id' }
        sectionLabel: { type: string, example: B.Sc Physics 2 A }
        date: { $ref: '#/components/schemas/CalendarDate' }
        period: { $ref: '#/components/schemas/AttendancePeriod' }
        subject: { type: string, description: Empty for a period outside the timetable., example: Quantum Mechanics }
        markedBy: { $ref: '#/components/schemas/Id' }
        markedByName: { type: string, example: Nikhil Das }
        editedByName: { type: string, nullable: true, description: Who made the latest edit., example: null }
        locationStatus: { $ref: '#/components/schemas/AttendanceLocationStatus' }
        lat: { type: number, nullable: true, example: 18.5204 }
        lng: { type: number, nullable: true, example: 73.8567 }
        accuracyMetres: { type: number, nullable: true, example: 12 }
        presentCount: { type: integer, example: 45 }
        absentCount: { type: integer, example: 2 }
        lateCount: { type: integer, example: 1 }
        version: { $ref: '#/components/schemas/Version' }
        submittedAt: { $ref: '#/components/schemas/Instant' }
        entries: { type: array, items: { $ref: '#/components/schemas/AttendanceEntry' } }
    AttendanceSessionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttendanceSession' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    MarkedSession:
      type: object
      required: [id, sectionId, sectionLabel, period, subject, durationMinutes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        sectionId: { $ref: '#/components/schemas/Id' }
        sectionLabel: { type: string, example: B.Sc Physics 2 A }
        period: { $ref: '#/components/schemas/AttendancePeriod' }
        subject: { type: string, description: Empty for a period outside the timetable., example: Quantum Mechanics }
        durationMinutes: { type: integer, nullable: true, description: Null when the period has no times., example: 50 }
    MarkedSessionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MarkedSession' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    AttendanceChange:
      type: object
      required: [studentId, studentName, before, after]
      properties:
        studentId: { $ref: '#/components/schemas/Id' }
        studentName: { type: string, example: Diya Menon }
        before: { allOf: [{ $ref: '#/components/schemas/AttendanceStatus' }], nullable: true, description: Null when the student had no entry. }
        after: { $ref: '#/components/schemas/AttendanceStatus' }
    AttendanceEdit:
      type: object
      required: [version, editedByName, requestedByName, changes, createdAt]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        editedByName: { type: string, example: Leela Pillai }
        requestedByName: { type: string, nullable: true, description: Set when the edit applied a correction request., example: null }
        changes: { type: array, items: { $ref: '#/components/schemas/AttendanceChange' } }
        createdAt: { $ref: '#/components/schemas/Instant' }
    AttendanceEditList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttendanceEdit' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    RosterStudent:
      type: object
      required: [id, name, admissionNo]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: Aarav Shah }
        admissionNo: { type: string, example: 2025-0118 }
    RosterPeriod:
      type: object
      required: [period, subject]
      properties:
        period: { $ref: '#/components/schemas/AttendancePeriod' }
        subject: { type: string, example: Quantum Mechanics }
    Roster:
      type: object
      required: [sectionLabel, canMark, periods, items, nextCursor]
      properties:
        sectionLabel: { type: string, example: B.Sc Physics 2 A }
        canMark: { type: boolean, description: Whether the caller may mark this section., example: true }
        periods: { type: array, items: { $ref: '#/components/schemas/RosterPeriod' } }
        items: { type: array, items: { $ref: '#/components/schemas/RosterStudent' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
