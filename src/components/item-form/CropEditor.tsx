import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitInside } from '../../domain/canvas/geometry';
import { createCenteredCrop, type Crop } from '../../domain/crop';
import type { EncodedPhoto } from '../../services/PhotoProcessor';
import { GUTTER, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { CropFrame } from './CropFrame';

interface Props {
  photo: EncodedPhoto;
  initialCrop: Crop;
  onApply: (crop: Crop) => void;
}

export function CropEditor({ photo, initialCrop, onApply }: Props): ReactElement {
  const [crop, setCrop] = useState(initialCrop);
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const photoAspectRatio = photo.width / photo.height;
  const photoSize = fitInside(photoAspectRatio, stageSize);
  const presets = [
    { label: 'Whole photo', aspectRatio: photoAspectRatio },
    { label: 'Square', aspectRatio: 1 },
    { label: '3:4', aspectRatio: 3 / 4 },
  ];

  return (
    <View style={styles.editor}>
      <View style={styles.stage} onLayout={({ nativeEvent: { layout } }) => setStageSize(layout)}>
        <View style={[styles.photo, photoSize]}>
          <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
          <CropFrame crop={crop} photoSize={photoSize} onChange={setCrop} />
        </View>
      </View>
      <View style={styles.presets}>
        {presets.map(({ label, aspectRatio }) => (
          <Chip
            key={label}
            variant="action"
            label={label}
            onPress={() => setCrop(createCenteredCrop(aspectRatio, photoAspectRatio))}
          />
        ))}
      </View>
      <Button label="Apply crop" onPress={() => onApply(crop)} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: spacing.sm, paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: spacing.sm },
  photo: { position: 'absolute' },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
