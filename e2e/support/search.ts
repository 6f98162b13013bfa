import type { Page } from '@playwright/test';

export function searchWithoutResults(page: Page) {
  return page.getByRole('searchbox').fill('zzz');
}
