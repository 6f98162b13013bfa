import { createHmac } from 'node:crypto';

import type { AuthenticatorKey, ConfirmedSetup, Me } from '@/core/api/generated/endpoints';

import { API_URL } from './environment';
import { HttpClient } from './http';
import type { Member } from './members';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const STEP_MS = 30_000;

function decodeBase32(text: string): Buffer {
  const bits = [...text].map((character) => BASE32_ALPHABET.indexOf(character).toString(2).padStart(5, '0')).join('');
  return Buffer.from((bits.match(/.{8}/g) ?? []).map((byte) => parseInt(byte, 2)));
}

/** Stands in for an authenticator app: the TOTP of `key` at the server's time, which `clockReader` fetches. */
export async function generateCode(key: string, clockReader: Member): Promise<string> {
  const { now } = await clockReader.api.get<Me>('/me');
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(Date.parse(now) / STEP_MS)));
  const digest = createHmac('sha1', decodeBase32(key)).update(counter).digest();
  const truncated = digest.readUInt32BE(digest.readUInt8(digest.length - 1) & 0xf) & 0x7fffffff;
  return String(truncated % 1_000_000).padStart(6, '0');
}

/** Turns two-step sign-in on, gives `member` the new token, and returns the recovery codes. */
export async function enableTwoStep(member: Member): Promise<string[]> {
  const { key } = await member.api.post<AuthenticatorKey>('/auth/two-step/setup', { password: member.password });
  const code = await generateCode(key, member);
  const { recoveryCodes, token } = await member.api.post<ConfirmedSetup>('/auth/two-step/confirm', { code });
  member.api = new HttpClient(API_URL, token);
  return recoveryCodes;
}

/** Turns two-step sign-in on for `management`, who then requires it of everyone. */
export async function requireTwoStep(management: Member) {
  const [code] = await enableTwoStep(management);
  await management.api.put('/institution/two-step', { isRequired: true, password: management.password, code });
}
