paths:
  /tasks:
    get:
      operationId: listTasks
      summary: List tasks, unfinished ones first by due date
      description: HR and Management read every task; other roles read those they were assigned or assigned.
      tags: [tasks, staff]
      x-roles: [admin, faculty, hr, management]
      parameters:
        - { name: assigneeId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: assignerId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/TaskStatus' } }
        - { name: due, in: query, description: Only unfinished tasks that are due today or overdue., schema: { type: boolean } }
        - { $ref: '#/components/parameters/SearchQuery' }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/TaskList' } } } }
    post:
      operationId: createTask
      summary: Assign a task
      description: Refused with `assignee_inactive` or `due_date_past`.
      tags: [tasks]
      x-roles: [hr, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewTask' } } } }
      responses:
        '201': { description: Created., content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } } }
        '200': { description: Already created with this id., content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } } }
  /tasks/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getTask
      summary: Read a task
      tags: [tasks, staff]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The task., content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } } }
    patch:
      operationId: updateTask
      summary: Edit, cancel or report progress on a task
      description: |
        The assigner edits the details and cancels (`assigner_required`). The assignee sets progress or
        status (`assignee_required`); each follows from the other. A cancelled task is locked
        (`task_cancelled`), and a done task cannot be cancelled (`task_done`).
      tags: [tasks]
      x-roles: [admin, faculty, hr, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/TaskEdit' } } } }
      responses:
        '200': { description: Saved., content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } } }
  /tasks/{id}/takeover:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      operationId: takeOverTask
      summary: Become the assigner of a task whose assigner is deactivated
      description: Refused with `assigner_active` or `task_cancelled`.
      tags: [tasks]
      x-roles: [hr, management]
      responses:
        '200': { description: The caller is the assigner., content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } } }
  /tasks/{id}/history:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: listTaskEvents
      summary: List a task's history, newest first
      tags: [tasks]
      x-roles: [admin, faculty, hr, management]
      parameters: [{ $ref: '#/components/parameters/PageLimit' }, { $ref: '#/components/parameters/PageCursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/TaskEventList' } } } }
  /staff/{id}/task-reassignments:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      operationId: reassignTasks
      summary: Move a deactivated member's unfinished tasks to another member
      description: Refused with `member_active` or `assignee_inactive`.
      tags: [tasks]
      x-roles: [hr, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/TaskReassignment' } } } }
      responses:
        '200': { description: Moved., content: { application/json: { schema: { $ref: '#/components/schemas/TaskReassignmentResult' } } } }
components:
  schemas:
    TaskStatus: { type: string, enum: [open, in_progress, done, cancelled], example: in_progress }
    TaskPriority: { type: string, enum: [low, normal, high], example: normal }
    TaskProgress: { type: integer, minimum: 0, maximum: 100, example: 60 }
    TaskTitle: { type: string, maxLength: 200, pattern: '[^\p{Z}\p{C}]', example: Exam seating plan }
    Task:
      type: object
      required:
        [id, title, description, assigneeId, assigneeName, assigneeActive, assignerId, assignerName, assignerActive, dueDate, priority, status, progress, overdue, version, createdAt, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/TaskTitle' }
        description: { $ref: '#/components/schemas/Note' }
        assigneeId: { $ref: '#/components/schemas/Id' }
        assigneeName: { type: string, example: Nikhil Das }
        assigneeActive: { type: boolean, example: true }
        assignerId: { $ref: '#/components/schemas/Id' }
        assignerName: { type: string, example: Asha Rao }
        assignerActive: { type: boolean, example: true }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        priority: { $ref: '#/components/schemas/TaskPriority' }
        status: { $ref: '#/components/schemas/TaskStatus' }
        progress: { $ref: '#/components/schemas/TaskProgress' }
        overdue: { type: boolean, description: Unfinished and due before today., example: false }
        version: { $ref: '#/components/schemas/Version' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
    TaskCounts:
      type: object
      description: Counts of unfinished tasks. They follow assigneeId and assignerId and ignore the other filters.
      required: [open, inProgress, due, overdue]
      properties:
        open: { type: integer, example: 1 }
        inProgress: { type: integer, example: 3 }
        due: { type: integer, example: 2 }
        overdue: { type: integer, example: 1 }
    TaskList:
      type: object
      required: [items, nextCursor, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Task' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        counts: { $ref: '#/components/schemas/TaskCounts' }
    NewTask:
      type: object
      additionalProperties: false
      required: [title, assigneeId, dueDate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/TaskTitle' }
        description: { $ref: '#/components/schemas/Note' }
        assigneeId: { $ref: '#/components/schemas/Id' }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        priority: { $ref: '#/components/schemas/TaskPriority' }
    TaskEdit:
      type: object
      additionalProperties: false
      properties:
        title: { $ref: '#/components/schemas/TaskTitle' }
        description: { $ref: '#/components/schemas/Note' }
        assigneeId: { $ref: '#/components/schemas/Id' }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        priority: { $ref: '#/components/schemas/TaskPriority' }
        status: { $ref: '#/components/schemas/TaskStatus' }
        progress: { $ref: '#/components/schemas/TaskProgress' }
        note: { $ref: '#/components/schemas/Note' }
        version: { $ref: '#/components/schemas/Version' }
    TaskEventKind: { type: string, enum: [assigned, edited, reassigned, taken_over, progressed, cancelled, commented], example: progressed }
    TaskEvent:
      type: object
      description: A change, with the task's assignee and progress after it.
      required: [id, kind, actorName, assigneeName, progress, note, createdAt]
      properties:
        id: { type: integer, example: 1 }
        kind: { $ref: '#/components/schemas/TaskEventKind' }
        actorName: { type: string, example: Nikhil Das }
        assigneeName: { type: string, example: Nikhil Das }
        progress: { $ref: '#/components/schemas/TaskProgress' }
        note: { $ref: '#/components/schemas/Note' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    TaskEventList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TaskEvent' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    TaskReassignment:
      type: object
      additionalProperties: false
      required: [assigneeId]
      properties:
        assigneeId: { $ref: '#/components/schemas/Id' }
    TaskReassignmentResult:
      type: object
      required: [taskCount]
      properties:
        taskCount: { type: integer, example: 2 }
