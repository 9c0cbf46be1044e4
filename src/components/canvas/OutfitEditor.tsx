import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useShowToast } from '../../contexts/ToastContext';
import type { CanvasItem } from '../../domain/canvas/geometry';
import type { ModelPreviewFields, OutfitDestination, OutfitDraft } from '../../domain/outfitDraft';
import { createDefaultOutfitName } from '../../domain/outfitName';
import type { TemperatureUnit } from '../../domain/temperature';
import { useContextForm } from '../../hooks/useContextForm';
import { useDraftPersistence } from '../../hooks/useDraftPersistence';
import { useDraftState } from '../../hooks/useDraftState';
import { useIsTablet } from '../../hooks/useIsTablet';
import { usePieceEditing } from '../../hooks/usePieceEditing';
import { useSheet } from '../../hooks/useSheet';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { PermissionDenied } from '../common/PermissionDenied';
import { Screen } from '../common/Screen';
import { Sheet } from '../common/Sheet';
import { StackHeader } from '../common/StackHeader';
import { InspirationEditor } from '../inspiration/InspirationEditor';
import { CanvasActions } from './CanvasActions';
import { CanvasStage } from './CanvasStage';
import { ContextSheet } from './ContextSheet';
import { DragPreview } from './DragPreview';
import { EditorTabBar, type EditorTab } from './EditorTabBar';
import { ItemTray } from './ItemTray';
import { SwapSheet } from './SwapSheet';
import { useTrayDrag } from './useTrayDrag';

interface Props {
  initialDraft: OutfitDraft;
  initialItems: CanvasItem[];
  initialUnit: TemperatureUnit;
  /** The latest result of the Model Preview screen. */
  modelPreview: ModelPreviewFields | undefined;
  destination?: OutfitDestination;
}

export function OutfitEditor({
  initialDraft,
  initialItems,
  initialUnit,
  modelPreview,
  destination,
}: Props): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const window = useWindowDimensions();
  const isTrayBeside = useIsTablet() || window.width > window.height;
  const [tab, setTab] = useState<EditorTab>('canvas');
  // The form holds text in this unit, so a change of the setting must not reinterpret it.
  const [unit] = useState(initialUnit);
  const contextSheet = useSheet();
  const swapSheet = useSheet();
  const permissionSheet = useSheet();

  const state = useDraftState(initialDraft, initialItems);
  const { draft, items, editDetails } = state;
  const editing = usePieceEditing(state, swapSheet.open);
  const contextForm = useContextForm(draft.details, unit, editDetails);
  const { save, isSaving } = useDraftPersistence(state, destination);
  const { drag, canvasRef, draggedPiece } = useTrayDrag(editing.add);
  const itemIds = items.map((item) => item.id);

  useEffect(() => {
    if (modelPreview) editDetails(modelPreview);
  }, [modelPreview, editDetails]);

  function handleSave(): void {
    if (items.length === 0) showToast({ message: 'Add at least one piece to save this outfit.' });
    else void contextForm.handleSubmit(() => save(), contextSheet.open)();
  }

  return (
    <View style={styles.fill}>
      <Screen>
        <StackHeader title={draft.details.name || 'New outfit'} leading="close">
          <Button
            label="Save"
            size="compact"
            isLoading={isSaving}
            onPress={handleSave}
            style={styles.saveButton}
          />
        </StackHeader>
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          enabled={!contextSheet.isOpen && !swapSheet.isOpen}
          style={[styles.fill, isTrayBeside && styles.row]}
        >
          <View style={styles.fill}>
            <EditorTabBar tab={tab} history={state} onChange={setTab} />
            {tab === 'canvas' ? (
              <>
                <CanvasStage
                  editing={editing}
                  background={draft.canvas.background}
                  canvasRef={canvasRef}
                />
                <CanvasActions
                  state={state}
                  unit={unit}
                  onEditContext={contextSheet.open}
                  onArrange={editing.arrange}
                  onPreviewModel={() => navigation.navigate('ModelPreview', { itemIds })}
                  onPermissionDenied={permissionSheet.open}
                />
              </>
            ) : (
              <InspirationEditor
                details={draft.details}
                onChange={editDetails}
                onPermissionDenied={permissionSheet.open}
              />
            )}
          </View>
          {tab === 'canvas' && (
            <ItemTray
              isBesideCanvas={isTrayBeside}
              canvasItemIds={itemIds}
              drag={drag}
              onPressItem={editing.add}
            />
          )}
        </KeyboardAvoidingView>
      </Screen>
      {draggedPiece && <DragPreview {...draggedPiece} position={drag.position} />}

      <ContextSheet
        controller={contextSheet}
        form={contextForm}
        unit={unit}
        defaultName={createDefaultOutfitName(items)}
      />
      <SwapSheet controller={swapSheet} editing={editing} />
      <Sheet controller={permissionSheet} title="Add photos">
        <PermissionDenied permission="photos" />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  saveButton: { marginRight: spacing.sm },
});
