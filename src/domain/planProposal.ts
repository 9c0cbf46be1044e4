import { FIELD_LIMITS } from '../generated/vocabulary';
import { addCalendarDays } from './dates';
import type { Item } from './entities';
import type { DayProposal, Suggestion } from './suggestions';

/** The index of the chosen option by date. A date without an entry has its first option. */
export type OptionIndexes = Readonly<Record<string, number>>;

const WEEK_DAY_COUNT = 7;

/** From today on, and no more dates than one job accepts. */
export function listRemainingDates(startDate: string, endDate: string, today: string): string[] {
  const firstDate = startDate > today ? startDate : today;
  return Array.from({ length: FIELD_LIMITS.plannedDayCount }, (_, index) =>
    addCalendarDays(firstDate, index),
  ).filter((date) => date <= endDate);
}

export function listWeekDates(today: string): string[] {
  return listRemainingDates(today, addCalendarDays(today, WEEK_DAY_COUNT - 1), today);
}

export function getSelectedOption(
  proposal: DayProposal,
  optionIndexes: OptionIndexes,
): Suggestion | undefined {
  return proposal.options.at(optionIndexes[proposal.date] ?? 0);
}

/** The options of `proposal` whose top or dress is not chosen for the day before or after. */
export function listAllowedOptions(
  proposal: DayProposal,
  proposals: readonly DayProposal[],
  optionIndexes: OptionIndexes,
  items: readonly Pick<Item, 'id' | 'category'>[],
): Suggestion[] {
  const adjacentDates = [addCalendarDays(proposal.date, -1), addCalendarDays(proposal.date, 1)];
  const adjacentItemIds = proposals
    .filter(({ date }) => adjacentDates.includes(date))
    .flatMap((adjacent) => getSelectedOption(adjacent, optionIndexes)?.itemIds ?? []);
  const adjacentTops = items.filter(
    ({ id, category }) =>
      (category === 'top' || category === 'dress') && adjacentItemIds.includes(id),
  );
  return proposal.options.filter(
    ({ itemIds }) => !adjacentTops.some(({ id }) => itemIds.includes(id)),
  );
}
