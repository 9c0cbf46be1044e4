import type { ReactElement, ReactNode } from 'react';

import { CATEGORY_LABELS } from '../../data/wardrobeLabels';
import type { CategoryCountMap } from '../../db/closetRepository';
import type { Category } from '../../domain/entities';
import { CATEGORIES } from '../../generated/vocabulary';
import { ChipRow } from '../common/ChipRow';
import { Pill } from '../common/Pill';

interface Props {
  /** Undefined is "All". */
  category: Category | undefined;
  onChange: (category: Category | undefined) => void;
  counts?: CategoryCountMap;
  leading?: ReactNode;
}

export function CategoryFilterPills({ category, onChange, counts, leading }: Props): ReactElement {
  const totalCount = counts && Object.values(counts).reduce((sum, count) => sum + count, 0);

  return (
    <ChipRow>
      {leading}
      <Pill
        label="All"
        count={totalCount}
        isSelected={category === undefined}
        onPress={() => onChange(undefined)}
      />
      {CATEGORIES.map((value) => (
        <Pill
          key={value}
          label={CATEGORY_LABELS[value].plural}
          count={counts && (counts[value] ?? 0)}
          isSelected={category === value}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}
