import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { findButton, pressButton, pressByRole } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import { buildCollection, buildOutfit } from '../../../test/factories';
import { FakeApi } from '../../../test/fakes/FakeApi';
import { renderScreen } from '../../../test/renderScreen';
import type { AccountData } from '../../../test/testAccount';
import { buildWeatherDays } from '../../../test/weather';
import { storeForecast } from '../../db/forecastRepository';
import type { WeatherDay } from '../../domain/entities';

const TODAY = '2027-03-10';
const AMSTERDAM = { homeCity: 'Amsterdam', homeLat: 52.37, homeLon: 4.9 };
const LISBON = { name: 'Lisbon', country: 'Portugal', lat: 38.7, lon: -9.1 };
const BANNER_TEXT = /^Set a location/;
const coatOutfit = buildOutfit({ name: 'Coat', tempMinC: 5, tempMaxC: 14 });
const beachOutfit = buildOutfit({
  name: 'Beach',
  tempMinC: 24,
  tempMaxC: 35,
  createdAt: '2027-02-01T12:00:00.000Z',
});

/** Lisbon is clear at 15 to 21 °C. `homeDay` applies to every other location. */
function createWeatherApi(homeDay: Partial<WeatherDay> = {}) {
  return new FakeApi().handle('GET /weather', ({ query }) => ({
    days: buildWeatherDays(
      TODAY,
      14,
      Number(query.lat) === LISBON.lat ? { minC: 15, maxC: 21, code: 0 } : homeDay,
    ),
  }));
}

async function renderCalendar(data: AccountData = {}, api = createWeatherApi()) {
  const services = createTestServices({ fetch: api.fetch });
  const { account } = await renderScreen('Calendar', {
    services,
    data: { profile: AMSTERDAM, ...data },
  });
  return { account, services, api };
}

const findChips = () => screen.findAllByTestId('weather-chip');

describe('forecast', () => {
  it('shows 14 chips with the attribution, and no marker while fresh', async () => {
    await renderCalendar();

    expect(await findChips()).toHaveLength(14);
    expect(screen.getByText('Weather data by Open-Meteo.com')).toBeOnTheScreen();
    expect(screen.queryByText(/^updated/)).toBeNull();
  });

  it('shows longitude 0, temperature 0 and weather code 0', async () => {
    const profile = { homeCity: 'Greenwich', homeLat: 51.48, homeLon: 0 };
    await renderCalendar({ profile }, createWeatherApi({ minC: -0.3, maxC: 0, code: 0 }));

    const cell = await findButton(/11 March, 0°\/0°, clear$/);
    expect(within(cell).getByText('0/0')).toBeOnTheScreen();
  });

  it("converts to the user's unit", async () => {
    await renderCalendar({ profile: { ...AMSTERDAM, tempUnit: 'F' } });

    expect(await screen.findAllByText('54/46')).toHaveLength(14);
  });

  it("uses the destination's weather on the days of a trip only", async () => {
    const dates = { startDate: '2027-03-12', endDate: '2027-03-13' };
    await renderCalendar({ collections: [buildCollection({ ...dates, destination: LISBON })] });

    await findButton(/12 March, 21°\/15°, clear, Lisbon$/);
    expect(screen.getAllByText('21/15')).toHaveLength(2);
  });

  it('marks a stored forecast that cannot be refreshed', async () => {
    const { account } = await renderCalendar({}, new FakeApi());
    const forecast = { locationKey: '52.4,4.9', days: buildWeatherDays(TODAY, 14) };

    await act(() => account.database.write((sql) => storeForecast(sql, forecast)));

    expect(await screen.findByText('updated 11:30')).toBeOnTheScreen();
    expect(await findChips()).toHaveLength(14);
  });

  it('adds the date to the marker of a forecast from an earlier day', async () => {
    const fetchedAt = new Date(2027, 2, 9, 8, 5).toISOString();
    await renderCalendar({}, createWeatherApi({ fetchedAt }));

    expect(await screen.findByText('updated 9 Mar, 08:05')).toBeOnTheScreen();
  });

  it('retries a failed request', async () => {
    const { api } = await renderCalendar({}, new FakeApi());
    await findButton('Retry');
    api.handle('GET /weather', () => ({ days: buildWeatherDays(TODAY, 14) }));

    await pressButton('Retry');

    expect(await findChips()).toHaveLength(14);
  });
});

describe('outfit fit', () => {
  it('lists a suitable outfit before a newer one that misses the forecast', async () => {
    await renderCalendar({ outfits: [coatOutfit, beachOutfit] });
    await findChips();

    await pressButton('Plan today');

    const [firstCard] = await screen.findAllByRole('button', { name: /^(Coat|Beach),/ });
    expect(firstCard).toHaveAccessibleName('Coat, Suits the forecast');
  });

  it('warns when the planned outfit misses the forecast', async () => {
    const planEntries = [{ date: '2027-03-11', outfitId: beachOutfit.id }];
    await renderCalendar({ outfits: [beachOutfit], planEntries });

    await pressButton(/11 March, Beach/);

    expect(await screen.findByText(/too light for the forecast/)).toBeOnTheScreen();
  });
});

describe('without a location', () => {
  async function selectDeviceLocation() {
    await pressButton('Settings');
    await pressByRole('radio', 'Use my current location');
  }

  it('shows the banner and no chips, without a permission prompt', async () => {
    const { services } = await renderCalendar({ profile: {} });

    expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(screen.queryByTestId('weather-chip')).toBeNull();
    expect(services.location.permission).toBe('undetermined');
  });

  it('sends only rounded device coordinates once the permission is granted', async () => {
    const { api } = await renderCalendar({ profile: {} });

    await selectDeviceLocation();

    await findChips();
    expect(api.requests.at(-1)?.query).toEqual({ lat: '52.4', lon: '4.9' });
  });

  it('offers the system settings when the permission is denied', async () => {
    const { services } = await renderCalendar({ profile: {} });
    services.location.promptAnswer = 'denied';

    await selectDeviceLocation();
    await pressButton('Open settings');

    await waitFor(() => expect(services.systemSettings.open).toHaveBeenCalled());
  });

  it('keeps the sheet open when location services are off', async () => {
    const { services } = await renderCalendar({ profile: {} });
    services.location.coordinates = null;

    await selectDeviceLocation();

    expect(await screen.findByText(/^Your position isn't available/)).toBeOnTheScreen();
  });

  it('shows the forecast of a searched city', async () => {
    const api = createWeatherApi().handle('GET /cities', () => ({ cities: [LISBON] }));
    await renderCalendar({ profile: {} }, api);

    await pressButton('Settings');
    fireEvent.changeText(await screen.findByPlaceholderText('Search for a city'), 'lis');
    await pressButton('Lisbon, Portugal');

    expect(await screen.findAllByText('21/15')).toHaveLength(14);
  });
});
