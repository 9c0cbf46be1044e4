import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import { useAction } from '../../hooks/useAction';
import { ORIGINAL_PHOTO_OPTIONS, usePhotoEditing } from '../../hooks/usePhotoEditing';
import { useIsReadOnly } from '../../hooks/usePlan';
import type { SheetController } from '../../hooks/useSheet';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { ComparedPhoto } from './ComparedPhoto';

interface Props {
  controller: SheetController;
  item: ItemView;
}

export function BeforeAfterSheet({ controller, item }: Props): ReactElement {
  const { setOptions } = usePhotoEditing(item);
  const isReadOnly = useIsReadOnly('item', item.id);
  const changeOptions = useAction(setOptions);
  const revert = useAction(async () => {
    await setOptions(ORIGINAL_PHOTO_OPTIONS);
    controller.close();
  });

  return (
    <Sheet
      controller={controller}
      title="Before and after"
      footer={
        <Button
          label="Use original"
          icon="restore"
          variant="secondary"
          isDisabled={isReadOnly}
          onPress={() => revert.run()}
        />
      }
    >
      <View style={styles.photos}>
        <ComparedPhoto caption="Before" mediaKey={item.originalPhotoKey} />
        <ComparedPhoto
          caption="After"
          mediaKey={item.photoKey}
          isCutout={item.isBackgroundRemoved}
          isUpdating={item.processingState === 'processing'}
        />
      </View>
      {item.maskKey !== null && (
        <SwitchRow
          label="Remove background"
          icon="content-cut"
          value={item.isBackgroundRemoved}
          isDisabled={isReadOnly}
          onChange={(isBackgroundRemoved) => changeOptions.run({ isBackgroundRemoved })}
        />
      )}
      {item.hasEnhancement && (
        <SwitchRow
          label="Enhance"
          description="Light, color and sharpness"
          icon="auto-fix"
          value={item.isEnhanced}
          isDisabled={isReadOnly}
          onChange={(isEnhanced) => changeOptions.run({ isEnhanced })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
});
