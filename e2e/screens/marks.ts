import type { HttpClient } from '../support/http';
import type { Scene } from '../support/scene';
import type { SectionList, StudentList } from '@/core/api/generated/endpoints';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

async function findAcademicTab(api: HttpClient) {
  return `/students/${(await api.get<StudentList>('/students?year=2')).items[0]?.id}?tab=academic`;
}

async function findSectionId(api: HttpClient) {
  return (await api.get<SectionList>('/sections')).items.find((section) => section.course === 'B.Sc Physics')?.id;
}

export const scenes: Scene[] = [
  { name: 'academic-tab', role: 'admin', path: findAcademicTab },
  {
    name: 'edit-mark',
    role: 'admin',
    path: findAcademicTab,
    steps: (page) =>
      page
        .getByRole('button', { name: /^Edit .* mark/ })
        .first()
        .click(),
  },
  { name: 'entry', role: 'admin', path: async (api) => `/marks/entry?sectionId=${await findSectionId(api)}` },
  {
    name: 'sheet',
    role: 'admin',
    async path(api) {
      const { academicYear } = await api.get<{ academicYear: string }>('/reports/results');
      return `/marks/sheet?sectionId=${await findSectionId(api)}&academicYear=${academicYear}&term=Semester%201&exam=Final&subject=Optics`;
    },
  },
  { name: 'results', role: 'management', path: '/reports/results' },
  { name: 'results-no-results', role: 'management', path: `/reports/results?departmentId=${UNKNOWN_ID}` },
];
