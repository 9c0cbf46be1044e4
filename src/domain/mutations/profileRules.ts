import type { Profile } from '../entities';
import type { EntityRules } from './mutation';

export const PROFILE_ROW_ID = 'profile';

export const EMPTY_PROFILE: Profile = {
  tempUnit: null,
  mainCurrency: null,
  homeCity: null,
  homeLat: null,
  homeLon: null,
};

export const profileRules: EntityRules<'profile'> = {
  applyMutation: (profile, mutation) => ({ ...(profile ?? EMPTY_PROFILE), ...mutation.args }),
};
