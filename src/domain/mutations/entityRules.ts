import { planEntryRules, wearDayRules } from './calendarRules';
import { catalogRequestRules } from './catalogRequestRules';
import { collectionRules } from './collectionRules';
import { itemRules } from './itemRules';
import type { EntityName, EntityRules } from './mutation';
import { outfitRules } from './outfitRules';
import { profileRules } from './profileRules';

const RULES_BY_ENTITY: { [Entity in EntityName]: EntityRules<Entity> } = {
  profile: profileRules,
  item: itemRules,
  outfit: outfitRules,
  collection: collectionRules,
  planEntry: planEntryRules,
  wearDay: wearDayRules,
  catalogRequest: catalogRequestRules,
};

export function getEntityRules<Entity extends EntityName>(entity: Entity): EntityRules<Entity> {
  return RULES_BY_ENTITY[entity];
}
