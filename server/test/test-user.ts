import { randomUUID } from 'node:crypto';
import request, { type Response, type Test } from 'supertest';
import { z } from 'zod';
import { setDevPlan, type DevPlan } from '../dev/dev-plans.js';
import { assertAllApplied, buildMutation, type SeedMutation } from '../dev/seed-mutations.js';
import { findOrCreateUser } from '../src/modules/account/user.service.js';
import {
  aiJobSchema,
  type AiJob,
  type AiJobRequest,
} from '../src/modules/ai-jobs/ai-job.schemas.js';
import type { NewSession } from '../src/modules/auth/auth.schemas.js';
import { createSession, type SessionServices } from '../src/modules/auth/session.service.js';
import type { Entity, RowByEntity } from '../src/modules/sync/entity.js';
import type { MutationByType, MutationType } from '../src/modules/sync/mutation-handler.js';
import {
  syncResponseSchema,
  type Change,
  type MutationResult,
  type SyncRequest,
  type SyncResponse,
} from '../src/modules/sync/sync.schemas.js';

export { buildMutation };
export type TestMutation = SeedMutation;

/** Parsing checks every response that a test reads against its documented schema. */
function parseBody<Body>(schema: z.ZodType<Body>, response: Response): Body {
  if (!response.ok) throw new Error(`request failed with ${response.status}: ${response.text}`);
  return schema.parse(response.body);
}

/** A signed-in client of the API at `serverUrl`. */
export class TestUser {
  readonly id: string;
  readonly email: string;
  readonly token: string;

  constructor(
    private readonly serverUrl: string,
    session: NewSession,
  ) {
    this.id = session.user.id;
    this.email = session.user.email;
    this.token = session.token;
  }

  /** The same session, on another API process. */
  connectTo(serverUrl: string): TestUser {
    return new TestUser(serverUrl, { token: this.token, user: this });
  }

  request(method: 'get' | 'post' | 'put' | 'delete', path: string): Test {
    return request(this.serverUrl)[method](path).auth(this.token, { type: 'bearer' });
  }

  get(path: string): Test {
    return this.request('get', path);
  }

  post(path: string, body?: object): Test {
    return this.request('post', path).send(body);
  }

  postMedia(bytes: Buffer): Test {
    return this.request('post', '/media').attach('file', bytes, 'photo.jpg');
  }

  /** Returns the media key. */
  async upload(bytes: Buffer): Promise<string> {
    return parseBody(z.object({ key: z.string() }), await this.postMedia(bytes)).key;
  }

  async download(key: string | null, size = 'full'): Promise<Buffer> {
    return parseBody(z.instanceof(Buffer), await this.get(`/media/${key}?size=${size}`));
  }

  async sync(body: Partial<SyncRequest> = {}): Promise<SyncResponse> {
    return parseBody(
      syncResponseSchema,
      await this.post('/sync', { cursor: null, mutations: [], ...body }),
    );
  }

  /** Sends one mutation and returns its result, applied or rejected. */
  async mutate<Type extends MutationType>(
    type: Type,
    rowId: string,
    args: MutationByType[Type]['args'],
  ): Promise<MutationResult> {
    const { results } = await this.sync({ mutations: [buildMutation(type, rowId, args)] });
    return results[0];
  }

  /** Sends one batch, and throws unless every mutation is applied. */
  async applyAll(mutations: TestMutation[]): Promise<void> {
    const { results } = await this.sync({ mutations });
    assertAllApplied(results);
  }

  /** Returns the changes of every page after `cursor`. */
  async pull(cursor: string | null = null): Promise<Change[]> {
    const page = await this.sync({ cursor });
    return page.hasMore ? [...page.changes, ...(await this.pull(page.cursor))] : page.changes;
  }

  /** Returns the row as a new device receives it, and throws when it does not exist. */
  async getRow<Target extends Entity>(entity: Target, rowId: string): Promise<RowByEntity[Target]> {
    const change = (await this.pull()).find(
      (each) => each.entity === entity && each.rowId === rowId,
    );
    if (!change?.row) throw new Error(`${entity} ${rowId} does not exist`);
    // TypeScript cannot relate the comparison above to the type parameter.
    return change.row as RowByEntity[Target];
  }

  async startJob(body: AiJobRequest): Promise<AiJob> {
    return parseBody(aiJobSchema, await this.post('/ai/jobs', body));
  }

  async getJob(id: string): Promise<AiJob> {
    return parseBody(aiJobSchema, await this.get(`/ai/jobs/${id}`));
  }
}

export async function createTestUser(
  services: SessionServices,
  serverUrl: string,
  plan: DevPlan = 'free',
): Promise<TestUser> {
  const user = await findOrCreateUser(services.database, `${randomUUID()}@pleat.test`);
  await setDevPlan(services, user.id, plan);
  return new TestUser(serverUrl, await createSession(services, user));
}
