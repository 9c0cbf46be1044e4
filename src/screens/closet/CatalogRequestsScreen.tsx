import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { CatalogStatusBadge } from '../../components/catalog/CatalogStatusBadge';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { Illustration } from '../../components/illustrations/Illustration';
import type { CatalogRequest } from '../../domain/entities';
import { useCatalog, useCatalogRequests } from '../../hooks/useCatalog';
import { useIsAwaitingFirstSync } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { GUTTER, sizes, spacing } from '../../styles/layout';

function describeRequest(
  { kind, name, status }: CatalogRequest,
  approvedName: string | undefined,
): string {
  const kindLabel = kind === 'brand' ? 'Brand' : 'Material';
  if (status === 'pending') return `${kindLabel} · Yours to use while we check it`;
  if (status === 'rejected') return `${kindLabel} · Not added for everyone, but still yours to use`;
  return approvedName && approvedName !== name
    ? `${kindLabel} · Listed as ${approvedName}`
    : `${kindLabel} · Listed for everyone`;
}

export function CatalogRequestsScreen({
  navigation,
}: ScreenProps<'CatalogRequests'>): ReactElement {
  const styles = useStyles();
  const requests = useCatalogRequests();
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  const { findOption } = useCatalog();

  return (
    <Screen>
      <StackHeader title="Your requests" />
      {requests?.length === 0 && !isAwaitingFirstSync ? (
        <EmptyState
          illustration={<Illustration variant="labels" />}
          title="No requests yet"
          message="If a brand or material is missing when you edit an item, request it there."
          action={{
            label: 'Go to your closet',
            onPress: () => navigation.popTo('Tabs', { screen: 'ClosetTab' }),
          }}
        />
      ) : (
        <FlatList
          data={requests}
          contentContainerStyle={styles.list}
          ListEmptyComponent={<Skeleton style={styles.skeleton} />}
          renderItem={({ item: request }) => (
            <View accessible style={styles.row}>
              <View style={styles.texts}>
                <Text variant="bodyStrong">{request.name}</Text>
                <Text variant="detail" color="foregroundMuted">
                  {describeRequest(request, findOption(request.id)?.name)}
                </Text>
              </View>
              <CatalogStatusBadge status={request.status} />
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: GUTTER,
  },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  skeleton: { height: sizes.control },
  texts: { flex: 1, gap: spacing.xxs },
}));
