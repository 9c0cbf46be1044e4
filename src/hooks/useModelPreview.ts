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

interface FinishedPreview {
  result: ModelPreviewResult;
  itemIds: string[];
}

export type PreviewStatus =
  | { name: 'idle' }
  | { name: 'working'; progress: number; hasStarted: boolean }
  | { name: 'failed'; errorCode: string | null }
  | { name: 'done'; preview: FinishedPreview };

export interface ModelPreview {
  /** The state of the latest job. */
  status: PreviewStatus;
  /** The latest result, which a failed job does not replace. Null while a job runs. */
  preview: FinishedPreview | null;
  generate: () => void;
}

function getStatus(job: LocalAiJob | null | undefined): PreviewStatus {
  if (job?.request.kind === 'modelPreview' && job.result?.type === 'modelPreview')
    return { name: 'done', preview: { result: job.result, itemIds: job.request.itemIds } };
  if (job && hasJobFailed(job)) return { name: 'failed', errorCode: job.error };
  return { name: 'working', progress: job?.progress ?? 0, hasStarted: job?.state === 'running' };
}

/** The figure and tone that this device remembers; undefined until they are read. */
export function useModelChoice(): [ModelChoice | undefined, (choice: ModelChoice) => void] {
  const [choice, writeChoice] = useLocalValue(MODEL_CHOICE);
  return [choice, useAction(writeChoice).run];
}

/** Requests a preview of `itemIds` and follows its job. */
export function useModelPreview(itemIds: string[], choice: ModelChoice): ModelPreview {
  const account = useAccount();
  const gate = usePlanGate();
  const [jobId, setJobId] = useState<string | null>(null);
  const [previousPreview, setPreviousPreview] = useState<FinishedPreview | null>(null);
  const job = useAiJob(jobId);
  const status: PreviewStatus = jobId === null ? { name: 'idle' } : getStatus(job);
  const latestPreview = status.name === 'done' ? status.preview : previousPreview;

  const generate = useAction(async () => {
    if (!(await gate.requireAiJob('modelPreview'))) return;
    setPreviousPreview(latestPreview);
    setJobId(await account.requestAiJob({ kind: 'modelPreview', itemIds, ...choice }));
  });

  return {
    status,
    preview: status.name === 'working' ? null : latestPreview,
    generate: () => generate.run(),
  };
}
