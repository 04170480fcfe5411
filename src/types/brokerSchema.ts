import { z } from 'zod';

import type { BrokerSettings } from './broker';

export const qosSchema = z.literal([0, 1, 2]);

/** Splits `wsPath` at its first question mark. The query, which keeps that mark, often holds a token. */
export function splitWebSocketPath(wsPath: string): { path: string; query: string } {
  const [path] = wsPath.split('?');
  return { path, query: wsPath.slice(path.length) };
}

/** The shape of `BrokerSettings` in storage and in an exported file. */
export const brokerSettingsSchema = z.object({
  name: z.string(),
  host: z.string(),
  port: z.int(),
  transport: z.enum(['tcp', 'ws']),
  wsPath: z.string(),
  tls: z.boolean(),
  mqttVersion: z.enum(['3.1.1', '5']),
  clientId: z.string(),
  username: z.string().optional(),
  validation: z.enum(['full', 'selfSigned', 'insecure']),
  caCertIds: z.array(z.string()),
  clientIdentityId: z.string().optional(),
  sniHost: z.string().optional(),
  alpnProtocols: z.array(z.string()),
  keepAliveSec: z.int(),
  cleanStart: z.boolean(),
  sessionExpirySec: z.int().optional(),
  connectTimeoutSec: z.number(),
  subscriptions: z.array(z.object({ filter: z.string(), qos: qosSchema })),
  will: z.object({ topic: z.string(), payload: z.string(), qos: qosSchema, retain: z.boolean() }).optional(),
}) satisfies z.ZodType<BrokerSettings>;
