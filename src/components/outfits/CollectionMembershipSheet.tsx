import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import type { Collection } from '../../domain/entities';
import { useAction } from '../../hooks/useAction';
import type { SheetController } from '../../hooks/useSheet';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface Props {
  controller: SheetController;
  outfitId: string;
  collections: Collection[];
}

export function CollectionMembershipSheet({
  controller,
  outfitId,
  collections,
}: Props): ReactElement {
  const account = useAccount();
  const navigation = useNavigation();
  const setMembership = useAction((collectionId: string, isMember: boolean) =>
    account.mutate({
      type: isMember ? 'collection.addOutfit' : 'collection.removeOutfit',
      rowId: collectionId,
      args: { outfitId },
    }),
  );

  return (
    <Sheet
      controller={controller}
      title="Add to a collection"
      footer={<Button label="Done" onPress={controller.close} />}
    >
      {collections.length === 0 && (
        <Text color="foregroundMuted">
          Group outfits for a trip, a season or a capsule wardrobe.
        </Text>
      )}
      <ChipRow layout="wrap">
        {collections.map(({ id, name, outfitIds }) => {
          const isMember = outfitIds.includes(outfitId);
          return (
            <Chip
              key={id}
              variant="checkbox"
              label={name}
              isSelected={isMember}
              onPress={() => setMembership.run(id, !isMember)}
            />
          );
        })}
        <Chip
          variant="action"
          label="New collection"
          icon="plus"
          onPress={() =>
            controller.closeThen(() => navigation.navigate('CollectionForm', { outfitId }))
          }
        />
      </ChipRow>
    </Sheet>
  );
}
