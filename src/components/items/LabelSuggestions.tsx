import type { ReactElement } from 'react';

import { normalizeSearchText } from '../../domain/text';
import { useLabels } from '../../hooks/useLabels';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

interface Props {
  typedText: string;
  excludedLabels?: string[];
  onSelect: (label: string) => void;
}

const SUGGESTION_COUNT = 8;

/** The closet's most used labels that contain `typedText`. */
export function LabelSuggestions({
  typedText,
  excludedLabels = [],
  onSelect,
}: Props): ReactElement | null {
  const query = normalizeSearchText(typedText);
  const suggestions = (useLabels() ?? [])
    .filter(
      ({ name }) => !excludedLabels.includes(name) && normalizeSearchText(name).includes(query),
    )
    .sort((first, second) => second.itemCount - first.itemCount)
    .slice(0, SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;

  return (
    <ChipRow layout="wrap">
      {suggestions.map(({ name }) => (
        <Chip
          key={name}
          variant="action"
          icon="plus"
          label={name}
          accessibilityLabel={`Add label ${name}`}
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipRow>
  );
}
