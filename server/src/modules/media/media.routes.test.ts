import { createHash } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';
import { describe, expect } from 'vitest';
import { createStandIns } from '../../../dev/stand-ins.js';
import { createPhoto } from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';
import { DISK_FULL_ERROR } from '../../../test/in-memory-media-store.js';
import type { TestUser } from '../../../test/test-user.js';
import { media } from './media.table.js';

const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 22/1 23/1' } };
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

function createImage(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

async function readStoredMetadata(user: TestUser, upload: Buffer, size = 'full') {
  return sharp(await user.download(await user.upload(upload), size)).metadata();
}

describe('POST /media', () => {
  it('returns the SHA-256 of the uploaded bytes', async ({ user }) => {
    const photo = await createImage(60, 80).withExif(GPS_EXIF).jpeg().toBuffer();

    expect(await user.upload(photo)).toBe(createHash('sha256').update(photo).digest('hex'));
  });

  it('writes nothing for a repeated upload', async ({ server, user }) => {
    const photo = await createPhoto();
    const key = await user.upload(photo);
    server.services.mediaStore.writeError = new Error('unexpected write');

    expect(await user.upload(photo)).toBe(key);
  });

  it('stores one row for concurrent uploads of one photo', async ({ server, user }) => {
    const photo = await createPhoto();

    await Promise.all([user.upload(photo), user.upload(photo), user.upload(photo)]);

    expect(await server.services.database.$count(media)).toBe(1);
  });

  it('restores a file that the store has lost', async ({ server, user }) => {
    const photo = await createPhoto();
    const key = await user.upload(photo);
    server.services.mediaStore.objects.clear();

    await user.upload(photo);

    await user.get(`/media/${key}`).expect(200);
  });

  it.for(['jpeg', 'png'] as const)('removes EXIF from a %s', async (format, { user }) => {
    const photo = await createImage(60, 80).withExif(GPS_EXIF).toFormat(format).toBuffer();

    expect((await readStoredMetadata(user, photo)).exif).toBeUndefined();
  });

  it.for([5, 6, 7, 8])(
    'stores a 4032x3024 photo with orientation %i upright at 1200x1600',
    async (orientation, { user }) => {
      const photo = await createImage(4032, 3024).withMetadata({ orientation }).jpeg().toBuffer();

      const { width, height, exif } = await readStoredMetadata(user, photo);

      expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
    },
  );

  it('mirrors a photo with orientation 2', async ({ user }) => {
    const blackLeftHalf = createImage(32, 32).extend({ left: 32, background: 'black' });
    const key = await user.upload(
      await blackLeftHalf.withMetadata({ orientation: 2 }).jpeg().toBuffer(),
    );

    const [leftmostRed] = await sharp(await user.download(key))
      .raw()
      .toBuffer();

    expect(leftmostRed).toBeGreaterThan(200);
  });

  it.for([
    ['HEIC named photo.jpg', HEIC_HEADER],
    ['SVG', Buffer.from('<svg width="1" height="1"/>')],
    ['an empty file', Buffer.alloc(0)],
  ] as const)('returns 415 for %s', async ([, bytes], { user }) => {
    await user.postMedia(bytes).expect(415);
  });

  it.for([10, -100])('returns 422 for a JPEG that ends at byte %i', async (end, { user }) => {
    const photo = await createPhoto('red', 800, 600);

    await user.postMedia(photo.subarray(0, end)).expect(422);
  });

  it('returns 413 above 10 MB', async ({ user }) => {
    await user.postMedia(Buffer.alloc(10 * 1024 * 1024 + 1)).expect(413);
  });

  it('returns 413 above 25 megapixels', async ({ user }) => {
    await user.postMedia(await createPhoto('red', 5001, 5000)).expect(413);
  });

  it('returns 400 without the part "file"', async ({ user }) => {
    await user
      .request('post', '/media')
      .attach('photo', await createPhoto(), 'a.jpg')
      .expect(400);
  });

  it("returns storage_limit_reached beyond the account's storage", async ({ startServer }) => {
    const photo = await createPhoto();
    const settings = { ...createStandIns().settings, accountStorageLimitBytes: photo.length };
    const user = await (await startServer({ settings })).createUser();
    await user.upload(photo);

    const response = await user.postMedia(await createPhoto('blue'));

    expect(response.body.code).toBe('storage_limit_reached');
  });

  it("does not count another account's storage", async ({ startServer }) => {
    const photo = await createPhoto();
    const settings = { ...createStandIns().settings, accountStorageLimitBytes: photo.length };
    const server = await startServer({ settings });
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    await otherUser.upload(photo);

    await user.postMedia(photo).expect(201);
  });

  it('returns 503 and records nothing while the disk is full', async ({ server, user }) => {
    server.services.mediaStore.writeError = DISK_FULL_ERROR;

    await user
      .postMedia(await createPhoto())
      .expect(503)
      .expect('Retry-After', /\d/);

    expect(await server.services.database.$count(media)).toBe(0);
  });
});

describe('GET /media/{key}', () => {
  it.for([
    { size: 'thumbnail', format: 'webp', height: 400 },
    { size: 'canvas', format: 'webp', height: 1024 },
    { size: 'full', format: 'jpeg', height: 1600 },
  ])('returns $size as $format of $height px', async ({ size, ...expected }, { user }) => {
    expect(
      await readStoredMetadata(user, await createPhoto('red', 1200, 1600), size),
    ).toMatchObject(expected);
  });

  it('never enlarges a photo', async ({ user }) => {
    expect(
      await readStoredMetadata(user, await createPhoto('red', 60, 80), 'canvas'),
    ).toMatchObject({ height: 80 });
  });

  it.for(['thumbnail', 'canvas', 'full'])(
    'keeps the corners of a cutout transparent at size %s',
    async (size, { user }) => {
      const cutout = createImage(40, 40)
        .ensureAlpha()
        .extend({ top: 20, left: 20, background: '#00000000' });
      const key = await user.upload(await cutout.png().toBuffer());

      const [cornerAlpha] = await sharp(await user.download(key, size))
        .extractChannel('alpha')
        .raw()
        .toBuffer();

      expect(cornerAlpha).toBe(0);
    },
  );

  it('sets Cache-Control to private and immutable', async ({ user }) => {
    const key = await user.upload(await createPhoto());

    await user.get(`/media/${key}`).expect('Cache-Control', /^private, .*immutable/);
  });

  it("returns 404 for another account's key", async ({ user, subscriber }) => {
    const key = await subscriber.upload(await createPhoto());

    await user.get(`/media/${key}?size=thumbnail`).expect(404);
  });
});
