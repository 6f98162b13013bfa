import type { DepartmentList, Role } from '@/core/api/generated/endpoints';
import { TEST_PASSWORD } from '@/dev/testLogins';

import { TIME_ZONE } from './environment';
import { readMailedCode, readMailedLink } from './mail';
import { anonymousApi, createUniqueEmail, type Member, signIn } from './members';

type Identified = { id: string };
type AdmittedStudent = { id: string; name: string; admissionNo: string };

/** A college for 2026-27 with the department Physics and one member per role. */
export type EmptyCollege = Record<Role, Member> & { departmentId: string };

/** An EmptyCollege with the section B.Sc Physics 1 A, which `faculty` teaches. */
export type College = EmptyCollege & { sectionId: string };

/** Creates an account that has no institution yet. */
export async function signUp(name: string): Promise<Member> {
  const email = createUniqueEmail();
  await anonymousApi.post('/auth/sign-up', { email });
  const code = await readMailedCode(email);
  await anonymousApi.post('/auth/sign-up/confirm', { email, code, name, password: TEST_PASSWORD });
  return { ...(await signIn(email)), name };
}

/** Invites a member of the Physics department, who accepts and signs in. */
export async function addMember(
  college: Pick<EmptyCollege, 'management' | 'departmentId'>,
  name: string,
  role: Role,
): Promise<Member> {
  const email = createUniqueEmail();
  await college.management.api.post('/staff', { name, email, role, departmentId: college.departmentId });
  const token = new URL(await readMailedLink(email)).searchParams.get('token');
  await anonymousApi.post('/auth/set-password', { token, password: TEST_PASSWORD });
  return signIn(email);
}

export async function createEmptyCollege(): Promise<EmptyCollege> {
  const management = await signUp('Asha Rao');
  await management.api.post('/institutions', {
    name: 'Hillview College',
    academicYear: '2026-27',
    timeZone: TIME_ZONE,
    currency: 'INR',
    departments: ['Physics'],
  });
  const departments = await management.api.get<DepartmentList>('/departments');
  const founded = { management, departmentId: departments.items[0]!.id };
  const [admin, faculty, hr] = await Promise.all([
    addMember(founded, 'Leela Pillai', 'admin'),
    addMember(founded, 'Nikhil Das', 'faculty'),
    addMember(founded, 'Farah Khan', 'hr'),
  ]);
  return { ...founded, admin, faculty, hr };
}

/** Adds a section of the Physics department and returns its id. `fields` override the request body. */
export async function addSection(college: EmptyCollege, fields: object = {}): Promise<string> {
  const section = await college.admin.api.post<Identified>('/sections', {
    departmentId: college.departmentId,
    course: 'B.Sc Physics',
    year: 1,
    name: 'A',
    facultyIds: [college.faculty.id],
    ...fields,
  });
  return section.id;
}

/** Adds B.Com 1 001 to B.Com 1 100, which move the college's own section to the second page. */
export async function fillFirstSectionPage(college: College) {
  const names = Array.from({ length: 100 }, (_, index) => String(index + 1).padStart(3, '0'));
  await Promise.all(names.map((name) => addSection(college, { course: 'B.Com', name, facultyIds: [] })));
}

export async function createCollege(): Promise<College> {
  const college = await createEmptyCollege();
  return { ...college, sectionId: await addSection(college) };
}

/** Admits a student to the college's section on 1 July 2026. `fields` override the request body. */
export function admitStudent(college: College, name: string, fields: object = {}): Promise<AdmittedStudent> {
  return college.admin.api.post('/students', {
    name,
    dob: '2008-03-14',
    gender: 'female',
    phone: '9000000101',
    address: '12 Lake Road',
    guardianName: 'Mehul Shah',
    guardianPhone: '9000000201',
    sectionId: college.sectionId,
    admissionDate: '2026-07-01',
    ...fields,
  });
}
