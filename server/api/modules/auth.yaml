paths:
  /auth/sign-in:
    post:
      operationId: signIn
      summary: Exchange an email and password for a session token
      description: Refused with `invalid_credentials` (401) or `account_disabled` (403).
      x-roles: [public]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } } }
      responses:
        '200': { description: Signed in., content: { application/json: { schema: { $ref: '#/components/schemas/SignInResult' } } } }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: End the caller's session
      x-roles: [account, admin, faculty, hr, management]
      responses:
        '204': { description: Signed out. }
components:
  schemas:
    Credentials:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, maxLength: 1000, example: correct horse battery }
    SignInResult:
      type: object
      description: '`staff` is absent until the account has set up its institution.'
      required: [token, accountId]
      properties:
        token: { type: string, example: header.payload.signature }
        accountId: { $ref: '#/components/schemas/Id' }
        staff: { $ref: '#/components/schemas/Staff' }
