import type { Page } from '@playwright/test';

import type { College } from '../support/college';
import { expect, test } from '../support/fixtures';
import { pickDate } from '../support/pickers';
import type { LeaveRequest, LeaveRequestList } from '@/core/api/generated/endpoints';

function requestLeave(college: College, fromDate: string, toDate: string) {
  return college.faculty.api.post<LeaveRequest>('/leave-requests', {
    type: 'casual',
    fromDate,
    toDate,
    reason: 'Family function',
  });
}

async function approveLeave(college: College, fromDate: string, toDate: string) {
  const { id } = await requestLeave(college, fromDate, toDate);
  await college.hr.api.post(`/leave-requests/${id}/decision`, { status: 'approved' });
}

async function fillApplication(page: Page, fromDate: string, toDate: string) {
  await pickDate(page, 'First day', fromDate);
  await pickDate(page, 'Last day', toDate);
  await page.getByRole('textbox', { name: 'Reason' }).fill('Sister’s wedding');
}

test('Acceptance check 8: approving Monday to Wednesday leaves a balance of 9', async ({ college, openApp }) => {
  const faculty = await openApp(college.faculty, '/leave');
  await expect(faculty.getByText('12 days left')).toBeVisible();
  await faculty.getByRole('button', { name: 'Apply for leave' }).click();
  await fillApplication(faculty, '2026-10-19', '2026-10-21');
  await expect(faculty.getByText('Balance 12 → 9')).toBeVisible();
  await faculty.getByRole('button', { name: 'Send request' }).click();
  await expect(faculty.getByRole('heading', { name: 'Leave request' })).toBeVisible();
  await faculty.getByRole('button', { name: 'Back' }).click();

  const hr = await openApp(college.hr, '/leave');
  await hr.getByRole('button', { name: 'Approve Nikhil Das' }).click();
  await hr.getByRole('textbox', { name: 'Comment' }).fill('Enjoy it');
  await hr.getByRole('button', { name: 'Approve leave' }).click();

  await expect(faculty.getByRole('button', { name: /19–21 Oct · 3 days/ })).toContainText(/Approved.*Enjoy it/s);
  await expect(faculty.getByText('9 days left')).toBeVisible();
});

test('Acceptance check 9: 11 June is rejected for overlapping approved leave', async ({ college, openApp }) => {
  await approveLeave(college, '2027-06-10', '2027-06-11');
  const page = await openApp(college.faculty, '/leave/apply');

  await fillApplication(page, '2027-06-11', '2027-06-11');
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByRole('alert')).toContainText('overlap');
  expect((await college.faculty.api.get<LeaveRequestList>('/leave-requests')).items).toHaveLength(1);
});

test('a request that no longer fits the balance is approved as unpaid', async ({ college, openApp }) => {
  const { id } = await requestLeave(college, '2026-12-07', '2026-12-09');
  await approveLeave(college, '2026-11-02', '2026-11-13');
  const page = await openApp(college.hr, `/leave/${id}`);

  await page.getByRole('button', { name: 'Approve Nikhil Das as unpaid' }).click();
  await page.getByRole('button', { name: 'Approve as unpaid' }).click();

  await expect(page.getByText('Unpaid leave', { exact: true })).toBeVisible();
});

test('the requester cancels a pending request', async ({ college, openApp }) => {
  const { id } = await requestLeave(college, '2026-10-19', '2026-10-19');
  const page = await openApp(college.faculty, `/leave/${id}`);

  await page.getByRole('button', { name: 'Cancel request' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
});
