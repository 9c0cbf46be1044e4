import type { ReactElement, ReactNode } from 'react';

import { CATEGORY_LABELS } from '../../data/wardrobeLabels';
import type { Category } from '../../domain/entities';
import { CATEGORIES } from '../../generated/vocabulary';
import { ChipRow } from '../common/ChipRow';
import { Pill } from '../common/Pill';

interface Props {
  /** Undefined is "All". */
  category: Category | undefined;
  onChange: (category: Category | undefined) => void;
  leading?: ReactNode;
}

export function CategoryFilterPills({ category, onChange, leading }: Props): ReactElement {
  return (
    <ChipRow>
      {leading}
      <Pill label="All" isSelected={category === undefined} onPress={() => onChange(undefined)} />
      {CATEGORIES.map((value) => (
        <Pill
          key={value}
          label={CATEGORY_LABELS[value].plural}
          isSelected={category === value}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}
