paths:
  /me:
    get:
      operationId: getMe
      summary: Get the caller, their institution and its current date
      description: An account with no institution is refused with `setup_required`.
      tags: [institution, staff, leave]
      x-pinned: true
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The caller., content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } } }
    patch:
      operationId: updateProfile
      summary: Change the caller's own phone
      tags: [staff]
      x-roles: [admin, faculty, hr, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ProfileEdit' } } } }
      responses:
        '200': { description: Changed., content: { application/json: { schema: { $ref: '#/components/schemas/Staff' } } } }
components:
  schemas:
    ProfileEdit:
      type: object
      additionalProperties: false
      required: [phone]
      properties:
        phone: { $ref: '#/components/schemas/OptionalPhone' }
    Me:
      type: object
      required: [staff, institution, today, now, utcOffsetMinutes]
      properties:
        staff: { $ref: '#/components/schemas/Staff' }
        institution: { $ref: '#/components/schemas/Institution' }
        today: { $ref: '#/components/schemas/CalendarDate' }
        now: { $ref: '#/components/schemas/Instant' }
        utcOffsetMinutes: { type: integer, example: 330 }
