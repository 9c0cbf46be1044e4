import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { IconButton } from '../common/IconButton';
import { MediaImage } from '../common/MediaImage';
import { Text } from '../common/Text';

interface Props {
  photoKeys: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows photos full screen, one per page. It opens when it is mounted. */
export function ImageViewer({ photoKeys, initialIndex, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<string>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  // The list mounts again at this page when the device rotates.
  const [startPage, setStartPage] = useState({ width, index: initialIndex });
  if (startPage.width !== width) setStartPage({ width, index: pageIndex });

  const scrollToPage = (index: number): void => listRef.current?.scrollToIndex({ index });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label="Image viewer"
      onRequestClose={onClose}
    >
      <View onAccessibilityEscape={onClose} style={styles.viewer}>
        <StatusBar style="light" />
        <FlatList
          key={width}
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photoKeys}
          initialScrollIndex={startPage.index}
          getItemLayout={(_photoKeys, index) => ({ index, length: width, offset: width * index })}
          onScroll={({ nativeEvent }) =>
            setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item: photoKey, index }) => (
            <MediaImage
              mediaKey={photoKey}
              size="canvas"
              accessibilityLabel={`Image ${index + 1}`}
              style={{ width, height }}
            />
          )}
        />
        <View
          style={[
            styles.controls,
            { top: insets.top + spacing.sm, left: insets.left + spacing.sm },
          ]}
        >
          <IconButton icon="close" label="Close" color="onOverlay" onPress={onClose} />
        </View>
        {photoKeys.length > 1 && (
          <View style={[styles.controls, styles.pager, { bottom: insets.bottom + spacing.lg }]}>
            <IconButton
              icon="chevron-left"
              label="Previous image"
              color="onOverlay"
              isDisabled={pageIndex === 0}
              onPress={() => scrollToPage(pageIndex - 1)}
            />
            <Text variant="label" color="onOverlay" aria-live="polite">
              {pageIndex + 1} of {photoKeys.length}
            </Text>
            <IconButton
              icon="chevron-right"
              label="Next image"
              color="onOverlay"
              isDisabled={pageIndex === photoKeys.length - 1}
              onPress={() => scrollToPage(pageIndex + 1)}
            />
          </View>
        )}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.overlay },
  controls: { position: 'absolute', borderRadius: radii.full, backgroundColor: colors.overlay },
  pager: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.sm },
}));
