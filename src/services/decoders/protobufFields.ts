import { BinaryReader, WireType } from '@bufbuild/protobuf/wire';

import { DecodeError } from './DecodeError';

/** One field of the Protobuf wire format. Integers are unsigned. */
export type ProtobufField =
  | { readonly type: 'varint'; readonly integer: bigint }
  | { readonly type: 'fixed32' | 'fixed64'; readonly integer: bigint; readonly float: number }
  | { readonly type: 'bytes'; readonly bytes: Uint8Array };

/** The occurrences of each field number, in order of first appearance. */
export type ProtobufFields = Map<number, ProtobufField[]>;

function readField(reader: BinaryReader, wireType: WireType, bytes: Uint8Array): ProtobufField {
  const start = reader.pos;
  switch (wireType) {
    case WireType.Varint:
      return { type: 'varint', integer: BigInt(reader.uint64()) };
    case WireType.Bit32: {
      const float = reader.float();
      reader.pos = start;
      return { type: 'fixed32', integer: BigInt(reader.fixed32()), float };
    }
    case WireType.Bit64: {
      const float = reader.double();
      reader.pos = start;
      return { type: 'fixed64', integer: BigInt(reader.fixed64()), float };
    }
    case WireType.LengthDelimited: {
      // `reader.bytes()` would drop the bits of the length above 32.
      const length = BigInt(reader.uint64());
      if (length > reader.len - reader.pos) {
        throw new DecodeError('truncated', `length ${length} at offset ${start} exceeds the remaining bytes`);
      }
      const valueStart = reader.pos;
      reader.pos += Number(length);
      return { type: 'bytes', bytes: bytes.subarray(valueStart, reader.pos) };
    }
    default:
      throw new DecodeError('invalid', `wire type ${wireType} before offset ${start} is a deprecated group`);
  }
}

/** Reads one level of a message. Throws unless all of `bytes` is well-formed. */
export function readProtobufFields(bytes: Uint8Array): ProtobufFields {
  const reader = new BinaryReader(bytes);
  const fields: ProtobufFields = new Map();
  while (reader.pos < reader.len) {
    const [fieldNumber, wireType] = reader.tag();
    const occurrences = fields.get(fieldNumber) ?? [];
    occurrences.push(readField(reader, wireType, bytes));
    fields.set(fieldNumber, occurrences);
  }
  return fields;
}
