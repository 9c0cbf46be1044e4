import { describe, expect, it } from 'vitest';
import { searchCities } from './gazetteer.js';

describe('searchCities', () => {
  it.each([
    ['sao paulo', 'São Paulo', 'Brazil'],
    ['LODZ', 'Łódź', 'Poland'],
    ['tromso', 'Tromsø', 'Norway'],
    ['  Lisb', 'Lisbon', 'Portugal'],
    ['saint louis, us', 'St. Louis', 'MO, United States'],
    ['new york', 'New York City', 'NY, United States'],
    ['Paris', 'Paris', 'France'],
    ['Paris, TX', 'Paris', 'TX, United States'],
    ['London, canada', 'London', 'Canada'],
  ])('for "%s" returns %s (%s) first', async (query, name, country) => {
    expect((await searchCities(query))[0]).toMatchObject({ name, country });
  });

  it('returns latitude and longitude in that order', async () => {
    const [city] = await searchCities('Lisbon');
    expect([Math.round(city.lat), Math.round(city.lon)]).toEqual([39, -9]);
  });

  it('returns nothing for punctuation alone', async () => {
    expect(await searchCities('%')).toEqual([]);
  });
});
