import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { OutfitView } from '../../db/outfitRepository';
import { CANVAS_ASPECT_RATIO, fitInside } from '../../domain/canvas/geometry';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useOutfitActions } from '../../hooks/useOutfitActions';
import { useSheet } from '../../hooks/useSheet';
import { useToday } from '../../hooks/useToday';
import { GUTTER, radii, sizes, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { OptionSheet } from '../common/OptionSheet';
import { Screen } from '../common/Screen';
import { StackHeader } from '../common/StackHeader';
import { OutfitCapture } from './OutfitCapture';
import { OutfitImage } from './OutfitImage';
import { OutfitSections } from './OutfitSections';

interface Props {
  outfit: OutfitView;
}

const SHARED_IMAGE_WIDTH_PX = 1080;
/** The maximum size of the picture, as fractions of the window. */
const PICTURE_WINDOW_FRACTIONS = {
  phone: { width: 1, height: 0.56 },
  tablet: { width: 0.48, height: 0.76 },
};

export function OutfitPage({ outfit }: Props): ReactElement {
  const { sharing, datePicker: DatePicker } = useServices();
  const showToast = useShowToast();
  const today = useToday();
  const isTablet = useIsTablet();
  const window = useWindowDimensions();
  const actions = useOutfitActions(outfit);
  const menuSheet = useSheet();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [isSharing, setIsSharing] = useState(false);

  const fractions = PICTURE_WINDOW_FRACTIONS[isTablet ? 'tablet' : 'phone'];
  const pictureSize = fitInside(CANVAS_ASPECT_RATIO, {
    width: window.width * fractions.width - 2 * GUTTER,
    height: window.height * fractions.height,
  });
  const picture = (
    <OutfitImage
      outfit={outfit}
      size="full"
      style={[
        styles.picture,
        { width: pictureSize.width, alignSelf: isTablet ? 'flex-start' : 'center' },
      ]}
    />
  );

  function finishSharing(error: unknown): void {
    setIsSharing(false);
    if (error)
      showToast({
        message: "The image couldn't be shared.",
        action: { label: 'Retry', onPress: () => setIsSharing(true) },
      });
  }

  function planForDate(date: string): void {
    setIsPickingDate(false);
    actions.plan(date);
  }

  return (
    <View style={styles.fill}>
      {isSharing && (
        <OutfitCapture
          outfit={outfit}
          widthPx={SHARED_IMAGE_WIDTH_PX}
          onCapture={(uri) =>
            sharing.shareFile({ uri, mimeType: 'image/jpeg', title: outfit.name })
          }
          onFinish={finishSharing}
        />
      )}
      <Screen
        footer={
          <Button
            label="Plan for a day"
            icon="calendar-plus"
            onPress={() => setIsPickingDate(true)}
          />
        }
      >
        <StackHeader>
          <IconButton
            icon="share-variant-outline"
            label="Share as an image"
            isDisabled={isSharing}
            onPress={() => setIsSharing(true)}
          />
          <IconButton icon="pencil-outline" label="Edit outfit" onPress={() => actions.edit()} />
          <IconButton icon="dots-horizontal" label="More actions" onPress={menuSheet.open} />
        </StackHeader>
        <View style={[styles.fill, isTablet && styles.columns]}>
          {isTablet && picture}
          <ScrollView style={isTablet && styles.column} contentContainerStyle={styles.content}>
            {!isTablet && picture}
            <OutfitSections outfit={outfit} onEdit={() => actions.edit()} />
          </ScrollView>
        </View>
      </Screen>
      <OptionSheet
        controller={menuSheet}
        title={outfit.name}
        options={[
          { label: 'Duplicate', icon: 'content-copy', onPress: actions.duplicate },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: actions.remove,
          },
        ]}
      />
      {isPickingDate && (
        <DatePicker
          title="Plan for a day"
          initialDate={today}
          onSelect={planForDate}
          onCancel={() => setIsPickingDate(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.xl,
  },
  column: { flex: 1, maxWidth: sizes.formMaxWidth },
  content: { gap: spacing.lg, paddingHorizontal: GUTTER, paddingBottom: spacing.xl },
  picture: { borderRadius: radii.lg },
});
