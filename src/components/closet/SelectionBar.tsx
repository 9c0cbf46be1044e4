import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORY_LABELS } from '../../data/wardrobeLabels';
import { isJobQuotaExhausted } from '../../domain/plan';
import { CATEGORIES } from '../../generated/vocabulary';
import { usePlan } from '../../hooks/usePlan';
import { useRemoveBackgrounds } from '../../hooks/useRemoveBackgrounds';
import { useSelectionActions } from '../../hooks/useSelectionActions';
import { useSheet } from '../../hooks/useSheet';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { ActionBar } from '../common/ActionBar';
import { OptionSheet } from '../common/OptionSheet';
import { Sheet } from '../common/Sheet';
import { QuotaBanner } from '../paywall/QuotaBanner';
import { AddLabelForm } from './AddLabelForm';
import { SetSeasonsForm } from './SetSeasonsForm';

interface Props {
  selectedIds: string[];
  onDelete: (itemIds: string[]) => void;
  onFinish: () => void;
}

export function SelectionBar({ selectedIds, ...callbacks }: Props): ReactElement {
  const styles = useStyles();
  const plan = usePlan();
  const actions = useSelectionActions(selectedIds, callbacks);
  const removeBackgrounds = useRemoveBackgrounds(selectedIds, callbacks.onFinish);
  const categorySheet = useSheet();
  const labelSheet = useSheet();
  const seasonSheet = useSheet();
  const isDisabled = selectedIds.length === 0;
  const isQuotaExhausted = isJobQuotaExhausted(plan);

  return (
    <View style={styles.bar}>
      {isQuotaExhausted && <QuotaBanner />}
      <ActionBar
        actions={[
          {
            icon: 'tshirt-crew-outline',
            label: 'Outfit',
            accessibilityLabel: 'Make an outfit',
            isDisabled,
            onPress: actions.makeOutfit,
          },
          {
            icon: 'shape-outline',
            label: 'Category',
            accessibilityLabel: 'Set category',
            isDisabled,
            onPress: categorySheet.open,
          },
          {
            icon: 'tag-plus-outline',
            label: 'Label',
            accessibilityLabel: 'Add label',
            isDisabled,
            onPress: labelSheet.open,
          },
          {
            icon: 'sun-snowflake-variant',
            label: 'Season',
            accessibilityLabel: 'Set season',
            isDisabled,
            onPress: seasonSheet.open,
          },
          {
            icon: 'content-cut',
            label: 'Cut out',
            accessibilityLabel: 'Remove background',
            isDisabled: isDisabled || isQuotaExhausted,
            isLocked: plan?.isSubscriber === false,
            onPress: removeBackgrounds,
          },
          { icon: 'trash-can-outline', label: 'Delete', isDisabled, onPress: actions.deleteItems },
        ]}
      />
      <OptionSheet
        controller={categorySheet}
        title="Set category"
        options={CATEGORIES.map((category) => ({
          label: CATEGORY_LABELS[category].singular,
          onPress: () => actions.setCategory(category),
        }))}
      />
      <Sheet controller={labelSheet} title="Add label">
        <AddLabelForm onSubmit={(label) => labelSheet.closeThen(() => actions.addLabel(label))} />
      </Sheet>
      <Sheet controller={seasonSheet} title="Set season">
        <SetSeasonsForm
          onSubmit={(seasons) => seasonSheet.closeThen(() => actions.setSeasons(seasons))}
        />
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.accentSoft },
}));
