import { type JsonNode, type JsonPath, walkJson } from '../payloads/jsonTree';
import { parseJson } from '../payloads/parseJson';
import { decodeTextPayload } from '../payloads/textEncoding';

export const MAX_SERIES_COUNT = 500;

export interface Reading {
  readonly value: number;
  /** As written in the payload, without quotes and unit. */
  readonly text: string;
  /** Empty if there is none. */
  readonly unit: string;
  /** Set for booleans and ON/OFF, whose `value` is 1 or 0. */
  readonly isSwitch: boolean;
}

export interface ChartValue {
  readonly seriesId: string;
  readonly path: JsonPath;
  readonly reading: Reading;
}

const MAX_READING_LENGTH = 48;
const SWITCH_PATTERN = /^(?:(on|true)|off|false)$/i;

/** The unit has no digit but an exponent, which rules out dates, versions and most identifiers. */
const QUANTITY_PATTERN =
  /^(?!0x)([-+]?(?:\d+(?:\.\d+)?|\.\d+)(?:e[-+]?\d+)?)\s*([a-z%‰°µμΩ℃℉€$£][a-z%°µμΩ/·²³]{0,7}[23]?)?$/i;

/** Parses a number, a number with a unit, a boolean or ON/OFF. */
function parseReading(source: string): Reading | undefined {
  const text = source.length > MAX_READING_LENGTH ? '' : source.trim();
  const quantityMatch = QUANTITY_PATTERN.exec(text);
  if (quantityMatch) {
    const [, numberText, unit = ''] = quantityMatch;
    const value = Number(numberText);
    return Number.isFinite(value) ? { value, text: numberText, unit, isSwitch: false } : undefined;
  }
  const switchMatch = SWITCH_PATTERN.exec(text);
  return switchMatch ? { value: switchMatch[1] ? 1 : 0, text, unit: '', isSwitch: true } : undefined;
}

function readJsonNode(node: JsonNode): Reading | undefined {
  // Numbers are the common case, and skip the regular expressions.
  if (node.type === 'number') {
    const value = Number(node.text);
    return Number.isFinite(value) ? { value, text: node.text, unit: '', isSwitch: false } : undefined;
  }
  return node.type === 'string' || node.type === 'boolean' ? parseReading(node.text) : undefined;
}

function createChartValue(path: JsonPath, reading: Reading): ChartValue {
  // The unit is part of the ID, so that 900 W and 1.2 kW never share an axis.
  return { seriesId: JSON.stringify(path) + (reading.isSwitch ? '?' : reading.unit), path, reading };
}

/** Returns the first `MAX_SERIES_COUNT` + 1 readings of a JSON or plain text payload. */
export function findChartValues(payload: Uint8Array): ChartValue[] {
  const text = decodeTextPayload(payload);
  if (text === undefined) {
    return [];
  }
  const { root } = parseJson(text);
  if (root === undefined) {
    const reading = parseReading(text);
    return reading ? [createChartValue([], reading)] : [];
  }
  const chartValues: ChartValue[] = [];
  walkJson(root, (node, path) => {
    const reading = chartValues.length > MAX_SERIES_COUNT ? undefined : readJsonNode(node);
    if (reading) {
      chartValues.push(createChartValue(path, reading));
    }
  });
  return chartValues;
}
