import type { components } from '../../generated/api';

export type Mutation = components['schemas']['Mutation'];
export type MutationResult = components['schemas']['MutationResult'];
export type Change = components['schemas']['Change'];
export type EntityName = Change['entity'];

type WithoutId<Variant> = Variant extends unknown ? Omit<Variant, 'id'> : never;

/** A mutation as a screen describes it. The outbox assigns the id. */
export type MutationInput = WithoutId<Mutation>;

export type EntityRows = {
  [Entity in EntityName]: NonNullable<Extract<Change, { entity: Entity }>['row']>;
};

export type EntityMutations = {
  [Entity in EntityName]: Extract<Mutation, { type: `${Entity}.${string}` }>;
};

/** What the sync engine needs to know about one entity. */
export interface EntityRules<Entity extends EntityName> {
  /** Predicts the server's result. A null row does not exist. */
  applyMutation(
    row: EntityRows[Entity] | null,
    mutation: EntityMutations[Entity],
  ): EntityRows[Entity] | null;
  /** The ids of the rows that must exist on the server before this one. */
  getReferencedIds?(row: EntityRows[Entity]): string[];
  /** The media that must exist on the server before this row. */
  getMediaKeys?(row: EntityRows[Entity]): string[];
  /** The media that every device downloads, so that the row displays offline. */
  getDisplayedMediaKeys?(row: EntityRows[Entity]): string[];
}

export function getEntityName(mutation: Mutation): EntityName {
  // Every mutation type has the form `<entity>.<action>`.
  return mutation.type.split('.')[0] as EntityName;
}

export function isCreateMutation(mutation: Mutation): boolean {
  return mutation.type.endsWith('.create');
}

export function isDeleteMutation(mutation: Mutation): boolean {
  return mutation.type.endsWith('.delete');
}
