// Generated from server/api/openapi.yaml by npm run generate. Do not edit.
import { baseApi as api } from '@/core/api/baseApi';
export const addTagTypes = ['institution', 'sections', 'staff', 'leave', 'students'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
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
      streamEvents: build.query<StreamEventsResponse, StreamEventsArgs>({
        query: () => ({ url: `/events` }),
        providesTags: [],
      }),
      getLiveness: build.query<GetLivenessResponse, GetLivenessArgs>({
        query: () => ({ url: `/healthz` }),
        providesTags: [],
      }),
      getMe: build.query<GetMeResponse, GetMeArgs>({
        query: () => ({ url: `/me` }),
        providesTags: ['institution', 'staff', 'leave'],
      }),
      getReadiness: build.query<GetReadinessResponse, GetReadinessArgs>({
        query: () => ({ url: `/readyz` }),
        providesTags: [],
      }),
      listSections: build.query<ListSectionsResponse, ListSectionsArgs>({
        query: () => ({ url: `/sections` }),
        providesTags: ['sections', 'institution', 'students'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type SignInResponse = /** status 200 Signed in. */ SignInResult;
export type SignInArgs = {
  credentials: Credentials;
};
export type SignOutResponse = unknown;
export type SignOutArgs = void;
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
export type StreamEventsResponse = /** status 200 An open stream. */ ChangeEvent;
export type StreamEventsArgs = void;
export type GetLivenessResponse = /** status 200 The process is running. */ Health;
export type GetLivenessArgs = void;
export type GetMeResponse = /** status 200 The caller. */ Me;
export type GetMeArgs = void;
export type GetReadinessResponse = /** status 200 The server can take requests. */ Health;
export type GetReadinessArgs = void;
export type ListSectionsResponse = /** status 200 The sections. */ SectionList;
export type ListSectionsArgs = void;
export type Id = string;
export type Instant = string;
export type Email = string;
export type Name = string;
export type OptionalPhone = string;
export type Role = 'admin' | 'faculty' | 'hr' | 'management';
export type Version = number;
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
  version: Version;
};
export type SignInResult = {
  accountId: Id;
  staff?: Staff;
  token: string;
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
export type Credentials = {
  email: Email;
  password: string;
};
export type Department = {
  id: Id;
  institutionId: Id;
  name: string;
  sectionCount: number;
  staffCount: number;
};
export type NextCursor = string | null;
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
export type ChangeEvent = {
  id?: Id;
  topic?: Topic;
};
export type Health = {
  status: string;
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
export type CalendarDate = string;
export type Me = {
  institution: Institution;
  now: Instant;
  staff: Staff;
  today: CalendarDate;
  utcOffsetMinutes: number;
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
};
export const {
  useSignInMutation,
  useSignOutMutation,
  useCreateDepartmentMutation,
  useDeleteDepartmentMutation,
  useUpdateDepartmentMutation,
} = injectedRtkApi;
