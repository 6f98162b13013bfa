paths:
  /leave-requests:
    get:
      operationId: listLeaveRequests
      summary: List leave requests, latest start date first
      description: HR and Management read every request; other roles read their own.
      tags: [leave]
      x-roles: [admin, faculty, hr, management]
      parameters:
        - { name: staffId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/LeaveStatus' } }
        - { $ref: '#/components/parameters/PageLimit' }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequestList' } } } }
    post:
      operationId: createLeaveRequest
      summary: Apply for leave
      description: |
        Refused with `leave_dates_reversed`, `leave_too_long`, `half_day_range`, `leave_no_weekday`,
        `leave_overlap` or `leave_balance_insufficient`, which adds `year` and `balance`.
      tags: [leave]
      x-roles: [admin, faculty, hr, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewLeaveRequest' } } } }
      responses:
        '201': { description: Created., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } } }
        '200': { description: Already created with this id., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } } }
  /leave-requests/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getLeaveRequest
      summary: Read a leave request
      tags: [leave]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The request., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } } }
  /leave-requests/{id}/review:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: getLeaveReview
      summary: Read what a pending request would affect
      tags: [leave, staff, timetable]
      x-roles: [hr, management]
      responses:
        '200': { description: The review., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveReview' } } } }
  /leave-requests/{id}/decision:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      operationId: decideLeaveRequest
      summary: Approve or reject a pending request
      description: Refused with `own_leave`, `leave_not_pending` or `leave_balance_insufficient`.
      tags: [leave]
      x-roles: [hr, management]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/LeaveDecision' } } } }
      responses:
        '200': { description: Decided., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } } }
  /leave-requests/{id}/cancellation:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      operationId: cancelLeaveRequest
      summary: Cancel the caller's pending request
      description: Refused with `requester_required` or `leave_not_pending`.
      tags: [leave]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: Cancelled., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } } }
  /leave-queue:
    get:
      operationId: listLeaveQueue
      summary: List pending requests with what each would affect, earliest start date first
      tags: [leave, staff, timetable]
      x-roles: [hr, management]
      parameters:
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 2000, default: 20 } }
        - { $ref: '#/components/parameters/PageCursor' }
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveQueue' } } } }
  /leave-calendar:
    get:
      operationId: getLeaveCalendar
      summary: List the approved and pending leave of active members that touches a date range
      tags: [leave, staff]
      x-roles: [hr, management]
      parameters: [{ $ref: '#/components/parameters/RangeFrom' }, { $ref: '#/components/parameters/RangeTo' }]
      responses:
        '200': { description: The requests., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveCalendar' } } } }
  /staff/{id}/leave-balances:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      operationId: listLeaveBalances
      summary: List a member's balance for each year in which they have paid leave
      description: Members read their own; HR and Management read anyone's. A year that is not listed has the whole allowance.
      tags: [leave]
      x-roles: [admin, faculty, hr, management]
      responses:
        '200': { description: The balances., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveBalanceList' } } } }
components:
  schemas:
    LeaveType: { type: string, enum: [casual, sick, unpaid], example: casual }
    LeaveStatus: { type: string, enum: [pending, approved, rejected, cancelled], example: pending }
    LeaveRequest:
      type: object
      required:
        [id, staffId, staffName, role, departmentName, type, fromDate, toDate, halfDay, days, reason, status, reviewerId, reviewerName, comment, decidedAt, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        staffId: { $ref: '#/components/schemas/Id' }
        staffName: { type: string, example: Nikhil Das }
        role: { $ref: '#/components/schemas/Role' }
        departmentName: { type: string, nullable: true, example: Physics }
        type: { $ref: '#/components/schemas/LeaveType' }
        fromDate: { $ref: '#/components/schemas/CalendarDate' }
        toDate: { $ref: '#/components/schemas/CalendarDate' }
        halfDay: { type: boolean, example: false }
        days: { type: number, format: double, example: 1 }
        reason: { type: string, example: Sister's wedding }
        status: { $ref: '#/components/schemas/LeaveStatus' }
        reviewerId: { type: string, format: uuid, nullable: true }
        reviewerName: { type: string, nullable: true, example: null }
        comment: { type: string, example: '' }
        decidedAt: { type: string, format: date-time, nullable: true, example: null }
        createdAt: { $ref: '#/components/schemas/Instant' }
    LeaveRequestList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaveRequest' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    NewLeaveRequest:
      type: object
      additionalProperties: false
      required: [type, fromDate, toDate, reason]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/LeaveType' }
        fromDate: { $ref: '#/components/schemas/CalendarDate' }
        toDate: { $ref: '#/components/schemas/CalendarDate' }
        halfDay: { type: boolean, example: false }
        reason: { type: string, maxLength: 500, pattern: '[^\p{Z}\p{C}]', example: Sister's wedding }
    LeaveDecision:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [approved, rejected], example: approved }
        comment: { type: string, maxLength: 500, example: Enjoy the wedding. }
        asUnpaid: { type: boolean, description: An approval changes the request's type to unpaid., example: false }
    LeaveCharge:
      type: object
      description: The days that approval would deduct from one year, and that year's balance before it.
      required: [year, days, balance]
      properties:
        year: { type: integer, example: 2026 }
        days: { type: number, format: double, example: 1 }
        balance: { type: number, format: double, example: 12 }
    ColleagueLeave:
      type: object
      required: [id, staffName, status, fromDate, toDate, halfDay]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        staffName: { type: string, example: Meera Joshi }
        status: { $ref: '#/components/schemas/LeaveStatus' }
        fromDate: { $ref: '#/components/schemas/CalendarDate' }
        toDate: { $ref: '#/components/schemas/CalendarDate' }
        halfDay: { type: boolean, example: false }
    AffectedSlot:
      type: object
      description: A timetable slot and how often it falls on the request's dates, holidays aside.
      required: [weekday, period, subject, sectionLabel, classCount]
      properties:
        weekday: { type: integer, description: 1 is Monday., example: 4 }
        period: { type: integer, example: 2 }
        subject: { type: string, example: Optics }
        sectionLabel: { type: string, example: B.Sc Physics 1 A }
        classCount: { type: integer, example: 1 }
    LeaveReview:
      type: object
      required: [request, charges, colleaguesAway, affectedSlots, canDecide]
      properties:
        request: { $ref: '#/components/schemas/LeaveRequest' }
        charges: { type: array, items: { $ref: '#/components/schemas/LeaveCharge' } }
        colleaguesAway: { type: array, description: 'Overlapping leave in the same department, approved first. The queue has only the first three.', items: { $ref: '#/components/schemas/ColleagueLeave' } }
        colleagueCount: { type: integer, description: The members of the department who have overlapping leave., example: 1 }
        affectedSlots: { type: array, items: { $ref: '#/components/schemas/AffectedSlot' } }
        canDecide: { type: boolean, description: False for the caller's own request while another reviewer exists., example: true }
    LeaveQueue:
      type: object
      required: [items, nextCursor, pendingCount, awayTodayCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaveReview' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        pendingCount: { type: integer, example: 1 }
        awayTodayCount: { type: integer, example: 2 }
    LeaveCalendar:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaveRequest' } }
    LeaveBalance:
      type: object
      required: [year, balance, pendingDays]
      properties:
        year: { type: integer, example: 2026 }
        balance: { type: number, format: double, example: 9 }
        pendingDays: { type: number, format: double, description: Paid days that await a decision; not yet deducted., example: 1 }
    LeaveBalanceList:
      type: object
      required: [allowance, items]
      properties:
        allowance: { type: number, format: double, example: 12 }
        items: { type: array, items: { $ref: '#/components/schemas/LeaveBalance' } }
