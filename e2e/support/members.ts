import { randomUUID } from 'node:crypto';

import type { Role, SignInResult } from '@/core/api/generated/endpoints';
import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/testLogins';

import { API_URL } from './environment';
import { HttpClient } from './http';

export const anonymousApi = new HttpClient(API_URL);

/** A signed-in account. `api` calls the server with the session that `openApp` also uses. */
export type Member = { id: string; name: string; email: string; password: string; api: HttpClient };

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export async function signIn(email: string, password = TEST_PASSWORD): Promise<Member> {
  const { token, accountId, staff } = await anonymousApi.post<SignInResult>('/auth/sign-in', { email, password });
  return { id: accountId, name: staff?.name ?? '', email, password, api: new HttpClient(API_URL, token) };
}

/** The demo college is shared by all tests of a run, so a test only reads it. */
export function signInToDemoCollege(role: Role): Promise<Member> {
  return signIn(TEST_LOGINS[role]);
}
