import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { fitInside, type Size } from '../../domain/canvas/geometry';
import { useViewportStyle } from '../../hooks/useViewportStyle';
import { MediaImage } from '../common/MediaImage';
import { useImageZoom } from './useImageZoom';
import { ViewerControls } from './ViewerControls';

interface Props {
  photoKeys: string[];
  pageSize: Size;
  pageIndex: number;
  onChangePage: (index: number) => void;
  onClose: () => void;
}

/** Pages through photos. The list shows one page, so zooming the list zooms that photo. */
export function ImagePager({
  photoKeys,
  pageSize,
  pageIndex,
  onChangePage,
  onClose,
}: Props): ReactElement {
  const { width } = pageSize;
  const listRef = useRef<FlatList<string>>(null);
  const [initialIndex] = useState(pageIndex);
  const [aspectRatios, setAspectRatios] = useState<Partial<Record<number, number>>>({});
  const aspectRatio = aspectRatios[pageIndex];
  const zoom = useImageZoom({
    stage: pageSize,
    photo: aspectRatio ? fitInside(aspectRatio, pageSize) : pageSize,
  });
  const viewportStyle = useViewportStyle(zoom.viewport);

  function scrollToPage(index: number): void {
    zoom.resetZoom();
    listRef.current?.scrollToIndex({ index });
  }

  const renderPage = (photoKey: string, index: number): ReactElement => (
    <MediaImage
      mediaKey={photoKey}
      size="canvas"
      allowDownscaling={false}
      accessibilityLabel={`Image ${index + 1}`}
      onLoad={({ source }) =>
        setAspectRatios((ratios) => ({ ...ratios, [index]: source.width / source.height }))
      }
      style={pageSize}
    />
  );

  return (
    <>
      <GestureDetector gesture={zoom.gesture} touchAction={zoom.isZoomed ? 'none' : 'pan-x'}>
        <View collapsable={false} style={styles.stage}>
          <Animated.View style={[StyleSheet.absoluteFill, viewportStyle]}>
            <FlatList
              ref={listRef}
              horizontal
              pagingEnabled
              scrollEnabled={!zoom.isZoomed}
              showsHorizontalScrollIndicator={false}
              data={photoKeys}
              initialScrollIndex={initialIndex}
              getItemLayout={(_keys, index) => ({ index, length: width, offset: width * index })}
              onScroll={({ nativeEvent }) =>
                onChangePage(Math.round(nativeEvent.contentOffset.x / width))
              }
              renderItem={({ item, index }) => renderPage(item, index)}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <ViewerControls
        pageIndex={pageIndex}
        pageCount={photoKeys.length}
        isZoomed={zoom.isZoomed}
        onChangePage={scrollToPage}
        onToggleZoom={zoom.toggleZoom}
        onClose={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
