import type { ReactElement } from 'react';

import { OCCASION_LABELS } from '../../data/wardrobeLabels';
import { formatOutfitContext } from '../../domain/outfitSummary';
import type { TemperatureUnit } from '../../domain/temperature';
import type { DraftState } from '../../hooks/useDraftState';
import { useLibraryImport } from '../../hooks/useLibraryImport';
import { usePlan } from '../../hooks/usePlan';
import { useSheet } from '../../hooks/useSheet';
import { ActionBar } from '../common/ActionBar';
import { BackgroundSheet } from './BackgroundSheet';

interface Props {
  state: DraftState;
  unit: TemperatureUnit;
  onEditContext: () => void;
  onArrange: () => void;
  onPreviewModel: () => void;
  onPermissionDenied: () => void;
}

export function CanvasActions({
  state,
  unit,
  onEditContext,
  onArrange,
  onPreviewModel,
  onPermissionDenied,
}: Props): ReactElement {
  const { draft, items, setBackground } = state;
  const plan = usePlan();
  const backgroundSheet = useSheet();
  const libraryImport = useLibraryImport(onPermissionDenied);
  const context = formatOutfitContext(draft.details, unit);
  const hasContext = draft.base !== null || context !== OCCASION_LABELS.casual;
  const isEmpty = items.length === 0;

  return (
    <>
      <ActionBar
        actions={[
          {
            icon: 'palette-outline',
            label: 'Background',
            isDisabled: libraryImport.isRunning,
            onPress: backgroundSheet.open,
          },
          {
            icon: 'thermometer',
            label: hasContext ? context : 'Details',
            accessibilityLabel: `Outfit details, ${context}`,
            onPress: onEditContext,
          },
          {
            icon: 'view-dashboard-outline',
            label: 'Arrange',
            isDisabled: isEmpty,
            onPress: onArrange,
          },
          {
            icon: 'human-female',
            label: 'Model',
            isDisabled: isEmpty,
            isLocked: plan?.isSubscriber === false,
            onPress: onPreviewModel,
          },
        ]}
      />
      <BackgroundSheet
        controller={backgroundSheet}
        canvas={draft.canvas}
        items={items}
        onChange={setBackground}
        onPickPhoto={() =>
          libraryImport.run(1, ([photoKey]) => setBackground({ type: 'image', value: photoKey }))
        }
      />
    </>
  );
}
