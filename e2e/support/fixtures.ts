import { test as base, type ConsoleMessage, expect, type Page } from '@playwright/test';

import { type College, createCollege } from './college';
import { API_URL, PREVIEW_URL, TOOLS_URL } from './environment';
import { HttpClient } from './http';
import type { Member } from './members';

type Fault = { status?: number; delayMs?: number; method?: string; pathPrefix?: string };

type Fixtures = {
  /** A new college, made through the API. */
  college: College;
  /**
   * Opens `path` on a phone of its own, signed in as `member` or signed out with null. `storage` holds the
   * initial localStorage entries, which set the switches of dev/services.
   */
  openApp: (member: Member | null, path?: string, storage?: Record<string, string>) => Promise<Page>;
  /** Delays or fails the requests of `member` until the returned function is called. */
  injectFault: (member: Member, fault: Fault) => Promise<() => Promise<void>>;
};

function buildStorage(member: Member | null, storage: Record<string, string>) {
  const entries: Record<string, string> = { 'rostra.dev.apiUrl': API_URL, ...storage };
  if (member) entries['rostra.dev.credentials'] = JSON.stringify({ token: member.api.token, accountId: member.id });
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

/** Chromium logs each refused or aborted API request, which the app handles. */
function isAppError(message: ConsoleMessage): boolean {
  const isApiFailure =
    message.text().startsWith('Failed to load resource') && message.location().url.startsWith(API_URL);
  return message.type() === 'error' && !isApiFailure;
}

export const test = base.extend<Fixtures>({
  college: async ({ baseURL: _baseURL }, provide) => provide(await createCollege()),

  openApp: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const errors: string[] = [];
    await provide(async (member, path = '/', storage = {}) => {
      const page = await browser.newPage({ storageState: buildStorage(member, storage) });
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => isAppError(message) && errors.push(message.text()));
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
  },

  injectFault: async ({ baseURL: _baseURL }, provide) => {
    const tools = new HttpClient(TOOLS_URL);
    await provide(async (member, fault) => {
      const rule = await tools.post<{ id: string }>('/faults', { ...fault, token: member.api.token });
      return () => tools.delete(`/faults/${rule.id}`);
    });
  },
});

export { expect };
