import {
  DeleteObjectsCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { z } from 'zod';
import { MediaStoreOutageError, type MediaStore } from './media-store.js';

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 20_000;

// The errors that remain after the SDK's own retries, and that do not depend on the request.
const outageErrorSchema = z.union([
  z.object({ name: z.literal('TimeoutError') }),
  z.object({ $metadata: z.object({ httpStatusCode: z.int().min(500) }) }),
]);

function rethrowS3Error(error: unknown): never {
  if (!outageErrorSchema.safeParse(error).success) throw error;
  throw new MediaStoreOutageError('S3 request timed out or returned 5xx', { cause: error });
}

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Client({
  endpoint,
  region,
  accessKeyId,
  secretAccessKey,
}: S3Options): S3Client {
  return new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // Self-hosted stores have no DNS name for each bucket.
    forcePathStyle: true,
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });
}

export class S3MediaStore implements MediaStore {
  private readonly client: S3Client;
  private readonly bucket: string;

  constructor(options: S3Options) {
    this.client = createS3Client(options);
    this.bucket = options.bucket;
  }

  async put(path: string, bytes: Buffer): Promise<void> {
    await this.client
      .send(new PutObjectCommand({ Bucket: this.bucket, Key: path, Body: bytes }))
      .catch(rethrowS3Error);
  }

  async get(path: string): Promise<Buffer | null> {
    try {
      const { Body } = await this.client.send(
        new GetObjectCommand({ Bucket: this.bucket, Key: path }),
      );
      return Body ? Buffer.from(await Body.transformToByteArray()) : null;
    } catch (error) {
      if (error instanceof NoSuchKey) return null;
      rethrowS3Error(error);
    }
  }

  async deleteDirectory(directory: string): Promise<void> {
    const pages = paginateListObjectsV2(
      { client: this.client },
      { Bucket: this.bucket, Prefix: `${directory}/` },
    );
    for await (const { Contents = [] } of pages) {
      if (Contents.length === 0) continue;
      const { Errors = [] } = await this.client.send(
        new DeleteObjectsCommand({
          Bucket: this.bucket,
          Delete: { Objects: Contents.map(({ Key }) => ({ Key })), Quiet: true },
        }),
      );
      // S3 reports the failure of single objects within a successful response.
      if (Errors.length > 0) {
        throw new Error(`failed to delete ${Errors.length} objects below ${directory}`);
      }
    }
  }
}
