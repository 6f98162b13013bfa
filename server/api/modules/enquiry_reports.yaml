paths:
  /reports/enquiries:
    get:
      operationId: getEnquiryReport
      summary: Get the conversion of the enquiries created in a range
      description: An enquiry belongs to each department with a section that teaches its course.
      tags: [enquiries, sections, staff]
      x-roles: [admin, management]
      parameters:
        - { $ref: '#/components/parameters/RangeFrom' }
        - { $ref: '#/components/parameters/RangeTo' }
        - { $ref: '#/components/parameters/DepartmentFilter' }
      responses:
        '200': { description: The report., content: { application/json: { schema: { $ref: '#/components/schemas/EnquiryReport' } } } }
  /reports/enquiries/rows:
    get:
      operationId: listEnquiryReportRows
      summary: List the enquiries behind a figure, newest first
      tags: [enquiries, sections, staff]
      x-roles: [admin, management]
      parameters:
        - { $ref: '#/components/parameters/RangeFrom' }
        - { $ref: '#/components/parameters/RangeTo' }
        - { $ref: '#/components/parameters/DepartmentFilter' }
        - { name: dimension, in: query, schema: { $ref: '#/components/schemas/EnquiryDimension' } }
        - { name: key, in: query, description: 'The key of a group of dimension; empty by default.', schema: { type: string, maxLength: 2000 } }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: The enquiries., content: { application/json: { schema: { $ref: '#/components/schemas/EnquiryReportPage' } } } }
components:
  schemas:
    EnquiryDimension: { type: string, enum: [status, source, course, staff, lost_reason, time_to_convert], example: status }
    EnquiryGroup:
      type: object
      required: [dimension, key, label, count, convertedCount, conversionRate]
      properties:
        dimension: { $ref: '#/components/schemas/EnquiryDimension' }
        key: { type: string, description: 'For time_to_convert, the least day count of the interval: 0, 1, 8, 15 or 31.', example: 'walk_in' }
        label: { type: string, description: 'The course, reason or staff name as written; otherwise the key.', example: 'walk_in' }
        count: { type: integer, example: 160 }
        convertedCount: { type: integer, example: 52 }
        conversionRate: { $ref: '#/components/schemas/Percentage' }
    EnquiryReport:
      type: object
      required: [total, convertedCount, conversionRate, previousTotal, previousConversionRate, medianDaysToConvert, groups]
      properties:
        total: { type: integer, example: 160 }
        convertedCount: { type: integer, example: 52 }
        conversionRate: { $ref: '#/components/schemas/Percentage' }
        previousTotal: { type: integer, example: 140 }
        previousConversionRate: { $ref: '#/components/schemas/Percentage' }
        medianDaysToConvert: { type: number, nullable: true, example: 9.5 }
        groups: { type: array, description: 'The groups of every dimension, largest first.', items: { $ref: '#/components/schemas/EnquiryGroup' } }
    EnquiryReportRow:
      type: object
      required: [id, name, phone, course, source, status, lostReason, staffName, createdOn, daysToConvert]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: 'Rohan Gupta' }
        phone: { type: string, example: '9000000101' }
        course: { type: string, example: 'B.Sc Physics' }
        source: { $ref: '#/components/schemas/EnquirySource' }
        status: { $ref: '#/components/schemas/EnquiryStatus' }
        lostReason: { type: string, example: 'Fees too high' }
        staffName: { type: string, example: 'Leela Pillai' }
        createdOn: { $ref: '#/components/schemas/CalendarDate' }
        daysToConvert: { type: integer, nullable: true, example: 9 }
    EnquiryReportPage:
      type: object
      required: [items, nextCursor, totalCount, convertedCount, conversionRate]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EnquiryReportRow' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer, description: 'The row count of all pages.', example: 1 }
        convertedCount: { type: integer, example: 1 }
        conversionRate: { $ref: '#/components/schemas/Percentage' }
