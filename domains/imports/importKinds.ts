import { studentHeaders } from '@/domains/students/exportRows';

/** What differs between importing students and inviting staff. */
export type ImportKind = {
  operation: 'importStudents' | 'importStaff';
  path: string;
  title: string;
  /** Names the template and the file of rejected rows. */
  fileName: string;
  verb: string;
  pastVerb: string;
  noun: string;
  introduction: string;
  requirements: string;
  limits: string;
  outcome: string;
  templateHeaders: string[];
};

export const studentImport: ImportKind = {
  operation: 'importStudents',
  path: '/students/import',
  title: 'Import students',
  fileName: 'students',
  verb: 'Import',
  pastVerb: 'imported',
  noun: 'student',
  introduction:
    'Choose the Excel or CSV list your office already keeps. You’ll see a preview before anything is saved.',
  requirements: 'Only a name is essential. Existing admission numbers are kept.',
  limits: 'Up to 20,000 rows and 10 MB',
  outcome: 'They are in their sections and on class rosters.',
  templateHeaders: studentHeaders,
};

export const staffImport: ImportKind = {
  operation: 'importStaff',
  path: '/staff/import',
  title: 'Import staff',
  fileName: 'staff',
  verb: 'Invite',
  pastVerb: 'invited',
  noun: 'staff member',
  introduction: 'Choose an Excel or CSV list of your staff. You’ll see a preview before any invitation is sent.',
  requirements: 'Each row needs a name and an email. Role, department and phone are read too.',
  limits: 'Up to 1,000 rows and 10 MB',
  outcome: 'Each gets an email with a link to set their password.',
  templateHeaders: ['Name', 'Email', 'Role', 'Department', 'Phone'],
};
