import { formatNumber } from '../../services/formatting';
import { getCurrentRate, type TrafficSample } from '../../services/statistics/trafficRates';
import { useAppStores } from '../app/useAppStore';
import { useClock } from '../ui/useClock';

/** Rates from this value up are shown without a decimal. */
const MIN_WHOLE_RATE = 10;

export interface Traffic {
  /** Complete seconds only, so the value changes once a second. */
  samples: readonly TrafficSample[];
  nowSec: number;
}

function readTraffic(stores: ReturnType<typeof useAppStores>, brokerId: string, nowSec: number): Traffic {
  const samples = stores.trafficStore.getState().samples[brokerId] ?? [];
  return { samples: samples.filter(({ epochSec }) => epochSec < nowSec), nowSec };
}

/** Returns the broker's recent traffic, and renders again each second while the screen is visible. */
export function useTraffic(brokerId: string): Traffic {
  const nowSec = useClock((nowMs) => Math.floor(nowMs / 1_000));
  return readTraffic(useAppStores(), brokerId, nowSec);
}

export function formatRate(ratePerSec: number): string {
  return formatNumber(ratePerSec < MIN_WHOLE_RATE ? ratePerSec : Math.round(ratePerSec));
}

export function formatMessageRate({ samples, nowSec }: Traffic): string {
  const rate = getCurrentRate(samples, 'messageCount', nowSec);
  return `${formatRate(rate)} ${rate === 1 ? 'message' : 'messages'}/s`;
}

/** Returns text such as "42 messages/s", and renders again only when it changes. */
export function useMessageRate(brokerId: string, isConnected: boolean): string {
  const stores = useAppStores();
  return useClock(
    (nowMs) => formatMessageRate(readTraffic(stores, brokerId, Math.floor(nowMs / 1_000))),
    isConnected,
  );
}
