import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

import type { Item, Session } from '../../src/domain/entities';
import type { MutationInput } from '../../src/domain/mutations/mutation';
import { PROFILE_ROW_ID } from '../../src/domain/mutations/profileRules';
import { buildItemCreate, buildOutfitCreate, buildPieces } from '../../test/factories';
import type { AppDriver } from './AppDriver';
import { createAccount, requestApi, requestSync, type TestPlan } from './devApi';
import { API_URL, ROOT_DIRECTORY } from './environment';

/** Applies `inputs` on the server, as another device of the account would. */
export async function sendMutations(session: Session, inputs: MutationInput[]): Promise<void> {
  const mutations = inputs.map((input) => ({ id: randomUUID(), ...input }));
  const { results } = await requestSync(session, mutations);
  expect(results).toMatchObject(inputs.map(() => ({ status: 'applied' })));
}

/** Returns the ids of the new items. They share one photo. */
export async function createItems(session: Session, items: Partial<Item>[]): Promise<string[]> {
  const body = new FormData();
  body.append('file', new Blob([await readFile(`${ROOT_DIRECTORY}/assets/icon.png`)]), 'photo.png');
  const headers = { Authorization: `Bearer ${session.token}` };
  const { key } = await (await fetch(`${API_URL}/media`, { method: 'POST', headers, body })).json();
  const mutations = items.map((item) => buildItemCreate({ ...item, originalPhotoKey: key }));
  await sendMutations(session, mutations);
  return mutations.map(({ rowId }) => rowId);
}

/**
 * Launches a subscriber in Amsterdam with the outfits Office (Shirt, Jeans, Boots) and Dinner
 * (Dress, Boots). Unlike the demo closet, it leaves the browser only two thumbnails to render.
 */
export async function launchWithTwoOutfits(app: AppDriver): Promise<Session> {
  const session = await createAccount('yearly');
  const [shirt, jeans, dress, boots] = await createItems(session, [
    { name: 'Shirt', category: 'top' },
    { name: 'Jeans', category: 'bottom' },
    { name: 'Dress', category: 'dress' },
    { name: 'Boots', category: 'shoes' },
  ]);
  const home = { homeCity: 'Amsterdam', homeLat: 52.37, homeLon: 4.9 };
  await sendMutations(session, [
    { type: 'profile.update', rowId: PROFILE_ROW_ID, args: home },
    buildOutfitCreate({ name: 'Office', pieces: buildPieces([shirt, jeans, boots]) }),
    buildOutfitCreate({ name: 'Dinner', pieces: buildPieces([dress, boots]) }),
  ]);
  await app.launch(session);
  return session;
}

/** Launches a new account that has a copy of the demo closet. */
export async function launchWithDemoCloset(app: AppDriver, plan: TestPlan): Promise<Session> {
  const session = await createAccount(plan);
  await requestApi('/dev/demo-closet', { email: session.user.email });
  await app.launch(session);
  return session;
}
