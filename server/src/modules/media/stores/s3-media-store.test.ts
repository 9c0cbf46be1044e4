import { describe, expect, it, onTestFinished } from 'vitest';
import { startHttpServer } from '../../../http/listen.js';
import { isOutage } from '../../../http/outage.js';
import { S3MediaStore } from './s3-media-store.js';

async function createFailingStore(status: number): Promise<S3MediaStore> {
  const server = await startHttpServer(
    (_request, response) => response.writeHead(status).end(),
    0,
    '127.0.0.1',
  );
  onTestFinished(server.close);
  return new S3MediaStore({
    endpoint: `http://127.0.0.1:${server.port}`,
    region: 'us-east-1',
    bucket: 'pleat',
    accessKeyId: 'pleat',
    secretAccessKey: 'pleat',
  });
}

describe('S3MediaStore', () => {
  it('reports status 503 of a read as an outage', async () => {
    const store = await createFailingStore(503);

    await expect(store.get('a/full')).rejects.toSatisfy(isOutage);
  });

  it('reports status 500 of a write as an outage', async () => {
    const store = await createFailingStore(500);

    await expect(store.put('a/full', Buffer.from('1'))).rejects.toSatisfy(isOutage);
  });

  it('does not report status 403 as an outage', async () => {
    const store = await createFailingStore(403);

    await expect(store.get('a/full')).rejects.not.toSatisfy(isOutage);
  });
});
