openapi: 3.0.3
info:
  title: Rostra API
  version: 1.1.0
  description: |
    `x-roles` lists who may call an operation: a staff role, `account` (signed in, no institution
    yet) or `public`. An operation's tags are the topics that it reads or changes.
    `x-pinned` marks a read whose response the app never evicts from its offline cache.
    `x-replaces-token` marks a write whose response has the `token` that the session uses from then on.
    A create accepts a client-made `id`; repeating it returns the same resource with 200.
    An edit that carries an outdated `version` is refused with 409.
    The pattern `[^\p{Z}\p{C}]` requires a visible character: no Unicode space, control or format character.
    An id of another institution is treated as unknown: 404 on a read, 403 on a write.
security:
  - bearerToken: []
paths: {}
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    PathId: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    SearchQuery: { name: q, in: query, schema: { type: string, maxLength: 100 } }
    PageLimit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 2000, default: 50 } }
    PageCursor: { name: cursor, in: query, schema: { type: string, maxLength: 2000 } }
    RangeFrom: { name: from, in: query, required: true, schema: { $ref: '#/components/schemas/CalendarDate' } }
    RangeTo: { name: to, in: query, required: true, schema: { $ref: '#/components/schemas/CalendarDate' } }
    DepartmentFilter: { name: departmentId, in: query, schema: { $ref: '#/components/schemas/Id' } }
    SectionFilter: { name: sectionId, in: query, schema: { $ref: '#/components/schemas/Id' } }
  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Id: { type: string, format: uuid, example: 6f1c2b7e-3a54-4d0e-9b1a-2c8d5e7f9a10 }
    CalendarDate: { type: string, format: date, description: A date from 1900 to 2199., example: '2026-10-15' }
    Instant: { type: string, format: date-time, example: '2026-10-15T04:54:00Z' }
    Name: { type: string, maxLength: 120, pattern: '[^\p{Z}\p{C}]', example: Asha Rao }
    Note: { type: string, maxLength: 2000, example: Asked about the hostel. }
    Email: { type: string, maxLength: 254, pattern: '^\s*[^\s@<>,;"]+@[^\s@<>,;"]+\.[^\s@<>,;"]+\s*$', example: asha@example.com }
    OptionalEmail: { type: string, maxLength: 254, pattern: '^\s*([^\s@<>,;"]+@[^\s@<>,;"]+\.[^\s@<>,;"]+)?\s*$', example: asha@example.com }
    Phone: { type: string, maxLength: 32, pattern: '^[ +(]*([0-9][ ()./-]*){7,15}$', description: 7 to 15 digits., example: '9000000101' }
    OptionalPhone: { type: string, maxLength: 32, pattern: '^([ +(]*([0-9][ ()./-]*){7,15})?$', description: Empty or 7 to 15 digits., example: '9000000101' }
    Money: { type: number, format: decimal, description: An amount with at most two decimals., example: 12000 }
    Percentage: { type: number, format: double, nullable: true, description: Rounded half up to one decimal; null with no entries., example: 91.4 }
    Version: { type: integer, minimum: 1, maximum: 2147483647, example: 1 }
    NextCursor: { type: string, nullable: true, description: The cursor of the next page; null on the last page., example: null }
    Role: { type: string, enum: [admin, faculty, hr, management], example: faculty }
    Topic:
      type: string
      description: A group of records. Operation tags, change events and audit entries all name topics.
      enum: [institution, sections, staff, timetable, students, attendance, enquiries, fees, marks, tasks, worksheets, leave, notifications]
      example: students
    Problem:
      type: object
      description: RFC 9457 problem details. A code can add members of its own.
      required: [title, status, code, detail, requestId]
      additionalProperties: true
      properties:
        title: { type: string }
        status: { type: integer }
        code: { type: string, description: Stable identifier of the cause. }
        detail: { type: string }
        requestId: { type: string }
        fields:
          type: object
          description: The cause for each invalid field, keyed by its dotted path.
          additionalProperties: { type: string }
