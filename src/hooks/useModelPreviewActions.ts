import { StackActions, useNavigation } from '@react-navigation/native';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import type { ModelPreviewFields } from '../domain/outfitDraft';
import { useAction } from './useAction';
import { useDiscardGuard } from './useDiscardGuard';
import type { ModelPreview } from './useModelPreview';
import { usePlanGate } from './usePlanGate';

const SHARED_IMAGE_EDGE_PX = 1440;

export function useSharePreview(): (mediaKey: string) => void {
  const { media } = useAccount();
  const { photoProcessor, sharing } = useServices();

  return useAction(async (mediaKey: string) => {
    // Stored media has no file extension, from which iOS derives the type. An encoded copy has one.
    const uri = await media.getUri(mediaKey, 'full');
    const copy = await photoProcessor.encode(uri, SHARED_IMAGE_EDGE_PX);
    await sharing.shareFile({ uri: copy.uri, mimeType: 'image/jpeg', title: 'Model preview' });
  }).run;
}

/**
 * Returns a function that stores the finished preview on the outfit `outfitId`, or without one on
 * the editor's draft, and closes the screen. A running or unsaved preview has cost an AI job, so
 * leaving needs a confirmation.
 */
export function useSavePreview(
  { status, preview }: ModelPreview,
  outfitId: string | undefined,
): () => void {
  const account = useAccount();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const gate = usePlanGate();
  const { allowLeaving } = useDiscardGuard(status.name === 'working' || preview !== null);

  function returnToEditor(modelPreview: ModelPreviewFields): void {
    allowLeaving();
    navigation.dispatch(StackActions.popTo('OutfitEditor', { modelPreview }, { merge: true }));
    showToast({ message: 'Preview added. Save the outfit to keep it.' });
  }

  async function updateOutfit(rowId: string, args: ModelPreviewFields): Promise<void> {
    if (!(await gate.requireEditable('outfit', rowId))) return;
    await account.mutate({ type: 'outfit.update', rowId, args });
    allowLeaving();
    navigation.goBack();
    showToast({ message: 'Preview saved' });
  }

  const save = useAction(async () => {
    if (!preview) return;
    const fields = {
      modelPreviewKey: preview.result.mediaKey,
      modelPreviewItemIds: preview.itemIds,
    };
    if (outfitId === undefined) returnToEditor(fields);
    else await updateOutfit(outfitId, fields);
  });
  return () => save.run();
}
