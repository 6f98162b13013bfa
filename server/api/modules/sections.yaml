paths:
  /sections:
    get:
      operationId: listSections
      summary: List all sections by course, year and name
      tags: [sections, institution, students]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The sections., content: { application/json: { schema: { $ref: '#/components/schemas/SectionList' } } } }
components:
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
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Section' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
