import type { Executor } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import type { RecommenderDependencies } from '../../recommender/closet.js';
import { loadCompatibilityModel } from '../../recommender/compatibility/model-file.js';
import { createGarment } from '../../recommender/garment.js';
import { planDays, type DayProposal } from '../../recommender/plan-days.js';
import { findSeedConflict, listPossibleForms } from '../../recommender/rules.js';
import { suggestOutfits } from '../../recommender/suggest-outfits.js';
import type { ClosetItem } from '../../recommender/types.js';
import { DAY_MS } from '../../units.js';
import { defineJobHandler, JobError } from '../ai-jobs/job-handler.js';
import type { Job } from '../ai-jobs/job.table.js';
import {
  listClosetItems,
  listPackingItemIds,
  listPreviousSuggestions,
  listSurroundingPlans,
  readWardrobe,
} from './suggestion.repository.js';
import { suggestRequestSchema, type SuggestRequest } from './suggestion.schemas.js';

/** Suggestions of this age still count as seen, so that asking again gives new ones. */
const PREVIOUS_SUGGESTION_MAX_AGE_MS = 3 * DAY_MS;

/** Returns null when `items` can form an outfit that contains `seedItemIds`. */
function findRequestError(
  items: readonly ClosetItem[],
  seedItemIds: readonly string[] = [],
): ApiError | null {
  const garments = items.map(createGarment);
  const seeds = garments.filter(({ id }) => seedItemIds.includes(id));
  const unknownId = seedItemIds.find((seedId) => !seeds.some(({ id }) => id === seedId));
  if (unknownId) return new ApiError('not_found', `seed item ${unknownId} does not exist`);

  const conflict = findSeedConflict(seeds);
  if (conflict) {
    const [first, second] = conflict.map(({ id, slot }) => `${id} (${slot})`);
    return new ApiError('seed_conflict', `seed items ${first} and ${second} exclude each other`);
  }
  if (listPossibleForms(garments, seeds).length > 0) return null;
  return new ApiError(
    'closet_incomplete',
    'an outfit with the seed items needs a top and a bottom, or a dress, and shoes',
  );
}

async function createProposals(
  executor: Executor,
  { userId, createdAt }: Job,
  request: SuggestRequest,
  dependencies: RecommenderDependencies,
): Promise<DayProposal[]> {
  const { goal, latitude, temperatureUnit, seedItemIds = [], collectionId } = request;
  const wardrobe = await readWardrobe(executor, userId);
  const requestError = findRequestError(wardrobe.items, seedItemIds);
  if (requestError) throw new JobError('closet_changed', requestError.message);
  const days = request.days.map((day) => ({ ...day, latitude }));

  if (goal === 'day') {
    const since = new Date(createdAt.getTime() - PREVIOUS_SUGGESTION_MAX_AGE_MS);
    const previousOutfits = await listPreviousSuggestions(executor, userId, since);
    const dayRequest = { day: days[0], temperatureUnit, seedItemIds, previousOutfits };
    return [{ date: days[0].date, options: suggestOutfits(wardrobe, dayRequest, dependencies) }];
  }

  const dates = days.map(({ date }) => date);
  const plans = await listSurroundingPlans(executor, userId, dates[0], dates[dates.length - 1]);
  const planRequest = {
    goal,
    days,
    temperatureUnit,
    // The phone decides which days are open, because it may have removed a plan since its last sync.
    plannedOutfits: plans.filter(({ date }) => !dates.includes(date)),
    packedItemIds: collectionId ? await listPackingItemIds(executor, userId, collectionId) : [],
  };
  return planDays(wardrobe, planRequest, dependencies);
}

export const suggestJob = defineJobHandler({
  inputSchema: suggestRequestSchema,

  async checkRequest({ transaction, userId }, { seedItemIds }) {
    const requestError = findRequestError(await listClosetItems(transaction, userId), seedItemIds);
    if (requestError) throw requestError;
  },

  async run({ job, input }, { database }) {
    // Reading the 1.5 MB model takes a small part of the job's time, so no process keeps it.
    const dependencies = { model: await loadCompatibilityModel(), getRandom: Math.random };
    const days = await createProposals(database, job, input, dependencies);
    return () => Promise.resolve({ type: 'suggestions', days });
  },
});
