import { createAccount } from '../../e2e/support/devApi';
import { readBody } from '../../src/api/client';
import { listCatalogOptions } from '../../src/db/catalogRepository';
import { findOptionByName } from '../../src/domain/catalog';
import { roundCoordinate } from '../../src/domain/weather';
import { TestDevice } from './TestDevice';

// The app repeats these rules of the server, because it applies them before it sends a request.

function requestBrand({ account }: TestDevice, name: string) {
  return account.mutate({
    type: 'catalogRequest.create',
    rowId: account.createId(),
    args: { kind: 'brand', name, note: null, createdAt: '2027-01-01T12:00:00.000Z' },
  });
}

it.each([
  ['case', 'Nordhaven', 'NORDHAVEN', true],
  ['a sharp s', 'Weißdorn', 'WEISSDORN', true],
  ['inner spaces', 'Linnea Works', 'Linnea \u00a0 Works', true],
  ['Unicode composition', 'Caf\u00e9 Nord', 'Cafe\u0301 Nord', true],
  ['character width', 'Nordhaven', 'Ｎｏｒｄｈａｖｅｎ', true],
  ['an accent', 'Café Nord', 'Cafe Nord', false],
])(
  'agrees with the server on catalog names that differ in %s',
  async (_difference, firstName, secondName, isDuplicate) => {
    const device = await TestDevice.open(await createAccount('free'));
    await requestBrand(device, firstName);
    const localMatch = findOptionByName(await listCatalogOptions(device.sql), secondName);

    await requestBrand(device, secondName);
    await device.sync();

    const rejectionCodes = (await device.listRejectedChanges()).map((entry) => entry.rejectionCode);
    expect(localMatch !== undefined).toBe(isDuplicate);
    expect(rejectionCodes).toEqual(isDuplicate ? ['already_requested'] : []);
  },
);

it('rounds coordinates as the server does', async () => {
  const { account } = await TestDevice.open(await createAccount('free'));
  const [lat, lon] = [52.37, -9.15];

  const { days } = await readBody(
    account.api.GET('/weather', { params: { query: { lat: String(lat), lon: String(lon) } } }),
  );

  expect(days[0]).toMatchObject({ lat: roundCoordinate(lat), lon: roundCoordinate(lon) });
});
