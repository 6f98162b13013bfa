paths:
  /institution/export:
    post:
      operationId: exportInstitution
      summary: Export all of the institution's data as a ZIP of CSV files
      description: Refused with `wrong_password` (400) or `too_many_attempts` (429).
      x-roles: [management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PasswordConfirmation' } } } }
      responses:
        '200': { description: One CSV file per table., content: { application/zip: { schema: { type: string, format: binary } } } }
  /institution/deletion:
    post:
      operationId: deleteInstitution
      summary: Delete the institution with all of its records and accounts
      description: The accounts are deleted at once, and a background job then purges the records. Refused with `wrong_password` (400), or with `other_management_exists` (409) unless the caller is the last active Management.
      x-roles: [management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PasswordConfirmation' } } } }
      responses:
        '204': { description: Deleted. }
  /me/closure:
    post:
      operationId: closeAccount
      summary: Close the caller's account
      description: Refused with `wrong_password` (400), or with `last_management` (409) for the last active Management.
      x-roles: [account, admin, faculty, hr, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PasswordConfirmation' } } } }
      responses:
        '204': { description: Closed. }
  /students/{id}/erasure:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      operationId: eraseStudent
      summary: Erase a former student's personal details
      description: Repeating it changes nothing. Refused with `student_active` (409).
      tags: [students, enquiries, fees, attendance, marks, notifications]
      x-roles: [management]
      responses:
        '204': { description: Erased. }
components:
  schemas:
    PasswordConfirmation:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/CurrentPassword' }
