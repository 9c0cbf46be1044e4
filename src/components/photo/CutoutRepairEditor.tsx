import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { ORIGINAL_PHOTO_OPTIONS, usePhotoEditing } from '../../hooks/usePhotoEditing';
import { GUTTER, sizes, spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { StackHeader } from '../common/StackHeader';
import { Text } from '../common/Text';
import { BrushButtons } from './BrushButtons';
import { BrushPicker } from './BrushPicker';
import { RepairStage } from './RepairStage';
import { RepairToolbar } from './RepairToolbar';
import { useRepairSession } from './useRepairSession';

interface Props {
  item: ItemView;
  maskKey: string;
}

const HINTS = {
  erase: "Paint over what doesn't belong. Pinch to zoom.",
  restore: 'Paint over what is missing. Pinch to zoom.',
};

export function CutoutRepairEditor({ item, maskKey }: Props): ReactElement {
  const navigation = useNavigation();
  const editing = usePhotoEditing(item);
  const session = useRepairSession(item.originalAspectRatio);
  const hasStrokes = session.strokes.length > 0;
  const guard = useDiscardGuard(hasStrokes);

  function closeEditor(): void {
    guard.allowLeaving();
    navigation.goBack();
  }
  const save = useAction(async () => {
    if (hasStrokes || item.needsCutoutCheck) await editing.saveStrokes(session.strokes);
    closeEditor();
  });
  const revert = useAction(async () => {
    await editing.setOptions(ORIGINAL_PHOTO_OPTIONS);
    closeEditor();
  });

  return (
    <Screen>
      <StackHeader title="Fix cutout" leading="close">
        <Button
          label={hasStrokes ? 'Save' : 'Done'}
          size="compact"
          isLoading={save.isRunning}
          onPress={() => save.run()}
          style={styles.saveButton}
        />
      </StackHeader>
      <RepairToolbar session={session} />
      <RepairStage item={item} maskKey={maskKey} session={session} />
      <View style={styles.controls}>
        {session.cursor ? (
          <BrushButtons session={session} cursor={session.cursor} />
        ) : (
          <Text
            variant="caption"
            color="foregroundMuted"
            align="center"
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {HINTS[session.brush.mode]}
          </Text>
        )}
        <BrushPicker brush={session.brush} onChange={session.setBrush} />
        <Button
          label="Use original"
          icon="restore"
          variant="text"
          size="compact"
          onPress={() => revert.run()}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { marginRight: spacing.sm },
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
});
