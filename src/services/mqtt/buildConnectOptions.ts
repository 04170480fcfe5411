import { Buffer } from 'buffer';

import type { BrokerSettings } from '../../types/broker';
import type { ConnectOptions } from '../../types/mqtt';
import type { TlsOptions } from '../../types/transport';

export interface ConnectInputs {
  settings: BrokerSettings;
  password: string | undefined;
  tls: TlsOptions | undefined;
}

export function buildConnectOptions({ settings, password, tls }: ConnectInputs): ConnectOptions {
  const { will } = settings;
  return {
    transport: {
      host: settings.host,
      port: settings.port,
      timeoutMs: settings.connectTimeoutSec * 1_000,
      tls,
      webSocketPath: settings.transport === 'ws' ? settings.wsPath : undefined,
    },
    mqttVersion: settings.mqttVersion,
    clientId: settings.clientId,
    username: settings.username,
    password,
    keepAliveSec: settings.keepAliveSec,
    cleanStart: settings.cleanStart,
    sessionExpirySec: settings.sessionExpirySec,
    will: will && { ...will, payload: Buffer.from(will.payload) },
  };
}
