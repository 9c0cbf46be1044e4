import { writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { beforeEach, expect } from 'vitest';
import type { Item } from '../../src/modules/items/item.schemas.js';
import { createPhoto } from '../../test/factories.js';
import { it } from '../../test/fixtures.js';
import { createTemporaryDirectory } from '../../test/temporary-directory.js';
import type { TestServer } from '../../test/test-server.js';
import type { TestUser } from '../../test/test-user.js';
import { importPhoto } from './import-photo.js';
import { listPhotos } from './list-photos.js';

let directory: string;

beforeEach(async () => {
  directory = await createTemporaryDirectory();
  for (const name of ['a', 'b', 'c', 'd'])
    await writeFile(join(directory, `${name}.jpg`), await createPhoto());
});

/** Returns the account's items after the jobs have run. */
async function importFirstPhoto(
  server: TestServer,
  user: TestUser,
  shouldRemoveBackground: boolean,
): Promise<Item[]> {
  const [photo] = await listPhotos(directory);
  await importPhoto(server.services, user.id, photo, { shouldRemoveBackground });
  await server.runJobs();
  return (await user.pull()).flatMap((change) =>
    change.entity === 'item' && change.row ? [change.row] : [],
  );
}

it('reads category and garmentType from labels.csv', async () => {
  await writeFile(join(directory, 'labels.csv'), 'file,category,garment_type\na.jpg,top,t-shirt\n');

  const [labelledPhoto, unlabelledPhoto] = await listPhotos(directory);

  expect(labelledPhoto).toMatchObject({ category: 'top', garmentType: 'tShirt' });
  expect(unlabelledPhoto).toMatchObject({ category: null, garmentType: null });
});

it('samples the directory evenly up to the limit', async () => {
  const photos = await listPhotos(directory, 2);

  expect(photos.map(({ path }) => basename(path))).toEqual(['a.jpg', 'c.jpg']);
});

it('imports a photo as a cutout', async ({ server, user }) => {
  expect(await importFirstPhoto(server, user, true)).toMatchObject([
    { processingState: 'done', isBackgroundRemoved: true },
  ]);
});

it('imports a photo uncut', async ({ server, user }) => {
  expect(await importFirstPhoto(server, user, false)).toMatchObject([
    { processingState: 'done', isBackgroundRemoved: false },
  ]);
});

it('leaves an imported photo unchanged when repeated', async ({ server, user }) => {
  const expectedItems = await importFirstPhoto(server, user, false);

  expect(await importFirstPhoto(server, user, true)).toEqual(expectedItems);
});
