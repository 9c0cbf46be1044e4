import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HomeLocationRow } from '../../components/account/HomeLocationRow';
import { MainCurrencyRow } from '../../components/account/MainCurrencyRow';
import { SettingsRow } from '../../components/account/SettingsRow';
import { SettingsSection } from '../../components/account/SettingsSection';
import { SignOutButton } from '../../components/account/SignOutButton';
import { SubscriptionCard } from '../../components/account/SubscriptionCard';
import { TemperatureUnitRow } from '../../components/account/TemperatureUnitRow';
import { Button } from '../../components/common/Button';
import { FormScreen } from '../../components/common/FormScreen';
import { Skeleton } from '../../components/common/Skeleton';
import { StackHeader } from '../../components/common/StackHeader';
import { useAccount } from '../../contexts/AccountContext';
import { useOpenLegalPage } from '../../hooks/useOpenLegalPage';
import { useSubscription } from '../../hooks/useSubscription';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import type { ScreenProps } from '../../navigation/routes';
import { radii } from '../../styles/layout';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { email } = useAccount().session.user;
  const subscription = useSubscription();
  const syncSummary = useSyncSummary();
  const openLegalPage = useOpenLegalPage();
  const needsAttention = syncSummary.state === 'rejected' || syncSummary.state === 'failed';

  return (
    <FormScreen header={<StackHeader title="Settings" />}>
      {subscription ? (
        <SubscriptionCard subscription={subscription} />
      ) : (
        <Skeleton style={styles.cardSkeleton} />
      )}
      <SettingsSection title="Preferences">
        <TemperatureUnitRow />
        <MainCurrencyRow />
        <HomeLocationRow />
      </SettingsSection>
      <SettingsSection title="Closet">
        <SettingsRow
          icon="tag-outline"
          label="Labels"
          onPress={() => navigation.navigate('Labels')}
        />
        <SettingsRow
          icon="text-box-plus-outline"
          label="Brand and material requests"
          onPress={() => navigation.navigate('CatalogRequests')}
        />
      </SettingsSection>
      <SettingsSection title="Account">
        <SettingsRow icon="email-outline" label="E-mail" value={email} />
        <SettingsRow
          icon="cloud-outline"
          label="Sync"
          value={syncSummary.title}
          needsAttention={needsAttention}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <SettingsRow
          icon="export-variant"
          label="Export your data"
          onPress={() => navigation.navigate('Export')}
        />
      </SettingsSection>
      <SettingsSection title="About">
        <SettingsRow
          icon="heart-outline"
          label="Credits"
          onPress={() => navigation.navigate('Credits')}
        />
        <SettingsRow
          icon="file-document-outline"
          label="Terms of Use"
          onPress={() => openLegalPage('terms')}
        />
        <SettingsRow
          icon="shield-lock-outline"
          label="Privacy Policy"
          onPress={() => openLegalPage('privacy')}
        />
      </SettingsSection>
      <SignOutButton />
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ cardSkeleton: { height: 220, borderRadius: radii.lg } });
