paths:
  /events:
    get:
      operationId: streamEvents
      summary: Stream the changes that the caller may read
      description: Each server-sent event's data is a ChangeEvent. A comment line is the heartbeat.
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: An open stream., content: { text/event-stream: { schema: { $ref: '#/components/schemas/ChangeEvent' } } } }
components:
  schemas:
    ChangeEvent:
      type: object
      description: Names a changed record. With no topic, events may have been missed and every read is outdated.
      properties:
        topic: { $ref: '#/components/schemas/Topic' }
        id: { $ref: '#/components/schemas/Id' }
