import { decodeText } from '../payloads/textEncoding';
import { type DecodedValue, shortenFloat32 } from './decodedValue';
import { DecodeError } from './DecodeError';
import type { ProtobufMessage } from './ProtobufMessage';

/** The Sparkplug 3.0 `DataType` enumeration, indexed by value. */
// prettier-ignore
const DATA_TYPE_NAMES = [
  'Unknown', 'Int8', 'Int16', 'Int32', 'Int64', 'UInt8', 'UInt16', 'UInt32', 'UInt64', 'Float', 'Double',
  'Boolean', 'String', 'DateTime', 'Text', 'UUID', 'DataSet', 'Bytes', 'File', 'Template', 'PropertySet',
  'PropertySetList', 'Int8Array', 'Int16Array', 'Int32Array', 'Int64Array', 'UInt8Array', 'UInt16Array',
  'UInt32Array', 'UInt64Array', 'FloatArray', 'DoubleArray', 'BooleanArray', 'StringArray', 'DateTimeArray',
];

/** Signed values travel as unsigned two's complement. */
const SIGNED_BIT_COUNTS: Record<string, number | undefined> = { Int8: 8, Int16: 16, Int32: 32, Int64: 64 };

const MAX_DATE_MS = 8_640_000_000_000_000n;
const BOOLEAN_COUNT_BYTE_COUNT = 4;

type ElementReader = [byteCount: number, readElement: (view: DataView, offset: number) => DecodedValue];

/** Array values are packed little-endian into `bytes_value`. */
const ELEMENT_READERS: Record<string, ElementReader | undefined> = {
  Int8Array: [1, (view, offset) => view.getInt8(offset)],
  Int16Array: [2, (view, offset) => view.getInt16(offset, true)],
  Int32Array: [4, (view, offset) => view.getInt32(offset, true)],
  Int64Array: [8, (view, offset) => view.getBigInt64(offset, true)],
  UInt8Array: [1, (view, offset) => view.getUint8(offset)],
  UInt16Array: [2, (view, offset) => view.getUint16(offset, true)],
  UInt32Array: [4, (view, offset) => view.getUint32(offset, true)],
  UInt64Array: [8, (view, offset) => view.getBigUint64(offset, true)],
  FloatArray: [4, (view, offset) => shortenFloat32(view.getFloat32(offset, true))],
  DoubleArray: [8, (view, offset) => view.getFloat64(offset, true)],
  DateTimeArray: [8, (view, offset) => formatTimestamp(view.getBigInt64(offset, true))],
};

export function getDataTypeName(dataType: bigint): string {
  return DATA_TYPE_NAMES[Number(dataType)] ?? String(dataType);
}

/** Returns ISO 8601 text for epoch milliseconds, or the number itself if no date has it. */
export function formatTimestamp(timestampMs: bigint): DecodedValue {
  const isDate = timestampMs >= -MAX_DATE_MS && timestampMs <= MAX_DATE_MS;
  return isDate ? new Date(Number(timestampMs)).toISOString() : timestampMs;
}

function convertInteger(integer: bigint, typeName: string): DecodedValue {
  const bitCount = SIGNED_BIT_COUNTS[typeName];
  if (bitCount !== undefined) {
    return BigInt.asIntN(bitCount, integer);
  }
  return typeName === 'DateTime' ? formatTimestamp(integer) : integer;
}

/**
 * Reads the `value` oneof that metrics, properties, parameters and data set cells share: int, long,
 * float, double, boolean and string, numbered from `firstFieldNumber`.
 */
export function readScalarValue(
  message: ProtobufMessage,
  firstFieldNumber: number,
  typeName = 'Unknown',
): DecodedValue | undefined {
  const integer = message.getInteger(firstFieldNumber) ?? message.getInteger(firstFieldNumber + 1);
  if (integer !== undefined) {
    return convertInteger(integer, typeName);
  }
  const float = message.getFloat(firstFieldNumber + 2, 'fixed32');
  if (float !== undefined) {
    return shortenFloat32(float);
  }
  return (
    message.getFloat(firstFieldNumber + 3, 'fixed64') ??
    message.getBoolean(firstFieldNumber + 4) ??
    message.getString(firstFieldNumber + 5)
  );
}

/** A count precedes the bits, which run from the most significant one. */
function readBooleanArray(view: DataView): boolean[] {
  const count = view.getUint32(0, true);
  if (count > (view.byteLength - BOOLEAN_COUNT_BYTE_COUNT) * 8) {
    throw new DecodeError('truncated', `BooleanArray count ${count} exceeds its ${view.byteLength} bytes`);
  }
  return Array.from(
    { length: count },
    (_, index) => (view.getUint8(BOOLEAN_COUNT_BYTE_COUNT + (index >> 3)) & (0x80 >> (index & 7))) !== 0,
  );
}

/** Unpacks `bytes_value` if `typeName` is an array type. */
export function convertBytesValue(bytes: Uint8Array, typeName = 'Unknown'): DecodedValue {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (typeName === 'BooleanArray') {
    return readBooleanArray(view);
  }
  if (typeName === 'StringArray') {
    return bytes.length === 0 ? [] : decodeText(bytes).replace(/\0$/, '').split('\0');
  }
  const elementReader = ELEMENT_READERS[typeName];
  if (elementReader === undefined) {
    return bytes;
  }
  const [byteCount, readElement] = elementReader;
  return Array.from({ length: Math.ceil(bytes.length / byteCount) }, (_, index) =>
    readElement(view, index * byteCount),
  );
}
