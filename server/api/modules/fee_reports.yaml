paths:
  /reports/collections:
    get:
      operationId: getCollectionReport
      summary: Get the collections of a range, without void receipts
      description: A receipt counts for the section that the student was in on its date.
      tags: [fees, students, sections]
      x-roles: [admin, management]
      parameters:
        - { $ref: '#/components/parameters/RangeFrom' }
        - { $ref: '#/components/parameters/RangeTo' }
        - { $ref: '#/components/parameters/DepartmentFilter' }
      responses:
        '200': { description: The report., content: { application/json: { schema: { $ref: '#/components/schemas/CollectionReport' } } } }
  /reports/collections/rows:
    get:
      operationId: listCollectionReportRows
      summary: List the receipts behind a figure, newest first
      tags: [fees, students, sections, staff]
      x-roles: [admin, management]
      parameters:
        - { $ref: '#/components/parameters/RangeFrom' }
        - { $ref: '#/components/parameters/RangeTo' }
        - { $ref: '#/components/parameters/DepartmentFilter' }
        - { name: mode, in: query, schema: { $ref: '#/components/schemas/FeeMode' } }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: The receipts., content: { application/json: { schema: { $ref: '#/components/schemas/CollectionReportPage' } } } }
  /reports/balances:
    get:
      operationId: listOutstandingBalances
      summary: List the students who owe fees now, largest balance first
      description: A balance includes what is still due for earlier academic years.
      tags: [fees, students, sections, institution]
      x-roles: [admin, management]
      parameters:
        - { $ref: '#/components/parameters/DepartmentFilter' }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: The balances., content: { application/json: { schema: { $ref: '#/components/schemas/OutstandingBalancePage' } } } }
  /reports/attention:
    get:
      operationId: listStudentsNeedingAttention
      summary: List the active students below the attendance target in a range, or with a balance due now
      tags: [fees, students, sections, attendance, institution]
      x-roles: [admin, management]
      parameters:
        - { $ref: '#/components/parameters/RangeFrom' }
        - { $ref: '#/components/parameters/RangeTo' }
        - { $ref: '#/components/parameters/DepartmentFilter' }
        - { name: reason, in: query, schema: { $ref: '#/components/schemas/AttentionReason' } }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: Those with both reasons first; then lowest attendance; then largest balance., content: { application/json: { schema: { $ref: '#/components/schemas/AttentionPage' } } } }
components:
  schemas:
    CollectionPeriod:
      type: object
      required: [date, amount, receiptCount]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        amount: { $ref: '#/components/schemas/Money' }
        receiptCount: { type: integer, example: 14 }
    ModeCollections:
      type: object
      required: [mode, amount, receiptCount]
      properties:
        mode: { $ref: '#/components/schemas/FeeMode' }
        amount: { $ref: '#/components/schemas/Money' }
        receiptCount: { type: integer, example: 14 }
    CollectionReport:
      type: object
      required: [total, receiptCount, previousTotal, days, months, byMode]
      properties:
        total: { $ref: '#/components/schemas/Money' }
        receiptCount: { type: integer, example: 14 }
        previousTotal: { $ref: '#/components/schemas/Money' }
        days: { type: array, description: 'Every date of the range.', items: { $ref: '#/components/schemas/CollectionPeriod' } }
        months: { type: array, description: 'Every month of the range, dated by its first day within the range.', items: { $ref: '#/components/schemas/CollectionPeriod' } }
        byMode: { type: array, description: 'Largest first.', items: { $ref: '#/components/schemas/ModeCollections' } }
    CollectionReportRow:
      type: object
      required: [id, receiptNo, date, amount, mode, reference, studentId, name, admissionNo, collectedByName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        receiptNo: { type: string, example: 'R-2026-0871' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        amount: { $ref: '#/components/schemas/Money' }
        mode: { $ref: '#/components/schemas/FeeMode' }
        reference: { type: string, example: 'UPI 4471' }
        studentId: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: 'Diya Menon' }
        admissionNo: { type: string, example: '2025-0142' }
        collectedByName: { type: string, example: 'Leela Pillai' }
    CollectionReportPage:
      type: object
      required: [items, nextCursor, totalCount, total]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CollectionReportRow' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer, description: 'The row count of all pages.', example: 1 }
        total: { $ref: '#/components/schemas/Money' }
    OutstandingBalance:
      type: object
      required: [studentId, name, admissionNo, sectionLabel, contactPhone, balance]
      properties:
        studentId: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: 'Diya Menon' }
        admissionNo: { type: string, example: '2025-0142' }
        sectionLabel: { type: string, example: 'B.Sc Physics 2 A' }
        contactPhone: { type: string, description: 'The phone of the guardian, or else of the student; empty with neither.', example: '9000000201' }
        balance: { $ref: '#/components/schemas/Money' }
    OutstandingBalancePage:
      type: object
      required: [items, nextCursor, totalCount, total]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OutstandingBalance' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer, description: 'The row count of all pages.', example: 1 }
        total: { $ref: '#/components/schemas/Money' }
    AttentionReason: { type: string, enum: [attendance, balance, both], example: attendance }
    AttentionRow:
      type: object
      required: [studentId, name, admissionNo, sectionLabel, contactPhone, percentage, isBelowTarget, balance]
      properties:
        studentId: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: 'Diya Menon' }
        admissionNo: { type: string, example: '2025-0142' }
        sectionLabel: { type: string, example: 'B.Sc Physics 2 A' }
        contactPhone: { type: string, description: 'The phone of the guardian, or else of the student; empty with neither.', example: '9000000201' }
        percentage: { $ref: '#/components/schemas/Percentage' }
        isBelowTarget: { type: boolean, example: true }
        balance: { $ref: '#/components/schemas/Money' }
    AttentionCounts:
      type: object
      description: The students of all pages, per reason. The first two include the third.
      required: [attendance, balance, both]
      properties:
        attendance: { type: integer, example: 31 }
        balance: { type: integer, example: 120 }
        both: { type: integer, example: 9 }
    AttentionPage:
      type: object
      required: [items, nextCursor, totalCount, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttentionRow' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer, description: 'The row count of all pages.', example: 1 }
        counts: { $ref: '#/components/schemas/AttentionCounts' }
