import { z } from 'zod';

import type { BrokerSettings } from '../../types/broker';
import { brokerSettingsSchema, qosSchema } from '../../types/brokerSchema';

const { transport, tls, mqttVersion, validation, caCertIds, cleanStart, subscriptions } =
  brokerSettingsSchema.shape;

/** The editor's fields. Numbers and lists are text, as typed. `brokerFormSchema` adds the rules. */
export const brokerFormShape = z.object({
  name: z.string(),
  host: z.string(),
  port: z.string(),
  transport,
  wsPath: z.string(),
  mqttVersion,
  tls,
  validation,
  caCertIds,
  /** Empty for none. */
  clientIdentityId: z.string(),
  sniHost: z.string(),
  alpnProtocols: z.string(),
  clientId: z.string(),
  username: z.string(),
  password: z.string(),
  /** True when the stored password cannot be read. */
  isPasswordRequired: z.boolean(),
  subscriptions,
  keepAliveSec: z.string(),
  cleanStart,
  sessionExpirySec: z.string(),
  connectTimeoutSec: z.string(),
  hasWill: z.boolean(),
  will: z.object({ topic: z.string(), payload: z.string(), qos: qosSchema, retain: z.boolean() }),
});

export type BrokerFormValues = z.infer<typeof brokerFormShape>;

export function splitAlpnProtocols(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

/** `password` is `null` when the stored one cannot be read. */
export function toFormValues(settings: BrokerSettings, password?: string | null): BrokerFormValues {
  return brokerFormShape.parse({
    ...settings,
    port: String(settings.port),
    clientIdentityId: settings.clientIdentityId ?? '',
    sniHost: settings.sniHost ?? '',
    alpnProtocols: settings.alpnProtocols.join(', '),
    username: settings.username ?? '',
    password: password ?? '',
    isPasswordRequired: password === null,
    keepAliveSec: String(settings.keepAliveSec),
    sessionExpirySec: String(settings.sessionExpirySec ?? ''),
    connectTimeoutSec: String(settings.connectTimeoutSec),
    hasWill: settings.will !== undefined,
    will: settings.will ?? { topic: '', payload: '', qos: 0, retain: false },
  });
}

/** Converts values that `brokerFormSchema` accepts. Topics and credentials are never trimmed. */
export function toBrokerSettings(values: BrokerFormValues): BrokerSettings {
  const host = values.host.trim();
  const hasSessionExpiry = values.mqttVersion === '5' && values.sessionExpirySec.trim() !== '';
  return brokerSettingsSchema.parse({
    ...values,
    name: values.name.trim() || host,
    host,
    port: Number(values.port),
    wsPath: values.wsPath.trim(),
    clientIdentityId: values.clientIdentityId || undefined,
    sniHost: values.sniHost.trim() || undefined,
    alpnProtocols: splitAlpnProtocols(values.alpnProtocols),
    username: values.username || undefined,
    keepAliveSec: Number(values.keepAliveSec),
    sessionExpirySec: hasSessionExpiry ? Number(values.sessionExpirySec) : undefined,
    connectTimeoutSec: Number(values.connectTimeoutSec),
    will: values.hasWill ? values.will : undefined,
  });
}
