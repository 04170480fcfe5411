import Papa from 'papaparse';

import type { MqttMessage } from '../../types/mqtt';
import { encodeBase64 } from '../bytes';
import { isPayloadSkipped } from '../payloads/isPayloadSkipped';
import { decodeTextPayload } from '../payloads/textEncoding';

export type HistoryFormatId = 'jsonLines' | 'csv';

export interface HistoryFormat {
  readonly extension: string;
  readonly mimeType: string;
  readonly header: string;
  /** Returns one terminated record for each message. */
  formatMessages(messages: readonly MqttMessage[]): string;
}

type EncodedPayload =
  { encoding: 'utf8' | 'base64'; payload: string } | { encoding: 'omitted'; payload: null };

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
const CSV_LINE_ENDING = '\r\n';
const CSV_COLUMNS = ['received_at', 'topic', 'qos', 'retain', 'size', 'content_type', 'encoding', 'payload'];

/** A cell that a spreadsheet could run as a formula. A plain negative number is safe and stays a number. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?([eE][-+]?\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

function encodePayload(message: MqttMessage): EncodedPayload {
  if (isPayloadSkipped(message)) {
    return { encoding: 'omitted', payload: null };
  }
  const text = decodeTextPayload(message.payload);
  return text === undefined
    ? { encoding: 'base64', payload: encodeBase64(message.payload) }
    : { encoding: 'utf8', payload: text };
}

function formatJsonLine(message: MqttMessage): string {
  const { topic, receivedAt, qos, retain, size, properties } = message;
  const { encoding, payload } = encodePayload(message);
  const record = {
    receivedAt: new Date(receivedAt).toISOString(),
    topic,
    qos,
    retain,
    size,
    properties: properties && {
      ...properties,
      correlationData: properties.correlationData && encodeBase64(properties.correlationData),
    },
    encoding,
    payload,
  };
  return `${JSON.stringify(record)}\n`;
}

function getCsvRow(message: MqttMessage): unknown[] {
  const { topic, receivedAt, qos, retain, size, properties } = message;
  const { encoding, payload } = encodePayload(message);
  return [
    new Date(receivedAt).toISOString(),
    topic,
    qos,
    retain,
    size,
    properties?.contentType,
    encoding,
    payload,
  ];
}

function formatCsvRows(rows: unknown[][]): string {
  return Papa.unparse(rows, { newline: CSV_LINE_ENDING, escapeFormulae: FORMULA_PATTERN }) + CSV_LINE_ENDING;
}

export const HISTORY_FORMATS: Record<HistoryFormatId, HistoryFormat> = {
  jsonLines: {
    extension: 'jsonl',
    mimeType: 'application/x-ndjson',
    header: '',
    formatMessages: (messages) => messages.map(formatJsonLine).join(''),
  },
  csv: {
    extension: 'csv',
    mimeType: 'text/csv',
    header: BYTE_ORDER_MARK + CSV_COLUMNS.join(',') + CSV_LINE_ENDING,
    formatMessages: (messages) => formatCsvRows(messages.map(getCsvRow)),
  },
};
