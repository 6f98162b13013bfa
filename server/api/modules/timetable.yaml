paths:
  /period-times:
    get:
      operationId: listPeriodTimes
      summary: List the institution's period times in order
      tags: [timetable]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The period times., content: { application/json: { schema: { $ref: '#/components/schemas/PeriodTimeList' } } } }
    put:
      operationId: replacePeriodTimes
      summary: Replace all period times
      description: Omitting a period that has timetable slots is refused with `period_in_use`, which adds `period`.
      tags: [timetable]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PeriodTimeList' } } } }
      responses:
        '200': { description: Saved., content: { application/json: { schema: { $ref: '#/components/schemas/PeriodTimeList' } } } }
  /sections/{id}/timetable:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getSectionTimetable
      summary: Read a section's weekly timetable
      tags: [timetable, sections, staff]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The timetable., content: { application/json: { schema: { $ref: '#/components/schemas/SectionTimetable' } } } }
    put:
      operationId: replaceSectionTimetable
      summary: Replace a section's weekly timetable
      description: |
        A member who teaches elsewhere in the same period is refused with `faculty_clash`, which adds
        `facultyName`, `sectionLabel`, `subject`, `weekday` and `period` of the other class.
        A new or changed slot expects classes from today; an unchanged slot keeps its start date.
      tags: [timetable]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SectionTimetableEdit' } } } }
      responses:
        '200': { description: Saved., content: { application/json: { schema: { $ref: '#/components/schemas/SectionTimetable' } } } }
  /staff/{id}/timetable:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getStaffTimetable
      summary: Read the classes that a member teaches each week
      tags: [timetable, sections, staff]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The member's slots., content: { application/json: { schema: { $ref: '#/components/schemas/StaffTimetable' } } } }
  /holidays:
    get:
      operationId: listHolidays
      summary: List all holidays by date
      tags: [timetable]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The holidays., content: { application/json: { schema: { $ref: '#/components/schemas/HolidayList' } } } }
    post:
      operationId: createHoliday
      summary: Add a holiday
      tags: [timetable]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewHoliday' } } } }
      responses:
        '201': { description: Created., content: { application/json: { schema: { $ref: '#/components/schemas/Holiday' } } } }
        '200': { description: Already created with this id., content: { application/json: { schema: { $ref: '#/components/schemas/Holiday' } } } }
  /holidays/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    patch:
      operationId: updateHoliday
      summary: Edit a holiday
      tags: [timetable]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/HolidayEdit' } } } }
      responses:
        '200': { description: Saved., content: { application/json: { schema: { $ref: '#/components/schemas/Holiday' } } } }
    delete:
      operationId: deleteHoliday
      summary: Delete a holiday
      tags: [timetable]
      x-roles: [admin, management]
      responses:
        '204': { description: Deleted. }
components:
  schemas:
    TimetableWeekday: { type: integer, minimum: 1, maximum: 7, description: 1 is Monday., example: 1 }
    TimetablePeriod: { type: integer, minimum: 1, maximum: 8, example: 2 }
    PeriodTime:
      type: object
      additionalProperties: false
      required: [period, startTime, endTime]
      properties:
        period: { $ref: '#/components/schemas/TimetablePeriod' }
        startTime: { type: string, maxLength: 5, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$', example: '10:00' }
        endTime: { type: string, maxLength: 5, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$', example: '10:50' }
    PeriodTimeList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, maxItems: 8, description: In ascending order of period and time., items: { $ref: '#/components/schemas/PeriodTime' } }
        version: { $ref: '#/components/schemas/Version' }
    TimetableSlot:
      type: object
      required: [sectionId, sectionLabel, weekday, period, subject, facultyId, facultyName, facultyCanTeach]
      properties:
        sectionId: { $ref: '#/components/schemas/Id' }
        sectionLabel: { type: string, example: B.Sc Physics 2 A }
        weekday: { $ref: '#/components/schemas/TimetableWeekday' }
        period: { $ref: '#/components/schemas/TimetablePeriod' }
        subject: { type: string, example: Optics }
        facultyId: { $ref: '#/components/schemas/Id' }
        facultyName: { type: string, example: Nikhil Das }
        facultyCanTeach: { type: boolean, description: False once the member is deactivated or has the HR role., example: true }
    SectionTimetable:
      type: object
      required: [slots, version]
      properties:
        slots: { type: array, items: { $ref: '#/components/schemas/TimetableSlot' } }
        version: { $ref: '#/components/schemas/Version' }
    StaffTimetable:
      type: object
      required: [slots]
      properties:
        slots: { type: array, items: { $ref: '#/components/schemas/TimetableSlot' } }
    TimetableSlotEdit:
      type: object
      additionalProperties: false
      required: [weekday, period, subject, facultyId]
      properties:
        weekday: { $ref: '#/components/schemas/TimetableWeekday' }
        period: { $ref: '#/components/schemas/TimetablePeriod' }
        subject: { type: string, maxLength: 120, pattern: '[^\p{Z}\p{C}]', example: Optics }
        facultyId: { $ref: '#/components/schemas/Id' }
    SectionTimetableEdit:
      type: object
      additionalProperties: false
      required: [slots]
      properties:
        slots: { type: array, maxItems: 56, items: { $ref: '#/components/schemas/TimetableSlotEdit' } }
        version: { $ref: '#/components/schemas/Version' }
    Holiday:
      type: object
      required: [id, name, fromDate, toDate, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: Founders' Day }
        fromDate: { $ref: '#/components/schemas/CalendarDate' }
        toDate: { $ref: '#/components/schemas/CalendarDate' }
        version: { $ref: '#/components/schemas/Version' }
    HolidayList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Holiday' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    NewHoliday:
      type: object
      additionalProperties: false
      required: [name, fromDate, toDate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        fromDate: { $ref: '#/components/schemas/CalendarDate' }
        toDate: { $ref: '#/components/schemas/CalendarDate' }
    HolidayEdit:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        fromDate: { $ref: '#/components/schemas/CalendarDate' }
        toDate: { $ref: '#/components/schemas/CalendarDate' }
        version: { $ref: '#/components/schemas/Version' }
