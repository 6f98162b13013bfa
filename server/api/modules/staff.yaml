paths:
  /staff:
    get:
      operationId: listStaff
      summary: List the staff directory by name
      tags: [staff, institution, sections]
      x-roles: [admin, faculty, hr, management]
      parameters:
        - $ref: '#/components/parameters/SearchQuery'
        - { name: role, in: query, schema: { $ref: '#/components/schemas/Role' } }
        - $ref: '#/components/parameters/DepartmentFilter'
        - $ref: '#/components/parameters/SectionFilter'
        - { name: active, in: query, schema: { type: boolean } }
        - { name: invitationPending, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/PageLimit'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200': { description: One page of members., content: { application/json: { schema: { $ref: '#/components/schemas/StaffList' } } } }
    post:
      operationId: inviteStaff
      summary: Add a member and mail their invitation
      description: |
        Refused with `management_required` when HR grants the Management role, and with `staff_email_taken`. Each operation
        that mails an invitation can be refused with `recipient_invitation_limit` or `institution_invitation_limit` (429).
      tags: [staff]
      x-roles: [hr, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewStaff' } } } }
      responses:
        '201': { description: Invited., content: { application/json: { schema: { $ref: '#/components/schemas/Staff' } } } }
        '200': { description: Already invited with this id., content: { application/json: { schema: { $ref: '#/components/schemas/Staff' } } } }
  /staff/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getStaff
      summary: Read a member
      tags: [staff, institution, leave]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The member., content: { application/json: { schema: { $ref: '#/components/schemas/Staff' } } } }
    patch:
      operationId: updateStaff
      summary: Edit, deactivate or reactivate a member
      description: Refused with `management_required`, `own_role_locked`, `email_locked` or `last_management`.
      tags: [staff]
      x-roles: [hr, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/StaffEdit' } } } }
      responses:
        '200': { description: Saved., content: { application/json: { schema: { $ref: '#/components/schemas/Staff' } } } }
  /staff/{id}/invitation:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      operationId: resendInvitation
      summary: Mail a new invitation link, which replaces the earlier one
      description: Refused with `invitation_not_pending` or `staff_inactive`.
      tags: [staff]
      x-roles: [hr, management]
      responses:
        '204': { description: Queued for sending. }
    delete:
      operationId: revokeInvitation
      summary: Revoke an invitation and delete its member
      description: Refused with `invitation_not_pending`, and with `record_in_use` while the member has timetable slots or tasks.
      tags: [staff, sections]
      x-roles: [hr, management]
      responses:
        '204': { description: Revoked. }
components:
  schemas:
    Staff:
      type: object
      required: [id, institutionId, name, email, phone, role, departmentId, departmentName, active, invitationPending, version, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        institutionId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        phone: { $ref: '#/components/schemas/OptionalPhone' }
        role: { $ref: '#/components/schemas/Role' }
        departmentId: { type: string, format: uuid, nullable: true }
        departmentName: { type: string, nullable: true, example: Physics }
        active: { type: boolean, example: true }
        invitationPending: { type: boolean, example: false }
        leaveBalance: { type: number, format: double, description: Days left this calendar year. Sent to the member and to HR and Management., example: 12 }
        twoStepEnabled: { type: boolean, description: Sent to the member and to HR and Management., example: false }
        version: { $ref: '#/components/schemas/Version' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    StaffList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Staff' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    NewStaff:
      type: object
      additionalProperties: false
      required: [name, email, role]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        phone: { $ref: '#/components/schemas/OptionalPhone' }
        role: { $ref: '#/components/schemas/Role' }
        departmentId: { type: string, format: uuid, nullable: true }
    StaffEdit:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        phone: { $ref: '#/components/schemas/OptionalPhone' }
        role: { $ref: '#/components/schemas/Role' }
        departmentId:
          type: string
          format: uuid
          nullable: true
          description: Null removes the member from their department.
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
        active: { type: boolean, example: true }
        version: { $ref: '#/components/schemas/Version' }
