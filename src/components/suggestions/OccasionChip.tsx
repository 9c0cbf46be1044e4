import type { ReactElement } from 'react';

import { OCCASION_LABELS } from '../../data/wardrobeLabels';
import type { Occasion } from '../../domain/entities';
import { OCCASIONS } from '../../generated/vocabulary';
import { useSheet } from '../../hooks/useSheet';
import { Chip } from '../common/Chip';
import type { IconName } from '../common/Icon';
import { OptionSheet } from '../common/OptionSheet';

interface Props {
  /** The sheet's title, and the chip's name for screen readers. */
  title: string;
  occasion: Occasion;
  /** Precedes the occasion on the chip. */
  labelPrefix?: string;
  isProminent?: boolean;
  onChange: (occasion: Occasion) => void;
}

const OCCASION_ICONS: Record<Occasion, IconName> = {
  casual: 'coffee-outline',
  work: 'briefcase-outline',
  formal: 'bow-tie',
  sport: 'run',
  party: 'party-popper',
  travel: 'airplane',
  other: 'dots-horizontal',
};

export function OccasionChip({
  title,
  occasion,
  labelPrefix = '',
  isProminent,
  onChange,
}: Props): ReactElement {
  const sheet = useSheet();

  return (
    <>
      <Chip
        variant={isProminent ? 'action' : 'dropdown'}
        icon={isProminent ? OCCASION_ICONS[occasion] : undefined}
        label={labelPrefix + OCCASION_LABELS[occasion]}
        accessibilityLabel={`${title}, ${OCCASION_LABELS[occasion]}`}
        isSelected={isProminent}
        onPress={sheet.open}
      />
      <OptionSheet
        controller={sheet}
        title={title}
        options={OCCASIONS.map((option) => ({
          label: OCCASION_LABELS[option],
          icon: OCCASION_ICONS[option],
          isSelected: option === occasion,
          onPress: () => onChange(option),
        }))}
      />
    </>
  );
}
