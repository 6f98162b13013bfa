import type { Page } from '@playwright/test';

import { addSection } from '../support/college';
import { pickCsvFile } from '../support/pickers';
import type { Scene } from '../support/scene';

const register = [
  "Student Name;D.O.B;Father's Mobile;Programme;Year;Sec;Date of Joining;Remarks",
  'Tara Rao;03/04/2008;9000000301;B.SC PHYSICS;I;a;25/06/2026;Hostel',
  'Omar Ali;31/02/2008;9000000302;B.SC PHYSICS;I;a;25/06/2026;',
  'Ira Paul;14/09/2008;9000000303;B.SC PHYSICS;I;F;25/06/2026;',
  'Neel Roy;21/01/2008;9000000304;B.SC PHYSICS;I;a;26/06/2026;',
].join('\n');

async function importRegister(page: Page) {
  await pickCsvFile(page, register);
  await page.getByRole('button', { name: 'Import 2 students' }).click();
  await page.getByText('2 students imported').waitFor();
}

export const scenes: Scene[] = [
  { name: 'students', role: 'admin', path: '/students/import' },
  { name: 'preview', role: 'admin', path: '/students/import', steps: (page) => pickCsvFile(page, register) },
  {
    name: 'questions',
    role: 'admin',
    path: '/students/import',
    steps: (page) => pickCsvFile(page, 'Name,DOB\nTara Rao,03/04/2008'),
  },
  { name: 'refused', role: 'admin', path: '/students/import', steps: (page) => pickCsvFile(page, 'Name,DOB') },
  {
    name: 'result',
    role: 'admin',
    path: '/students/import',
    setUpCollege: (college) => addSection(college, { name: 'B' }),
    steps: importRegister,
  },
  { name: 'staff', role: 'hr', path: '/staff/import' },
];
