paths:
  /students:
    get:
      operationId: listStudents
      summary: Search students by name, admission number or phone, sorted by name; names that start with q come first
      tags: [students, sections, institution, attendance]
      x-roles: [admin, faculty, management]
      parameters:
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/SectionFilter'
        - $ref: '#/components/parameters/StudyYearFilter'
        - $ref: '#/components/parameters/StudentStatusFilter'
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200': { description: One page of students., content: { application/json: { schema: { $ref: '#/components/schemas/StudentList' } } } }
    post:
      operationId: admitStudent
      summary: Admit a student and assign the next admission number
      description: With `enquiryId` it converts that enquiry; a converted or lost one is refused with `enquiry_closed`.
      tags: [students, enquiries]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewStudent' } } } }
      responses:
        '201': { description: Admitted., content: { application/json: { schema: { $ref: '#/components/schemas/Student' } } } }
        '200': { description: Already admitted with this id., content: { application/json: { schema: { $ref: '#/components/schemas/Student' } } } }
  /students/export:
    get:
      operationId: exportStudents
      summary: List the full records that match the filters of listStudents, without erased students
      tags: [students, sections]
      x-roles: [admin, management]
      parameters:
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/SectionFilter'
        - $ref: '#/components/parameters/StudyYearFilter'
        - $ref: '#/components/parameters/StudentStatusFilter'
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200': { description: One page of records., content: { application/json: { schema: { $ref: '#/components/schemas/StudentRecordList' } } } }
  /students/count:
    get:
      operationId: countStudents
      summary: Count the institution's active students
      tags: [students]
      x-roles: [admin, faculty, management]
      responses:
        '200': { description: The count., content: { application/json: { schema: { $ref: '#/components/schemas/StudentCount' } } } }
  /students/duplicates:
    get:
      operationId: listLikelyDuplicates
      summary: List up to five students who have this phone, or this name and no other date of birth
      tags: [students]
      x-roles: [admin, management]
      parameters:
        - { name: name, in: query, required: true, schema: { $ref: '#/components/schemas/Name' } }
        - { name: dob, in: query, schema: { $ref: '#/components/schemas/CalendarDate' } }
        - { name: phone, in: query, schema: { $ref: '#/components/schemas/OptionalPhone' } }
      responses:
        '200': { description: The likely duplicates., content: { application/json: { schema: { $ref: '#/components/schemas/StudentRecordList' } } } }
  /students/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getStudent
      summary: Get a student's record
      tags: [students, sections, institution]
      x-roles: [admin, faculty, management]
      responses:
        '200': { description: The student., content: { application/json: { schema: { $ref: '#/components/schemas/Student' } } } }
    patch:
      operationId: updateStudent
      summary: Edit a student's details
      description: The admission number never changes. An erased student is refused with `student_erased`.
      tags: [students]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/StudentEdit' } } } }
      responses:
        '200': { description: Saved., content: { application/json: { schema: { $ref: '#/components/schemas/Student' } } } }
  /students/{id}/memberships:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: listSectionMemberships
      summary: List the sections that a student has been in, latest first
      tags: [students, sections]
      x-roles: [admin, faculty, management]
      responses:
        '200': { description: The memberships., content: { application/json: { schema: { $ref: '#/components/schemas/SectionMembershipList' } } } }
  /students/{id}/transfers:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      operationId: transferStudent
      summary: Move an active student to another section from a date
      tags: [students]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/StudentTransfer' } } } }
      responses:
        '201': { description: Transferred., content: { application/json: { schema: { $ref: '#/components/schemas/Student' } } } }
  /students/{id}/status-changes:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      operationId: changeStudentStatus
      summary: Withdraw or graduate an active student, or readmit a former one
      tags: [students]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/StudentStatusChange' } } } }
      responses:
        '201': { description: Changed., content: { application/json: { schema: { $ref: '#/components/schemas/Student' } } } }
