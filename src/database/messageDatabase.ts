import { Buffer } from 'buffer';

import type { AppDependencies, SqlValue } from '../types/dependencies';
import type { MessageProperties, Qos } from '../types/mqtt';
import type { TopicChangeBatch, TopicRecord } from '../types/topics';
import { openMigratedDatabase } from './openMigratedDatabase';

export const MESSAGE_DATABASE_NAME = 'messages.db';

const MIGRATIONS = [
  `CREATE TABLE last_message (
    broker_id TEXT NOT NULL,
    topic TEXT NOT NULL,
    payload BLOB,
    size INTEGER NOT NULL,
    qos INTEGER NOT NULL,
    retain INTEGER NOT NULL,
    received_at INTEGER NOT NULL,
    properties TEXT,
    message_count INTEGER NOT NULL,
    is_retained INTEGER NOT NULL,
    PRIMARY KEY (broker_id, topic)
  )`,
];

const ROW_PLACEHOLDERS = '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?)';
/** Each statement is one native call. This keeps its parameters below SQLite's limit of 32,766. */
const MAX_ROWS_PER_STATEMENT = 250;
const EMPTY_PAYLOAD = new Uint8Array(0);

export interface LastMessageRow {
  broker_id: string;
  topic: string;
  /** SQLite drivers may bind an empty BLOB as NULL. */
  payload: Uint8Array | null;
  size: number;
  qos: Qos;
  retain: number;
  received_at: number;
  /** `MessageProperties` as JSON, with `correlationData` in base64. */
  properties: string | null;
  message_count: number;
  is_retained: number;
}

/** The last message of every topic. Calls must not overlap, since they share one connection. */
export interface MessageDatabase {
  /** Calls `onRecord` for every stored topic, least recently updated first. */
  readRecords(onRecord: (brokerId: string, record: TopicRecord) => void): Promise<void>;
  /** Writes `batch` in one transaction. */
  writeBatch(brokerId: string, batch: TopicChangeBatch): Promise<void>;
  deleteBroker(brokerId: string): Promise<void>;
  getByteCount(): Promise<number>;
  close(): Promise<void>;
}

function serializeProperties({ correlationData, ...properties }: MessageProperties): string {
  return JSON.stringify({
    ...properties,
    correlationData: correlationData && Buffer.from(correlationData).toString('base64'),
  });
}

function parseProperties(json: string): MessageProperties {
  const { correlationData, ...properties } = JSON.parse(json);
  return correlationData === undefined
    ? properties
    : { ...properties, correlationData: new Uint8Array(Buffer.from(correlationData, 'base64')) };
}

function toRowValues(brokerId: string, { latestMessage, messageCount, isRetained }: TopicRecord): SqlValue[] {
  const { topic, payload, size, qos, retain, receivedAt, properties } = latestMessage;
  const propertiesJson = properties ? serializeProperties(properties) : null;
  return [
    brokerId,
    topic,
    payload,
    size,
    qos,
    Number(retain),
    receivedAt,
    propertiesJson,
    messageCount,
    Number(isRetained),
  ];
}

function toRecord(row: LastMessageRow): TopicRecord {
  return {
    latestMessage: {
      topic: row.topic,
      payload: row.payload ?? EMPTY_PAYLOAD,
      size: row.size,
      qos: row.qos,
      retain: row.retain === 1,
      receivedAt: row.received_at,
      properties: row.properties === null ? undefined : parseProperties(row.properties),
    },
    messageCount: row.message_count,
    isRetained: row.is_retained === 1,
  };
}

function splitIntoStatements<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * MAX_ROWS_PER_STATEMENT, (index + 1) * MAX_ROWS_PER_STATEMENT),
  );
}

export async function openMessageDatabase(
  dependencies: Pick<AppDependencies, 'openDatabase'>,
): Promise<MessageDatabase> {
  const database = await openMigratedDatabase(dependencies, {
    name: MESSAGE_DATABASE_NAME,
    migrations: MIGRATIONS,
  });

  return {
    async readRecords(onRecord) {
      const rows = await database.getAllAsync<LastMessageRow>(
        'SELECT * FROM last_message ORDER BY received_at, rowid',
        [],
      );
      rows.forEach((row) => onRecord(row.broker_id, toRecord(row)));
    },

    writeBatch: (brokerId, { removedTopics, records }) =>
      database.withTransactionAsync(async () => {
        for (const topics of splitIntoStatements(removedTopics)) {
          await database.runAsync(
            `DELETE FROM last_message WHERE broker_id = ? AND topic IN (${topics.map(() => '?').join()})`,
            [brokerId, ...topics],
          );
        }
        for (const statementRecords of splitIntoStatements(records)) {
          await database.runAsync(
            `INSERT OR REPLACE INTO last_message VALUES ${statementRecords.map(() => ROW_PLACEHOLDERS).join()}`,
            statementRecords.flatMap((record) => toRowValues(brokerId, record)),
          );
        }
      }),

    async deleteBroker(brokerId) {
      await database.runAsync('DELETE FROM last_message WHERE broker_id = ?', [brokerId]);
    },

    async getByteCount() {
      const [{ byte_count: byteCount }] = await database.getAllAsync<{ byte_count: number }>(
        'SELECT page_count * page_size AS byte_count FROM pragma_page_count(), pragma_page_size()',
        [],
      );
      return byteCount;
    },

    close: () => database.closeAsync(),
  };
}
