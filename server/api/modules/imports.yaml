paths:
  /students/import:
    post:
      operationId: importStudents
      summary: Preview or import students from a CSV or XLSX file
      description: |
        Valid rows are saved in one transaction; duplicates and rejected rows are left out.
        The file holds at most 10 MB and 20,000 rows.
      tags: [students]
      x-roles: [admin, management]
      x-body-limit: 10551296
      parameters:
        - $ref: '#/components/parameters/ImportDryRun'
        - $ref: '#/components/parameters/ImportSheet'
        - $ref: '#/components/parameters/ImportColumns'
        - { name: dateOrder, in: query, schema: { $ref: '#/components/schemas/DateOrder' } }
        - { name: sectionId, in: query, description: For rows that name no section., schema: { $ref: '#/components/schemas/Id' } }
        - { name: admissionDate, in: query, description: For rows that have none., schema: { $ref: '#/components/schemas/CalendarDate' } }
      requestBody: { required: true, content: { multipart/form-data: { schema: { $ref: '#/components/schemas/ImportUpload' } } } }
      responses:
        '200': { description: What was or would be imported., content: { application/json: { schema: { $ref: '#/components/schemas/ImportReport' } } } }
  /staff/import:
    post:
      operationId: importStaff
      summary: Preview or invite staff from a CSV or XLSX file
      description: Works like importStudents. Each valid row is mailed an invitation, so the file holds at most 1,000 rows.
      tags: [staff]
      x-roles: [hr, management]
      x-body-limit: 10551296
      parameters:
        - $ref: '#/components/parameters/ImportDryRun'
        - $ref: '#/components/parameters/ImportSheet'
        - $ref: '#/components/parameters/ImportColumns'
        - { name: role, in: query, description: For rows that have none., schema: { $ref: '#/components/schemas/Role' } }
      requestBody: { required: true, content: { multipart/form-data: { schema: { $ref: '#/components/schemas/ImportUpload' } } } }
      responses:
        '200': { description: What was or would be imported., content: { application/json: { schema: { $ref: '#/components/schemas/ImportReport' } } } }
components:
  parameters:
    ImportDryRun: { name: dryRun, in: query, description: Report without saving., schema: { type: boolean, default: false } }
    ImportSheet: { name: sheet, in: query, description: The worksheet to read; by default the first with the most known headers., schema: { type: string, maxLength: 100 } }
    ImportColumns:
      name: columns
      in: query
      description: One ImportField per column, separated by commas. It replaces the matching by header.
      schema: { type: string, maxLength: 4000, example: 'name,ignored,dob' }
  schemas:
    ImportUpload:
      type: object
      additionalProperties: false
      required: [file]
      properties:
        file: { type: string, format: binary, maxLength: 10485760 }
    DateOrder: { type: string, enum: [day_first, month_first], example: day_first }
    ImportField:
      type: string
      enum:
        [ignored, admissionNo, name, firstName, middleName, lastName, dob, gender, phone, email, address, guardianName, guardianPhone,
         department, course, year, section, admissionDate, status, leftOn, role]
      example: name
    ImportColumn:
      type: object
      required: [header, field, sampleValue]
      properties:
        header: { type: string, example: Student Name }
        field: { $ref: '#/components/schemas/ImportField' }
        sampleValue: { type: string, description: The column's first value., example: Diya Menon }
    ImportErrorCode:
      type: string
      enum:
        [value_required, value_too_long, extra_cells, invalid_date, date_order_unknown, dob_too_late, admission_date_too_late,
         left_before_admission, invalid_phone, phone_rounded, invalid_email, invalid_year, invalid_status, invalid_role, role_not_allowed,
         unknown_department, unknown_course, unknown_year, unknown_section, section_ambiguous, admission_no_taken]
      example: invalid_date
    ImportError:
      type: object
      required: [row, column, field, code, value, context]
      properties:
        row: { type: integer, description: The row number that a spreadsheet shows., example: 57 }
        column: { type: string, description: The column's header; empty when the file has no such column., example: D.O.B }
        field: { $ref: '#/components/schemas/ImportField' }
        code: { $ref: '#/components/schemas/ImportErrorCode' }
        value: { type: string, example: 31/02/2008 }
        context: { type: string, description: 'The course and year that were searched, or the holder of an admission number.', example: '' }
    ImportPerson:
      type: object
      required: [row, name, description]
      properties:
        row: { type: integer, example: 4 }
        name: { type: string, example: Diya Menon }
        description: { type: string, description: A student's section or a member's email., example: B.Com 1 B }
    ImportRejectedRow:
      type: object
      required: [row, cells]
      properties:
        row: { type: integer, example: 57 }
        cells: { type: array, items: { type: string } }
    ImportReport:
      type: object
      required:
        [validCount, duplicateCount, errors, rejectedRows, validSample, duplicateSample, columns, fields, missingFields, dateOrder,
         ambiguousDate, sheet, sheets]
      properties:
        validCount: { type: integer, example: 412 }
        duplicateCount: { type: integer, description: Rows whose person is already stored or is on an earlier row., example: 6 }
        errors: { type: array, items: { $ref: '#/components/schemas/ImportError' } }
        rejectedRows: { type: array, items: { $ref: '#/components/schemas/ImportRejectedRow' } }
        validSample: { type: array, description: The first 20 valid rows., items: { $ref: '#/components/schemas/ImportPerson' } }
        duplicateSample: { type: array, description: The first 20 duplicates., items: { $ref: '#/components/schemas/ImportPerson' } }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        fields: { type: array, description: The fields that a column can take., items: { $ref: '#/components/schemas/ImportField' } }
        missingFields:
          type: array
          description: Required fields with neither a column nor a parameter. No row is checked until it is empty.
          items: { $ref: '#/components/schemas/ImportField' }
          example: []
        dateOrder: { type: string, nullable: true, description: The DateOrder in use; null when none is needed or known., example: day_first }
        ambiguousDate: { type: string, nullable: true, description: Set when the file cannot settle the order of day and month., example: null }
        sheet: { type: string, description: The worksheet that was read; empty for CSV., example: Students }
        sheets: { type: array, items: { type: string } }
