import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FIGURE_OPTIONS, TONE_LABELS } from '../../data/modelOptions';
import type { ItemView } from '../../db/itemRepository';
import type { ModelChoice } from '../../domain/modelPreview';
import type { Plan } from '../../domain/plan';
import { useModelPreview } from '../../hooks/useModelPreview';
import { useSavePreview, useSharePreview } from '../../hooks/useModelPreviewActions';
import { useSheet } from '../../hooks/useSheet';
import { useConnectionStatus } from '../../hooks/useSyncStatus';
import { GUTTER, sizes, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { StackHeader } from '../common/StackHeader';
import { Text } from '../common/Text';
import { RemainingJobCount } from '../paywall/RemainingJobCount';
import { ModelSheet } from './ModelSheet';
import { PreviewNotice, type PreviewBlocker } from './PreviewNotice';
import { PreviewStage } from './PreviewStage';

interface Props {
  items: ItemView[];
  plan: Plan;
  outfitId: string | undefined;
  choice: ModelChoice;
  onChangeChoice: (choice: ModelChoice) => void;
}

function findBlocker(plan: Plan, isOffline: boolean): PreviewBlocker | null {
  if (!plan.isSubscriber) return 'locked';
  if (plan.remainingJobCount === 0) return 'quota';
  return isOffline ? 'offline' : null;
}

export function ModelPreviewPage({
  items,
  plan,
  outfitId,
  choice,
  onChangeChoice,
}: Props): ReactElement {
  const itemIds = items.map(({ id }) => id);
  const modelPreview = useModelPreview(itemIds, choice);
  const { status, preview, generate } = modelPreview;
  const { isOffline } = useConnectionStatus();
  const blocker = findBlocker(plan, isOffline);
  const modelSheet = useSheet();
  const mediaKey = preview?.result.mediaKey ?? null;
  const choiceLabel = `${FIGURE_OPTIONS[choice.figure].label} · ${TONE_LABELS[choice.tone]}`;
  const sharePreview = useSharePreview();
  const savePreview = useSavePreview(modelPreview, outfitId);

  function renderFooter(): ReactElement {
    if (mediaKey !== null)
      return <Button label="Save to outfit" icon="check" onPress={savePreview} />;
    if (blocker === 'locked')
      return <Button label="Unlock with Pleat Plus" icon="lock-outline" onPress={generate} />;
    return (
      <Button
        label={status.name === 'failed' ? 'Retry' : 'Dress the model'}
        icon="creation"
        isDisabled={blocker !== null || status.name === 'working'}
        onPress={generate}
      />
    );
  }

  return (
    <Screen footer={renderFooter()}>
      <StackHeader title="Preview" leading="close">
        {mediaKey !== null && (
          <IconButton
            icon="share-variant-outline"
            label="Share the preview"
            onPress={() => sharePreview(mediaKey)}
          />
        )}
      </StackHeader>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={[styles.column, styles.options]}>
          <Chip
            variant="dropdown"
            icon="human"
            label={choiceLabel}
            accessibilityLabel={`Choose a model, ${choiceLabel}`}
            isDisabled={status.name === 'working'}
            onPress={modelSheet.open}
          />
          <RemainingJobCount />
        </View>
        <PreviewStage choice={choice} items={items} status={status} mediaKey={mediaKey} />
        <View style={styles.column}>
          <PreviewNotice modelPreview={modelPreview} blocker={blocker} isOffline={isOffline} />
          <Text variant="caption" color="foregroundMuted" align="center">
            A preview shows the look, not the size.
          </Text>
        </View>
      </ScrollView>
      <ModelSheet
        controller={modelSheet}
        choice={choice}
        onChange={onChangeChoice}
        onGenerateAgain={mediaKey !== null && blocker === null ? generate : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: GUTTER },
  column: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.formMaxWidth - 2 * GUTTER,
  },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
