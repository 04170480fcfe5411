import { decode } from 'cbor2/decoder';
import { Simple } from 'cbor2/simple';
import { Tag } from 'cbor2/tag';

import { DecodedMap, type DecodedValue } from './decodedValue';
import { MAX_NESTING_DEPTH } from './limits';

// RFC 8949, section 3.4.
const POSITIVE_BIGNUM_TAG = 2;
const NEGATIVE_BIGNUM_TAG = 3;
const SELF_DESCRIBED_TAG = 55_799;

/** Converting a bignum to decimal takes quadratic time, so a longer one stays a tagged byte string. */
const MAX_BIGNUM_BYTE_COUNT = 64;

/** cbor2 counts two levels for each array or map. */
const MAX_LIBRARY_DEPTH = 2 * MAX_NESTING_DEPTH;

function convertTag({ tag, contents }: Tag): DecodedValue {
  const isBignum = tag === POSITIVE_BIGNUM_TAG || tag === NEGATIVE_BIGNUM_TAG;
  if (isBignum && contents instanceof Uint8Array && contents.length <= MAX_BIGNUM_BYTE_COUNT) {
    const magnitude = contents.reduce((sum, byte) => sum * 256n + BigInt(byte), 0n);
    return tag === POSITIVE_BIGNUM_TAG ? magnitude : -1n - magnitude;
  }
  const value = convertItem(contents);
  return tag === SELF_DESCRIBED_TAG ? value : { tag: tag.valueOf(), value };
}

function convertItem(item: unknown): DecodedValue {
  if (Array.isArray(item)) {
    return item.map(convertItem);
  }
  if (item instanceof Tag) {
    return convertTag(item);
  }
  if (item instanceof Simple) {
    return { simple: item.value };
  }
  // `undefined` becomes `null`, as in RFC 8949, section 6.1.
  return (item ?? null) as DecodedValue;
}

export function decodeCbor(bytes: Uint8Array): DecodedValue {
  const item = decode(bytes, {
    maxDepth: MAX_LIBRARY_DEPTH,
    // The built-in tag decoders compile regular expressions and round timestamps.
    ignoreGlobalTags: true,
    createObject: (entries) =>
      new DecodedMap(entries.map(([key, value]) => [convertItem(key), convertItem(value)])),
  });
  return convertItem(item);
}
