import { expect } from '@playwright/test';

import { TOOLS_URL } from './environment';
import { HttpClient } from './http';

type Mail = { recipient: string; subject: string; body: string };

const tools = new HttpClient(TOOLS_URL);

/** Waits for a mail to `recipient` whose body matches `pattern`, and returns the match from the newest one. */
async function waitForMatch(recipient: string, pattern: RegExp): Promise<string> {
  let match = '';
  const findMatch = async () => {
    const { items } = await tools.get<{ items: Mail[] }>(`/mail?recipient=${encodeURIComponent(recipient)}`);
    match = items.map((mail) => pattern.exec(mail.body)?.[0]).find(Boolean) ?? '';
    return match;
  };
  await expect.poll(findMatch, { message: `a mail to ${recipient} matches ${pattern}`, intervals: [100] }).not.toBe('');
  return match;
}

export function readMailedCode(recipient: string): Promise<string> {
  return waitForMatch(recipient, /\b\d{6}\b/);
}

export function readMailedLink(recipient: string): Promise<string> {
  return waitForMatch(recipient, /http\S+token=\S+/);
}
