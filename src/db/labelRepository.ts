import { asc, count, sql as fragment } from 'drizzle-orm';

import type { Item } from '../domain/entities';
import type { Sql } from './LocalDatabase';
import { items } from './schema';

export interface LabelCount {
  name: string;
  itemCount: number;
}

const LABELS_OF_ITEM = fragment`json_each(${items.labels}) as label`;
const LABEL_NAME = fragment<string>`label.value`;

/** Sorted by name. */
export function listLabels(sql: Sql): Promise<LabelCount[]> {
  return sql
    .select({ name: LABEL_NAME, itemCount: count() })
    .from(items)
    .crossJoin(LABELS_OF_ITEM)
    .groupBy(LABEL_NAME)
    .orderBy(asc(fragment`${LABEL_NAME} collate nocase`));
}

export function listItemsWithLabel(
  sql: Sql,
  label: string,
): Promise<Pick<Item, 'id' | 'labels'>[]> {
  return sql
    .select({ id: items.id, labels: items.labels })
    .from(items)
    .where(fragment`exists (select 1 from ${LABELS_OF_ITEM} where ${LABEL_NAME} = ${label})`);
}
