// Generated from server/api/openapi.yaml by npm run generate. Do not edit.
export const operations = {
  signIn: { roles: ['public'], topics: [] },
  signOut: { roles: ['account', 'admin', 'faculty', 'hr', 'management'], topics: [] },
  listDepartments: { roles: ['admin', 'faculty', 'hr', 'management'], topics: ['institution', 'sections', 'staff'] },
  createDepartment: { roles: ['admin', 'management'], topics: ['institution'] },
  deleteDepartment: { roles: ['admin', 'management'], topics: ['institution'] },
  updateDepartment: { roles: ['admin', 'management'], topics: ['institution'] },
  streamEvents: { roles: ['admin', 'faculty', 'hr', 'management'], topics: [] },
  getLiveness: { roles: ['public'], topics: [] },
  getMe: { roles: ['admin', 'faculty', 'hr', 'management'], topics: ['institution', 'staff', 'leave'] },
  getReadiness: { roles: ['public'], topics: [] },
  listSections: { roles: ['admin', 'faculty', 'hr', 'management'], topics: ['sections', 'institution', 'students'] },
} as const;
