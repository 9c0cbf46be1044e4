import type { z } from 'zod';
import type { WorkerServices } from '../../services.js';
import type { UserTransaction } from '../sync/user-transaction.js';
import type { AiJobResult, JobErrorCode } from './ai-job.schemas.js';
import type { Job } from './job.table.js';

/** Stores a job's outcome under the user's lock, in the transaction that marks the job done. */
export type CommitJob = (context: UserTransaction) => Promise<AiJobResult>;

interface JobRun<Input> {
  job: Job;
  input: Input;
  /** `progress` is from 0 to 1. */
  reportProgress: (progress: number) => Promise<void>;
}

interface JobDefinition<Input> {
  /** Parses the stored input, which for an AI job is its request. */
  inputSchema: z.ZodType<Input>;
  /** Runs before an AI job is enqueued and charged. Throw an ApiError to refuse the request. */
  checkRequest?: (context: UserTransaction, input: Input) => Promise<void>;
  /** Does the slow work without the user's lock. It runs again if its worker is killed. */
  run: (run: JobRun<Input>, services: WorkerServices) => Promise<CommitJob>;
}

export type JobHandler = Required<Omit<JobDefinition<unknown>, 'inputSchema'>>;

export function defineJobHandler<Input>({
  inputSchema,
  checkRequest,
  run,
}: JobDefinition<Input>): JobHandler {
  return {
    checkRequest: async (context, input) => checkRequest?.(context, inputSchema.parse(input)),
    run: (jobRun, services) => run({ ...jobRun, input: inputSchema.parse(jobRun.input) }, services),
  };
}

/** An expected failure of a job. Any other error is logged and becomes `processing_failed`. */
export class JobError extends Error {
  override readonly name = 'JobError';

  constructor(
    readonly code: JobErrorCode,
    detail: string,
  ) {
    super(detail);
  }
}
