import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  GRADIENT_BACKGROUNDS,
  SOLID_BACKGROUNDS,
  type BackgroundOption,
} from '../../data/backgrounds';
import type { CanvasItem } from '../../domain/canvas/geometry';
import type { Background } from '../../domain/entities';
import type { Canvas } from '../../domain/outfitDraft';
import type { SheetController } from '../../hooks/useSheet';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { FadingPressable } from '../common/FadingPressable';
import { Field } from '../common/Field';
import { Sheet } from '../common/Sheet';
import { CanvasBackground } from '../outfits/CanvasBackground';
import { OutfitDrawing } from '../outfits/OutfitDrawing';

interface Props {
  controller: SheetController;
  canvas: Canvas;
  items: CanvasItem[];
  onChange: (background: Background) => void;
  /** Runs after the sheet has closed. */
  onPickPhoto: () => void;
}

/** The height of the preview as a share of the window's. */
const PREVIEW_SHARE = 0.2;
const SWATCH_COLUMN_COUNT = 6;

export function BackgroundSheet({
  controller,
  canvas,
  items,
  onChange,
  onPickPhoto,
}: Props): ReactElement {
  const styles = useStyles();
  const previewHeight = useWindowDimensions().height * PREVIEW_SHARE;

  function renderSwatches(title: string, options: BackgroundOption[]): ReactElement {
    return (
      <Field label={title}>
        <View role="radiogroup" aria-label={title} style={styles.swatches}>
          {options.map(({ label, background }) => {
            const isSelected = background.value === canvas.background.value;
            return (
              <FadingPressable
                key={label}
                role="radio"
                aria-label={label}
                aria-checked={isSelected}
                onPress={() => onChange(background)}
                style={styles.cell}
              >
                <View style={[styles.ring, isSelected && styles.selectedRing]}>
                  <View style={styles.swatch}>
                    <CanvasBackground background={background} photoSize="thumbnail" />
                  </View>
                </View>
              </FadingPressable>
            );
          })}
        </View>
      </Field>
    );
  }

  return (
    <Sheet
      controller={controller}
      title="Background"
      footer={<Button label="Done" onPress={controller.close} />}
    >
      <OutfitDrawing
        {...canvas}
        items={items}
        photoSize="thumbnail"
        style={[styles.preview, { height: previewHeight }]}
      />
      {renderSwatches('Color', SOLID_BACKGROUNDS)}
      {renderSwatches('Gradient', GRADIENT_BACKGROUNDS)}
      <Button
        label={canvas.background.type === 'image' ? 'Choose another photo' : 'Use a photo'}
        icon="image-outline"
        variant="secondary"
        onPress={() => controller.closeThen(onPickPhoto)}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { alignSelf: 'center', borderRadius: radii.md },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: { alignItems: 'center', width: `${Math.floor(100 / SWATCH_COLUMN_COUNT)}%`, flexGrow: 1 },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xxs,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.foreground },
  swatch: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.border,
  },
}));
