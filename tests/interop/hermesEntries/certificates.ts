import { Buffer } from 'buffer';

import { readCaFile, readIdentityFiles } from '../../../src/services/certificates/importCertificates';

export interface ImportRequest {
  /** Base64. */
  files: string[];
  /** Absent for a CA file. */
  passphrase?: string;
}

function runImport({ files, passphrase }: ImportRequest) {
  const fileContents = files.map((file) => new Uint8Array(Buffer.from(file, 'base64')));
  try {
    if (passphrase === undefined) {
      return { certificates: readCaFile(fileContents[0]).map(({ der, ...fields }) => fields) };
    }
    const { pkcs12, passphrase: containerPassphrase } = readIdentityFiles(fileContents, passphrase).identity;
    return { pkcs12: Buffer.from(pkcs12).toString('base64'), passphrase: containerPassphrase };
  } catch (error) {
    return { errorCode: error.code };
  }
}

export default runImport;
