import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import type { OutfitDetails } from '../../domain/outfitDraft';
import { FIELD_LIMITS } from '../../generated/vocabulary';
import type { DraftState } from '../../hooks/useDraftState';
import { useLibraryImport } from '../../hooks/useLibraryImport';
import { useSheet } from '../../hooks/useSheet';
import { GUTTER, sizes, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { InspirationGallery } from './InspirationGallery';
import { ShoppingLinkRow } from './ShoppingLinkRow';
import { ShoppingLinkSheet, type LinkFields } from './ShoppingLinkSheet';

interface Props {
  details: OutfitDetails;
  onChange: DraftState['editDetails'];
  onPermissionDenied: () => void;
}

const { inspirationImageCount: MAX_IMAGE_COUNT, shoppingLinkCount: MAX_LINK_COUNT } = FIELD_LIMITS;

function renderHeading(
  title: string,
  description: string,
  count: number,
  maxCount: number,
): ReactElement {
  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        <Text variant="detail" color="foregroundMuted">
          {count} of {maxCount}
        </Text>
      </View>
      <Text variant="detail" color="foregroundMuted">
        {description}
      </Text>
    </View>
  );
}

export function InspirationEditor({ details, onChange, onPermissionDenied }: Props): ReactElement {
  const { inspirationImages: images, shoppingLinks: links } = details;
  const account = useAccount();
  const linkSheet = useSheet();
  const libraryImport = useLibraryImport(onPermissionDenied);

  function addImages(photoKeys: string[]): void {
    onChange({
      inspirationImages: [
        ...images,
        ...photoKeys.map((photoKey) => ({ id: account.createId(), photoKey })),
      ],
    });
  }

  function updateLink(linkId: string, fields: LinkFields): void {
    onChange({
      shoppingLinks: links.map((link) => (link.id === linkId ? { ...link, ...fields } : link)),
    });
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.section}>
        {renderHeading(
          'Images',
          'Looks and moods that inspired this outfit.',
          images.length,
          MAX_IMAGE_COUNT,
        )}
        <InspirationGallery
          images={images}
          isAdding={libraryImport.isRunning}
          onAdd={
            images.length < MAX_IMAGE_COUNT
              ? () => libraryImport.run(MAX_IMAGE_COUNT - images.length, addImages)
              : undefined
          }
          onRemove={
            libraryImport.isRunning
              ? undefined
              : (imageId) =>
                  onChange({ inspirationImages: images.filter(({ id }) => id !== imageId) })
          }
        />
      </View>
      <View style={styles.section}>
        {renderHeading(
          'Shopping links',
          'Pieces that would complete the look.',
          links.length,
          MAX_LINK_COUNT,
        )}
        {links.map((link) => (
          <ShoppingLinkRow
            key={link.id}
            link={link}
            editing={{
              onChange: (fields) => updateLink(link.id, fields),
              onRemove: () => onChange({ shoppingLinks: links.filter(({ id }) => id !== link.id) }),
            }}
          />
        ))}
        {links.length < MAX_LINK_COUNT && (
          <Button
            label="Add a link"
            icon="link-variant-plus"
            variant="secondary"
            onPress={linkSheet.open}
          />
        )}
      </View>
      <ShoppingLinkSheet
        controller={linkSheet}
        onSubmit={(fields) =>
          onChange({ shoppingLinks: [...links, { id: account.createId(), ...fields }] })
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: spacing.xxl,
    padding: GUTTER,
  },
  section: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
});
