import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { listItemsWithLabel, listLabels, type LabelCount } from '../db/labelRepository';
import { readEditability } from '../db/planRepository';
import { items } from '../db/schema';
import { replaceLabel } from '../domain/labels';
import { formatCount } from '../domain/text';
import { useLocalQuery } from './useLocalQuery';

export function useLabels(): LabelCount[] | undefined {
  return useLocalQuery({ key: ['labels'], tables: [items], read: listLabels });
}

/** Sorted by name. Empty until the first read ends. */
export function useLabelNames(): string[] {
  return (useLabels() ?? []).map(({ name }) => name);
}

/** Returns a function that renames, merges or, with null, deletes a label on every editable item. */
export function useReplaceLabel(): (label: string, replacement: string | null) => Promise<void> {
  const account = useAccount();
  const { clock } = useServices();
  const showToast = useShowToast();

  return async (label, replacement) => {
    const readOnlyCount = await account.edit(async ({ transaction, mutate }) => {
      const isEditable = await readEditability(transaction, 'item', clock.now());
      const labelledItems = await listItemsWithLabel(transaction, label);
      const editableItems = labelledItems.filter((item) => isEditable(item.id));
      for (const { id, labels } of editableItems) {
        await mutate({
          type: 'item.update',
          rowId: id,
          args: { labels: replaceLabel(labels, label, replacement) },
        });
      }
      return labelledItems.length - editableItems.length;
    });
    if (readOnlyCount > 0) {
      showToast({
        message: `“${label}” stays on ${formatCount(readOnlyCount, 'read-only item')}.`,
      });
    }
  };
}
