import { useState, type ReactElement } from 'react';

import type { Season } from '../../domain/entities';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { SeasonChips } from '../items/SeasonChips';

interface Props {
  onSubmit: (seasons: Season[]) => void;
}

export function SetSeasonsForm({ onSubmit }: Props): ReactElement {
  const [seasons, setSeasons] = useState<Season[]>([]);

  return (
    <>
      <Field label="Seasons" isLabelHidden hint="This replaces the seasons of the selected items.">
        <SeasonChips seasons={seasons} onChange={setSeasons} />
      </Field>
      <Button
        label={seasons.length > 0 ? 'Set seasons' : 'Set to all year'}
        onPress={() => onSubmit(seasons)}
      />
    </>
  );
}
