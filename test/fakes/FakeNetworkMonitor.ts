import type { NetworkMonitor } from '../../src/services/NetworkMonitor';

/** Reports no change. Tests call `syncEngine.handleConnectivityChange` directly. */
export class FakeNetworkMonitor implements NetworkMonitor {
  subscribe() {
    return () => undefined;
  }
}
