import { DEFAULT_BROKER_SETTINGS } from '../../src/services/brokers/defaultSettings';
import type { BrokerSettings } from '../../src/types/broker';

export function createBrokerSettings(overrides: Partial<BrokerSettings> = {}): BrokerSettings {
  return { ...DEFAULT_BROKER_SETTINGS, name: 'Home', host: '127.0.0.1', ...overrides };
}
