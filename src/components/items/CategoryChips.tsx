import type { ReactElement } from 'react';

import { CATEGORY_LABELS } from '../../data/wardrobeLabels';
import type { Category } from '../../domain/entities';
import { CATEGORIES } from '../../generated/vocabulary';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

interface Props {
  category: Category | null;
  onChange: (category: Category) => void;
}

export function CategoryChips({ category, onChange }: Props): ReactElement {
  return (
    <ChipRow layout="wrap">
      {CATEGORIES.map((value) => (
        <Chip
          key={value}
          variant="radio"
          label={CATEGORY_LABELS[value].singular}
          isSelected={value === category}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}
