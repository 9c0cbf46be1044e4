import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { Outfit } from '../../domain/entities';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { FadingPressable } from '../common/FadingPressable';
import { Icon } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { MediaImage } from '../common/MediaImage';
import { Text } from '../common/Text';
import { ImageViewer } from './ImageViewer';

interface Props {
  images: Outfit['inspirationImages'];
  /** Adds a tile that picks more images. */
  onAdd?: () => void;
  isAdding?: boolean;
  onRemove?: (imageId: string) => void;
}

export function InspirationGallery({
  images,
  onAdd,
  isAdding = false,
  onRemove,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  return (
    <View style={styles.grid}>
      {images.map((image, index) => (
        <View key={image.id} style={styles.cell}>
          <FadingPressable
            aria-label={`View inspiration image ${index + 1}`}
            onPress={() => setViewedIndex(index)}
          >
            <MediaImage
              mediaKey={image.photoKey}
              size="thumbnail"
              contentFit="cover"
              style={styles.tile}
            />
          </FadingPressable>
          {onRemove && (
            <FadingPressable
              aria-label={`Remove inspiration image ${index + 1}`}
              onPress={() => onRemove(image.id)}
              style={styles.removeButton}
            >
              <IconCircle name="close" size={24} color="onOverlay" fill="overlay" />
            </FadingPressable>
          )}
        </View>
      ))}
      {onAdd && (
        <View style={styles.cell}>
          <FadingPressable
            aria-label="Add images"
            aria-busy={isAdding}
            disabled={isAdding}
            onPress={onAdd}
            style={[styles.tile, styles.addTile]}
          >
            {isAdding ? (
              <ActivityIndicator color={colors.foreground} />
            ) : (
              <Icon name="image-plus" />
            )}
            <Text variant="caption" align="center" maxFontSizeMultiplier={fontScaleLimits.compact}>
              Add images
            </Text>
          </FadingPressable>
        </View>
      )}
      {viewedIndex !== null && (
        <ImageViewer
          photoKeys={images.map((image) => image.photoKey)}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: { aspectRatio: 4 / 5, borderRadius: radii.md, backgroundColor: colors.surface },
  addTile: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  removeButton: { position: 'absolute', top: 0, right: 0, padding: 10 },
}));
