import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PhotoJobKind } from '../../domain/photoJobs';
import { formatCount } from '../../domain/text';
import type { PhotoJobs } from '../../hooks/usePhotoJobChoice';
import type { IconName } from '../common/Icon';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';

interface Props {
  jobs: PhotoJobs;
}

const SWITCHES: { kind: PhotoJobKind; label: string; icon: IconName }[] = [
  { kind: 'removeBg', label: 'Remove background', icon: 'content-cut' },
  { kind: 'enhance', label: 'Enhance', icon: 'auto-fix' },
];

function formatAllowance({ isLocked, remainingJobCount }: PhotoJobs): string {
  if (isLocked) return 'Both come with Pleat Plus.';
  if (remainingJobCount === 0) return 'No AI jobs left. Limit resets on the 1st.';
  return `${formatCount(remainingJobCount, 'AI job')} left this month. Each option uses one per photo.`;
}

export function PhotoJobSwitches({ jobs }: Props): ReactElement {
  const { kinds, isLocked, remainingJobCount, setEnabled } = jobs;

  return (
    <View>
      {SWITCHES.map(({ kind, ...texts }) => (
        <SwitchRow
          key={kind}
          {...texts}
          value={kinds.includes(kind)}
          isDisabled={!kinds.includes(kind) && kinds.length >= remainingJobCount}
          onChange={(isEnabled) => setEnabled(kind, isEnabled)}
          onPressLock={isLocked ? () => setEnabled(kind, true) : undefined}
        />
      ))}
      <Text variant="caption" color="foregroundMuted">
        {formatAllowance(jobs)}
      </Text>
    </View>
  );
}
