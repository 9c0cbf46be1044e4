import { useAccount } from '../contexts/AccountContext';
import type { Profile } from '../domain/entities';
import { PROFILE_ROW_ID } from '../domain/mutations/profileRules';
import { useAction } from './useAction';

export function useUpdateProfile(): (fields: Partial<Profile>) => void {
  const account = useAccount();
  const update = useAction((fields: Partial<Profile>) =>
    account.mutate({ type: 'profile.update', rowId: PROFILE_ROW_ID, args: fields }),
  );
  return update.run;
}
