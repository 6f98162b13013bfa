# Code generated from base.yaml and modules/ by go generate. DO NOT EDIT.
components:
  parameters:
    AttendanceDate:
      description: Defaults to today.
      in: query
      name: date
      schema:
        $ref: '#/components/schemas/CalendarDate'
    DepartmentFilter:
      in: query
      name: departmentId
      schema:
        $ref: '#/components/schemas/Id'
    ImportColumns:
      description: One ImportField per column, separated by commas. It replaces the matching by header.
      in: query
      name: columns
      schema:
        example: name,ignored,dob
        maxLength: 4000
        type: string
    ImportDryRun:
      description: Report without saving.
      in: query
      name: dryRun
      schema:
        default: false
        type: boolean
    ImportSheet:
      description: The worksheet to read; by default the first with the most known headers.
      in: query
      name: sheet
      schema:
        maxLength: 100
        type: string
    MarksYear:
      description: Defaults to the current year.
      in: query
      name: academicYear
      schema:
        $ref: '#/components/schemas/MarkYear'
    PageCursor:
      in: query
      name: cursor
      schema:
        maxLength: 2000
        type: string
    PageLimit:
      in: query
      name: limit
      schema:
        default: 50
        maximum: 2000
        minimum: 1
        type: integer
    PathId:
      in: path
      name: id
      required: true
      schema:
        $ref: '#/components/schemas/Id'
    RangeFrom:
      in: query
      name: from
      required: true
      schema:
        $ref: '#/components/schemas/CalendarDate'
    RangeTo:
      in: query
      name: to
      required: true
      schema:
        $ref: '#/components/schemas/CalendarDate'
    ReportMonth:
      description: Any date of the month.
      in: query
      name: month
      required: true
      schema:
        $ref: '#/components/schemas/CalendarDate'
    SearchQuery:
      in: query
      name: q
      schema:
        maxLength: 100
        type: string
    SectionFilter:
      in: query
      name: sectionId
      schema:
        $ref: '#/components/schemas/Id'
    SectionPageLimit:
      in: query
      name: limit
      schema:
        default: 100
        maximum: 2000
        minimum: 1
        type: integer
    SessionDate:
      in: path
      name: date
      required: true
      schema:
        $ref: '#/components/schemas/CalendarDate'
    StudentStatusFilter:
      in: query
      name: status
      schema:
        $ref: '#/components/schemas/StudentStatus'
    StudyYearFilter:
      in: query
      name: year
      schema:
        maximum: 5
        minimum: 1
        type: integer
  responses:
    Problem:
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
      description: The request was refused or failed.
  schemas:
    Absentee:
      properties:
        absentPeriods:
          items:
            $ref: '#/components/schemas/AttendancePeriod'
          type: array
        guardianName:
          example: Ravi Menon
          type: string
        guardianPhone:
          example: "9000000201"
          type: string
        name:
          example: Diya Menon
          type: string
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        studentId:
          $ref: '#/components/schemas/Id'
      required:
        - studentId
        - name
        - sectionLabel
        - guardianName
        - guardianPhone
        - absentPeriods
      type: object
    AbsenteeList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Absentee'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    ActiveSignIn:
      properties:
        createdAt:
          $ref: '#/components/schemas/Instant'
        deviceName:
          $ref: '#/components/schemas/DeviceName'
        id:
          $ref: '#/components/schemas/Id'
        isCurrent:
          example: true
          type: boolean
      required:
        - id
        - createdAt
        - isCurrent
      type: object
    ActiveSignInList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/ActiveSignIn'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    AdmissionDay:
      properties:
        count:
          example: 4
          type: integer
        date:
          $ref: '#/components/schemas/CalendarDate'
      required:
        - date
        - count
      type: object
    AdmissionReport:
      properties:
        byCourse:
          description: Largest first.
          items:
            $ref: '#/components/schemas/CourseAdmissions'
          type: array
        days:
          description: Every date of the range.
          items:
            $ref: '#/components/schemas/AdmissionDay'
          type: array
        enrolment:
          description: By department name and year.
          items:
            $ref: '#/components/schemas/EnrolmentGroup'
          type: array
        previousTotal:
          example: 17
          type: integer
        total:
          example: 23
          type: integer
      required:
        - total
        - previousTotal
        - days
        - byCourse
        - enrolment
      type: object
    AffectedSlot:
      description: A timetable slot and how often it falls on the request's dates, holidays aside.
      properties:
        classCount:
          example: 1
          type: integer
        period:
          example: 2
          type: integer
        sectionLabel:
          example: B.Sc Physics 1 A
          type: string
        subject:
          example: Optics
          type: string
        weekday:
          description: 1 is Monday.
          example: 4
          type: integer
      required:
        - weekday
        - period
        - subject
        - sectionLabel
        - classCount
      type: object
    AttendanceBoard:
      properties:
        date:
          $ref: '#/components/schemas/CalendarDate'
        holidayName:
          example: null
          nullable: true
          type: string
        sections:
          items:
            $ref: '#/components/schemas/BoardSection'
          type: array
        summary:
          $ref: '#/components/schemas/AttendanceDaySummary'
      required:
        - date
        - holidayName
        - summary
        - sections
      type: object
    AttendanceChange:
      properties:
        after:
          $ref: '#/components/schemas/AttendanceStatus'
        before:
          allOf:
            - $ref: '#/components/schemas/AttendanceStatus'
          description: Null when the student had no entry.
          nullable: true
        studentId:
          $ref: '#/components/schemas/Id'
        studentName:
          example: Diya Menon
          type: string
      required:
        - studentId
        - studentName
        - before
        - after
      type: object
    AttendanceClass:
      description: A class of the caller. The counts are 0 until it is marked.
      properties:
        absentCount:
          example: 0
          type: integer
        date:
          $ref: '#/components/schemas/CalendarDate'
        endTime:
          example: "10:50"
          nullable: true
          type: string
        lateCount:
          example: 0
          type: integer
        period:
          description: Null for an unmarked section that has no timetable.
          example: 2
          nullable: true
          type: integer
        presentCount:
          example: 0
          type: integer
        sectionId:
          $ref: '#/components/schemas/Id'
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        sessionId:
          description: Null until the class is marked.
          example: null
          format: uuid
          nullable: true
          type: string
        startTime:
          example: "10:00"
          nullable: true
          type: string
        studentCount:
          example: 48
          type: integer
        subject:
          description: Empty for a class outside the timetable.
          example: Quantum Mechanics
          type: string
      required:
        - sectionId
        - sectionLabel
        - date
        - period
        - subject
        - startTime
        - endTime
        - studentCount
        - sessionId
        - presentCount
        - absentCount
        - lateCount
      type: object
    AttendanceClassList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/AttendanceClass'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    AttendanceCorrection:
      properties:
        changes:
          items:
            $ref: '#/components/schemas/AttendanceChange'
          type: array
        comment:
          example: ""
          type: string
        createdAt:
          $ref: '#/components/schemas/Instant'
        date:
          $ref: '#/components/schemas/CalendarDate'
        decidedAt:
          example: null
          format: date-time
          nullable: true
          type: string
        id:
          $ref: '#/components/schemas/Id'
        period:
          $ref: '#/components/schemas/AttendancePeriod'
        reason:
          example: She was at the sports meet.
          type: string
        requestedBy:
          $ref: '#/components/schemas/Id'
        requestedByName:
          example: Nikhil Das
          type: string
        reviewerName:
          example: null
          nullable: true
          type: string
        sectionId:
          $ref: '#/components/schemas/Id'
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        sessionId:
          $ref: '#/components/schemas/Id'
        status:
          $ref: '#/components/schemas/AttendanceCorrectionStatus'
        subject:
          example: Quantum Mechanics
          type: string
      required:
        - id
        - sessionId
        - sectionId
        - sectionLabel
        - date
        - period
        - subject
        - requestedBy
        - requestedByName
        - reason
        - changes
        - status
        - reviewerName
        - comment
        - createdAt
        - decidedAt
      type: object
    AttendanceCorrectionDecision:
      additionalProperties: false
      properties:
        comment:
          example: Confirmed with the coach.
          maxLength: 500
          type: string
        status:
          enum:
            - applied
            - declined
          example: applied
          type: string
      required:
        - status
      type: object
    AttendanceCorrectionList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/AttendanceCorrection'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    AttendanceCorrectionStatus:
      enum:
        - pending
        - applied
        - declined
      example: pending
      type: string
    AttendanceDay:
      properties:
        attendedCount:
          description: Entries that are present or late.
          example: 150
          type: integer
        date:
          $ref: '#/components/schemas/CalendarDate'
        entryCount:
          example: 210
          type: integer
        percentage:
          $ref: '#/components/schemas/Percentage'
      required:
        - date
        - entryCount
        - attendedCount
        - percentage
      type: object
    AttendanceDaySummary:
      description: The first three counts are entries, the last three classes.
      properties:
        absentCount:
          example: 154
          type: integer
        lateCount:
          example: 58
          type: integer
        markedCount:
          example: 38
          type: integer
        percentage:
          $ref: '#/components/schemas/Percentage'
        presentCount:
          example: 1582
          type: integer
        upcomingCount:
          example: 84
          type: integer
        waitingCount:
          description: Classes that have started and are not marked.
          example: 4
          type: integer
      required:
        - percentage
        - presentCount
        - absentCount
        - lateCount
        - markedCount
        - waitingCount
        - upcomingCount
      type: object
    AttendanceEdit:
      properties:
        changes:
          items:
            $ref: '#/components/schemas/AttendanceChange'
          type: array
        createdAt:
          $ref: '#/components/schemas/Instant'
        editedByName:
          example: Leela Pillai
          type: string
        requestedByName:
          description: Set when the edit applied a correction request.
          example: null
          nullable: true
          type: string
        version:
          $ref: '#/components/schemas/Version'
      required:
        - version
        - editedByName
        - requestedByName
        - changes
        - createdAt
      type: object
    AttendanceEditList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/AttendanceEdit'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    AttendanceEntry:
      properties:
        admissionNo:
          example: 2025-0118
          type: string
        status:
          $ref: '#/components/schemas/AttendanceStatus'
        studentId:
          $ref: '#/components/schemas/Id'
        studentName:
          example: Aarav Shah
          type: string
      required:
        - studentId
        - studentName
        - admissionNo
        - status
      type: object
    AttendanceGroup:
      properties:
        attendedCount:
          description: Entries that are present or late.
          example: 150
          type: integer
        entryCount:
          example: 210
          type: integer
        key:
          description: The id of the section or department, or the subject.
          example: Optics
          type: string
        label:
          example: Optics
          type: string
        percentage:
          $ref: '#/components/schemas/Percentage'
      required:
        - key
        - label
        - entryCount
        - attendedCount
        - percentage
      type: object
    AttendanceGroupList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/AttendanceGroup'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    AttendanceGrouping:
      enum:
        - section
        - subject
        - department
      example: section
      type: string
    AttendanceLocationStatus:
      description: '`hidden` when the caller may not see the location, `erased` after 180 days.'
      enum:
        - recorded
        - not_recorded
        - hidden
        - erased
      example: recorded
      type: string
    AttendanceMark:
      additionalProperties: false
      properties:
        status:
          $ref: '#/components/schemas/AttendanceStatus'
        studentId:
          $ref: '#/components/schemas/Id'
      required:
        - studentId
        - status
      type: object
    AttendanceMarks:
      items:
        $ref: '#/components/schemas/AttendanceMark'
      maxItems: 2000
      minItems: 1
      type: array
    AttendancePeriod:
      example: 2
      maximum: 8
      minimum: 1
      type: integer
    AttendancePrefetch:
      properties:
        fromDate:
          description: The earliest date that the rosters and holidays cover.
          example: "2026-09-15"
          format: date
          type: string
        holidays:
          items:
            $ref: '#/components/schemas/PrefetchedHoliday'
          type: array
        periodTimes:
          items:
            $ref: '#/components/schemas/PrefetchedPeriodTime'
          type: array
        sections:
          items:
            $ref: '#/components/schemas/PrefetchedSection'
          type: array
      required:
        - fromDate
        - periodTimes
        - holidays
        - sections
      type: object
    AttendanceRegister:
      properties:
        from:
          $ref: '#/components/schemas/CalendarDate'
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        students:
          description: The members during the month, by name.
          items:
            $ref: '#/components/schemas/RegisterRow'
          type: array
        to:
          $ref: '#/components/schemas/CalendarDate'
      required:
        - sectionLabel
        - from
        - to
        - students
      type: object
    AttendanceReport:
      properties:
        attendedCount:
          description: Entries that are present or late.
          example: 150
          type: integer
        days:
          description: Every date of the range.
          items:
            $ref: '#/components/schemas/AttendanceDay'
          type: array
        entryCount:
          example: 210
          type: integer
        percentage:
          $ref: '#/components/schemas/Percentage'
        previousPercentage:
          $ref: '#/components/schemas/Percentage'
      required:
        - entryCount
        - attendedCount
        - percentage
        - previousPercentage
        - days
      type: object
    AttendanceRevision:
      description: |
        Counts how often the client changed this submit while it could not know whether an earlier
        attempt was saved. A repeat with a higher revision is applied as an edit, unless someone
        else has edited the session since. Defaults to 0.
      example: 0
      maximum: 100000
      minimum: 0
      type: integer
    AttendanceSession:
      properties:
        absentCount:
          example: 2
          type: integer
        accuracyMetres:
          example: 12
          nullable: true
          type: number
        date:
          $ref: '#/components/schemas/CalendarDate'
        editedByName:
          description: Who made the latest edit.
          example: null
          nullable: true
          type: string
        entries:
          items:
            $ref: '#/components/schemas/AttendanceEntry'
          type: array
        id:
          $ref: '#/components/schemas/Id'
        lat:
          example: 18.5204
          nullable: true
          type: number
        lateCount:
          example: 1
          type: integer
        lng:
          example: 73.8567
          nullable: true
          type: number
        locationStatus:
          $ref: '#/components/schemas/AttendanceLocationStatus'
        markedBy:
          $ref: '#/components/schemas/Id'
        markedByName:
          example: Nikhil Das
          type: string
        period:
          $ref: '#/components/schemas/AttendancePeriod'
        presentCount:
          example: 45
          type: integer
        sectionId:
          $ref: '#/components/schemas/Id'
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        subject:
          description: Empty for a period outside the timetable.
          example: Quantum Mechanics
          type: string
        submittedAt:
          $ref: '#/components/schemas/Instant'
        version:
          $ref: '#/components/schemas/Version'
      required:
        - id
        - sectionId
        - sectionLabel
        - date
        - period
        - subject
        - markedBy
        - markedByName
        - editedByName
        - locationStatus
        - lat
        - lng
        - accuracyMetres
        - presentCount
        - absentCount
        - lateCount
        - version
        - submittedAt
        - entries
      type: object
    AttendanceSessionEdit:
      additionalProperties: false
      properties:
        editId:
          $ref: '#/components/schemas/Id'
        entries:
          $ref: '#/components/schemas/AttendanceMarks'
        revision:
          $ref: '#/components/schemas/AttendanceRevision'
        version:
          $ref: '#/components/schemas/Version'
      required:
        - entries
      type: object
    AttendanceSessionList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/AttendanceSession'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    AttendanceStatus:
      enum:
        - present
        - absent
        - late
      example: present
      type: string
    AttentionCounts:
      description: The students of all pages, per reason. The first two include the third.
      properties:
        attendance:
          example: 31
          type: integer
        balance:
          example: 120
          type: integer
        both:
          example: 9
          type: integer
      required:
        - attendance
        - balance
        - both
      type: object
    AttentionPage:
      properties:
        counts:
          $ref: '#/components/schemas/AttentionCounts'
        items:
          items:
            $ref: '#/components/schemas/AttentionRow'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        totalCount:
          description: The row count of all pages.
          example: 1
          type: integer
      required:
        - items
        - nextCursor
        - totalCount
        - counts
      type: object
    AttentionReason:
      enum:
        - attendance
        - balance
        - both
      example: attendance
      type: string
    AttentionRow:
      properties:
        admissionNo:
          example: 2025-0142
          type: string
        balance:
          $ref: '#/components/schemas/Money'
        contactPhone:
          description: The phone of the guardian, or else of the student; empty with neither.
          example: "9000000201"
          type: string
        isBelowTarget:
          example: true
          type: boolean
        name:
          example: Diya Menon
          type: string
        percentage:
          $ref: '#/components/schemas/Percentage'
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        studentId:
          $ref: '#/components/schemas/Id'
      required:
        - studentId
        - name
        - admissionNo
        - sectionLabel
        - contactPhone
        - percentage
        - isBelowTarget
        - balance
      type: object
    AuditChange:
      description: One field's values as text. An empty string stands for no value.
      properties:
        after:
          example: "9000000305"
          type: string
        before:
          example: "9000000201"
          type: string
        field:
          example: guardianPhone
          type: string
      required:
        - field
        - before
        - after
      type: object
    AuditEntry:
      properties:
        action:
          description: noun.past_participle
          example: student.updated
          type: string
        actorId:
          $ref: '#/components/schemas/Id'
        actorName:
          example: Leela Pillai
          type: string
        changes:
          items:
            $ref: '#/components/schemas/AuditChange'
          type: array
        createdAt:
          $ref: '#/components/schemas/Instant'
        id:
          example: 1042
          format: int64
          type: integer
        recordId:
          $ref: '#/components/schemas/Id'
        recordLabel:
          example: Diya Menon
          type: string
        studentId:
          example: null
          format: uuid
          nullable: true
          type: string
        studentName:
          example: null
          nullable: true
          type: string
        topic:
          $ref: '#/components/schemas/Topic'
      required:
        - id
        - topic
        - action
        - actorId
        - actorName
        - recordId
        - recordLabel
        - studentId
        - studentName
        - changes
        - createdAt
      type: object
    AuditEntryList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/AuditEntry'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    AuthenticatorConfirmation:
      additionalProperties: false
      properties:
        code:
          example: "482913"
          maxLength: 6
          pattern: ^[0-9]{6}$
          type: string
      required:
        - code
      type: object
    AuthenticatorKey:
      properties:
        key:
          description: The TOTP secret in base 32.
          example: JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP
          type: string
        url:
          example: otpauth://totp/Rostra:asha@example.com?issuer=Rostra&secret=JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP
          type: string
      required:
        - key
        - url
      type: object
    BoardClass:
      properties:
        attendedCount:
          example: 46
          type: integer
        entryCount:
          example: 48
          type: integer
        facultyName:
          description: Who marked the class, or else who is timetabled for it.
          example: Nikhil Das
          type: string
        period:
          description: Null for an unmarked section that has no timetable.
          example: 2
          nullable: true
          type: integer
        state:
          $ref: '#/components/schemas/BoardClassState'
        subject:
          example: Quantum Mechanics
          type: string
      required:
        - period
        - state
        - subject
        - facultyName
        - attendedCount
        - entryCount
      type: object
    BoardClassState:
      enum:
        - marked
        - waiting
        - upcoming
      example: marked
      type: string
    BoardSection:
      properties:
        classes:
          items:
            $ref: '#/components/schemas/BoardClass'
          type: array
        departmentId:
          $ref: '#/components/schemas/Id'
        id:
          $ref: '#/components/schemas/Id'
        label:
          example: B.Sc Physics 2 A
          type: string
        lastMarkedAt:
          example: "2026-10-15T04:54:00Z"
          format: date-time
          nullable: true
          type: string
        percentage:
          $ref: '#/components/schemas/Percentage'
      required:
        - id
        - label
        - departmentId
        - percentage
        - lastMarkedAt
        - classes
      type: object
    CalendarDate:
      description: A date from 1900 to 2199.
      example: "2026-10-15"
      format: date
      type: string
    ChangeEvent:
      description: Names a changed record. With no topic, events may have been missed and every read is outdated.
      properties:
        id:
          $ref: '#/components/schemas/Id'
        topic:
          $ref: '#/components/schemas/Topic'
      type: object
    ColleagueLeave:
      properties:
        fromDate:
          $ref: '#/components/schemas/CalendarDate'
        halfDay:
          example: false
          type: boolean
        id:
          $ref: '#/components/schemas/Id'
        staffName:
          example: Meera Joshi
          type: string
        status:
          $ref: '#/components/schemas/LeaveStatus'
        toDate:
          $ref: '#/components/schemas/CalendarDate'
      required:
        - id
        - staffName
        - status
        - fromDate
        - toDate
        - halfDay
      type: object
    CollectionPeriod:
      properties:
        amount:
          $ref: '#/components/schemas/Money'
        date:
          $ref: '#/components/schemas/CalendarDate'
        receiptCount:
          example: 14
          type: integer
      required:
        - date
        - amount
        - receiptCount
      type: object
    CollectionReport:
      properties:
        byMode:
          description: Largest first.
          items:
            $ref: '#/components/schemas/ModeCollections'
          type: array
        days:
          description: Every date of the range.
          items:
            $ref: '#/components/schemas/CollectionPeriod'
          type: array
        months:
          description: Every month of the range, dated by its first day within the range.
          items:
            $ref: '#/components/schemas/CollectionPeriod'
          type: array
        previousTotal:
          $ref: '#/components/schemas/Money'
        receiptCount:
          example: 14
          type: integer
        total:
          $ref: '#/components/schemas/Money'
      required:
        - total
        - receiptCount
        - previousTotal
        - days
        - months
        - byMode
      type: object
    CollectionReportPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/CollectionReportRow'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        total:
          $ref: '#/components/schemas/Money'
        totalCount:
          description: The row count of all pages.
          example: 1
          type: integer
      required:
        - items
        - nextCursor
        - totalCount
        - total
      type: object
    CollectionReportRow:
      properties:
        admissionNo:
          example: 2025-0142
          type: string
        amount:
          $ref: '#/components/schemas/Money'
        collectedByName:
          example: Leela Pillai
          type: string
        date:
          $ref: '#/components/schemas/CalendarDate'
        id:
          $ref: '#/components/schemas/Id'
        mode:
          $ref: '#/components/schemas/FeeMode'
        name:
          example: Diya Menon
          type: string
        receiptNo:
          example: R-2026-0871
          type: string
        reference:
          example: UPI 4471
          type: string
        studentId:
          $ref: '#/components/schemas/Id'
      required:
        - id
        - receiptNo
        - date
        - amount
        - mode
        - reference
        - studentId
        - name
        - admissionNo
        - collectedByName
      type: object
    ConcessionEdit:
      additionalProperties: false
      properties:
        academicYear:
          description: One of the student's years; the default is their latest.
          example: 2026-27
          maxLength: 120
          type: string
        amount:
          example: 6000
          format: decimal
          maximum: 9.9999999999e+08
          minimum: 0
          type: number
        reason:
          example: Merit scholarship
          maxLength: 120
          type: string
        version:
          $ref: '#/components/schemas/Version'
      required:
        - amount
      type: object
    ConfirmedSetup:
      properties:
        recoveryCodes:
          items:
            example: 7QJ4M2-XKD5TB-W3ZRN6-HYCFLP
            type: string
          type: array
        token:
          description: The session's new token.
          example: header.payload.signature
          type: string
      required:
        - recoveryCodes
        - token
      type: object
    Course:
      properties:
        departmentId:
          $ref: '#/components/schemas/Id'
        departmentName:
          example: Physics
          type: string
        name:
          example: B.Sc Physics
          type: string
      required:
        - name
        - departmentId
        - departmentName
      type: object
    CourseAdmissions:
      properties:
        count:
          example: 23
          type: integer
        course:
          example: B.Sc Physics
          type: string
      required:
        - course
        - count
      type: object
    CourseList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Course'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    Credentials:
      additionalProperties: false
      properties:
        code:
          $ref: '#/components/schemas/TwoStepCode'
        deviceName:
          $ref: '#/components/schemas/DeviceName'
        email:
          $ref: '#/components/schemas/Email'
        password:
          $ref: '#/components/schemas/CurrentPassword'
      required:
        - email
        - password
      type: object
    CurrencyCode:
      description: An ISO 4217 code.
      example: INR
      maxLength: 3
      pattern: ^[A-Z]{3}$
      type: string
    CurrentPassword:
      example: correct horse battery
      maxLength: 1000
      type: string
    Dashboard:
      properties:
        attendance:
          $ref: '#/components/schemas/AttendanceDaySummary'
        classes:
          items:
            $ref: '#/components/schemas/AttendanceClass'
          type: array
        date:
          $ref: '#/components/schemas/CalendarDate'
        office:
          $ref: '#/components/schemas/DashboardOfficeFigures'
        own:
          $ref: '#/components/schemas/DashboardOwnFigures'
        setup:
          $ref: '#/components/schemas/DashboardSetup'
        team:
          $ref: '#/components/schemas/DashboardTeamFigures'
      required:
        - date
        - classes
        - own
      type: object
    DashboardOfficeFigures:
      properties:
        collectedTotal:
          $ref: '#/components/schemas/Money'
        dueFollowUpCount:
          description: Due today.
          example: 7
          type: integer
        overdueFollowUpCount:
          example: 2
          type: integer
        pendingCorrectionCount:
          example: 1
          type: integer
        previousWeekAdmissionCount:
          example: 17
          type: integer
        receiptCount:
          example: 14
          type: integer
        weekAdmissionCount:
          description: The 7 days that end today.
          example: 23
          type: integer
      required:
        - collectedTotal
        - receiptCount
        - dueFollowUpCount
        - overdueFollowUpCount
        - weekAdmissionCount
        - previousWeekAdmissionCount
        - pendingCorrectionCount
      type: object
    DashboardOwnFigures:
      properties:
        dueTaskCount:
          description: Unfinished tasks due today or earlier.
          example: 2
          type: integer
        firstDueTaskTitle:
          example: Accreditation report
          nullable: true
          type: string
        overdueTaskCount:
          example: 1
          type: integer
        unreadCount:
          example: 2
          type: integer
        worksheetHours:
          description: Null until today's worksheet is submitted.
          example: 6.5
          nullable: true
          type: number
      required:
        - unreadCount
        - dueTaskCount
        - overdueTaskCount
        - firstDueTaskTitle
        - worksheetHours
      type: object
    DashboardSetup:
      properties:
        departmentCount:
          example: 4
          type: integer
        hasColleagues:
          example: true
          type: boolean
        hasStudents:
          example: true
          type: boolean
        sectionCount:
          example: 15
          type: integer
      required:
        - departmentCount
        - sectionCount
        - hasColleagues
        - hasStudents
      type: object
    DashboardTeamFigures:
      properties:
        awayCount:
          example: 2
          type: integer
        earliestLeaveDate:
          example: "2026-10-19"
          format: date
          nullable: true
          type: string
        memberCount:
          description: Active members who have accepted their invitation.
          example: 34
          type: integer
        pendingLeaveCount:
          description: The requests that the caller may decide.
          example: 3
          type: integer
        worksheetCount:
          description: Submitted for today.
          example: 12
          type: integer
      required:
        - pendingLeaveCount
        - earliestLeaveDate
        - awayCount
        - memberCount
        - worksheetCount
      type: object
    DateOrder:
      enum:
        - day_first
        - month_first
      example: day_first
      type: string
    DayBook:
      properties:
        collectors:
          description: Largest total first.
          items:
            $ref: '#/components/schemas/DayBookCollector'
          type: array
        modes:
          description: The modes that were used, largest total first.
          items:
            $ref: '#/components/schemas/DayBookMode'
          type: array
        receiptCount:
          description: Void receipts excluded.
          example: 1
          type: integer
        total:
          $ref: '#/components/schemas/Money'
        voidCount:
          example: 0
          type: integer
      required:
        - total
        - receiptCount
        - voidCount
        - modes
        - collectors
      type: object
    DayBookCollector:
      properties:
        cashTotal:
          $ref: '#/components/schemas/Money'
        name:
          example: Leela Pillai
          type: string
        receiptCount:
          example: 1
          type: integer
        staffId:
          $ref: '#/components/schemas/Id'
        total:
          $ref: '#/components/schemas/Money'
      required:
        - staffId
        - name
        - total
        - cashTotal
        - receiptCount
      type: object
    DayBookMode:
      properties:
        mode:
          $ref: '#/components/schemas/FeeMode'
        receiptCount:
          example: 1
          type: integer
        total:
          $ref: '#/components/schemas/Money'
      required:
        - mode
        - total
        - receiptCount
      type: object
    Department:
      properties:
        id:
          $ref: '#/components/schemas/Id'
        institutionId:
          $ref: '#/components/schemas/Id'
        name:
          example: Physics
          type: string
        sectionCount:
          example: 3
          type: integer
        staffCount:
          example: 6
          type: integer
        version:
          $ref: '#/components/schemas/Version'
      required:
        - id
        - institutionId
        - name
        - sectionCount
        - staffCount
        - version
      type: object
    DepartmentEdit:
      additionalProperties: false
      properties:
        name:
          $ref: '#/components/schemas/Name'
        version:
          $ref: '#/components/schemas/Version'
      required:
        - name
      type: object
    DepartmentList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Department'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    DeviceName:
      description: Names the session in the account's list.
      example: Pixel 9
      maxLength: 120
      type: string
    Email:
      example: asha@example.com
      maxLength: 254
      pattern: ^\s*[^\s@<>,;"]+@[^\s@<>,;"]+\.[^\s@<>,;"]+\s*$
      type: string
    Enquiry:
      properties:
        admissionNo:
          description: The admission number of the linked student.
          example: null
          nullable: true
          type: string
        convertedOn:
          example: null
          format: date
          nullable: true
          type: string
        course:
          example: B.Com
          type: string
        createdAt:
          $ref: '#/components/schemas/Instant'
        createdBy:
          $ref: '#/components/schemas/Id'
        createdByName:
          example: Leela Pillai
          type: string
        createdOn:
          $ref: '#/components/schemas/CalendarDate'
        email:
          example: rohan@example.com
          type: string
        id:
          $ref: '#/components/schemas/Id'
        institutionId:
          $ref: '#/components/schemas/Id'
        lostOn:
          example: null
          format: date
          nullable: true
          type: string
        lostReason:
          example: ""
          type: string
        name:
          example: Rohan Gupta
          type: string
        nextFollowUp:
          example: "2026-10-15"
          format: date
          nullable: true
          type: string
        notes:
          example: Asked about the hostel.
          type: string
        phone:
          example: "9000000101"
          type: string
        source:
          $ref: '#/components/schemas/EnquirySource'
        status:
          $ref: '#/components/schemas/EnquiryStatus'
        studentId:
          example: null
          format: uuid
          nullable: true
          type: string
        version:
          $ref: '#/components/schemas/Version'
      required:
        - id
        - institutionId
        - name
        - phone
        - email
        - course
        - source
        - status
        - nextFollowUp
        - notes
        - lostReason
        - lostOn
        - studentId
        - admissionNo
        - convertedOn
        - createdBy
        - createdByName
        - createdOn
        - createdAt
        - version
      type: object
    EnquiryCounts:
      properties:
        contacted:
          example: 11
          type: integer
        converted:
          example: 20
          type: integer
        due:
          description: Open enquiries whose follow-up is today or overdue.
          example: 4
          type: integer
        interested:
          example: 8
          type: integer
        lost:
          example: 15
          type: integer
        new:
          example: 6
          type: integer
        total:
          example: 60
          type: integer
      required:
        - total
        - due
        - new
        - contacted
        - interested
        - converted
        - lost
      type: object
    EnquiryDimension:
      enum:
        - status
        - source
        - course
        - staff
        - lost_reason
        - time_to_convert
      example: status
      type: string
    EnquiryEdit:
      additionalProperties: false
      properties:
        course:
          $ref: '#/components/schemas/Name'
        email:
          $ref: '#/components/schemas/OptionalEmail'
        lostReason:
          description: Required with status lost and refused without it.
          example: Chose another college
          maxLength: 120
          pattern: '[^\p{Z}\p{C}]'
          type: string
        name:
          $ref: '#/components/schemas/Name'
        notes:
          $ref: '#/components/schemas/Note'
        phone:
          $ref: '#/components/schemas/Phone'
        source:
          $ref: '#/components/schemas/EnquirySource'
        status:
          enum:
            - interested
            - lost
          example: lost
          type: string
        version:
          $ref: '#/components/schemas/Version'
      type: object
    EnquiryGroup:
      properties:
        conversionRate:
          $ref: '#/components/schemas/Percentage'
        convertedCount:
          example: 52
          type: integer
        count:
          example: 160
          type: integer
        dimension:
          $ref: '#/components/schemas/EnquiryDimension'
        key:
          description: 'For time_to_convert, the least day count of the interval: 0, 1, 8, 15 or 31.'
          example: walk_in
          type: string
        label:
          description: The course, reason or staff name as written; otherwise the key.
          example: walk_in
          type: string
      required:
        - dimension
        - key
        - label
        - count
        - convertedCount
        - conversionRate
      type: object
    EnquiryList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Enquiry'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    EnquiryReport:
      properties:
        conversionRate:
          $ref: '#/components/schemas/Percentage'
        convertedCount:
          example: 52
          type: integer
        groups:
          description: The groups of every dimension, largest first.
          items:
            $ref: '#/components/schemas/EnquiryGroup'
          type: array
        medianDaysToConvert:
          example: 9.5
          nullable: true
          type: number
        previousConversionRate:
          $ref: '#/components/schemas/Percentage'
        previousTotal:
          example: 140
          type: integer
        total:
          example: 160
          type: integer
      required:
        - total
        - convertedCount
        - conversionRate
        - previousTotal
        - previousConversionRate
        - medianDaysToConvert
        - groups
      type: object
    EnquiryReportPage:
      properties:
        conversionRate:
          $ref: '#/components/schemas/Percentage'
        convertedCount:
          example: 1
          type: integer
        items:
          items:
            $ref: '#/components/schemas/EnquiryReportRow'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        totalCount:
          description: The row count of all pages.
          example: 1
          type: integer
      required:
        - items
        - nextCursor
        - totalCount
        - convertedCount
        - conversionRate
      type: object
    EnquiryReportRow:
      properties:
        course:
          example: B.Sc Physics
          type: string
        createdOn:
          $ref: '#/components/schemas/CalendarDate'
        daysToConvert:
          example: 9
          nullable: true
          type: integer
        id:
          $ref: '#/components/schemas/Id'
        lostReason:
          example: Fees too high
          type: string
        name:
          example: Rohan Gupta
          type: string
        phone:
          example: "9000000101"
          type: string
        source:
          $ref: '#/components/schemas/EnquirySource'
        staffName:
          example: Leela Pillai
          type: string
        status:
          $ref: '#/components/schemas/EnquiryStatus'
      required:
        - id
        - name
        - phone
        - course
        - source
        - status
        - lostReason
        - staffName
        - createdOn
        - daysToConvert
      type: object
    EnquirySource:
      enum:
        - walk_in
        - phone
        - web
        - referral
        - other
      example: walk_in
      type: string
    EnquiryStatus:
      enum:
        - new
        - contacted
        - interested
        - converted
        - lost
      example: interested
      type: string
    EnrolmentGroup:
      properties:
        count:
          example: 48
          type: integer
        departmentId:
          $ref: '#/components/schemas/Id'
        departmentName:
          example: Physics
          type: string
        year:
          example: 2
          type: integer
      required:
        - departmentId
        - departmentName
        - year
        - count
      type: object
    ExamLabel:
      properties:
        exam:
          $ref: '#/components/schemas/MarkExam'
        term:
          $ref: '#/components/schemas/MarkTerm'
      required:
        - term
        - exam
      type: object
    ExamTotal:
      properties:
        academicYear:
          $ref: '#/components/schemas/MarkYear'
        exam:
          $ref: '#/components/schemas/MarkExam'
        markIds:
          items:
            $ref: '#/components/schemas/Id'
          type: array
        marks:
          example: 231.5
          format: decimal
          type: number
        maxMarks:
          example: 300
          format: decimal
          type: number
        percentage:
          example: 77.2
          format: double
          type: number
        term:
          $ref: '#/components/schemas/MarkTerm'
      required:
        - academicYear
        - term
        - exam
        - marks
        - maxMarks
        - percentage
        - markIds
      type: object
    FacultyUnmarked:
      properties:
        facultyId:
          $ref: '#/components/schemas/Id'
        name:
          example: Nikhil Das
          type: string
        scheduledCount:
          example: 40
          type: integer
        unmarkedCount:
          example: 3
          type: integer
      required:
        - facultyId
        - name
        - scheduledCount
        - unmarkedCount
      type: object
    FacultyUnmarkedList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/FacultyUnmarked'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    FeeAccount:
      description: One student's fees in one academic year. `version` is that of the concession.
      properties:
        academicYear:
          example: 2026-27
          type: string
        balance:
          description: netFee − paid; negative when overpaid.
          example: 42000
          format: decimal
          type: number
        concession:
          example: 6000
          format: decimal
          type: number
        concessionReason:
          example: Merit scholarship
          type: string
        fee:
          example: 60000
          format: decimal
          type: number
        netFee:
          description: fee − concession.
          example: 54000
          format: decimal
          type: number
        paid:
          example: 12000
          format: decimal
          type: number
        version:
          $ref: '#/components/schemas/Version'
      required:
        - academicYear
        - fee
        - concession
        - concessionReason
        - netFee
        - paid
        - balance
        - version
      type: object
    FeeAmount:
      description: At most two decimals.
      example: 12000
      format: decimal
      maximum: 9.9999999999e+08
      minimum: 0.01
      type: number
    FeeCollection:
      properties:
        academicYear:
          description: The year whose balance the amount reduces.
          example: 2026-27
          type: string
        admissionNo:
          example: 2025-0142
          type: string
        amount:
          $ref: '#/components/schemas/Money'
        collectedBy:
          $ref: '#/components/schemas/Id'
        collectedByName:
          example: Leela Pillai
          type: string
        createdAt:
          $ref: '#/components/schemas/Instant'
        date:
          $ref: '#/components/schemas/CalendarDate'
        id:
          $ref: '#/components/schemas/Id'
        mode:
          $ref: '#/components/schemas/FeeMode'
        receiptNo:
          example: R-2026-0871
          type: string
        reference:
          example: UPI 40211873
          type: string
        sectionLabel:
          description: The student's last section in `academicYear`.
          example: B.Sc Physics 2 A
          type: string
        studentId:
          $ref: '#/components/schemas/Id'
        studentName:
          example: Diya Menon
          type: string
        version:
          $ref: '#/components/schemas/Version'
        voidReason:
          example: ""
          type: string
        voidedAt:
          example: null
          format: date-time
          nullable: true
          type: string
      required:
        - id
        - studentId
        - studentName
        - admissionNo
        - sectionLabel
        - academicYear
        - amount
        - date
        - mode
        - reference
        - receiptNo
        - collectedBy
        - collectedByName
        - voidedAt
        - voidReason
        - createdAt
        - version
      type: object
    FeeCollectionEdit:
      additionalProperties: false
      properties:
        academicYear:
          description: One of the student's years.
          example: 2026-27
          maxLength: 120
          type: string
        amount:
          $ref: '#/components/schemas/FeeAmount'
        date:
          $ref: '#/components/schemas/FeeDate'
        mode:
          $ref: '#/components/schemas/FeeMode'
        reference:
          $ref: '#/components/schemas/FeeReference'
        version:
          $ref: '#/components/schemas/Version'
      type: object
    FeeCollectionList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/FeeCollection'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    FeeCollectionVoid:
      additionalProperties: false
      properties:
        reason:
          example: Wrong student
          maxLength: 120
          pattern: '[^\p{Z}\p{C}]'
          type: string
      required:
        - reason
      type: object
    FeeDate:
      description: Today or earlier.
      example: "2026-06-10"
      format: date
      type: string
    FeeMode:
      enum:
        - cash
        - card
        - bank
        - online
      example: cash
      type: string
    FeeReference:
      description: A cheque or transaction number.
      example: UPI 40211873
      maxLength: 120
      type: string
    FollowUp:
      properties:
        createdAt:
          $ref: '#/components/schemas/Instant'
        date:
          $ref: '#/components/schemas/CalendarDate'
        enquiryId:
          $ref: '#/components/schemas/Id'
        id:
          $ref: '#/components/schemas/Id'
        nextDate:
          example: "2026-10-19"
          format: date
          nullable: true
          type: string
        outcome:
          example: Sent the prospectus and fee details.
          type: string
        staffId:
          $ref: '#/components/schemas/Id'
        staffName:
          example: Leela Pillai
          type: string
      required:
        - id
        - enquiryId
        - date
        - outcome
        - nextDate
        - staffId
        - staffName
        - createdAt
      type: object
    FollowUpList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/FollowUp'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    GuardianName:
      example: Suresh Menon
      maxLength: 120
      type: string
    Health:
      properties:
        status:
          example: ok
          type: string
      required:
        - status
      type: object
    Holiday:
      properties:
        fromDate:
          $ref: '#/components/schemas/CalendarDate'
        id:
          $ref: '#/components/schemas/Id'
        name:
          example: Founders' Day
          type: string
        toDate:
          $ref: '#/components/schemas/CalendarDate'
        version:
          $ref: '#/components/schemas/Version'
      required:
        - id
        - name
        - fromDate
        - toDate
        - version
      type: object
    HolidayEdit:
      additionalProperties: false
      properties:
        fromDate:
          $ref: '#/components/schemas/CalendarDate'
        name:
          $ref: '#/components/schemas/Name'
        toDate:
          $ref: '#/components/schemas/CalendarDate'
        version:
          $ref: '#/components/schemas/Version'
      type: object
    HolidayList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Holiday'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    Id:
      example: 6f1c2b7e-3a54-4d0e-9b1a-2c8d5e7f9a10
      format: uuid
      type: string
    ImportColumn:
      properties:
        field:
          $ref: '#/components/schemas/ImportField'
        header:
          example: Student Name
          type: string
        sampleValue:
          description: The column's first value.
          example: Diya Menon
          type: string
      required:
        - header
        - field
        - sampleValue
      type: object
    ImportError:
      properties:
        code:
          $ref: '#/components/schemas/ImportErrorCode'
        column:
          description: The column's header; empty when the file has no such column.
          example: D.O.B
          type: string
        context:
          description: The course and year that were searched, or the holder of an admission number.
          example: ""
          type: string
        field:
          $ref: '#/components/schemas/ImportField'
        row:
          description: The row number that a spreadsheet shows.
          example: 57
          type: integer
        value:
          example: 31/02/2008
          type: string
      required:
        - row
        - column
        - field
        - code
        - value
        - context
      type: object
    ImportErrorCode:
      enum:
        - value_required
        - value_too_long
        - extra_cells
        - invalid_date
        - date_order_unknown
        - dob_too_late
        - admission_date_too_late
        - left_before_admission
        - invalid_phone
        - phone_rounded
        - invalid_email
        - invalid_year
        - invalid_status
        - invalid_role
        - role_not_allowed
        - unknown_department
        - unknown_course
        - unknown_year
        - unknown_section
        - section_ambiguous
        - admission_no_taken
      example: invalid_date
      type: string
    ImportField:
      enum:
        - ignored
        - admissionNo
        - name
        - firstName
        - middleName
        - lastName
        - dob
        - gender
        - phone
        - email
        - address
        - guardianName
        - guardianPhone
        - department
        - course
        - year
        - section
        - admissionDate
        - status
        - leftOn
        - role
      example: name
      type: string
    ImportPerson:
      properties:
        description:
          description: A student's section or a member's email.
          example: B.Com 1 B
          type: string
        name:
          example: Diya Menon
          type: string
        row:
          example: 4
          type: integer
      required:
        - row
        - name
        - description
      type: object
    ImportRejectedRow:
      properties:
        cells:
          items:
            type: string
          type: array
        row:
          example: 57
          type: integer
      required:
        - row
        - cells
      type: object
    ImportReport:
      properties:
        ambiguousDate:
          description: Set when the file cannot settle the order of day and month.
          example: null
          nullable: true
          type: string
        columns:
          items:
            $ref: '#/components/schemas/ImportColumn'
          type: array
        dateOrder:
          description: The DateOrder in use; null when none is needed or known.
          example: day_first
          nullable: true
          type: string
        duplicateCount:
          description: Rows whose person is already stored or is on an earlier row.
          example: 6
          type: integer
        duplicateSample:
          description: The first 20 duplicates.
          items:
            $ref: '#/components/schemas/ImportPerson'
          type: array
        errors:
          items:
            $ref: '#/components/schemas/ImportError'
          type: array
        fields:
          description: The fields that a column can take.
          items:
            $ref: '#/components/schemas/ImportField'
          type: array
        missingFields:
          description: Required fields with neither a column nor a parameter. No row is checked until it is empty.
          example: []
          items:
            $ref: '#/components/schemas/ImportField'
          type: array
        rejectedRows:
          items:
            $ref: '#/components/schemas/ImportRejectedRow'
          type: array
        sheet:
          description: The worksheet that was read; empty for CSV.
          example: Students
          type: string
        sheets:
          items:
            type: string
          type: array
        validCount:
          example: 412
          type: integer
        validSample:
          description: The first 20 valid rows.
          items:
            $ref: '#/components/schemas/ImportPerson'
          type: array
      required:
        - validCount
        - duplicateCount
        - errors
        - rejectedRows
        - validSample
        - duplicateSample
        - columns
        - fields
        - missingFields
        - dateOrder
        - ambiguousDate
        - sheet
        - sheets
      type: object
    ImportUpload:
      additionalProperties: false
      properties:
        file:
          format: binary
          maxLength: 10485760
          type: string
      required:
        - file
      type: object
    Instant:
      example: "2026-10-15T04:54:00Z"
      format: date-time
      type: string
    Institution:
      properties:
        academicYear:
          example: 2026-27
          type: string
        academicYearEnd:
          example: "2027-05-31"
          format: date
          type: string
        academicYearStart:
          example: "2026-06-01"
          format: date
          type: string
        attendanceTarget:
          example: 75
          type: integer
        createdAt:
          $ref: '#/components/schemas/Instant'
        currency:
          example: INR
          type: string
        id:
          $ref: '#/components/schemas/Id'
        name:
          example: Lakeside College
          type: string
        numberLocale:
          description: The BCP 47 locale that formats numbers.
          example: en-IN
          type: string
        timeZone:
          example: Asia/Kolkata
          type: string
        version:
          $ref: '#/components/schemas/Version'
      required:
        - id
        - name
        - academicYear
        - academicYearStart
        - academicYearEnd
        - timeZone
        - currency
        - numberLocale
        - attendanceTarget
        - version
        - createdAt
      type: object
    InstitutionEdit:
      additionalProperties: false
      properties:
        academicYear:
          example: 2026-27
          maxLength: 40
          pattern: '[^\p{Z}\p{C}]'
          type: string
        academicYearEnd:
          example: "2027-05-31"
          format: date
          type: string
        academicYearStart:
          example: "2026-06-01"
          format: date
          type: string
        attendanceTarget:
          example: 75
          maximum: 100
          minimum: 1
          type: integer
        currency:
          $ref: '#/components/schemas/CurrencyCode'
        name:
          $ref: '#/components/schemas/Name'
        numberLocale:
          $ref: '#/components/schemas/NumberLocale'
        timeZone:
          $ref: '#/components/schemas/TimeZoneName'
        version:
          $ref: '#/components/schemas/Version'
      type: object
    LeaveBalance:
      properties:
        balance:
          example: 9
          format: double
          type: number
        pendingDays:
          description: Paid days that await a decision; not yet deducted.
          example: 1
          format: double
          type: number
        year:
          example: 2026
          type: integer
      required:
        - year
        - balance
        - pendingDays
      type: object
    LeaveBalanceList:
      properties:
        allowance:
          example: 12
          format: double
          type: number
        items:
          items:
            $ref: '#/components/schemas/LeaveBalance'
          type: array
      required:
        - allowance
        - items
      type: object
    LeaveCalendar:
      properties:
        items:
          items:
            $ref: '#/components/schemas/LeaveRequest'
          type: array
      required:
        - items
      type: object
    LeaveCharge:
      description: The days that approval would deduct from one year, and that year's balance before it.
      properties:
        balance:
          example: 12
          format: double
          type: number
        days:
          example: 1
          format: double
          type: number
        year:
          example: 2026
          type: integer
      required:
        - year
        - days
        - balance
      type: object
    LeaveDecision:
      additionalProperties: false
      properties:
        asUnpaid:
          description: An approval changes the request's type to unpaid.
          example: false
          type: boolean
        comment:
          example: Enjoy the wedding.
          maxLength: 500
          type: string
        status:
          enum:
            - approved
            - rejected
          example: approved
          type: string
      required:
        - status
      type: object
    LeaveQueue:
      properties:
        awayTodayCount:
          example: 2
          type: integer
        items:
          items:
            $ref: '#/components/schemas/LeaveReview'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        pendingCount:
          example: 1
          type: integer
      required:
        - items
        - nextCursor
        - pendingCount
        - awayTodayCount
      type: object
    LeaveRequest:
      properties:
        comment:
          example: ""
          type: string
        createdAt:
          $ref: '#/components/schemas/Instant'
        days:
          example: 1
          format: double
          type: number
        decidedAt:
          example: null
          format: date-time
          nullable: true
          type: string
        departmentName:
          example: Physics
          nullable: true
          type: string
        fromDate:
          $ref: '#/components/schemas/CalendarDate'
        halfDay:
          example: false
          type: boolean
        id:
          $ref: '#/components/schemas/Id'
        reason:
          example: Sister's wedding
          type: string
        reviewerId:
          format: uuid
          nullable: true
          type: string
        reviewerName:
          example: null
          nullable: true
          type: string
        role:
          $ref: '#/components/schemas/Role'
        staffId:
          $ref: '#/components/schemas/Id'
        staffName:
          example: Nikhil Das
          type: string
        status:
          $ref: '#/components/schemas/LeaveStatus'
        toDate:
          $ref: '#/components/schemas/CalendarDate'
        type:
          $ref: '#/components/schemas/LeaveType'
      required:
        - id
        - staffId
        - staffName
        - role
        - departmentName
        - type
        - fromDate
        - toDate
        - halfDay
        - days
        - reason
        - status
        - reviewerId
        - reviewerName
        - comment
        - decidedAt
        - createdAt
      type: object
    LeaveRequestList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/LeaveRequest'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    LeaveReview:
      properties:
        affectedSlots:
          items:
            $ref: '#/components/schemas/AffectedSlot'
          type: array
        canDecide:
          description: False for the caller's own request while another reviewer exists.
          example: true
          type: boolean
        charges:
          items:
            $ref: '#/components/schemas/LeaveCharge'
          type: array
        colleagueCount:
          description: The members of the department who have overlapping leave.
          example: 1
          type: integer
        colleaguesAway:
          description: Overlapping leave in the same department, approved first. The queue has only the first three.
          items:
            $ref: '#/components/schemas/ColleagueLeave'
          type: array
        request:
          $ref: '#/components/schemas/LeaveRequest'
      required:
        - request
        - charges
        - colleaguesAway
        - affectedSlots
        - canDecide
      type: object
    LeaveStatus:
      enum:
        - pending
        - approved
        - rejected
        - cancelled
      example: pending
      type: string
    LeaveType:
      enum:
        - casual
        - sick
        - unpaid
      example: casual
      type: string
    LinkPassword:
      additionalProperties: false
      properties:
        password:
          $ref: '#/components/schemas/NewPassword'
        token:
          $ref: '#/components/schemas/LinkToken'
      required:
        - token
        - password
      type: object
    LinkToken:
      example: 7QJ4M2XKD5TBW3ZRN6HYCFLPVA
      maxLength: 200
      type: string
    MailRequest:
      additionalProperties: false
      properties:
        email:
          $ref: '#/components/schemas/Email'
      required:
        - email
      type: object
    MarkEdit:
      additionalProperties: false
      properties:
        exam:
          $ref: '#/components/schemas/MarkExam'
        marks:
          $ref: '#/components/schemas/MarkValue'
        maxMarks:
          $ref: '#/components/schemas/MarkMaximum'
        subject:
          $ref: '#/components/schemas/MarkSubject'
        term:
          $ref: '#/components/schemas/MarkTerm'
        version:
          $ref: '#/components/schemas/Version'
      type: object
    MarkExam:
      example: Midterm
      maxLength: 60
      pattern: '[^\p{Z}\p{C}]'
      type: string
    MarkLabels:
      properties:
        academicYears:
          description: Newest first.
          items:
            $ref: '#/components/schemas/MarkYear'
          type: array
        exams:
          description: Newest first.
          items:
            $ref: '#/components/schemas/ExamLabel'
          type: array
        subjects:
          description: From the timetable and the year's marks.
          items:
            $ref: '#/components/schemas/MarkSubject'
          type: array
      required:
        - academicYears
        - exams
        - subjects
      type: object
    MarkMaximum:
      description: At most two decimals.
      example: 50
      format: decimal
      maximum: 10000
      minimum: 0.01
      type: number
    MarkRecord:
      properties:
        academicYear:
          $ref: '#/components/schemas/MarkYear'
        exam:
          $ref: '#/components/schemas/MarkExam'
        id:
          $ref: '#/components/schemas/Id'
        marks:
          $ref: '#/components/schemas/MarkValue'
        maxMarks:
          $ref: '#/components/schemas/MarkMaximum'
        percentage:
          example: 85
          format: double
          type: number
        sectionId:
          $ref: '#/components/schemas/Id'
        studentId:
          $ref: '#/components/schemas/Id'
        subject:
          $ref: '#/components/schemas/MarkSubject'
        term:
          $ref: '#/components/schemas/MarkTerm'
        version:
          $ref: '#/components/schemas/Version'
      required:
        - id
        - studentId
        - sectionId
        - academicYear
        - term
        - exam
        - subject
        - marks
        - maxMarks
        - percentage
        - version
      type: object
    MarkSheet:
      properties:
        items:
          items:
            $ref: '#/components/schemas/MarkSheetRow'
          type: array
      required:
        - items
      type: object
    MarkSheetEdit:
      additionalProperties: false
      properties:
        academicYear:
          $ref: '#/components/schemas/MarkYear'
        entries:
          items:
            $ref: '#/components/schemas/MarkSheetEntry'
          maxItems: 2000
          type: array
        exam:
          $ref: '#/components/schemas/MarkExam'
        maxMarks:
          $ref: '#/components/schemas/MarkMaximum'
        subject:
          $ref: '#/components/schemas/MarkSubject'
        term:
          $ref: '#/components/schemas/MarkTerm'
      required:
        - term
        - exam
        - subject
        - maxMarks
        - entries
      type: object
    MarkSheetEntry:
      additionalProperties: false
      properties:
        marks:
          description: Null means no mark.
          example: 42.5
          format: decimal
          maximum: 10000
          minimum: 0
          nullable: true
          type: number
        studentId:
          $ref: '#/components/schemas/Id'
        version:
          example: 0
          maximum: 2147483647
          minimum: 0
          type: integer
      required:
        - studentId
        - marks
      type: object
    MarkSheetRow:
      properties:
        admissionNo:
          example: 2026-0042
          type: string
        marks:
          example: 42.5
          format: decimal
          nullable: true
          type: number
        maxMarks:
          example: 50
          format: decimal
          nullable: true
          type: number
        name:
          $ref: '#/components/schemas/Name'
        studentId:
          $ref: '#/components/schemas/Id'
        version:
          description: 0 while the student has no mark.
          example: 1
          type: integer
      required:
        - studentId
        - name
        - admissionNo
        - marks
        - maxMarks
        - version
      type: object
    MarkSubject:
      example: Optics
      maxLength: 120
      pattern: '[^\p{Z}\p{C}]'
      type: string
    MarkTerm:
      example: Semester 1
      maxLength: 60
      pattern: '[^\p{Z}\p{C}]'
      type: string
    MarkValue:
      description: At most two decimals.
      example: 42.5
      format: decimal
      maximum: 10000
      minimum: 0
      type: number
    MarkYear:
      example: 2026-27
      maxLength: 40
      pattern: '[^\p{Z}\p{C}]'
      type: string
    MarkedClass:
      properties:
        attendedCount:
          description: Entries that are present or late.
          example: 150
          type: integer
        date:
          $ref: '#/components/schemas/CalendarDate'
        entryCount:
          example: 210
          type: integer
        id:
          $ref: '#/components/schemas/Id'
        markedByName:
          example: Nikhil Das
          type: string
        percentage:
          $ref: '#/components/schemas/Percentage'
        period:
          example: 2
          type: integer
        sectionId:
          $ref: '#/components/schemas/Id'
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        subject:
          example: Optics
          type: string
      required:
        - id
        - sectionId
        - sectionLabel
        - date
        - period
        - subject
        - markedByName
        - entryCount
        - attendedCount
        - percentage
      type: object
    MarkedClassPage:
      properties:
        attendedCount:
          description: Entries that are present or late.
          example: 150
          type: integer
        entryCount:
          example: 210
          type: integer
        items:
          items:
            $ref: '#/components/schemas/MarkedClass'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        percentage:
          $ref: '#/components/schemas/Percentage'
        totalCount:
          description: The row count of all pages.
          example: 1
          type: integer
      required:
        - items
        - nextCursor
        - totalCount
        - entryCount
        - attendedCount
        - percentage
      type: object
    MarkedSession:
      properties:
        durationMinutes:
          description: Null when the period has no times.
          example: 50
          nullable: true
          type: integer
        id:
          $ref: '#/components/schemas/Id'
        period:
          $ref: '#/components/schemas/AttendancePeriod'
        sectionId:
          $ref: '#/components/schemas/Id'
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        subject:
          description: Empty for a period outside the timetable.
          example: Quantum Mechanics
          type: string
      required:
        - id
        - sectionId
        - sectionLabel
        - period
        - subject
        - durationMinutes
      type: object
    MarkedSessionList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/MarkedSession'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    Me:
      properties:
        institution:
          $ref: '#/components/schemas/Institution'
        now:
          $ref: '#/components/schemas/Instant'
        staff:
          $ref: '#/components/schemas/Staff'
        today:
          $ref: '#/components/schemas/CalendarDate'
        utcOffsetMinutes:
          example: 330
          type: integer
      required:
        - staff
        - institution
        - today
        - now
        - utcOffsetMinutes
      type: object
    MemberWorksheetStatus:
      properties:
        departmentName:
          example: Physics
          nullable: true
          type: string
        role:
          $ref: '#/components/schemas/Role'
        staffId:
          $ref: '#/components/schemas/Id'
        staffName:
          example: Nikhil Das
          type: string
        status:
          $ref: '#/components/schemas/WorksheetStatus'
        totalHours:
          example: 7.5
          format: double
          nullable: true
          type: number
        worksheetId:
          format: uuid
          nullable: true
          type: string
      required:
        - staffId
        - staffName
        - role
        - departmentName
        - status
        - worksheetId
        - totalHours
      type: object
    ModeCollections:
      properties:
        amount:
          $ref: '#/components/schemas/Money'
        mode:
          $ref: '#/components/schemas/FeeMode'
        receiptCount:
          example: 14
          type: integer
      required:
        - mode
        - amount
        - receiptCount
      type: object
    Money:
      description: An amount with at most two decimals.
      example: 12000
      format: decimal
      type: number
    Name:
      example: Asha Rao
      maxLength: 120
      pattern: '[^\p{Z}\p{C}]'
      type: string
    NewAttendanceCorrection:
      additionalProperties: false
      properties:
        entries:
          $ref: '#/components/schemas/AttendanceMarks'
        id:
          $ref: '#/components/schemas/Id'
        reason:
          example: She was at the sports meet.
          maxLength: 500
          pattern: '[^\p{Z}\p{C}]'
          type: string
      required:
        - reason
        - entries
      type: object
    NewAttendanceSession:
      additionalProperties: false
      properties:
        accuracyMetres:
          example: 12
          maximum: 40000000
          minimum: 0
          nullable: true
          type: number
        date:
          $ref: '#/components/schemas/CalendarDate'
        entries:
          $ref: '#/components/schemas/AttendanceMarks'
        id:
          $ref: '#/components/schemas/Id'
        lat:
          example: 18.5204
          maximum: 90
          minimum: -90
          nullable: true
          type: number
        lng:
          example: 73.8567
          maximum: 180
          minimum: -180
          nullable: true
          type: number
        period:
          $ref: '#/components/schemas/AttendancePeriod'
        revision:
          $ref: '#/components/schemas/AttendanceRevision'
        sectionId:
          $ref: '#/components/schemas/Id'
      required:
        - sectionId
        - date
        - period
        - entries
      type: object
    NewDepartment:
      additionalProperties: false
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          $ref: '#/components/schemas/Name'
      required:
        - name
      type: object
    NewEnquiry:
      additionalProperties: false
      properties:
        course:
          $ref: '#/components/schemas/Name'
        email:
          $ref: '#/components/schemas/OptionalEmail'
        id:
          $ref: '#/components/schemas/Id'
        name:
          $ref: '#/components/schemas/Name'
        nextFollowUp:
          $ref: '#/components/schemas/CalendarDate'
        notes:
          $ref: '#/components/schemas/Note'
        phone:
          $ref: '#/components/schemas/Phone'
        source:
          $ref: '#/components/schemas/EnquirySource'
      required:
        - name
        - phone
        - course
        - source
      type: object
    NewFeeCollection:
      additionalProperties: false
      properties:
        academicYear:
          description: One of the student's years; the default is their latest.
          example: 2026-27
          maxLength: 120
          type: string
        amount:
          $ref: '#/components/schemas/FeeAmount'
        date:
          $ref: '#/components/schemas/FeeDate'
        id:
          $ref: '#/components/schemas/Id'
        mode:
          $ref: '#/components/schemas/FeeMode'
        reference:
          $ref: '#/components/schemas/FeeReference'
      required:
        - amount
        - date
        - mode
      type: object
    NewFollowUp:
      additionalProperties: false
      properties:
        date:
          description: Today or earlier.
          example: "2026-06-10"
          format: date
          type: string
        id:
          $ref: '#/components/schemas/Id'
        nextDate:
          description: On or after `date`.
          example: "2026-10-19"
          format: date
          nullable: true
          type: string
        outcome:
          example: Sent the prospectus and fee details.
          maxLength: 2000
          pattern: '[^\p{Z}\p{C}]'
          type: string
      required:
        - date
        - outcome
      type: object
    NewHoliday:
      additionalProperties: false
      properties:
        fromDate:
          $ref: '#/components/schemas/CalendarDate'
        id:
          $ref: '#/components/schemas/Id'
        name:
          $ref: '#/components/schemas/Name'
        toDate:
          $ref: '#/components/schemas/CalendarDate'
      required:
        - name
        - fromDate
        - toDate
      type: object
    NewInstitution:
      additionalProperties: false
      properties:
        academicYear:
          example: 2026-27
          maxLength: 40
          pattern: '[^\p{Z}\p{C}]'
          type: string
        academicYearEnd:
          example: "2027-05-31"
          format: date
          type: string
        academicYearStart:
          example: "2026-06-01"
          format: date
          type: string
        currency:
          $ref: '#/components/schemas/CurrencyCode'
        departments:
          items:
            $ref: '#/components/schemas/Name'
          maxItems: 100
          type: array
        id:
          $ref: '#/components/schemas/Id'
        name:
          $ref: '#/components/schemas/Name'
        numberLocale:
          $ref: '#/components/schemas/NumberLocale'
        timeZone:
          $ref: '#/components/schemas/TimeZoneName'
      required:
        - name
        - academicYear
        - departments
      type: object
    NewLeaveRequest:
      additionalProperties: false
      properties:
        fromDate:
          $ref: '#/components/schemas/CalendarDate'
        halfDay:
          example: false
          type: boolean
        id:
          $ref: '#/components/schemas/Id'
        reason:
          example: Sister's wedding
          maxLength: 500
          pattern: '[^\p{Z}\p{C}]'
          type: string
        toDate:
          $ref: '#/components/schemas/CalendarDate'
        type:
          $ref: '#/components/schemas/LeaveType'
      required:
        - type
        - fromDate
        - toDate
        - reason
      type: object
    NewMark:
      additionalProperties: false
      properties:
        academicYear:
          $ref: '#/components/schemas/MarkYear'
        exam:
          $ref: '#/components/schemas/MarkExam'
        id:
          $ref: '#/components/schemas/Id'
        marks:
          $ref: '#/components/schemas/MarkValue'
        maxMarks:
          $ref: '#/components/schemas/MarkMaximum'
        subject:
          $ref: '#/components/schemas/MarkSubject'
        term:
          $ref: '#/components/schemas/MarkTerm'
      required:
        - term
        - exam
        - subject
        - marks
        - maxMarks
      type: object
    NewPassword:
      description: Refused with `password_too_long` above 72 bytes, or with `password_too_common`.
      example: correct horse battery
      maxLength: 1000
      minLength: 10
      type: string
    NewRollover:
      additionalProperties: false
      properties:
        academicYear:
          example: 2027-28
          maxLength: 40
          pattern: '[^\p{Z}\p{C}]'
          type: string
        endDate:
          example: "2028-05-31"
          format: date
          type: string
        fromAcademicYear:
          example: 2026-27
          maxLength: 40
          pattern: '[^\p{Z}\p{C}]'
          type: string
        heldBackStudentIds:
          items:
            $ref: '#/components/schemas/Id'
          maxItems: 10000
          type: array
          uniqueItems: true
        sections:
          description: Every section that has active students.
          items:
            $ref: '#/components/schemas/RolloverSection'
          maxItems: 2000
          type: array
        startDate:
          example: "2027-06-01"
          format: date
          type: string
      required:
        - fromAcademicYear
        - academicYear
        - startDate
        - endDate
        - sections
        - heldBackStudentIds
      type: object
    NewSection:
      additionalProperties: false
      properties:
        course:
          example: B.Sc Physics
          maxLength: 120
          pattern: '[^\p{Z}\p{C}]'
          type: string
        departmentId:
          $ref: '#/components/schemas/Id'
        facultyIds:
          items:
            $ref: '#/components/schemas/Id'
          maxItems: 100
          type: array
          uniqueItems: true
        id:
          $ref: '#/components/schemas/Id'
        name:
          example: A
          maxLength: 40
          pattern: '[^\p{Z}\p{C}]'
          type: string
        year:
          example: 2
          maximum: 5
          minimum: 1
          type: integer
      required:
        - departmentId
        - course
        - year
        - name
      type: object
    NewStaff:
      additionalProperties: false
      properties:
        departmentId:
          format: uuid
          nullable: true
          type: string
        email:
          $ref: '#/components/schemas/Email'
        id:
          $ref: '#/components/schemas/Id'
        name:
          $ref: '#/components/schemas/Name'
        phone:
          $ref: '#/components/schemas/OptionalPhone'
        role:
          $ref: '#/components/schemas/Role'
      required:
        - name
        - email
        - role
      type: object
    NewStudent:
      additionalProperties: false
      properties:
        address:
          $ref: '#/components/schemas/StudentAddress'
        admissionDate:
          $ref: '#/components/schemas/CalendarDate'
        dob:
          example: "2007-03-14"
          format: date
          type: string
        email:
          $ref: '#/components/schemas/OptionalEmail'
        enquiryId:
          $ref: '#/components/schemas/Id'
        gender:
          $ref: '#/components/schemas/StudentGender'
        guardianName:
          $ref: '#/components/schemas/GuardianName'
        guardianPhone:
          $ref: '#/components/schemas/OptionalPhone'
        id:
          $ref: '#/components/schemas/Id'
        name:
          $ref: '#/components/schemas/Name'
        phone:
          $ref: '#/components/schemas/OptionalPhone'
        sectionId:
          $ref: '#/components/schemas/Id'
      required:
        - name
        - sectionId
        - admissionDate
      type: object
    NewTask:
      additionalProperties: false
      properties:
        assigneeId:
          $ref: '#/components/schemas/Id'
        description:
          $ref: '#/components/schemas/Note'
        dueDate:
          $ref: '#/components/schemas/CalendarDate'
        id:
          $ref: '#/components/schemas/Id'
        priority:
          $ref: '#/components/schemas/TaskPriority'
        title:
          $ref: '#/components/schemas/TaskTitle'
      required:
        - title
        - assigneeId
        - dueDate
      type: object
    NewWorksheet:
      additionalProperties: false
      properties:
        date:
          $ref: '#/components/schemas/CalendarDate'
        entries:
          items:
            $ref: '#/components/schemas/NewWorksheetEntry'
          maxItems: 64
          minItems: 1
          type: array
        id:
          $ref: '#/components/schemas/Id'
      required:
        - date
        - entries
      type: object
    NewWorksheetEntry:
      additionalProperties: false
      properties:
        activity:
          $ref: '#/components/schemas/WorksheetActivity'
        hours:
          $ref: '#/components/schemas/WorksheetEntryHours'
        taskId:
          format: uuid
          nullable: true
          type: string
      required:
        - activity
        - hours
      type: object
    NextCursor:
      description: The cursor of the next page; null on the last page.
      example: null
      nullable: true
      type: string
    Note:
      example: Asked about the hostel.
      maxLength: 2000
      type: string
    Notification:
      properties:
        body:
          example: Exam seating plan · due 19 Oct
          type: string
        createdAt:
          $ref: '#/components/schemas/Instant'
        id:
          $ref: '#/components/schemas/Id'
        kind:
          $ref: '#/components/schemas/NotificationKind'
        readAt:
          example: null
          format: date-time
          nullable: true
          type: string
        route:
          description: The app route that a tap opens.
          example: /work
          type: string
        title:
          example: New task from Asha Rao
          type: string
      required:
        - id
        - kind
        - title
        - body
        - route
        - readAt
        - createdAt
      type: object
    NotificationKind:
      enum:
        - task_assigned
        - task_done
        - leave_requested
        - leave_decided
        - correction_requested
        - correction_decided
        - follow_ups_due
        - class_not_marked
        - worksheet_missing
      example: task_assigned
      type: string
    NotificationList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Notification'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        unreadCount:
          description: Counts all pages.
          example: 1
          type: integer
      required:
        - items
        - nextCursor
        - unreadCount
      type: object
    NotificationRead:
      additionalProperties: false
      description: Without an id, every notification is marked.
      properties:
        id:
          $ref: '#/components/schemas/Id'
      type: object
    NumberLocale:
      description: A BCP 47 tag.
      example: en-IN
      maxLength: 16
      pattern: ^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|[0-9]{3}))?$
      type: string
    OptionalEmail:
      example: asha@example.com
      maxLength: 254
      pattern: ^\s*([^\s@<>,;"]+@[^\s@<>,;"]+\.[^\s@<>,;"]+)?\s*$
      type: string
    OptionalPhone:
      description: Empty or 7 to 15 digits.
      example: "9000000101"
      maxLength: 32
      pattern: ^([ +(]*([0-9][ ()./-]*){7,15})?$
      type: string
    OutstandingBalance:
      properties:
        admissionNo:
          example: 2025-0142
          type: string
        balance:
          $ref: '#/components/schemas/Money'
        contactPhone:
          description: The phone of the guardian, or else of the student; empty with neither.
          example: "9000000201"
          type: string
        name:
          example: Diya Menon
          type: string
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        studentId:
          $ref: '#/components/schemas/Id'
      required:
        - studentId
        - name
        - admissionNo
        - sectionLabel
        - contactPhone
        - balance
      type: object
    OutstandingBalancePage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/OutstandingBalance'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        total:
          $ref: '#/components/schemas/Money'
        totalCount:
          description: The row count of all pages.
          example: 1
          type: integer
      required:
        - items
        - nextCursor
        - totalCount
        - total
      type: object
    PasswordChange:
      additionalProperties: false
      properties:
        currentPassword:
          $ref: '#/components/schemas/CurrentPassword'
        newPassword:
          $ref: '#/components/schemas/NewPassword'
      required:
        - currentPassword
        - newPassword
      type: object
    PasswordConfirmation:
      additionalProperties: false
      properties:
        password:
          $ref: '#/components/schemas/CurrentPassword'
      required:
        - password
      type: object
    Percentage:
      description: Rounded half up to one decimal; null with no entries.
      example: 91.4
      format: double
      nullable: true
      type: number
    PeriodTime:
      additionalProperties: false
      properties:
        endTime:
          example: "10:50"
          maxLength: 5
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          type: string
        period:
          $ref: '#/components/schemas/TimetablePeriod'
        startTime:
          example: "10:00"
          maxLength: 5
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          type: string
      required:
        - period
        - startTime
        - endTime
      type: object
    PeriodTimeList:
      additionalProperties: false
      properties:
        items:
          description: In ascending order of period and time.
          items:
            $ref: '#/components/schemas/PeriodTime'
          maxItems: 8
          type: array
        version:
          $ref: '#/components/schemas/Version'
      required:
        - items
      type: object
    Phone:
      description: 7 to 15 digits.
      example: "9000000101"
      maxLength: 32
      pattern: ^[ +(]*([0-9][ ()./-]*){7,15}$
      type: string
    PrefetchedHoliday:
      properties:
        fromDate:
          example: "2026-11-07"
          format: date
          type: string
        name:
          example: Diwali
          type: string
        toDate:
          example: "2026-11-10"
          format: date
          type: string
      required:
        - name
        - fromDate
        - toDate
      type: object
    PrefetchedMember:
      description: The student is on the roster from fromDate up to, but not including, untilDate.
      properties:
        admissionNo:
          example: 2025-0118
          type: string
        fromDate:
          example: "2025-06-02"
          format: date
          type: string
        id:
          $ref: '#/components/schemas/Id'
        name:
          example: Aarav Shah
          type: string
        untilDate:
          example: null
          format: date
          nullable: true
          type: string
      required:
        - id
        - name
        - admissionNo
        - fromDate
        - untilDate
      type: object
    PrefetchedPeriodTime:
      properties:
        endTime:
          example: "10:50"
          type: string
        period:
          $ref: '#/components/schemas/AttendancePeriod'
        startTime:
          example: "10:00"
          type: string
      required:
        - period
        - startTime
        - endTime
      type: object
    PrefetchedSection:
      properties:
        id:
          $ref: '#/components/schemas/Id'
        label:
          example: B.Sc Physics 2 A
          type: string
        members:
          items:
            $ref: '#/components/schemas/PrefetchedMember'
          type: array
        slots:
          items:
            $ref: '#/components/schemas/PrefetchedSlot'
          type: array
      required:
        - id
        - label
        - slots
        - members
      type: object
    PrefetchedSlot:
      properties:
        isOwn:
          description: Whether the caller is timetabled for the slot.
          example: true
          type: boolean
        period:
          $ref: '#/components/schemas/AttendancePeriod'
        subject:
          example: Quantum Mechanics
          type: string
        validFrom:
          $ref: '#/components/schemas/CalendarDate'
        weekday:
          description: 1 is Monday.
          example: 4
          type: integer
      required:
        - weekday
        - period
        - subject
        - isOwn
        - validFrom
      type: object
    Problem:
      additionalProperties: true
      description: RFC 9457 problem details. A code can add members of its own.
      properties:
        code:
          description: Stable identifier of the cause.
          type: string
        detail:
          type: string
        fields:
          additionalProperties:
            type: string
          description: The cause for each invalid field, keyed by its dotted path.
          type: object
        requestId:
          type: string
        status:
          type: integer
        title:
          type: string
      required:
        - title
        - status
        - code
        - detail
        - requestId
      type: object
    ProfileEdit:
      additionalProperties: false
      properties:
        phone:
          $ref: '#/components/schemas/OptionalPhone'
      required:
        - phone
      type: object
    PushTokenRegistration:
      additionalProperties: false
      properties:
        token:
          example: device-7f3a
          maxLength: 512
          pattern: '[^\p{Z}\p{C}]'
          type: string
      required:
        - token
      type: object
    Reauthentication:
      additionalProperties: false
      description: Refused with `wrong_password` (400) or `too_many_attempts` (429).
      properties:
        code:
          $ref: '#/components/schemas/TwoStepCode'
        password:
          $ref: '#/components/schemas/CurrentPassword'
      required:
        - password
      type: object
    RecoveryCodes:
      description: Each code works once. The server keeps only their hashes.
      properties:
        recoveryCodes:
          items:
            example: 7QJ4M2-XKD5TB-W3ZRN6-HYCFLP
            type: string
          type: array
      required:
        - recoveryCodes
      type: object
    RegisterRow:
      properties:
        admissionNo:
          example: 2025-0142
          type: string
        attendedCount:
          description: Entries that are present or late.
          example: 150
          type: integer
        attendedCounts:
          description: One count per day of the month.
          items:
            example: 5
            type: integer
          type: array
        entryCount:
          example: 210
          type: integer
        entryCounts:
          description: One count per day of the month.
          items:
            example: 6
            type: integer
          type: array
        name:
          example: Diya Menon
          type: string
        percentage:
          $ref: '#/components/schemas/Percentage'
        studentId:
          $ref: '#/components/schemas/Id'
      required:
        - studentId
        - name
        - admissionNo
        - entryCount
        - attendedCount
        - percentage
        - entryCounts
        - attendedCounts
      type: object
    ReplacementToken:
      description: The session's new token. The token of this request no longer works, and its streams close.
      properties:
        token:
          example: header.payload.signature
          type: string
      required:
        - token
      type: object
    ReportStudent:
      properties:
        admissionDate:
          $ref: '#/components/schemas/CalendarDate'
        admissionNo:
          example: 2025-0142
          type: string
        course:
          example: B.Sc Physics
          type: string
        departmentName:
          example: Physics
          type: string
        name:
          example: Diya Menon
          type: string
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        studentId:
          $ref: '#/components/schemas/Id'
        year:
          example: 2
          type: integer
      required:
        - studentId
        - name
        - admissionNo
        - admissionDate
        - departmentName
        - course
        - year
        - sectionLabel
      type: object
    ReportStudentPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/ReportStudent'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        totalCount:
          description: The row count of all pages.
          example: 1
          type: integer
      required:
        - items
        - nextCursor
        - totalCount
      type: object
    ResultSummary:
      properties:
        bandCounts:
          description: Marks below 40%, from 40%, from 60%, from 75% and from 90%.
          example:
            - 2
            - 9
            - 18
            - 14
            - 5
          items:
            type: integer
          type: array
        highestPercentage:
          $ref: '#/components/schemas/Percentage'
        lowestPercentage:
          $ref: '#/components/schemas/Percentage'
        markCount:
          example: 48
          type: integer
        percentage:
          $ref: '#/components/schemas/Percentage'
      required:
        - markCount
        - percentage
        - highestPercentage
        - lowestPercentage
        - bandCounts
      type: object
    ResultsReport:
      properties:
        academicYear:
          $ref: '#/components/schemas/MarkYear'
        items:
          description: Lowest percentage first.
          items:
            $ref: '#/components/schemas/SectionResult'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        sectionCount:
          description: The sections that have marks.
          example: 1
          type: integer
        summary:
          $ref: '#/components/schemas/ResultSummary'
        weakestSubjects:
          description: The five lowest percentages of a subject in a section.
          items:
            $ref: '#/components/schemas/WeakSubject'
          type: array
      required:
        - academicYear
        - summary
        - sectionCount
        - weakestSubjects
        - items
        - nextCursor
      type: object
    Role:
      enum:
        - admin
        - faculty
        - hr
        - management
      example: faculty
      type: string
    RolloverOutcome:
      enum:
        - promote
        - graduate
        - stay
      example: graduate
      type: string
    RolloverPlan:
      properties:
        academicYear:
          example: 2027-28
          type: string
        endDate:
          example: "2028-05-31"
          format: date
          type: string
        fromAcademicYear:
          example: 2026-27
          type: string
        fromEndDate:
          example: "2027-05-31"
          format: date
          type: string
        fromStartDate:
          example: "2026-06-01"
          format: date
          type: string
        sections:
          items:
            $ref: '#/components/schemas/RolloverPlanSection'
          type: array
        startDate:
          description: The earliest date that is accepted.
          example: "2027-06-01"
          format: date
          type: string
      required:
        - fromAcademicYear
        - fromStartDate
        - fromEndDate
        - academicYear
        - startDate
        - endDate
        - sections
      type: object
    RolloverPlanSection:
      properties:
        fee:
          description: The current year's fee.
          example: 60000
          format: decimal
          nullable: true
          type: number
        id:
          $ref: '#/components/schemas/Id'
        label:
          example: B.Sc Physics 2 A
          type: string
        nextSectionId:
          description: Null when the course has no later year.
          format: uuid
          nullable: true
          type: string
        studentCount:
          description: Active students.
          example: 48
          type: integer
      required:
        - id
        - label
        - studentCount
        - nextSectionId
        - fee
      type: object
    RolloverResult:
      properties:
        academicYear:
          example: 2027-28
          type: string
        graduatedCount:
          example: 198
          type: integer
        heldBackCount:
          example: 6
          type: integer
        promotedCount:
          example: 396
          type: integer
        sections:
          description: Active students after the rollover.
          items:
            $ref: '#/components/schemas/RolloverSectionCount'
          type: array
        unchangedCount:
          description: Students whose section stays, or who were admitted or placed for the new year.
          example: 0
          type: integer
      required:
        - academicYear
        - promotedCount
        - graduatedCount
        - heldBackCount
        - unchangedCount
        - sections
      type: object
    RolloverSection:
      additionalProperties: false
      properties:
        fee:
          description: The section's fee in the new year.
          example: 63000
          format: decimal
          maximum: 9999999999
          minimum: 0
          type: number
        nextSectionId:
          description: Required for `promote`.
          format: uuid
          type: string
        outcome:
          $ref: '#/components/schemas/RolloverOutcome'
        sectionId:
          $ref: '#/components/schemas/Id'
      required:
        - sectionId
        - outcome
      type: object
    RolloverSectionCount:
      properties:
        id:
          $ref: '#/components/schemas/Id'
        label:
          example: B.Sc Physics 2 A
          type: string
        studentCount:
          example: 46
          type: integer
      required:
        - id
        - label
        - studentCount
      type: object
    Roster:
      properties:
        canMark:
          description: Whether the caller may mark this section.
          example: true
          type: boolean
        items:
          items:
            $ref: '#/components/schemas/RosterStudent'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        periods:
          items:
            $ref: '#/components/schemas/RosterPeriod'
          type: array
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
      required:
        - sectionLabel
        - canMark
        - periods
        - items
        - nextCursor
      type: object
    RosterPeriod:
      properties:
        period:
          $ref: '#/components/schemas/AttendancePeriod'
        subject:
          example: Quantum Mechanics
          type: string
      required:
        - period
        - subject
      type: object
    RosterStudent:
      properties:
        admissionNo:
          example: 2025-0118
          type: string
        id:
          $ref: '#/components/schemas/Id'
        name:
          example: Aarav Shah
          type: string
      required:
        - id
        - name
        - admissionNo
      type: object
    Section:
      properties:
        course:
          example: B.Sc Physics
          type: string
        departmentId:
          $ref: '#/components/schemas/Id'
        departmentName:
          example: Physics
          type: string
        facultyIds:
          items:
            $ref: '#/components/schemas/Id'
          type: array
        id:
          $ref: '#/components/schemas/Id'
        label:
          example: B.Sc Physics 2 A
          type: string
        name:
          example: A
          type: string
        studentCount:
          description: Active students.
          example: 48
          type: integer
        version:
          $ref: '#/components/schemas/Version'
        year:
          example: 2
          type: integer
      required:
        - id
        - departmentId
        - departmentName
        - course
        - year
        - name
        - label
        - facultyIds
        - studentCount
        - version
      type: object
    SectionEdit:
      additionalProperties: false
      properties:
        course:
          example: B.Sc Physics
          maxLength: 120
          pattern: '[^\p{Z}\p{C}]'
          type: string
        departmentId:
          $ref: '#/components/schemas/Id'
        facultyIds:
          items:
            $ref: '#/components/schemas/Id'
          maxItems: 100
          type: array
          uniqueItems: true
        name:
          example: A
          maxLength: 40
          pattern: '[^\p{Z}\p{C}]'
          type: string
        version:
          $ref: '#/components/schemas/Version'
        year:
          example: 2
          maximum: 5
          minimum: 1
          type: integer
      type: object
    SectionFee:
      properties:
        amount:
          description: Null until a fee is set.
          example: 60000
          format: decimal
          nullable: true
          type: number
        course:
          example: B.Sc Physics
          type: string
        label:
          example: B.Sc Physics 2 A
          type: string
        name:
          example: A
          type: string
        sectionId:
          $ref: '#/components/schemas/Id'
        version:
          $ref: '#/components/schemas/Version'
        year:
          example: 2
          type: integer
      required:
        - sectionId
        - course
        - year
        - name
        - label
        - amount
        - version
      type: object
    SectionFeeEdit:
      additionalProperties: false
      properties:
        academicYear:
          description: The default is the current year.
          example: 2026-27
          maxLength: 120
          type: string
        amount:
          example: 60000
          format: decimal
          maximum: 9.9999999999e+08
          minimum: 0
          type: number
        version:
          $ref: '#/components/schemas/Version'
      required:
        - amount
      type: object
    SectionFeeList:
      properties:
        academicYear:
          example: 2026-27
          type: string
        academicYears:
          description: All years of the institution, latest first.
          items:
            example: 2026-27
            type: string
          type: array
        items:
          items:
            $ref: '#/components/schemas/SectionFee'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        unsetCount:
          description: The sections of all pages that have no fee.
          example: 0
          type: integer
      required:
        - academicYear
        - academicYears
        - items
        - nextCursor
        - unsetCount
      type: object
    SectionList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Section'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        totalCount:
          description: The matching sections of all pages.
          example: 1
          type: integer
      required:
        - items
        - nextCursor
        - totalCount
      type: object
    SectionMembership:
      properties:
        fromDate:
          $ref: '#/components/schemas/CalendarDate'
        sectionId:
          $ref: '#/components/schemas/Id'
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        untilDate:
          description: The first date outside the section.
          example: null
          format: date
          nullable: true
          type: string
      required:
        - sectionId
        - sectionLabel
        - fromDate
        - untilDate
      type: object
    SectionMembershipList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/SectionMembership'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    SectionResult:
      properties:
        sectionId:
          $ref: '#/components/schemas/Id'
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        subjects:
          description: Lowest percentage first.
          items:
            $ref: '#/components/schemas/SubjectResult'
          type: array
        summary:
          $ref: '#/components/schemas/ResultSummary'
      required:
        - sectionId
        - sectionLabel
        - summary
        - subjects
      type: object
    SectionTimetable:
      properties:
        slots:
          items:
            $ref: '#/components/schemas/TimetableSlot'
          type: array
        version:
          $ref: '#/components/schemas/Version'
      required:
        - slots
        - version
      type: object
    SectionTimetableEdit:
      additionalProperties: false
      properties:
        slots:
          items:
            $ref: '#/components/schemas/TimetableSlotEdit'
          maxItems: 56
          type: array
        version:
          $ref: '#/components/schemas/Version'
      required:
        - slots
      type: object
    SignInResult:
      description: '`staff` is absent until the account has set up its institution.'
      properties:
        accountId:
          $ref: '#/components/schemas/Id'
        staff:
          $ref: '#/components/schemas/Staff'
        token:
          example: header.payload.signature
          type: string
      required:
        - token
        - accountId
      type: object
    SignUpConfirmation:
      additionalProperties: false
      properties:
        code:
          example: "482913"
          maxLength: 6
          pattern: ^[0-9]{6}$
          type: string
        deviceName:
          $ref: '#/components/schemas/DeviceName'
        email:
          $ref: '#/components/schemas/Email'
        name:
          $ref: '#/components/schemas/Name'
        password:
          $ref: '#/components/schemas/NewPassword'
      required:
        - email
        - code
        - name
        - password
      type: object
    Staff:
      properties:
        active:
          example: true
          type: boolean
        createdAt:
          $ref: '#/components/schemas/Instant'
        departmentId:
          format: uuid
          nullable: true
          type: string
        departmentName:
          example: Physics
          nullable: true
          type: string
        email:
          $ref: '#/components/schemas/Email'
        id:
          $ref: '#/components/schemas/Id'
        institutionId:
          $ref: '#/components/schemas/Id'
        invitationPending:
          example: false
          type: boolean
        leaveBalance:
          description: Days left this calendar year. Sent to the member and to HR and Management.
          example: 12
          format: double
          type: number
        name:
          $ref: '#/components/schemas/Name'
        phone:
          $ref: '#/components/schemas/OptionalPhone'
        role:
          $ref: '#/components/schemas/Role'
        twoStepEnabled:
          description: Sent to the member and to HR and Management.
          example: false
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
      required:
        - id
        - institutionId
        - name
        - email
        - phone
        - role
        - departmentId
        - departmentName
        - active
        - invitationPending
        - version
        - createdAt
      type: object
    StaffEdit:
      additionalProperties: false
      properties:
        active:
          example: true
          type: boolean
        departmentId:
          description: Null removes the member from their department.
          format: uuid
          nullable: true
          type: string
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
        email:
          $ref: '#/components/schemas/Email'
        name:
          $ref: '#/components/schemas/Name'
        phone:
          $ref: '#/components/schemas/OptionalPhone'
        role:
          $ref: '#/components/schemas/Role'
        version:
          $ref: '#/components/schemas/Version'
      type: object
    StaffList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Staff'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    StaffReport:
      properties:
        items:
          items:
            $ref: '#/components/schemas/StaffReportRow'
          type: array
      required:
        - items
      type: object
    StaffReportRow:
      properties:
        departmentName:
          example: Physics
          nullable: true
          type: string
        doneTaskCount:
          description: Tasks completed in the range.
          example: 3
          type: integer
        hours:
          example: 146.5
          format: double
          type: number
        leaveDays:
          description: Approved leave that falls in the range.
          example: 1.5
          format: double
          type: number
        overdueTaskCount:
          description: Tasks due in the range that are overdue today.
          example: 1
          type: integer
        role:
          $ref: '#/components/schemas/Role'
        staffId:
          $ref: '#/components/schemas/Id'
        staffName:
          example: Nikhil Das
          type: string
        worksheetCount:
          example: 20
          type: integer
      required:
        - staffId
        - staffName
        - role
        - departmentName
        - worksheetCount
        - hours
        - doneTaskCount
        - overdueTaskCount
        - leaveDays
      type: object
    StaffTimetable:
      properties:
        slots:
          items:
            $ref: '#/components/schemas/TimetableSlot'
          type: array
      required:
        - slots
      type: object
    Student:
      properties:
        address:
          $ref: '#/components/schemas/StudentAddress'
        admissionDate:
          $ref: '#/components/schemas/CalendarDate'
        admissionNo:
          example: 2025-0142
          type: string
        course:
          example: B.Sc Physics
          type: string
        departmentId:
          $ref: '#/components/schemas/Id'
        departmentName:
          example: Physics
          type: string
        dob:
          example: "2007-03-14"
          format: date
          nullable: true
          type: string
        email:
          $ref: '#/components/schemas/OptionalEmail'
        enquiryId:
          example: null
          format: uuid
          nullable: true
          type: string
        erasedAt:
          example: null
          format: date-time
          nullable: true
          type: string
        gender:
          $ref: '#/components/schemas/StudentGender'
        guardianName:
          $ref: '#/components/schemas/GuardianName'
        guardianPhone:
          $ref: '#/components/schemas/OptionalPhone'
        id:
          $ref: '#/components/schemas/Id'
        institutionId:
          $ref: '#/components/schemas/Id'
        leftOn:
          description: A former student's first date on no roster.
          example: null
          format: date
          nullable: true
          type: string
        name:
          example: Diya Menon
          type: string
        phone:
          $ref: '#/components/schemas/OptionalPhone'
        sectionId:
          $ref: '#/components/schemas/Id'
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        sectionName:
          example: A
          type: string
        status:
          $ref: '#/components/schemas/StudentStatus'
        version:
          $ref: '#/components/schemas/Version'
        year:
          example: 2
          type: integer
      required:
        - id
        - institutionId
        - admissionNo
        - name
        - dob
        - gender
        - phone
        - email
        - address
        - guardianName
        - guardianPhone
        - sectionId
        - sectionLabel
        - sectionName
        - course
        - year
        - departmentId
        - departmentName
        - admissionDate
        - status
        - leftOn
        - enquiryId
        - erasedAt
        - version
      type: object
    StudentAddress:
      example: 12 Lake View Road, Pune
      maxLength: 500
      type: string
    StudentAttendanceEntry:
      properties:
        date:
          $ref: '#/components/schemas/CalendarDate'
        period:
          example: 2
          type: integer
        sectionId:
          $ref: '#/components/schemas/Id'
        status:
          $ref: '#/components/schemas/AttendanceStatus'
        subject:
          example: Optics
          type: string
      required:
        - sectionId
        - date
        - period
        - subject
        - status
      type: object
    StudentAttendanceEntryList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/StudentAttendanceEntry'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    StudentAttendancePage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/StudentAttendanceRow'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        totalCount:
          description: The row count of all pages.
          example: 1
          type: integer
      required:
        - items
        - nextCursor
        - totalCount
      type: object
    StudentAttendanceRow:
      properties:
        admissionNo:
          example: 2025-0142
          type: string
        attendedCount:
          description: Entries that are present or late.
          example: 150
          type: integer
        classesNeeded:
          description: Consecutive classes to attend to reach the target. 0 unless below it; null when it cannot be reached.
          example: 30
          nullable: true
          type: integer
        contactPhone:
          description: The phone of the guardian, or else of the student; empty with neither.
          example: "9000000201"
          type: string
        entryCount:
          example: 210
          type: integer
        isBelowTarget:
          example: true
          type: boolean
        name:
          example: Diya Menon
          type: string
        percentage:
          $ref: '#/components/schemas/Percentage'
        sectionLabel:
          description: The sections in which the entries were marked.
          example: B.Sc Physics 2 A
          type: string
        studentId:
          $ref: '#/components/schemas/Id'
      required:
        - studentId
        - name
        - admissionNo
        - sectionLabel
        - contactPhone
        - entryCount
        - attendedCount
        - percentage
        - isBelowTarget
        - classesNeeded
      type: object
    StudentAttendanceSummary:
      properties:
        attendedCount:
          description: Entries that are present or late.
          example: 150
          type: integer
        classesNeeded:
          description: Consecutive classes to attend to reach the target. 0 unless below it; null when it cannot be reached.
          example: 30
          nullable: true
          type: integer
        entryCount:
          example: 210
          type: integer
        isBelowTarget:
          example: true
          type: boolean
        percentage:
          $ref: '#/components/schemas/Percentage'
        subjects:
          description: Lowest first.
          items:
            $ref: '#/components/schemas/AttendanceGroup'
          type: array
      required:
        - entryCount
        - attendedCount
        - percentage
        - isBelowTarget
        - classesNeeded
        - subjects
      type: object
    StudentCount:
      properties:
        activeCount:
          example: 48
          type: integer
      required:
        - activeCount
      type: object
    StudentEdit:
      additionalProperties: false
      properties:
        address:
          $ref: '#/components/schemas/StudentAddress'
        admissionDate:
          $ref: '#/components/schemas/CalendarDate'
        dob:
          example: "2007-03-14"
          format: date
          type: string
        email:
          $ref: '#/components/schemas/OptionalEmail'
        gender:
          $ref: '#/components/schemas/StudentGender'
        guardianName:
          $ref: '#/components/schemas/GuardianName'
        guardianPhone:
          $ref: '#/components/schemas/OptionalPhone'
        name:
          $ref: '#/components/schemas/Name'
        phone:
          $ref: '#/components/schemas/OptionalPhone'
        version:
          $ref: '#/components/schemas/Version'
      type: object
    StudentFees:
      properties:
        accounts:
          description: Latest year first.
          items:
            $ref: '#/components/schemas/FeeAccount'
          minItems: 1
          type: array
        admissionNo:
          example: 2025-0142
          type: string
        items:
          items:
            $ref: '#/components/schemas/FeeCollection'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        studentId:
          $ref: '#/components/schemas/Id'
        studentName:
          example: Diya Menon
          type: string
      required:
        - studentId
        - studentName
        - admissionNo
        - accounts
        - items
        - nextCursor
      type: object
    StudentGender:
      description: female, male, other, the student's own term, or empty.
      example: female
      maxLength: 40
      type: string
    StudentList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/StudentSummary'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    StudentMarks:
      properties:
        exams:
          description: Oldest first, in the order in which the institution first entered them.
          items:
            $ref: '#/components/schemas/ExamTotal'
          type: array
        items:
          description: By subject.
          items:
            $ref: '#/components/schemas/MarkRecord'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - exams
        - nextCursor
      type: object
    StudentRecordList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Student'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    StudentStatus:
      enum:
        - active
        - withdrawn
        - graduated
      example: active
      type: string
    StudentStatusChange:
      additionalProperties: false
      description: '`date` is the first date with the new status. A readmission without `sectionId` returns to the last section.'
      properties:
        date:
          $ref: '#/components/schemas/CalendarDate'
        reason:
          $ref: '#/components/schemas/Note'
        sectionId:
          $ref: '#/components/schemas/Id'
        status:
          $ref: '#/components/schemas/StudentStatus'
      required:
        - status
        - date
      type: object
    StudentSummary:
      properties:
        admissionNo:
          example: 2025-0142
          type: string
        attendancePercentage:
          $ref: '#/components/schemas/Percentage'
        id:
          $ref: '#/components/schemas/Id'
        name:
          example: Diya Menon
          type: string
        sectionId:
          $ref: '#/components/schemas/Id'
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        status:
          $ref: '#/components/schemas/StudentStatus'
      required:
        - id
        - admissionNo
        - name
        - sectionId
        - sectionLabel
        - status
        - attendancePercentage
      type: object
    StudentTransfer:
      additionalProperties: false
      properties:
        date:
          $ref: '#/components/schemas/CalendarDate'
        sectionId:
          $ref: '#/components/schemas/Id'
      required:
        - sectionId
        - date
      type: object
    SubjectResult:
      properties:
        subject:
          $ref: '#/components/schemas/MarkSubject'
        summary:
          $ref: '#/components/schemas/ResultSummary'
      required:
        - subject
        - summary
      type: object
    Task:
      properties:
        assigneeActive:
          example: true
          type: boolean
        assigneeId:
          $ref: '#/components/schemas/Id'
        assigneeName:
          example: Nikhil Das
          type: string
        assignerActive:
          example: true
          type: boolean
        assignerId:
          $ref: '#/components/schemas/Id'
        assignerName:
          example: Asha Rao
          type: string
        createdAt:
          $ref: '#/components/schemas/Instant'
        description:
          $ref: '#/components/schemas/Note'
        dueDate:
          $ref: '#/components/schemas/CalendarDate'
        id:
          $ref: '#/components/schemas/Id'
        overdue:
          description: Unfinished and due before today.
          example: false
          type: boolean
        priority:
          $ref: '#/components/schemas/TaskPriority'
        progress:
          $ref: '#/components/schemas/TaskProgress'
        status:
          $ref: '#/components/schemas/TaskStatus'
        title:
          $ref: '#/components/schemas/TaskTitle'
        updatedAt:
          $ref: '#/components/schemas/Instant'
        version:
          $ref: '#/components/schemas/Version'
      required:
        - id
        - title
        - description
        - assigneeId
        - assigneeName
        - assigneeActive
        - assignerId
        - assignerName
        - assignerActive
        - dueDate
        - priority
        - status
        - progress
        - overdue
        - version
        - createdAt
        - updatedAt
      type: object
    TaskCounts:
      description: Counts of unfinished tasks. They follow assigneeId and assignerId and ignore the other filters.
      properties:
        due:
          example: 2
          type: integer
        inProgress:
          example: 3
          type: integer
        open:
          example: 1
          type: integer
        overdue:
          example: 1
          type: integer
      required:
        - open
        - inProgress
        - due
        - overdue
      type: object
    TaskEdit:
      additionalProperties: false
      properties:
        assigneeId:
          $ref: '#/components/schemas/Id'
        description:
          $ref: '#/components/schemas/Note'
        dueDate:
          $ref: '#/components/schemas/CalendarDate'
        note:
          $ref: '#/components/schemas/Note'
        priority:
          $ref: '#/components/schemas/TaskPriority'
        progress:
          $ref: '#/components/schemas/TaskProgress'
        status:
          $ref: '#/components/schemas/TaskStatus'
        title:
          $ref: '#/components/schemas/TaskTitle'
        version:
          $ref: '#/components/schemas/Version'
      type: object
    TaskEvent:
      description: A change, with the task's assignee and progress after it.
      properties:
        actorName:
          example: Nikhil Das
          type: string
        assigneeName:
          example: Nikhil Das
          type: string
        createdAt:
          $ref: '#/components/schemas/Instant'
        id:
          example: 1
          type: integer
        kind:
          $ref: '#/components/schemas/TaskEventKind'
        note:
          $ref: '#/components/schemas/Note'
        progress:
          $ref: '#/components/schemas/TaskProgress'
      required:
        - id
        - kind
        - actorName
        - assigneeName
        - progress
        - note
        - createdAt
      type: object
    TaskEventKind:
      enum:
        - assigned
        - edited
        - reassigned
        - taken_over
        - progressed
        - cancelled
        - commented
      example: progressed
      type: string
    TaskEventList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/TaskEvent'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    TaskList:
      properties:
        counts:
          $ref: '#/components/schemas/TaskCounts'
        items:
          items:
            $ref: '#/components/schemas/Task'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
        - counts
      type: object
    TaskPriority:
      enum:
        - low
        - normal
        - high
      example: normal
      type: string
    TaskProgress:
      example: 60
      maximum: 100
      minimum: 0
      type: integer
    TaskReassignment:
      additionalProperties: false
      properties:
        assigneeId:
          $ref: '#/components/schemas/Id'
      required:
        - assigneeId
      type: object
    TaskReassignmentResult:
      properties:
        taskCount:
          example: 2
          type: integer
      required:
        - taskCount
      type: object
    TaskStatus:
      enum:
        - open
        - in_progress
        - done
        - cancelled
      example: in_progress
      type: string
    TaskTitle:
      example: Exam seating plan
      maxLength: 200
      pattern: '[^\p{Z}\p{C}]'
      type: string
    TimeZoneName:
      description: An IANA time zone.
      example: Asia/Kolkata
      maxLength: 64
      pattern: ^[A-Za-z0-9_+-]+(/[A-Za-z0-9_+-]+)*$
      type: string
    TimetablePeriod:
      example: 2
      maximum: 8
      minimum: 1
      type: integer
    TimetableSlot:
      properties:
        facultyCanTeach:
          description: False once the member is deactivated or has the HR role.
          example: true
          type: boolean
        facultyId:
          $ref: '#/components/schemas/Id'
        facultyName:
          example: Nikhil Das
          type: string
        period:
          $ref: '#/components/schemas/TimetablePeriod'
        sectionId:
          $ref: '#/components/schemas/Id'
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        subject:
          example: Optics
          type: string
        weekday:
          $ref: '#/components/schemas/TimetableWeekday'
      required:
        - sectionId
        - sectionLabel
        - weekday
        - period
        - subject
        - facultyId
        - facultyName
        - facultyCanTeach
      type: object
    TimetableSlotEdit:
      additionalProperties: false
      properties:
        facultyId:
          $ref: '#/components/schemas/Id'
        period:
          $ref: '#/components/schemas/TimetablePeriod'
        subject:
          example: Optics
          maxLength: 120
          pattern: '[^\p{Z}\p{C}]'
          type: string
        weekday:
          $ref: '#/components/schemas/TimetableWeekday'
      required:
        - weekday
        - period
        - subject
        - facultyId
      type: object
    TimetableWeekday:
      description: 1 is Monday.
      example: 1
      maximum: 7
      minimum: 1
      type: integer
    Topic:
      description: A group of records. Operation tags, change events and audit entries all name topics.
      enum:
        - institution
        - sections
        - staff
        - timetable
        - students
        - attendance
        - enquiries
        - fees
        - marks
        - tasks
        - worksheets
        - leave
        - notifications
      example: students
      type: string
    TwoStepCode:
      description: |
        The 6 digits from the authenticator app, or a recovery code. Only an account with two-step sign-in needs it.
        Refused with `two_step_code_required`, `wrong_two_step_code` (400), `too_many_attempts` (429), or with
        `authenticator_unreadable` (409) when JWT_SECRET was changed without PREVIOUS_JWT_SECRET.
      example: "482913"
      maxLength: 64
      type: string
    TwoStepPolicy:
      additionalProperties: false
      properties:
        code:
          $ref: '#/components/schemas/TwoStepCode'
        isRequired:
          example: true
          type: boolean
        password:
          $ref: '#/components/schemas/CurrentPassword'
      required:
        - isRequired
        - password
      type: object
    TwoStepStatus:
      properties:
        isEnabled:
          example: false
          type: boolean
        isRequired:
          description: Whether the institution requires it of every member.
          example: false
          type: boolean
        recoveryCodeCount:
          description: The unused codes.
          example: 0
          type: integer
      required:
        - isEnabled
        - isRequired
        - recoveryCodeCount
      type: object
    UnmarkedClass:
      properties:
        date:
          $ref: '#/components/schemas/CalendarDate'
        facultyName:
          example: Nikhil Das
          type: string
        period:
          example: 2
          type: integer
        sectionId:
          $ref: '#/components/schemas/Id'
        sectionLabel:
          example: B.Sc Physics 2 A
          type: string
        subject:
          example: Optics
          type: string
      required:
        - sectionId
        - sectionLabel
        - date
        - period
        - subject
        - facultyName
      type: object
    UnmarkedClassPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/UnmarkedClass'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
        totalCount:
          description: The row count of all pages.
          example: 1
          type: integer
      required:
        - items
        - nextCursor
        - totalCount
      type: object
    Version:
      example: 1
      maximum: 2147483647
      minimum: 1
      type: integer
    WeakSubject:
      properties:
        result:
          $ref: '#/components/schemas/SubjectResult'
        section:
          $ref: '#/components/schemas/SectionResult'
      required:
        - result
        - section
      type: object
    Worksheet:
      properties:
        date:
          $ref: '#/components/schemas/CalendarDate'
        entries:
          items:
            $ref: '#/components/schemas/WorksheetEntry'
          type: array
        id:
          $ref: '#/components/schemas/Id'
        staffId:
          $ref: '#/components/schemas/Id'
        staffName:
          example: Nikhil Das
          type: string
        submitted:
          description: Always true; drafts stay on the phone.
          example: true
          type: boolean
        submittedAt:
          $ref: '#/components/schemas/Instant'
        totalHours:
          example: 1.5
          format: double
          type: number
      required:
        - id
        - staffId
        - staffName
        - date
        - submitted
        - totalHours
        - entries
        - submittedAt
      type: object
    WorksheetActivity:
      example: Graded the optics assignments
      maxLength: 500
      pattern: '[^\p{Z}\p{C}]'
      type: string
    WorksheetEntry:
      properties:
        activity:
          $ref: '#/components/schemas/WorksheetActivity'
        hours:
          $ref: '#/components/schemas/WorksheetEntryHours'
        taskId:
          format: uuid
          nullable: true
          type: string
        taskTitle:
          example: Exam seating plan
          nullable: true
          type: string
      required:
        - activity
        - hours
        - taskId
        - taskTitle
      type: object
    WorksheetEntryHours:
      description: At most two decimals.
      example: 1.5
      format: decimal
      maximum: 12
      minimum: 0.25
      type: number
    WorksheetList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Worksheet'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    WorksheetStatus:
      enum:
        - submitted
        - missing
        - on_leave
        - day_off
      example: submitted
      type: string
    WorksheetStatusList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/MemberWorksheetStatus'
          type: array
      required:
        - items
      type: object
  securitySchemes:
    bearerToken:
      bearerFormat: JWT
      scheme: bearer
      type: http
info:
  description: |
    `x-roles` lists who may call an operation: a staff role, `account` (signed in, no institution
    yet) or `public`. An operation's tags are the topics that it reads or changes.
    `x-pinned` marks a read whose response the app never evicts from its offline cache.
    `x-replaces-token` marks a write whose response has the `token` that the session uses from then on.
    A create accepts a client-made `id`; repeating it returns the same resource with 200.
    An edit that carries an outdated `version` is refused with 409.
    The pattern `[^\p{Z}\p{C}]` requires a visible character: no Unicode space, control or format character.
    An id of another institution is treated as unknown: 404 on a read, 403 on a write.
  title: Rostra API
  version: 1.1.0
openapi: 3.0.3
paths:
  /attendance-corrections:
    get:
      operationId: listAttendanceCorrections
      parameters:
        - description: True selects pending requests and false decided ones.
          in: query
          name: pending
          schema:
            type: boolean
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceCorrectionList'
          description: The requests, newest first.
        default:
          $ref: '#/components/responses/Problem'
      summary: List correction requests; Faculty get their own
      tags:
        - attendance
      x-roles:
        - admin
        - faculty
        - management
  /attendance-corrections/{id}/decision:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      description: Repeating a decision changes nothing. The opposite one is refused with `correction_decided`. Applying over an entry that was edited after the request is refused with `correction_outdated`.
      operationId: decideAttendanceCorrection
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AttendanceCorrectionDecision'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceCorrection'
          description: Decided.
        default:
          $ref: '#/components/responses/Problem'
      summary: Apply or decline a correction request
      tags:
        - attendance
      x-roles:
        - admin
  /attendance-sessions:
    get:
      operationId: listMarkedSessions
      parameters:
        - $ref: '#/components/parameters/AttendanceDate'
        - in: query
          name: markedBy
          schema:
            default: me
            enum:
              - me
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarkedSessionList'
          description: The classes by period.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the classes that the caller marked on a date
      tags:
        - attendance
        - timetable
      x-roles:
        - admin
        - faculty
        - management
    post:
      description: |
        Refused with `future_date`, `section_not_assigned`, `session_exists`, which adds
        `existingSessionId`, or `student_not_on_roster`, which adds `studentIds`.
        A student on the roster whom `entries` omits gets no entry.
      operationId: createAttendanceSession
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAttendanceSession'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceSession'
          description: Already created with this id.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceSession'
          description: Created.
        default:
          $ref: '#/components/responses/Problem'
      summary: Submit a class's attendance
      tags:
        - attendance
      x-roles:
        - admin
        - faculty
        - management
  /attendance-sessions/{id}:
    get:
      operationId: getAttendanceSession
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceSession'
          description: The session.
        default:
          $ref: '#/components/responses/Problem'
      summary: Get an attendance session with its entries
      tags:
        - attendance
      x-roles:
        - admin
        - faculty
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      description: |
        Repeating an `editId` changes nothing. After the session's date only an Admin may edit;
        others are refused with `session_locked`.
      operationId: updateAttendanceSession
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AttendanceSessionEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceSession'
          description: The session after the edit.
        default:
          $ref: '#/components/responses/Problem'
      summary: Change the listed entries of an attendance session
      tags:
        - attendance
      x-roles:
        - admin
        - faculty
        - management
  /attendance-sessions/{id}/corrections:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      description: Refused with `session_not_locked` or, when no entry differs from the session's, `no_changes`.
      operationId: createAttendanceCorrection
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAttendanceCorrection'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceCorrection'
          description: Already created with this id.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceCorrection'
          description: Created.
        default:
          $ref: '#/components/responses/Problem'
      summary: Ask an Admin to change a locked attendance session
      tags:
        - attendance
      x-roles:
        - faculty
        - management
  /attendance-sessions/{id}/edits:
    get:
      operationId: listAttendanceEdits
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceEditList'
          description: The edits, newest first.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the edits of an attendance session
      tags:
        - attendance
      x-roles:
        - admin
        - faculty
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
  /attendance/absentees:
    get:
      operationId: listAbsentees
      parameters:
        - $ref: '#/components/parameters/AttendanceDate'
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AbsenteeList'
          description: The absentees, most periods missed first.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the students who missed a class on one date
      tags:
        - attendance
        - students
      x-roles:
        - admin
        - management
  /attendance/board:
    get:
      operationId: getAttendanceBoard
      parameters:
        - $ref: '#/components/parameters/AttendanceDate'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceBoard'
          description: The board.
        default:
          $ref: '#/components/responses/Problem'
      summary: Get the state of every section and period on one date
      tags:
        - attendance
        - timetable
        - sections
      x-roles:
        - admin
        - management
  /attendance/classes:
    get:
      operationId: listAttendanceClasses
      parameters:
        - $ref: '#/components/parameters/AttendanceDate'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceClassList'
          description: The classes by period.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the caller's classes of one date, marked or not
      tags:
        - attendance
        - timetable
        - sections
        - students
      x-roles:
        - admin
        - faculty
        - management
  /attendance/prefetch:
    get:
      operationId: getAttendancePrefetch
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendancePrefetch'
          description: Period times, holidays, timetables and dated rosters.
        default:
          $ref: '#/components/responses/Problem'
      summary: Get all that the caller needs to mark their sections offline
      tags:
        - timetable
        - sections
        - students
      x-pinned: true
      x-roles:
        - admin
        - faculty
        - management
  /audit-entries:
    get:
      description: Lists only the topics that the caller's role may read in full.
      operationId: listAuditEntries
      parameters:
        - in: query
          name: topic
          schema:
            $ref: '#/components/schemas/Topic'
        - in: query
          name: actorId
          schema:
            $ref: '#/components/schemas/Id'
        - in: query
          name: studentId
          schema:
            $ref: '#/components/schemas/Id'
        - in: query
          name: from
          schema:
            $ref: '#/components/schemas/CalendarDate'
        - in: query
          name: to
          schema:
            $ref: '#/components/schemas/CalendarDate'
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuditEntryList'
          description: A page of entries.
        default:
          $ref: '#/components/responses/Problem'
      summary: List changes, newest first
      tags:
        - institution
        - sections
        - staff
        - timetable
        - students
        - attendance
        - enquiries
        - fees
        - marks
        - tasks
        - worksheets
        - leave
      x-roles:
        - admin
        - management
  /auth/change-password:
    post:
      description: Refused with `wrong_password` (400) or `too_many_attempts` (429).
      operationId: changePassword
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChange'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReplacementToken'
          description: Changed.
        default:
          $ref: '#/components/responses/Problem'
      summary: Change the caller's password and end their other sessions
      tags:
        - staff
      x-replaces-token: true
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /auth/forgot:
    post:
      description: Answers alike whether or not the email has an account. Refused with `too_many_attempts` (429).
      operationId: forgotPassword
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MailRequest'
        required: true
      responses:
        "202":
          description: A link is on its way, if the email has an account.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      summary: Mail a password reset link
      x-roles:
        - public
  /auth/sessions:
    get:
      operationId: listSignIns
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActiveSignInList'
          description: The sessions.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the caller's sessions
      tags:
        - staff
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /auth/sessions/{id}/sign-out:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      description: Refused with `wrong_password` (400) or `too_many_attempts` (429).
      operationId: signOutDevice
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordConfirmation'
        required: true
      responses:
        "204":
          description: Signed out.
        default:
          $ref: '#/components/responses/Problem'
      summary: End one of the caller's sessions
      tags:
        - staff
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /auth/set-password:
    post:
      description: A reset ends the account's sessions. Refused with `link_expired` (400) or `email_in_use` (409).
      operationId: setPassword
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkPassword'
        required: true
      responses:
        "204":
          description: The password is set.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      summary: Set a password with the token of an invitation or reset link
      x-roles:
        - public
  /auth/sign-in:
    post:
      description: |
        Refused with `invalid_credentials` (401), `account_disabled` (403) or `too_many_attempts` (429), which adds `retryAfterSeconds`.
        The correct password of an account with two-step sign-in is refused with `two_step_code_required` (401) until `code` is sent too.
      operationId: signIn
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: Signed in.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      summary: Exchange an email and password for a session token
      x-roles:
        - public
  /auth/sign-out:
    post:
      operationId: signOut
      responses:
        "204":
          description: Signed out.
        default:
          $ref: '#/components/responses/Problem'
      summary: End the caller's session
      x-before-two-step-setup: true
      x-roles:
        - account
        - admin
        - faculty
        - hr
        - management
  /auth/sign-out-others:
    post:
      description: Refused with `wrong_password` (400) or `too_many_attempts` (429).
      operationId: signOutOtherDevices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordConfirmation'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReplacementToken'
          description: Signed out.
        default:
          $ref: '#/components/responses/Problem'
      summary: End each of the caller's sessions except this one
      tags:
        - staff
      x-replaces-token: true
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /auth/sign-up:
    post:
      description: Answers alike whether or not the email has an account. Refused with `sign_up_closed` (403) or `too_many_attempts` (429).
      operationId: signUp
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MailRequest'
        required: true
      responses:
        "202":
          description: A message is on its way.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      summary: Mail a sign-up code
      x-roles:
        - public
  /auth/sign-up/confirm:
    post:
      description: A code lasts 15 minutes and 5 attempts. Refused with `wrong_code` or `code_expired`.
      operationId: confirmSignUp
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpConfirmation'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: Signed in.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      summary: Create an account with a mailed code
      x-roles:
        - public
  /auth/two-step:
    get:
      operationId: getTwoStepStatus
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TwoStepStatus'
          description: The state.
        default:
          $ref: '#/components/responses/Problem'
      summary: Get the state of the caller's two-step sign-in
      tags:
        - staff
        - institution
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /auth/two-step/confirm:
    post:
      description: |
        Refused with `wrong_two_step_code` (400) or `two_step_setup_expired` (409). It has no tags, because a
        refetch of `/me` would close the app's required setup before the recovery codes are saved.
      operationId: confirmTwoStepSetup
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AuthenticatorConfirmation'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConfirmedSetup'
          description: Turned on.
        default:
          $ref: '#/components/responses/Problem'
      summary: Turn two-step sign-in on with a code of the new key, and end the caller's other sessions
      x-before-two-step-setup: true
      x-replaces-token: true
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /auth/two-step/recovery-codes:
    post:
      description: Refused with `two_step_off` (409).
      operationId: replaceRecoveryCodes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Reauthentication'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecoveryCodes'
          description: Replaced.
        default:
          $ref: '#/components/responses/Problem'
      summary: Replace the caller's recovery codes
      tags:
        - staff
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /auth/two-step/setup:
    post:
      description: The key has no effect until this session confirms it, within 15 minutes. An earlier authenticator works until then.
      operationId: startTwoStepSetup
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Reauthentication'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthenticatorKey'
          description: The key.
        default:
          $ref: '#/components/responses/Problem'
      summary: Create a key for an authenticator app
      x-before-two-step-setup: true
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /auth/two-step/turn-off:
    post:
      description: Refused with `two_step_off` (409), or with `two_step_mandatory` (403) while the institution requires it.
      operationId: turnOffTwoStep
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Reauthentication'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReplacementToken'
          description: Turned off.
        default:
          $ref: '#/components/responses/Problem'
      summary: Turn two-step sign-in off, and end the caller's other sessions
      tags:
        - staff
      x-replaces-token: true
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /courses:
    get:
      description: A course is listed once for each department that has a section of it.
      operationId: listCourses
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CourseList'
          description: The courses.
        default:
          $ref: '#/components/responses/Problem'
      summary: List all courses that have a section, by name
      tags:
        - sections
        - institution
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /dashboard:
    get:
      description: A part that the caller's role may not read is absent.
      operationId: getDashboard
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: The Dashboard.
        default:
          $ref: '#/components/responses/Problem'
      summary: Get every figure of the caller's Dashboard
      tags:
        - institution
        - sections
        - staff
        - timetable
        - students
        - attendance
        - enquiries
        - fees
        - tasks
        - worksheets
        - leave
        - notifications
      x-pinned: true
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /day-book:
    get:
      operationId: getDayBook
      parameters:
        - in: query
          name: date
          required: true
          schema:
            $ref: '#/components/schemas/CalendarDate'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DayBook'
          description: The totals.
        default:
          $ref: '#/components/responses/Problem'
      summary: Total the receipts of one date by mode and by collector
      tags:
        - fees
      x-roles:
        - admin
        - management
  /departments:
    get:
      operationId: listDepartments
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DepartmentList'
          description: The departments.
        default:
          $ref: '#/components/responses/Problem'
      summary: List all departments by name
      tags:
        - institution
        - sections
        - staff
      x-roles:
        - admin
        - faculty
        - hr
        - management
    post:
      operationId: createDepartment
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDepartment'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Department'
          description: Already created with this id.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Department'
          description: Created.
        default:
          $ref: '#/components/responses/Problem'
      summary: Add a department
      tags:
        - institution
      x-roles:
        - admin
        - management
  /departments/{id}:
    delete:
      description: Refused with `department_in_use`, which adds `sectionCount` and `staffCount`.
      operationId: deleteDepartment
      responses:
        "204":
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete a department that has no sections or staff
      tags:
        - institution
      x-roles:
        - admin
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateDepartment
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DepartmentEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Department'
          description: Renamed.
        default:
          $ref: '#/components/responses/Problem'
      summary: Rename a department
      tags:
        - institution
      x-roles:
        - admin
        - management
  /enquiries:
    get:
      operationId: listEnquiries
      parameters:
        - in: query
          name: status
          schema:
            $ref: '#/components/schemas/EnquiryStatus'
        - description: Only open enquiries whose follow-up is today or overdue.
          in: query
          name: due
          schema:
            type: boolean
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EnquiryList'
          description: One page.
        default:
          $ref: '#/components/responses/Problem'
      summary: List enquiries, due follow-ups first and then newest first
      tags:
        - enquiries
      x-roles:
        - admin
        - management
    post:
      operationId: createEnquiry
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewEnquiry'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enquiry'
          description: Already created with this id.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enquiry'
          description: Created.
        default:
          $ref: '#/components/responses/Problem'
      summary: Record an enquiry
      tags:
        - enquiries
      x-roles:
        - admin
        - management
  /enquiries/{id}:
    get:
      operationId: getEnquiry
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enquiry'
          description: The enquiry.
        default:
          $ref: '#/components/responses/Problem'
      summary: Read an enquiry
      tags:
        - enquiries
        - students
      x-roles:
        - admin
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      description: The status of a converted or lost enquiry is final; a change is refused with `enquiry_closed`.
      operationId: updateEnquiry
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnquiryEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enquiry'
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      summary: Edit an enquiry, or mark it interested or lost
      tags:
        - enquiries
      x-roles:
        - admin
        - management
  /enquiries/{id}/follow-ups:
    get:
      operationId: listFollowUps
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FollowUpList'
          description: The follow-ups.
        default:
          $ref: '#/components/responses/Problem'
      summary: List all follow-ups of an enquiry, latest first
      tags:
        - enquiries
      x-roles:
        - admin
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      description: A new enquiry becomes contacted, and `nextDate` replaces the enquiry's `nextFollowUp`.
      operationId: createFollowUp
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewFollowUp'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FollowUp'
          description: Already created with this id.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FollowUp'
          description: Created.
        default:
          $ref: '#/components/responses/Problem'
      summary: Add a follow-up to an open enquiry
      tags:
        - enquiries
      x-roles:
        - admin
        - management
  /enquiry-counts:
    get:
      operationId: getEnquiryCounts
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EnquiryCounts'
          description: The counts.
        default:
          $ref: '#/components/responses/Problem'
      summary: Count the enquiries under each filter of the list
      tags:
        - enquiries
      x-roles:
        - admin
        - management
  /enquiry-duplicates:
    get:
      description: Punctuation, leading zeros and a country code on only one of the numbers are ignored.
      operationId: listEnquiryDuplicates
      parameters:
        - in: query
          name: phone
          required: true
          schema:
            $ref: '#/components/schemas/Phone'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EnquiryList'
          description: The matches.
        default:
          $ref: '#/components/responses/Problem'
      summary: List up to five open enquiries that have a phone number
      tags:
        - enquiries
      x-roles:
        - admin
        - management
  /events:
    get:
      description: Each server-sent event's data is a ChangeEvent. A comment line is the heartbeat.
      operationId: streamEvents
      responses:
        "200":
          content:
            text/event-stream:
              schema:
                $ref: '#/components/schemas/ChangeEvent'
          description: An open stream.
        default:
          $ref: '#/components/responses/Problem'
      summary: Stream the changes that the caller may read
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /fees:
    get:
      operationId: listFeeCollections
      parameters:
        - in: query
          name: date
          required: true
          schema:
            $ref: '#/components/schemas/CalendarDate'
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeCollectionList'
          description: One page.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the receipts of one date, void ones included, highest number first
      tags:
        - fees
        - students
      x-roles:
        - admin
        - management
  /fees/{id}:
    get:
      operationId: getFeeCollection
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeCollection'
          description: The receipt.
        default:
          $ref: '#/components/responses/Problem'
      summary: Read a receipt
      tags:
        - fees
        - students
      x-roles:
        - admin
        - faculty
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      description: A void receipt is refused with `receipt_void`.
      operationId: updateFeeCollection
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeeCollectionEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeCollection'
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      summary: Correct a receipt, which keeps its number
      tags:
        - fees
      x-roles:
        - admin
        - management
  /fees/{id}/void:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      description: Repeating the call changes nothing.
      operationId: voidFeeCollection
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeeCollectionVoid'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeCollection'
          description: Void.
        default:
          $ref: '#/components/responses/Problem'
      summary: Void a receipt, which then counts in no total
      tags:
        - fees
      x-roles:
        - admin
        - management
  /healthz:
    get:
      operationId: getLiveness
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: The process is running.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      summary: Report that the process is running
      x-roles:
        - public
  /holidays:
    get:
      operationId: listHolidays
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HolidayList'
          description: The holidays.
        default:
          $ref: '#/components/responses/Problem'
      summary: List all holidays by date
      tags:
        - timetable
      x-roles:
        - admin
        - faculty
        - hr
        - management
    post:
      operationId: createHoliday
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewHoliday'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Holiday'
          description: Already created with this id.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Holiday'
          description: Created.
        default:
          $ref: '#/components/responses/Problem'
      summary: Add a holiday
      tags:
        - timetable
      x-roles:
        - admin
        - management
  /holidays/{id}:
    delete:
      operationId: deleteHoliday
      responses:
        "204":
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete a holiday
      tags:
        - timetable
      x-roles:
        - admin
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateHoliday
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HolidayEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Holiday'
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      summary: Edit a holiday
      tags:
        - timetable
      x-roles:
        - admin
        - management
  /institution:
    patch:
      description: The academic year's name and dates are those of the current year.
      operationId: updateInstitution
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InstitutionEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Institution'
          description: Changed.
        default:
          $ref: '#/components/responses/Problem'
      summary: Change the settings of the caller's institution
      tags:
        - institution
      x-roles:
        - management
  /institution/deletion:
    post:
      description: The accounts are deleted at once, and a background job then purges the records. Refused with `wrong_password` (400), or with `other_management_exists` (409) unless the caller is the last active Management.
      operationId: deleteInstitution
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordConfirmation'
        required: true
      responses:
        "204":
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete the institution with all of its records and accounts
      x-roles:
        - management
  /institution/export:
    post:
      description: Refused with `wrong_password` (400) or `too_many_attempts` (429).
      operationId: exportInstitution
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordConfirmation'
        required: true
      responses:
        "200":
          content:
            application/zip:
              schema:
                format: binary
                type: string
          description: One CSV file per table.
        default:
          $ref: '#/components/responses/Problem'
      summary: Export all of the institution's data as a ZIP of CSV files
      x-roles:
        - management
  /institution/sign-out:
    post:
      description: The caller's own sessions stay. Refused with `wrong_password` (400) or `too_many_attempts` (429).
      operationId: signOutAllMembers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordConfirmation'
        required: true
      responses:
        "204":
          description: Signed out.
        default:
          $ref: '#/components/responses/Problem'
      summary: End each session of every other member
      tags:
        - institution
      x-roles:
        - management
  /institution/two-step:
    put:
      description: |
        While it is required, a member without it is refused with `two_step_setup_required` (403) by each operation
        that lacks `x-before-two-step-setup`. A caller without it is refused here with `two_step_off` (409).
      operationId: setTwoStepPolicy
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TwoStepPolicy'
        required: true
      responses:
        "204":
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      summary: Require two-step sign-in of every member, or stop requiring it
      tags:
        - institution
      x-roles:
        - management
  /institutions:
    post:
      description: |
        The academic year must contain today. By default it lasts a year from the latest 1 June, or from
        1 January when its name is the calendar year. Other defaults are UTC, USD and en-US.
        A member of an institution is refused with `already_set_up` (409).
      operationId: createInstitution
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewInstitution'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Institution'
          description: Already created with this id.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Institution'
          description: Created.
        default:
          $ref: '#/components/responses/Problem'
      summary: Set up an institution, with the caller as its Management
      tags:
        - institution
        - staff
      x-roles:
        - account
        - management
  /leave-calendar:
    get:
      operationId: getLeaveCalendar
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveCalendar'
          description: The requests.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the approved and pending leave of active members that touches a date range
      tags:
        - leave
        - staff
      x-roles:
        - hr
        - management
  /leave-queue:
    get:
      operationId: listLeaveQueue
      parameters:
        - in: query
          name: limit
          schema:
            default: 20
            maximum: 2000
            minimum: 1
            type: integer
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveQueue'
          description: One page.
        default:
          $ref: '#/components/responses/Problem'
      summary: List pending requests with what each would affect, earliest start date first
      tags:
        - leave
        - staff
        - timetable
      x-roles:
        - hr
        - management
  /leave-requests:
    get:
      description: HR and Management read every request; other roles read their own.
      operationId: listLeaveRequests
      parameters:
        - in: query
          name: staffId
          schema:
            $ref: '#/components/schemas/Id'
        - in: query
          name: status
          schema:
            $ref: '#/components/schemas/LeaveStatus'
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequestList'
          description: One page.
        default:
          $ref: '#/components/responses/Problem'
      summary: List leave requests, latest start date first
      tags:
        - leave
      x-roles:
        - admin
        - faculty
        - hr
        - management
    post:
      description: |
        Refused with `leave_dates_reversed`, `leave_too_long`, `half_day_range`, `leave_no_weekday`,
        `leave_overlap` or `leave_balance_insufficient`, which adds `year` and `balance`.
      operationId: createLeaveRequest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewLeaveRequest'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: Already created with this id.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: Created.
        default:
          $ref: '#/components/responses/Problem'
      summary: Apply for leave
      tags:
        - leave
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /leave-requests/{id}:
    get:
      operationId: getLeaveRequest
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: The request.
        default:
          $ref: '#/components/responses/Problem'
      summary: Read a leave request
      tags:
        - leave
      x-roles:
        - admin
        - faculty
        - hr
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
  /leave-requests/{id}/cancellation:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      description: Refused with `requester_required` or `leave_not_pending`.
      operationId: cancelLeaveRequest
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: Cancelled.
        default:
          $ref: '#/components/responses/Problem'
      summary: Cancel the caller's pending request
      tags:
        - leave
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /leave-requests/{id}/decision:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      description: Refused with `own_leave`, `leave_not_pending` or `leave_balance_insufficient`.
      operationId: decideLeaveRequest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LeaveDecision'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: Decided.
        default:
          $ref: '#/components/responses/Problem'
      summary: Approve or reject a pending request
      tags:
        - leave
      x-roles:
        - hr
        - management
  /leave-requests/{id}/review:
    get:
      operationId: getLeaveReview
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveReview'
          description: The review.
        default:
          $ref: '#/components/responses/Problem'
      summary: Read what a pending request would affect
      tags:
        - leave
        - staff
        - timetable
      x-roles:
        - hr
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
  /mark-labels:
    get:
      operationId: listMarkLabels
      parameters:
        - $ref: '#/components/parameters/MarksYear'
        - $ref: '#/components/parameters/SectionFilter'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarkLabels'
          description: The labels.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the years, exams and subjects in use
      tags:
        - marks
        - timetable
        - institution
      x-roles:
        - admin
        - faculty
        - management
  /marks/{id}:
    delete:
      operationId: deleteMark
      responses:
        "204":
          description: Removed.
        default:
          $ref: '#/components/responses/Problem'
      summary: Remove a mark
      tags:
        - marks
      x-roles:
        - admin
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateMark
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarkRecord'
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      summary: Edit a mark
      tags:
        - marks
      x-roles:
        - admin
        - management
  /me:
    get:
      description: An account with no institution is refused with `setup_required`.
      operationId: getMe
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: The caller.
        default:
          $ref: '#/components/responses/Problem'
      summary: Get the caller, their institution and its current date
      tags:
        - institution
        - staff
        - leave
      x-pinned: true
      x-roles:
        - admin
        - faculty
        - hr
        - management
    patch:
      operationId: updateProfile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Staff'
          description: Changed.
        default:
          $ref: '#/components/responses/Problem'
      summary: Change the caller's own phone
      tags:
        - staff
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /me/closure:
    post:
      description: Refused with `wrong_password` (400), or with `last_management` (409) for the last active Management.
      operationId: closeAccount
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordConfirmation'
        required: true
      responses:
        "204":
          description: Closed.
        default:
          $ref: '#/components/responses/Problem'
      summary: Close the caller's account
      x-roles:
        - account
        - admin
        - faculty
        - hr
        - management
  /notification-reads:
    post:
      operationId: markNotificationsRead
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationRead'
        required: true
      responses:
        "204":
          description: Marked.
        default:
          $ref: '#/components/responses/Problem'
      summary: Mark one or all of the caller's notifications as read
      tags:
        - notifications
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /notifications:
    get:
      operationId: listNotifications
      parameters:
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationList'
          description: One page.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the caller's notifications, newest first
      tags:
        - notifications
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /notifications/{id}:
    get:
      operationId: getNotification
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: The notification.
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one of the caller's notifications
      tags:
        - notifications
      x-roles:
        - admin
        - faculty
        - hr
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
  /period-times:
    get:
      operationId: listPeriodTimes
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PeriodTimeList'
          description: The period times.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the institution's period times in order
      tags:
        - timetable
      x-roles:
        - admin
        - faculty
        - hr
        - management
    put:
      description: Omitting a period that has timetable slots is refused with `period_in_use`, which adds `period`.
      operationId: replacePeriodTimes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PeriodTimeList'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PeriodTimeList'
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      summary: Replace all period times
      tags:
        - timetable
      x-roles:
        - admin
        - management
  /push-tokens:
    post:
      description: A session has one token, which is deleted when the session ends.
      operationId: registerPushToken
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRegistration'
        required: true
      responses:
        "204":
          description: Stored.
        default:
          $ref: '#/components/responses/Problem'
      summary: Store the push token of the caller's device
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /readyz:
    get:
      operationId: getReadiness
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: The server can take requests.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      summary: Report that the database answers
      x-roles:
        - public
  /reports/admissions:
    get:
      description: An admission counts for the first section of the student.
      operationId: getAdmissionReport
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
        - $ref: '#/components/parameters/DepartmentFilter'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdmissionReport'
          description: The report.
        default:
          $ref: '#/components/responses/Problem'
      summary: Get the admissions of a range, and the enrolment on its last date
      tags:
        - students
        - sections
        - institution
      x-roles:
        - admin
        - management
  /reports/admissions/rows:
    get:
      operationId: listAdmissionReportRows
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
        - $ref: '#/components/parameters/DepartmentFilter'
        - in: query
          name: course
          schema:
            maxLength: 2000
            type: string
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportStudentPage'
          description: The students.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the admissions behind a figure, newest first
      tags:
        - students
        - sections
        - institution
      x-roles:
        - admin
        - management
  /reports/attendance:
    get:
      operationId: getAttendanceReport
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/SectionFilter'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceReport'
          description: The report.
        default:
          $ref: '#/components/responses/Problem'
      summary: Get the attendance totals and the trend by day
      tags:
        - attendance
        - sections
        - institution
      x-roles:
        - admin
        - faculty
        - management
  /reports/attendance/classes:
    get:
      operationId: listMarkedClasses
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/SectionFilter'
        - description: Empty selects the periods outside the timetable.
          in: query
          name: subject
          schema:
            maxLength: 2000
            type: string
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarkedClassPage'
          description: The sessions.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the attendance sessions behind a figure, newest first
      tags:
        - attendance
        - sections
        - institution
        - staff
      x-roles:
        - admin
        - faculty
        - management
  /reports/attendance/groups:
    get:
      operationId: listAttendanceGroups
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/SectionFilter'
        - in: query
          name: by
          required: true
          schema:
            $ref: '#/components/schemas/AttendanceGrouping'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceGroupList'
          description: The groups that have entries.
        default:
          $ref: '#/components/responses/Problem'
      summary: List attendance per section, subject or department, lowest first
      tags:
        - attendance
        - sections
        - institution
      x-roles:
        - admin
        - faculty
        - management
  /reports/attendance/students:
    get:
      operationId: listAttendanceByStudent
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/SectionFilter'
        - in: query
          name: belowTarget
          schema:
            type: boolean
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentAttendancePage'
          description: The students who have entries.
        default:
          $ref: '#/components/responses/Problem'
      summary: List attendance per student, lowest first
      tags:
        - attendance
        - sections
        - institution
        - students
      x-roles:
        - admin
        - faculty
        - management
  /reports/attendance/unmarked:
    get:
      operationId: listUnmarkedByFaculty
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/SectionFilter'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FacultyUnmarkedList'
          description: Most unmarked first.
        default:
          $ref: '#/components/responses/Problem'
      summary: Count the timetabled classes that ended unmarked, per faculty member
      tags:
        - attendance
        - sections
        - institution
        - timetable
        - staff
        - students
      x-roles:
        - admin
        - faculty
        - management
  /reports/attendance/unmarked/classes:
    get:
      operationId: listUnmarkedClasses
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/SectionFilter'
        - in: query
          name: facultyId
          schema:
            $ref: '#/components/schemas/Id'
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnmarkedClassPage'
          description: The classes.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the timetabled classes that ended unmarked, newest first
      tags:
        - attendance
        - sections
        - institution
        - timetable
        - staff
        - students
      x-roles:
        - admin
        - faculty
        - management
  /reports/attention:
    get:
      operationId: listStudentsNeedingAttention
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
        - $ref: '#/components/parameters/DepartmentFilter'
        - in: query
          name: reason
          schema:
            $ref: '#/components/schemas/AttentionReason'
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttentionPage'
          description: Those with both reasons first; then lowest attendance; then largest balance.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the active students below the attendance target in a range, or with a balance due now
      tags:
        - fees
        - students
        - sections
        - attendance
        - institution
      x-roles:
        - admin
        - management
  /reports/balances:
    get:
      description: A balance includes what is still due for earlier academic years.
      operationId: listOutstandingBalances
      parameters:
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OutstandingBalancePage'
          description: The balances.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the students who owe fees now, largest balance first
      tags:
        - fees
        - students
        - sections
        - institution
      x-roles:
        - admin
        - management
  /reports/collections:
    get:
      description: A receipt counts for the section that the student was in on its date.
      operationId: getCollectionReport
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
        - $ref: '#/components/parameters/DepartmentFilter'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CollectionReport'
          description: The report.
        default:
          $ref: '#/components/responses/Problem'
      summary: Get the collections of a range, without void receipts
      tags:
        - fees
        - students
        - sections
      x-roles:
        - admin
        - management
  /reports/collections/rows:
    get:
      operationId: listCollectionReportRows
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
        - $ref: '#/components/parameters/DepartmentFilter'
        - in: query
          name: mode
          schema:
            $ref: '#/components/schemas/FeeMode'
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CollectionReportPage'
          description: The receipts.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the receipts behind a figure, newest first
      tags:
        - fees
        - students
        - sections
        - staff
      x-roles:
        - admin
        - management
  /reports/enquiries:
    get:
      description: An enquiry belongs to each department with a section that teaches its course.
      operationId: getEnquiryReport
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
        - $ref: '#/components/parameters/DepartmentFilter'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EnquiryReport'
          description: The report.
        default:
          $ref: '#/components/responses/Problem'
      summary: Get the conversion of the enquiries created in a range
      tags:
        - enquiries
        - sections
        - staff
      x-roles:
        - admin
        - management
  /reports/enquiries/rows:
    get:
      operationId: listEnquiryReportRows
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
        - $ref: '#/components/parameters/DepartmentFilter'
        - in: query
          name: dimension
          schema:
            $ref: '#/components/schemas/EnquiryDimension'
        - description: The key of a group of dimension; empty by default.
          in: query
          name: key
          schema:
            maxLength: 2000
            type: string
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EnquiryReportPage'
          description: The enquiries.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the enquiries behind a figure, newest first
      tags:
        - enquiries
        - sections
        - staff
      x-roles:
        - admin
        - management
  /reports/enrolment/rows:
    get:
      operationId: listEnrolmentReportRows
      parameters:
        - in: query
          name: date
          required: true
          schema:
            $ref: '#/components/schemas/CalendarDate'
        - $ref: '#/components/parameters/DepartmentFilter'
        - in: query
          name: year
          schema:
            maximum: 5
            minimum: 1
            type: integer
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportStudentPage'
          description: The students.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the students enrolled on a date, by name
      tags:
        - students
        - sections
        - institution
      x-roles:
        - admin
        - management
  /reports/results:
    get:
      description: '`items` is a page of the sections. The other fields cover all pages.'
      operationId: getResultsReport
      parameters:
        - $ref: '#/components/parameters/MarksYear'
        - in: query
          name: term
          schema:
            $ref: '#/components/schemas/MarkTerm'
        - in: query
          name: exam
          schema:
            $ref: '#/components/schemas/MarkExam'
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/SectionFilter'
        - $ref: '#/components/parameters/SectionPageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResultsReport'
          description: The results.
        default:
          $ref: '#/components/responses/Problem'
      summary: Report an academic year's results by section and subject
      tags:
        - marks
        - sections
        - institution
      x-response-version: 2
      x-roles:
        - admin
        - management
  /reports/staff:
    get:
      operationId: getStaffReport
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffReport'
          description: The report.
        default:
          $ref: '#/components/responses/Problem'
      summary: Report each member's hours, tasks and leave for a date range
      tags:
        - worksheets
        - tasks
        - leave
        - staff
      x-roles:
        - hr
        - management
  /rollover:
    get:
      operationId: getRolloverPlan
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RolloverPlan'
          description: The suggested plan.
        default:
          $ref: '#/components/responses/Problem'
      summary: Suggest the next academic year and each section's next section
      tags:
        - institution
        - sections
        - students
        - fees
        - attendance
      x-roles:
        - management
    post:
      description: |
        Repeating it with the same two year names changes nothing and returns the first result with 200.
        Refused with `academic_year_changed`, `academic_year_not_started`, `academic_year_name_taken`,
        `start_too_early` (adds `earliestStartDate`) or `section_missing`.
      operationId: rollOverYear
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewRollover'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RolloverResult'
          description: The year had already been started.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RolloverResult'
          description: The year has started.
        default:
          $ref: '#/components/responses/Problem'
      summary: Start the next academic year in one transaction
      tags:
        - institution
        - sections
        - students
        - fees
        - marks
        - attendance
      x-roles:
        - management
  /rollover/preview:
    post:
      operationId: previewRollover
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewRollover'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RolloverResult'
          description: What the rollover would do.
        default:
          $ref: '#/components/responses/Problem'
      summary: Compute the result of a rollover and save nothing
      tags: []
      x-roles:
        - management
  /section-fees:
    get:
      description: A page has 100 sections by default.
      operationId: listSectionFees
      parameters:
        - description: The default is the current year.
          in: query
          name: academicYear
          schema:
            maxLength: 120
            type: string
        - $ref: '#/components/parameters/SectionPageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SectionFeeList'
          description: One page of sections.
        default:
          $ref: '#/components/responses/Problem'
      summary: List sections with their fee for an academic year, by course, year and name
      tags:
        - fees
        - sections
        - institution
      x-response-version: 2
      x-roles:
        - admin
        - faculty
        - management
  /sections:
    get:
      description: A page has 100 sections by default. Each word of `q` must occur in the label or the department's name, ignoring case, accents and apostrophes.
      operationId: listSections
      parameters:
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/StudyYearFilter'
        - description: A course's exact name.
          in: query
          name: course
          schema:
            maxLength: 120
            type: string
        - description: A member whom the section lists as faculty.
          in: query
          name: facultyId
          schema:
            $ref: '#/components/schemas/Id'
        - $ref: '#/components/parameters/SectionPageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SectionList'
          description: One page of sections.
        default:
          $ref: '#/components/responses/Problem'
      summary: List sections by course, year and name
      tags:
        - sections
        - institution
        - students
      x-response-version: 2
      x-roles:
        - admin
        - faculty
        - hr
        - management
    post:
      description: Refused with `section_name_taken`, and with `faculty_not_eligible` for a deactivated or HR member.
      operationId: createSection
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSection'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Section'
          description: Already created with this id.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Section'
          description: Created.
        default:
          $ref: '#/components/responses/Problem'
      summary: Add a section
      tags:
        - sections
      x-roles:
        - admin
        - management
  /sections/{id}:
    delete:
      description: Refused with `section_in_use`, which adds `studentCount` (current and former) and `sessionCount`.
      operationId: deleteSection
      responses:
        "204":
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete a section that never had students, with its timetable and fees
      tags:
        - sections
        - timetable
      x-roles:
        - admin
        - management
    get:
      operationId: getSection
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Section'
          description: The section.
        default:
          $ref: '#/components/responses/Problem'
      summary: Read a section
      tags:
        - sections
        - institution
        - students
      x-roles:
        - admin
        - faculty
        - hr
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      description: Removing a member who has timetable slots is refused with `faculty_in_timetable`, which adds `facultyName` and `slotCount`.
      operationId: updateSection
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SectionEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Section'
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      summary: Edit a section or its faculty
      tags:
        - sections
      x-roles:
        - admin
        - management
  /sections/{id}/fee:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: setSectionFee
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SectionFeeEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SectionFee'
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      summary: Set a section's fee for an academic year
      tags:
        - fees
      x-roles:
        - admin
        - management
  /sections/{id}/marks:
    get:
      operationId: getMarkSheet
      parameters:
        - $ref: '#/components/parameters/MarksYear'
        - in: query
          name: term
          required: true
          schema:
            $ref: '#/components/schemas/MarkTerm'
        - in: query
          name: exam
          required: true
          schema:
            $ref: '#/components/schemas/MarkExam'
        - in: query
          name: subject
          required: true
          schema:
            $ref: '#/components/schemas/MarkSubject'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarkSheet'
          description: The sheet.
        default:
          $ref: '#/components/responses/Problem'
      summary: List a section's students with their marks in one subject of one exam
      tags:
        - marks
        - students
      x-roles:
        - admin
        - faculty
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      description: |
        Students who are not listed keep their marks. Nothing is saved when an entry would replace a mark
        that changed since its `version`; the refusal is `marks_changed` and adds `studentIds`.
      operationId: updateMarkSheet
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkSheetEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarkSheet'
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      summary: Save the marks of several students of a section
      tags:
        - marks
      x-roles:
        - admin
        - management
  /sections/{id}/register:
    get:
      operationId: getAttendanceRegister
      parameters:
        - $ref: '#/components/parameters/ReportMonth'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceRegister'
          description: The register.
        default:
          $ref: '#/components/responses/Problem'
      summary: Get the monthly register of a section
      tags:
        - attendance
        - sections
        - institution
        - students
      x-roles:
        - admin
        - faculty
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
  /sections/{id}/roster:
    get:
      operationId: getRoster
      parameters:
        - $ref: '#/components/parameters/AttendanceDate'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Roster'
          description: The roster by name.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the students who were in a section on a date
      tags:
        - students
        - sections
        - timetable
      x-roles:
        - admin
        - faculty
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
  /sections/{id}/sessions/{date}:
    get:
      operationId: listSectionSessions
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceSessionList'
          description: The sessions by period.
        default:
          $ref: '#/components/responses/Problem'
      summary: List a section's attendance sessions of one date with their entries
      tags:
        - attendance
      x-roles:
        - admin
        - faculty
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
      - $ref: '#/components/parameters/SessionDate'
  /sections/{id}/sessions/{date}/stream:
    get:
      description: Each server-sent event's data is a ChangeEvent whose id is the session's.
      operationId: streamSectionSessions
      responses:
        "200":
          content:
            text/event-stream:
              schema:
                $ref: '#/components/schemas/ChangeEvent'
          description: An open stream.
        default:
          $ref: '#/components/responses/Problem'
      summary: Stream the changes to a section's attendance sessions of one date
      tags:
        - attendance
      x-roles:
        - admin
        - faculty
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
      - $ref: '#/components/parameters/SessionDate'
  /sections/{id}/timetable:
    get:
      operationId: getSectionTimetable
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SectionTimetable'
          description: The timetable.
        default:
          $ref: '#/components/responses/Problem'
      summary: Read a section's weekly timetable
      tags:
        - timetable
        - sections
        - staff
      x-roles:
        - admin
        - faculty
        - hr
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      description: |
        A member who teaches elsewhere in the same period is refused with `faculty_clash`, which adds
        `facultyName`, `sectionLabel`, `subject`, `weekday` and `period` of the other class.
        A new or changed slot expects classes from today; an unchanged slot keeps its start date.
      operationId: replaceSectionTimetable
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SectionTimetableEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SectionTimetable'
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      summary: Replace a section's weekly timetable
      tags:
        - timetable
      x-roles:
        - admin
        - management
  /set-password:
    get:
      operationId: getSetPasswordPage
      parameters:
        - in: query
          name: token
          required: true
          schema:
            $ref: '#/components/schemas/LinkToken'
      responses:
        "200":
          content:
            text/html:
              schema:
                example: <!doctype html>
                type: string
          description: The password form, or a notice that the link has expired.
          headers:
            Content-Security-Policy:
              required: true
              schema:
                type: string
            Referrer-Policy:
              required: true
              schema:
                type: string
        default:
          $ref: '#/components/responses/Problem'
      security: []
      summary: Get the web page that mailed links open
      x-roles:
        - public
  /staff:
    get:
      operationId: listStaff
      parameters:
        - $ref: '#/components/parameters/SearchQuery'
        - in: query
          name: role
          schema:
            $ref: '#/components/schemas/Role'
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/SectionFilter'
        - in: query
          name: active
          schema:
            type: boolean
        - in: query
          name: invitationPending
          schema:
            type: boolean
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffList'
          description: One page of members.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the staff directory by name
      tags:
        - staff
        - institution
        - sections
      x-roles:
        - admin
        - faculty
        - hr
        - management
    post:
      description: |
        Refused with `management_required` when HR grants the Management role, and with `staff_email_taken`. Each operation
        that mails an invitation can be refused with `recipient_invitation_limit` or `institution_invitation_limit` (429).
      operationId: inviteStaff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewStaff'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Staff'
          description: Already invited with this id.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Staff'
          description: Invited.
        default:
          $ref: '#/components/responses/Problem'
      summary: Add a member and mail their invitation
      tags:
        - staff
      x-roles:
        - hr
        - management
  /staff/{id}:
    get:
      operationId: getStaff
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Staff'
          description: The member.
        default:
          $ref: '#/components/responses/Problem'
      summary: Read a member
      tags:
        - staff
        - institution
        - leave
      x-roles:
        - admin
        - faculty
        - hr
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      description: Refused with `management_required`, `own_role_locked`, `email_locked` or `last_management`.
      operationId: updateStaff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Staff'
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      summary: Edit, deactivate or reactivate a member
      tags:
        - staff
      x-roles:
        - hr
        - management
  /staff/{id}/invitation:
    delete:
      description: Refused with `invitation_not_pending`, and with `record_in_use` while the member has timetable slots or tasks.
      operationId: revokeInvitation
      responses:
        "204":
          description: Revoked.
        default:
          $ref: '#/components/responses/Problem'
      summary: Revoke an invitation and delete its member
      tags:
        - staff
        - sections
      x-roles:
        - hr
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      description: Refused with `invitation_not_pending` or `staff_inactive`.
      operationId: resendInvitation
      responses:
        "204":
          description: Queued for sending.
        default:
          $ref: '#/components/responses/Problem'
      summary: Mail a new invitation link, which replaces the earlier one
      tags:
        - staff
      x-roles:
        - hr
        - management
  /staff/{id}/leave-balances:
    get:
      description: Members read their own; HR and Management read anyone's. A year that is not listed has the whole allowance.
      operationId: listLeaveBalances
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveBalanceList'
          description: The balances.
        default:
          $ref: '#/components/responses/Problem'
      summary: List a member's balance for each year in which they have paid leave
      tags:
        - leave
      x-roles:
        - admin
        - faculty
        - hr
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
  /staff/{id}/sign-out:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      description: Refused with `management_required` or `own_account_locked` (403).
      operationId: signOutMember
      responses:
        "204":
          description: Signed out.
        default:
          $ref: '#/components/responses/Problem'
      summary: End each session of a colleague
      tags:
        - staff
      x-roles:
        - hr
        - management
  /staff/{id}/task-reassignments:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      description: Refused with `member_active` or `assignee_inactive`.
      operationId: reassignTasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskReassignment'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskReassignmentResult'
          description: Moved.
        default:
          $ref: '#/components/responses/Problem'
      summary: Move a deactivated member's unfinished tasks to another member
      tags:
        - tasks
      x-roles:
        - hr
        - management
  /staff/{id}/timetable:
    get:
      operationId: getStaffTimetable
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTimetable'
          description: The member's slots.
        default:
          $ref: '#/components/responses/Problem'
      summary: Read the classes that a member teaches each week
      tags:
        - timetable
        - sections
        - staff
      x-roles:
        - admin
        - faculty
        - hr
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
  /staff/{id}/two-step-reset:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      description: Refused with `management_required` or `own_account_locked` (403), or with `two_step_off` (409).
      operationId: resetTwoStep
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Reauthentication'
        required: true
      responses:
        "204":
          description: Removed.
        default:
          $ref: '#/components/responses/Problem'
      summary: Remove a member's authenticator and recovery codes, and end their sessions
      tags:
        - staff
      x-roles:
        - hr
        - management
  /staff/import:
    post:
      description: Works like importStudents. Each valid row is mailed an invitation, so the file holds at most 1,000 rows.
      operationId: importStaff
      parameters:
        - $ref: '#/components/parameters/ImportDryRun'
        - $ref: '#/components/parameters/ImportSheet'
        - $ref: '#/components/parameters/ImportColumns'
        - description: For rows that have none.
          in: query
          name: role
          schema:
            $ref: '#/components/schemas/Role'
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUpload'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: What was or would be imported.
        default:
          $ref: '#/components/responses/Problem'
      summary: Preview or invite staff from a CSV or XLSX file
      tags:
        - staff
      x-body-limit: 10551296
      x-roles:
        - hr
        - management
  /students:
    get:
      operationId: listStudents
      parameters:
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/SectionFilter'
        - $ref: '#/components/parameters/StudyYearFilter'
        - $ref: '#/components/parameters/StudentStatusFilter'
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentList'
          description: One page of students.
        default:
          $ref: '#/components/responses/Problem'
      summary: Search students by name, admission number or phone, sorted by name; names that start with q come first
      tags:
        - students
        - sections
        - institution
        - attendance
      x-roles:
        - admin
        - faculty
        - management
    post:
      description: With `enquiryId` it converts that enquiry; a converted or lost one is refused with `enquiry_closed`.
      operationId: admitStudent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewStudent'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Student'
          description: Already admitted with this id.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Student'
          description: Admitted.
        default:
          $ref: '#/components/responses/Problem'
      summary: Admit a student and assign the next admission number
      tags:
        - students
        - enquiries
      x-roles:
        - admin
        - management
  /students/{id}:
    get:
      operationId: getStudent
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Student'
          description: The student.
        default:
          $ref: '#/components/responses/Problem'
      summary: Get a student's record
      tags:
        - students
        - sections
        - institution
      x-roles:
        - admin
        - faculty
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      description: The admission number never changes. An erased student is refused with `student_erased`.
      operationId: updateStudent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StudentEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Student'
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      summary: Edit a student's details
      tags:
        - students
      x-roles:
        - admin
        - management
  /students/{id}/attendance:
    get:
      operationId: getStudentAttendance
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentAttendanceSummary'
          description: The summary.
        default:
          $ref: '#/components/responses/Problem'
      summary: Get the attendance of a student, in total and per subject
      tags:
        - attendance
        - institution
      x-roles:
        - admin
        - faculty
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
  /students/{id}/attendance/entries:
    get:
      operationId: listStudentAttendanceEntries
      parameters:
        - $ref: '#/components/parameters/ReportMonth'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentAttendanceEntryList'
          description: The entries by date and period.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the entries of a student in one month
      tags:
        - attendance
      x-roles:
        - admin
        - faculty
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
  /students/{id}/concession:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      description: An amount above the fee is refused with `concession_exceeds_fee`.
      operationId: setConcession
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConcessionEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeAccount'
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      summary: Set a student's concession for an academic year; an amount of 0 removes it
      tags:
        - fees
      x-roles:
        - admin
        - management
  /students/{id}/erasure:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      description: Repeating it changes nothing. Refused with `student_active` (409).
      operationId: eraseStudent
      responses:
        "204":
          description: Erased.
        default:
          $ref: '#/components/responses/Problem'
      summary: Erase a former student's personal details
      tags:
        - students
        - enquiries
        - fees
        - attendance
        - marks
        - notifications
      x-roles:
        - management
  /students/{id}/fees:
    get:
      operationId: getStudentFees
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentFees'
          description: The balances and receipts.
        default:
          $ref: '#/components/responses/Problem'
      summary: Read a student's balance for each academic year and all their receipts, latest first
      tags:
        - fees
        - students
        - institution
      x-roles:
        - admin
        - faculty
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: collectFee
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewFeeCollection'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeCollection'
          description: Already created with this id.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeCollection'
          description: Created.
        default:
          $ref: '#/components/responses/Problem'
      summary: Record a payment and assign its receipt number
      tags:
        - fees
      x-roles:
        - admin
        - management
  /students/{id}/marks:
    get:
      operationId: listStudentMarks
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentMarks'
          description: The marks.
        default:
          $ref: '#/components/responses/Problem'
      summary: List a student's marks of all years, with a total per exam
      tags:
        - marks
        - institution
      x-roles:
        - admin
        - faculty
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      description: Refused with `marks_out_of_range`, `mark_exists` or `student_not_in_year`.
      operationId: createMark
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMark'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarkRecord'
          description: Already created with this id.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarkRecord'
          description: Created.
        default:
          $ref: '#/components/responses/Problem'
      summary: Add a mark
      tags:
        - marks
      x-roles:
        - admin
        - management
  /students/{id}/memberships:
    get:
      operationId: listSectionMemberships
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SectionMembershipList'
          description: The memberships.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the sections that a student has been in, latest first
      tags:
        - students
        - sections
      x-roles:
        - admin
        - faculty
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
  /students/{id}/status-changes:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: changeStudentStatus
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StudentStatusChange'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Student'
          description: Changed.
        default:
          $ref: '#/components/responses/Problem'
      summary: Withdraw or graduate an active student, or readmit a former one
      tags:
        - students
      x-roles:
        - admin
        - management
  /students/{id}/transfers:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: transferStudent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StudentTransfer'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Student'
          description: Transferred.
        default:
          $ref: '#/components/responses/Problem'
      summary: Move an active student to another section from a date
      tags:
        - students
      x-roles:
        - admin
        - management
  /students/count:
    get:
      operationId: countStudents
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentCount'
          description: The count.
        default:
          $ref: '#/components/responses/Problem'
      summary: Count the institution's active students
      tags:
        - students
      x-roles:
        - admin
        - faculty
        - management
  /students/duplicates:
    get:
      operationId: listLikelyDuplicates
      parameters:
        - in: query
          name: name
          required: true
          schema:
            $ref: '#/components/schemas/Name'
        - in: query
          name: dob
          schema:
            $ref: '#/components/schemas/CalendarDate'
        - in: query
          name: phone
          schema:
            $ref: '#/components/schemas/OptionalPhone'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentRecordList'
          description: The likely duplicates.
        default:
          $ref: '#/components/responses/Problem'
      summary: List up to five students who have this phone, or this name and no other date of birth
      tags:
        - students
      x-roles:
        - admin
        - management
  /students/export:
    get:
      operationId: exportStudents
      parameters:
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/SectionFilter'
        - $ref: '#/components/parameters/StudyYearFilter'
        - $ref: '#/components/parameters/StudentStatusFilter'
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentRecordList'
          description: One page of records.
        default:
          $ref: '#/components/responses/Problem'
      summary: List the full records that match the filters of listStudents, without erased students
      tags:
        - students
        - sections
      x-roles:
        - admin
        - management
  /students/import:
    post:
      description: |
        Valid rows are saved in one transaction; duplicates and rejected rows are left out.
        The file holds at most 10 MB and 20,000 rows.
      operationId: importStudents
      parameters:
        - $ref: '#/components/parameters/ImportDryRun'
        - $ref: '#/components/parameters/ImportSheet'
        - $ref: '#/components/parameters/ImportColumns'
        - in: query
          name: dateOrder
          schema:
            $ref: '#/components/schemas/DateOrder'
        - description: For rows that name no section.
          in: query
          name: sectionId
          schema:
            $ref: '#/components/schemas/Id'
        - description: For rows that have none.
          in: query
          name: admissionDate
          schema:
            $ref: '#/components/schemas/CalendarDate'
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUpload'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: What was or would be imported.
        default:
          $ref: '#/components/responses/Problem'
      summary: Preview or import students from a CSV or XLSX file
      tags:
        - students
      x-body-limit: 10551296
      x-roles:
        - admin
        - management
  /tasks:
    get:
      description: HR and Management read every task; other roles read those they were assigned or assigned.
      operationId: listTasks
      parameters:
        - in: query
          name: assigneeId
          schema:
            $ref: '#/components/schemas/Id'
        - in: query
          name: assignerId
          schema:
            $ref: '#/components/schemas/Id'
        - in: query
          name: status
          schema:
            $ref: '#/components/schemas/TaskStatus'
        - description: Only unfinished tasks that are due today or overdue.
          in: query
          name: due
          schema:
            type: boolean
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskList'
          description: One page.
        default:
          $ref: '#/components/responses/Problem'
      summary: List tasks, unfinished ones first by due date
      tags:
        - tasks
        - staff
      x-roles:
        - admin
        - faculty
        - hr
        - management
    post:
      description: Refused with `assignee_inactive` or `due_date_past`.
      operationId: createTask
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTask'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: Already created with this id.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: Created.
        default:
          $ref: '#/components/responses/Problem'
      summary: Assign a task
      tags:
        - tasks
      x-roles:
        - hr
        - management
  /tasks/{id}:
    get:
      operationId: getTask
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: The task.
        default:
          $ref: '#/components/responses/Problem'
      summary: Read a task
      tags:
        - tasks
        - staff
      x-roles:
        - admin
        - faculty
        - hr
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      description: |
        The assigner edits the details and cancels (`assigner_required`). The assignee sets progress or
        status (`assignee_required`); each follows from the other. A cancelled task is locked
        (`task_cancelled`), and a done task cannot be cancelled (`task_done`).
      operationId: updateTask
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskEdit'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      summary: Edit, cancel or report progress on a task
      tags:
        - tasks
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /tasks/{id}/history:
    get:
      operationId: listTaskEvents
      parameters:
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskEventList'
          description: One page.
        default:
          $ref: '#/components/responses/Problem'
      summary: List a task's history, newest first
      tags:
        - tasks
      x-roles:
        - admin
        - faculty
        - hr
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
  /tasks/{id}/takeover:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      description: Refused with `assigner_active` or `task_cancelled`.
      operationId: takeOverTask
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: The caller is the assigner.
        default:
          $ref: '#/components/responses/Problem'
      summary: Become the assigner of a task whose assigner is deactivated
      tags:
        - tasks
      x-roles:
        - hr
        - management
  /worksheet-statuses:
    get:
      operationId: listWorksheetStatuses
      parameters:
        - in: query
          name: date
          required: true
          schema:
            $ref: '#/components/schemas/CalendarDate'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorksheetStatusList'
          description: All members by name.
        default:
          $ref: '#/components/responses/Problem'
      summary: List who has submitted a date's worksheet, who has not and who is on leave
      tags:
        - worksheets
        - leave
        - staff
        - timetable
      x-roles:
        - hr
        - management
  /worksheets:
    get:
      operationId: listWorksheets
      parameters:
        - description: The caller by default. Only HR and Management read others.
          in: query
          name: staffId
          schema:
            $ref: '#/components/schemas/Id'
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorksheetList'
          description: One page.
        default:
          $ref: '#/components/responses/Problem'
      summary: List one member's submitted worksheets, newest first
      tags:
        - worksheets
      x-roles:
        - admin
        - faculty
        - hr
        - management
    post:
      description: |
        The date is today or one of the two days before (`worksheet_date_future`, `worksheet_date_closed`).
        Also refused with `worksheet_exists`, `worksheet_hours_exceeded` and `task_not_assigned`.
      operationId: submitWorksheet
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewWorksheet'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Worksheet'
          description: Already submitted with this id.
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Worksheet'
          description: Submitted.
        default:
          $ref: '#/components/responses/Problem'
      summary: Submit the caller's worksheet, which locks it
      tags:
        - worksheets
      x-roles:
        - admin
        - faculty
        - hr
        - management
  /worksheets/{id}:
    get:
      operationId: getWorksheet
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Worksheet'
          description: The worksheet.
        default:
          $ref: '#/components/responses/Problem'
      summary: Read a worksheet
      tags:
        - worksheets
      x-roles:
        - admin
        - faculty
        - hr
        - management
    parameters:
      - $ref: '#/components/parameters/PathId'
security:
  - bearerToken: []
