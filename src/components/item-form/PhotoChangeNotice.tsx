import type { ReactElement } from 'react';

import type { PhotoJobKind } from '../../domain/photoJobs';
import { Banner } from '../common/Banner';

interface Props {
  /** The jobs whose results the saved photo shows. */
  appliedKinds: PhotoJobKind[];
  /** The jobs that Save will request for the changed photo. */
  requestedKinds: PhotoJobKind[];
  onRevert: () => void;
}

const RESULT_NAMES: Record<PhotoJobKind, string> = { removeBg: 'cutout', enhance: 'enhancement' };

function formatResults(kinds: PhotoJobKind[]): string {
  return kinds.map((kind) => RESULT_NAMES[kind]).join(' and ');
}

/** Says before Save that a changed photo keeps neither the cutout nor the enhancement. */
export function PhotoChangeNotice({
  appliedKinds,
  requestedKinds,
  onRevert,
}: Props): ReactElement | null {
  if (appliedKinds.length === 0) return null;
  const lostKinds = appliedKinds.filter((kind) => !requestedKinds.includes(kind));

  return (
    <Banner
      tone="accent"
      message={
        lostKinds.length > 0
          ? `Saving this photo removes the item's ${formatResults(lostKinds)}.`
          : `Saving this photo makes a new ${formatResults(appliedKinds)}.`
      }
      action={{ label: 'Undo', onPress: onRevert }}
    />
  );
}
