import { useState } from 'react';

import { useAccount } from '../contexts/AccountContext';
import {
  allocateJobKinds,
  resolveImportFields,
  type ImportFields,
  type ImportValues,
  type ReviewedPhoto,
} from '../domain/bulkImport';
import { enqueueImport, IMPORT_QUEUE } from '../sync/importQueue';
import { useLocalValue } from './useLocalValue';
import { usePhotoJobChoice, type PhotoJobs } from './usePhotoJobChoice';
import { usePlan } from './usePlan';
import { useProfile } from './useProfile';

export interface ImportReview {
  photos: ReviewedPhoto[];
  /** Applies to every photo that has no value of its own. */
  shared: ImportValues;
  jobs: PhotoJobs;
  /** Infinite for a subscriber. */
  remainingItemCount: number;
  /** How many of `photos`, from the first on, fit in the closet. */
  importCount: number;
  resolveFields: (photo: ReviewedPhoto, index: number) => ImportFields;
  updateShared: (values: Partial<ImportValues>) => void;
  updatePhoto: (index: number, values: Partial<ImportValues>) => void;
  removePhoto: (index: number) => void;
  startImport: () => Promise<void>;
}

const UNSET_VALUES: ImportValues = { name: '', category: null };

/** Undefined while the plan is loading. */
export function useImportReview(photoUris: string[]): ImportReview | undefined {
  const account = useAccount();
  const plan = usePlan();
  const jobs = usePhotoJobChoice();
  const { mainCurrency } = useProfile();
  const [queue] = useLocalValue(IMPORT_QUEUE);
  const [photos, setPhotos] = useState(() =>
    [...new Set(photoUris)].map((uri) => ({ uri, ...UNSET_VALUES })),
  );
  const [shared, setShared] = useState(UNSET_VALUES);
  if (!plan || !jobs || !queue) return undefined;

  // The pending entries of an earlier import reserve item slots and jobs.
  const remainingItemCount = Math.max(0, plan.remainingItemCount - queue.pending.length);
  const remainingJobCount = Math.max(
    0,
    jobs.remainingJobCount - queue.pending.flatMap((entry) => entry.jobKinds).length,
  );
  const importCount = Math.min(photos.length, remainingItemCount);
  const resolveFields: ImportReview['resolveFields'] = (photo, index) =>
    resolveImportFields(photo, shared, index, plan.itemCount + queue.pending.length);

  return {
    photos,
    shared,
    jobs: { ...jobs, remainingJobCount },
    remainingItemCount,
    importCount,
    resolveFields,
    updateShared: (values) => setShared((current) => ({ ...current, ...values })),
    updatePhoto: (index, values) =>
      setPhotos((current) =>
        current.map((photo, photoIndex) =>
          photoIndex === index ? { ...photo, ...values } : photo,
        ),
      ),
    removePhoto: (index) =>
      setPhotos((current) => current.filter((_photo, photoIndex) => photoIndex !== index)),
    startImport: () =>
      enqueueImport(
        account,
        photos.slice(0, importCount).map((photo, index) => ({
          itemId: account.createId(),
          uri: photo.uri,
          fields: { ...resolveFields(photo, index), currency: mainCurrency },
          jobKinds: allocateJobKinds(jobs.kinds, index, remainingJobCount),
        })),
      ),
  };
}
