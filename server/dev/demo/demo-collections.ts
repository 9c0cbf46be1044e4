import { buildMutation, deriveRowId, type SeedMutation } from '../seed-mutations.js';
import type { DemoGarmentKey } from './demo-garments.js';
import type { DemoOutfitKey } from './demo-outfits.js';
import { addDays, formatCalendarDate } from './relative-dates.js';
import type { Collection } from '../../src/modules/collections/collection.schemas.js';

interface DemoCollection extends Pick<Collection, 'name' | 'type' | 'destination'> {
  /** Days from today. */
  dayRange: { start: number; end: number } | null;
  outfitKeys: DemoOutfitKey[];
  packedGarmentKeys: DemoGarmentKey[];
}

/** In order of creation. */
const DEMO_COLLECTIONS: DemoCollection[] = [
  {
    name: 'Summer favorites',
    type: 'season',
    destination: null,
    dayRange: null,
    outfitKeys: ['terraceLunch', 'beachDay', 'oldTown', 'birthdayDinner'],
    packedGarmentKeys: [],
  },
  {
    name: 'Office capsule',
    type: 'capsule',
    destination: null,
    dayRange: null,
    outfitKeys: ['mondayOffice', 'clientMeeting', 'winterOffice', 'bookshop'],
    packedGarmentKeys: [],
  },
  {
    name: 'Long weekend in Lisbon',
    type: 'trip',
    destination: { name: 'Lisbon', country: 'Portugal', lat: 38.72, lon: -9.14 },
    dayRange: { start: 5, end: 8 },
    outfitKeys: ['cityBreak', 'galleryOpening', 'oldTown', 'birthdayDinner'],
    packedGarmentKeys: ['bretonTop', 'blueJeans', 'whiteTee', 'pleatedSkirt', 'loafers'],
  },
];

export function buildCollectionMutations(
  now: Date,
  seededOutfitKeys: DemoOutfitKey[],
): SeedMutation[] {
  return DEMO_COLLECTIONS.flatMap(
    ({ dayRange, outfitKeys, packedGarmentKeys, ...fields }, index) => {
      const id = deriveRowId(fields.name);
      return [
        buildMutation('collection.create', id, {
          ...fields,
          startDate: dayRange && formatCalendarDate(addDays(now, dayRange.start)),
          endDate: dayRange && formatCalendarDate(addDays(now, dayRange.end)),
          createdAt: addDays(now, index - DEMO_COLLECTIONS.length).toISOString(),
        }),
        ...outfitKeys
          .filter((key) => seededOutfitKeys.includes(key))
          .map((key) => buildMutation('collection.addOutfit', id, { outfitId: deriveRowId(key) })),
        ...packedGarmentKeys.map((key) =>
          buildMutation('collection.setPacked', id, { itemId: deriveRowId(key), isPacked: true }),
        ),
      ];
    },
  );
}
