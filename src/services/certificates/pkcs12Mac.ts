import type { md } from 'node-forge';

import type { ByteString } from './asn1';
import { CertificateError } from './CertificateError';
import { forge } from './forge';
import { OIDS } from './oids';

/** The "ID" byte that derives a MAC key (RFC 7292, appendix B.3). */
const MAC_KEY_ID = 3;

const DIGEST_FACTORIES: Record<string, { create(): md.MessageDigest } | undefined> = {
  [OIDS.sha1]: forge.md.sha1,
  [OIDS.sha256]: forge.md.sha256,
  [OIDS.sha384]: forge.md.sha384,
  [OIDS.sha512]: forge.md.sha512,
};

export interface MacParameters {
  digestOid: string;
  salt: ByteString;
  iterationCount: number;
}

export function computePkcs12Mac(
  content: ByteString,
  passphrase: string,
  { digestOid, salt, iterationCount }: MacParameters,
): ByteString {
  const digest = DIGEST_FACTORIES[digestOid]?.create();
  if (!digest) throw new CertificateError('unsupportedEncryption', `MAC digest ${digestOid} is unknown`);
  const saltBuffer = forge.util.createBuffer(salt);
  const key = forge.pbe.generatePkcs12Key(
    passphrase,
    saltBuffer,
    MAC_KEY_ID,
    iterationCount,
    digest.digestLength,
    digest,
  );
  const hmac = forge.hmac.create();
  hmac.start(digest, key);
  hmac.update(content);
  return hmac.digest().getBytes();
}
