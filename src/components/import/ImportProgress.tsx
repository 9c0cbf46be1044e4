import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { formatCount } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useImportQueue } from '../../hooks/useImportQueue';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { clearImportResult, retryFailedImports, type ImportQueue } from '../../sync/importQueue';
import { Banner } from '../common/Banner';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

interface Props {
  style?: StyleProp<ViewStyle>;
}

const NAMED_FAILURE_COUNT = 3;
const SUCCESS_DURATION_MS = 8000;

function formatFailures({ savedCount, failures }: ImportQueue): string {
  const names = failures.slice(0, NAMED_FAILURE_COUNT).map(({ entry }) => entry.fields.name);
  if (failures.length > NAMED_FAILURE_COUNT) names.push('…');
  return `${savedCount} added, ${failures.length} failed (${names.join(', ')}). ${failures[0].message}`;
}

function hasSucceeded({ pending, savedCount, failures }: ImportQueue): boolean {
  return savedCount > 0 && pending.length === 0 && failures.length === 0;
}

/** Runs the import and shows its progress and result. The Closet stays mounted behind every screen. */
export function ImportProgress({ style }: Props): ReactElement | null {
  const styles = useStyles();
  const account = useAccount();
  const queue = useImportQueue();
  const retry = useAction(() => retryFailedImports(account));
  const dismiss = useAction(() => clearImportResult(account));
  const isFocused = useIsFocused();
  const isSuccessVisible = isFocused && queue !== undefined && hasSucceeded(queue);

  const dismissSuccess = useEffectEvent(() => dismiss.run());
  useEffect(() => {
    if (!isSuccessVisible) return;
    const timer = setTimeout(() => dismissSuccess(), SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSuccessVisible]);

  if (!queue) return null;

  const finishedCount = queue.savedCount + queue.failures.length;
  const totalCount = finishedCount + queue.pending.length;
  if (queue.pending.length > 0) {
    return (
      <View style={[styles.progress, style]}>
        <Text variant="detail">
          Importing photo {finishedCount + 1} of {totalCount}
        </Text>
        <ProgressBar label="Import progress" value={finishedCount} max={totalCount} />
      </View>
    );
  }
  if (queue.failures.length > 0) {
    return (
      <Banner
        tone="danger"
        message={formatFailures(queue)}
        action={{ label: 'Retry', onPress: () => retry.run() }}
        onDismiss={() => dismiss.run()}
        style={style}
      />
    );
  }
  if (totalCount === 0) return null;
  return (
    <Banner
      icon="check-circle-outline"
      message={`${formatCount(totalCount, 'item')} added`}
      onDismiss={() => dismiss.run()}
      style={style}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
