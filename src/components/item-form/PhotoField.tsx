import type { ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { getPhotoErrorMessage } from '../../api/errorMessages';
import { useTheme } from '../../contexts/ThemeContext';
import type { ItemView } from '../../db/itemRepository';
import type { PhotoDraft } from '../../hooks/usePhotoDraft';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { Banner } from '../common/Banner';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { FramedItemPhoto } from '../items/FramedItemPhoto';
import { PhotoTools } from './PhotoTools';

interface Props {
  draft: PhotoDraft;
  /** Its photo is shown until the user changes it. Null for a new item. */
  item: ItemView | null;
}

const PREVIEW_WINDOW_SHARE = 0.24;

export function PhotoField({ draft, item }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const height = useWindowDimensions().height * PREVIEW_WINDOW_SHARE;
  const photo = draft.source ? draft.photo && { ...draft.photo, isBackgroundRemoved: false } : item;

  return (
    <View style={styles.field}>
      <View style={[styles.preview, { height }]}>
        {draft.error && <Icon name="image-broken-variant" size={48} color="onTile" />}
        {!photo && !draft.error && (
          <ActivityIndicator accessibilityLabel="Preparing the photo" color={colors.onTile} />
        )}
        {photo && <FramedItemPhoto photo={photo} size="canvas" accessibilityLabel="Item photo" />}
      </View>
      <PhotoTools draft={draft} itemId={item?.id} />
      {draft.error && (
        <Banner
          tone="danger"
          message={getPhotoErrorMessage(draft.error)}
          action={{ label: 'Retry', onPress: draft.retry }}
        />
      )}
      {!draft.error && !item && (
        <Text variant="caption" color="foregroundMuted" align="center">
          Tip: lay it flat on a plain, contrasting surface.
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs },
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.tile,
    overflow: 'hidden',
  },
}));
