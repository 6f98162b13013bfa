paths:
  /audit-entries:
    get:
      operationId: listAuditEntries
      summary: List changes, newest first
      description: Lists only the topics that the caller's role may read in full.
      tags: [institution, sections, staff, timetable, students, attendance, enquiries, fees, marks, tasks, worksheets, leave]
      x-roles: [admin, management]
      parameters:
        - { name: topic, in: query, schema: { $ref: '#/components/schemas/Topic' } }
        - { name: actorId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: studentId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: from, in: query, schema: { $ref: '#/components/schemas/CalendarDate' } }
        - { name: to, in: query, schema: { $ref: '#/components/schemas/CalendarDate' } }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: A page of entries., content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntryList' } } } }
components:
  schemas:
    AuditChange:
      type: object
      description: One field's values as text. An empty string stands for no value.
      required: [field, before, after]
      properties:
        field: { type: string, example: guardianPhone }
        before: { type: string, example: '9000000201' }
        after: { type: string, example: '9000000305' }
    AuditEntry:
      type: object
      required: [id, topic, action, actorId, actorName, recordId, recordLabel, studentId, studentName, changes, createdAt]
      properties:
        id: { type: integer, format: int64, example: 1042 }
        topic: { $ref: '#/components/schemas/Topic' }
        action: { type: string, description: noun.past_participle, example: student.updated }
        actorId: { $ref: '#/components/schemas/Id' }
        actorName: { type: string, example: Leela Pillai }
        recordId: { $ref: '#/components/schemas/Id' }
        recordLabel: { type: string, example: Diya Menon }
        studentId: { type: string, format: uuid, nullable: true, example: null }
        studentName: { type: string, nullable: true, example: null }
        changes: { type: array, items: { $ref: '#/components/schemas/AuditChange' } }
        createdAt: { $ref: '#/components/schemas/Instant' }
    AuditEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
