paths:
  /departments:
    get:
      operationId: listDepartments
      summary: List all departments by name
      tags: [institution, sections, staff]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The departments., content: { application/json: { schema: { $ref: '#/components/schemas/DepartmentList' } } } }
    post:
      operationId: createDepartment
      summary: Add a department
      tags: [institution]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewDepartment' } } } }
      responses:
        '201': { description: Created., content: { application/json: { schema: { $ref: '#/components/schemas/Department' } } } }
        '200': { description: Already created with this id., content: { application/json: { schema: { $ref: '#/components/schemas/Department' } } } }
  /departments/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    patch:
      operationId: updateDepartment
      summary: Rename a department
      tags: [institution]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/DepartmentEdit' } } } }
      responses:
        '200': { description: Renamed., content: { application/json: { schema: { $ref: '#/components/schemas/Department' } } } }
    delete:
      operationId: deleteDepartment
      summary: Delete a department that has no sections or staff
      description: Refused with `department_in_use`, which adds `sectionCount` and `staffCount`.
      tags: [institution]
      x-roles: [admin, management]
      responses:
        '204': { description: Deleted. }
components:
  schemas:
    Department:
      type: object
      required: [id, institutionId, name, sectionCount, staffCount, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        institutionId: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: Physics }
        sectionCount: { type: integer, example: 3 }
        staffCount: { type: integer, example: 6 }
        version: { $ref: '#/components/schemas/Version' }
    DepartmentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Department' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    NewDepartment:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
    DepartmentEdit:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        version: { $ref: '#/components/schemas/Version' }
