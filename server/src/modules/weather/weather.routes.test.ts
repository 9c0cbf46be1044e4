import { describe, expect } from 'vitest';
import { FakeClock } from '../../../test/fake-clock.js';
import { it as baseIt } from '../../../test/fixtures.js';
import { LocalOpenMeteo } from '../../../test/local-open-meteo.js';
import type { TestUser } from '../../../test/test-user.js';
import { MINUTE_MS } from '../../units.js';
import { OpenMeteoProvider } from './open-meteo.js';
import { weatherCells } from './weather.table.js';

const GREENWICH_PATH = '/weather?lat=51.48&lon=0';
const NOON = '2027-01-10T11:00:00.000Z';

interface WeatherFixture {
  clock: FakeClock;
  openMeteo: LocalOpenMeteo;
  /** Starts another server on the same database and returns a user of it. */
  startClient: (timeoutMs?: number) => Promise<TestUser>;
  user: TestUser;
}

const it = baseIt.extend<{ weather: WeatherFixture }>({
  weather: async ({ startServer, testDatabase }, use) => {
    const clock = new FakeClock();
    clock.set(NOON);
    const openMeteo = new LocalOpenMeteo(clock);
    const url = await openMeteo.start();
    const startClient = async (timeoutMs = MINUTE_MS) => {
      const weatherProvider = new OpenMeteoProvider({ url, apiKey: 'key-1', timeoutMs });
      return (await startServer({ clock, weatherProvider })).createUser();
    };
    await use({ clock, openMeteo, startClient, user: await startClient() });
    openMeteo.stop();
    await testDatabase.database.delete(weatherCells);
  },
});

describe('GET /weather', () => {
  it('keeps longitude 0, temperature 0 and code 0', async ({ weather: { user } }) => {
    const { body } = await user.get(GREENWICH_PATH);

    expect(body.days[0]).toEqual({
      date: '2027-01-10',
      lat: 51.5,
      lon: 0,
      maxC: 0,
      minC: 0,
      code: 0,
      fetchedAt: NOON,
    });
  });

  it('forwards the key and only rounded coordinates', async ({ weather: { user, openMeteo } }) => {
    await user.get('/weather?lat=52.3731&lon=4.8926');

    expect(openMeteo.queries).toMatchObject([
      { latitude: '52.4', longitude: '4.9', apikey: 'key-1' },
    ]);
  });

  it('starts a new range of 14 days at local midnight', async ({ weather: { user, clock } }) => {
    clock.set('2027-01-10T22:30:00Z');
    await user.get(GREENWICH_PATH);
    clock.set('2027-01-10T23:30:00Z');
    const { body } = await user.get(GREENWICH_PATH);

    expect([body.days.length, body.days[0].date, body.days.at(-1).date]).toEqual([
      14,
      '2027-01-11',
      '2027-01-24',
    ]);
  });

  it('omits a day whose values are null', async ({ weather: { user, openMeteo } }) => {
    openMeteo.behavior = 'nullLastDay';

    expect((await user.get(GREENWICH_PATH)).body.days).toHaveLength(13);
  });

  it.for([
    [179, 1],
    [181, 2],
  ])(
    'after %d minutes has made %d provider requests',
    async ([minutes, requestCount], { weather: { user, clock, openMeteo } }) => {
      await user.get(GREENWICH_PATH);
      clock.advance(minutes * MINUTE_MS);
      await user.get(GREENWICH_PATH);

      expect(openMeteo.queries).toHaveLength(requestCount);
    },
  );

  it('makes one provider request for concurrent misses on two servers', async ({
    weather: { user, startClient, openMeteo },
  }) => {
    const users = [user, await startClient()];
    const responses = await Promise.all(
      Array.from({ length: 10 }, (_value, index) => users[index % 2].get(GREENWICH_PATH)),
    );

    expect(responses.map(({ body }) => body.days.length)).toEqual(Array(10).fill(14));
    expect(openMeteo.queries).toHaveLength(1);
  });

  it('returns the remaining stale days when the provider returns 429', async ({
    weather: { user, clock, openMeteo },
  }) => {
    await user.get(GREENWICH_PATH);
    clock.set('2027-01-11T11:00:00Z');
    openMeteo.behavior = 'rateLimited';
    const { body } = await user.get(GREENWICH_PATH);

    expect(body.days[0]).toMatchObject({ date: '2027-01-11', fetchedAt: NOON });
  });

  it('does not repeat a failed provider request at once', async ({
    weather: { user, openMeteo },
  }) => {
    openMeteo.behavior = 'rateLimited';
    await user.get(GREENWICH_PATH);
    await user.get(GREENWICH_PATH);

    expect(openMeteo.queries).toHaveLength(1);
  });

  it('returns 503 when the provider times out and nothing is cached', async ({
    weather: { startClient, openMeteo },
  }) => {
    openMeteo.behavior = 'hanging';
    const user = await startClient(50);

    expect((await user.get(GREENWICH_PATH)).body).toMatchObject({
      status: 503,
      code: 'service_unavailable',
    });
  });

  it.for(['lat=&lon=0', 'lat=91&lon=0', 'lat=NaN&lon=0', 'lon=0'])(
    'returns 400 for %s',
    async (query, { weather: { user } }) => {
      expect((await user.get(`/weather?${query}`)).status).toBe(400);
    },
  );
});
