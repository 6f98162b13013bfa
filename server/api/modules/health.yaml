paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Report that the process is running
      x-roles: [public]
      responses:
        '200': { description: The process is running., content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } } }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database answers
      x-roles: [public]
      responses:
        '200': { description: The server can take requests., content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } } }
components:
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, example: ok }
