import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CANVAS_ASPECT_RATIO } from '../../domain/canvas/geometry';
import { isPreviewOutdated } from '../../domain/modelPreview';
import type { ModelPreviewFields } from '../../domain/outfitDraft';
import { useSharePreview } from '../../hooks/useModelPreviewActions';
import { usePlan } from '../../hooks/usePlan';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { Badge } from '../common/Badge';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { FadingPressable } from '../common/FadingPressable';
import { MediaImage } from '../common/MediaImage';
import { OptionRow } from '../common/OptionRow';
import { Text } from '../common/Text';
import { ImageViewer } from '../inspiration/ImageViewer';

interface Props {
  outfit: ModelPreviewFields;
  /** The outfit's current pieces. */
  itemIds: string[];
  /** Opens the screen that makes a preview. */
  onOpen: () => void;
}

/** With less room than this at normal text size, the text moves below the picture. */
const MIN_DETAILS_WIDTH = 140;

/** An outfit's saved preview, or a row that opens Model Preview. */
export function ModelPreviewCard({ outfit, itemIds, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const plan = usePlan();
  const sharePreview = useSharePreview();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { modelPreviewKey } = outfit;

  if (modelPreviewKey === null) {
    return (
      <OptionRow
        icon="human"
        label="See it on a model"
        description="Your own pieces, worn by a mannequin."
        isLocked={plan?.isSubscriber === false}
        onPress={onOpen}
      />
    );
  }

  const isOutdated = isPreviewOutdated(outfit, itemIds);
  return (
    <View style={styles.card}>
      <FadingPressable
        aria-label={isOutdated ? 'View the model preview, out of date' : 'View the model preview'}
        onPress={() => setIsViewerOpen(true)}
        style={styles.pictureButton}
      >
        <MediaImage
          mediaKey={modelPreviewKey}
          size="canvas"
          contentFit="cover"
          style={styles.picture}
        />
        {isOutdated && <Badge icon="history" label="Out of date" style={styles.badge} />}
      </FadingPressable>
      <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
        <Text role="heading" variant="section">
          On the model
        </Text>
        <Text variant="detail" color="foregroundMuted">
          {isOutdated
            ? 'The pieces have changed since this preview was made.'
            : 'It shows the look, not the size.'}
        </Text>
        <ChipRow layout="wrap">
          <Chip
            variant="action"
            icon="creation"
            label={isOutdated ? 'Update' : 'Change'}
            onPress={onOpen}
          />
          <Chip
            variant="action"
            icon="share-variant-outline"
            label="Share"
            accessibilityLabel="Share the preview"
            onPress={() => sharePreview(modelPreviewKey)}
          />
        </ChipRow>
      </View>
      {isViewerOpen && (
        <ImageViewer
          photoKeys={[modelPreviewKey]}
          initialIndex={0}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  pictureButton: { width: '42%' },
  picture: {
    aspectRatio: CANVAS_ASPECT_RATIO,
    borderRadius: radii.md,
    backgroundColor: colors.tile,
  },
  badge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  details: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
}));
