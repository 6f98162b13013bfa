paths:
  /section-fees:
    get:
      operationId: listSectionFees
      summary: List sections with their fee for an academic year, by course, year and name
      description: A page has 100 sections by default.
      tags: [fees, sections, institution]
      x-roles: [admin, faculty, management]
      x-response-version: 2
      parameters:
        - { name: academicYear, in: query, description: The default is the current year., schema: { type: string, maxLength: 120 } }
        - $ref: '#/components/parameters/SectionPageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200': { description: One page of sections., content: { application/json: { schema: { $ref: '#/components/schemas/SectionFeeList' } } } }
  /sections/{id}/fee:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      operationId: setSectionFee
      summary: Set a section's fee for an academic year
      tags: [fees]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SectionFeeEdit' } } } }
      responses:
        '200': { description: Saved., content: { application/json: { schema: { $ref: '#/components/schemas/SectionFee' } } } }
  /students/{id}/concession:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      operationId: setConcession
      summary: Set a student's concession for an academic year; an amount of 0 removes it
      description: An amount above the fee is refused with `concession_exceeds_fee`.
      tags: [fees]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ConcessionEdit' } } } }
      responses:
        '200': { description: Saved., content: { application/json: { schema: { $ref: '#/components/schemas/FeeAccount' } } } }
components:
  schemas:
    SectionFee:
      type: object
      required: [sectionId, course, year, name, label, amount, version]
      properties:
        sectionId: { $ref: '#/components/schemas/Id' }
        course: { type: string, example: B.Sc Physics }
        year: { type: integer, example: 2 }
        name: { type: string, example: A }
        label: { type: string, example: B.Sc Physics 2 A }
        amount: { type: number, format: decimal, nullable: true, description: Null until a fee is set., example: 60000 }
        version: { $ref: '#/components/schemas/Version' }
    SectionFeeList:
      type: object
      required: [academicYear, academicYears, items, nextCursor, unsetCount]
      properties:
        academicYear: { type: string, example: 2026-27 }
        academicYears: { type: array, description: 'All years of the institution, latest first.', items: { type: string, example: 2026-27 } }
        items: { type: array, items: { $ref: '#/components/schemas/SectionFee' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        unsetCount: { type: integer, description: The sections of all pages that have no fee., example: 0 }
    SectionFeeEdit:
      type: object
      additionalProperties: false
      required: [amount]
      properties:
        academicYear: { type: string, maxLength: 120, description: The default is the current year., example: 2026-27 }
        amount: { type: number, format: decimal, minimum: 0, maximum: 999999999.99, example: 60000 }
        version: { $ref: '#/components/schemas/Version' }
    ConcessionEdit:
      type: object
      additionalProperties: false
      required: [amount]
      properties:
        academicYear: { type: string, maxLength: 120, description: One of the student's years; the default is their latest., example: 2026-27 }
        amount: { type: number, format: decimal, minimum: 0, maximum: 999999999.99, example: 6000 }
        reason: { type: string, maxLength: 120, example: Merit scholarship }
        version: { $ref: '#/components/schemas/Version' }
