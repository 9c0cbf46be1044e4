import type { MutationHandlers } from '../sync/mutation-handler.js';
import { profiles } from './user.table.js';

export const profileMutationHandlers: MutationHandlers<'profile'> = {
  async 'profile.update'({ transaction, userId }, { args }) {
    const values = { userId, ...args };
    await transaction
      .insert(profiles)
      .values(values)
      .onConflictDoUpdate({ target: profiles.userId, set: values });
  },
};
