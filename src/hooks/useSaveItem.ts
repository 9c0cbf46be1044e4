import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import type { ItemView } from '../db/itemRepository';
import { getChangedFields } from '../domain/changedFields';
import type { ItemFields } from '../domain/entities';
import { listDefaultFields } from '../domain/itemForm';
import type { DisplayedPhoto } from '../domain/itemPhoto';
import type { PhotoJobKind } from '../domain/photoJobs';
import { createItem, replaceItemPhoto } from '../sync/itemEdits';
import { usePlanGate } from './usePlanGate';

interface ItemSubmission {
  fields: ItemFields;
  /** Null keeps the photo of an existing item. */
  photo: DisplayedPhoto | null;
  jobKinds: PhotoJobKind[];
}

/**
 * The returned function saves on this device and resolves to the item's id, or to null when the plan
 * does not allow the save. `item` is the edited item as it was when the form opened.
 */
export function useSaveItem(
  item: ItemView | null,
): (submission: ItemSubmission) => Promise<string | null> {
  const account = useAccount();
  const { clock } = useServices();
  const gate = usePlanGate();

  async function saveNewItem({ fields, photo, jobKinds }: ItemSubmission): Promise<string | null> {
    if (!photo) throw new Error('photo must not be null for a new item');
    if (!(await gate.requireItemSlot())) return null;
    const itemId = account.createId();
    const newFields = {
      ...fields,
      defaultFields: listDefaultFields(fields),
      createdAt: clock.now().toISOString(),
    };
    await account.edit((edit) => createItem(edit, { itemId, fields: newFields, photo, jobKinds }));
    return itemId;
  }

  async function saveChanges(
    previous: ItemView,
    { fields, photo, jobKinds }: ItemSubmission,
  ): Promise<string | null> {
    if (!(await gate.requireEditable('item', previous.id))) return null;
    // Without a price, the form's currency is only a default and not a change by the user.
    const currency = fields.price === null ? previous.currency : fields.currency;
    const changedFields = getChangedFields<ItemFields>(previous, { ...fields, currency });
    await account.edit(async (edit) => {
      if (Object.keys(changedFields).length > 0)
        await edit.mutate({ type: 'item.update', rowId: previous.id, args: changedFields });
      if (photo) await replaceItemPhoto(edit, { itemId: previous.id, photo, jobKinds });
    });
    return previous.id;
  }

  return (submission) => (item ? saveChanges(item, submission) : saveNewItem(submission));
}
