import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { buildPieces, createItem, createOutfit } from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';
import type { TestUser } from '../../../test/test-user.js';

const [BASE_REVISION, FIRST_REVISION, SECOND_REVISION, THIRD_REVISION] = Array.from(
  { length: 4 },
  () => randomUUID(),
);

function saveCanvas(
  user: TestUser,
  id: string,
  baseCanvasRevision: string,
  canvasRevision: string,
) {
  const background = { type: 'color' as const, value: '#000000' };
  return user.mutate('outfit.saveCanvas', id, {
    baseCanvasRevision,
    canvasRevision,
    background,
    pieces: [],
  });
}

async function readRevisionsById(user: TestUser) {
  const changes = (await user.pull()).filter((change) => change.entity === 'outfit');
  return Object.fromEntries(changes.map((change) => [change.rowId, change.row?.canvasRevision]));
}

describe('outfit.saveCanvas', () => {
  it('replaces the canvas at the base revision', async ({ user }) => {
    const id = await createOutfit(user, {
      canvasRevision: BASE_REVISION,
      pieces: buildPieces([await createItem(user)]),
    });

    await saveCanvas(user, id, BASE_REVISION, FIRST_REVISION);

    expect(await user.getRow('outfit', id)).toMatchObject({
      canvasRevision: FIRST_REVISION,
      pieces: [],
    });
  });

  it('clears the missing piece count', async ({ user }) => {
    const itemId = await createItem(user);
    const id = await createOutfit(user, {
      canvasRevision: BASE_REVISION,
      pieces: buildPieces([itemId]),
    });
    await user.mutate('item.delete', itemId, {});

    await saveCanvas(user, id, BASE_REVISION, FIRST_REVISION);

    expect(await user.getRow('outfit', id)).toMatchObject({ missingPieceCount: 0 });
  });

  it('saves a canvas with a stale base as a copy', async ({ user }) => {
    const id = await createOutfit(user, { canvasRevision: FIRST_REVISION });

    await saveCanvas(user, id, BASE_REVISION, SECOND_REVISION);

    expect(await readRevisionsById(user)).toEqual({
      [id]: FIRST_REVISION,
      [SECOND_REVISION]: SECOND_REVISION,
    });
  });

  it('applies the next save from that device to the copy', async ({ user }) => {
    const id = await createOutfit(user, { canvasRevision: FIRST_REVISION });
    await saveCanvas(user, id, BASE_REVISION, SECOND_REVISION);

    await saveCanvas(user, id, SECOND_REVISION, THIRD_REVISION);

    expect(await readRevisionsById(user)).toEqual({
      [id]: FIRST_REVISION,
      [SECOND_REVISION]: THIRD_REVISION,
    });
  });

  it('prefers the target to another outfit at the same revision', async ({ user }) => {
    const otherId = await createOutfit(user, { canvasRevision: BASE_REVISION });
    const id = await createOutfit(user, { canvasRevision: BASE_REVISION });

    await saveCanvas(user, id, BASE_REVISION, FIRST_REVISION);

    expect(await readRevisionsById(user)).toEqual({
      [id]: FIRST_REVISION,
      [otherId]: BASE_REVISION,
    });
  });

  it("shortens a copy's name without splitting a character", async ({ user }) => {
    const id = await createOutfit(user, { name: `${'a'.repeat(52)}👗👗👗👗` });

    await saveCanvas(user, id, BASE_REVISION, SECOND_REVISION);

    expect(await user.getRow('outfit', SECOND_REVISION)).toMatchObject({
      name: `${'a'.repeat(52)} (copy)`,
    });
  });

  it('rejects a copy beyond the free outfit limit', async ({ user }) => {
    const [id] = await Promise.all(Array.from({ length: 10 }, () => createOutfit(user)));

    expect(await saveCanvas(user, id, BASE_REVISION, SECOND_REVISION)).toMatchObject({
      code: 'outfit_limit_reached',
    });
  });

  it('rejects a save to a deleted outfit', async ({ user }) => {
    const id = await createOutfit(user, { canvasRevision: BASE_REVISION });
    await user.mutate('outfit.delete', id, {});

    expect(await saveCanvas(user, id, BASE_REVISION, FIRST_REVISION)).toMatchObject({
      code: 'row_deleted',
    });
  });
});
