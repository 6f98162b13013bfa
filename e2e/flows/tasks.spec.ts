import type { Page } from '@playwright/test';

import type { College } from '../support/college';
import { expect, test } from '../support/fixtures';
import { pickDate, pickOption } from '../support/pickers';
import type { Task } from '@/core/api/generated/endpoints';

function assignTask(college: College) {
  return college.hr.api.post<Task>('/tasks', {
    title: 'Exam seating plan',
    assigneeId: college.faculty.id,
    dueDate: '2026-10-19',
  });
}

async function dragSliderToEnd(page: Page) {
  const slider = page.getByRole('slider', { name: 'Progress' });
  await slider.hover({ position: { x: 14, y: 22 } });
  const box = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + box.width, box.y + box.height / 2, { steps: 8 });
  await page.mouse.up();
}

test('Acceptance check 10: progress 100 makes a task done and updates the assigner’s list', async ({
  college,
  openApp,
}) => {
  await assignTask(college);
  const assigner = await openApp(college.hr, '/work');
  await assigner.getByRole('tab', { name: 'Assigned by me' }).click();
  const assignerRow = assigner.getByRole('button', { name: /Exam seating plan/ });
  await expect(assignerRow).toContainText('0%');
  const assignee = await openApp(college.faculty, '/work');

  await assignee.getByRole('button', { name: /Exam seating plan/ }).click();
  await dragSliderToEnd(assignee);
  await assignee.getByRole('button', { name: 'Save progress' }).click();

  await expect(assignee.getByText('Marked as done')).toBeVisible();
  await expect(assignerRow).toContainText(/100%.*Done/s);
});

test('a new task appears in the assignee’s open list', async ({ college, openApp }) => {
  const assignee = await openApp(college.faculty, '/work');
  await expect(assignee.getByText('No tasks yet')).toBeVisible();
  const page = await openApp(college.management, '/tasks/new');

  await page.getByRole('textbox', { name: 'Title' }).fill('Lab audit');
  await pickOption(page, 'Assignee', 'Nikhil Das');
  await pickDate(page, 'Due date', '2026-10-16');
  await page.getByRole('button', { name: 'Assign task' }).click();

  await expect(assignee.getByRole('button', { name: /Lab audit/ })).toContainText('Due tomorrow');
});

test('the assigner edits a task', async ({ college, openApp }) => {
  const page = await openApp(college.hr, `/tasks/${(await assignTask(college)).id}`);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Edit or reassign' }).click();
  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByRole('button', { name: 'Save task' }).click();

  await expect(page.getByText('High priority')).toBeVisible();
});

test('the assigner cancels a task with a reason', async ({ college, openApp }) => {
  const page = await openApp(college.hr, `/tasks/${(await assignTask(college)).id}`);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Cancel task' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Exams are postponed');
  await page.getByRole('button', { name: 'Cancel task' }).click();

  await expect(page.getByText('Task cancelledExams are postponed')).toBeVisible();
});

test('a deactivated member’s open tasks are reassigned from their profile', async ({ college, openApp }) => {
  const task = await assignTask(college);
  await college.hr.api.patch(`/staff/${college.faculty.id}`, { active: false });
  const page = await openApp(college.management, `/staff/${college.faculty.id}`);

  await page.getByRole('button', { name: 'Reassign', exact: true }).click();
  await pickOption(page, 'New assignee', 'Leela Pillai');
  await page.getByRole('button', { name: 'Reassign tasks' }).click();

  await expect(page.getByText('1 task reassigned')).toBeVisible();
  expect((await college.admin.api.get<Task>(`/tasks/${task.id}`)).assigneeName).toBe('Leela Pillai');
});

test('going back with unsaved progress asks before discarding it', async ({ college, openApp }) => {
  await assignTask(college);
  const page = await openApp(college.faculty, '/work');
  await page.getByRole('button', { name: /Exam seating plan/ }).click();
  await page.getByRole('tab', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('button', { name: /^0% Exam seating plan/ })).toBeVisible();
});
