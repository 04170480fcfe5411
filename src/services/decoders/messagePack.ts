import {
  decode,
  decodeTimestampToTimeSpec,
  EXT_TIMESTAMP,
  ExtData,
  type ExtensionCodecType,
} from '@msgpack/msgpack';

import { DecodedMap, type DecodedValue } from './decodedValue';
import { MAX_NESTING_DEPTH } from './limits';

/** Leaves every extension undecoded, since the default codec rounds timestamps to milliseconds. */
const RAW_EXTENSION_CODEC: ExtensionCodecType<undefined> = {
  tryToEncode: () => null,
  decode: (data, type) => new ExtData(type, data),
};

function convertExtension(type: number, data: Uint8Array): DecodedValue {
  if (type === EXT_TIMESTAMP) {
    const { sec, nsec } = decodeTimestampToTimeSpec(data);
    const date = new Date(sec * 1_000);
    if (!Number.isNaN(date.getTime())) {
      const fraction = String(nsec)
        .padStart(9, '0')
        .replace(/(000){1,2}$/, '');
      return date.toISOString().replace('.000Z', `.${fraction}Z`);
    }
  }
  return { extension: type, data };
}

function convertItem(item: unknown, mapKeys: unknown[]): DecodedValue {
  if (typeof item !== 'object' || item === null || item instanceof Uint8Array) {
    return item as DecodedValue;
  }
  if (Array.isArray(item)) {
    return item.map((element) => convertItem(element, mapKeys));
  }
  if (item instanceof ExtData) {
    return convertExtension(item.type, item.data as Uint8Array);
  }
  return new DecodedMap(
    Object.entries(item).map(([keyIndex, value]) => [
      convertItem(mapKeys[Number(keyIndex)], mapKeys),
      convertItem(value, mapKeys),
    ]),
  );
}

export function decodeMessagePack(bytes: Uint8Array): DecodedValue {
  // The library builds plain objects, which reorder, merge and restrict keys. It gets each key's
  // index in `mapKeys` instead, and ascending indexes keep the source order.
  const mapKeys: unknown[] = [];
  const item = decode(bytes, {
    useBigInt64: true,
    maxDepth: MAX_NESTING_DEPTH + 1,
    extensionCodec: RAW_EXTENSION_CODEC,
    mapKeyConverter: (key) => mapKeys.push(key) - 1,
  });
  return convertItem(item, mapKeys);
}
