paths:
  /auth/sign-in:
    post:
      operationId: signIn
      summary: Exchange an email and password for a session token
      description: |
        Refused with `invalid_credentials` (401), `account_disabled` (403) or `too_many_attempts` (429), which adds `retryAfterSeconds`.
        The correct password of an account with two-step sign-in is refused with `two_step_code_required` (401) until `code` is sent too.
      x-roles: [public]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } } }
      responses:
        '200': { description: Signed in., content: { application/json: { schema: { $ref: '#/components/schemas/SignInResult' } } } }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: End the caller's session
      x-roles: [account, admin, faculty, hr, management]
      x-before-two-step-setup: true
      responses:
        '204': { description: Signed out. }
  /auth/sign-out-others:
    post:
      operationId: signOutOtherDevices
      summary: End each of the caller's sessions except this one
      description: Refused with `wrong_password` (400) or `too_many_attempts` (429).
      tags: [staff]
      x-roles: [admin, faculty, hr, management]
      x-replaces-token: true
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PasswordConfirmation' } } } }
      responses:
        '200': { description: Signed out., content: { application/json: { schema: { $ref: '#/components/schemas/ReplacementToken' } } } }
  /auth/sessions:
    get:
      operationId: listSignIns
      summary: List the caller's sessions
      tags: [staff]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The sessions., content: { application/json: { schema: { $ref: '#/components/schemas/ActiveSignInList' } } } }
  /auth/sessions/{id}/sign-out:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      operationId: signOutDevice
      summary: End one of the caller's sessions
      description: Refused with `wrong_password` (400) or `too_many_attempts` (429).
      tags: [staff]
      x-roles: [admin, faculty, hr, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PasswordConfirmation' } } } }
      responses:
        '204': { description: Signed out. }
  /staff/{id}/sign-out:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      operationId: signOutMember
      summary: End each session of a colleague
      description: Refused with `management_required` or `own_account_locked` (403).
      tags: [staff]
      x-roles: [hr, management]
      responses:
        '204': { description: Signed out. }
  /institution/sign-out:
    post:
      operationId: signOutAllMembers
      summary: End each session of every other member
      description: The caller's own sessions stay. Refused with `wrong_password` (400) or `too_many_attempts` (429).
      tags: [institution]
      x-roles: [management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PasswordConfirmation' } } } }
      responses:
        '204': { description: Signed out. }
  /auth/sign-up:
    post:
      operationId: signUp
      summary: Mail a sign-up code
      description: Answers alike whether or not the email has an account. Refused with `sign_up_closed` (403) or `too_many_attempts` (429).
      x-roles: [public]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/MailRequest' } } } }
      responses:
        '202': { description: A message is on its way. }
  /auth/sign-up/confirm:
    post:
      operationId: confirmSignUp
      summary: Create an account with a mailed code
      description: A code lasts 15 minutes and 5 attempts. Refused with `wrong_code` or `code_expired`.
      x-roles: [public]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SignUpConfirmation' } } } }
      responses:
        '200': { description: Signed in., content: { application/json: { schema: { $ref: '#/components/schemas/SignInResult' } } } }
  /auth/forgot:
    post:
      operationId: forgotPassword
      summary: Mail a password reset link
      description: Answers alike whether or not the email has an account. Refused with `too_many_attempts` (429).
      x-roles: [public]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/MailRequest' } } } }
      responses:
        '202': { description: 'A link is on its way, if the email has an account.' }
  /auth/set-password:
    post:
      operationId: setPassword
      summary: Set a password with the token of an invitation or reset link
      description: A reset ends the account's sessions. Refused with `link_expired` (400) or `email_in_use` (409).
      x-roles: [public]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/LinkPassword' } } } }
      responses:
        '204': { description: The password is set. }
  /auth/change-password:
    post:
      operationId: changePassword
      summary: Change the caller's password and end their other sessions
      description: Refused with `wrong_password` (400) or `too_many_attempts` (429).
      tags: [staff]
      x-roles: [admin, faculty, hr, management]
      x-replaces-token: true
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChange' } } } }
      responses:
        '200': { description: Changed., content: { application/json: { schema: { $ref: '#/components/schemas/ReplacementToken' } } } }
  /set-password:
    get:
      operationId: getSetPasswordPage
      summary: Get the web page that mailed links open
      x-roles: [public]
      parameters: [{ name: token, in: query, required: true, schema: { $ref: '#/components/schemas/LinkToken' } }]
      responses:
        '200':
          description: The password form, or a notice that the link has expired.
          headers:
            Content-Security-Policy: { required: true, schema: { type: string } }
            Referrer-Policy: { required: true, schema: { type: string } }
          content: { text/html: { schema: { type: string, example: <!doctype html> } } }
components:
  schemas:
    CurrentPassword: { type: string, maxLength: 1000, example: correct horse battery }
    NewPassword:
      type: string
      description: Refused with `password_too_long` above 72 bytes, or with `password_too_common`.
      minLength: 10
      maxLength: 1000
      example: correct horse battery
    LinkToken: { type: string, maxLength: 200, example: 7QJ4M2XKD5TBW3ZRN6HYCFLPVA }
    DeviceName: { type: string, maxLength: 120, description: Names the session in the account's list., example: Pixel 9 }
    ActiveSignIn:
      type: object
      required: [id, createdAt, isCurrent]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
        isCurrent: { type: boolean, example: true }
    ActiveSignInList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ActiveSignIn' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    MailRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    SignUpConfirmation:
      type: object
      additionalProperties: false
      required: [email, code, name, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, maxLength: 6, pattern: '^[0-9]{6}$', example: '482913' }
        name: { $ref: '#/components/schemas/Name' }
        password: { $ref: '#/components/schemas/NewPassword' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
    LinkPassword:
      type: object
      additionalProperties: false
      required: [token, password]
      properties:
        token: { $ref: '#/components/schemas/LinkToken' }
        password: { $ref: '#/components/schemas/NewPassword' }
    PasswordChange:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/CurrentPassword' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    Credentials:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/CurrentPassword' }
        code: { $ref: '#/components/schemas/TwoStepCode' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
    ReplacementToken:
      type: object
      description: The session's new token. The token of this request no longer works, and its streams close.
      required: [token]
      properties:
        token: { type: string, example: header.payload.signature }
    SignInResult:
      type: object
      description: '`staff` is absent until the account has set up its institution.'
      required: [token, accountId]
      properties:
        token: { type: string, example: header.payload.signature }
        accountId: { $ref: '#/components/schemas/Id' }
        staff: { $ref: '#/components/schemas/Staff' }
