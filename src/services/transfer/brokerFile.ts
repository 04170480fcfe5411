import { z } from 'zod';

import type { Broker } from '../../types/broker';
import { brokerSettingsSchema, splitWebSocketPath } from '../../types/brokerSchema';
import { type PublishTemplate, publishTemplateSchema } from '../../types/templates';
import type { TopicReference } from '../../types/topics';
import { toFormValues } from '../brokers/brokerForm';
import { brokerFormSchema } from '../brokers/brokerFormSchema';
import { parseJson } from '../payloads/parseJson';

const FORMAT_NAME = 'topicscope-brokers';
const FORMAT_VERSION = 1;

export const MAX_IMPORTED_BROKER_COUNT = 200;

/** Parsing drops every other field, which keeps IDs, links and secure store keys out of the file. */
const brokerEntrySchema = z.object({
  settings: brokerSettingsSchema,
  hasPassword: z.boolean(),
  /** The query of a WebSocket path often holds an access token, so it is left out. */
  hasPathQuery: z.boolean().optional(),
  templates: z.array(publishTemplateSchema.omit({ id: true, brokerId: true })),
  favorites: z.array(z.string()),
});

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.coerce.number(),
  brokers: z.array(z.unknown()),
});

export type BrokerEntry = z.infer<typeof brokerEntrySchema>;

export type BrokerFileProblem =
  | { code: 'notUtf8' | 'wrongFormat' | 'newerVersion' | 'noBrokers' | 'tooManyBrokers' }
  | { code: 'invalidJson'; line: number }
  | { code: 'invalidField'; brokerIndex: number; fieldPath: string; reason?: string };

export class BrokerFileError extends Error {
  constructor(readonly problem: BrokerFileProblem) {
    super(`invalid broker file: ${JSON.stringify(problem)}`);
    this.name = 'BrokerFileError';
  }
}

export function formatBrokerFile(
  brokers: Broker[],
  allTemplates: PublishTemplate[],
  allFavorites: TopicReference[],
): string {
  const entries = brokers.map((broker) => {
    const { path: wsPath, query } = splitWebSocketPath(broker.wsPath);
    return brokerEntrySchema.parse({
      settings: { ...broker, wsPath },
      hasPassword: broker.passwordRef !== undefined,
      hasPathQuery: query !== '' || undefined,
      templates: allTemplates.filter(({ brokerId }) => brokerId === broker.id),
      favorites: allFavorites.filter(({ brokerId }) => brokerId === broker.id).map(({ path }) => path),
    });
  });
  return `${JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, brokers: entries }, undefined, 2)}\n`;
}

function decodeFile(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BrokerFileError({ code: 'notUtf8' });
  }
}

function parseDocument(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const line = parseJson(text).error?.line ?? 1;
    throw new BrokerFileError(
      text.includes(FORMAT_NAME) ? { code: 'invalidJson', line } : { code: 'wrongFormat' },
    );
  }
}

/** Checks the entry's shape, then its settings by the broker editor's rules. */
function parseEntry(value: unknown, brokerIndex: number): BrokerEntry {
  const { data: entry, error } = brokerEntrySchema.safeParse(value);
  if (error) {
    throw new BrokerFileError({
      code: 'invalidField',
      brokerIndex,
      fieldPath: error.issues[0].path.join('.'),
    });
  }
  const issue = brokerFormSchema.safeParse(toFormValues(entry.settings)).error?.issues[0];
  if (issue) {
    const fieldPath = ['settings', ...issue.path].join('.');
    throw new BrokerFileError({ code: 'invalidField', brokerIndex, fieldPath, reason: issue.message });
  }
  return entry;
}

/** Throws a `BrokerFileError` unless every entry is valid. */
export function parseBrokerFile(bytes: Uint8Array): BrokerEntry[] {
  const header = headerSchema.safeParse(parseDocument(decodeFile(bytes))).data;
  if (!header) throw new BrokerFileError({ code: 'wrongFormat' });
  if (header.version > FORMAT_VERSION) throw new BrokerFileError({ code: 'newerVersion' });
  if (header.brokers.length === 0) throw new BrokerFileError({ code: 'noBrokers' });
  if (header.brokers.length > MAX_IMPORTED_BROKER_COUNT)
    throw new BrokerFileError({ code: 'tooManyBrokers' });
  return header.brokers.map(parseEntry);
}
