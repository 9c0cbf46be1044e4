import type { ReactElement } from 'react';

import { OCCASION_LABELS } from '../../data/wardrobeLabels';
import type { OutfitView } from '../../db/outfitRepository';
import type { Collection, Occasion } from '../../domain/entities';
import { OCCASIONS } from '../../generated/vocabulary';
import { useSheet } from '../../hooks/useSheet';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { OptionSheet } from '../common/OptionSheet';
import { Pill } from '../common/Pill';

interface Props {
  /** The outfits of the chosen collection, which the pills count. */
  outfits: OutfitView[];
  collections: Collection[];
  collection: Collection | undefined;
  occasion: Occasion | undefined;
  onChangeCollection: (collectionId: string | undefined) => void;
  onChangeOccasion: (occasion: Occasion | undefined) => void;
}

export function OutfitFilters({
  outfits,
  collections,
  collection,
  occasion,
  onChangeCollection,
  onChangeOccasion,
}: Props): ReactElement {
  const collectionSheet = useSheet();
  const occasionCounts = OCCASIONS.map((value) => ({
    value,
    count: outfits.filter((outfit) => outfit.occasion === value).length,
  }));
  const collectionOptions = [{ id: undefined, name: 'All outfits' }, ...collections].map(
    ({ id, name }) => ({
      label: name,
      isSelected: id === collection?.id,
      onPress: () => onChangeCollection(id),
    }),
  );

  return (
    <>
      <ChipRow>
        {collections.length > 0 && (
          <Chip
            variant="dropdown"
            label={collection?.name ?? 'Collection'}
            accessibilityLabel={`Filter by collection, ${collection?.name ?? 'all outfits'}`}
            isSelected={collection !== undefined}
            onPress={collectionSheet.open}
          />
        )}
        <Pill
          label="All"
          count={outfits.length}
          isSelected={!occasion}
          onPress={() => onChangeOccasion(undefined)}
        />
        {occasionCounts
          .filter(({ value, count }) => count > 0 || value === occasion)
          .map(({ value, count }) => (
            <Pill
              key={value}
              label={OCCASION_LABELS[value]}
              count={count}
              isSelected={value === occasion}
              onPress={() => onChangeOccasion(value)}
            />
          ))}
      </ChipRow>
      <OptionSheet controller={collectionSheet} title="Collection" options={collectionOptions} />
    </>
  );
}