components:
  parameters:
    StudyYearFilter: { name: year, in: query, schema: { type: integer, minimum: 1, maximum: 5 } }
    StudentStatusFilter: { name: status, in: query, schema: { $ref: '#/components/schemas/StudentStatus' } }
  schemas:
    StudentStatus: { type: string, enum: [active, withdrawn, graduated], example: active }
    StudentGender: { type: string, maxLength: 40, description: 'female, male, other, the student''s own term, or empty.', example: female }
    StudentAddress: { type: string, maxLength: 500, example: '12 Lake View Road, Pune' }
    GuardianName: { type: string, maxLength: 120, example: Suresh Menon }
    Student:
      type: object
      required:
        [id, institutionId, admissionNo, name, dob, gender, phone, email, address, guardianName, guardianPhone, sectionId, sectionLabel,
         sectionName, course, year, departmentId, departmentName, admissionDate, status, leftOn, enquiryId, erasedAt, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        institutionId: { $ref: '#/components/schemas/Id' }
        admissionNo: { type: string, example: 2025-0142 }
        name: { type: string, example: Diya Menon }
        dob: { type: string, format: date, nullable: true, example: '2007-03-14' }
        gender: { $ref: '#/components/schemas/StudentGender' }
        phone: { $ref: '#/components/schemas/OptionalPhone' }
        email: { $ref: '#/components/schemas/OptionalEmail' }
        address: { $ref: '#/components/schemas/StudentAddress' }
        guardianName: { $ref: '#/components/schemas/GuardianName' }
        guardianPhone: { $ref: '#/components/schemas/OptionalPhone' }
        sectionId: { $ref: '#/components/schemas/Id' }
        sectionLabel: { type: string, example: B.Sc Physics 2 A }
        sectionName: { type: string, example: A }
        course: { type: string, example: B.Sc Physics }
        year: { type: integer, example: 2 }
        departmentId: { $ref: '#/components/schemas/Id' }
        departmentName: { type: string, example: Physics }
        admissionDate: { $ref: '#/components/schemas/CalendarDate' }
        status: { $ref: '#/components/schemas/StudentStatus' }
        leftOn: { type: string, format: date, nullable: true, description: A former student's first date on no roster., example: null }
        enquiryId: { type: string, format: uuid, nullable: true, example: null }
        erasedAt: { type: string, format: date-time, nullable: true, example: null }
        version: { $ref: '#/components/schemas/Version' }
    StudentRecordList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Student' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    StudentSummary:
      type: object
      required: [id, admissionNo, name, sectionId, sectionLabel, status, attendancePercentage]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        admissionNo: { type: string, example: 2025-0142 }
        name: { type: string, example: Diya Menon }
        sectionId: { $ref: '#/components/schemas/Id' }
        sectionLabel: { type: string, example: B.Sc Physics 2 A }
        status: { $ref: '#/components/schemas/StudentStatus' }
        attendancePercentage: { $ref: '#/components/schemas/Percentage' }
    StudentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StudentSummary' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    StudentCount:
      type: object
      required: [activeCount]
      properties:
        activeCount: { type: integer, example: 48 }
    NewStudent:
      type: object
      additionalProperties: false
      required: [name, sectionId, admissionDate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        dob: { type: string, format: date, example: '2007-03-14' }
        gender: { $ref: '#/components/schemas/StudentGender' }
        phone: { $ref: '#/components/schemas/OptionalPhone' }
        email: { $ref: '#/components/schemas/OptionalEmail' }
        address: { $ref: '#/components/schemas/StudentAddress' }
        guardianName: { $ref: '#/components/schemas/GuardianName' }
        guardianPhone: { $ref: '#/components/schemas/OptionalPhone' }
        sectionId: { $ref: '#/components/schemas/Id' }
        admissionDate: { $ref: '#/components/schemas/CalendarDate' }
        enquiryId: { $ref: '#/components/schemas/Id' }
    StudentEdit:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        dob: { type: string, format: date, example: '2007-03-14' }
        gender: { $ref: '#/components/schemas/StudentGender' }
        phone: { $ref: '#/components/schemas/OptionalPhone' }
        email: { $ref: '#/components/schemas/OptionalEmail' }
        address: { $ref: '#/components/schemas/StudentAddress' }
        guardianName: { $ref: '#/components/schemas/GuardianName' }
        guardianPhone: { $ref: '#/components/schemas/OptionalPhone' }
        admissionDate: { $ref: '#/components/schemas/CalendarDate' }
        version: { $ref: '#/components/schemas/Version' }
    StudentTransfer:
      type: object
      additionalProperties: false
      required: [sectionId, date]
      properties:
        sectionId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
    StudentStatusChange:
      type: object
      additionalProperties: false
      description: '`date` is the first date with the new status. A readmission without `sectionId` returns to the last section.'
      required: [status, date]
      properties:
        status: { $ref: '#/components/schemas/StudentStatus' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        sectionId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/Note' }
    SectionMembership:
      type: object
      required: [sectionId, sectionLabel, fromDate, untilDate]
      properties:
        sectionId: { $ref: '#/components/schemas/Id' }
        sectionLabel: { type: string, example: B.Sc Physics 2 A }
        fromDate: { $ref: '#/components/schemas/CalendarDate' }
        untilDate: { type: string, format: date, nullable: true, description: The first date outside the section., example: null }
    SectionMembershipList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SectionMembership' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
