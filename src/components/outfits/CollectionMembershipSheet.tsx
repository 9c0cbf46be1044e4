import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import type { Collection } from '../../domain/entities';
import { useAction } from '../../hooks/useAction';
import type { SheetController } from '../../hooks/useSheet';
import { Button } from '../common/Button';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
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
      <View>
        {collections.map(({ id, name, outfitIds }) => (
          <SwitchRow
            key={id}
            label={name}
            value={outfitIds.includes(outfitId)}
            onChange={(isMember) => setMembership.run(id, isMember)}
          />
        ))}
        <OptionRow
          label="New collection"
          icon="plus"
          onPress={() => controller.closeThen(() => navigation.navigate('CollectionForm'))}
        />
      </View>
    </Sheet>
  );
}
