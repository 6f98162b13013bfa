paths:
  /enquiries:
    get:
      operationId: listEnquiries
      summary: List enquiries, due follow-ups first and then newest first
      tags: [enquiries]
      x-roles: [admin, management]
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/EnquiryStatus' } }
        - { name: due, in: query, description: Only open enquiries whose follow-up is today or overdue., schema: { type: boolean } }
        - { $ref: '#/components/parameters/SearchQuery' }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/EnquiryList' } } } }
    post:
      operationId: createEnquiry
      summary: Record an enquiry
      tags: [enquiries]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewEnquiry' } } } }
      responses:
        '201': { description: Created., content: { application/json: { schema: { $ref: '#/components/schemas/Enquiry' } } } }
        '200': { description: Already created with this id., content: { application/json: { schema: { $ref: '#/components/schemas/Enquiry' } } } }
  /enquiry-counts:
    get:
      operationId: getEnquiryCounts
      summary: Count the enquiries under each filter of the list
      tags: [enquiries]
      x-roles: [admin, management]
      responses:
        '200': { description: The counts., content: { application/json: { schema: { $ref: '#/components/schemas/EnquiryCounts' } } } }
  /enquiry-duplicates:
    get:
      operationId: listEnquiryDuplicates
      summary: List up to five open enquiries that have a phone number
      description: Punctuation, leading zeros and a country code on only one of the numbers are ignored.
      tags: [enquiries]
      x-roles: [admin, management]
      parameters:
        - { name: phone, in: query, required: true, schema: { $ref: '#/components/schemas/Phone' } }
      responses:
        '200': { description: The matches., content: { application/json: { schema: { $ref: '#/components/schemas/EnquiryList' } } } }
  /enquiries/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getEnquiry
      summary: Read an enquiry
      tags: [enquiries, students]
      x-roles: [admin, management]
      responses:
        '200': { description: The enquiry., content: { application/json: { schema: { $ref: '#/components/schemas/Enquiry' } } } }
    patch:
      operationId: updateEnquiry
      summary: Edit an enquiry, or mark it interested or lost
      description: The status of a converted or lost enquiry is final; a change is refused with `enquiry_closed`.
      tags: [enquiries]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/EnquiryEdit' } } } }
      responses:
        '200': { description: Saved., content: { application/json: { schema: { $ref: '#/components/schemas/Enquiry' } } } }
  /enquiries/{id}/follow-ups:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: listFollowUps
      summary: List all follow-ups of an enquiry, latest first
      tags: [enquiries]
      x-roles: [admin, management]
      responses:
        '200': { description: The follow-ups., content: { application/json: { schema: { $ref: '#/components/schemas/FollowUpList' } } } }
    post:
      operationId: createFollowUp
      summary: Add a follow-up to an open enquiry
      description: A new enquiry becomes contacted, and `nextDate` replaces the enquiry's `nextFollowUp`.
      tags: [enquiries]
      x-roles: [admin, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewFollowUp' } } } }
      responses:
        '201': { description: Created., content: { application/json: { schema: { $ref: '#/components/schemas/FollowUp' } } } }
        '200': { description: Already created with this id., content: { application/json: { schema: { $ref: '#/components/schemas/FollowUp' } } } }
components:
  schemas:
    EnquiryStatus: { type: string, enum: [new, contacted, interested, converted, lost], example: interested }
    EnquirySource: { type: string, enum: [walk_in, phone, web, referral, other], example: walk_in }
    Enquiry:
      type: object
      required:
        [id, institutionId, name, phone, email, course, source, status, nextFollowUp, notes, lostReason, lostOn,
         studentId, admissionNo, convertedOn, createdBy, createdByName, createdOn, createdAt, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        institutionId: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: Rohan Gupta }
        phone: { type: string, example: '9000000101' }
        email: { type: string, example: rohan@example.com }
        course: { type: string, example: B.Com }
        source: { $ref: '#/components/schemas/EnquirySource' }
        status: { $ref: '#/components/schemas/EnquiryStatus' }
        nextFollowUp: { type: string, format: date, nullable: true, example: '2026-10-15' }
        notes: { type: string, example: Asked about the hostel. }
        lostReason: { type: string, example: '' }
        lostOn: { type: string, format: date, nullable: true, example: null }
        studentId: { type: string, format: uuid, nullable: true, example: null }
        admissionNo: { type: string, nullable: true, description: The admission number of the linked student., example: null }
        convertedOn: { type: string, format: date, nullable: true, example: null }
        createdBy: { $ref: '#/components/schemas/Id' }
        createdByName: { type: string, example: Leela Pillai }
        createdOn: { $ref: '#/components/schemas/CalendarDate' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        version: { $ref: '#/components/schemas/Version' }
    EnquiryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Enquiry' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    EnquiryCounts:
      type: object
      required: [total, due, new, contacted, interested, converted, lost]
      properties:
        total: { type: integer, example: 60 }
        due: { type: integer, description: Open enquiries whose follow-up is today or overdue., example: 4 }
        new: { type: integer, example: 6 }
        contacted: { type: integer, example: 11 }
        interested: { type: integer, example: 8 }
        converted: { type: integer, example: 20 }
        lost: { type: integer, example: 15 }
    NewEnquiry:
      type: object
      additionalProperties: false
      required: [name, phone, course, source]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        phone: { $ref: '#/components/schemas/Phone' }
        email: { $ref: '#/components/schemas/OptionalEmail' }
        course: { $ref: '#/components/schemas/Name' }
        source: { $ref: '#/components/schemas/EnquirySource' }
        notes: { $ref: '#/components/schemas/Note' }
        nextFollowUp: { $ref: '#/components/schemas/CalendarDate' }
    EnquiryEdit:
      type: object
      additionalProperties: false
      properties:
        version: { $ref: '#/components/schemas/Version' }
        name: { $ref: '#/components/schemas/Name' }
        phone: { $ref: '#/components/schemas/Phone' }
        email: { $ref: '#/components/schemas/OptionalEmail' }
        course: { $ref: '#/components/schemas/Name' }
        source: { $ref: '#/components/schemas/EnquirySource' }
        notes: { $ref: '#/components/schemas/Note' }
        status: { type: string, enum: [interested, lost], example: lost }
        lostReason: { type: string, maxLength: 120, pattern: '[^\p{Z}\p{C}]', description: Required with status lost and refused without it., example: Chose another college }
    FollowUp:
      type: object
      required: [id, enquiryId, date, outcome, nextDate, staffId, staffName, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        enquiryId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        outcome: { type: string, example: Sent the prospectus and fee details. }
        nextDate: { type: string, format: date, nullable: true, example: '2026-10-19' }
        staffId: { $ref: '#/components/schemas/Id' }
        staffName: { type: string, example: Leela Pillai }
        createdAt: { $ref: '#/components/schemas/Instant' }
    FollowUpList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FollowUp' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    NewFollowUp:
      type: object
      additionalProperties: false
      required: [date, outcome]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        date: { type: string, format: date, description: Today or earlier., example: '2026-06-10' }
        outcome: { type: string, maxLength: 2000, pattern: '[^\p{Z}\p{C}]', example: Sent the prospectus and fee details. }
        nextDate: { type: string, format: date, nullable: true, description: On or after `date`., example: '2026-10-19' }
