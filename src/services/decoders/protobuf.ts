import { decodeTextPayload } from '../payloads/textEncoding';
import { DecodedMap, type DecodedValue, shortenFloat32 } from './decodedValue';
import { MAX_NESTING_DEPTH } from './limits';
import { type ProtobufField, readProtobufFields } from './protobufFields';

const MAX_INT64 = 2n ** 63n - 1n;

/** The tag of a length-delimited field 1, which is also a line feed. */
const FIRST_FIELD_TAG = 0x0a;

/** Without a schema, a length-delimited field may be text, a nested message or bytes. */
function convertBytes(bytes: Uint8Array, depth: number): DecodedValue {
  const text = decodeTextPayload(bytes);
  const isPlainText = text !== undefined && bytes[0] !== FIRST_FIELD_TAG;
  if (isPlainText || depth === MAX_NESTING_DEPTH) {
    return text ?? bytes;
  }
  try {
    return decodeProtobuf(bytes, depth + 1);
  } catch {
    return text ?? bytes;
  }
}

/** Gives both readings where the wire format has two. */
function convertField(field: ProtobufField, depth: number): DecodedValue {
  switch (field.type) {
    case 'varint':
      return field.integer > MAX_INT64
        ? { int64: BigInt.asIntN(64, field.integer), uint64: field.integer }
        : field.integer;
    case 'fixed32':
      return { float: shortenFloat32(field.float), fixed32: field.integer };
    case 'fixed64':
      return { double: field.float, fixed64: field.integer };
    case 'bytes':
      return convertBytes(field.bytes, depth);
  }
}

/** Returns a map from field number to value, with an array for a repeated field. */
export function decodeProtobuf(bytes: Uint8Array, depth = 1): DecodedValue {
  return new DecodedMap(
    Array.from(readProtobufFields(bytes), ([fieldNumber, occurrences]) => {
      const values = occurrences.map((field) => convertField(field, depth));
      return [fieldNumber, values.length === 1 ? values[0] : values];
    }),
  );
}
