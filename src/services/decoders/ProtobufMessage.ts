import { BinaryReader } from '@bufbuild/protobuf/wire';

import { decodeText } from '../payloads/textEncoding';
import { DecodeError } from './DecodeError';
import { MAX_NESTING_DEPTH } from './limits';
import { type ProtobufField, type ProtobufFields, readProtobufFields } from './protobufFields';

type FieldOfType<Type> = ProtobufField & { type: Type };

/** Typed access to a message whose schema the caller knows. The last occurrence of a field wins. */
export class ProtobufMessage {
  private readonly fields: ProtobufFields;

  constructor(
    bytes: Uint8Array,
    private readonly depth = 1,
  ) {
    if (depth > MAX_NESTING_DEPTH) {
      throw new DecodeError('tooDeep', `depth ${depth} exceeds ${MAX_NESTING_DEPTH}`);
    }
    this.fields = readProtobufFields(bytes);
  }

  getInteger(fieldNumber: number): bigint | undefined {
    return this.getFields(fieldNumber, 'varint').at(-1)?.integer;
  }

  /** Reads a repeated integer field, packed or not. */
  getIntegers(fieldNumber: number): bigint[] {
    if (this.fields.get(fieldNumber)?.[0].type !== 'bytes') {
      return this.getFields(fieldNumber, 'varint').map(({ integer }) => integer);
    }
    const integers: bigint[] = [];
    for (const { bytes } of this.getFields(fieldNumber, 'bytes')) {
      const reader = new BinaryReader(bytes);
      while (reader.pos < reader.len) {
        integers.push(BigInt(reader.uint64()));
      }
    }
    return integers;
  }

  getBoolean(fieldNumber: number): boolean | undefined {
    const integer = this.getInteger(fieldNumber);
    return integer === undefined ? undefined : integer !== 0n;
  }

  getFloat(fieldNumber: number, type: 'fixed32' | 'fixed64'): number | undefined {
    return this.getFields(fieldNumber, type).at(-1)?.float;
  }

  getBytes(fieldNumber: number): Uint8Array | undefined {
    return this.getFields(fieldNumber, 'bytes').at(-1)?.bytes;
  }

  getString(fieldNumber: number): string | undefined {
    return this.getStrings(fieldNumber).at(-1);
  }

  getStrings(fieldNumber: number): string[] {
    return this.getFields(fieldNumber, 'bytes').map(({ bytes }) => decodeText(bytes));
  }

  getMessage(fieldNumber: number): ProtobufMessage | undefined {
    return this.getMessages(fieldNumber).at(-1);
  }

  getMessages(fieldNumber: number): ProtobufMessage[] {
    return this.getFields(fieldNumber, 'bytes').map(
      ({ bytes }) => new ProtobufMessage(bytes, this.depth + 1),
    );
  }

  private getFields<Type extends ProtobufField['type']>(
    fieldNumber: number,
    type: Type,
  ): FieldOfType<Type>[] {
    const occurrences = this.fields.get(fieldNumber) ?? [];
    for (const field of occurrences) {
      if (field.type !== type) {
        throw new DecodeError(
          'invalid',
          `field ${fieldNumber} has wire type ${field.type}, expected ${type}`,
        );
      }
    }
    return occurrences as FieldOfType<Type>[];
  }
}
