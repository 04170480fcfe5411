import type { BrokerSettings } from '../../types/broker';

export function getDefaultPort({ transport, tls }: Pick<BrokerSettings, 'transport' | 'tls'>): number {
  if (transport === 'ws') return tls ? 443 : 80;
  return tls ? 8883 : 1883;
}
