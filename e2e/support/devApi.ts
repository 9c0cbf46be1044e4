import { randomUUID } from 'node:crypto';

import type { Session } from '../../src/domain/entities';
import type { components } from '../../src/generated/api';
import { API_URL } from './environment';

export type SyncResponse = components['schemas']['SyncResponse'];
export type TestPlan = 'free' | 'monthly' | 'yearly' | 'expired';

/** The subscriber whose closet the dev server seeds. Tests that change data use a new account. */
export const DEMO_EMAIL = 'plus@pleat.test';

/** Sends a POST when `body` is given and a GET otherwise. Rejects on an error status. */
export async function requestApi<Result>(
  route: string,
  body?: object,
  token?: string,
): Promise<Result> {
  const response = await fetch(API_URL + route, {
    method: body ? 'POST' : 'GET',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} returned ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

/** Applies `mutations` as another device of the account would, and returns the first page of rows. */
export function requestSync({ token }: Session, mutations: object[] = []): Promise<SyncResponse> {
  return requestApi('/sync', { cursor: null, mutations }, token);
}

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@pleat.test`;
}

export async function getLatestCode(email: string): Promise<string> {
  const { code } = await requestApi<{ code: string }>(
    `/dev/mail/latest?email=${encodeURIComponent(email)}`,
  );
  return code;
}

export function createSession(email: string): Promise<Session> {
  return requestApi('/dev/session', { email });
}

export function setPlan(email: string, plan: TestPlan): Promise<void> {
  return requestApi('/dev/entitlement', { email, plan });
}

export async function createAccount(plan: TestPlan): Promise<Session> {
  const email = createEmail();
  await setPlan(email, plan);
  return createSession(email);
}
