import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { ACTIVE_JOB_STATES } from '../../db/aiJobRepository';
import type { ItemView } from '../../db/itemRepository';
import { PHOTO_JOB_PAYWALL_REASONS, type PhotoJobKind } from '../../domain/photoJobs';
import { isJobQuotaExhausted } from '../../domain/plan';
import { useAction } from '../../hooks/useAction';
import { useAiJobsOfItem } from '../../hooks/useAiJob';
import { usePhotoEditing, type PhotoOptions } from '../../hooks/usePhotoEditing';
import { usePlan } from '../../hooks/usePlan';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useSheet } from '../../hooks/useSheet';
import { ActionBar, type BarAction } from '../common/ActionBar';
import { BeforeAfterSheet } from './BeforeAfterSheet';
import { PhotoNotice } from './PhotoNotice';

interface Props {
  item: ItemView;
}

export function ItemPhotoActions({ item }: Props): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const gate = usePlanGate();
  const plan = usePlan();
  const jobs = useAiJobsOfItem(item.id) ?? [];
  const editing = usePhotoEditing(item);
  const comparisonSheet = useSheet();
  const isQuotaExhausted = isJobQuotaExhausted(plan);
  const hasJobAction = !item.maskKey || !item.hasEnhancement;

  const startJob = useAction(async (kind: PhotoJobKind) => {
    if (await gate.requireAiJob(PHOTO_JOB_PAYWALL_REASONS[kind])) {
      await account.requestAiJob({ kind, itemId: item.id });
    }
  });
  const enableOptions = useAction(async (options: PhotoOptions) => {
    if (await gate.requireEditable('item', item.id)) await editing.setOptions(options);
  });
  const openRepair = useAction(async () => {
    if (await gate.requireEditable('item', item.id)) {
      navigation.navigate('CutoutRepair', { itemId: item.id });
    }
  });

  function getJobProps(kind: PhotoJobKind): Pick<BarAction, 'isLocked' | 'isDisabled' | 'onPress'> {
    return {
      isLocked: plan?.isSubscriber === false,
      isDisabled:
        isQuotaExhausted ||
        jobs.some(
          ({ request, state }) => request.kind === kind && ACTIVE_JOB_STATES.includes(state),
        ),
      onPress: () => startJob.run(kind),
    };
  }

  // A mask or an enhancement that exists is turned on again without another AI job.
  const actions: BarAction[] = [];
  if (item.isBackgroundRemoved) {
    actions.push({ icon: 'eraser', label: 'Fix cutout', onPress: () => openRepair.run() });
  } else {
    const onPress = (): void => enableOptions.run({ isBackgroundRemoved: true });
    const behavior = item.maskKey ? { onPress } : getJobProps('removeBg');
    actions.push({ icon: 'content-cut', label: 'Remove background', ...behavior });
  }
  if (!item.isEnhanced) {
    const onPress = (): void => enableOptions.run({ isEnhanced: true });
    const behavior = item.hasEnhancement ? { onPress } : getJobProps('enhance');
    actions.push({ icon: 'auto-fix', label: 'Enhance', ...behavior });
  }
  if (item.isBackgroundRemoved || item.isEnhanced) {
    actions.push({ icon: 'compare', label: 'Before and after', onPress: comparisonSheet.open });
  }

  return (
    <View>
      <ActionBar actions={actions} />
      <PhotoNotice
        item={item}
        latestJob={jobs.at(-1)}
        isBlockedByQuota={isQuotaExhausted && hasJobAction}
        onCheckCutout={() => openRepair.run()}
      />
      <BeforeAfterSheet controller={comparisonSheet} item={item} />
    </View>
  );
}
