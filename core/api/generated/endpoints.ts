// Generated from server/api/openapi.yaml by npm run generate. Do not edit.
import { baseApi as api } from '@/core/api/baseApi';
export const addTagTypes = [
  'attendance',
  'timetable',
  'students',
  'sections',
  'institution',
  'staff',
  'enquiries',
  'fees',
  'marks',
  'tasks',
  'worksheets',
  'leave',
  'notifications',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAttendanceCorrections: build.query<ListAttendanceCorrectionsResponse, ListAttendanceCorrectionsArgs>({
        query: (queryArg) => ({
          url: `/attendance-corrections`,
          params: {
            pending: queryArg.pending,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['attendance'],
      }),
      decideAttendanceCorrection: build.mutation<DecideAttendanceCorrectionResponse, DecideAttendanceCorrectionArgs>({
        query: (queryArg) => ({
          url: `/attendance-corrections/${encodeURIComponent(String(queryArg.id))}/decision`,
          method: 'POST',
          body: queryArg.attendanceCorrectionDecision,
        }),
        invalidatesTags: ['attendance'],
      }),
      listMarkedSessions: build.query<ListMarkedSessionsResponse, ListMarkedSessionsArgs>({
        query: (queryArg) => ({
          url: `/attendance-sessions`,
          params: {
            date: queryArg.date,
            markedBy: queryArg.markedBy,
          },
        }),
        providesTags: ['attendance', 'timetable'],
      }),
      createAttendanceSession: build.mutation<CreateAttendanceSessionResponse, CreateAttendanceSessionArgs>({
        query: (queryArg) => ({
          url: `/attendance-sessions`,
          method: 'POST',
          body: queryArg.newAttendanceSession,
        }),
        invalidatesTags: ['attendance'],
      }),
      getAttendanceSession: build.query<GetAttendanceSessionResponse, GetAttendanceSessionArgs>({
        query: (queryArg) => ({
          url: `/attendance-sessions/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['attendance'],
      }),
      updateAttendanceSession: build.mutation<UpdateAttendanceSessionResponse, UpdateAttendanceSessionArgs>({
        query: (queryArg) => ({
          url: `/attendance-sessions/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.attendanceSessionEdit,
        }),
        invalidatesTags: ['attendance'],
      }),
      createAttendanceCorrection: build.mutation<CreateAttendanceCorrectionResponse, CreateAttendanceCorrectionArgs>({
        query: (queryArg) => ({
          url: `/attendance-sessions/${encodeURIComponent(String(queryArg.id))}/corrections`,
          method: 'POST',
          body: queryArg.newAttendanceCorrection,
        }),
        invalidatesTags: ['attendance'],
      }),
      listAttendanceEdits: build.query<ListAttendanceEditsResponse, ListAttendanceEditsArgs>({
        query: (queryArg) => ({
          url: `/attendance-sessions/${encodeURIComponent(String(queryArg.id))}/edits`,
        }),
        providesTags: ['attendance'],
      }),
      listAbsentees: build.query<ListAbsenteesResponse, ListAbsenteesArgs>({
        query: (queryArg) => ({
          url: `/attendance/absentees`,
          params: {
            date: queryArg.date,
            departmentId: queryArg.departmentId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['attendance', 'students'],
      }),
      getAttendanceBoard: build.query<GetAttendanceBoardResponse, GetAttendanceBoardArgs>({
        query: (queryArg) => ({
          url: `/attendance/board`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['attendance', 'timetable', 'sections'],
      }),
      listAttendanceClasses: build.query<ListAttendanceClassesResponse, ListAttendanceClassesArgs>({
        query: (queryArg) => ({
          url: `/attendance/classes`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['attendance', 'timetable', 'sections', 'students'],
      }),
      getAttendancePrefetch: build.query<GetAttendancePrefetchResponse, GetAttendancePrefetchArgs>({
        query: () => ({ url: `/attendance/prefetch` }),
        providesTags: ['timetable', 'sections', 'students'],
      }),
      listAuditEntries: build.query<ListAuditEntriesResponse, ListAuditEntriesArgs>({
        query: (queryArg) => ({
          url: `/audit-entries`,
          params: {
            topic: queryArg.topic,
            actorId: queryArg.actorId,
            studentId: queryArg.studentId,
            from: queryArg['from'],
            to: queryArg.to,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: [
          'institution',
          'sections',
          'staff',
          'timetable',
          'students',
          'attendance',
          'enquiries',
          'fees',
          'marks',
          'tasks',
          'worksheets',
          'leave',
        ],
      }),
      changePassword: build.mutation<ChangePasswordResponse, ChangePasswordArgs>({
        query: (queryArg) => ({
          url: `/auth/change-password`,
          method: 'POST',
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ['staff'],
      }),
      forgotPassword: build.mutation<ForgotPasswordResponse, ForgotPasswordArgs>({
        query: (queryArg) => ({
          url: `/auth/forgot`,
          method: 'POST',
          body: queryArg.mailRequest,
        }),
        invalidatesTags: [],
      }),
      listSignIns: build.query<ListSignInsResponse, ListSignInsArgs>({
        query: () => ({ url: `/auth/sessions` }),
        providesTags: ['staff'],
      }),
      signOutDevice: build.mutation<SignOutDeviceResponse, SignOutDeviceArgs>({
        query: (queryArg) => ({
          url: `/auth/sessions/${encodeURIComponent(String(queryArg.id))}/sign-out`,
          method: 'POST',
          body: queryArg.passwordConfirmation,
        }),
        invalidatesTags: ['staff'],
      }),
      setPassword: build.mutation<SetPasswordResponse, SetPasswordArgs>({
        query: (queryArg) => ({
          url: `/auth/set-password`,
          method: 'POST',
          body: queryArg.linkPassword,
        }),
        invalidatesTags: [],
      }),
      signIn: build.mutation<SignInResponse, SignInArgs>({
        query: (queryArg) => ({
          url: `/auth/sign-in`,
          method: 'POST',
          body: queryArg.credentials,
        }),
        invalidatesTags: [],
      }),
      signOut: build.mutation<SignOutResponse, SignOutArgs>({
        query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
        invalidatesTags: [],
      }),
      signOutOtherDevices: build.mutation<SignOutOtherDevicesResponse, SignOutOtherDevicesArgs>({
        query: (queryArg) => ({
          url: `/auth/sign-out-others`,
          method: 'POST',
          body: queryArg.passwordConfirmation,
        }),
        invalidatesTags: ['staff'],
      }),
      signUp: build.mutation<SignUpResponse, SignUpArgs>({
        query: (queryArg) => ({
          url: `/auth/sign-up`,
          method: 'POST',
          body: queryArg.mailRequest,
        }),
        invalidatesTags: [],
      }),
      confirmSignUp: build.mutation<ConfirmSignUpResponse, ConfirmSignUpArgs>({
        query: (queryArg) => ({
          url: `/auth/sign-up/confirm`,
          method: 'POST',
          body: queryArg.signUpConfirmation,
        }),
        invalidatesTags: [],
      }),
      getTwoStepStatus: build.query<GetTwoStepStatusResponse, GetTwoStepStatusArgs>({
        query: () => ({ url: `/auth/two-step` }),
        providesTags: ['staff', 'institution'],
      }),
      confirmTwoStepSetup: build.mutation<ConfirmTwoStepSetupResponse, ConfirmTwoStepSetupArgs>({
        query: (queryArg) => ({
          url: `/auth/two-step/confirm`,
          method: 'POST',
          body: queryArg.authenticatorConfirmation,
        }),
        invalidatesTags: [],
      }),
      replaceRecoveryCodes: build.mutation<ReplaceRecoveryCodesResponse, ReplaceRecoveryCodesArgs>({
        query: (queryArg) => ({
          url: `/auth/two-step/recovery-codes`,
          method: 'POST',
          body: queryArg.reauthentication,
        }),
        invalidatesTags: ['staff'],
      }),
      startTwoStepSetup: build.mutation<StartTwoStepSetupResponse, StartTwoStepSetupArgs>({
        query: (queryArg) => ({
          url: `/auth/two-step/setup`,
          method: 'POST',
          body: queryArg.reauthentication,
        }),
        invalidatesTags: [],
      }),
      turnOffTwoStep: build.mutation<TurnOffTwoStepResponse, TurnOffTwoStepArgs>({
        query: (queryArg) => ({
          url: `/auth/two-step/turn-off`,
          method: 'POST',
          body: queryArg.reauthentication,
        }),
        invalidatesTags: ['staff'],
      }),
      listCourses: build.query<ListCoursesResponse, ListCoursesArgs>({
        query: () => ({ url: `/courses` }),
        providesTags: ['sections', 'institution'],
      }),
      getDashboard: build.query<GetDashboardResponse, GetDashboardArgs>({
        query: () => ({ url: `/dashboard` }),
        providesTags: [
          'institution',
          'sections',
          'staff',
          'timetable',
          'students',
          'attendance',
          'enquiries',
          'fees',
          'tasks',
          'worksheets',
          'leave',
          'notifications',
        ],
      }),
      getDayBook: build.query<GetDayBookResponse, GetDayBookArgs>({
        query: (queryArg) => ({
          url: `/day-book`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['fees'],
      }),
      listDepartments: build.query<ListDepartmentsResponse, ListDepartmentsArgs>({
        query: () => ({ url: `/departments` }),
        providesTags: ['institution', 'sections', 'staff'],
      }),
      createDepartment: build.mutation<CreateDepartmentResponse, CreateDepartmentArgs>({
        query: (queryArg) => ({
          url: `/departments`,
          method: 'POST',
          body: queryArg.newDepartment,
        }),
        invalidatesTags: ['institution'],
      }),
      deleteDepartment: build.mutation<DeleteDepartmentResponse, DeleteDepartmentArgs>({
        query: (queryArg) => ({
          url: `/departments/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['institution'],
      }),
      updateDepartment: build.mutation<UpdateDepartmentResponse, UpdateDepartmentArgs>({
        query: (queryArg) => ({
          url: `/departments/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.departmentEdit,
        }),
        invalidatesTags: ['institution'],
      }),
      listEnquiries: build.query<ListEnquiriesResponse, ListEnquiriesArgs>({
        query: (queryArg) => ({
          url: `/enquiries`,
          params: {
            status: queryArg.status,
            due: queryArg.due,
            q: queryArg.q,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['enquiries'],
      }),
      createEnquiry: build.mutation<CreateEnquiryResponse, CreateEnquiryArgs>({
        query: (queryArg) => ({
          url: `/enquiries`,
          method: 'POST',
          body: queryArg.newEnquiry,
        }),
        invalidatesTags: ['enquiries'],
      }),
      getEnquiry: build.query<GetEnquiryResponse, GetEnquiryArgs>({
        query: (queryArg) => ({
          url: `/enquiries/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['enquiries', 'students'],
      }),
      updateEnquiry: build.mutation<UpdateEnquiryResponse, UpdateEnquiryArgs>({
        query: (queryArg) => ({
          url: `/enquiries/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.enquiryEdit,
        }),
        invalidatesTags: ['enquiries'],
      }),
      listFollowUps: build.query<ListFollowUpsResponse, ListFollowUpsArgs>({
        query: (queryArg) => ({
          url: `/enquiries/${encodeURIComponent(String(queryArg.id))}/follow-ups`,
        }),
        providesTags: ['enquiries'],
      }),
      createFollowUp: build.mutation<CreateFollowUpResponse, CreateFollowUpArgs>({
        query: (queryArg) => ({
          url: `/enquiries/${encodeURIComponent(String(queryArg.id))}/follow-ups`,
          method: 'POST',
          body: queryArg.newFollowUp,
        }),
        invalidatesTags: ['enquiries'],
      }),
      getEnquiryCounts: build.query<GetEnquiryCountsResponse, GetEnquiryCountsArgs>({
        query: () => ({ url: `/enquiry-counts` }),
        providesTags: ['enquiries'],
      }),
      listEnquiryDuplicates: build.query<ListEnquiryDuplicatesResponse, ListEnquiryDuplicatesArgs>({
        query: (queryArg) => ({
          url: `/enquiry-duplicates`,
          params: {
            phone: queryArg.phone,
          },
        }),
        providesTags: ['enquiries'],
      }),
      streamEvents: build.query<StreamEventsResponse, StreamEventsArgs>({
        query: () => ({ url: `/events` }),
        providesTags: [],
      }),
      listFeeCollections: build.query<ListFeeCollectionsResponse, ListFeeCollectionsArgs>({
        query: (queryArg) => ({
          url: `/fees`,
          params: {
            date: queryArg.date,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['fees', 'students'],
      }),
      getFeeCollection: build.query<GetFeeCollectionResponse, GetFeeCollectionArgs>({
        query: (queryArg) => ({
          url: `/fees/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['fees', 'students'],
      }),
      updateFeeCollection: build.mutation<UpdateFeeCollectionResponse, UpdateFeeCollectionArgs>({
        query: (queryArg) => ({
          url: `/fees/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.feeCollectionEdit,
        }),
        invalidatesTags: ['fees'],
      }),
      voidFeeCollection: build.mutation<VoidFeeCollectionResponse, VoidFeeCollectionArgs>({
        query: (queryArg) => ({
          url: `/fees/${encodeURIComponent(String(queryArg.id))}/void`,
          method: 'POST',
          body: queryArg.feeCollectionVoid,
        }),
        invalidatesTags: ['fees'],
      }),
      getLiveness: build.query<GetLivenessResponse, GetLivenessArgs>({
        query: () => ({ url: `/healthz` }),
        providesTags: [],
      }),
      listHolidays: build.query<ListHolidaysResponse, ListHolidaysArgs>({
        query: () => ({ url: `/holidays` }),
        providesTags: ['timetable'],
      }),
      createHoliday: build.mutation<CreateHolidayResponse, CreateHolidayArgs>({
        query: (queryArg) => ({
          url: `/holidays`,
          method: 'POST',
          body: queryArg.newHoliday,
        }),
        invalidatesTags: ['timetable'],
      }),
      deleteHoliday: build.mutation<DeleteHolidayResponse, DeleteHolidayArgs>({
        query: (queryArg) => ({
          url: `/holidays/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['timetable'],
      }),
      updateHoliday: build.mutation<UpdateHolidayResponse, UpdateHolidayArgs>({
        query: (queryArg) => ({
          url: `/holidays/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.holidayEdit,
        }),
        invalidatesTags: ['timetable'],
      }),
      updateInstitution: build.mutation<UpdateInstitutionResponse, UpdateInstitutionArgs>({
        query: (queryArg) => ({
          url: `/institution`,
          method: 'PATCH',
          body: queryArg.institutionEdit,
        }),
        invalidatesTags: ['institution'],
      }),
      deleteInstitution: build.mutation<DeleteInstitutionResponse, DeleteInstitutionArgs>({
        query: (queryArg) => ({
          url: `/institution/deletion`,
          method: 'POST',
          body: queryArg.passwordConfirmation,
        }),
        invalidatesTags: [],
      }),
      exportInstitution: build.mutation<ExportInstitutionResponse, ExportInstitutionArgs>({
        query: (queryArg) => ({
          url: `/institution/export`,
          method: 'POST',
          body: queryArg.passwordConfirmation,
        }),
        invalidatesTags: [],
      }),
      signOutAllMembers: build.mutation<SignOutAllMembersResponse, SignOutAllMembersArgs>({
        query: (queryArg) => ({
          url: `/institution/sign-out`,
          method: 'POST',
          body: queryArg.passwordConfirmation,
        }),
        invalidatesTags: ['institution'],
      }),
      setTwoStepPolicy: build.mutation<SetTwoStepPolicyResponse, SetTwoStepPolicyArgs>({
        query: (queryArg) => ({
          url: `/institution/two-step`,
          method: 'PUT',
          body: queryArg.twoStepPolicy,
        }),
        invalidatesTags: ['institution'],
      }),
      createInstitution: build.mutation<CreateInstitutionResponse, CreateInstitutionArgs>({
        query: (queryArg) => ({
          url: `/institutions`,
          method: 'POST',
          body: queryArg.newInstitution,
        }),
        invalidatesTags: ['institution', 'staff'],
      }),
      getLeaveCalendar: build.query<GetLeaveCalendarResponse, GetLeaveCalendarArgs>({
        query: (queryArg) => ({
          url: `/leave-calendar`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['leave', 'staff'],
      }),
      listLeaveQueue: build.query<ListLeaveQueueResponse, ListLeaveQueueArgs>({
        query: (queryArg) => ({
          url: `/leave-queue`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['leave', 'staff', 'timetable'],
      }),
      listLeaveRequests: build.query<ListLeaveRequestsResponse, ListLeaveRequestsArgs>({
        query: (queryArg) => ({
          url: `/leave-requests`,
          params: {
            staffId: queryArg.staffId,
            status: queryArg.status,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['leave'],
      }),
      createLeaveRequest: build.mutation<CreateLeaveRequestResponse, CreateLeaveRequestArgs>({
        query: (queryArg) => ({
          url: `/leave-requests`,
          method: 'POST',
          body: queryArg.newLeaveRequest,
        }),
        invalidatesTags: ['leave'],
      }),
      getLeaveRequest: build.query<GetLeaveRequestResponse, GetLeaveRequestArgs>({
        query: (queryArg) => ({
          url: `/leave-requests/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['leave'],
      }),
      cancelLeaveRequest: build.mutation<CancelLeaveRequestResponse, CancelLeaveRequestArgs>({
        query: (queryArg) => ({
          url: `/leave-requests/${encodeURIComponent(String(queryArg.id))}/cancellation`,
          method: 'POST',
        }),
        invalidatesTags: ['leave'],
      }),
      decideLeaveRequest: build.mutation<DecideLeaveRequestResponse, DecideLeaveRequestArgs>({
        query: (queryArg) => ({
          url: `/leave-requests/${encodeURIComponent(String(queryArg.id))}/decision`,
          method: 'POST',
          body: queryArg.leaveDecision,
        }),
        invalidatesTags: ['leave'],
      }),
      getLeaveReview: build.query<GetLeaveReviewResponse, GetLeaveReviewArgs>({
        query: (queryArg) => ({
          url: `/leave-requests/${encodeURIComponent(String(queryArg.id))}/review`,
        }),
        providesTags: ['leave', 'staff', 'timetable'],
      }),
      listMarkLabels: build.query<ListMarkLabelsResponse, ListMarkLabelsArgs>({
        query: (queryArg) => ({
          url: `/mark-labels`,
          params: {
            academicYear: queryArg.academicYear,
            sectionId: queryArg.sectionId,
          },
        }),
        providesTags: ['marks', 'timetable', 'institution'],
      }),
      deleteMark: build.mutation<DeleteMarkResponse, DeleteMarkArgs>({
        query: (queryArg) => ({
          url: `/marks/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['marks'],
      }),
      updateMark: build.mutation<UpdateMarkResponse, UpdateMarkArgs>({
        query: (queryArg) => ({
          url: `/marks/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.markEdit,
        }),
        invalidatesTags: ['marks'],
      }),
      getMe: build.query<GetMeResponse, GetMeArgs>({
        query: () => ({ url: `/me` }),
        providesTags: ['institution', 'staff', 'leave'],
      }),
      updateProfile: build.mutation<UpdateProfileResponse, UpdateProfileArgs>({
        query: (queryArg) => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.profileEdit,
        }),
        invalidatesTags: ['staff'],
      }),
      closeAccount: build.mutation<CloseAccountResponse, CloseAccountArgs>({
        query: (queryArg) => ({
          url: `/me/closure`,
          method: 'POST',
          body: queryArg.passwordConfirmation,
        }),
        invalidatesTags: [],
      }),
      markNotificationsRead: build.mutation<MarkNotificationsReadResponse, MarkNotificationsReadArgs>({
        query: (queryArg) => ({
          url: `/notification-reads`,
          method: 'POST',
          body: queryArg.notificationRead,
        }),
        invalidatesTags: ['notifications'],
      }),
      listNotifications: build.query<ListNotificationsResponse, ListNotificationsArgs>({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['notifications'],
      }),
      getNotification: build.query<GetNotificationResponse, GetNotificationArgs>({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['notifications'],
      }),
      listPeriodTimes: build.query<ListPeriodTimesResponse, ListPeriodTimesArgs>({
        query: () => ({ url: `/period-times` }),
        providesTags: ['timetable'],
      }),
      replacePeriodTimes: build.mutation<ReplacePeriodTimesResponse, ReplacePeriodTimesArgs>({
        query: (queryArg) => ({
          url: `/period-times`,
          method: 'PUT',
          body: queryArg.periodTimeList,
        }),
        invalidatesTags: ['timetable'],
      }),
      registerPushToken: build.mutation<RegisterPushTokenResponse, RegisterPushTokenArgs>({
        query: (queryArg) => ({
          url: `/push-tokens`,
          method: 'POST',
          body: queryArg.pushTokenRegistration,
        }),
        invalidatesTags: [],
      }),
      getReadiness: build.query<GetReadinessResponse, GetReadinessArgs>({
        query: () => ({ url: `/readyz` }),
        providesTags: [],
      }),
      getAdmissionReport: build.query<GetAdmissionReportResponse, GetAdmissionReportArgs>({
        query: (queryArg) => ({
          url: `/reports/admissions`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            departmentId: queryArg.departmentId,
          },
        }),
        providesTags: ['students', 'sections', 'institution'],
      }),
      listAdmissionReportRows: build.query<ListAdmissionReportRowsResponse, ListAdmissionReportRowsArgs>({
        query: (queryArg) => ({
          url: `/reports/admissions/rows`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            departmentId: queryArg.departmentId,
            course: queryArg.course,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['students', 'sections', 'institution'],
      }),
      getAttendanceReport: build.query<GetAttendanceReportResponse, GetAttendanceReportArgs>({
        query: (queryArg) => ({
          url: `/reports/attendance`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            departmentId: queryArg.departmentId,
            sectionId: queryArg.sectionId,
          },
        }),
        providesTags: ['attendance', 'sections', 'institution'],
      }),
      listMarkedClasses: build.query<ListMarkedClassesResponse, ListMarkedClassesArgs>({
        query: (queryArg) => ({
          url: `/reports/attendance/classes`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            departmentId: queryArg.departmentId,
            sectionId: queryArg.sectionId,
            subject: queryArg.subject,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['attendance', 'sections', 'institution', 'staff'],
      }),
      listAttendanceGroups: build.query<ListAttendanceGroupsResponse, ListAttendanceGroupsArgs>({
        query: (queryArg) => ({
          url: `/reports/attendance/groups`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            departmentId: queryArg.departmentId,
            sectionId: queryArg.sectionId,
            by: queryArg.by,
          },
        }),
        providesTags: ['attendance', 'sections', 'institution'],
      }),
      listAttendanceByStudent: build.query<ListAttendanceByStudentResponse, ListAttendanceByStudentArgs>({
        query: (queryArg) => ({
          url: `/reports/attendance/students`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            departmentId: queryArg.departmentId,
            sectionId: queryArg.sectionId,
            belowTarget: queryArg.belowTarget,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['attendance', 'sections', 'institution', 'students'],
      }),
      listUnmarkedByFaculty: build.query<ListUnmarkedByFacultyResponse, ListUnmarkedByFacultyArgs>({
        query: (queryArg) => ({
          url: `/reports/attendance/unmarked`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            departmentId: queryArg.departmentId,
            sectionId: queryArg.sectionId,
          },
        }),
        providesTags: ['attendance', 'sections', 'institution', 'timetable', 'staff', 'students'],
      }),
      listUnmarkedClasses: build.query<ListUnmarkedClassesResponse, ListUnmarkedClassesArgs>({
        query: (queryArg) => ({
          url: `/reports/attendance/unmarked/classes`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            departmentId: queryArg.departmentId,
            sectionId: queryArg.sectionId,
            facultyId: queryArg.facultyId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['attendance', 'sections', 'institution', 'timetable', 'staff', 'students'],
      }),
      listStudentsNeedingAttention: build.query<ListStudentsNeedingAttentionResponse, ListStudentsNeedingAttentionArgs>(
        {
          query: (queryArg) => ({
            url: `/reports/attention`,
            params: {
              from: queryArg['from'],
              to: queryArg.to,
              departmentId: queryArg.departmentId,
              reason: queryArg.reason,
              limit: queryArg.limit,
              cursor: queryArg.cursor,
            },
          }),
          providesTags: ['fees', 'students', 'sections', 'attendance', 'institution'],
        },
      ),
      listOutstandingBalances: build.query<ListOutstandingBalancesResponse, ListOutstandingBalancesArgs>({
        query: (queryArg) => ({
          url: `/reports/balances`,
          params: {
            departmentId: queryArg.departmentId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['fees', 'students', 'sections', 'institution'],
      }),
      getCollectionReport: build.query<GetCollectionReportResponse, GetCollectionReportArgs>({
        query: (queryArg) => ({
          url: `/reports/collections`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            departmentId: queryArg.departmentId,
          },
        }),
        providesTags: ['fees', 'students', 'sections'],
      }),
      listCollectionReportRows: build.query<ListCollectionReportRowsResponse, ListCollectionReportRowsArgs>({
        query: (queryArg) => ({
          url: `/reports/collections/rows`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            departmentId: queryArg.departmentId,
            mode: queryArg.mode,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['fees', 'students', 'sections', 'staff'],
      }),
      getEnquiryReport: build.query<GetEnquiryReportResponse, GetEnquiryReportArgs>({
        query: (queryArg) => ({
          url: `/reports/enquiries`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            departmentId: queryArg.departmentId,
          },
        }),
        providesTags: ['enquiries', 'sections', 'staff'],
      }),
      listEnquiryReportRows: build.query<ListEnquiryReportRowsResponse, ListEnquiryReportRowsArgs>({
        query: (queryArg) => ({
          url: `/reports/enquiries/rows`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            departmentId: queryArg.departmentId,
            dimension: queryArg.dimension,
            key: queryArg.key,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['enquiries', 'sections', 'staff'],
      }),
      listEnrolmentReportRows: build.query<ListEnrolmentReportRowsResponse, ListEnrolmentReportRowsArgs>({
        query: (queryArg) => ({
          url: `/reports/enrolment/rows`,
          params: {
            date: queryArg.date,
            departmentId: queryArg.departmentId,
            year: queryArg.year,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['students', 'sections', 'institution'],
      }),
      getResultsReport: build.query<GetResultsReportResponse, GetResultsReportArgs>({
        query: (queryArg) => ({
          url: `/reports/results`,
          params: {
            academicYear: queryArg.academicYear,
            term: queryArg.term,
            exam: queryArg.exam,
            departmentId: queryArg.departmentId,
            sectionId: queryArg.sectionId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['marks', 'sections', 'institution'],
      }),
      getStaffReport: build.query<GetStaffReportResponse, GetStaffReportArgs>({
        query: (queryArg) => ({
          url: `/reports/staff`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['worksheets', 'tasks', 'leave', 'staff'],
      }),
      getRolloverPlan: build.query<GetRolloverPlanResponse, GetRolloverPlanArgs>({
        query: () => ({ url: `/rollover` }),
        providesTags: ['institution', 'sections', 'students', 'fees', 'attendance'],
      }),
      rollOverYear: build.mutation<RollOverYearResponse, RollOverYearArgs>({
        query: (queryArg) => ({
          url: `/rollover`,
          method: 'POST',
          body: queryArg.newRollover,
        }),
        invalidatesTags: ['institution', 'sections', 'students', 'fees', 'marks', 'attendance'],
      }),
      previewRollover: build.mutation<PreviewRolloverResponse, PreviewRolloverArgs>({
        query: (queryArg) => ({
          url: `/rollover/preview`,
          method: 'POST',
          body: queryArg.newRollover,
        }),
        invalidatesTags: [],
      }),
      listSectionFees: build.query<ListSectionFeesResponse, ListSectionFeesArgs>({
        query: (queryArg) => ({
          url: `/section-fees`,
          params: {
            academicYear: queryArg.academicYear,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['fees', 'sections', 'institution'],
      }),
      listSections: build.query<ListSectionsResponse, ListSectionsArgs>({
        query: (queryArg) => ({
          url: `/sections`,
          params: {
            q: queryArg.q,
            departmentId: queryArg.departmentId,
            year: queryArg.year,
            course: queryArg.course,
            facultyId: queryArg.facultyId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['sections', 'institution', 'students'],
      }),
      createSection: build.mutation<CreateSectionResponse, CreateSectionArgs>({
        query: (queryArg) => ({
          url: `/sections`,
          method: 'POST',
          body: queryArg.newSection,
        }),
        invalidatesTags: ['sections'],
      }),
      deleteSection: build.mutation<DeleteSectionResponse, DeleteSectionArgs>({
        query: (queryArg) => ({
          url: `/sections/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['sections', 'timetable'],
      }),
      getSection: build.query<GetSectionResponse, GetSectionArgs>({
        query: (queryArg) => ({
          url: `/sections/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['sections', 'institution', 'students'],
      }),
      updateSection: build.mutation<UpdateSectionResponse, UpdateSectionArgs>({
        query: (queryArg) => ({
          url: `/sections/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.sectionEdit,
        }),
        invalidatesTags: ['sections'],
      }),
      setSectionFee: build.mutation<SetSectionFeeResponse, SetSectionFeeArgs>({
        query: (queryArg) => ({
          url: `/sections/${encodeURIComponent(String(queryArg.id))}/fee`,
          method: 'PUT',
          body: queryArg.sectionFeeEdit,
        }),
        invalidatesTags: ['fees'],
      }),
      getMarkSheet: build.query<GetMarkSheetResponse, GetMarkSheetArgs>({
        query: (queryArg) => ({
          url: `/sections/${encodeURIComponent(String(queryArg.id))}/marks`,
          params: {
            academicYear: queryArg.academicYear,
            term: queryArg.term,
            exam: queryArg.exam,
            subject: queryArg.subject,
          },
        }),
        providesTags: ['marks', 'students'],
      }),
      updateMarkSheet: build.mutation<UpdateMarkSheetResponse, UpdateMarkSheetArgs>({
        query: (queryArg) => ({
          url: `/sections/${encodeURIComponent(String(queryArg.id))}/marks`,
          method: 'PATCH',
          body: queryArg.markSheetEdit,
        }),
        invalidatesTags: ['marks'],
      }),
      getAttendanceRegister: build.query<GetAttendanceRegisterResponse, GetAttendanceRegisterArgs>({
        query: (queryArg) => ({
          url: `/sections/${encodeURIComponent(String(queryArg.id))}/register`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: ['attendance', 'sections', 'institution', 'students'],
      }),
      getRoster: build.query<GetRosterResponse, GetRosterArgs>({
        query: (queryArg) => ({
          url: `/sections/${encodeURIComponent(String(queryArg.id))}/roster`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['students', 'sections', 'timetable'],
      }),
      listSectionSessions: build.query<ListSectionSessionsResponse, ListSectionSessionsArgs>({
        query: (queryArg) => ({
          url: `/sections/${encodeURIComponent(String(queryArg.id))}/sessions/${encodeURIComponent(String(queryArg.date))}`,
        }),
        providesTags: ['attendance'],
      }),
      streamSectionSessions: build.query<StreamSectionSessionsResponse, StreamSectionSessionsArgs>({
        query: (queryArg) => ({
          url: `/sections/${encodeURIComponent(String(queryArg.id))}/sessions/${encodeURIComponent(String(queryArg.date))}/stream`,
        }),
        providesTags: ['attendance'],
      }),
      getSectionTimetable: build.query<GetSectionTimetableResponse, GetSectionTimetableArgs>({
        query: (queryArg) => ({
          url: `/sections/${encodeURIComponent(String(queryArg.id))}/timetable`,
        }),
        providesTags: ['timetable', 'sections', 'staff'],
      }),
      replaceSectionTimetable: build.mutation<ReplaceSectionTimetableResponse, ReplaceSectionTimetableArgs>({
        query: (queryArg) => ({
          url: `/sections/${encodeURIComponent(String(queryArg.id))}/timetable`,
          method: 'PUT',
          body: queryArg.sectionTimetableEdit,
        }),
        invalidatesTags: ['timetable'],
      }),
      getSetPasswordPage: build.query<GetSetPasswordPageResponse, GetSetPasswordPageArgs>({
        query: (queryArg) => ({
          url: `/set-password`,
          params: {
            token: queryArg.token,
          },
        }),
        providesTags: [],
      }),
      listStaff: build.query<ListStaffResponse, ListStaffArgs>({
        query: (queryArg) => ({
          url: `/staff`,
          params: {
            q: queryArg.q,
            role: queryArg.role,
            departmentId: queryArg.departmentId,
            sectionId: queryArg.sectionId,
            active: queryArg.active,
            invitationPending: queryArg.invitationPending,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['staff', 'institution', 'sections'],
      }),
      inviteStaff: build.mutation<InviteStaffResponse, InviteStaffArgs>({
        query: (queryArg) => ({
          url: `/staff`,
          method: 'POST',
          body: queryArg.newStaff,
        }),
        invalidatesTags: ['staff'],
      }),
      getStaff: build.query<GetStaffResponse, GetStaffArgs>({
        query: (queryArg) => ({
          url: `/staff/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['staff', 'institution', 'leave'],
      }),
      updateStaff: build.mutation<UpdateStaffResponse, UpdateStaffArgs>({
        query: (queryArg) => ({
          url: `/staff/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.staffEdit,
        }),
        invalidatesTags: ['staff'],
      }),
      revokeInvitation: build.mutation<RevokeInvitationResponse, RevokeInvitationArgs>({
        query: (queryArg) => ({
          url: `/staff/${encodeURIComponent(String(queryArg.id))}/invitation`,
          method: 'DELETE',
        }),
        invalidatesTags: ['staff', 'sections'],
      }),
      resendInvitation: build.mutation<ResendInvitationResponse, ResendInvitationArgs>({
        query: (queryArg) => ({
          url: `/staff/${encodeURIComponent(String(queryArg.id))}/invitation`,
          method: 'POST',
        }),
        invalidatesTags: ['staff'],
      }),
      listLeaveBalances: build.query<ListLeaveBalancesResponse, ListLeaveBalancesArgs>({
        query: (queryArg) => ({
          url: `/staff/${encodeURIComponent(String(queryArg.id))}/leave-balances`,
        }),
        providesTags: ['leave'],
      }),
      signOutMember: build.mutation<SignOutMemberResponse, SignOutMemberArgs>({
        query: (queryArg) => ({
          url: `/staff/${encodeURIComponent(String(queryArg.id))}/sign-out`,
          method: 'POST',
        }),
        invalidatesTags: ['staff'],
      }),
      reassignTasks: build.mutation<ReassignTasksResponse, ReassignTasksArgs>({
        query: (queryArg) => ({
          url: `/staff/${encodeURIComponent(String(queryArg.id))}/task-reassignments`,
          method: 'POST',
          body: queryArg.taskReassignment,
        }),
        invalidatesTags: ['tasks'],
      }),
      getStaffTimetable: build.query<GetStaffTimetableResponse, GetStaffTimetableArgs>({
        query: (queryArg) => ({
          url: `/staff/${encodeURIComponent(String(queryArg.id))}/timetable`,
        }),
        providesTags: ['timetable', 'sections', 'staff'],
      }),
      resetTwoStep: build.mutation<ResetTwoStepResponse, ResetTwoStepArgs>({
        query: (queryArg) => ({
          url: `/staff/${encodeURIComponent(String(queryArg.id))}/two-step-reset`,
          method: 'POST',
          body: queryArg.reauthentication,
        }),
        invalidatesTags: ['staff'],
      }),
      importStaff: build.mutation<ImportStaffResponse, ImportStaffArgs>({
        query: (queryArg) => ({
          url: `/staff/import`,
          method: 'POST',
          body: queryArg.importUpload,
          params: {
            dryRun: queryArg.dryRun,
            sheet: queryArg.sheet,
            columns: queryArg.columns,
            role: queryArg.role,
          },
        }),
        invalidatesTags: ['staff'],
      }),
      listStudents: build.query<ListStudentsResponse, ListStudentsArgs>({
        query: (queryArg) => ({
          url: `/students`,
          params: {
            q: queryArg.q,
            departmentId: queryArg.departmentId,
            sectionId: queryArg.sectionId,
            year: queryArg.year,
            status: queryArg.status,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['students', 'sections', 'institution', 'attendance'],
      }),
      admitStudent: build.mutation<AdmitStudentResponse, AdmitStudentArgs>({
        query: (queryArg) => ({
          url: `/students`,
          method: 'POST',
          body: queryArg.newStudent,
        }),
        invalidatesTags: ['students', 'enquiries'],
      }),
      getStudent: build.query<GetStudentResponse, GetStudentArgs>({
        query: (queryArg) => ({
          url: `/students/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['students', 'sections', 'institution'],
      }),
      updateStudent: build.mutation<UpdateStudentResponse, UpdateStudentArgs>({
        query: (queryArg) => ({
          url: `/students/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.studentEdit,
        }),
        invalidatesTags: ['students'],
      }),
      getStudentAttendance: build.query<GetStudentAttendanceResponse, GetStudentAttendanceArgs>({
        query: (queryArg) => ({
          url: `/students/${encodeURIComponent(String(queryArg.id))}/attendance`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['attendance', 'institution'],
      }),
      listStudentAttendanceEntries: build.query<ListStudentAttendanceEntriesResponse, ListStudentAttendanceEntriesArgs>(
        {
          query: (queryArg) => ({
            url: `/students/${encodeURIComponent(String(queryArg.id))}/attendance/entries`,
            params: {
              month: queryArg.month,
            },
          }),
          providesTags: ['attendance'],
        },
      ),
      setConcession: build.mutation<SetConcessionResponse, SetConcessionArgs>({
        query: (queryArg) => ({
          url: `/students/${encodeURIComponent(String(queryArg.id))}/concession`,
          method: 'PUT',
          body: queryArg.concessionEdit,
        }),
        invalidatesTags: ['fees'],
      }),
      eraseStudent: build.mutation<EraseStudentResponse, EraseStudentArgs>({
        query: (queryArg) => ({
          url: `/students/${encodeURIComponent(String(queryArg.id))}/erasure`,
          method: 'POST',
        }),
        invalidatesTags: ['students', 'enquiries', 'fees', 'attendance', 'marks', 'notifications'],
      }),
      getStudentFees: build.query<GetStudentFeesResponse, GetStudentFeesArgs>({
        query: (queryArg) => ({
          url: `/students/${encodeURIComponent(String(queryArg.id))}/fees`,
        }),
        providesTags: ['fees', 'students', 'institution'],
      }),
      collectFee: build.mutation<CollectFeeResponse, CollectFeeArgs>({
        query: (queryArg) => ({
          url: `/students/${encodeURIComponent(String(queryArg.id))}/fees`,
          method: 'POST',
          body: queryArg.newFeeCollection,
        }),
        invalidatesTags: ['fees'],
      }),
      listStudentMarks: build.query<ListStudentMarksResponse, ListStudentMarksArgs>({
        query: (queryArg) => ({
          url: `/students/${encodeURIComponent(String(queryArg.id))}/marks`,
        }),
        providesTags: ['marks', 'institution'],
      }),
      createMark: build.mutation<CreateMarkResponse, CreateMarkArgs>({
        query: (queryArg) => ({
          url: `/students/${encodeURIComponent(String(queryArg.id))}/marks`,
          method: 'POST',
          body: queryArg.newMark,
        }),
        invalidatesTags: ['marks'],
      }),
      listSectionMemberships: build.query<ListSectionMembershipsResponse, ListSectionMembershipsArgs>({
        query: (queryArg) => ({
          url: `/students/${encodeURIComponent(String(queryArg.id))}/memberships`,
        }),
        providesTags: ['students', 'sections'],
      }),
      changeStudentStatus: build.mutation<ChangeStudentStatusResponse, ChangeStudentStatusArgs>({
        query: (queryArg) => ({
          url: `/students/${encodeURIComponent(String(queryArg.id))}/status-changes`,
          method: 'POST',
          body: queryArg.studentStatusChange,
        }),
        invalidatesTags: ['students'],
      }),
      transferStudent: build.mutation<TransferStudentResponse, TransferStudentArgs>({
        query: (queryArg) => ({
          url: `/students/${encodeURIComponent(String(queryArg.id))}/transfers`,
          method: 'POST',
          body: queryArg.studentTransfer,
        }),
        invalidatesTags: ['students'],
      }),
      countStudents: build.query<CountStudentsResponse, CountStudentsArgs>({
        query: () => ({ url: `/students/count` }),
        providesTags: ['students'],
      }),
      listLikelyDuplicates: build.query<ListLikelyDuplicatesResponse, ListLikelyDuplicatesArgs>({
        query: (queryArg) => ({
          url: `/students/duplicates`,
          params: {
            name: queryArg.name,
            dob: queryArg.dob,
            phone: queryArg.phone,
          },
        }),
        providesTags: ['students'],
      }),
      exportStudents: build.query<ExportStudentsResponse, ExportStudentsArgs>({
        query: (queryArg) => ({
          url: `/students/export`,
          params: {
            q: queryArg.q,
            departmentId: queryArg.departmentId,
            sectionId: queryArg.sectionId,
            year: queryArg.year,
            status: queryArg.status,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['students', 'sections'],
      }),
      importStudents: build.mutation<ImportStudentsResponse, ImportStudentsArgs>({
        query: (queryArg) => ({
          url: `/students/import`,
          method: 'POST',
          body: queryArg.importUpload,
          params: {
            dryRun: queryArg.dryRun,
            sheet: queryArg.sheet,
            columns: queryArg.columns,
            dateOrder: queryArg.dateOrder,
            sectionId: queryArg.sectionId,
            admissionDate: queryArg.admissionDate,
          },
        }),
        invalidatesTags: ['students'],
      }),
      listTasks: build.query<ListTasksResponse, ListTasksArgs>({
        query: (queryArg) => ({
          url: `/tasks`,
          params: {
            assigneeId: queryArg.assigneeId,
            assignerId: queryArg.assignerId,
            status: queryArg.status,
            due: queryArg.due,
            q: queryArg.q,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['tasks', 'staff'],
      }),
      createTask: build.mutation<CreateTaskResponse, CreateTaskArgs>({
        query: (queryArg) => ({
          url: `/tasks`,
          method: 'POST',
          body: queryArg.newTask,
        }),
        invalidatesTags: ['tasks'],
      }),
      getTask: build.query<GetTaskResponse, GetTaskArgs>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['tasks', 'staff'],
      }),
      updateTask: build.mutation<UpdateTaskResponse, UpdateTaskArgs>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.taskEdit,
        }),
        invalidatesTags: ['tasks'],
      }),
      listTaskEvents: build.query<ListTaskEventsResponse, ListTaskEventsArgs>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.id))}/history`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['tasks'],
      }),
      takeOverTask: build.mutation<TakeOverTaskResponse, TakeOverTaskArgs>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.id))}/takeover`,
          method: 'POST',
        }),
        invalidatesTags: ['tasks'],
      }),
      listWorksheetStatuses: build.query<ListWorksheetStatusesResponse, ListWorksheetStatusesArgs>({
        query: (queryArg) => ({
          url: `/worksheet-statuses`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['worksheets', 'leave', 'staff', 'timetable'],
      }),
      listWorksheets: build.query<ListWorksheetsResponse, ListWorksheetsArgs>({
        query: (queryArg) => ({
          url: `/worksheets`,
          params: {
            staffId: queryArg.staffId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['worksheets'],
      }),
      submitWorksheet: build.mutation<SubmitWorksheetResponse, SubmitWorksheetArgs>({
        query: (queryArg) => ({
          url: `/worksheets`,
          method: 'POST',
          body: queryArg.newWorksheet,
        }),
        invalidatesTags: ['worksheets'],
      }),
      getWorksheet: build.query<GetWorksheetResponse, GetWorksheetArgs>({
        query: (queryArg) => ({
          url: `/worksheets/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['worksheets'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type ListAttendanceCorrectionsResponse = /** status 200 The requests, newest first. */ AttendanceCorrectionList;
export type ListAttendanceCorrectionsArgs = {
  /** True selects pending requests and false decided ones. */
  pending?: boolean;
  limit?: number;
  cursor?: string;
};
export type DecideAttendanceCorrectionResponse = /** status 200 Decided. */ AttendanceCorrection;
export type DecideAttendanceCorrectionArgs = {
  id: Id;
  attendanceCorrectionDecision: AttendanceCorrectionDecision;
};
export type ListMarkedSessionsResponse = /** status 200 The classes by period. */ MarkedSessionList;
export type ListMarkedSessionsArgs = {
  /** Defaults to today. */
  date?: CalendarDate;
  markedBy?: 'me';
};
export type CreateAttendanceSessionResponse =
  /** status 200 Already created with this id. */ AttendanceSession | /** status 201 Created. */ AttendanceSession;
export type CreateAttendanceSessionArgs = {
  newAttendanceSession: NewAttendanceSession;
};
export type GetAttendanceSessionResponse = /** status 200 The session. */ AttendanceSession;
export type GetAttendanceSessionArgs = {
  id: Id;
};
export type UpdateAttendanceSessionResponse = /** status 200 The session after the edit. */ AttendanceSession;
export type UpdateAttendanceSessionArgs = {
  id: Id;
  attendanceSessionEdit: AttendanceSessionEdit;
};
export type CreateAttendanceCorrectionResponse =
  | /** status 200 Already created with this id. */ AttendanceCorrection
  | /** status 201 Created. */ AttendanceCorrection;
export type CreateAttendanceCorrectionArgs = {
  id: Id;
  newAttendanceCorrection: NewAttendanceCorrection;
};
export type ListAttendanceEditsResponse = /** status 200 The edits, newest first. */ AttendanceEditList;
export type ListAttendanceEditsArgs = {
  id: Id;
};
export type ListAbsenteesResponse = /** status 200 The absentees, most periods missed first. */ AbsenteeList;
export type ListAbsenteesArgs = {
  /** Defaults to today. */
  date?: CalendarDate;
  departmentId?: Id;
  limit?: number;
  cursor?: string;
};
export type GetAttendanceBoardResponse = /** status 200 The board. */ AttendanceBoard;
export type GetAttendanceBoardArgs = {
  /** Defaults to today. */
  date?: CalendarDate;
};
export type ListAttendanceClassesResponse = /** status 200 The classes by period. */ AttendanceClassList;
export type ListAttendanceClassesArgs = {
  /** Defaults to today. */
  date?: CalendarDate;
};
export type GetAttendancePrefetchResponse =
  /** status 200 Period times, holidays, timetables and dated rosters. */ AttendancePrefetch;
export type GetAttendancePrefetchArgs = void;
export type ListAuditEntriesResponse = /** status 200 A page of entries. */ AuditEntryList;
export type ListAuditEntriesArgs = {
  topic?: Topic;
  actorId?: Id;
  studentId?: Id;
  from?: CalendarDate;
  to?: CalendarDate;
  limit?: number;
  cursor?: string;
};
export type ChangePasswordResponse = /** status 200 Changed. */ ReplacementToken;
export type ChangePasswordArgs = {
  passwordChange: PasswordChange;
};
export type ForgotPasswordResponse = unknown;
export type ForgotPasswordArgs = {
  mailRequest: MailRequest;
};
export type ListSignInsResponse = /** status 200 The sessions. */ ActiveSignInList;
export type ListSignInsArgs = void;
export type SignOutDeviceResponse = unknown;
export type SignOutDeviceArgs = {
  id: Id;
  passwordConfirmation: PasswordConfirmation;
};
export type SetPasswordResponse = unknown;
export type SetPasswordArgs = {
  linkPassword: LinkPassword;
};
export type SignInResponse = /** status 200 Signed in. */ SignInResult;
export type SignInArgs = {
  credentials: Credentials;
};
export type SignOutResponse = unknown;
export type SignOutArgs = void;
export type SignOutOtherDevicesResponse = /** status 200 Signed out. */ ReplacementToken;
export type SignOutOtherDevicesArgs = {
  passwordConfirmation: PasswordConfirmation;
};
export type SignUpResponse = unknown;
export type SignUpArgs = {
  mailRequest: MailRequest;
};
export type ConfirmSignUpResponse = /** status 200 Signed in. */ SignInResult;
export type ConfirmSignUpArgs = {
  signUpConfirmation: SignUpConfirmation;
};
export type GetTwoStepStatusResponse = /** status 200 The state. */ TwoStepStatus;
export type GetTwoStepStatusArgs = void;
export type ConfirmTwoStepSetupResponse = /** status 200 Turned on. */ ConfirmedSetup;
export type ConfirmTwoStepSetupArgs = {
  authenticatorConfirmation: AuthenticatorConfirmation;
};
export type ReplaceRecoveryCodesResponse = /** status 200 Replaced. */ RecoveryCodes;
export type ReplaceRecoveryCodesArgs = {
  reauthentication: Reauthentication;
};
export type StartTwoStepSetupResponse = /** status 200 The key. */ AuthenticatorKey;
export type StartTwoStepSetupArgs = {
  reauthentication: Reauthentication;
};
export type TurnOffTwoStepResponse = /** status 200 Turned off. */ ReplacementToken;
export type TurnOffTwoStepArgs = {
  reauthentication: Reauthentication;
};
export type ListCoursesResponse = /** status 200 The courses. */ CourseList;
export type ListCoursesArgs = void;
export type GetDashboardResponse = /** status 200 The Dashboard. */ Dashboard;
export type GetDashboardArgs = void;
export type GetDayBookResponse = /** status 200 The totals. */ DayBook;
export type GetDayBookArgs = {
  date: CalendarDate;
};
export type ListDepartmentsResponse = /** status 200 The departments. */ DepartmentList;
export type ListDepartmentsArgs = void;
export type CreateDepartmentResponse =
  /** status 200 Already created with this id. */ Department | /** status 201 Created. */ Department;
export type CreateDepartmentArgs = {
  newDepartment: NewDepartment;
};
export type DeleteDepartmentResponse = unknown;
export type DeleteDepartmentArgs = {
  id: Id;
};
export type UpdateDepartmentResponse = /** status 200 Renamed. */ Department;
export type UpdateDepartmentArgs = {
  id: Id;
  departmentEdit: DepartmentEdit;
};
export type ListEnquiriesResponse = /** status 200 One page. */ EnquiryList;
export type ListEnquiriesArgs = {
  status?: EnquiryStatus;
  /** Only open enquiries whose follow-up is today or overdue. */
  due?: boolean;
  q?: string;
  limit?: number;
  cursor?: string;
};
export type CreateEnquiryResponse =
  /** status 200 Already created with this id. */ Enquiry | /** status 201 Created. */ Enquiry;
export type CreateEnquiryArgs = {
  newEnquiry: NewEnquiry;
};
export type GetEnquiryResponse = /** status 200 The enquiry. */ Enquiry;
export type GetEnquiryArgs = {
  id: Id;
};
export type UpdateEnquiryResponse = /** status 200 Saved. */ Enquiry;
export type UpdateEnquiryArgs = {
  id: Id;
  enquiryEdit: EnquiryEdit;
};
export type ListFollowUpsResponse = /** status 200 The follow-ups. */ FollowUpList;
export type ListFollowUpsArgs = {
  id: Id;
};
export type CreateFollowUpResponse =
  /** status 200 Already created with this id. */ FollowUp | /** status 201 Created. */ FollowUp;
export type CreateFollowUpArgs = {
  id: Id;
  newFollowUp: NewFollowUp;
};
export type GetEnquiryCountsResponse = /** status 200 The counts. */ EnquiryCounts;
export type GetEnquiryCountsArgs = void;
export type ListEnquiryDuplicatesResponse = /** status 200 The matches. */ EnquiryList;
export type ListEnquiryDuplicatesArgs = {
  phone: Phone;
};
export type StreamEventsResponse = /** status 200 An open stream. */ ChangeEvent;
export type StreamEventsArgs = void;
export type ListFeeCollectionsResponse = /** status 200 One page. */ FeeCollectionList;
export type ListFeeCollectionsArgs = {
  date: CalendarDate;
  limit?: number;
  cursor?: string;
};
export type GetFeeCollectionResponse = /** status 200 The receipt. */ FeeCollection;
export type GetFeeCollectionArgs = {
  id: Id;
};
export type UpdateFeeCollectionResponse = /** status 200 Saved. */ FeeCollection;
export type UpdateFeeCollectionArgs = {
  id: Id;
  feeCollectionEdit: FeeCollectionEdit;
};
export type VoidFeeCollectionResponse = /** status 200 Void. */ FeeCollection;
export type VoidFeeCollectionArgs = {
  id: Id;
  feeCollectionVoid: FeeCollectionVoid;
};
export type GetLivenessResponse = /** status 200 The process is running. */ Health;
export type GetLivenessArgs = void;
export type ListHolidaysResponse = /** status 200 The holidays. */ HolidayList;
export type ListHolidaysArgs = void;
export type CreateHolidayResponse =
  /** status 200 Already created with this id. */ Holiday | /** status 201 Created. */ Holiday;
export type CreateHolidayArgs = {
  newHoliday: NewHoliday;
};
export type DeleteHolidayResponse = unknown;
export type DeleteHolidayArgs = {
  id: Id;
};
export type UpdateHolidayResponse = /** status 200 Saved. */ Holiday;
export type UpdateHolidayArgs = {
  id: Id;
  holidayEdit: HolidayEdit;
};
export type UpdateInstitutionResponse = /** status 200 Changed. */ Institution;
export type UpdateInstitutionArgs = {
  institutionEdit: InstitutionEdit;
};
export type DeleteInstitutionResponse = unknown;
export type DeleteInstitutionArgs = {
  passwordConfirmation: PasswordConfirmation;
};
export type ExportInstitutionResponse = /** status 200 One CSV file per table. */ Blob;
export type ExportInstitutionArgs = {
  passwordConfirmation: PasswordConfirmation;
};
export type SignOutAllMembersResponse = unknown;
export type SignOutAllMembersArgs = {
  passwordConfirmation: PasswordConfirmation;
};
export type SetTwoStepPolicyResponse = unknown;
export type SetTwoStepPolicyArgs = {
  twoStepPolicy: TwoStepPolicy;
};
export type CreateInstitutionResponse =
  /** status 200 Already created with this id. */ Institution | /** status 201 Created. */ Institution;
export type CreateInstitutionArgs = {
  newInstitution: NewInstitution;
};
export type GetLeaveCalendarResponse = /** status 200 The requests. */ LeaveCalendar;
export type GetLeaveCalendarArgs = {
  from: CalendarDate;
  to: CalendarDate;
};
export type ListLeaveQueueResponse = /** status 200 One page. */ LeaveQueue;
export type ListLeaveQueueArgs = {
  limit?: number;
  cursor?: string;
};
export type ListLeaveRequestsResponse = /** status 200 One page. */ LeaveRequestList;
export type ListLeaveRequestsArgs = {
  staffId?: Id;
  status?: LeaveStatus;
  limit?: number;
  cursor?: string;
};
export type CreateLeaveRequestResponse =
  /** status 200 Already created with this id. */ LeaveRequest | /** status 201 Created. */ LeaveRequest;
export type CreateLeaveRequestArgs = {
  newLeaveRequest: NewLeaveRequest;
};
export type GetLeaveRequestResponse = /** status 200 The request. */ LeaveRequest;
export type GetLeaveRequestArgs = {
  id: Id;
};
export type CancelLeaveRequestResponse = /** status 200 Cancelled. */ LeaveRequest;
export type CancelLeaveRequestArgs = {
  id: Id;
};
export type DecideLeaveRequestResponse = /** status 200 Decided. */ LeaveRequest;
export type DecideLeaveRequestArgs = {
  id: Id;
  leaveDecision: LeaveDecision;
};
export type GetLeaveReviewResponse = /** status 200 The review. */ LeaveReview;
export type GetLeaveReviewArgs = {
  id: Id;
};
export type ListMarkLabelsResponse = /** status 200 The labels. */ MarkLabels;
export type ListMarkLabelsArgs = {
  /** Defaults to the current year. */
  academicYear?: MarkYear;
  sectionId?: Id;
};
export type DeleteMarkResponse = unknown;
export type DeleteMarkArgs = {
  id: Id;
};
export type UpdateMarkResponse = /** status 200 Saved. */ MarkRecord;
export type UpdateMarkArgs = {
  id: Id;
  markEdit: MarkEdit;
};
export type GetMeResponse = /** status 200 The caller. */ Me;
export type GetMeArgs = void;
export type UpdateProfileResponse = /** status 200 Changed. */ Staff;
export type UpdateProfileArgs = {
  profileEdit: ProfileEdit;
};
export type CloseAccountResponse = unknown;
export type CloseAccountArgs = {
  passwordConfirmation: PasswordConfirmation;
};
export type MarkNotificationsReadResponse = unknown;
export type MarkNotificationsReadArgs = {
  notificationRead: NotificationRead;
};
export type ListNotificationsResponse = /** status 200 One page. */ NotificationList;
export type ListNotificationsArgs = {
  limit?: number;
  cursor?: string;
};
export type GetNotificationResponse = /** status 200 The notification. */ Notification;
export type GetNotificationArgs = {
  id: Id;
};
export type ListPeriodTimesResponse = /** status 200 The period times. */ PeriodTimeList;
export type ListPeriodTimesArgs = void;
export type ReplacePeriodTimesResponse = /** status 200 Saved. */ PeriodTimeList;
export type ReplacePeriodTimesArgs = {
  periodTimeList: PeriodTimeList;
};
export type RegisterPushTokenResponse = unknown;
export type RegisterPushTokenArgs = {
  pushTokenRegistration: PushTokenRegistration;
};
export type GetReadinessResponse = /** status 200 The server can take requests. */ Health;
export type GetReadinessArgs = void;
export type GetAdmissionReportResponse = /** status 200 The report. */ AdmissionReport;
export type GetAdmissionReportArgs = {
  from: CalendarDate;
  to: CalendarDate;
  departmentId?: Id;
};
export type ListAdmissionReportRowsResponse = /** status 200 The students. */ ReportStudentPage;
export type ListAdmissionReportRowsArgs = {
  from: CalendarDate;
  to: CalendarDate;
  departmentId?: Id;
  course?: string;
  limit?: number;
  cursor?: string;
};
export type GetAttendanceReportResponse = /** status 200 The report. */ AttendanceReport;
export type GetAttendanceReportArgs = {
  from: CalendarDate;
  to: CalendarDate;
  departmentId?: Id;
  sectionId?: Id;
};
export type ListMarkedClassesResponse = /** status 200 The sessions. */ MarkedClassPage;
export type ListMarkedClassesArgs = {
  from: CalendarDate;
  to: CalendarDate;
  departmentId?: Id;
  sectionId?: Id;
  /** Empty selects the periods outside the timetable. */
  subject?: string;
  limit?: number;
  cursor?: string;
};
export type ListAttendanceGroupsResponse = /** status 200 The groups that have entries. */ AttendanceGroupList;
export type ListAttendanceGroupsArgs = {
  from: CalendarDate;
  to: CalendarDate;
  departmentId?: Id;
  sectionId?: Id;
  by: AttendanceGrouping;
};
export type ListAttendanceByStudentResponse = /** status 200 The students who have entries. */ StudentAttendancePage;
export type ListAttendanceByStudentArgs = {
  from: CalendarDate;
  to: CalendarDate;
  departmentId?: Id;
  sectionId?: Id;
  belowTarget?: boolean;
  limit?: number;
  cursor?: string;
};
export type ListUnmarkedByFacultyResponse = /** status 200 Most unmarked first. */ FacultyUnmarkedList;
export type ListUnmarkedByFacultyArgs = {
  from: CalendarDate;
  to: CalendarDate;
  departmentId?: Id;
  sectionId?: Id;
};
export type ListUnmarkedClassesResponse = /** status 200 The classes. */ UnmarkedClassPage;
export type ListUnmarkedClassesArgs = {
  from: CalendarDate;
  to: CalendarDate;
  departmentId?: Id;
  sectionId?: Id;
  facultyId?: Id;
  limit?: number;
  cursor?: string;
};
export type ListStudentsNeedingAttentionResponse =
  /** status 200 Those with both reasons first; then lowest attendance; then largest balance. */ AttentionPage;
export type ListStudentsNeedingAttentionArgs = {
  from: CalendarDate;
  to: CalendarDate;
  departmentId?: Id;
  reason?: AttentionReason;
  limit?: number;
  cursor?: string;
};
export type ListOutstandingBalancesResponse = /** status 200 The balances. */ OutstandingBalancePage;
export type ListOutstandingBalancesArgs = {
  departmentId?: Id;
  limit?: number;
  cursor?: string;
};
export type GetCollectionReportResponse = /** status 200 The report. */ CollectionReport;
export type GetCollectionReportArgs = {
  from: CalendarDate;
  to: CalendarDate;
  departmentId?: Id;
};
export type ListCollectionReportRowsResponse = /** status 200 The receipts. */ CollectionReportPage;
export type ListCollectionReportRowsArgs = {
  from: CalendarDate;
  to: CalendarDate;
  departmentId?: Id;
  mode?: FeeMode;
  limit?: number;
  cursor?: string;
};
export type GetEnquiryReportResponse = /** status 200 The report. */ EnquiryReport;
export type GetEnquiryReportArgs = {
  from: CalendarDate;
  to: CalendarDate;
  departmentId?: Id;
};
export type ListEnquiryReportRowsResponse = /** status 200 The enquiries. */ EnquiryReportPage;
export type ListEnquiryReportRowsArgs = {
  from: CalendarDate;
  to: CalendarDate;
  departmentId?: Id;
  dimension?: EnquiryDimension;
  /** The key of a group of dimension; empty by default. */
  key?: string;
  limit?: number;
  cursor?: string;
};
export type ListEnrolmentReportRowsResponse = /** status 200 The students. */ ReportStudentPage;
export type ListEnrolmentReportRowsArgs = {
  date: CalendarDate;
  departmentId?: Id;
  year?: number;
  limit?: number;
  cursor?: string;
};
export type GetResultsReportResponse = /** status 200 The results. */ ResultsReport;
export type GetResultsReportArgs = {
  /** Defaults to the current year. */
  academicYear?: MarkYear;
  term?: MarkTerm;
  exam?: MarkExam;
  departmentId?: Id;
  sectionId?: Id;
  limit?: number;
  cursor?: string;
};
export type GetStaffReportResponse = /** status 200 The report. */ StaffReport;
export type GetStaffReportArgs = {
  from: CalendarDate;
  to: CalendarDate;
};
export type GetRolloverPlanResponse = /** status 200 The suggested plan. */ RolloverPlan;
export type GetRolloverPlanArgs = void;
export type RollOverYearResponse =
  | /** status 200 The year had already been started. */ RolloverResult
  | /** status 201 The year has started. */ RolloverResult;
export type RollOverYearArgs = {
  newRollover: NewRollover;
};
export type PreviewRolloverResponse = /** status 200 What the rollover would do. */ RolloverResult;
export type PreviewRolloverArgs = {
  newRollover: NewRollover;
};
export type ListSectionFeesResponse = /** status 200 One page of sections. */ SectionFeeList;
export type ListSectionFeesArgs = {
  /** The default is the current year. */
  academicYear?: string;
  limit?: number;
  cursor?: string;
};
export type ListSectionsResponse = /** status 200 One page of sections. */ SectionList;
export type ListSectionsArgs = {
  q?: string;
  departmentId?: Id;
  year?: number;
  /** A course's exact name. */
  course?: string;
  /** A member whom the section lists as faculty. */
  facultyId?: Id;
  limit?: number;
  cursor?: string;
};
export type CreateSectionResponse =
  /** status 200 Already created with this id. */ Section | /** status 201 Created. */ Section;
export type CreateSectionArgs = {
  newSection: NewSection;
};
export type DeleteSectionResponse = unknown;
export type DeleteSectionArgs = {
  id: Id;
};
export type GetSectionResponse = /** status 200 The section. */ Section;
export type GetSectionArgs = {
  id: Id;
};
export type UpdateSectionResponse = /** status 200 Saved. */ Section;
export type UpdateSectionArgs = {
  id: Id;
  sectionEdit: SectionEdit;
};
export type SetSectionFeeResponse = /** status 200 Saved. */ SectionFee;
export type SetSectionFeeArgs = {
  id: Id;
  sectionFeeEdit: SectionFeeEdit;
};
export type GetMarkSheetResponse = /** status 200 The sheet. */ MarkSheet;
export type GetMarkSheetArgs = {
  id: Id;
  /** Defaults to the current year. */
  academicYear?: MarkYear;
  term: MarkTerm;
  exam: MarkExam;
  subject: MarkSubject;
};
export type UpdateMarkSheetResponse = /** status 200 Saved. */ MarkSheet;
export type UpdateMarkSheetArgs = {
  id: Id;
  markSheetEdit: MarkSheetEdit;
};
export type GetAttendanceRegisterResponse = /** status 200 The register. */ AttendanceRegister;
export type GetAttendanceRegisterArgs = {
  id: Id;
  /** Any date of the month. */
  month: CalendarDate;
};
export type GetRosterResponse = /** status 200 The roster by name. */ Roster;
export type GetRosterArgs = {
  id: Id;
  /** Defaults to today. */
  date?: CalendarDate;
};
export type ListSectionSessionsResponse = /** status 200 The sessions by period. */ AttendanceSessionList;
export type ListSectionSessionsArgs = {
  id: Id;
  date: CalendarDate;
};
export type StreamSectionSessionsResponse = /** status 200 An open stream. */ ChangeEvent;
export type StreamSectionSessionsArgs = {
  id: Id;
  date: CalendarDate;
};
export type GetSectionTimetableResponse = /** status 200 The timetable. */ SectionTimetable;
export type GetSectionTimetableArgs = {
  id: Id;
};
export type ReplaceSectionTimetableResponse = /** status 200 Saved. */ SectionTimetable;
export type ReplaceSectionTimetableArgs = {
  id: Id;
  sectionTimetableEdit: SectionTimetableEdit;
};
export type GetSetPasswordPageResponse =
  /** status 200 The password form, or a notice that the link has expired. */ string;
export type GetSetPasswordPageArgs = {
  token: LinkToken;
};
export type ListStaffResponse = /** status 200 One page of members. */ StaffList;
export type ListStaffArgs = {
  q?: string;
  role?: Role;
  departmentId?: Id;
  sectionId?: Id;
  active?: boolean;
  invitationPending?: boolean;
  limit?: number;
  cursor?: string;
};
export type InviteStaffResponse =
  /** status 200 Already invited with this id. */ Staff | /** status 201 Invited. */ Staff;
export type InviteStaffArgs = {
  newStaff: NewStaff;
};
export type GetStaffResponse = /** status 200 The member. */ Staff;
export type GetStaffArgs = {
  id: Id;
};
export type UpdateStaffResponse = /** status 200 Saved. */ Staff;
export type UpdateStaffArgs = {
  id: Id;
  staffEdit: StaffEdit;
};
export type RevokeInvitationResponse = unknown;
export type RevokeInvitationArgs = {
  id: Id;
};
export type ResendInvitationResponse = unknown;
export type ResendInvitationArgs = {
  id: Id;
};
export type ListLeaveBalancesResponse = /** status 200 The balances. */ LeaveBalanceList;
export type ListLeaveBalancesArgs = {
  id: Id;
};
export type SignOutMemberResponse = unknown;
export type SignOutMemberArgs = {
  id: Id;
};
export type ReassignTasksResponse = /** status 200 Moved. */ TaskReassignmentResult;
export type ReassignTasksArgs = {
  id: Id;
  taskReassignment: TaskReassignment;
};
export type GetStaffTimetableResponse = /** status 200 The member's slots. */ StaffTimetable;
export type GetStaffTimetableArgs = {
  id: Id;
};
export type ResetTwoStepResponse = unknown;
export type ResetTwoStepArgs = {
  id: Id;
  reauthentication: Reauthentication;
};
export type ImportStaffResponse = /** status 200 What was or would be imported. */ ImportReport;
export type ImportStaffArgs = {
  /** Report without saving. */
  dryRun?: boolean;
  /** The worksheet to read; by default the first with the most known headers. */
  sheet?: string;
  /** One ImportField per column, separated by commas. It replaces the matching by header. */
  columns?: string;
  /** For rows that have none. */
  role?: Role;
  importUpload: ImportUpload;
};
export type ListStudentsResponse = /** status 200 One page of students. */ StudentList;
export type ListStudentsArgs = {
  q?: string;
  departmentId?: Id;
  sectionId?: Id;
  year?: number;
  status?: StudentStatus;
  limit?: number;
  cursor?: string;
};
export type AdmitStudentResponse =
  /** status 200 Already admitted with this id. */ Student | /** status 201 Admitted. */ Student;
export type AdmitStudentArgs = {
  newStudent: NewStudent;
};
export type GetStudentResponse = /** status 200 The student. */ Student;
export type GetStudentArgs = {
  id: Id;
};
export type UpdateStudentResponse = /** status 200 Saved. */ Student;
export type UpdateStudentArgs = {
  id: Id;
  studentEdit: StudentEdit;
};
export type GetStudentAttendanceResponse = /** status 200 The summary. */ StudentAttendanceSummary;
export type GetStudentAttendanceArgs = {
  id: Id;
  from: CalendarDate;
  to: CalendarDate;
};
export type ListStudentAttendanceEntriesResponse =
  /** status 200 The entries by date and period. */ StudentAttendanceEntryList;
export type ListStudentAttendanceEntriesArgs = {
  id: Id;
  /** Any date of the month. */
  month: CalendarDate;
};
export type SetConcessionResponse = /** status 200 Saved. */ FeeAccount;
export type SetConcessionArgs = {
  id: Id;
  concessionEdit: ConcessionEdit;
};
export type EraseStudentResponse = unknown;
export type EraseStudentArgs = {
  id: Id;
};
export type GetStudentFeesResponse = /** status 200 The balances and receipts. */ StudentFees;
export type GetStudentFeesArgs = {
  id: Id;
};
export type CollectFeeResponse =
  /** status 200 Already created with this id. */ FeeCollection | /** status 201 Created. */ FeeCollection;
export type CollectFeeArgs = {
  id: Id;
  newFeeCollection: NewFeeCollection;
};
export type ListStudentMarksResponse = /** status 200 The marks. */ StudentMarks;
export type ListStudentMarksArgs = {
  id: Id;
};
export type CreateMarkResponse =
  /** status 200 Already created with this id. */ MarkRecord | /** status 201 Created. */ MarkRecord;
export type CreateMarkArgs = {
  id: Id;
  newMark: NewMark;
};
export type ListSectionMembershipsResponse = /** status 200 The memberships. */ SectionMembershipList;
export type ListSectionMembershipsArgs = {
  id: Id;
};
export type ChangeStudentStatusResponse = /** status 201 Changed. */ Student;
export type ChangeStudentStatusArgs = {
  id: Id;
  studentStatusChange: StudentStatusChange;
};
export type TransferStudentResponse = /** status 201 Transferred. */ Student;
export type TransferStudentArgs = {
  id: Id;
  studentTransfer: StudentTransfer;
};
export type CountStudentsResponse = /** status 200 The count. */ StudentCount;
export type CountStudentsArgs = void;
export type ListLikelyDuplicatesResponse = /** status 200 The likely duplicates. */ StudentRecordList;
export type ListLikelyDuplicatesArgs = {
  name: Name;
  dob?: CalendarDate;
  phone?: OptionalPhone;
};
export type ExportStudentsResponse = /** status 200 One page of records. */ StudentRecordList;
export type ExportStudentsArgs = {
  q?: string;
  departmentId?: Id;
  sectionId?: Id;
  year?: number;
  status?: StudentStatus;
  limit?: number;
  cursor?: string;
};
export type ImportStudentsResponse = /** status 200 What was or would be imported. */ ImportReport;
export type ImportStudentsArgs = {
  /** Report without saving. */
  dryRun?: boolean;
  /** The worksheet to read; by default the first with the most known headers. */
  sheet?: string;
  /** One ImportField per column, separated by commas. It replaces the matching by header. */
  columns?: string;
  dateOrder?: DateOrder;
  /** For rows that name no section. */
  sectionId?: Id;
  /** For rows that have none. */
  admissionDate?: CalendarDate;
  importUpload: ImportUpload;
};
export type ListTasksResponse = /** status 200 One page. */ TaskList;
export type ListTasksArgs = {
  assigneeId?: Id;
  assignerId?: Id;
  status?: TaskStatus;
  /** Only unfinished tasks that are due today or overdue. */
  due?: boolean;
  q?: string;
  limit?: number;
  cursor?: string;
};
export type CreateTaskResponse = /** status 200 Already created with this id. */ Task | /** status 201 Created. */ Task;
export type CreateTaskArgs = {
  newTask: NewTask;
};
export type GetTaskResponse = /** status 200 The task. */ Task;
export type GetTaskArgs = {
  id: Id;
};
export type UpdateTaskResponse = /** status 200 Saved. */ Task;
export type UpdateTaskArgs = {
  id: Id;
  taskEdit: TaskEdit;
};
export type ListTaskEventsResponse = /** status 200 One page. */ TaskEventList;
export type ListTaskEventsArgs = {
  id: Id;
  limit?: number;
  cursor?: string;
};
export type TakeOverTaskResponse = /** status 200 The caller is the assigner. */ Task;
export type TakeOverTaskArgs = {
  id: Id;
};
export type ListWorksheetStatusesResponse = /** status 200 All members by name. */ WorksheetStatusList;
export type ListWorksheetStatusesArgs = {
  date: CalendarDate;
};
export type ListWorksheetsResponse = /** status 200 One page. */ WorksheetList;
export type ListWorksheetsArgs = {
  /** The caller by default. Only HR and Management read others. */
  staffId?: Id;
  limit?: number;
  cursor?: string;
};
export type SubmitWorksheetResponse =
  /** status 200 Already submitted with this id. */ Worksheet | /** status 201 Submitted. */ Worksheet;
export type SubmitWorksheetArgs = {
  newWorksheet: NewWorksheet;
};
export type GetWorksheetResponse = /** status 200 The worksheet. */ Worksheet;
export type GetWorksheetArgs = {
  id: Id;
};
export type AttendanceStatus = 'present' | 'absent' | 'late';
export type Id = string;
export type AttendanceChange = {
  after: AttendanceStatus;
  /** Null when the student had no entry. */
  before: AttendanceStatus | null;
  studentId: Id;
  studentName: string;
};
export type Instant = string;
export type CalendarDate = string;
export type AttendancePeriod = number;
export type AttendanceCorrectionStatus = 'pending' | 'applied' | 'declined';
export type AttendanceCorrection = {
  changes: AttendanceChange[];
  comment: string;
  createdAt: Instant;
  date: CalendarDate;
  decidedAt: string | null;
  id: Id;
  period: AttendancePeriod;
  reason: string;
  requestedBy: Id;
  requestedByName: string;
  reviewerName: string | null;
  sectionId: Id;
  sectionLabel: string;
  sessionId: Id;
  status: AttendanceCorrectionStatus;
  subject: string;
};
export type NextCursor = string | null;
export type AttendanceCorrectionList = {
  items: AttendanceCorrection[];
  nextCursor: NextCursor;
};
export type Problem = {
  /** Stable identifier of the cause. */
  code: string;
  detail: string;
  /** The cause for each invalid field, keyed by its dotted path. */
  fields?: {
    [key: string]: string;
  };
  requestId: string;
  status: number;
  title: string;
  [key: string]: any;
};
export type AttendanceCorrectionDecision = {
  comment?: string;
  status: 'applied' | 'declined';
};
export type MarkedSession = {
  /** Null when the period has no times. */
  durationMinutes: number | null;
  id: Id;
  period: AttendancePeriod;
  sectionId: Id;
  sectionLabel: string;
  /** Empty for a period outside the timetable. */
  subject: string;
};
export type MarkedSessionList = {
  items: MarkedSession[];
  nextCursor: NextCursor;
};
export type AttendanceEntry = {
  admissionNo: string;
  status: AttendanceStatus;
  studentId: Id;
  studentName: string;
};
export type AttendanceLocationStatus = 'recorded' | 'not_recorded' | 'hidden' | 'erased';
export type Version = number;
export type AttendanceSession = {
  absentCount: number;
  accuracyMetres: number | null;
  date: CalendarDate;
  /** Who made the latest edit. */
  editedByName: string | null;
  entries: AttendanceEntry[];
  id: Id;
  lat: number | null;
  lateCount: number;
  lng: number | null;
  locationStatus: AttendanceLocationStatus;
  markedBy: Id;
  markedByName: string;
  period: AttendancePeriod;
  presentCount: number;
  sectionId: Id;
  sectionLabel: string;
  /** Empty for a period outside the timetable. */
  subject: string;
  submittedAt: Instant;
  version: Version;
};
export type AttendanceMark = {
  status: AttendanceStatus;
  studentId: Id;
};
export type AttendanceMarks = AttendanceMark[];
export type AttendanceRevision = number;
export type NewAttendanceSession = {
  accuracyMetres?: number | null;
  date: CalendarDate;
  entries: AttendanceMarks;
  id?: Id;
  lat?: number | null;
  lng?: number | null;
  period: AttendancePeriod;
  revision?: AttendanceRevision;
  sectionId: Id;
};
export type AttendanceSessionEdit = {
  editId?: Id;
  entries: AttendanceMarks;
  revision?: AttendanceRevision;
  version?: Version;
};
export type NewAttendanceCorrection = {
  entries: AttendanceMarks;
  id?: Id;
  reason: string;
};
export type AttendanceEdit = {
  changes: AttendanceChange[];
  createdAt: Instant;
  editedByName: string;
  /** Set when the edit applied a correction request. */
  requestedByName: string | null;
  version: Version;
};
export type AttendanceEditList = {
  items: AttendanceEdit[];
  nextCursor: NextCursor;
};
export type Absentee = {
  absentPeriods: AttendancePeriod[];
  guardianName: string;
  guardianPhone: string;
  name: string;
  sectionLabel: string;
  studentId: Id;
};
export type AbsenteeList = {
  items: Absentee[];
  nextCursor: NextCursor;
};
export type BoardClassState = 'marked' | 'waiting' | 'upcoming';
export type BoardClass = {
  attendedCount: number;
  entryCount: number;
  /** Who marked the class, or else who is timetabled for it. */
  facultyName: string;
  /** Null for an unmarked section that has no timetable. */
  period: number | null;
  state: BoardClassState;
  subject: string;
};
export type Percentage = number | null;
export type BoardSection = {
  classes: BoardClass[];
  departmentId: Id;
  id: Id;
  label: string;
  lastMarkedAt: string | null;
  percentage: Percentage;
};
export type AttendanceDaySummary = {
  absentCount: number;
  lateCount: number;
  markedCount: number;
  percentage: Percentage;
  presentCount: number;
  upcomingCount: number;
  /** Classes that have started and are not marked. */
  waitingCount: number;
};
export type AttendanceBoard = {
  date: CalendarDate;
  holidayName: string | null;
  sections: BoardSection[];
  summary: AttendanceDaySummary;
};
export type AttendanceClass = {
  absentCount: number;
  date: CalendarDate;
  endTime: string | null;
  lateCount: number;
  /** Null for an unmarked section that has no timetable. */
  period: number | null;
  presentCount: number;
  sectionId: Id;
  sectionLabel: string;
  /** Null until the class is marked. */
  sessionId: string | null;
  startTime: string | null;
  studentCount: number;
  /** Empty for a class outside the timetable. */
  subject: string;
};
export type AttendanceClassList = {
  items: AttendanceClass[];
  nextCursor: NextCursor;
};
export type PrefetchedHoliday = {
  fromDate: string;
  name: string;
  toDate: string;
};
export type PrefetchedPeriodTime = {
  endTime: string;
  period: AttendancePeriod;
  startTime: string;
};
export type PrefetchedMember = {
  admissionNo: string;
  fromDate: string;
  id: Id;
  name: string;
  untilDate: string | null;
};
export type PrefetchedSlot = {
  /** Whether the caller is timetabled for the slot. */
  isOwn: boolean;
  period: AttendancePeriod;
  subject: string;
  validFrom: CalendarDate;
  /** 1 is Monday. */
  weekday: number;
};
export type PrefetchedSection = {
  id: Id;
  label: string;
  members: PrefetchedMember[];
  slots: PrefetchedSlot[];
};
export type AttendancePrefetch = {
  /** The earliest date that the rosters and holidays cover. */
  fromDate: string;
  holidays: PrefetchedHoliday[];
  periodTimes: PrefetchedPeriodTime[];
  sections: PrefetchedSection[];
};
export type AuditChange = {
  after: string;
  before: string;
  field: string;
};
export type Topic =
  | 'institution'
  | 'sections'
  | 'staff'
  | 'timetable'
  | 'students'
  | 'attendance'
  | 'enquiries'
  | 'fees'
  | 'marks'
  | 'tasks'
  | 'worksheets'
  | 'leave'
  | 'notifications';
export type AuditEntry = {
  /** noun.past_participle */
  action: string;
  actorId: Id;
  actorName: string;
  changes: AuditChange[];
  createdAt: Instant;
  id: number;
  recordId: Id;
  recordLabel: string;
  studentId: string | null;
  studentName: string | null;
  topic: Topic;
};
export type AuditEntryList = {
  items: AuditEntry[];
  nextCursor: NextCursor;
};
export type ReplacementToken = {
  token: string;
};
export type CurrentPassword = string;
export type NewPassword = string;
export type PasswordChange = {
  currentPassword: CurrentPassword;
  newPassword: NewPassword;
};
export type Email = string;
export type MailRequest = {
  email: Email;
};
export type DeviceName = string;
export type ActiveSignIn = {
  createdAt: Instant;
  deviceName?: DeviceName;
  id: Id;
  isCurrent: boolean;
};
export type ActiveSignInList = {
  items: ActiveSignIn[];
  nextCursor: NextCursor;
};
export type PasswordConfirmation = {
  password: CurrentPassword;
};
export type LinkToken = string;
export type LinkPassword = {
  password: NewPassword;
  token: LinkToken;
};
export type Name = string;
export type OptionalPhone = string;
export type Role = 'admin' | 'faculty' | 'hr' | 'management';
export type Staff = {
  active: boolean;
  createdAt: Instant;
  departmentId: string | null;
  departmentName: string | null;
  email: Email;
  id: Id;
  institutionId: Id;
  invitationPending: boolean;
  /** Days left this calendar year. Sent to the member and to HR and Management. */
  leaveBalance?: number;
  name: Name;
  phone: OptionalPhone;
  role: Role;
  /** Sent to the member and to HR and Management. */
  twoStepEnabled?: boolean;
  version: Version;
};
export type SignInResult = {
  accountId: Id;
  staff?: Staff;
  token: string;
};
export type TwoStepCode = string;
export type Credentials = {
  code?: TwoStepCode;
  deviceName?: DeviceName;
  email: Email;
  password: CurrentPassword;
};
export type SignUpConfirmation = {
  code: string;
  deviceName?: DeviceName;
  email: Email;
  name: Name;
  password: NewPassword;
};
export type TwoStepStatus = {
  isEnabled: boolean;
  /** Whether the institution requires it of every member. */
  isRequired: boolean;
  /** The unused codes. */
  recoveryCodeCount: number;
};
export type ConfirmedSetup = {
  recoveryCodes: string[];
  /** The session's new token. */
  token: string;
};
export type AuthenticatorConfirmation = {
  code: string;
};
export type RecoveryCodes = {
  recoveryCodes: string[];
};
export type Reauthentication = {
  code?: TwoStepCode;
  password: CurrentPassword;
};
export type AuthenticatorKey = {
  /** The TOTP secret in base 32. */
  key: string;
  url: string;
};
export type Course = {
  departmentId: Id;
  departmentName: string;
  name: string;
};
export type CourseList = {
  items: Course[];
  nextCursor: NextCursor;
};
export type Money = number;
export type DashboardOfficeFigures = {
  collectedTotal: Money;
  /** Due today. */
  dueFollowUpCount: number;
  overdueFollowUpCount: number;
  pendingCorrectionCount: number;
  previousWeekAdmissionCount: number;
  receiptCount: number;
  /** The 7 days that end today. */
  weekAdmissionCount: number;
};
export type DashboardOwnFigures = {
  /** Unfinished tasks due today or earlier. */
  dueTaskCount: number;
  firstDueTaskTitle: string | null;
  overdueTaskCount: number;
  unreadCount: number;
  /** Null until today's worksheet is submitted. */
  worksheetHours: number | null;
};
export type DashboardSetup = {
  departmentCount: number;
  hasColleagues: boolean;
  hasStudents: boolean;
  sectionCount: number;
};
export type DashboardTeamFigures = {
  awayCount: number;
  earliestLeaveDate: string | null;
  /** Active members who have accepted their invitation. */
  memberCount: number;
  /** The requests that the caller may decide. */
  pendingLeaveCount: number;
  /** Submitted for today. */
  worksheetCount: number;
};
export type Dashboard = {
  attendance?: AttendanceDaySummary;
  classes: AttendanceClass[];
  date: CalendarDate;
  office?: DashboardOfficeFigures;
  own: DashboardOwnFigures;
  setup?: DashboardSetup;
  team?: DashboardTeamFigures;
};
export type DayBookCollector = {
  cashTotal: Money;
  name: string;
  receiptCount: number;
  staffId: Id;
  total: Money;
};
export type FeeMode = 'cash' | 'card' | 'bank' | 'online';
export type DayBookMode = {
  mode: FeeMode;
  receiptCount: number;
  total: Money;
};
export type DayBook = {
  /** Largest total first. */
  collectors: DayBookCollector[];
  /** The modes that were used, largest total first. */
  modes: DayBookMode[];
  /** Void receipts excluded. */
  receiptCount: number;
  total: Money;
  voidCount: number;
};
export type Department = {
  id: Id;
  institutionId: Id;
  name: string;
  sectionCount: number;
  staffCount: number;
  version: Version;
};
export type DepartmentList = {
  items: Department[];
  nextCursor: NextCursor;
};
export type NewDepartment = {
  id?: Id;
  name: Name;
};
export type DepartmentEdit = {
  name: Name;
  version?: Version;
};
export type EnquirySource = 'walk_in' | 'phone' | 'web' | 'referral' | 'other';
export type EnquiryStatus = 'new' | 'contacted' | 'interested' | 'converted' | 'lost';
export type Enquiry = {
  /** The admission number of the linked student. */
  admissionNo: string | null;
  convertedOn: string | null;
  course: string;
  createdAt: Instant;
  createdBy: Id;
  createdByName: string;
  createdOn: CalendarDate;
  email: string;
  id: Id;
  institutionId: Id;
  lostOn: string | null;
  lostReason: string;
  name: string;
  nextFollowUp: string | null;
  notes: string;
  phone: string;
  source: EnquirySource;
  status: EnquiryStatus;
  studentId: string | null;
  version: Version;
};
export type EnquiryList = {
  items: Enquiry[];
  nextCursor: NextCursor;
};
export type OptionalEmail = string;
export type Note = string;
export type Phone = string;
export type NewEnquiry = {
  course: Name;
  email?: OptionalEmail;
  id?: Id;
  name: Name;
  nextFollowUp?: CalendarDate;
  notes?: Note;
  phone: Phone;
  source: EnquirySource;
};
export type EnquiryEdit = {
  course?: Name;
  email?: OptionalEmail;
  /** Required with status lost and refused without it. */
  lostReason?: string;
  name?: Name;
  notes?: Note;
  phone?: Phone;
  source?: EnquirySource;
  status?: 'interested' | 'lost';
  version?: Version;
};
export type FollowUp = {
  createdAt: Instant;
  date: CalendarDate;
  enquiryId: Id;
  id: Id;
  nextDate: string | null;
  outcome: string;
  staffId: Id;
  staffName: string;
};
export type FollowUpList = {
  items: FollowUp[];
  nextCursor: NextCursor;
};
export type NewFollowUp = {
  /** Today or earlier. */
  date: string;
  id?: Id;
  /** On or after `date`. */
  nextDate?: string | null;
  outcome: string;
};
export type EnquiryCounts = {
  contacted: number;
  converted: number;
  /** Open enquiries whose follow-up is today or overdue. */
  due: number;
  interested: number;
  lost: number;
  new: number;
  total: number;
};
export type ChangeEvent = {
  id?: Id;
  topic?: Topic;
};
export type FeeCollection = {
  /** The year whose balance the amount reduces. */
  academicYear: string;
  admissionNo: string;
  amount: Money;
  collectedBy: Id;
  collectedByName: string;
  createdAt: Instant;
  date: CalendarDate;
  id: Id;
  mode: FeeMode;
  receiptNo: string;
  reference: string;
  /** The student's last section in `academicYear`. */
  sectionLabel: string;
  studentId: Id;
  studentName: string;
  version: Version;
  voidReason: string;
  voidedAt: string | null;
};
export type FeeCollectionList = {
  items: FeeCollection[];
  nextCursor: NextCursor;
};
export type FeeAmount = number;
export type FeeDate = string;
export type FeeReference = string;
export type FeeCollectionEdit = {
  /** One of the student's years. */
  academicYear?: string;
  amount?: FeeAmount;
  date?: FeeDate;
  mode?: FeeMode;
  reference?: FeeReference;
  version?: Version;
};
export type FeeCollectionVoid = {
  reason: string;
};
export type Health = {
  status: string;
};
export type Holiday = {
  fromDate: CalendarDate;
  id: Id;
  name: string;
  toDate: CalendarDate;
  version: Version;
};
export type HolidayList = {
  items: Holiday[];
  nextCursor: NextCursor;
};
export type NewHoliday = {
  fromDate: CalendarDate;
  id?: Id;
  name: Name;
  toDate: CalendarDate;
};
export type HolidayEdit = {
  fromDate?: CalendarDate;
  name?: Name;
  toDate?: CalendarDate;
  version?: Version;
};
export type Institution = {
  academicYear: string;
  academicYearEnd: string;
  academicYearStart: string;
  attendanceTarget: number;
  createdAt: Instant;
  currency: string;
  id: Id;
  name: string;
  /** The BCP 47 locale that formats numbers. */
  numberLocale: string;
  timeZone: string;
  version: Version;
};
export type CurrencyCode = string;
export type NumberLocale = string;
export type TimeZoneName = string;
export type InstitutionEdit = {
  academicYear?: string;
  academicYearEnd?: string;
  academicYearStart?: string;
  attendanceTarget?: number;
  currency?: CurrencyCode;
  name?: Name;
  numberLocale?: NumberLocale;
  timeZone?: TimeZoneName;
  version?: Version;
};
export type TwoStepPolicy = {
  code?: TwoStepCode;
  isRequired: boolean;
  password: CurrentPassword;
};
export type NewInstitution = {
  academicYear: string;
  academicYearEnd?: string;
  academicYearStart?: string;
  currency?: CurrencyCode;
  departments: Name[];
  id?: Id;
  name: Name;
  numberLocale?: NumberLocale;
  timeZone?: TimeZoneName;
};
export type LeaveStatus = 'pending' | 'approved' | 'rejected' | 'cancelled';
export type LeaveType = 'casual' | 'sick' | 'unpaid';
export type LeaveRequest = {
  comment: string;
  createdAt: Instant;
  days: number;
  decidedAt: string | null;
  departmentName: string | null;
  fromDate: CalendarDate;
  halfDay: boolean;
  id: Id;
  reason: string;
  reviewerId: string | null;
  reviewerName: string | null;
  role: Role;
  staffId: Id;
  staffName: string;
  status: LeaveStatus;
  toDate: CalendarDate;
  type: LeaveType;
};
export type LeaveCalendar = {
  items: LeaveRequest[];
};
export type AffectedSlot = {
  classCount: number;
  period: number;
  sectionLabel: string;
  subject: string;
  /** 1 is Monday. */
  weekday: number;
};
export type LeaveCharge = {
  balance: number;
  days: number;
  year: number;
};
export type ColleagueLeave = {
  fromDate: CalendarDate;
  halfDay: boolean;
  id: Id;
  staffName: string;
  status: LeaveStatus;
  toDate: CalendarDate;
};
export type LeaveReview = {
  affectedSlots: AffectedSlot[];
  /** False for the caller's own request while another reviewer exists. */
  canDecide: boolean;
  charges: LeaveCharge[];
  /** The members of the department who have overlapping leave. */
  colleagueCount?: number;
  /** Overlapping leave in the same department, approved first. The queue has only the first three. */
  colleaguesAway: ColleagueLeave[];
  request: LeaveRequest;
};
export type LeaveQueue = {
  awayTodayCount: number;
  items: LeaveReview[];
  nextCursor: NextCursor;
  pendingCount: number;
};
export type LeaveRequestList = {
  items: LeaveRequest[];
  nextCursor: NextCursor;
};
export type NewLeaveRequest = {
  fromDate: CalendarDate;
  halfDay?: boolean;
  id?: Id;
  reason: string;
  toDate: CalendarDate;
  type: LeaveType;
};
export type LeaveDecision = {
  /** An approval changes the request's type to unpaid. */
  asUnpaid?: boolean;
  comment?: string;
  status: 'approved' | 'rejected';
};
export type MarkYear = string;
export type MarkExam = string;
export type MarkTerm = string;
export type ExamLabel = {
  exam: MarkExam;
  term: MarkTerm;
};
export type MarkSubject = string;
export type MarkLabels = {
  /** Newest first. */
  academicYears: MarkYear[];
  /** Newest first. */
  exams: ExamLabel[];
  /** From the timetable and the year's marks. */
  subjects: MarkSubject[];
};
export type MarkValue = number;
export type MarkMaximum = number;
export type MarkRecord = {
  academicYear: MarkYear;
  exam: MarkExam;
  id: Id;
  marks: MarkValue;
  maxMarks: MarkMaximum;
  percentage: number;
  sectionId: Id;
  studentId: Id;
  subject: MarkSubject;
  term: MarkTerm;
  version: Version;
};
export type MarkEdit = {
  exam?: MarkExam;
  marks?: MarkValue;
  maxMarks?: MarkMaximum;
  subject?: MarkSubject;
  term?: MarkTerm;
  version?: Version;
};
export type Me = {
  institution: Institution;
  now: Instant;
  staff: Staff;
  today: CalendarDate;
  utcOffsetMinutes: number;
};
export type ProfileEdit = {
  phone: OptionalPhone;
};
export type NotificationRead = {
  id?: Id;
};
export type NotificationKind =
  | 'task_assigned'
  | 'task_done'
  | 'leave_requested'
  | 'leave_decided'
  | 'correction_requested'
  | 'correction_decided'
  | 'follow_ups_due'
  | 'class_not_marked'
  | 'worksheet_missing';
export type Notification = {
  body: string;
  createdAt: Instant;
  id: Id;
  kind: NotificationKind;
  readAt: string | null;
  /** The app route that a tap opens. */
  route: string;
  title: string;
};
export type NotificationList = {
  items: Notification[];
  nextCursor: NextCursor;
  /** Counts all pages. */
  unreadCount: number;
};
export type TimetablePeriod = number;
export type PeriodTime = {
  endTime: string;
  period: TimetablePeriod;
  startTime: string;
};
export type PeriodTimeList = {
  /** In ascending order of period and time. */
  items: PeriodTime[];
  version?: Version;
};
export type PushTokenRegistration = {
  token: string;
};
export type CourseAdmissions = {
  count: number;
  course: string;
};
export type AdmissionDay = {
  count: number;
  date: CalendarDate;
};
export type EnrolmentGroup = {
  count: number;
  departmentId: Id;
  departmentName: string;
  year: number;
};
export type AdmissionReport = {
  /** Largest first. */
  byCourse: CourseAdmissions[];
  /** Every date of the range. */
  days: AdmissionDay[];
  /** By department name and year. */
  enrolment: EnrolmentGroup[];
  previousTotal: number;
  total: number;
};
export type ReportStudent = {
  admissionDate: CalendarDate;
  admissionNo: string;
  course: string;
  departmentName: string;
  name: string;
  sectionLabel: string;
  studentId: Id;
  year: number;
};
export type ReportStudentPage = {
  items: ReportStudent[];
  nextCursor: NextCursor;
  /** The row count of all pages. */
  totalCount: number;
};
export type AttendanceDay = {
  /** Entries that are present or late. */
  attendedCount: number;
  date: CalendarDate;
  entryCount: number;
  percentage: Percentage;
};
export type AttendanceReport = {
  /** Entries that are present or late. */
  attendedCount: number;
  /** Every date of the range. */
  days: AttendanceDay[];
  entryCount: number;
  percentage: Percentage;
  previousPercentage: Percentage;
};
export type MarkedClass = {
  /** Entries that are present or late. */
  attendedCount: number;
  date: CalendarDate;
  entryCount: number;
  id: Id;
  markedByName: string;
  percentage: Percentage;
  period: number;
  sectionId: Id;
  sectionLabel: string;
  subject: string;
};
export type MarkedClassPage = {
  /** Entries that are present or late. */
  attendedCount: number;
  entryCount: number;
  items: MarkedClass[];
  nextCursor: NextCursor;
  percentage: Percentage;
  /** The row count of all pages. */
  totalCount: number;
};
export type AttendanceGroup = {
  /** Entries that are present or late. */
  attendedCount: number;
  entryCount: number;
  /** The id of the section or department, or the subject. */
  key: string;
  label: string;
  percentage: Percentage;
};
export type AttendanceGroupList = {
  items: AttendanceGroup[];
  nextCursor: NextCursor;
};
export type AttendanceGrouping = 'section' | 'subject' | 'department';
export type StudentAttendanceRow = {
  admissionNo: string;
  /** Entries that are present or late. */
  attendedCount: number;
  /** Consecutive classes to attend to reach the target. 0 unless below it; null when it cannot be reached. */
  classesNeeded: number | null;
  /** The phone of the guardian, or else of the student; empty with neither. */
  contactPhone: string;
  entryCount: number;
  isBelowTarget: boolean;
  name: string;
  percentage: Percentage;
  /** The sections in which the entries were marked. */
  sectionLabel: string;
  studentId: Id;
};
export type StudentAttendancePage = {
  items: StudentAttendanceRow[];
  nextCursor: NextCursor;
  /** The row count of all pages. */
  totalCount: number;
};
export type FacultyUnmarked = {
  facultyId: Id;
  name: string;
  scheduledCount: number;
  unmarkedCount: number;
};
export type FacultyUnmarkedList = {
  items: FacultyUnmarked[];
  nextCursor: NextCursor;
};
export type UnmarkedClass = {
  date: CalendarDate;
  facultyName: string;
  period: number;
  sectionId: Id;
  sectionLabel: string;
  subject: string;
};
export type UnmarkedClassPage = {
  items: UnmarkedClass[];
  nextCursor: NextCursor;
  /** The row count of all pages. */
  totalCount: number;
};
export type AttentionCounts = {
  attendance: number;
  balance: number;
  both: number;
};
export type AttentionRow = {
  admissionNo: string;
  balance: Money;
  /** The phone of the guardian, or else of the student; empty with neither. */
  contactPhone: string;
  isBelowTarget: boolean;
  name: string;
  percentage: Percentage;
  sectionLabel: string;
  studentId: Id;
};
export type AttentionPage = {
  counts: AttentionCounts;
  items: AttentionRow[];
  nextCursor: NextCursor;
  /** The row count of all pages. */
  totalCount: number;
};
export type AttentionReason = 'attendance' | 'balance' | 'both';
export type OutstandingBalance = {
  admissionNo: string;
  balance: Money;
  /** The phone of the guardian, or else of the student; empty with neither. */
  contactPhone: string;
  name: string;
  sectionLabel: string;
  studentId: Id;
};
export type OutstandingBalancePage = {
  items: OutstandingBalance[];
  nextCursor: NextCursor;
  total: Money;
  /** The row count of all pages. */
  totalCount: number;
};
export type ModeCollections = {
  amount: Money;
  mode: FeeMode;
  receiptCount: number;
};
export type CollectionPeriod = {
  amount: Money;
  date: CalendarDate;
  receiptCount: number;
};
export type CollectionReport = {
  /** Largest first. */
  byMode: ModeCollections[];
  /** Every date of the range. */
  days: CollectionPeriod[];
  /** Every month of the range, dated by its first day within the range. */
  months: CollectionPeriod[];
  previousTotal: Money;
  receiptCount: number;
  total: Money;
};
export type CollectionReportRow = {
  admissionNo: string;
  amount: Money;
  collectedByName: string;
  date: CalendarDate;
  id: Id;
  mode: FeeMode;
  name: string;
  receiptNo: string;
  reference: string;
  studentId: Id;
};
export type CollectionReportPage = {
  items: CollectionReportRow[];
  nextCursor: NextCursor;
  total: Money;
  /** The row count of all pages. */
  totalCount: number;
};
export type EnquiryDimension = 'status' | 'source' | 'course' | 'staff' | 'lost_reason' | 'time_to_convert';
export type EnquiryGroup = {
  conversionRate: Percentage;
  convertedCount: number;
  count: number;
  dimension: EnquiryDimension;
  /** For time_to_convert, the least day count of the interval: 0, 1, 8, 15 or 31. */
  key: string;
  /** The course, reason or staff name as written; otherwise the key. */
  label: string;
};
export type EnquiryReport = {
  conversionRate: Percentage;
  convertedCount: number;
  /** The groups of every dimension, largest first. */
  groups: EnquiryGroup[];
  medianDaysToConvert: number | null;
  previousConversionRate: Percentage;
  previousTotal: number;
  total: number;
};
export type EnquiryReportRow = {
  course: string;
  createdOn: CalendarDate;
  daysToConvert: number | null;
  id: Id;
  lostReason: string;
  name: string;
  phone: string;
  source: EnquirySource;
  staffName: string;
  status: EnquiryStatus;
};
export type EnquiryReportPage = {
  conversionRate: Percentage;
  convertedCount: number;
  items: EnquiryReportRow[];
  nextCursor: NextCursor;
  /** The row count of all pages. */
  totalCount: number;
};
export type ResultSummary = {
  /** Marks below 40%, from 40%, from 60%, from 75% and from 90%. */
  bandCounts: number[];
  highestPercentage: Percentage;
  lowestPercentage: Percentage;
  markCount: number;
  percentage: Percentage;
};
export type SubjectResult = {
  subject: MarkSubject;
  summary: ResultSummary;
};
export type SectionResult = {
  sectionId: Id;
  sectionLabel: string;
  /** Lowest percentage first. */
  subjects: SubjectResult[];
  summary: ResultSummary;
};
export type WeakSubject = {
  result: SubjectResult;
  section: SectionResult;
};
export type ResultsReport = {
  academicYear: MarkYear;
  /** Lowest percentage first. */
  items: SectionResult[];
  nextCursor: NextCursor;
  /** The sections that have marks. */
  sectionCount: number;
  summary: ResultSummary;
  /** The five lowest percentages of a subject in a section. */
  weakestSubjects: WeakSubject[];
};
export type StaffReportRow = {
  departmentName: string | null;
  /** Tasks completed in the range. */
  doneTaskCount: number;
  hours: number;
  /** Approved leave that falls in the range. */
  leaveDays: number;
  /** Tasks due in the range that are overdue today. */
  overdueTaskCount: number;
  role: Role;
  staffId: Id;
  staffName: string;
  worksheetCount: number;
};
export type StaffReport = {
  items: StaffReportRow[];
};
export type RolloverPlanSection = {
  /** The current year's fee. */
  fee: number | null;
  id: Id;
  label: string;
  /** Null when the course has no later year. */
  nextSectionId: string | null;
  /** Active students. */
  studentCount: number;
};
export type RolloverPlan = {
  academicYear: string;
  endDate: string;
  fromAcademicYear: string;
  fromEndDate: string;
  fromStartDate: string;
  sections: RolloverPlanSection[];
  /** The earliest date that is accepted. */
  startDate: string;
};
export type RolloverSectionCount = {
  id: Id;
  label: string;
  studentCount: number;
};
export type RolloverResult = {
  academicYear: string;
  graduatedCount: number;
  heldBackCount: number;
  promotedCount: number;
  /** Active students after the rollover. */
  sections: RolloverSectionCount[];
  /** Students whose section stays, or who were admitted or placed for the new year. */
  unchangedCount: number;
};
export type RolloverOutcome = 'promote' | 'graduate' | 'stay';
export type RolloverSection = {
  /** The section's fee in the new year. */
  fee?: number;
  /** Required for `promote`. */
  nextSectionId?: string;
  outcome: RolloverOutcome;
  sectionId: Id;
};
export type NewRollover = {
  academicYear: string;
  endDate: string;
  fromAcademicYear: string;
  heldBackStudentIds: Id[];
  /** Every section that has active students. */
  sections: RolloverSection[];
  startDate: string;
};
export type SectionFee = {
  /** Null until a fee is set. */
  amount: number | null;
  course: string;
  label: string;
  name: string;
  sectionId: Id;
  version: Version;
  year: number;
};
export type SectionFeeList = {
  academicYear: string;
  /** All years of the institution, latest first. */
  academicYears: string[];
  items: SectionFee[];
  nextCursor: NextCursor;
  /** The sections of all pages that have no fee. */
  unsetCount: number;
};
export type Section = {
  course: string;
  departmentId: Id;
  departmentName: string;
  facultyIds: Id[];
  id: Id;
  label: string;
  name: string;
  /** Active students. */
  studentCount: number;
  version: Version;
  year: number;
};
export type SectionList = {
  items: Section[];
  nextCursor: NextCursor;
  /** The matching sections of all pages. */
  totalCount: number;
};
export type NewSection = {
  course: string;
  departmentId: Id;
  facultyIds?: Id[];
  id?: Id;
  name: string;
  year: number;
};
export type SectionEdit = {
  course?: string;
  departmentId?: Id;
  facultyIds?: Id[];
  name?: string;
  version?: Version;
  year?: number;
};
export type SectionFeeEdit = {
  /** The default is the current year. */
  academicYear?: string;
  amount: number;
  version?: Version;
};
export type MarkSheetRow = {
  admissionNo: string;
  marks: number | null;
  maxMarks: number | null;
  name: Name;
  studentId: Id;
  /** 0 while the student has no mark. */
  version: number;
};
export type MarkSheet = {
  items: MarkSheetRow[];
};
export type MarkSheetEntry = {
  /** Null means no mark. */
  marks: number | null;
  studentId: Id;
  version?: number;
};
export type MarkSheetEdit = {
  academicYear?: MarkYear;
  entries: MarkSheetEntry[];
  exam: MarkExam;
  maxMarks: MarkMaximum;
  subject: MarkSubject;
  term: MarkTerm;
};
export type RegisterRow = {
  admissionNo: string;
  /** Entries that are present or late. */
  attendedCount: number;
  /** One count per day of the month. */
  attendedCounts: number[];
  entryCount: number;
  /** One count per day of the month. */
  entryCounts: number[];
  name: string;
  percentage: Percentage;
  studentId: Id;
};
export type AttendanceRegister = {
  from: CalendarDate;
  sectionLabel: string;
  /** The members during the month, by name. */
  students: RegisterRow[];
  to: CalendarDate;
};
export type RosterStudent = {
  admissionNo: string;
  id: Id;
  name: string;
};
export type RosterPeriod = {
  period: AttendancePeriod;
  subject: string;
};
export type Roster = {
  /** Whether the caller may mark this section. */
  canMark: boolean;
  items: RosterStudent[];
  nextCursor: NextCursor;
  periods: RosterPeriod[];
  sectionLabel: string;
};
export type AttendanceSessionList = {
  items: AttendanceSession[];
  nextCursor: NextCursor;
};
export type TimetableWeekday = number;
export type TimetableSlot = {
  /** False once the member is deactivated or has the HR role. */
  facultyCanTeach: boolean;
  facultyId: Id;
  facultyName: string;
  period: TimetablePeriod;
  sectionId: Id;
  sectionLabel: string;
  subject: string;
  weekday: TimetableWeekday;
};
export type SectionTimetable = {
  slots: TimetableSlot[];
  version: Version;
};
export type TimetableSlotEdit = {
  facultyId: Id;
  period: TimetablePeriod;
  subject: string;
  weekday: TimetableWeekday;
};
export type SectionTimetableEdit = {
  slots: TimetableSlotEdit[];
  version?: Version;
};
export type StaffList = {
  items: Staff[];
  nextCursor: NextCursor;
};
export type NewStaff = {
  departmentId?: string | null;
  email: Email;
  id?: Id;
  name: Name;
  phone?: OptionalPhone;
  role: Role;
};
export type StaffEdit = {
  active?: boolean;
  /** Null removes the member from their department. */
  departmentId?: string | null;
  email?: Email;
  name?: Name;
  phone?: OptionalPhone;
  role?: Role;
  version?: Version;
};
export type LeaveBalance = {
  balance: number;
  /** Paid days that await a decision; not yet deducted. */
  pendingDays: number;
  year: number;
};
export type LeaveBalanceList = {
  allowance: number;
  items: LeaveBalance[];
};
export type TaskReassignmentResult = {
  taskCount: number;
};
export type TaskReassignment = {
  assigneeId: Id;
};
export type StaffTimetable = {
  slots: TimetableSlot[];
};
export type ImportField =
  | 'ignored'
  | 'admissionNo'
  | 'name'
  | 'firstName'
  | 'middleName'
  | 'lastName'
  | 'dob'
  | 'gender'
  | 'phone'
  | 'email'
  | 'address'
  | 'guardianName'
  | 'guardianPhone'
  | 'department'
  | 'course'
  | 'year'
  | 'section'
  | 'admissionDate'
  | 'status'
  | 'leftOn'
  | 'role';
export type ImportColumn = {
  field: ImportField;
  header: string;
  /** The column's first value. */
  sampleValue: string;
};
export type ImportPerson = {
  /** A student's section or a member's email. */
  description: string;
  name: string;
  row: number;
};
export type ImportErrorCode =
  | 'value_required'
  | 'value_too_long'
  | 'extra_cells'
  | 'invalid_date'
  | 'date_order_unknown'
  | 'dob_too_late'
  | 'admission_date_too_late'
  | 'left_before_admission'
  | 'invalid_phone'
  | 'phone_rounded'
  | 'invalid_email'
  | 'invalid_year'
  | 'invalid_status'
  | 'invalid_role'
  | 'role_not_allowed'
  | 'unknown_department'
  | 'unknown_course'
  | 'unknown_year'
  | 'unknown_section'
  | 'section_ambiguous'
  | 'admission_no_taken';
export type ImportError = {
  code: ImportErrorCode;
  /** The column's header; empty when the file has no such column. */
  column: string;
  /** The course and year that were searched, or the holder of an admission number. */
  context: string;
  field: ImportField;
  /** The row number that a spreadsheet shows. */
  row: number;
  value: string;
};
export type ImportRejectedRow = {
  cells: string[];
  row: number;
};
export type ImportReport = {
  /** Set when the file cannot settle the order of day and month. */
  ambiguousDate: string | null;
  columns: ImportColumn[];
  /** The DateOrder in use; null when none is needed or known. */
  dateOrder: string | null;
  /** Rows whose person is already stored or is on an earlier row. */
  duplicateCount: number;
  /** The first 20 duplicates. */
  duplicateSample: ImportPerson[];
  errors: ImportError[];
  /** The fields that a column can take. */
  fields: ImportField[];
  /** Required fields with neither a column nor a parameter. No row is checked until it is empty. */
  missingFields: ImportField[];
  rejectedRows: ImportRejectedRow[];
  /** The worksheet that was read; empty for CSV. */
  sheet: string;
  sheets: string[];
  validCount: number;
  /** The first 20 valid rows. */
  validSample: ImportPerson[];
};
export type ImportUpload = {
  file: Blob;
};
export type StudentStatus = 'active' | 'withdrawn' | 'graduated';
export type StudentSummary = {
  admissionNo: string;
  attendancePercentage: Percentage;
  id: Id;
  name: string;
  sectionId: Id;
  sectionLabel: string;
  status: StudentStatus;
};
export type StudentList = {
  items: StudentSummary[];
  nextCursor: NextCursor;
};
export type StudentAddress = string;
export type StudentGender = string;
export type GuardianName = string;
export type Student = {
  address: StudentAddress;
  admissionDate: CalendarDate;
  admissionNo: string;
  course: string;
  departmentId: Id;
  departmentName: string;
  dob: string | null;
  email: OptionalEmail;
  enquiryId: string | null;
  erasedAt: string | null;
  gender: StudentGender;
  guardianName: GuardianName;
  guardianPhone: OptionalPhone;
  id: Id;
  institutionId: Id;
  /** A former student's first date on no roster. */
  leftOn: string | null;
  name: string;
  phone: OptionalPhone;
  sectionId: Id;
  sectionLabel: string;
  sectionName: string;
  status: StudentStatus;
  version: Version;
  year: number;
};
export type NewStudent = {
  address?: StudentAddress;
  admissionDate: CalendarDate;
  dob?: string;
  email?: OptionalEmail;
  enquiryId?: Id;
  gender?: StudentGender;
  guardianName?: GuardianName;
  guardianPhone?: OptionalPhone;
  id?: Id;
  name: Name;
  phone?: OptionalPhone;
  sectionId: Id;
};
export type StudentEdit = {
  address?: StudentAddress;
  admissionDate?: CalendarDate;
  dob?: string;
  email?: OptionalEmail;
  gender?: StudentGender;
  guardianName?: GuardianName;
  guardianPhone?: OptionalPhone;
  name?: Name;
  phone?: OptionalPhone;
  version?: Version;
};
export type StudentAttendanceSummary = {
  /** Entries that are present or late. */
  attendedCount: number;
  /** Consecutive classes to attend to reach the target. 0 unless below it; null when it cannot be reached. */
  classesNeeded: number | null;
  entryCount: number;
  isBelowTarget: boolean;
  percentage: Percentage;
  /** Lowest first. */
  subjects: AttendanceGroup[];
};
export type StudentAttendanceEntry = {
  date: CalendarDate;
  period: number;
  sectionId: Id;
  status: AttendanceStatus;
  subject: string;
};
export type StudentAttendanceEntryList = {
  items: StudentAttendanceEntry[];
  nextCursor: NextCursor;
};
export type FeeAccount = {
  academicYear: string;
  /** netFee − paid; negative when overpaid. */
  balance: number;
  concession: number;
  concessionReason: string;
  fee: number;
  /** fee − concession. */
  netFee: number;
  paid: number;
  version: Version;
};
export type ConcessionEdit = {
  /** One of the student's years; the default is their latest. */
  academicYear?: string;
  amount: number;
  reason?: string;
  version?: Version;
};
export type StudentFees = {
  /** Latest year first. */
  accounts: FeeAccount[];
  admissionNo: string;
  items: FeeCollection[];
  nextCursor: NextCursor;
  studentId: Id;
  studentName: string;
};
export type NewFeeCollection = {
  /** One of the student's years; the default is their latest. */
  academicYear?: string;
  amount: FeeAmount;
  date: FeeDate;
  id?: Id;
  mode: FeeMode;
  reference?: FeeReference;
};
export type ExamTotal = {
  academicYear: MarkYear;
  exam: MarkExam;
  markIds: Id[];
  marks: number;
  maxMarks: number;
  percentage: number;
  term: MarkTerm;
};
export type StudentMarks = {
  /** Oldest first, in the order in which the institution first entered them. */
  exams: ExamTotal[];
  /** By subject. */
  items: MarkRecord[];
  nextCursor: NextCursor;
};
export type NewMark = {
  academicYear?: MarkYear;
  exam: MarkExam;
  id?: Id;
  marks: MarkValue;
  maxMarks: MarkMaximum;
  subject: MarkSubject;
  term: MarkTerm;
};
export type SectionMembership = {
  fromDate: CalendarDate;
  sectionId: Id;
  sectionLabel: string;
  /** The first date outside the section. */
  untilDate: string | null;
};
export type SectionMembershipList = {
  items: SectionMembership[];
  nextCursor: NextCursor;
};
export type StudentStatusChange = {
  date: CalendarDate;
  reason?: Note;
  sectionId?: Id;
  status: StudentStatus;
};
export type StudentTransfer = {
  date: CalendarDate;
  sectionId: Id;
};
export type StudentCount = {
  activeCount: number;
};
export type StudentRecordList = {
  items: Student[];
  nextCursor: NextCursor;
};
export type DateOrder = 'day_first' | 'month_first';
export type TaskCounts = {
  due: number;
  inProgress: number;
  open: number;
  overdue: number;
};
export type TaskPriority = 'low' | 'normal' | 'high';
export type TaskProgress = number;
export type TaskStatus = 'open' | 'in_progress' | 'done' | 'cancelled';
export type TaskTitle = string;
export type Task = {
  assigneeActive: boolean;
  assigneeId: Id;
  assigneeName: string;
  assignerActive: boolean;
  assignerId: Id;
  assignerName: string;
  createdAt: Instant;
  description: Note;
  dueDate: CalendarDate;
  id: Id;
  /** Unfinished and due before today. */
  overdue: boolean;
  priority: TaskPriority;
  progress: TaskProgress;
  status: TaskStatus;
  title: TaskTitle;
  updatedAt: Instant;
  version: Version;
};
export type TaskList = {
  counts: TaskCounts;
  items: Task[];
  nextCursor: NextCursor;
};
export type NewTask = {
  assigneeId: Id;
  description?: Note;
  dueDate: CalendarDate;
  id?: Id;
  priority?: TaskPriority;
  title: TaskTitle;
};
export type TaskEdit = {
  assigneeId?: Id;
  description?: Note;
  dueDate?: CalendarDate;
  note?: Note;
  priority?: TaskPriority;
  progress?: TaskProgress;
  status?: TaskStatus;
  title?: TaskTitle;
  version?: Version;
};
export type TaskEventKind =
  'assigned' | 'edited' | 'reassigned' | 'taken_over' | 'progressed' | 'cancelled' | 'commented';
export type TaskEvent = {
  actorName: string;
  assigneeName: string;
  createdAt: Instant;
  id: number;
  kind: TaskEventKind;
  note: Note;
  progress: TaskProgress;
};
export type TaskEventList = {
  items: TaskEvent[];
  nextCursor: NextCursor;
};
export type WorksheetStatus = 'submitted' | 'missing' | 'on_leave' | 'day_off';
export type MemberWorksheetStatus = {
  departmentName: string | null;
  role: Role;
  staffId: Id;
  staffName: string;
  status: WorksheetStatus;
  totalHours: number | null;
  worksheetId: string | null;
};
export type WorksheetStatusList = {
  items: MemberWorksheetStatus[];
};
export type WorksheetActivity = string;
export type WorksheetEntryHours = number;
export type WorksheetEntry = {
  activity: WorksheetActivity;
  hours: WorksheetEntryHours;
  taskId: string | null;
  taskTitle: string | null;
};
export type Worksheet = {
  date: CalendarDate;
  entries: WorksheetEntry[];
  id: Id;
  staffId: Id;
  staffName: string;
  /** Always true; drafts stay on the phone. */
  submitted: boolean;
  submittedAt: Instant;
  totalHours: number;
};
export type WorksheetList = {
  items: Worksheet[];
  nextCursor: NextCursor;
};
export type NewWorksheetEntry = {
  activity: WorksheetActivity;
  hours: WorksheetEntryHours;
  taskId?: string | null;
};
export type NewWorksheet = {
  date: CalendarDate;
  entries: NewWorksheetEntry[];
  id?: Id;
};
export const {
  useDecideAttendanceCorrectionMutation,
  useCreateAttendanceSessionMutation,
  useUpdateAttendanceSessionMutation,
  useCreateAttendanceCorrectionMutation,
  useChangePasswordMutation,
  useForgotPasswordMutation,
  useSignOutDeviceMutation,
  useSetPasswordMutation,
  useSignInMutation,
  useSignOutMutation,
  useSignOutOtherDevicesMutation,
  useSignUpMutation,
  useConfirmSignUpMutation,
  useConfirmTwoStepSetupMutation,
  useReplaceRecoveryCodesMutation,
  useStartTwoStepSetupMutation,
  useTurnOffTwoStepMutation,
  useCreateDepartmentMutation,
  useDeleteDepartmentMutation,
  useUpdateDepartmentMutation,
  useCreateEnquiryMutation,
  useUpdateEnquiryMutation,
  useCreateFollowUpMutation,
  useUpdateFeeCollectionMutation,
  useVoidFeeCollectionMutation,
  useCreateHolidayMutation,
  useDeleteHolidayMutation,
  useUpdateHolidayMutation,
  useUpdateInstitutionMutation,
  useDeleteInstitutionMutation,
  useExportInstitutionMutation,
  useSignOutAllMembersMutation,
  useSetTwoStepPolicyMutation,
  useCreateInstitutionMutation,
  useCreateLeaveRequestMutation,
  useCancelLeaveRequestMutation,
  useDecideLeaveRequestMutation,
  useDeleteMarkMutation,
  useUpdateMarkMutation,
  useUpdateProfileMutation,
  useCloseAccountMutation,
  useMarkNotificationsReadMutation,
  useReplacePeriodTimesMutation,
  useRegisterPushTokenMutation,
  useRollOverYearMutation,
  usePreviewRolloverMutation,
  useCreateSectionMutation,
  useDeleteSectionMutation,
  useUpdateSectionMutation,
  useSetSectionFeeMutation,
  useUpdateMarkSheetMutation,
  useReplaceSectionTimetableMutation,
  useInviteStaffMutation,
  useUpdateStaffMutation,
  useRevokeInvitationMutation,
  useResendInvitationMutation,
  useSignOutMemberMutation,
  useReassignTasksMutation,
  useResetTwoStepMutation,
  useImportStaffMutation,
  useAdmitStudentMutation,
  useUpdateStudentMutation,
  useSetConcessionMutation,
  useEraseStudentMutation,
  useCollectFeeMutation,
  useCreateMarkMutation,
  useChangeStudentStatusMutation,
  useTransferStudentMutation,
  useImportStudentsMutation,
  useCreateTaskMutation,
  useUpdateTaskMutation,
  useTakeOverTaskMutation,
  useSubmitWorksheetMutation,
} = injectedRtkApi;
