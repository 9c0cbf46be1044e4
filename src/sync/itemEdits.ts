import type { ItemView } from '../db/itemRepository';
import { listUnappliedEntriesOfRows } from '../db/outboxRepository';
import type { Item, ItemFields } from '../domain/entities';
import type { DisplayedPhoto } from '../domain/itemPhoto';
import { isPhotoJobKind, type PhotoJobKind } from '../domain/photoJobs';
import type { Edit } from './Account';
import { retryEntry } from './rejectedEntries';

interface ItemPhotoEdit {
  itemId: string;
  photo: DisplayedPhoto;
  jobKinds: PhotoJobKind[];
}

interface NewItem extends ItemPhotoEdit {
  fields: ItemFields & Pick<Item, 'defaultFields' | 'createdAt'>;
}

function getOriginalPhotoFields(
  photo: DisplayedPhoto,
): Pick<Item, 'originalPhotoKey' | 'originalAspectRatio'> {
  return { originalPhotoKey: photo.photoKey, originalAspectRatio: photo.aspectRatio };
}

async function requestPhotoJobs(edit: Edit, { itemId, jobKinds }: ItemPhotoEdit): Promise<void> {
  for (const kind of jobKinds) await edit.requestAiJob({ kind, itemId });
}

export async function createItem(edit: Edit, item: NewItem): Promise<void> {
  await edit.mutate({
    type: 'item.create',
    rowId: item.itemId,
    args: { ...item.fields, ...getOriginalPhotoFields(item.photo) },
  });
  await requestPhotoJobs(edit, item);
}

export async function replaceItemPhoto(edit: Edit, photoEdit: ItemPhotoEdit): Promise<void> {
  await edit.mutate({
    type: 'item.replacePhoto',
    rowId: photoEdit.itemId,
    args: getOriginalPhotoFields(photoEdit.photo),
  });
  await requestPhotoJobs(edit, photoEdit);
}

/** Repeats whichever step of a failed item failed: the upload, an AI job or the server's processing. */
export async function retryItem(edit: Edit, item: ItemView): Promise<void> {
  const rejectedEntries = (await listUnappliedEntriesOfRows(edit.transaction, [item.id])).filter(
    ({ state, mutation }) =>
      state === 'rejected' &&
      (mutation.type === 'item.create' || mutation.type === 'item.replacePhoto'),
  );
  for (const entry of rejectedEntries) await retryEntry(edit.transaction, entry);
  if (rejectedEntries.length > 0) return;

  if (isPhotoJobKind(item.processingError)) {
    await edit.requestAiJob({ kind: item.processingError, itemId: item.id });
  } else {
    // The server processes an unchanged key again and resets nothing.
    const photo = { photoKey: item.originalPhotoKey, aspectRatio: item.originalAspectRatio };
    await replaceItemPhoto(edit, { itemId: item.id, photo, jobKinds: [] });
  }
}
