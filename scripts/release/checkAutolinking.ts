import { execFileSync } from 'node:child_process';

const BILLING_MODULE_NAMES = {
  apple: 'PleatBilling',
  android: 'expo.modules.billing.BillingModule',
};

/** Returns one message per platform whose build would lack modules/billing. */
export function checkAutolinking(): string[] {
  return Object.entries(BILLING_MODULE_NAMES).flatMap(([platform, moduleName]) => {
    const commandArguments = ['resolve', '--platform', platform, '--json'];
    const resolution = execFileSync('expo-modules-autolinking', commandArguments, {
      encoding: 'utf8',
    });
    return resolution.includes(moduleName) ? [] : [`${platform} does not link ${moduleName}`];
  });
}
