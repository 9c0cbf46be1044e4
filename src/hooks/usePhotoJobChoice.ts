import { useState } from 'react';

import type { LocalValue } from '../db/localValueRepository';
import {
  listPhotoJobKinds,
  PHOTO_JOB_PAYWALL_REASONS,
  type PhotoJobChoice,
  type PhotoJobKind,
} from '../domain/photoJobs';
import { useAction } from './useAction';
import { useLocalValue } from './useLocalValue';
import { usePlan } from './usePlan';
import { usePlanGate } from './usePlanGate';

export interface PhotoJobs {
  /** The jobs to request for a photo. Empty without a subscription or a remaining job. */
  kinds: PhotoJobKind[];
  isLocked: boolean;
  remainingJobCount: number;
  /** Turning a job on opens the Paywall first when it is locked. */
  setEnabled: (kind: PhotoJobKind, isEnabled: boolean) => void;
}

const PHOTO_JOB_CHOICE: LocalValue<PhotoJobChoice> = {
  key: 'closet.photoJobChoice',
  defaultValue: { removeBg: true, enhance: false },
};

/**
 * The "Remove background" and "Enhance" switches. They start as `initialKinds`, or without any as
 * the last choice. Undefined while loading.
 */
export function usePhotoJobChoice(initialKinds: PhotoJobKind[] = []): PhotoJobs | undefined {
  const plan = usePlan();
  const gate = usePlanGate();
  const [storedChoice, storeChoice] = useLocalValue(PHOTO_JOB_CHOICE);
  // A native switch flips back unless its value changes in the same event, before the write ends.
  const [changedChoice, setChangedChoice] = useState<PhotoJobChoice>();
  const initialChoice =
    initialKinds.length > 0
      ? { removeBg: initialKinds.includes('removeBg'), enhance: initialKinds.includes('enhance') }
      : storedChoice;
  const choice = changedChoice ?? initialChoice;
  const store = useAction(storeChoice);

  function applyChoice(kind: PhotoJobKind, isEnabled: boolean): void {
    const nextChoice = { ...PHOTO_JOB_CHOICE.defaultValue, ...choice, [kind]: isEnabled };
    setChangedChoice(nextChoice);
    store.run(nextChoice);
  }

  const unlock = useAction(async (kind: PhotoJobKind) => {
    if (await gate.requireAiJob(PHOTO_JOB_PAYWALL_REASONS[kind])) applyChoice(kind, true);
  });

  if (!plan || !choice) return undefined;
  return {
    kinds: listPhotoJobKinds(choice, plan.remainingJobCount),
    isLocked: !plan.isSubscriber,
    remainingJobCount: plan.remainingJobCount,
    setEnabled: plan.isSubscriber ? applyChoice : unlock.run,
  };
}
