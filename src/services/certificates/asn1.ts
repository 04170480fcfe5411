import { Buffer } from 'buffer';
import type { asn1 } from 'node-forge';

import { forge } from './forge';

export type Asn1Node = asn1.Asn1;

/** node-forge holds bytes as a string with one character per byte. */
export type ByteString = string;

export function toByteString(bytes: Uint8Array): ByteString {
  return Buffer.from(bytes).toString('latin1');
}

export function toBytes(byteString: ByteString): Uint8Array {
  return new Uint8Array(Buffer.from(byteString, 'latin1'));
}

export function decodeDer(der: ByteString): Asn1Node {
  // @types/node-forge lacks the options object. Without it, forge guesses at ASN.1 inside key bits.
  const options = { decodeBitStrings: false } as unknown as boolean;
  return forge.asn1.fromDer(der, options);
}

export function encodeDer(node: Asn1Node): ByteString {
  return forge.asn1.toDer(node).getBytes();
}

export function getChildren(node: Asn1Node): Asn1Node[] {
  if (!Array.isArray(node.value)) throw new Error(`node of type ${node.type} is not constructed`);
  return node.value;
}

/** Returns a primitive node's content. BER, which Windows exports, may split it into child nodes. */
export function getContent(node: Asn1Node): ByteString {
  return Array.isArray(node.value) ? node.value.map(getContent).join('') : node.value;
}

export function getOid(node: Asn1Node): string {
  if (node.type !== forge.asn1.Type.OID) throw new Error(`node of type ${node.type} is not an OID`);
  return forge.asn1.derToOid(getContent(node));
}

export function hasContextTag(node: Asn1Node, tagNumber: number): boolean {
  return node.tagClass === forge.asn1.Class.CONTEXT_SPECIFIC && node.type === tagNumber;
}
