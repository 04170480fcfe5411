import type { BrokerSettings } from '../../types/broker';

export const DEFAULT_BROKER_SETTINGS: BrokerSettings = {
  name: '',
  host: '',
  port: 1883,
  transport: 'tcp',
  wsPath: '/mqtt',
  tls: false,
  mqttVersion: '5',
  clientId: '',
  validation: 'full',
  caCertIds: [],
  alpnProtocols: [],
  keepAliveSec: 60,
  cleanStart: true,
  connectTimeoutSec: 10,
  subscriptions: [{ filter: '#', qos: 0 }],
};
