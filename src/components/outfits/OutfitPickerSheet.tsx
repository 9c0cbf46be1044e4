import type { ReactElement } from 'react';

import type { OutfitView } from '../../db/outfitRepository';
import { formatCount } from '../../domain/text';
import { usePickerSelection, type PickerOptions } from '../../hooks/usePickerSelection';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Sheet } from '../common/Sheet';
import { Illustration } from '../illustrations/Illustration';
import { OutfitGrid } from './OutfitGrid';

interface Props extends PickerOptions {
  title: string;
  /** In the order to show them. */
  outfits: OutfitView[] | undefined;
  getCaption?: (outfit: OutfitView) => string | undefined;
  emptyTitle?: string;
  /** Starts the label of the confirm button. */
  confirmVerb?: string;
  /** Adds a "New outfit" button while there is nothing to pick. It runs after the sheet has closed. */
  onCreateOutfit?: () => void;
}

const MIN_CARD_WIDTH = 104;

export function OutfitPickerSheet({
  title,
  outfits,
  getCaption,
  emptyTitle = 'No outfits yet',
  confirmVerb = 'Add',
  onCreateOutfit,
  ...options
}: Props): ReactElement {
  const { controller } = options;
  const { selectedIds, toggle, confirm } = usePickerSelection(options);
  const isEmpty = outfits?.length === 0;

  const footer = selectedIds && !isEmpty && (
    <Button
      label={`${confirmVerb} ${selectedIds.length > 0 ? formatCount(selectedIds.length, 'outfit') : 'outfits'}`}
      isDisabled={selectedIds.length === 0}
      onPress={confirm}
    />
  );

  return (
    <Sheet controller={controller} title={title} layout="list" footer={footer}>
      {isEmpty ? (
        <EmptyState
          illustration={<Illustration variant="outfits" />}
          title={emptyTitle}
          action={
            onCreateOutfit && {
              label: 'New outfit',
              icon: 'plus',
              onPress: () => controller.closeThen(onCreateOutfit),
            }
          }
        />
      ) : (
        <OutfitGrid
          outfits={outfits}
          getCaption={getCaption}
          selectedOutfitIds={selectedIds}
          minCardWidth={MIN_CARD_WIDTH}
          onPress={toggle}
        />
      )}
    </Sheet>
  );
}
