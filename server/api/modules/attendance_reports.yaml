paths:
  /reports/attendance:
    get:
      operationId: getAttendanceReport
      summary: Get the attendance totals and the trend by day
      tags: [attendance, sections, institution]
      x-roles: [admin, faculty, management]
      parameters:
        - { $ref: '#/components/parameters/RangeFrom' }
        - { $ref: '#/components/parameters/RangeTo' }
        - { $ref: '#/components/parameters/DepartmentFilter' }
        - { $ref: '#/components/parameters/SectionFilter' }
      responses:
        '200': { description: The report., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceReport' } } } }
  /reports/attendance/groups:
    get:
      operationId: listAttendanceGroups
      summary: List attendance per section, subject or department, lowest first
      tags: [attendance, sections, institution]
      x-roles: [admin, faculty, management]
      parameters:
        - { $ref: '#/components/parameters/RangeFrom' }
        - { $ref: '#/components/parameters/RangeTo' }
        - { $ref: '#/components/parameters/DepartmentFilter' }
        - { $ref: '#/components/parameters/SectionFilter' }
        - { name: by, in: query, required: true, schema: { $ref: '#/components/schemas/AttendanceGrouping' } }
      responses:
        '200': { description: The groups that have entries., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceGroupList' } } } }
  /reports/attendance/students:
    get:
      operationId: listAttendanceByStudent
      summary: List attendance per student, lowest first
      tags: [attendance, sections, institution, students]
      x-roles: [admin, faculty, management]
      parameters:
        - { $ref: '#/components/parameters/RangeFrom' }
        - { $ref: '#/components/parameters/RangeTo' }
        - { $ref: '#/components/parameters/DepartmentFilter' }
        - { $ref: '#/components/parameters/SectionFilter' }
        - { name: belowTarget, in: query, schema: { type: boolean } }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: The students who have entries., content: { application/json: { schema: { $ref: '#/components/schemas/StudentAttendancePage' } } } }
  /reports/attendance/classes:
    get:
      operationId: listMarkedClasses
      summary: List the attendance sessions behind a figure, newest first
      tags: [attendance, sections, institution, staff]
      x-roles: [admin, faculty, management]
      parameters:
        - { $ref: '#/components/parameters/RangeFrom' }
        - { $ref: '#/components/parameters/RangeTo' }
        - { $ref: '#/components/parameters/DepartmentFilter' }
        - { $ref: '#/components/parameters/SectionFilter' }
        - { name: subject, in: query, description: 'Empty selects the periods outside the timetable.', schema: { type: string, maxLength: 2000 } }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: The sessions., content: { application/json: { schema: { $ref: '#/components/schemas/MarkedClassPage' } } } }
  /reports/attendance/unmarked:
    get:
      operationId: listUnmarkedByFaculty
      summary: Count the timetabled classes that ended unmarked, per faculty member
      tags: [attendance, sections, institution, timetable, staff, students]
      x-roles: [admin, faculty, management]
      parameters:
        - { $ref: '#/components/parameters/RangeFrom' }
        - { $ref: '#/components/parameters/RangeTo' }
        - { $ref: '#/components/parameters/DepartmentFilter' }
        - { $ref: '#/components/parameters/SectionFilter' }
      responses:
        '200': { description: Most unmarked first., content: { application/json: { schema: { $ref: '#/components/schemas/FacultyUnmarkedList' } } } }
  /reports/attendance/unmarked/classes:
    get:
      operationId: listUnmarkedClasses
      summary: List the timetabled classes that ended unmarked, newest first
      tags: [attendance, sections, institution, timetable, staff, students]
      x-roles: [admin, faculty, management]
      parameters:
        - { $ref: '#/components/parameters/RangeFrom' }
        - { $ref: '#/components/parameters/RangeTo' }
        - { $ref: '#/components/parameters/DepartmentFilter' }
        - { $ref: '#/components/parameters/SectionFilter' }
        - { name: facultyId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: The classes., content: { application/json: { schema: { $ref: '#/components/schemas/UnmarkedClassPage' } } } }
  /sections/{id}/register:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getAttendanceRegister
      summary: Get the monthly register of a section
      tags: [attendance, sections, institution, students]
      x-roles: [admin, faculty, management]
      parameters:
        - { $ref: '#/components/parameters/ReportMonth' }
      responses:
        '200': { description: The register., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceRegister' } } } }
  /students/{id}/attendance:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getStudentAttendance
      summary: Get the attendance of a student, in total and per subject
      tags: [attendance, institution]
      x-roles: [admin, faculty, management]
      parameters:
        - { $ref: '#/components/parameters/RangeFrom' }
        - { $ref: '#/components/parameters/RangeTo' }
      responses:
        '200': { description: The summary., content: { application/json: { schema: { $ref: '#/components/schemas/StudentAttendanceSummary' } } } }
  /students/{id}/attendance/entries:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: listStudentAttendanceEntries
      summary: List the entries of a student in one month
      tags: [attendance]
      x-roles: [admin, faculty, management]
      parameters:
        - { $ref: '#/components/parameters/ReportMonth' }
      responses:
        '200': { description: The entries by date and period., content: { application/json: { schema: { $ref: '#/components/schemas/StudentAttendanceEntryList' } } } }
components:
  parameters:
    ReportMonth: { name: month, in: query, required: true, description: 'Any date of the month.', schema: { $ref: '#/components/schemas/CalendarDate' } }
  schemas:
    AttendanceGrouping: { type: string, enum: [section, subject, department], example: section }
    AttendanceDay:
      type: object
      required: [date, entryCount, attendedCount, percentage]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        entryCount: { type: integer, example: 210 }
        attendedCount: { type: integer, description: 'Entries that are present or late.', example: 150 }
        percentage: { $ref: '#/components/schemas/Percentage' }
    AttendanceReport:
      type: object
      required: [entryCount, attendedCount, percentage, previousPercentage, days]
      properties:
        entryCount: { type: integer, example: 210 }
        attendedCount: { type: integer, description: 'Entries that are present or late.', example: 150 }
        percentage: { $ref: '#/components/schemas/Percentage' }
        previousPercentage: { $ref: '#/components/schemas/Percentage' }
        days: { type: array, description: 'Every date of the range.', items: { $ref: '#/components/schemas/AttendanceDay' } }
    AttendanceGroup:
      type: object
      required: [key, label, entryCount, attendedCount, percentage]
      properties:
        key: { type: string, description: 'The id of the section or department, or the subject.', example: 'Optics' }
        label: { type: string, example: 'Optics' }
        entryCount: { type: integer, example: 210 }
        attendedCount: { type: integer, description: 'Entries that are present or late.', example: 150 }
        percentage: { $ref: '#/components/schemas/Percentage' }
    AttendanceGroupList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttendanceGroup' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    StudentAttendanceRow:
      type: object
      required: [studentId, name, admissionNo, sectionLabel, contactPhone, entryCount, attendedCount, percentage, isBelowTarget, classesNeeded]
      properties:
        studentId: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: 'Diya Menon' }
        admissionNo: { type: string, example: '2025-0142' }
        sectionLabel: { type: string, description: 'The sections in which the entries were marked.', example: 'B.Sc Physics 2 A' }
        contactPhone: { type: string, description: 'The phone of the guardian, or else of the student; empty with neither.', example: '9000000201' }
        entryCount: { type: integer, example: 210 }
        attendedCount: { type: integer, description: 'Entries that are present or late.', example: 150 }
        percentage: { $ref: '#/components/schemas/Percentage' }
        isBelowTarget: { type: boolean, example: true }
        classesNeeded: { type: integer, nullable: true, description: 'Consecutive classes to attend to reach the target. 0 unless below it; null when it cannot be reached.', example: 30 }
    StudentAttendancePage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StudentAttendanceRow' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer, description: 'The row count of all pages.', example: 1 }
    MarkedClass:
      type: object
      required: [id, sectionId, sectionLabel, date, period, subject, markedByName, entryCount, attendedCount, percentage]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        sectionId: { $ref: '#/components/schemas/Id' }
        sectionLabel: { type: string, example: 'B.Sc Physics 2 A' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        period: { type: integer, example: 2 }
        subject: { type: string, example: 'Optics' }
        markedByName: { type: string, example: 'Nikhil Das' }
        entryCount: { type: integer, example: 210 }
        attendedCount: { type: integer, description: 'Entries that are present or late.', example: 150 }
        percentage: { $ref: '#/components/schemas/Percentage' }
    MarkedClassPage:
      type: object
      required: [items, nextCursor, totalCount, entryCount, attendedCount, percentage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MarkedClass' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer, description: 'The row count of all pages.', example: 1 }
        entryCount: { type: integer, example: 210 }
        attendedCount: { type: integer, description: 'Entries that are present or late.', example: 150 }
        percentage: { $ref: '#/components/schemas/Percentage' }
    FacultyUnmarked:
      type: object
      required: [facultyId, name, scheduledCount, unmarkedCount]
      properties:
        facultyId: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: 'Nikhil Das' }
        scheduledCount: { type: integer, example: 40 }
        unmarkedCount: { type: integer, example: 3 }
    FacultyUnmarkedList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FacultyUnmarked' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    UnmarkedClass:
      type: object
      required: [sectionId, sectionLabel, date, period, subject, facultyName]
      properties:
        sectionId: { $ref: '#/components/schemas/Id' }
        sectionLabel: { type: string, example: 'B.Sc Physics 2 A' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        period: { type: integer, example: 2 }
        subject: { type: string, example: 'Optics' }
        facultyName: { type: string, example: 'Nikhil Das' }
    UnmarkedClassPage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UnmarkedClass' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer, description: 'The row count of all pages.', example: 1 }
    RegisterRow:
      type: object
      required: [studentId, name, admissionNo, entryCount, attendedCount, percentage, entryCounts, attendedCounts]
      properties:
        studentId: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: 'Diya Menon' }
        admissionNo: { type: string, example: '2025-0142' }
        entryCount: { type: integer, example: 210 }
        attendedCount: { type: integer, description: 'Entries that are present or late.', example: 150 }
        percentage: { $ref: '#/components/schemas/Percentage' }
        entryCounts: { type: array, description: One count per day of the month., items: { type: integer, example: 6 } }
        attendedCounts: { type: array, description: One count per day of the month., items: { type: integer, example: 5 } }
    AttendanceRegister:
      type: object
      required: [sectionLabel, from, to, students]
      properties:
        sectionLabel: { type: string, example: 'B.Sc Physics 2 A' }
        from: { $ref: '#/components/schemas/CalendarDate' }
        to: { $ref: '#/components/schemas/CalendarDate' }
        students: { type: array, description: 'The members during the month, by name.', items: { $ref: '#/components/schemas/RegisterRow' } }
    StudentAttendanceSummary:
      type: object
      required: [entryCount, attendedCount, percentage, isBelowTarget, classesNeeded, subjects]
      properties:
        entryCount: { type: integer, example: 210 }
        attendedCount: { type: integer, description: 'Entries that are present or late.', example: 150 }
        percentage: { $ref: '#/components/schemas/Percentage' }
        isBelowTarget: { type: boolean, example: true }
        classesNeeded: { type: integer, nullable: true, description: 'Consecutive classes to attend to reach the target. 0 unless below it; null when it cannot be reached.', example: 30 }
        subjects: { type: array, description: 'Lowest first.', items: { $ref: '#/components/schemas/AttendanceGroup' } }
    StudentAttendanceEntry:
      type: object
      required: [sectionId, date, period, subject, status]
      properties:
        sectionId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        period: { type: integer, example: 2 }
        subject: { type: string, example: 'Optics' }
        status: { $ref: '#/components/schemas/AttendanceStatus' }
    StudentAttendanceEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StudentAttendanceEntry' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
