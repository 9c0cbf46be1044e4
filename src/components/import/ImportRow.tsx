import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_LABELS } from '../../data/wardrobeLabels';
import type { ImportFields, ReviewedPhoto } from '../../domain/bulkImport';
import { FIELD_LIMITS } from '../../generated/vocabulary';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { Badge } from '../common/Badge';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';

interface Props {
  photo: ReviewedPhoto;
  /** Counted from 1. */
  position: number;
  /** The values that the item receives. */
  fields: ImportFields;
  isOverLimit: boolean;
  onChangeName: (name: string) => void;
  onPressCategory: () => void;
  onRemove: () => void;
}

const THUMBNAIL_SIZE = 96;

export function ImportRow({
  photo,
  position,
  fields,
  isOverLimit,
  onChangeName,
  onPressCategory,
  onRemove,
}: Props): ReactElement {
  const styles = useStyles();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const categoryLabel = fields.defaultFields.includes('category')
    ? 'Category'
    : CATEGORY_LABELS[fields.category].singular;

  return (
    <View style={styles.row}>
      <View style={styles.thumbnail}>
        {isUnreadable ? (
          <Icon name="image-broken-variant" size={32} color="onTile" />
        ) : (
          <Image
            source={{ uri: photo.uri }}
            contentFit="cover"
            cachePolicy="none"
            accessibilityLabel={`Photo ${position}`}
            onError={() => setIsUnreadable(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isOverLimit && (
          <Badge label="No room" icon="lock-outline" iconColor="accent" style={styles.badge} />
        )}
      </View>
      <View style={styles.fields}>
        <TextField
          label={`Name of photo ${position}`}
          isLabelHidden
          placeholder={fields.name}
          maxLength={FIELD_LIMITS.nameLength}
          returnKeyType="done"
          value={photo.name}
          onChangeText={onChangeName}
        />
        <View style={styles.controls}>
          <View style={styles.category}>
            <Chip
              variant="dropdown"
              label={categoryLabel}
              accessibilityLabel={`${categoryLabel}, photo ${position}`}
              onPress={onPressCategory}
            />
          </View>
          <IconButton
            icon="trash-can-outline"
            iconSize={20}
            color="foregroundMuted"
            label={`Remove photo ${position}`}
            onPress={onRemove}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.md,
    backgroundColor: colors.tile,
    overflow: 'hidden',
  },
  badge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
  fields: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  category: { flexShrink: 1 },
}));
