import type { JsonObject, JsonValue } from '../../types/zigbee2mqtt';
import { decodeText } from '../payloads/textEncoding';

/** Returns `undefined` when `text` is not JSON. */
export function parseJsonValue(text: string): JsonValue | undefined {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns `undefined` unless `payload` is a JSON object. */
export function parseJsonObject(payload: Uint8Array): JsonObject | undefined {
  const value = parseJsonValue(decodeText(payload));
  return isJsonObject(value) ? value : undefined;
}

export function getString(value: unknown): string | undefined {
  return typeof value === 'string' && value !== '' ? value : undefined;
}

export function getNumber(value: unknown): number | undefined {
  return typeof value === 'number' && Number.isFinite(value) ? value : undefined;
}

export function getObject(value: unknown): JsonObject {
  return isJsonObject(value) ? value : {};
}

/** Reads an own member only, since a device may expose a property named like one of `Object`'s. */
export function getMember(object: JsonValue | undefined, key: string): JsonValue | undefined {
  return isJsonObject(object) && Object.prototype.hasOwnProperty.call(object, key) ? object[key] : undefined;
}
