import { useState } from 'react';

import { useAccount } from '../contexts/AccountContext';
import type { LocalAiJob } from '../db/aiJobRepository';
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

export interface ModelPreview {
  /** Undefined until the remembered choice is read. */
  choice: ModelChoice | undefined;
  status: PreviewStatus;
  choose: (choice: ModelChoice) => void;
  generate: () => void;
}

function getStatus(job: LocalAiJob | null | undefined): PreviewStatus {
  if (job?.request.kind === 'modelPreview' && job.result?.type === 'modelPreview')
    return { name: 'done', result: job.result, itemIds: job.request.itemIds };
  if (job?.state === 'failed' || job?.state === 'refused')
    return { name: 'failed', errorCode: job.error };
  return { name: 'working', progress: job?.progress ?? 0, hasStarted: job?.state === 'running' };
}

/** Requests a preview of `itemIds` on the remembered model and follows its job. */
export function useModelPreview(itemIds: string[]): ModelPreview {
  const account = useAccount();
  const gate = usePlanGate();
  const [choice, writeChoice] = useLocalValue(MODEL_CHOICE);
  const [jobId, setJobId] = useState<string | null>(null);
  const job = useAiJob(jobId);

  const choose = useAction(writeChoice);
  const generate = useAction(async () => {
    if (!choice || !(await gate.requireAiJob('modelPreview'))) return;
    setJobId(await account.requestAiJob({ kind: 'modelPreview', itemIds, ...choice }));
  });

  return {
    choice,
    status: jobId === null ? { name: 'idle' } : getStatus(job),
    choose: choose.run,
    generate: () => generate.run(),
  };
}
