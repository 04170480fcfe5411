import { useEffect, useState } from 'react';

import { useAppStores } from '../app/useAppStore';
import { useConnectionState } from '../connection/useConnectionState';
import { useIsScreenVisible } from '../navigation/ScreenVisibility';

/** Lets the tab finish rendering, which would otherwise count toward the round trip. */
const FIRST_PING_DELAY_MS = 500;
const PING_INTERVAL_MS = 5_000;
/** A missed ping ends the connection, so a measurement allows a busy broker much longer than it shows. */
const PING_TIMEOUT_MS = 30_000;

/** Measures the round trip to a connected broker while the screen is visible. */
export function usePingTime(brokerId: string): number | undefined {
  const { connectionStore } = useAppStores();
  const isConnected = useConnectionState(brokerId).status === 'connected';
  const isMeasuring = useIsScreenVisible() && isConnected;
  const [pingMs, setPingMs] = useState<number>();

  useEffect(() => {
    if (!isMeasuring) return undefined;
    function measurePing(): void {
      connectionStore
        .getState()
        .withClient(brokerId, (client) => client.ping(PING_TIMEOUT_MS), { keepConnected: false })
        .then(setPingMs, () => setPingMs(undefined));
    }
    const firstTimer = setTimeout(measurePing, FIRST_PING_DELAY_MS);
    const timer = setInterval(measurePing, PING_INTERVAL_MS);
    return () => {
      clearTimeout(firstTimer);
      clearInterval(timer);
    };
  }, [connectionStore, brokerId, isMeasuring]);

  return isConnected ? pingMs : undefined;
}
