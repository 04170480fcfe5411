import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor, NetworkType } from '../../types/dependencies';

/** Only the interface type counts: a Wi-Fi network without internet access can still reach a broker. */
function getNetworkType({ type }: NetInfoState): NetworkType {
  const knownTypes: NetworkType[] = ['none', 'wifi', 'cellular', 'ethernet'];
  return knownTypes.find((knownType) => knownType === type) ?? 'other';
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL on iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getNetworkType: async () => getNetworkType(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(getNetworkType(state))),
  };
}
