paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: List the caller's notifications, newest first
      tags: [notifications]
      x-roles: [admin, faculty, hr, management]
      parameters: [{ $ref: '#/components/parameters/PageLimit' }, { $ref: '#/components/parameters/PageCursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/NotificationList' } } } }
  /notifications/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getNotification
      summary: Read one of the caller's notifications
      tags: [notifications]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The notification., content: { application/json: { schema: { $ref: '#/components/schemas/Notification' } } } }
  /notification-reads:
    post:
      operationId: markNotificationsRead
      summary: Mark one or all of the caller's notifications as read
      tags: [notifications]
      x-roles: [admin, faculty, hr, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NotificationRead' } } } }
      responses:
        '204': { description: Marked. }
  /push-tokens:
    post:
      operationId: registerPushToken
      summary: Store the push token of the caller's device
      description: A session has one token, which is deleted when the session ends.
      x-roles: [admin, faculty, hr, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PushTokenRegistration' } } } }
      responses:
        '204': { description: Stored. }
components:
  schemas:
    NotificationKind:
      type: string
      enum:
        - task_assigned
        - task_done
        - leave_requested
        - leave_decided
        - correction_requested
        - correction_decided
        - follow_ups_due
        - class_not_marked
        - worksheet_missing
      example: task_assigned
    Notification:
      type: object
      required: [id, kind, title, body, route, readAt, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string, example: New task from Asha Rao }
        body: { type: string, example: Exam seating plan · due 19 Oct }
        route: { type: string, description: The app route that a tap opens., example: /work }
        readAt: { type: string, format: date-time, nullable: true, example: null }
        createdAt: { $ref: '#/components/schemas/Instant' }
    NotificationList:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        unreadCount: { type: integer, description: Counts all pages., example: 1 }
    NotificationRead:
      type: object
      description: Without an id, every notification is marked.
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
    PushTokenRegistration:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: { type: string, maxLength: 512, pattern: '[^\p{Z}\p{C}]', example: device-7f3a }
