import { screen, userEvent } from '@testing-library/react-native';

import { draftValues } from '@/core/offline/storedValues';
import { NO_RESPONSE } from '@/testing/fakeServer';
import { renderApp } from '@/testing/renderApp';
import { createSectionRoutes } from '@/testing/sectionRoutes';
import { startTestStore } from '@/testing/testStore';

const sectionRoutes = createSectionRoutes(101);

const details = {
  name: 'Diya Menon',
  dob: '2008-03-14',
  gender: 'female',
  phone: '9000000101',
  email: '',
  address: 'Pune',
  guardianName: 'Suresh Menon',
  guardianPhone: '9000000201',
  admissionDate: '2026-06-10',
};

/** Answers like sectionRoutes, except for a request for one course's sections. */
function failCourseRequest(request) {
  if (request.params.course) throw NO_RESPONSE;
  return sectionRoutes['GET /sections'](request);
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openCourseStep(selection, routes = {}) {
  const draft = { recordId: 'student-1', values: { ...details, ...selection }, baseValues: {} };
  await (await startTestStore()).dispatch(draftValues.saveValue('admission', draft));
  const app = await renderApp('/students/new', { routes: { ...sectionRoutes, ...routes } });
  await pressButton('Next: guardian');
  await pressButton('Next: course');
  return app;
}

async function chooseCourse(name) {
  await pressButton(/^Course:/);
  await userEvent.press(screen.getByRole('radio', { name }));
}

test('a course beyond the first page of sections offers its section', async () => {
  await openCourseStep({ course: '', sectionId: '' });

  await chooseCourse(/Zoology/);

  expect(await screen.findByRole('radio', { name: 'Year 1 · A', checked: true })).toBeOnTheScreen();
});

test('a draft keeps its section while the course’s sections load', async () => {
  await openCourseStep({ course: 'B.Com', sectionId: 'commerce-2' });

  expect(await screen.findByRole('radio', { name: 'Year 1 · 2', checked: true })).toBeOnTheScreen();
});

test('a change of course clears the section although its sections fail to load', async () => {
  const { store } = await openCourseStep(
    { course: 'B.Com', sectionId: 'commerce-2' },
    { 'GET /sections': failCourseRequest },
  );

  await chooseCourse(/Zoology/);

  await screen.findByText('Couldn’t load its sections');
  expect(store.getState().drafts.admission.values).toMatchObject({ course: 'Zoology', sectionId: '' });
});
