import { describe, expect, it } from 'vitest';
import {
  createClosetItem,
  createDay,
  createRecommenderDependencies,
  createWardrobe,
} from '../../test/closet-items.js';
import { suggestOutfits, type SuggestionRequest } from './suggest-outfits.js';
import type { Suggestion, Wardrobe } from './types.js';

function getSuggestions(
  wardrobe: Wardrobe,
  request: Partial<SuggestionRequest> = {},
): Suggestion[] {
  return suggestOutfits(
    wardrobe,
    { day: createDay(22), temperatureUnit: 'C', seedItemIds: [], previousOutfits: [], ...request },
    // Without tie-breaking noise, equal scores resolve to the first item of the closet.
    { ...createRecommenderDependencies(), getRandom: () => 0 },
  );
}

const firstShirt = createClosetItem('tShirt', { id: 'first' });
const secondShirt = createClosetItem('tShirt', { id: 'second' });
const TWO_SHIRT_CLOSET = [firstShirt, secondShirt, 'jeans', 'sneakers'] as const;

describe('outfit rules', () => {
  it('includes exactly one bottom when shorts and jeans both suit the day', () => {
    const suggestions = getSuggestions(createWardrobe(['tShirt', 'shorts', 'jeans', 'sneakers']));
    expect(suggestions.map(({ itemIds }) => itemIds).sort()).toEqual([
      ['tShirt', 'jeans', 'sneakers'],
      ['tShirt', 'shorts', 'sneakers'],
    ]);
  });

  it('adds no top or bottom to a seed dress', () => {
    const wardrobe = createWardrobe(['tShirt', 'jeans', 'dress', 'sneakers']);
    expect(getSuggestions(wardrobe, { seedItemIds: ['dress'] })).toMatchObject([
      { itemIds: ['dress', 'sneakers'] },
    ]);
  });

  it('returns nothing for a seed top when the closet has no bottom', () => {
    const wardrobe = createWardrobe(['tShirt', 'dress', 'sneakers']);
    expect(getSuggestions(wardrobe, { seedItemIds: ['tShirt'] })).toEqual([]);
  });

  it('completes an outfit from items without a type, a color or a descriptive name', () => {
    const items = (['tShirt', 'jeans', 'sneakers'] as const).map((type) =>
      createClosetItem(type, { garmentType: null, colorNames: [] }),
    );
    expect(getSuggestions(createWardrobe(items))).toHaveLength(1);
  });

  it('infers the type from the name when garmentType is null', () => {
    const shorts = createClosetItem('shorts', { garmentType: null, name: 'Cargo shorts' });
    const wardrobe = createWardrobe(['sweater', shorts, 'jeans', 'boots']);
    const suggestions = getSuggestions(wardrobe, { day: createDay(5) });
    expect(suggestions.flatMap(({ itemIds }) => itemIds)).not.toContain('shorts');
  });

  it.each([
    [0, ['sweater', 'jeans', 'coat', 'boots', 'scarf']],
    [28, ['tShirt', 'jeans', 'sneakers', 'sunglasses']],
  ])('selects the layers and accessories for %i °C', (temperatureC, expectedItemIds) => {
    const wardrobe = createWardrobe([
      ...(['tShirt', 'sweater', 'jeans', 'sneakers', 'boots'] as const),
      ...(['coat', 'jacket', 'scarf', 'sunglasses'] as const),
    ]);
    const [best] = getSuggestions(wardrobe, { day: createDay(temperatureC) });
    expect(best.itemIds).toEqual(expectedItemIds);
  });
});

