import type { Executor } from '../../db/database.js';
import type { Change } from './sync.schemas.js';

export type Entity = Change['entity'];

export type RowByEntity = { [Each in Change as Each['entity']]: NonNullable<Each['row']> };

/** Returns the rows that exist, in the form that the app receives, by row id. */
export type RowLoader<Row> = (
  executor: Executor,
  userId: string,
  rowIds: string[],
) => Promise<Map<string, Row>>;
