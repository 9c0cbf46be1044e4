import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { Modal, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { ImagePager } from './ImagePager';

interface Props {
  photoKeys: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows photos full screen, one per page. It opens when it is mounted. */
export function ImageViewer({ photoKeys, initialIndex, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(initialIndex);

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
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.viewer}>
        <StatusBar style="light" />
        <ImagePager
          // A rotation mounts it again, at the same page and without zoom.
          key={width}
          photoKeys={photoKeys}
          pageSize={{ width, height }}
          pageIndex={pageIndex}
          onChangePage={setPageIndex}
          onClose={onClose}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.overlay },
}));
