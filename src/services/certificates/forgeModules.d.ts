// @types/node-forge describes the whole package. Its modules attach themselves to this one object.
declare module 'node-forge/lib/forge' {
  import forge from 'node-forge';

  /** The members of `forge.pbe` in use, which @types/node-forge lacks. */
  interface PasswordBasedEncryption {
    generatePkcs12Key: typeof forge.pkcs12.generateKey;
    getCipher(oid: string, parameters: forge.asn1.Asn1, password: string): forge.cipher.BlockCipher;
    opensslDeriveBytes(password: string, salt: string, byteCount: number): string;
  }

  const partialForge: typeof forge & { pbe: PasswordBasedEncryption };
  export default partialForge;
}
