paths:
  /sections:
    get:
      operationId: listSections
      summary: List sections by course, year and name
      description: >-
        A page has 100 sections by default. Each word of `q` must occur in the label or the department's name,
        ignoring case, accents and apostrophes.
      tags: [sections, institution, students]
      x-roles: [admin, faculty, hr, management]
      x-response-version: 2
      parameters:
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/StudyYearFilter'
        - { name: course, in: query, description: A course's exact name., schema: { type: string, maxLength: 120 } }
        - { name: facultyId, in: query, description: A member whom the section lists as faculty., schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/SectionPageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200': { description: One page of sections., content: { application/json: { schema: { $ref: '#/components/schemas/SectionList' } } } }
    post:
      operationId: createSection
      summary: Add a section
      description: Refused with `section_name_taken`, and with `faculty_not_eligible` for a deactivated or HR member.
      tags: [sections]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewSection' } } } }
      responses:
        '201': { description: Created., content: { application/json: { schema: { $ref: '#/components/schemas/Section' } } } }
        '200': { description: Already created with this id., content: { application/json: { schema: { $ref: '#/components/schemas/Section' } } } }
  /sections/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getSection
      summary: Read a section
      tags: [sections, institution, students]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The section., content: { application/json: { schema: { $ref: '#/components/schemas/Section' } } } }
    patch:
      operationId: updateSection
      summary: Edit a section or its faculty
      description: Removing a member who has timetable slots is refused with `faculty_in_timetable`, which adds `facultyName` and `slotCount`.
      tags: [sections]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SectionEdit' } } } }
      responses:
        '200': { description: Saved., content: { application/json: { schema: { $ref: '#/components/schemas/Section' } } } }
    delete:
      operationId: deleteSection
      summary: Delete a section that never had students, with its timetable and fees
      description: Refused with `section_in_use`, which adds `studentCount` (current and former) and `sessionCount`.
      tags: [sections, timetable]
      x-roles: [admin, management]
      responses:
        '204': { description: Deleted. }
  /courses:
    get:
      operationId: listCourses
      summary: List all courses that have a section, by name
      description: A course is listed once for each department that has a section of it.
      tags: [sections, institution]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The courses., content: { application/json: { schema: { $ref: '#/components/schemas/CourseList' } } } }
components:
  parameters:
    SectionPageLimit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 2000, default: 100 } }
  schemas:
    Section:
      type: object
      required: [id, departmentId, departmentName, course, year, name, label, facultyIds, studentCount, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        departmentId: { $ref: '#/components/schemas/Id' }
        departmentName: { type: string, example: Physics }
        course: { type: string, example: B.Sc Physics }
        year: { type: integer, example: 2 }
        name: { type: string, example: A }
        label: { type: string, example: B.Sc Physics 2 A }
        facultyIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        studentCount: { type: integer, description: Active students., example: 48 }
        version: { $ref: '#/components/schemas/Version' }
    SectionList:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Section' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer, description: The matching sections of all pages., example: 1 }
    Course:
      type: object
      required: [name, departmentId, departmentName]
      properties:
        name: { type: string, example: B.Sc Physics }
        departmentId: { $ref: '#/components/schemas/Id' }
        departmentName: { type: string, example: Physics }
    CourseList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Course' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    NewSection:
      type: object
      additionalProperties: false
      required: [departmentId, course, year, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        departmentId: { $ref: '#/components/schemas/Id' }
        course: { type: string, maxLength: 120, pattern: '[^\p{Z}\p{C}]', example: B.Sc Physics }
        year: { type: integer, minimum: 1, maximum: 5, example: 2 }
        name: { type: string, maxLength: 40, pattern: '[^\p{Z}\p{C}]', example: A }
        facultyIds: { type: array, maxItems: 100, uniqueItems: true, items: { $ref: '#/components/schemas/Id' } }
    SectionEdit:
      type: object
      additionalProperties: false
      properties:
        departmentId: { $ref: '#/components/schemas/Id' }
        course: { type: string, maxLength: 120, pattern: '[^\p{Z}\p{C}]', example: B.Sc Physics }
        year: { type: integer, minimum: 1, maximum: 5, example: 2 }
        name: { type: string, maxLength: 40, pattern: '[^\p{Z}\p{C}]', example: A }
        facultyIds: { type: array, maxItems: 100, uniqueItems: true, items: { $ref: '#/components/schemas/Id' } }
        version: { $ref: '#/components/schemas/Version' }