describe('ranking', () => {
  it('prefers the item that was not worn recently', () => {
    const wearDays = [{ date: '2027-05-09', itemIds: ['first'] }];
    const [best] = getSuggestions(createWardrobe(TWO_SHIRT_CLOSET, { wearDays }));
    expect(best.itemIds).toContain('second');
  });

  it('prefers a pairing from a saved outfit', () => {
    const savedOutfits = [['second', 'jeans']];
    const [best] = getSuggestions(createWardrobe(TWO_SHIRT_CLOSET, { savedOutfits }));
    expect(best.itemIds).toContain('second');
  });

  it('prefers a pairing that was worn', () => {
    const wearDays = [{ date: '2027-01-09', itemIds: ['second', 'jeans'] }];
    const [best] = getSuggestions(createWardrobe(TWO_SHIRT_CLOSET, { wearDays }));
    expect(best.itemIds).toContain('second');
  });

  it.each([
    [52, 'first'],
    [-34, 'second'],
  ])('prefers the season of the hemisphere at latitude %i', (latitude, expectedId) => {
    const wardrobe = createWardrobe([
      { ...firstShirt, seasons: ['spring'] },
      { ...secondShirt, seasons: ['autumn'] },
      'jeans',
      'sneakers',
    ]);
    const [best] = getSuggestions(wardrobe, { day: createDay(22, { latitude }) });
    expect(best.itemIds).toContain(expectedId);
  });

  it('ranks a neutral above a clashing color', () => {
    const wardrobe = createWardrobe([
      { ...firstShirt, colorNames: ['red'] },
      { ...secondShirt, colorNames: ['white'] },
      createClosetItem('skirt', { colorNames: ['green'] }),
      'sneakers',
    ]);
    expect(getSuggestions(wardrobe)[0].itemIds).toContain('second');
  });

  it('prefers the pair that the compatibility model rates higher', () => {
    const wardrobe = createWardrobe([
      { ...firstShirt, name: 'Valentino ruffled top' },
      { ...secondShirt, name: 'Nirvana band tee' },
      'jeans',
      createClosetItem('sneakers', { name: 'Converse Chuck Taylor' }),
    ]);
    expect(getSuggestions(wardrobe)[0].itemIds).toContain('second');
  });

  it('adds a layer for a cold morning on a mild day', () => {
    const wardrobe = createWardrobe(['sweater', 'jeans', 'boots', 'jacket']);
    const suggestions = getSuggestions(wardrobe, { day: createDay(21, { minC: 7 }) });
    expect(suggestions).toMatchObject([{ itemIds: ['sweater', 'jeans', 'jacket', 'boots'] }]);
  });

  it('prefers a raincoat to a jacket in the rain', () => {
    const wardrobe = createWardrobe(['sweater', 'jeans', 'boots', 'jacket', 'raincoat']);
    const [best] = getSuggestions(wardrobe, { day: createDay(12, { isRainy: true }) });
    expect(best.itemIds).toContain('raincoat');
  });

  it('repeats a previous outfit when the closet has no other', () => {
    const wardrobe = createWardrobe(['dress', 'sneakers']);
    expect(getSuggestions(wardrobe, { previousOutfits: [['dress', 'sneakers']] })).toHaveLength(1);
  });
});

describe('reasons', () => {
  const winterWardrobe = createWardrobe(['sweater', 'jeans', 'boots', 'coat']);

  it("cites the coat and the day's low", () => {
    const [best] = getSuggestions(winterWardrobe, { day: createDay(4, { minC: -2 }) });
    expect(best.reason).toContain('The black coat keeps you warm at −2°.');
  });

  it('calls an item by its name when the name describes it', () => {
    const coat = createClosetItem('coat', { name: 'Camel wool coat' });
    const wardrobe = createWardrobe(['sweater', 'jeans', 'boots', coat]);
    expect(getSuggestions(wardrobe, { day: createDay(0) })[0].reason).toContain(
      'The camel wool coat keeps you warm',
    );
  });

  it('converts temperatures to the requested unit', () => {
    const [best] = getSuggestions(winterWardrobe, { day: createDay(0), temperatureUnit: 'F' });
    expect(best.reason).toContain('32°');
  });

  it('reports missing outerwear on a cold day', () => {
    const [best] = getSuggestions(createWardrobe(TWO_SHIRT_CLOSET), { day: createDay(3) });
    expect(best.reason).toContain("You'll want a jacket or coat over this at 3°.");
  });

  it('reports a seed that does not suit the temperature', () => {
    const wardrobe = createWardrobe(['tShirt', 'shorts', 'sneakers', 'coat']);
    const [best] = getSuggestions(wardrobe, { day: createDay(30), seedItemIds: ['coat'] });
    expect(best.reason).toContain('The black coat is warm for 30°.');
  });

  it('reports a piece that does not suit the occasion', () => {
    const wardrobe = createWardrobe(['eveningDress', 'sneakers']);
    const [best] = getSuggestions(wardrobe, { day: createDay(22, { occasion: 'formal' }) });
    expect(best.reason).toContain('The black sneakers are a compromise for a formal event.');
  });

  it('cites the accent color', () => {
    const skirt = createClosetItem('skirt', { colorNames: ['red'] });
    const [best] = getSuggestions(createWardrobe(['tShirt', skirt, 'sneakers']));
    expect(best.reason).toContain('Black keeps the red skirt in focus.');
  });

  it('cites the time since an item was worn', () => {
    const wearDays = [{ date: '2027-04-10', itemIds: ['dress'] }];
    const [best] = getSuggestions(createWardrobe(['dress', 'sneakers'], { wearDays }));
    expect(best.reason).toContain("You haven't worn the black dress for 4 weeks.");
  });

  it('makes no claim about wear when the user has recorded none', () => {
    expect(getSuggestions(createWardrobe(['dress', 'sneakers']))[0].reason).not.toContain('worn');
  });
});
