paths:
  /students/{id}/marks:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: listStudentMarks
      summary: List a student's marks of all years, with a total per exam
      tags: [marks, institution]
      x-roles: [admin, faculty, management]
      responses:
        '200': { description: The marks., content: { application/json: { schema: { $ref: '#/components/schemas/StudentMarks' } } } }
    post:
      operationId: createMark
      summary: Add a mark
      description: Refused with `marks_out_of_range`, `mark_exists` or `student_not_in_year`.
      tags: [marks]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewMark' } } } }
      responses:
        '201': { description: Created., content: { application/json: { schema: { $ref: '#/components/schemas/MarkRecord' } } } }
        '200': { description: Already created with this id., content: { application/json: { schema: { $ref: '#/components/schemas/MarkRecord' } } } }
  /marks/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    patch:
      operationId: updateMark
      summary: Edit a mark
      tags: [marks]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/MarkEdit' } } } }
      responses:
        '200': { description: Saved., content: { application/json: { schema: { $ref: '#/components/schemas/MarkRecord' } } } }
    delete:
      operationId: deleteMark
      summary: Remove a mark
      tags: [marks]
      x-roles: [admin, management]
      responses:
        '204': { description: Removed. }
  /sections/{id}/marks:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getMarkSheet
      summary: List a section's students with their marks in one subject of one exam
      tags: [marks, students]
      x-roles: [admin, faculty, management]
      parameters:
        - { $ref: '#/components/parameters/MarksYear' }
        - { name: term, in: query, required: true, schema: { $ref: '#/components/schemas/MarkTerm' } }
        - { name: exam, in: query, required: true, schema: { $ref: '#/components/schemas/MarkExam' } }
        - { name: subject, in: query, required: true, schema: { $ref: '#/components/schemas/MarkSubject' } }
      responses:
        '200': { description: The sheet., content: { application/json: { schema: { $ref: '#/components/schemas/MarkSheet' } } } }
    patch:
      operationId: updateMarkSheet
      summary: Save the marks of several students of a section
      description: |
        Students who are not listed keep their marks. Nothing is saved when an entry would replace a mark
        that changed since its `version`; the refusal is `marks_changed` and adds `studentIds`.
      tags: [marks]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/MarkSheetEdit' } } } }
      responses:
        '200': { description: Saved., content: { application/json: { schema: { $ref: '#/components/schemas/MarkSheet' } } } }
  /mark-labels:
    get:
      operationId: listMarkLabels
      summary: List the years, exams and subjects in use
      tags: [marks, timetable, institution]
      x-roles: [admin, faculty, management]
      parameters: [{ $ref: '#/components/parameters/MarksYear' }, { $ref: '#/components/parameters/SectionFilter' }]
      responses:
        '200': { description: The labels., content: { application/json: { schema: { $ref: '#/components/schemas/MarkLabels' } } } }
  /reports/results:
    get:
      operationId: getResultsReport
      summary: Report an academic year's results by section and subject
      description: '`items` is a page of the sections. The other fields cover all pages.'
      tags: [marks, sections, institution]
      x-roles: [admin, management]
      x-response-version: 2
      parameters:
        - { $ref: '#/components/parameters/MarksYear' }
        - { name: term, in: query, schema: { $ref: '#/components/schemas/MarkTerm' } }
        - { name: exam, in: query, schema: { $ref: '#/components/schemas/MarkExam' } }
        - { $ref: '#/components/parameters/DepartmentFilter' }
        - { $ref: '#/components/parameters/SectionFilter' }
        - { $ref: '#/components/parameters/SectionPageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: The results., content: { application/json: { schema: { $ref: '#/components/schemas/ResultsReport' } } } }
components:
  parameters:
    MarksYear: { name: academicYear, in: query, description: Defaults to the current year., schema: { $ref: '#/components/schemas/MarkYear' } }
  schemas:
    MarkYear: { type: string, maxLength: 40, pattern: '[^\p{Z}\p{C}]', example: 2026-27 }
    MarkTerm: { type: string, maxLength: 60, pattern: '[^\p{Z}\p{C}]', example: Semester 1 }
    MarkExam: { type: string, maxLength: 60, pattern: '[^\p{Z}\p{C}]', example: Midterm }
    MarkSubject: { type: string, maxLength: 120, pattern: '[^\p{Z}\p{C}]', example: Optics }
    MarkValue: { type: number, format: decimal, minimum: 0, maximum: 10000, description: At most two decimals., example: 42.5 }
    MarkMaximum: { type: number, format: decimal, minimum: 0.01, maximum: 10000, description: At most two decimals., example: 50 }
    MarkRecord:
      type: object
      required: [id, studentId, sectionId, academicYear, term, exam, subject, marks, maxMarks, percentage, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        studentId: { $ref: '#/components/schemas/Id' }
        sectionId: { $ref: '#/components/schemas/Id' }
        academicYear: { $ref: '#/components/schemas/MarkYear' }
        term: { $ref: '#/components/schemas/MarkTerm' }
        exam: { $ref: '#/components/schemas/MarkExam' }
        subject: { $ref: '#/components/schemas/MarkSubject' }
        marks: { $ref: '#/components/schemas/MarkValue' }
        maxMarks: { $ref: '#/components/schemas/MarkMaximum' }
        percentage: { type: number, format: double, example: 85 }
        version: { $ref: '#/components/schemas/Version' }
    ExamTotal:
      type: object
      required: [academicYear, term, exam, marks, maxMarks, percentage, markIds]
      properties:
        academicYear: { $ref: '#/components/schemas/MarkYear' }
        term: { $ref: '#/components/schemas/MarkTerm' }
        exam: { $ref: '#/components/schemas/MarkExam' }
        marks: { type: number, format: decimal, example: 231.5 }
        maxMarks: { type: number, format: decimal, example: 300 }
        percentage: { type: number, format: double, example: 77.2 }
        markIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
    StudentMarks:
      type: object
      required: [items, exams, nextCursor]
      properties:
        items: { type: array, description: By subject., items: { $ref: '#/components/schemas/MarkRecord' } }
        exams: { type: array, description: 'Oldest first, in the order in which the institution first entered them.', items: { $ref: '#/components/schemas/ExamTotal' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    NewMark:
      type: object
      additionalProperties: false
      required: [term, exam, subject, marks, maxMarks]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        academicYear: { $ref: '#/components/schemas/MarkYear' }
        term: { $ref: '#/components/schemas/MarkTerm' }
        exam: { $ref: '#/components/schemas/MarkExam' }
        subject: { $ref: '#/components/schemas/MarkSubject' }
        marks: { $ref: '#/components/schemas/MarkValue' }
        maxMarks: { $ref: '#/components/schemas/MarkMaximum' }
    MarkEdit:
      type: object
      additionalProperties: false
      properties:
        term: { $ref: '#/components/schemas/MarkTerm' }
        exam: { $ref: '#/components/schemas/MarkExam' }
        subject: { $ref: '#/components/schemas/MarkSubject' }
        marks: { $ref: '#/components/schemas/MarkValue' }
        maxMarks: { $ref: '#/components/schemas/MarkMaximum' }
        version: { $ref: '#/components/schemas/Version' }
    MarkSheetRow:
      type: object
      required: [studentId, name, admissionNo, marks, maxMarks, version]
      properties:
        studentId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        admissionNo: { type: string, example: 2026-0042 }
        marks: { type: number, format: decimal, nullable: true, example: 42.5 }
        maxMarks: { type: number, format: decimal, nullable: true, example: 50 }
        version: { type: integer, description: 0 while the student has no mark., example: 1 }
    MarkSheet:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MarkSheetRow' } }
    MarkSheetEntry:
      type: object
      additionalProperties: false
      required: [studentId, marks]
      properties:
        studentId: { $ref: '#/components/schemas/Id' }
        marks: { type: number, format: decimal, minimum: 0, maximum: 10000, nullable: true, description: Null means no mark., example: 42.5 }
        version: { type: integer, minimum: 0, maximum: 2147483647, example: 0 }
    MarkSheetEdit:
      type: object
      additionalProperties: false
      required: [term, exam, subject, maxMarks, entries]
      properties:
        academicYear: { $ref: '#/components/schemas/MarkYear' }
        term: { $ref: '#/components/schemas/MarkTerm' }
        exam: { $ref: '#/components/schemas/MarkExam' }
        subject: { $ref: '#/components/schemas/MarkSubject' }
        maxMarks: { $ref: '#/components/schemas/MarkMaximum' }
        entries: { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/MarkSheetEntry' } }
    ExamLabel:
      type: object
      required: [term, exam]
      properties:
        term: { $ref: '#/components/schemas/MarkTerm' }
        exam: { $ref: '#/components/schemas/MarkExam' }
    MarkLabels:
      type: object
      required: [academicYears, exams, subjects]
      properties:
        academicYears: { type: array, description: Newest first., items: { $ref: '#/components/schemas/MarkYear' } }
        exams: { type: array, description: Newest first., items: { $ref: '#/components/schemas/ExamLabel' } }
        subjects: { type: array, description: From the timetable and the year's marks., items: { $ref: '#/components/schemas/MarkSubject' } }
    ResultSummary:
      type: object
      required: [markCount, percentage, highestPercentage, lowestPercentage, bandCounts]
      properties:
        markCount: { type: integer, example: 48 }
        percentage: { $ref: '#/components/schemas/Percentage' }
        highestPercentage: { $ref: '#/components/schemas/Percentage' }
        lowestPercentage: { $ref: '#/components/schemas/Percentage' }
        bandCounts:
          type: array
          description: 'Marks below 40%, from 40%, from 60%, from 75% and from 90%.'
          items: { type: integer }
          example: [2, 9, 18, 14, 5]
    SubjectResult:
      type: object
      required: [subject, summary]
      properties:
        subject: { $ref: '#/components/schemas/MarkSubject' }
        summary: { $ref: '#/components/schemas/ResultSummary' }
    SectionResult:
      type: object
      required: [sectionId, sectionLabel, summary, subjects]
      properties:
        sectionId: { $ref: '#/components/schemas/Id' }
        sectionLabel: { type: string, example: B.Sc Physics 2 A }
        summary: { $ref: '#/components/schemas/ResultSummary' }
        subjects: { type: array, description: Lowest percentage first., items: { $ref: '#/components/schemas/SubjectResult' } }
    WeakSubject:
      type: object
      required: [result, section]
      properties:
        result: { $ref: '#/components/schemas/SubjectResult' }
        section: { $ref: '#/components/schemas/SectionResult' }
    ResultsReport:
      type: object
      required: [academicYear, summary, sectionCount, weakestSubjects, items, nextCursor]
      properties:
        academicYear: { $ref: '#/components/schemas/MarkYear' }
        summary: { $ref: '#/components/schemas/ResultSummary' }
        sectionCount: { type: integer, description: The sections that have marks., example: 1 }
        weakestSubjects: { type: array, description: The five lowest percentages of a subject in a section., items: { $ref: '#/components/schemas/WeakSubject' } }
        items: { type: array, description: Lowest percentage first., items: { $ref: '#/components/schemas/SectionResult' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
