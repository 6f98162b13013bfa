paths:
  /rollover:
    get:
      operationId: getRolloverPlan
      summary: Suggest the next academic year and each section's next section
      tags: [institution, sections, students, fees, attendance]
      x-roles: [management]
      responses:
        '200': { description: The suggested plan., content: { application/json: { schema: { $ref: '#/components/schemas/RolloverPlan' } } } }
    post:
      operationId: rollOverYear
      summary: Start the next academic year in one transaction
      description: |
        Repeating it with the same two year names changes nothing and returns the first result with 200.
        Refused with `academic_year_changed`, `academic_year_not_started`, `academic_year_name_taken`,
        `start_too_early` (adds `earliestStartDate`) or `section_missing`.
      tags: [institution, sections, students, fees, marks, attendance]
      x-roles: [management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewRollover' } } } }
      responses:
        '201': { description: The year has started., content: { application/json: { schema: { $ref: '#/components/schemas/RolloverResult' } } } }
        '200': { description: The year had already been started., content: { application/json: { schema: { $ref: '#/components/schemas/RolloverResult' } } } }
  /rollover/preview:
    post:
      operationId: previewRollover
      summary: Compute the result of a rollover and save nothing
      tags: []
      x-roles: [management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewRollover' } } } }
      responses:
        '200': { description: What the rollover would do., content: { application/json: { schema: { $ref: '#/components/schemas/RolloverResult' } } } }
components:
  schemas:
    RolloverPlanSection:
      type: object
      required: [id, label, studentCount, nextSectionId, fee]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        label: { type: string, example: B.Sc Physics 2 A }
        studentCount: { type: integer, description: Active students., example: 48 }
        nextSectionId: { type: string, format: uuid, nullable: true, description: Null when the course has no later year. }
        fee: { type: number, format: decimal, nullable: true, description: The current year's fee., example: 60000 }
    RolloverPlan:
      type: object
      required: [fromAcademicYear, fromStartDate, fromEndDate, academicYear, startDate, endDate, sections]
      properties:
        fromAcademicYear: { type: string, example: 2026-27 }
        fromStartDate: { type: string, format: date, example: '2026-06-01' }
        fromEndDate: { type: string, format: date, example: '2027-05-31' }
        academicYear: { type: string, example: 2027-28 }
        startDate: { type: string, format: date, description: The earliest date that is accepted., example: '2027-06-01' }
        endDate: { type: string, format: date, example: '2028-05-31' }
        sections: { type: array, items: { $ref: '#/components/schemas/RolloverPlanSection' } }
    RolloverOutcome: { type: string, enum: [promote, graduate, stay], example: graduate }
    RolloverSection:
      type: object
      additionalProperties: false
      required: [sectionId, outcome]
      properties:
        sectionId: { $ref: '#/components/schemas/Id' }
        outcome: { $ref: '#/components/schemas/RolloverOutcome' }
        nextSectionId: { type: string, format: uuid, description: Required for `promote`. }
        fee: { type: number, format: decimal, minimum: 0, maximum: 9999999999, description: The section's fee in the new year., example: 63000 }
    NewRollover:
      type: object
      additionalProperties: false
      required: [fromAcademicYear, academicYear, startDate, endDate, sections, heldBackStudentIds]
      properties:
        fromAcademicYear: { type: string, maxLength: 40, pattern: '[^\p{Z}\p{C}]', example: 2026-27 }
        academicYear: { type: string, maxLength: 40, pattern: '[^\p{Z}\p{C}]', example: 2027-28 }
        startDate: { type: string, format: date, example: '2027-06-01' }
        endDate: { type: string, format: date, example: '2028-05-31' }
        sections: { type: array, maxItems: 2000, description: Every section that has active students., items: { $ref: '#/components/schemas/RolloverSection' } }
        heldBackStudentIds: { type: array, maxItems: 10000, uniqueItems: true, items: { $ref: '#/components/schemas/Id' } }
    RolloverSectionCount:
      type: object
      required: [id, label, studentCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        label: { type: string, example: B.Sc Physics 2 A }
        studentCount: { type: integer, example: 46 }
    RolloverResult:
      type: object
      required: [academicYear, promotedCount, graduatedCount, heldBackCount, unchangedCount, sections]
      properties:
        academicYear: { type: string, example: 2027-28 }
        promotedCount: { type: integer, example: 396 }
        graduatedCount: { type: integer, example: 198 }
        heldBackCount: { type: integer, example: 6 }
        unchangedCount: { type: integer, description: 'Students whose section stays, or who were admitted or placed for the new year.', example: 0 }
        sections: { type: array, description: Active students after the rollover., items: { $ref: '#/components/schemas/RolloverSectionCount' } }
