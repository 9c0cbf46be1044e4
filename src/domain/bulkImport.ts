import { CATEGORY_LABELS } from '../data/wardrobeLabels';
import { FIELD_LIMITS } from '../generated/vocabulary';
import type { Category, Item } from './entities';
import type { PhotoJobKind } from './photoJobs';

export const MAX_IMPORT_PHOTO_COUNT = 50;
/** The name length limit minus the numeric suffix of a shared name. */
export const SHARED_NAME_LENGTH = FIELD_LIMITS.nameLength - ` ${MAX_IMPORT_PHOTO_COUNT}`.length;

/** What the user has set for one photo or for all. A blank name and a null category are unset. */
export interface ImportValues {
  name: string;
  category: Category | null;
}

export interface ReviewedPhoto extends ImportValues {
  uri: string;
}

export type ImportFields = Pick<Item, 'name' | 'category' | 'defaultFields'>;

/** A queued photo with the fields of the item to create from it. */
export interface ImportEntry {
  itemId: string;
  /** The picker's temporary file. It is read only when the photo has no staged copy. */
  uri: string;
  fields: ImportFields & Pick<Item, 'currency'>;
  jobKinds: PhotoJobKind[];
}

/** Falls back from the photo's own values to the shared ones, and then to numbered defaults. */
export function resolveImportFields(
  photo: ImportValues,
  shared: ImportValues,
  index: number,
  closetItemCount: number,
): ImportFields {
  const category = photo.category ?? shared.category;
  const sharedName = shared.name.trim();
  const name = photo.name.trim() || (sharedName && `${sharedName} ${index + 1}`);
  const noun = category && category !== 'other' ? CATEGORY_LABELS[category].singular : 'Item';

  const defaultFields: Item['defaultFields'] = ['garmentType', 'colors'];
  if (!name) defaultFields.push('name');
  if (!category) defaultFields.push('category');
  return {
    name: name || `${noun} ${closetItemCount + index + 1}`,
    category: category ?? 'other',
    defaultFields,
  };
}

/** The jobs of the photo at `index`. Earlier photos use the remaining jobs first. */
export function allocateJobKinds(
  jobKinds: PhotoJobKind[],
  index: number,
  remainingJobCount: number,
): PhotoJobKind[] {
  return jobKinds.slice(0, Math.max(0, remainingJobCount - index * jobKinds.length));
}
