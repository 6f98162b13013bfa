paths:
  /attendance/classes:
    get:
      operationId: listAttendanceClasses
      summary: List the caller's classes of one date, marked or not
      tags: [attendance, timetable, sections, students]
      x-roles: [admin, faculty, management]
      parameters: [{ $ref: '#/components/parameters/AttendanceDate' }]
      responses:
        '200': { description: The classes by period., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceClassList' } } } }
  /attendance/prefetch:
    get:
      operationId: getAttendancePrefetch
      summary: Get all that the caller needs to mark their sections offline
      tags: [timetable, sections, students]
      x-pinned: true
      x-roles: [admin, faculty, management]
      responses:
        '200': { description: 'Period times, holidays, timetables and dated rosters.', content: { application/json: { schema: { $ref: '#/components/schemas/AttendancePrefetch' } } } }
  /attendance/board:
    get:
      operationId: getAttendanceBoard
      summary: Get the state of every section and period on one date
      tags: [attendance, timetable, sections]
      x-roles: [admin, management]
      parameters: [{ $ref: '#/components/parameters/AttendanceDate' }]
      responses:
        '200': { description: The board., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceBoard' } } } }
  /attendance/absentees:
    get:
      operationId: listAbsentees
      summary: List the students who missed a class on one date
      tags: [attendance, students]
      x-roles: [admin, management]
      parameters: [{ $ref: '#/components/parameters/AttendanceDate' }, { $ref: '#/components/parameters/DepartmentFilter' }, { $ref: '#/components/parameters/PageLimit' }, { $ref: '#/components/parameters/PageCursor' }]
      responses:
        '200': { description: 'The absentees, most periods missed first.', content: { application/json: { schema: { $ref: '#/components/schemas/AbsenteeList' } } } }
components:
  schemas:
    AttendanceClass:
      type: object
      description: A class of the caller. The counts are 0 until it is marked.
      required: [sectionId, sectionLabel, date, period, subject, startTime, endTime, studentCount, sessionId, presentCount, absentCount, lateCount]
      properties:
        sectionId: { $ref: '#/components/schemas/Id' }
        sectionLabel: { type: string, example: B.Sc Physics 2 A }
        date: { $ref: '#/components/schemas/CalendarDate' }
        period: { type: integer, nullable: true, description: Null for an unmarked section that has no timetable., example: 2 }
        subject: { type: string, description: Empty for a class outside the timetable., example: Quantum Mechanics }
        startTime: { type: string, nullable: true, example: '10:00' }
        endTime: { type: string, nullable: true, example: '10:50' }
        studentCount: { type: integer, example: 48 }
        sessionId: { type: string, format: uuid, nullable: true, description: Null until the class is marked., example: null }
        presentCount: { type: integer, example: 0 }
        absentCount: { type: integer, example: 0 }
        lateCount: { type: integer, example: 0 }
    AttendanceClassList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttendanceClass' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    AttendanceDaySummary:
      type: object
      description: The first three counts are entries, the last three classes.
      required: [percentage, presentCount, absentCount, lateCount, markedCount, waitingCount, upcomingCount]
      properties:
        percentage: { $ref: '#/components/schemas/Percentage' }
        presentCount: { type: integer, example: 1582 }
        absentCount: { type: integer, example: 154 }
        lateCount: { type: integer, example: 58 }
        markedCount: { type: integer, example: 38 }
        waitingCount: { type: integer, description: Classes that have started and are not marked., example: 4 }
        upcomingCount: { type: integer, example: 84 }
    BoardClassState: { type: string, enum: [marked, waiting, upcoming], example: marked }
    BoardClass:
      type: object
      required: [period, state, subject, facultyName, attendedCount, entryCount]
      properties:
        period: { type: integer, nullable: true, description: Null for an unmarked section that has no timetable., example: 2 }
        state: { $ref: '#/components/schemas/BoardClassState' }
        subject: { type: string, example: Quantum Mechanics }
        facultyName: { type: string, description: 'Who marked the class, or else who is timetabled for it.', example: Nikhil Das }
        attendedCount: { type: integer, example: 46 }
        entryCount: { type: integer, example: 48 }
    BoardSection:
      type: object
      required: [id, label, departmentId, percentage, lastMarkedAt, classes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        label: { type: string, example: B.Sc Physics 2 A }
        departmentId: { $ref: '#/components/schemas/Id' }
        percentage: { $ref: '#/components/schemas/Percentage' }
        lastMarkedAt: { type: string, format: date-time, nullable: true, example: '2026-10-15T04:54:00Z' }
        classes: { type: array, items: { $ref: '#/components/schemas/BoardClass' } }
    AttendanceBoard:
      type: object
      required: [date, holidayName, summary, sections]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        holidayName: { type: string, nullable: true, example: null }
        summary: { $ref: '#/components/schemas/AttendanceDaySummary' }
        sections: { type: array, items: { $ref: '#/components/schemas/BoardSection' } }
    Absentee:
      type: object
      required: [studentId, name, sectionLabel, guardianName, guardianPhone, absentPeriods]
      properties:
        studentId: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: Diya Menon }
        sectionLabel: { type: string, example: B.Sc Physics 2 A }
        guardianName: { type: string, example: Ravi Menon }
        guardianPhone: { type: string, example: '9000000201' }
        absentPeriods: { type: array, items: { $ref: '#/components/schemas/AttendancePeriod' } }
    AbsenteeList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Absentee' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PrefetchedSlot:
      type: object
      required: [weekday, period, subject, isOwn, validFrom]
      properties:
        weekday: { type: integer, description: 1 is Monday., example: 4 }
        period: { $ref: '#/components/schemas/AttendancePeriod' }
        subject: { type: string, example: Quantum Mechanics }
        isOwn: { type: boolean, description: Whether the caller is timetabled for the slot., example: true }
        validFrom: { $ref: '#/components/schemas/CalendarDate' }
    PrefetchedMember:
      type: object
      description: The student is on the roster from fromDate up to, but not including, untilDate.
      required: [id, name, admissionNo, fromDate, untilDate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: Aarav Shah }
        admissionNo: { type: string, example: 2025-0118 }
        fromDate: { type: string, format: date, example: '2025-06-02' }
        untilDate: { type: string, format: date, nullable: true, example: null }
    PrefetchedSection:
      type: object
      required: [id, label, slots, members]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        label: { type: string, example: B.Sc Physics 2 A }
        slots: { type: array, items: { $ref: '#/components/schemas/PrefetchedSlot' } }
        members: { type: array, items: { $ref: '#/components/schemas/PrefetchedMember' } }
    PrefetchedPeriodTime:
      type: object
      required: [period, startTime, endTime]
      properties:
        period: { $ref: '#/components/schemas/AttendancePeriod' }
        startTime: { type: string, example: '10:00' }
        endTime: { type: string, example: '10:50' }
    PrefetchedHoliday:
      type: object
      required: [name, fromDate, toDate]
      properties:
        name: { type: string, example: Diwali }
        fromDate: { type: string, format: date, example: '2026-11-07' }
        toDate: { type: string, format: date, example: '2026-11-10' }
    AttendancePrefetch:
      type: object
      required: [fromDate, periodTimes, holidays, sections]
      properties:
        fromDate: { type: string, format: date, description: The earliest date that the rosters and holidays cover., example: '2026-09-15' }
        periodTimes: { type: array, items: { $ref: '#/components/schemas/PrefetchedPeriodTime' } }
        holidays: { type: array, items: { $ref: '#/components/schemas/PrefetchedHoliday' } }
        sections: { type: array, items: { $ref: '#/components/schemas/PrefetchedSection' } }
