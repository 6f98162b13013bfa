paths:
  /auth/two-step:
    get:
      operationId: getTwoStepStatus
      summary: Get the state of the caller's two-step sign-in
      tags: [staff, institution]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The state., content: { application/json: { schema: { $ref: '#/components/schemas/TwoStepStatus' } } } }
  /auth/two-step/setup:
    post:
      operationId: startTwoStepSetup
      summary: Create a key for an authenticator app
      description: The key has no effect until this session confirms it, within 15 minutes. An earlier authenticator works until then.
      x-roles: [admin, faculty, hr, management]
      x-before-two-step-setup: true
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/Reauthentication' } } } }
      responses:
        '200': { description: The key., content: { application/json: { schema: { $ref: '#/components/schemas/AuthenticatorKey' } } } }
  /auth/two-step/confirm:
    post:
      operationId: confirmTwoStepSetup
      summary: Turn two-step sign-in on with a code of the new key, and end the caller's other sessions
      description: |
        Refused with `wrong_two_step_code` (400) or `two_step_setup_expired` (409). It has no tags, because a
        refetch of `/me` would close the app's required setup before the recovery codes are saved.
      x-roles: [admin, faculty, hr, management]
      x-before-two-step-setup: true
      x-replaces-token: true
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/AuthenticatorConfirmation' } } } }
      responses:
        '200': { description: Turned on., content: { application/json: { schema: { $ref: '#/components/schemas/ConfirmedSetup' } } } }
  /auth/two-step/recovery-codes:
    post:
      operationId: replaceRecoveryCodes
      summary: Replace the caller's recovery codes
      description: Refused with `two_step_off` (409).
      tags: [staff]
      x-roles: [admin, faculty, hr, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/Reauthentication' } } } }
      responses:
        '200': { description: Replaced., content: { application/json: { schema: { $ref: '#/components/schemas/RecoveryCodes' } } } }
  /auth/two-step/turn-off:
    post:
      operationId: turnOffTwoStep
      summary: Turn two-step sign-in off, and end the caller's other sessions
      description: Refused with `two_step_off` (409), or with `two_step_mandatory` (403) while the institution requires it.
      tags: [staff]
      x-roles: [admin, faculty, hr, management]
      x-replaces-token: true
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/Reauthentication' } } } }
      responses:
        '200': { description: Turned off., content: { application/json: { schema: { $ref: '#/components/schemas/ReplacementToken' } } } }
  /staff/{id}/two-step-reset:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      operationId: resetTwoStep
      summary: Remove a member's authenticator and recovery codes, and end their sessions
      description: Refused with `management_required` or `own_account_locked` (403), or with `two_step_off` (409).
      tags: [staff]
      x-roles: [hr, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/Reauthentication' } } } }
      responses:
        '204': { description: Removed. }
  /institution/two-step:
    put:
      operationId: setTwoStepPolicy
      summary: Require two-step sign-in of every member, or stop requiring it
      description: |
        While it is required, a member without it is refused with `two_step_setup_required` (403) by each operation
        that lacks `x-before-two-step-setup`. A caller without it is refused here with `two_step_off` (409).
      tags: [institution]
      x-roles: [management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/TwoStepPolicy' } } } }
      responses:
        '204': { description: Saved. }
components:
  schemas:
    TwoStepCode:
      type: string
      description: |
        The 6 digits from the authenticator app, or a recovery code. Only an account with two-step sign-in needs it.
        Refused with `two_step_code_required`, `wrong_two_step_code` (400), `too_many_attempts` (429), or with
        `authenticator_unreadable` (409) when JWT_SECRET was changed without PREVIOUS_JWT_SECRET.
      maxLength: 64
      example: '482913'
    Reauthentication:
      type: object
      description: Refused with `wrong_password` (400) or `too_many_attempts` (429).
      additionalProperties: false
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/CurrentPassword' }
        code: { $ref: '#/components/schemas/TwoStepCode' }
    TwoStepPolicy:
      type: object
      additionalProperties: false
      required: [isRequired, password]
      properties:
        isRequired: { type: boolean, example: true }
        password: { $ref: '#/components/schemas/CurrentPassword' }
        code: { $ref: '#/components/schemas/TwoStepCode' }
    TwoStepStatus:
      type: object
      required: [isEnabled, isRequired, recoveryCodeCount]
      properties:
        isEnabled: { type: boolean, example: false }
        isRequired: { type: boolean, description: Whether the institution requires it of every member., example: false }
        recoveryCodeCount: { type: integer, description: The unused codes., example: 0 }
    AuthenticatorKey:
      type: object
      required: [key, url]
      properties:
        key: { type: string, description: The TOTP secret in base 32., example: JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP }
        url: { type: string, example: 'otpauth://totp/Rostra:asha@example.com?issuer=Rostra&secret=JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP' }
    AuthenticatorConfirmation:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { type: string, maxLength: 6, pattern: '^[0-9]{6}$', example: '482913' }
    ConfirmedSetup:
      type: object
      required: [recoveryCodes, token]
      properties:
        recoveryCodes: { type: array, items: { type: string, example: 7QJ4M2-XKD5TB-W3ZRN6-HYCFLP } }
        token: { type: string, description: The session's new token., example: header.payload.signature }
    RecoveryCodes:
      type: object
      description: Each code works once. The server keeps only their hashes.
      required: [recoveryCodes]
      properties:
        recoveryCodes: { type: array, items: { type: string, example: 7QJ4M2-XKD5TB-W3ZRN6-HYCFLP } }
