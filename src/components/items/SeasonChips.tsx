import type { ReactElement } from 'react';

import { SEASON_LABELS } from '../../data/wardrobeLabels';
import type { Season } from '../../domain/entities';
import { toggleValue } from '../../domain/toggleValue';
import { SEASONS } from '../../generated/vocabulary';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

interface Props {
  seasons: Season[];
  /** Receives the seasons in calendar order. */
  onChange: (seasons: Season[]) => void;
}

export function SeasonChips({ seasons, onChange }: Props): ReactElement {
  function toggleSeason(season: Season): void {
    const toggledSeasons = toggleValue(seasons, season);
    onChange(SEASONS.filter((value) => toggledSeasons.includes(value)));
  }

  return (
    <ChipRow layout="wrap">
      {SEASONS.map((season) => (
        <Chip
          key={season}
          label={SEASON_LABELS[season]}
          isSelected={seasons.includes(season)}
          onPress={() => toggleSeason(season)}
        />
      ))}
    </ChipRow>
  );
}
