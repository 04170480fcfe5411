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

/** Decodes the first object. OpenSSL's "TRUSTED CERTIFICATE" and some editors append more bytes. */
export function decodeDer(der: ByteString): Asn1Node {
  // @types/node-forge lacks the options object. Without it, forge guesses at ASN.1 inside key bits.
  const options = { decodeBitStrings: false, parseAllBytes: false } as unknown as boolean;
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

export function getInteger(node: Asn1Node): number {
  return parseInt(forge.util.bytesToHex(getContent(node)), 16);
}

function createUniversalNode(type: asn1.Type, value: ByteString | Asn1Node[]): Asn1Node {
  return forge.asn1.create(forge.asn1.Class.UNIVERSAL, type, Array.isArray(value), value);
}

export function createSequence(...children: Asn1Node[]): Asn1Node {
  return createUniversalNode(forge.asn1.Type.SEQUENCE, children);
}

export function createSet(...children: Asn1Node[]): Asn1Node {
  return createUniversalNode(forge.asn1.Type.SET, children);
}

export function createInteger(value: number): Asn1Node {
  return createUniversalNode(forge.asn1.Type.INTEGER, forge.asn1.integerToDer(value).getBytes());
}

export function createOctetString(content: ByteString): Asn1Node {
  return createUniversalNode(forge.asn1.Type.OCTETSTRING, content);
}

/** The first byte of a BIT STRING counts its unused bits. */
export function createBitString(content: ByteString): Asn1Node {
  return createUniversalNode(forge.asn1.Type.BITSTRING, `\0${content}`);
}

export function createOid(oid: string): Asn1Node {
  return createUniversalNode(forge.asn1.Type.OID, forge.asn1.oidToDer(oid).getBytes());
}

/** Returns an AlgorithmIdentifier whose parameters are NULL. */
export function createAlgorithmIdentifier(oid: string): Asn1Node {
  return createSequence(createOid(oid), createUniversalNode(forge.asn1.Type.NULL, ''));
}

export function createContextTag(tagNumber: number, child: Asn1Node): Asn1Node {
  return forge.asn1.create(forge.asn1.Class.CONTEXT_SPECIFIC, tagNumber, true, [child]);
}
