import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import type { CalendarDay } from '../db/calendarRepository';
import type { OutfitView } from '../db/outfitRepository';
import { UNMARK_WORN_WARNING } from '../domain/calendar';
import { useAction } from './useAction';

interface DayActions {
  markWorn(date: string, outfit: OutfitView): void;
  unmarkWorn(date: string): void;
  removeOutfit(day: CalendarDay): void;
}

export function useDayActions(): DayActions {
  const account = useAccount();
  const { dialogs, haptics } = useServices();

  const markWorn = useAction(async (date: string, outfit: OutfitView) => {
    const args = { outfitId: outfit.id, itemIds: outfit.items.map((item) => item.id) };
    await account.mutate({ type: 'wearDay.mark', rowId: date, args });
    haptics.play('success');
  });

  const unmarkWorn = useAction((date: string) =>
    account.mutate({ type: 'wearDay.delete', rowId: date, args: {} }),
  );

  const removeOutfit = useAction(async ({ date, isOutfitWorn }: CalendarDay) => {
    const removal = { type: 'planEntry.delete', rowId: date, args: {} } as const;
    if (!isOutfitWorn) return account.mutate(removal);

    const isConfirmed = await dialogs.confirm({
      title: 'Remove the worn outfit?',
      message: UNMARK_WORN_WARNING,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed)
      await account.mutate({ type: 'wearDay.delete', rowId: date, args: {} }, removal);
  });

  return { markWorn: markWorn.run, unmarkWorn: unmarkWorn.run, removeOutfit: removeOutfit.run };
}
