import { formatHexByte } from '../payloads/hex';

/** A map that keeps its order, repeated keys and keys of any type. */
export class DecodedMap {
  constructor(readonly entries: readonly (readonly [DecodedValue, DecodedValue])[]) {}
}

/** What the structured decoders produce. An object's `undefined` members are left out. */
export type DecodedValue =
  | null
  | boolean
  | number
  | bigint
  | string
  | Uint8Array
  | DecodedMap
  | DecodedValue[]
  | { readonly [key: string]: DecodedValue | undefined };

const MAX_FLOAT32_DIGIT_COUNT = 9;

/** Returns the shortest decimal that is the same 32-bit float: 21.4 for 21.399999618530273. */
export function shortenFloat32(value: number): number {
  for (let digitCount = 1; digitCount <= MAX_FLOAT32_DIGIT_COUNT; digitCount += 1) {
    const shortValue = Number(value.toPrecision(digitCount));
    if (Object.is(Math.fround(shortValue), value)) {
      return shortValue;
    }
  }
  return value;
}

function formatJsonNumber(value: number): string {
  if (!Number.isFinite(value)) {
    return `"${value}"`;
  }
  return Object.is(value, -0) ? '-0' : String(value);
}

function formatKey(key: DecodedValue): string {
  const json = formatAsJson(key);
  return json[0] === '"' ? json : `"${json}"`;
}

function isContainer(value: DecodedValue): boolean {
  return typeof value === 'object' && value !== null && !(value instanceof Uint8Array);
}

function formatEntries(entries: DecodedMap['entries']): string {
  // Quoting a container as a key would double its escapes at each level of nesting.
  if (entries.some(([key]) => isContainer(key))) {
    return formatAsJson(entries.map(([key, value]) => ({ key, value })));
  }
  return `{${entries.map(([key, value]) => `${formatKey(key)}:${formatAsJson(value)}`).join(',')}}`;
}

/** Returns compact JSON with exact integers. Bytes become `"0x…"`, and NaN and infinities strings. */
export function formatAsJson(value: DecodedValue): string {
  if (typeof value === 'number') {
    return formatJsonNumber(value);
  }
  if (typeof value === 'string') {
    return JSON.stringify(value);
  }
  if (typeof value !== 'object' || value === null) {
    return String(value);
  }
  if (Array.isArray(value)) {
    return `[${value.map(formatAsJson).join(',')}]`;
  }
  if (value instanceof Uint8Array) {
    return `"0x${Array.from(value, formatHexByte).join('')}"`;
  }
  if (value instanceof DecodedMap) {
    return formatEntries(value.entries);
  }
  return formatEntries(
    Object.entries(value).filter((entry): entry is [string, DecodedValue] => entry[1] !== undefined),
  );
}

/** JSON leaves U+007F–U+009F unescaped, which the text-or-binary rule would classify as binary. */
export function escapeControlCharacters(json: string): string {
  return json.replace(/[\x7f-\x9f]/g, (character) => `\\u00${character.charCodeAt(0).toString(16)}`);
}
