import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { readEntityRow } from '../db/entityTables';
import { UNMARK_WORN_WARNING } from '../domain/calendar';

/**
 * The returned function plans an outfit for a date. Replacing a worn outfit removes that day's wear
 * records, so it asks first and resolves to false when the user declines.
 */
export function useAssignOutfit(): (date: string, outfitId: string) => Promise<boolean> {
  const account = useAccount();
  const { dialogs } = useServices();

  return async (date, outfitId) => {
    const assignment = { type: 'planEntry.assign', rowId: date, args: { outfitId } } as const;
    const wearDay = await readEntityRow(account.database.reader, 'wearDay', date);
    if (!wearDay || wearDay.outfitId === outfitId) {
      await account.mutate(assignment);
      return true;
    }

    const isConfirmed = await dialogs.confirm({
      title: 'Replace the worn outfit?',
      message: UNMARK_WORN_WARNING,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (isConfirmed)
      await account.mutate({ type: 'wearDay.delete', rowId: date, args: {} }, assignment);
    return isConfirmed;
  };
}
