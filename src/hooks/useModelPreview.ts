import { useState } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { hasJobFailed, type LocalAiJob } from '../db/aiJobRepository';
import type { LocalValue } from '../db/localValueRepository';
import type { ModelChoice, ModelPreviewResult } from '../domain/modelPreview';
import { useAction } from './useAction';
import { useAiJob } from './useAiJob';
import { useLocalValue } from './useLocalValue';
import { usePlanGate } from './usePlanGate';

const MODEL_CHOICE: LocalValue<ModelChoice> = {
  key: 'modelChoice',
  defaultValue: { figure: 'feminineMedium', tone: 'caramel' },
};

export type PreviewStatus =
  | { name: 'idle' }
  | { name: 'working'; progress: number; hasStarted: boolean }
  | { name: 'failed'; errorCode: string | null }
  | { name: 'done'; result: ModelPreviewResult; itemIds: string[] };

function getStatus(job: LocalAiJob | null | undefined): PreviewStatus {
  if (job?.request.kind === 'modelPreview' && job.result?.type === 'modelPreview')
    return { name: 'done', result: job.result, itemIds: job.request.itemIds };
  if (job && hasJobFailed(job)) return { name: 'failed', errorCode: job.error };
  return { name: 'working', progress: job?.progress ?? 0, hasStarted: job?.state === 'running' };
}

/** The figure and tone that this device remembers; undefined until they are read. */
export function useModelChoice(): [ModelChoice | undefined, (choice: ModelChoice) => void] {
  const [choice, writeChoice] = useLocalValue(MODEL_CHOICE);
  return [choice, useAction(writeChoice).run];
}

/** Requests a preview of `itemIds` and follows its job. */
export function useModelPreview(
  itemIds: string[],
  choice: ModelChoice,
): { status: PreviewStatus; generate: () => void } {
  const account = useAccount();
  const gate = usePlanGate();
  const [jobId, setJobId] = useState<string | null>(null);
  const job = useAiJob(jobId);

  const generate = useAction(async () => {
    if (!(await gate.requireAiJob('modelPreview'))) return;
    setJobId(await account.requestAiJob({ kind: 'modelPreview', itemIds, ...choice }));
  });

  return {
    status: jobId === null ? { name: 'idle' } : getStatus(job),
    generate: () => generate.run(),
  };
}
