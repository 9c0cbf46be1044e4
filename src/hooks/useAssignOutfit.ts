import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { readEntityRow } from '../db/entityTables';
import type { Sql } from '../db/LocalDatabase';
import { readPlannedOutfits } from '../db/suggestionRepository';
import { UNMARK_WORN_WARNING } from '../domain/calendar';
import { formatCalendarDate } from '../domain/dates';
import type { ConfirmOptions } from '../services/Dialogs';
import type { Edit } from '../sync/Account';

interface Assignment {
  date: string;
  outfitId: string;
  /** The user can see what is planned for `date`, so only a worn outfit needs a confirmation. */
  isPlanVisible?: boolean;
  /** Creates the outfit `outfitId`, in the transaction that plans it. */
  createOutfit?: (edit: Edit) => Promise<unknown>;
}

const WORN_OUTFIT_PROMPT: ConfirmOptions = {
  title: 'Replace the worn outfit?',
  message: UNMARK_WORN_WARNING,
  confirmLabel: 'Replace',
  isDestructive: true,
};

async function isOtherOutfitWorn(sql: Sql, { date, outfitId }: Assignment): Promise<boolean> {
  const wearDay = await readEntityRow(sql, 'wearDay', date);
  return wearDay !== null && wearDay.outfitId !== outfitId;
}

/**
 * The returned function plans an outfit for a date. It asks once before it replaces another outfit.
 * When the user declines, it writes nothing and resolves to false.
 */
export function useAssignOutfit(): (assignment: Assignment) => Promise<boolean> {
  const account = useAccount();
  const { dialogs, locale } = useServices();

  async function confirmPlanChange({
    date,
    outfitId,
    isPlanVisible,
  }: Assignment): Promise<boolean> {
    if (isPlanVisible) return true;
    const plannedOutfit = (await readPlannedOutfits(account.database.reader, [date]))[date];
    if (!plannedOutfit || plannedOutfit.id === outfitId) return true;
    const dateText = formatCalendarDate(date, 'longWeekday', locale.languageTag);
    return dialogs.confirm({
      title: 'Replace the planned outfit?',
      message: `“${plannedOutfit.name}” is planned for ${dateText}.`,
      confirmLabel: 'Replace',
    });
  }

  return async (assignment) => {
    const { date, outfitId, createOutfit } = assignment;
    const replacesWornOutfit = await isOtherOutfitWorn(account.database.reader, assignment);
    const isConfirmed = replacesWornOutfit
      ? await dialogs.confirm(WORN_OUTFIT_PROMPT)
      : await confirmPlanChange(assignment);
    if (!isConfirmed) return false;

    await account.edit(async (edit) => {
      await createOutfit?.(edit);
      if (replacesWornOutfit) await edit.mutate({ type: 'wearDay.delete', rowId: date, args: {} });
      await edit.mutate({ type: 'planEntry.assign', rowId: date, args: { outfitId } });
    });
    return true;
  };
}
