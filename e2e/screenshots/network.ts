import { expect, type Page, type Request, type Route } from '@playwright/test';

import { API_URL } from '../support/environment';

const QUIET_PERIOD_MS = 500;
const LONG_NAME_LENGTH = 60;
const LONG_NAME_SUFFIX = ' Venkatanarasimha Rajagopalan Krishnamurthy Subramaniam Iyer';
const NAME_KEY_PATTERN = /^(name|title|subject)$|Name$/;

function isStream(url: URL): boolean {
  return url.pathname === '/events' || url.pathname.endsWith('/stream');
}

/** /me is left out, because the app shows no screen of a module without it. */
function isModuleRequest(url: URL): boolean {
  return url.origin === API_URL && url.pathname !== '/me' && !isStream(url);
}

/** Returns a function that waits until the page has drawn text and no API request has run for a moment. */
export function trackRequests(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let lastActivityAt = Date.now();
  const finishRequest = (request: Request) => {
    if (pendingRequests.delete(request)) lastActivityAt = Date.now();
  };
  page.on('request', (request) => {
    if (!isStream(new URL(request.url()))) pendingRequests.add(request);
  });
  page.on('requestfinished', finishRequest).on('requestfailed', finishRequest);

  return async () => {
    await expect(page.locator('#root')).toHaveText(/\S/);
    lastActivityAt = Date.now();
    // The round trip through the page delivers the requests that a busy main thread has yet to start.
    const isIdle = async () => {
      await page.evaluate(() => new Promise(requestAnimationFrame));
      return pendingRequests.size === 0 && Date.now() - lastActivityAt > QUIET_PERIOD_MS;
    };
    await expect.poll(isIdle, { message: 'the API requests finish', intervals: [100] }).toBe(true);
  };
}

/** Leaves each module request unanswered. */
export async function holdRequests(page: Page) {
  await page.route(isModuleRequest, () => undefined);
}

export async function disconnectApi(page: Page) {
  await page.route(`${API_URL}/**`, (route: Route) => route.abort('internetdisconnected'));
}

export async function failRequests(page: Page) {
  await page.route(isModuleRequest, (route) =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      contentType: 'application/problem+json',
      json: {
        title: 'Internal Server Error',
        status: 500,
        code: 'internal_error',
        detail: '',
        requestId: 'SCREENSHOT',
      },
    }),
  );
}

function lengthenName(key: string, value: unknown): unknown {
  if (typeof value !== 'string' || value === '' || !NAME_KEY_PATTERN.test(key)) return value;
  return `${value}${LONG_NAME_SUFFIX}`.slice(0, LONG_NAME_LENGTH);
}

/** Extends each name, title and subject in the API's JSON responses to 60 characters. */
export async function lengthenNames(page: Page) {
  await page.route(
    (url) => url.origin === API_URL && !isStream(url),
    async (route) => {
      const response = await route.fetch();
      if (response.headers()['content-type']?.startsWith('application/json') !== true)
        return route.fulfill({ response });
      return route.fulfill({ response, json: JSON.parse(await response.text(), lengthenName) });
    },
  );
}
