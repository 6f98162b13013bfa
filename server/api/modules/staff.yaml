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
        version: { $ref: '#/components/schemas/Version' }
        createdAt: { $ref: '#/components/schemas/Instant' }
