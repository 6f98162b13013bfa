paths:
  /institutions:
    post:
      operationId: createInstitution
      summary: Set up an institution, with the caller as its Management
      description: |
        The academic year must contain today. By default it lasts a year from the latest 1 June, or from
        1 January when its name is the calendar year. Other defaults are UTC, USD and en-US.
        A member of an institution is refused with `already_set_up` (409).
      tags: [institution, staff]
      x-roles: [account, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewInstitution' } } } }
      responses:
        '201': { description: Created., content: { application/json: { schema: { $ref: '#/components/schemas/Institution' } } } }
        '200': { description: Already created with this id., content: { application/json: { schema: { $ref: '#/components/schemas/Institution' } } } }
  /institution:
    patch:
      operationId: updateInstitution
      summary: Change the settings of the caller's institution
      description: The academic year's name and dates are those of the current year.
      tags: [institution]
      x-roles: [management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/InstitutionEdit' } } } }
      responses:
        '200': { description: Changed., content: { application/json: { schema: { $ref: '#/components/schemas/Institution' } } } }
components:
  schemas:
    Institution:
      type: object
      required: [id, name, academicYear, academicYearStart, academicYearEnd, timeZone, currency, numberLocale, attendanceTarget, version, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: Lakeside College }
        academicYear: { type: string, example: 2026-27 }
        academicYearStart: { type: string, format: date, example: '2026-06-01' }
        academicYearEnd: { type: string, format: date, example: '2027-05-31' }
        timeZone: { type: string, example: Asia/Kolkata }
        currency: { type: string, example: INR }
        numberLocale: { type: string, description: The BCP 47 locale that formats numbers., example: en-IN }
        attendanceTarget: { type: integer, example: 75 }
        version: { $ref: '#/components/schemas/Version' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    TimeZoneName: { type: string, maxLength: 64, pattern: '^[A-Za-z0-9_+-]+(/[A-Za-z0-9_+-]+)*$', description: An IANA time zone., example: Asia/Kolkata }
    CurrencyCode: { type: string, maxLength: 3, pattern: '^[A-Z]{3}$', description: An ISO 4217 code., example: INR }
    NumberLocale: { type: string, maxLength: 16, pattern: '^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|[0-9]{3}))?$', description: A BCP 47 tag., example: en-IN }
    NewInstitution:
      type: object
      additionalProperties: false
      required: [name, academicYear, departments]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        academicYear: { type: string, maxLength: 40, pattern: '[^\p{Z}\p{C}]', example: 2026-27 }
        academicYearStart: { type: string, format: date, example: '2026-06-01' }
        academicYearEnd: { type: string, format: date, example: '2027-05-31' }
        timeZone: { $ref: '#/components/schemas/TimeZoneName' }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        numberLocale: { $ref: '#/components/schemas/NumberLocale' }
        departments: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/Name' } }
    InstitutionEdit:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        academicYear: { type: string, maxLength: 40, pattern: '[^\p{Z}\p{C}]', example: 2026-27 }
        academicYearStart: { type: string, format: date, example: '2026-06-01' }
        academicYearEnd: { type: string, format: date, example: '2027-05-31' }
        timeZone: { $ref: '#/components/schemas/TimeZoneName' }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        numberLocale: { $ref: '#/components/schemas/NumberLocale' }
        attendanceTarget: { type: integer, minimum: 1, maximum: 100, example: 75 }
        version: { $ref: '#/components/schemas/Version' }
