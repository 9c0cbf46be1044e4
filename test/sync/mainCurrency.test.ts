import { PROFILE_ROW_ID } from '../../src/domain/mutations/profileRules';
import { openTwoDevices, syncInOrder, type TestDevice } from './TestDevice';

async function setDeviceCurrency(device: TestDevice, currency: string) {
  device.services.locale = { ...device.services.locale, currency };
  await device.restart();
}

/** Neither device has synced. The phone's locale has CHF and the tablet's has USD. */
async function openDevices() {
  const devices = await openTwoDevices();
  await setDeviceCurrency(devices.phone, 'CHF');
  await setDeviceCurrency(devices.tablet, 'USD');
  return devices;
}

function chooseCurrency(device: TestDevice, mainCurrency: string) {
  const args = { mainCurrency };
  return device.account.mutate({ type: 'profile.update', rowId: PROFILE_ROW_ID, args });
}

async function readMainCurrency(device: TestDevice) {
  return (await device.readRows()).profiles.at(0)?.mainCurrency;
}

it('gives every device the currency of the first device that syncs', async () => {
  const { phone, tablet } = await openDevices();

  await syncInOrder(phone, tablet);

  expect(await Promise.all([phone, tablet].map(readMainCurrency))).toEqual(['CHF', 'CHF']);
});

it('keeps the main currency when the device locale changes', async () => {
  const { phone } = await openDevices();
  await phone.sync();

  await setDeviceCurrency(phone, 'JPY');
  await phone.sync();

  expect(await readMainCurrency(phone)).toBe('CHF');
});

it('keeps a chosen currency at the first sync of another device', async () => {
  const { phone, tablet } = await openDevices();
  await chooseCurrency(phone, 'SEK');

  await syncInOrder(phone, tablet);

  expect(await readMainCurrency(tablet)).toBe('SEK');
});

it('replaces the initial currency with one that was chosen offline', async () => {
  const { phone, tablet } = await openDevices();
  await chooseCurrency(phone, 'SEK');

  await syncInOrder(tablet, phone);

  expect(await readMainCurrency(tablet)).toBe('SEK');
});
