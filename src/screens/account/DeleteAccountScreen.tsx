import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { InfoList, type InfoEntry } from '../../components/account/InfoList';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { FormScreen } from '../../components/common/FormScreen';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';

const DELETED_DATA: InfoEntry[] = [
  {
    icon: 'hanger',
    title: 'Your whole wardrobe',
    description: 'Items, outfits, collections and your calendar.',
  },
  {
    icon: 'image-multiple-outline',
    title: 'Every photo',
    description: 'Originals, cutouts and previews.',
  },
  {
    icon: 'cellphone-link',
    title: 'The copy on each device',
    description: 'This one at once, and the others when they next connect.',
  },
];

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { email } = useAccount().session.user;
  const { billing } = useServices();
  const { isRunning, error, requestDeletion } = useAccountDeletion();
  const openSubscriptionPage = useAction(() => billing.openSubscriptionPage());

  return (
    <FormScreen
      header={<StackHeader title="Delete account" />}
      footer={
        <>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            variant="destructive"
            label="Delete my account"
            isLoading={isRunning}
            onPress={requestDeletion}
          />
        </>
      }
    >
      <Text>
        This deletes the account <Text variant="bodyStrong">{email}</Text> for good, along with:
      </Text>
      <InfoList entries={DELETED_DATA} isDestructive />
      <Banner
        tone="accent"
        icon="credit-card-outline"
        message={`Deleting doesn't cancel a subscription. If you have Pleat Plus, ${billing.storeName} keeps billing you until you cancel there.`}
      />
      <Button
        variant="secondary"
        icon="open-in-new"
        label="Manage subscription"
        onPress={() => openSubscriptionPage.run()}
      />
      <Button
        variant="secondary"
        icon="export-variant"
        label="Export your data first"
        onPress={() => navigation.navigate('Export')}
      />
    </FormScreen>
  );
}
