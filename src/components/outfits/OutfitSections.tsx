import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OutfitView } from '../../db/outfitRepository';
import { formatMissingPieces, formatOutfitContext } from '../../domain/outfitSummary';
import { formatCount } from '../../domain/text';
import { useCollections } from '../../hooks/useCollections';
import { useWornDates } from '../../hooks/useOutfits';
import { useIsReadOnly } from '../../hooks/usePlan';
import { useProfile } from '../../hooks/useProfile';
import { useSheet } from '../../hooks/useSheet';
import { spacing } from '../../styles/layout';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { InspirationGallery } from '../inspiration/InspirationGallery';
import { ShoppingLinkRow } from '../inspiration/ShoppingLinkRow';
import { ModelPreviewCard } from '../model-preview/ModelPreviewCard';
import { PaywallBanner } from '../paywall/PaywallBanner';
import { CollectionMembershipSheet } from './CollectionMembershipSheet';
import { OutfitHistory } from './OutfitHistory';
import { OutfitPieceList } from './OutfitPieceList';

interface Props {
  outfit: OutfitView;
  onEdit: () => void;
}

/** Everything on the outfit screen except its picture. */
export function OutfitSections({ outfit, onEdit }: Props): ReactElement {
  const navigation = useNavigation();
  const { tempUnit } = useProfile();
  const isReadOnly = useIsReadOnly('outfit', outfit.id);
  const collections = useCollections() ?? [];
  const collectionSheet = useSheet();
  const { missingPieceCount, inspirationImages, shoppingLinks } = outfit;
  const wearCount = useWornDates(outfit.id)?.length ?? 0;
  const itemIds = outfit.pieces.map(({ itemId }) => itemId);
  const context = formatOutfitContext(outfit, tempUnit);

  return (
    <View style={styles.sections}>
      <View>
        <Text role="heading" variant="heading">
          {outfit.name}
        </Text>
        <Text color="foregroundMuted">
          {wearCount > 0 ? `${context} · Worn ${formatCount(wearCount, 'time')}` : context}
        </Text>
      </View>
      {isReadOnly && (
        <PaywallBanner reason="readOnly" message="This outfit is read-only without Pleat Plus." />
      )}
      {missingPieceCount > 0 && (
        <Banner
          tone="accent"
          icon="alert-circle-outline"
          message={`${formatMissingPieces(missingPieceCount)}: ${missingPieceCount === 1 ? 'an item was' : 'items were'} deleted from your closet.`}
          action={{ label: 'Replace', onPress: onEdit }}
        />
      )}
      <View>
        <SectionHeader title={formatCount(outfit.items.length, 'piece')} />
        <OutfitPieceList outfit={outfit} />
      </View>
      <ModelPreviewCard
        outfit={outfit}
        itemIds={itemIds}
        onOpen={() => navigation.navigate('ModelPreview', { itemIds, outfitId: outfit.id })}
      />
      <View>
        <SectionHeader title="Collections" />
        <ChipRow layout="wrap">
          {collections
            .filter(({ outfitIds }) => outfitIds.includes(outfit.id))
            .map(({ id, name }) => (
              <Chip
                key={id}
                variant="action"
                label={name}
                onPress={() => navigation.navigate('Collection', { collectionId: id })}
              />
            ))}
          <Chip
            variant="action"
            icon="plus"
            label="Add to a collection"
            onPress={collectionSheet.open}
          />
        </ChipRow>
      </View>
      {inspirationImages.length + shoppingLinks.length > 0 && (
        <View style={styles.inspiration}>
          <SectionHeader title="Inspiration" />
          <InspirationGallery images={inspirationImages} />
          {shoppingLinks.map((link) => (
            <ShoppingLinkRow key={link.id} link={link} />
          ))}
        </View>
      )}
      <OutfitHistory outfitId={outfit.id} />
      <CollectionMembershipSheet
        controller={collectionSheet}
        outfitId={outfit.id}
        collections={collections}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  inspiration: { gap: spacing.sm },
});
