import type { AiJob, AiJobRequest } from './entities';
import type { ModelPreviewFields } from './outfitDraft';

export type ModelChoice = Pick<Extract<AiJobRequest, { kind: 'modelPreview' }>, 'figure' | 'tone'>;
export type ModelPreviewResult = Extract<AiJob['result'], { type: 'modelPreview' }>;

/** A preview depends on which items an outfit has, and not on their positions on the canvas. */
export function isPreviewOutdated(
  { modelPreviewItemIds }: ModelPreviewFields,
  itemIds: readonly string[],
): boolean {
  return (
    modelPreviewItemIds.length !== itemIds.length ||
    itemIds.some((itemId) => !modelPreviewItemIds.includes(itemId))
  );
}
