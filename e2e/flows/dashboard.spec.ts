import { admitStudent } from '../support/college';
import { TODAY } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('a new task raises the unread count, and its notification opens it', async ({ college, openApp }) => {
  const page = await openApp(college.faculty, '/');
  await expect(page.getByRole('button', { name: 'Tasks due' })).toBeVisible();

  await college.hr.api.post('/tasks', {
    title: 'Exam seating plan',
    assigneeId: college.faculty.id,
    dueDate: TODAY,
    priority: 'normal',
  });
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'New task from Farah Khan' }).click();

  await expect(page.getByRole('heading', { name: 'Exam seating plan' })).toBeVisible();
});

test('search opens a student', async ({ college, openApp }) => {
  await admitStudent(college, 'Ana Muñoz');
  const page = await openApp(college.admin, '/search');

  await page.getByRole('searchbox').fill('mun');
  await page.getByRole('button', { name: 'Ana Muñoz' }).click();

  await expect(page.getByRole('heading', { name: 'Ana Muñoz' })).toBeVisible();
});

test('search shows HR no students', async ({ college, openApp }) => {
  await admitStudent(college, 'Nikhil Shah');
  const page = await openApp(college.hr, '/search');

  await page.getByRole('searchbox').fill('nikhil');

  await expect(page.getByRole('button', { name: 'Nikhil Das' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nikhil Shah' })).toBeHidden();
});

test('search shows further matches on request', async ({ college, openApp }) => {
  for (let serial = 1; serial <= 9; serial++) await admitStudent(college, `Diya Menon ${serial}`);
  const page = await openApp(college.admin, '/search');
  await page.getByRole('searchbox').fill('diya');

  await page.getByRole('button', { name: 'More students' }).click();

  await expect(page.getByRole('button', { name: 'Diya Menon' })).toHaveCount(9);
});
