import type { NetworkMonitor, NetworkType } from '../../src/types/dependencies';

/**
 * The sample broker works on a computer without a network, so `navigator.onLine` is not consulted.
 * To simulate a change, dispatch `new CustomEvent('networkchange', { detail: 'none' })` on `window`.
 */
export function createBrowserNetworkMonitor(): NetworkMonitor {
  let networkType: NetworkType = 'wifi';
  window.addEventListener('networkchange', (event) => {
    networkType = (event as CustomEvent<NetworkType>).detail;
  });

  return {
    getNetworkType: async () => networkType,
    subscribe(listener) {
      const notifyListener = (): void => listener(networkType);
      window.addEventListener('networkchange', notifyListener);
      return () => window.removeEventListener('networkchange', notifyListener);
    },
  };
}
