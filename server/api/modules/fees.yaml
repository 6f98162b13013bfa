paths:
  /students/{id}/fees:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getStudentFees
      summary: Read a student's balance for each academic year and all their receipts, latest first
      tags: [fees, students, institution]
      x-roles: [admin, faculty, management]
      responses:
        '200': { description: The balances and receipts., content: { application/json: { schema: { $ref: '#/components/schemas/StudentFees' } } } }
    post:
      operationId: collectFee
      summary: Record a payment and assign its receipt number
      tags: [fees]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewFeeCollection' } } } }
      responses:
        '201': { description: Created., content: { application/json: { schema: { $ref: '#/components/schemas/FeeCollection' } } } }
        '200': { description: Already created with this id., content: { application/json: { schema: { $ref: '#/components/schemas/FeeCollection' } } } }
  /fees:
    get:
      operationId: listFeeCollections
      summary: List the receipts of one date, void ones included, highest number first
      tags: [fees, students]
      x-roles: [admin, management]
      parameters:
        - { name: date, in: query, required: true, schema: { $ref: '#/components/schemas/CalendarDate' } }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/FeeCollectionList' } } } }
  /fees/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getFeeCollection
      summary: Read a receipt
      tags: [fees, students]
      x-roles: [admin, faculty, management]
      responses:
        '200': { description: The receipt., content: { application/json: { schema: { $ref: '#/components/schemas/FeeCollection' } } } }
    patch:
      operationId: updateFeeCollection
      summary: Correct a receipt, which keeps its number
      description: A void receipt is refused with `receipt_void`.
      tags: [fees]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/FeeCollectionEdit' } } } }
      responses:
        '200': { description: Saved., content: { application/json: { schema: { $ref: '#/components/schemas/FeeCollection' } } } }
  /fees/{id}/void:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      operationId: voidFeeCollection
      summary: Void a receipt, which then counts in no total
      description: Repeating the call changes nothing.
      tags: [fees]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/FeeCollectionVoid' } } } }
      responses:
        '200': { description: Void., content: { application/json: { schema: { $ref: '#/components/schemas/FeeCollection' } } } }
  /day-book:
    get:
      operationId: getDayBook
      summary: Total the receipts of one date by mode and by collector
      tags: [fees]
      x-roles: [admin, management]
      parameters:
        - { name: date, in: query, required: true, schema: { $ref: '#/components/schemas/CalendarDate' } }
      responses:
        '200': { description: The totals., content: { application/json: { schema: { $ref: '#/components/schemas/DayBook' } } } }
components:
  schemas:
    FeeMode: { type: string, enum: [cash, card, bank, online], example: cash }
    FeeAmount: { type: number, format: decimal, minimum: 0.01, maximum: 999999999.99, description: At most two decimals., example: 12000 }
    FeeDate: { type: string, format: date, description: Today or earlier., example: '2026-06-10' }
    FeeReference: { type: string, maxLength: 120, description: A cheque or transaction number., example: UPI 40211873 }
    FeeCollection:
      type: object
      required:
        [id, studentId, studentName, admissionNo, sectionLabel, academicYear, amount, date, mode, reference, receiptNo,
         collectedBy, collectedByName, voidedAt, voidReason, createdAt, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        studentId: { $ref: '#/components/schemas/Id' }
        studentName: { type: string, example: Diya Menon }
        admissionNo: { type: string, example: 2025-0142 }
        sectionLabel: { type: string, description: The student's last section in `academicYear`., example: B.Sc Physics 2 A }
        academicYear: { type: string, description: The year whose balance the amount reduces., example: 2026-27 }
        amount: { $ref: '#/components/schemas/Money' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        mode: { $ref: '#/components/schemas/FeeMode' }
        reference: { type: string, example: UPI 40211873 }
        receiptNo: { type: string, example: R-2026-0871 }
        collectedBy: { $ref: '#/components/schemas/Id' }
        collectedByName: { type: string, example: Leela Pillai }
        voidedAt: { type: string, format: date-time, nullable: true, example: null }
        voidReason: { type: string, example: '' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        version: { $ref: '#/components/schemas/Version' }
    FeeCollectionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FeeCollection' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    NewFeeCollection:
      type: object
      additionalProperties: false
      required: [amount, date, mode]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        amount: { $ref: '#/components/schemas/FeeAmount' }
        date: { $ref: '#/components/schemas/FeeDate' }
        mode: { $ref: '#/components/schemas/FeeMode' }
        reference: { $ref: '#/components/schemas/FeeReference' }
        academicYear: { type: string, maxLength: 120, description: One of the student's years; the default is their latest., example: 2026-27 }
    FeeCollectionEdit:
      type: object
      additionalProperties: false
      properties:
        version: { $ref: '#/components/schemas/Version' }
        amount: { $ref: '#/components/schemas/FeeAmount' }
        date: { $ref: '#/components/schemas/FeeDate' }
        mode: { $ref: '#/components/schemas/FeeMode' }
        reference: { $ref: '#/components/schemas/FeeReference' }
        academicYear: { type: string, maxLength: 120, description: One of the student's years., example: 2026-27 }
    FeeCollectionVoid:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, maxLength: 120, pattern: '[^\p{Z}\p{C}]', example: Wrong student }
    FeeAccount:
      type: object
      description: One student's fees in one academic year. `version` is that of the concession.
      required: [academicYear, fee, concession, concessionReason, netFee, paid, balance, version]
      properties:
        academicYear: { type: string, example: 2026-27 }
        fee: { type: number, format: decimal, example: 60000 }
        concession: { type: number, format: decimal, example: 6000 }
        concessionReason: { type: string, example: Merit scholarship }
        netFee: { type: number, format: decimal, description: fee − concession., example: 54000 }
        paid: { type: number, format: decimal, example: 12000 }
        balance: { type: number, format: decimal, description: netFee − paid; negative when overpaid., example: 42000 }
        version: { $ref: '#/components/schemas/Version' }
    StudentFees:
      type: object
      required: [studentId, studentName, admissionNo, accounts, items, nextCursor]
      properties:
        studentId: { $ref: '#/components/schemas/Id' }
        studentName: { type: string, example: Diya Menon }
        admissionNo: { type: string, example: 2025-0142 }
        accounts: { type: array, minItems: 1, description: Latest year first., items: { $ref: '#/components/schemas/FeeAccount' } }
        items: { type: array, items: { $ref: '#/components/schemas/FeeCollection' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    DayBook:
      type: object
      required: [total, receiptCount, voidCount, modes, collectors]
      properties:
        total: { $ref: '#/components/schemas/Money' }
        receiptCount: { type: integer, description: Void receipts excluded., example: 1 }
        voidCount: { type: integer, example: 0 }
        modes: { type: array, description: 'The modes that were used, largest total first.', items: { $ref: '#/components/schemas/DayBookMode' } }
        collectors: { type: array, description: Largest total first., items: { $ref: '#/components/schemas/DayBookCollector' } }
    DayBookMode:
      type: object
      required: [mode, total, receiptCount]
      properties:
        mode: { $ref: '#/components/schemas/FeeMode' }
        total: { $ref: '#/components/schemas/Money' }
        receiptCount: { type: integer, example: 1 }
    DayBookCollector:
      type: object
      required: [staffId, name, total, cashTotal, receiptCount]
      properties:
        staffId: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: Leela Pillai }
        total: { $ref: '#/components/schemas/Money' }
        cashTotal: { $ref: '#/components/schemas/Money' }
        receiptCount: { type: integer, example: 1 }
