paths:
  /attendance-sessions/{id}/corrections:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      operationId: createAttendanceCorrection
      summary: Ask an Admin to change a locked attendance session
      description: Refused with `session_not_locked` or, when no entry differs from the session's, `no_changes`.
      tags: [attendance]
      x-roles: [faculty, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewAttendanceCorrection' } } } }
      responses:
        '201': { description: Created., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceCorrection' } } } }
        '200': { description: Already created with this id., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceCorrection' } } } }
  /attendance-corrections:
    get:
      operationId: listAttendanceCorrections
      summary: List correction requests; Faculty get their own
      tags: [attendance]
      x-roles: [admin, faculty, management]
      parameters:
        - { name: pending, in: query, description: True selects pending requests and false decided ones., schema: { type: boolean } }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: 'The requests, newest first.', content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceCorrectionList' } } } }
  /attendance-corrections/{id}/decision:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      operationId: decideAttendanceCorrection
      summary: Apply or decline a correction request
      description: >-
        Repeating a decision changes nothing. The opposite one is refused with `correction_decided`.
        Applying over an entry that was edited after the request is refused with `correction_outdated`.
      tags: [attendance]
      x-roles: [admin]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceCorrectionDecision' } } } }
      responses:
        '200': { description: Decided., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceCorrection' } } } }
components:
  schemas:
    AttendanceCorrectionStatus: { type: string, enum: [pending, applied, declined], example: pending }
    NewAttendanceCorrection:
      type: object
      additionalProperties: false
      required: [reason, entries]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        reason: { type: string, maxLength: 500, pattern: '[^\p{Z}\p{C}]', example: She was at the sports meet. }
        entries: { $ref: '#/components/schemas/AttendanceMarks' }
    AttendanceCorrectionDecision:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [applied, declined], example: applied }
        comment: { type: string, maxLength: 500, example: Confirmed with the coach. }
    AttendanceCorrection:
      type: object
      required: [id, sessionId, sectionId, sectionLabel, date, period, subject, requestedBy, requestedByName, reason, changes, status, reviewerName, comment, createdAt, decidedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        sessionId: { $ref: '#/components/schemas/Id' }
        sectionId: { $ref: '#/components/schemas/Id' }
        sectionLabel: { type: string, example: B.Sc Physics 2 A }
        date: { $ref: '#/components/schemas/CalendarDate' }
        period: { $ref: '#/components/schemas/AttendancePeriod' }
        subject: { type: string, example: Quantum Mechanics }
        requestedBy: { $ref: '#/components/schemas/Id' }
        requestedByName: { type: string, example: Nikhil Das }
        reason: { type: string, example: She was at the sports meet. }
        changes: { type: array, items: { $ref: '#/components/schemas/AttendanceChange' } }
        status: { $ref: '#/components/schemas/AttendanceCorrectionStatus' }
        reviewerName: { type: string, nullable: true, example: null }
        comment: { type: string, example: '' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        decidedAt: { type: string, format: date-time, nullable: true, example: null }
    AttendanceCorrectionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttendanceCorrection' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
