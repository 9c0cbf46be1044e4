import { sql } from 'drizzle-orm';
import {
  bigserial,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../../db/columns.js';
import { defineOwnerColumn } from '../account/owner-column.js';
import type { AiJob, AiJobResult, JobErrorCode } from './ai-job.schemas.js';

/** The AI jobs that a subscriber requests, and the free ones that a mutation starts. */
export type JobKind = AiJob['kind'] | 'analyze' | 'render' | 'repair';

/** Both the queue and the record of each job's outcome and charge. */
export const jobs = pgTable(
  'jobs',
  {
    userId: defineOwnerColumn(),
    id: uuid().notNull().defaultRandom(),
    insertionOrder: bigserial({ mode: 'number' }),
    kind: text().$type<JobKind>().notNull(),
    input: jsonb().notNull(),
    // No foreign key: deleting an item must not refund its finished jobs.
    itemId: uuid(),
    /** The item's original photo when the job was enqueued. */
    sourcePhotoKey: text(),
    /** The YYYY-MM whose quota the job uses. Null when it is free or was refunded. */
    chargedMonth: text(),
    state: text().$type<AiJob['state']>().notNull().default('queued'),
    progress: real().notNull().default(0),
    error: text().$type<JobErrorCode>(),
    result: jsonb().$type<AiJobResult>(),
    attemptCount: integer().notNull().default(0),
    startedAt: defineTimestamp(),
    leaseExpiresAt: defineTimestamp(),
    /** Set when an outage returns the job to the queue. */
    deferredUntil: defineTimestamp(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('jobs_unfinished_index')
      .on(table.userId, table.itemId, table.insertionOrder)
      .where(sql`${table.state} in ('queued', 'running')`),
    index('jobs_queued_index')
      .on(table.userId, sql`(${table.itemId} is not null)`, table.insertionOrder)
      .where(sql`${table.state} = 'queued'`),
    index('jobs_running_index')
      .on(table.leaseExpiresAt)
      .where(sql`${table.state} = 'running'`),
    index().on(table.userId, table.startedAt),
    index().on(table.userId, table.chargedMonth),
  ],
);
export type Job = typeof jobs.$inferSelect;
