import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HomeLocationRow } from '../../components/account/HomeLocationRow';
import { MainCurrencyRow } from '../../components/account/MainCurrencyRow';
import { SettingsSection } from '../../components/account/SettingsSection';
import { SignOutButton } from '../../components/account/SignOutButton';
import { SubscriptionCard } from '../../components/account/SubscriptionCard';
import { TemperatureUnitRow } from '../../components/account/TemperatureUnitRow';
import { Button } from '../../components/common/Button';
import { FormScreen } from '../../components/common/FormScreen';
import { Icon } from '../../components/common/Icon';
import { Skeleton } from '../../components/common/Skeleton';
import { StackHeader } from '../../components/common/StackHeader';
import { ValueRow } from '../../components/common/ValueRow';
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
        <ValueRow label="Labels" onPress={() => navigation.navigate('Labels')} />
        <ValueRow
          label="Brand and material requests"
          onPress={() => navigation.navigate('CatalogRequests')}
        />
      </SettingsSection>
      <SettingsSection title="Account">
        <ValueRow label="E-mail" value={email} />
        <ValueRow
          label="Sync"
          value={syncSummary.title}
          accessory={needsAttention && <Icon name="alert-circle" size={18} color="danger" />}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <ValueRow label="Export your data" onPress={() => navigation.navigate('Export')} />
      </SettingsSection>
      <SettingsSection title="About">
        <ValueRow label="Credits" onPress={() => navigation.navigate('Credits')} />
        <ValueRow label="Terms of Use" onPress={() => openLegalPage('terms')} />
        <ValueRow
          label="Privacy Policy"
          onPress={() => openLegalPage('privacy')}
          hasDivider={false}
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
