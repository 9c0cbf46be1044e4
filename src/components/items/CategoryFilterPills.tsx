import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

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

/** The selected pill scrolls into view, because another screen can set `category`. */
export function CategoryFilterPills({ category, onChange, counts, leading }: Props): ReactElement {
  const [offsets, setOffsets] = useState<Partial<Record<Category, number>>>({});
  const totalCount = counts && Object.values(counts).reduce((sum, count) => sum + count, 0);

  return (
    <ChipRow visibleOffset={category ? offsets[category] : 0}>
      {leading}
      <Pill
        label="All"
        count={totalCount}
        isSelected={category === undefined}
        onPress={() => onChange(undefined)}
      />
      {CATEGORIES.map((value) => (
        <View
          key={value}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((current) => ({ ...current, [value]: layout.x }))
          }
        >
          <Pill
            label={CATEGORY_LABELS[value].plural}
            count={counts && (counts[value] ?? 0)}
            isSelected={category === value}
            onPress={() => onChange(value)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
