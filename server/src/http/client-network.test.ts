import { describe, expect, it } from 'vitest';
import { getClientNetwork } from './client-network.js';

describe('getClientNetwork', () => {
  it.each([
    ['192.0.2.1', '192.0.2.1'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['2001:db8:0:1ff:1:2:3:4', '2001:db8:0:100::'],
    ['2001:DB8:0:100::9', '2001:db8:0:100::'],
    ['2001:db8:0:200::9', '2001:db8:0:200::'],
    ['fe80::1%eth0', 'fe80::'],
    ['not an address', 'not an address'],
    [undefined, 'unknown'],
  ])('maps %s to %s', (ip, expectedNetwork) => {
    expect(getClientNetwork({ ip })).toBe(expectedNetwork);
  });
});
