import { stringify } from 'csv-stringify/sync';
import type { Item } from '../items/item.schemas.js';

/** An item with its references resolved, so that the export is readable without the server. */
export interface ExportedItem extends Item {
  brand: string | null;
  materials: string[];
  wearCount: number;
  photoPath: string | null;
}

const COLUMNS: { key: keyof ExportedItem; header: string }[] = [
  { key: 'name', header: 'Name' },
  { key: 'category', header: 'Category' },
  { key: 'garmentType', header: 'Type' },
  { key: 'colorNames', header: 'Colors' },
  { key: 'seasons', header: 'Seasons' },
  { key: 'brand', header: 'Brand' },
  { key: 'materials', header: 'Materials' },
  { key: 'labels', header: 'Labels' },
  { key: 'price', header: 'Price' },
  { key: 'currency', header: 'Currency' },
  { key: 'purchaseDate', header: 'Purchase date' },
  { key: 'wearCount', header: 'Times worn' },
  { key: 'createdAt', header: 'Added' },
  { key: 'photoPath', header: 'Photo' },
  { key: 'id', header: 'Id' },
];

export function formatItemsCsv(items: Partial<ExportedItem>[]): string {
  return stringify(items, {
    columns: COLUMNS,
    header: true,
    // Without the byte order mark, Excel does not read the file as UTF-8.
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: { object: (values) => Object.values(values).join(', ') },
  });
}
