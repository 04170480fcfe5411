import { z } from 'zod';

import { qosSchema } from './brokerSchema';
import type { ConnectionFailure, PublishResult } from './mqtt';

export const payloadModeSchema = z.enum(['text', 'json', 'hex']);

/** The MQTT 5 properties as typed. An empty field is not sent. */
export const draftPropertiesSchema = z.object({
  contentType: z.string(),
  responseTopic: z.string(),
  correlationData: z.string(),
  correlationDataMode: z.enum(['text', 'hex']),
  messageExpirySec: z.string(),
  userProperties: z.array(z.object({ key: z.string(), value: z.string() })),
});

/** A message as typed in the Publish form. Templates and recent publishes store this shape. */
export const publishDraftSchema = z.object({
  brokerId: z.string(),
  topic: z.string(),
  qos: qosSchema,
  retain: z.boolean(),
  mode: payloadModeSchema,
  encoding: z.enum(['utf8', 'latin1']),
  /** The editor's text: hex digits in `hex` mode. */
  payload: z.string(),
  properties: draftPropertiesSchema.optional(),
});

export const publishTemplateSchema = publishDraftSchema.extend({
  /** Random and unguessable, since a link that holds it publishes without a confirmation. */
  id: z.string(),
  name: z.string(),
});

export type PayloadMode = z.infer<typeof payloadModeSchema>;
export type DraftProperties = z.infer<typeof draftPropertiesSchema>;
export type PublishDraft = z.infer<typeof publishDraftSchema>;
export type PublishTemplate = z.infer<typeof publishTemplateSchema>;

export interface RecentPublish {
  id: number;
  /** Epoch milliseconds. */
  publishedAt: number;
  draft: PublishDraft;
}

export type PublishOutcome =
  | { status: 'delivered'; result: PublishResult }
  | { status: 'failed'; failure: ConnectionFailure }
  /** The draft has a validation problem or its broker is gone. Nothing was sent. */
  | { status: 'invalid' };
