import { useState } from 'react';
import { getMessageForCode } from '../api/errorMessages';
import { useAccount } from '../contexts/AccountContext';
import { hasJobFailed } from '../db/aiJobRepository';
import { listItemViewsByIds } from '../db/itemRepository';
import { aiJobs } from '../db/schema';
import {
  findLatestSuggestJob,
  type SuggestJob,
  type SuggestScope,
} from '../db/suggestionRepository';
import { toCalendarDate } from '../domain/dates';
import type { DayProposal, SuggestRequest } from '../domain/suggestions';
import { useAction } from './useAction';
import { useLocalQuery } from './useLocalQuery';
import { usePlan } from './usePlan';
import { useProfile } from './useProfile';
import { useConnectionStatus } from './useSyncStatus';
import { useToday } from './useToday';

type SuggestInputs = Pick<SuggestRequest, 'days' | 'latitude' | 'seedItemIds'>;

export interface SuggestJobController {
  /** Today's latest job of the scope, so that leaving the screen does not lose a paid result. */
  job: SuggestJob | null;
  isPending: boolean;
  /** Null until the job is done. */
  proposals: DayProposal[] | null;
  errorMessage: string | null;
  /** False while offline, without a remaining job, or while a job is pending. */
  canStart: boolean;
  start: (inputs: SuggestInputs) => void;
}

function getProposals({ request, result }: SuggestJob): DayProposal[] | null {
  if (result?.type !== 'suggestions') return null;
  return request.days.map((day, index) => ({ ...day, options: result.days[index].options }));
}

function describeFailure({ error }: SuggestJob): string {
  return getMessageForCode(error === 'not_found' ? 'reference_not_found' : error);
}

/** Undefined until the stored job is read. */
export function useSuggestJob(scope: SuggestScope): SuggestJobController | undefined {
  const account = useAccount();
  const today = useToday();
  const plan = usePlan();
  const { tempUnit } = useProfile();
  const { isOffline } = useConnectionStatus();
  const [hasStarted, setHasStarted] = useState(false);
  const latestJob = useLocalQuery({
    key: ['latestSuggestJob', scope.goal, scope.collectionId],
    tables: [aiJobs],
    read: (sql) => findLatestSuggestJob(sql, scope),
  });
  const request = useAction(async (inputs: SuggestInputs) => {
    // The server refuses a seed that was deleted since the user chose it.
    const seeds = await listItemViewsByIds(account.database.reader, inputs.seedItemIds ?? []);
    const seedItemIds = seeds.map(({ id }) => id);
    await account.requestAiJob({
      kind: 'suggest',
      ...scope,
      ...inputs,
      seedItemIds,
      temperatureUnit: tempUnit,
    });
    setHasStarted(true);
  });
  if (latestJob === undefined || !plan) return undefined;

  const isCurrent =
    latestJob !== null &&
    (hasStarted ||
      (!hasJobFailed(latestJob) && toCalendarDate(new Date(latestJob.createdAt)) === today));
  const job = isCurrent ? latestJob : null;
  const isPending =
    request.isRunning || (job !== null && job.state !== 'done' && !hasJobFailed(job));
  return {
    job,
    isPending,
    proposals: job && getProposals(job),
    errorMessage: job && hasJobFailed(job) ? describeFailure(job) : null,
    canStart: !isPending && !isOffline && plan.remainingJobCount > 0,
    start: request.run,
  };
}
