import type { ReactElement } from 'react';

import { COLOR_LABELS } from '../../data/wardrobeLabels';
import type { ColorName, Item } from '../../domain/entities';
import { getColorName } from '../../domain/itemColors';
import { COLOR_NAMES, COLOR_SWATCHES, FIELD_LIMITS } from '../../generated/vocabulary';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { Field } from '../common/Field';
import { ColorSwatch } from '../items/ColorSwatch';

interface Props {
  /** Hex values: swatches, or colors that the server measured for `savedItem`. */
  colors: string[];
  savedItem: Pick<Item, 'colors' | 'colorNames'> | null;
  onChange: (colors: string[]) => void;
}

export function ColorField({ colors, savedItem, onChange }: Props): ReactElement {
  function renderChip(colorName: ColorName): ReactElement {
    const otherColors = colors.filter((hex) => getColorName(hex, savedItem) !== colorName);
    const isSelected = otherColors.length < colors.length;
    return (
      <Chip
        key={colorName}
        label={COLOR_LABELS[colorName]}
        leading={<ColorSwatch hex={COLOR_SWATCHES[colorName]} />}
        isSelected={isSelected}
        isDisabled={!isSelected && colors.length >= FIELD_LIMITS.colorCount}
        onPress={() => onChange(isSelected ? otherColors : [...colors, COLOR_SWATCHES[colorName]])}
      />
    );
  }

  return (
    <Field
      label="Colors"
      hint={`Up to ${FIELD_LIMITS.colorCount}. Choose none and we read them from the photo.`}
    >
      <ChipRow layout="wrap">{COLOR_NAMES.map(renderChip)}</ChipRow>
    </Field>
  );
}
