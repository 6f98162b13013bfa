paths:
  /reports/admissions:
    get:
      operationId: getAdmissionReport
      summary: Get the admissions of a range, and the enrolment on its last date
      description: An admission counts for the first section of the student.
      tags: [students, sections, institution]
      x-roles: [admin, management]
      parameters:
        - { $ref: '#/components/parameters/RangeFrom' }
        - { $ref: '#/components/parameters/RangeTo' }
        - { $ref: '#/components/parameters/DepartmentFilter' }
      responses:
        '200': { description: The report., content: { application/json: { schema: { $ref: '#/components/schemas/AdmissionReport' } } } }
  /reports/admissions/rows:
    get:
      operationId: listAdmissionReportRows
      summary: List the admissions behind a figure, newest first
      tags: [students, sections, institution]
      x-roles: [admin, management]
      parameters:
        - { $ref: '#/components/parameters/RangeFrom' }
        - { $ref: '#/components/parameters/RangeTo' }
        - { $ref: '#/components/parameters/DepartmentFilter' }
        - { name: course, in: query, schema: { type: string, maxLength: 2000 } }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: The students., content: { application/json: { schema: { $ref: '#/components/schemas/ReportStudentPage' } } } }
  /reports/enrolment/rows:
    get:
      operationId: listEnrolmentReportRows
      summary: List the students enrolled on a date, by name
      tags: [students, sections, institution]
      x-roles: [admin, management]
      parameters:
        - { name: date, in: query, required: true, schema: { $ref: '#/components/schemas/CalendarDate' } }
        - { $ref: '#/components/parameters/DepartmentFilter' }
        - { name: year, in: query, schema: { type: integer, minimum: 1, maximum: 5 } }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: The students., content: { application/json: { schema: { $ref: '#/components/schemas/ReportStudentPage' } } } }
components:
  schemas:
    AdmissionDay:
      type: object
      required: [date, count]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        count: { type: integer, example: 4 }
    CourseAdmissions:
      type: object
      required: [course, count]
      properties:
        course: { type: string, example: 'B.Sc Physics' }
        count: { type: integer, example: 23 }
    EnrolmentGroup:
      type: object
      required: [departmentId, departmentName, year, count]
      properties:
        departmentId: { $ref: '#/components/schemas/Id' }
        departmentName: { type: string, example: 'Physics' }
        year: { type: integer, example: 2 }
        count: { type: integer, example: 48 }
    AdmissionReport:
      type: object
      required: [total, previousTotal, days, byCourse, enrolment]
      properties:
        total: { type: integer, example: 23 }
        previousTotal: { type: integer, example: 17 }
        days: { type: array, description: 'Every date of the range.', items: { $ref: '#/components/schemas/AdmissionDay' } }
        byCourse: { type: array, description: 'Largest first.', items: { $ref: '#/components/schemas/CourseAdmissions' } }
        enrolment: { type: array, description: 'By department name and year.', items: { $ref: '#/components/schemas/EnrolmentGroup' } }
    ReportStudent:
      type: object
      required: [studentId, name, admissionNo, admissionDate, departmentName, course, year, sectionLabel]
      properties:
        studentId: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: 'Diya Menon' }
        admissionNo: { type: string, example: '2025-0142' }
        admissionDate: { $ref: '#/components/schemas/CalendarDate' }
        departmentName: { type: string, example: 'Physics' }
        course: { type: string, example: 'B.Sc Physics' }
        year: { type: integer, example: 2 }
        sectionLabel: { type: string, example: 'B.Sc Physics 2 A' }
    ReportStudentPage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportStudent' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer, description: 'The row count of all pages.', example: 1 }
