import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface Props {
  pageIndex: number;
  pageCount: number;
  isZoomed: boolean;
  onChangePage: (index: number) => void;
  onToggleZoom: () => void;
  onClose: () => void;
}

/** The buttons that float over the image viewer. Each gesture has one. */
export function ViewerControls({
  pageIndex,
  pageCount,
  isZoomed,
  onChangePage,
  onToggleZoom,
  onClose,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const top = insets.top + spacing.sm;

  return (
    <>
      <View style={[styles.controls, { top, left: insets.left + spacing.sm }]}>
        <IconButton icon="close" label="Close" color="onOverlay" onPress={onClose} />
      </View>
      <View style={[styles.controls, { top, right: insets.right + spacing.sm }]}>
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          color="onOverlay"
          onPress={onToggleZoom}
        />
      </View>
      {pageCount > 1 && (
        <View style={[styles.controls, styles.pager, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            icon="chevron-left"
            label="Previous image"
            color="onOverlay"
            isDisabled={pageIndex === 0}
            onPress={() => onChangePage(pageIndex - 1)}
          />
          <Text variant="label" color="onOverlay" aria-live="polite">
            {pageIndex + 1} of {pageCount}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Next image"
            color="onOverlay"
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => onChangePage(pageIndex + 1)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { position: 'absolute', borderRadius: radii.full, backgroundColor: colors.overlay },
  pager: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.sm },
}));
