import type { NetworkMonitor } from '../../src/services/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  subscribe(listener: (isConnected: boolean) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean) {
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
