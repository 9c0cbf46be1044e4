import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useSyncSummary } from '../../hooks/useSyncSummary';
import { Banner } from '../common/Banner';

interface Props {
  style?: StyleProp<ViewStyle>;
}

export function SyncBanner({ style }: Props): ReactElement | null {
  const navigation = useNavigation();
  const { state, title, message } = useSyncSummary();
  const openSyncStatus = (): void => navigation.navigate('SyncStatus');

  if (state === 'rejected') {
    return (
      <Banner
        tone="danger"
        message={title}
        action={{ label: 'Review', onPress: openSyncStatus }}
        style={style}
      />
    );
  }
  if (state !== 'offline' && state !== 'failed') return null;
  return (
    <Banner
      icon="cloud-off-outline"
      message={`${title}. ${message}`}
      action={{ label: 'Details', onPress: openSyncStatus }}
      style={style}
    />
  );
}
