import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCertificateRepository } from '../database/certificateRepository';
import { decodeBase64, encodeBase64 } from '../services/bytes';
import { CertificateError } from '../services/certificates/CertificateError';
import { getContentId, readCaFile, readIdentityFiles } from '../services/certificates/importCertificates';
import { MAX_FILE_BYTE_COUNT } from '../services/certificates/importLimits';
import { createId } from '../services/identifiers';
import { MqttError } from '../services/mqtt/MqttError';
import type { BrokerSettings } from '../types/broker';
import type { Certificate, CertificateKind, ParsedCertificate } from '../types/certificates';
import type { AppDependencies, PickedFile } from '../types/dependencies';
import type { ClientIdentity, TlsOptions } from '../types/transport';
import type { NoticeState } from './noticeStore';
import { createPersistedDocument } from './persistedDocument';

export interface CertificateState {
  certificates: Certificate[];
  load(): Promise<void>;
  /** Resolves with `undefined` when the user cancels. Rejects with `fileTooLarge`. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Takes a CA file, a bundle or a server's own certificate. Rejects with a `CertificateError`. */
  importCa(file: PickedFile): Promise<Certificate>;
  /** Rejects with a `CertificateError`: see `readIdentityFiles`. */
  importIdentity(files: PickedFile[], passphrase: string): Promise<Certificate>;
  /** Brokers keep their reference, so that they fail instead of connecting with less validation. */
  deleteCertificate(certificateId: string): Promise<void>;
  /** Resolves with `undefined` without TLS. Rejects with the `MqttError` `certificateMissing`. */
  loadTlsOptions(settings: BrokerSettings): Promise<TlsOptions | undefined>;
}

interface NewCertificate {
  kind: CertificateKind;
  label: string;
  notAfter: string;
  /** The first one describes the entry. */
  members: ParsedCertificate[];
  data: string;
  passphrase?: string;
}

/** The secret under `dataRef` has one base64 line per DER certificate or PKCS#12 container. */
function encodeSecretData(items: Uint8Array[]): string {
  return items.map(encodeBase64).join('\n');
}

function decodeSecretData(data: string): Uint8Array[] {
  return data.split('\n').map(decodeBase64);
}

export function createCertificateStore(context: {
  dependencies: AppDependencies;
  noticeStore: StoreApi<NoticeState>;
}): StoreApi<CertificateState> {
  const { fileExchange, keyValueStore, secretStore } = context.dependencies;

  return createStore<CertificateState>((set, get) => {
    const certificatesDocument = createPersistedDocument<Certificate[]>({
      repository: createCertificateRepository(keyValueStore),
      noticeStore: context.noticeStore,
      subject: 'certificates',
      initialValue: [],
      onChange: (certificates) => set({ certificates }),
    });

    function findCertificate(certificateId: string): Certificate | undefined {
      return get().certificates.find(({ id }) => id === certificateId);
    }

    async function deleteSecrets({ dataRef, passphraseRef }: Certificate): Promise<void> {
      await secretStore.deleteSecret(dataRef);
      if (passphraseRef) await secretStore.deleteSecret(passphraseRef);
    }

    async function saveCertificate({
      members,
      data,
      passphrase,
      ...fields
    }: NewCertificate): Promise<Certificate> {
      const [{ subject, issuerName, sha256 }] = members;
      // The ID follows from the content, so importing a file again repairs the brokers that use it.
      const id = getContentId(fields.kind, members);
      const previousCertificate = findCertificate(id);
      const certificate: Certificate = {
        ...fields,
        id,
        subject,
        issuerName,
        sha256,
        certificateCount: members.length,
        dataRef: `certificate.${createId()}`,
        passphraseRef: passphrase && `passphrase.${createId()}`,
      };
      try {
        await secretStore.setSecret(certificate.dataRef, data);
        if (passphrase && certificate.passphraseRef)
          await secretStore.setSecret(certificate.passphraseRef, passphrase);
        await certificatesDocument.update((certificates) => [
          ...certificates.filter((other) => other.id !== id),
          certificate,
        ]);
      } catch (error) {
        await deleteSecrets(certificate);
        throw error;
      }
      if (previousCertificate) await deleteSecrets(previousCertificate);
      return certificate;
    }

    async function readSecret(certificateId: string, refName: 'dataRef' | 'passphraseRef'): Promise<string> {
      const secretKey = findCertificate(certificateId)?.[refName];
      const secret = secretKey ? await secretStore.getSecret(secretKey) : null;
      if (secret === null) {
        throw new MqttError('certificateMissing', `cannot read ${refName} of certificate ${certificateId}`);
      }
      return secret;
    }

    async function loadTrustAnchors(caCertIds: string[]): Promise<Uint8Array[]> {
      if (caCertIds.length === 0) {
        throw new MqttError('certificateMissing', 'validation is selfSigned and caCertIds is empty');
      }
      const secrets = await Promise.all(caCertIds.map((id) => readSecret(id, 'dataRef')));
      return secrets.flatMap(decodeSecretData);
    }

    async function loadIdentity(certificateId: string): Promise<ClientIdentity> {
      const [pkcs12] = decodeSecretData(await readSecret(certificateId, 'dataRef'));
      return { pkcs12, passphrase: await readSecret(certificateId, 'passphraseRef') };
    }

    return {
      certificates: [],
      load: certificatesDocument.load,

      async pickFile() {
        const result = await fileExchange.pickFile(MAX_FILE_BYTE_COUNT);
        if (result.status === 'tooLarge') {
          throw new CertificateError('fileTooLarge', `size ${result.size} exceeds ${MAX_FILE_BYTE_COUNT}`);
        }
        return result.status === 'picked' ? result.file : undefined;
      },

      async importCa({ name, bytes }) {
        const members = readCaFile(bytes);
        const expiryDates = members.map(({ notAfter }) => notAfter).sort();
        return saveCertificate({
          kind: 'ca',
          label: (members.length === 1 && members[0].subjectName) || name,
          notAfter: expiryDates[expiryDates.length - 1],
          members,
          data: encodeSecretData(members.map(({ der }) => der)),
        });
      },

      async importIdentity(files, passphrase) {
        const { chain, identity } = readIdentityFiles(
          files.map(({ bytes }) => bytes),
          passphrase,
        );
        return saveCertificate({
          kind: 'clientIdentity',
          label: chain[0].subjectName || files[0].name,
          notAfter: chain[0].notAfter,
          members: chain,
          data: encodeSecretData([identity.pkcs12]),
          passphrase: identity.passphrase,
        });
      },

      async deleteCertificate(certificateId) {
        const certificate = findCertificate(certificateId);
        if (!certificate) return;
        await certificatesDocument.update((certificates) =>
          certificates.filter(({ id }) => id !== certificateId),
        );
        await deleteSecrets(certificate);
      },

      async loadTlsOptions({ tls, validation, host, sniHost, alpnProtocols, caCertIds, clientIdentityId }) {
        if (!tls) return undefined;
        return {
          validation,
          serverName: sniHost || host,
          alpnProtocols,
          trustAnchors: validation === 'selfSigned' ? await loadTrustAnchors(caCertIds) : [],
          identity: clientIdentityId ? await loadIdentity(clientIdentityId) : undefined,
        };
      },
    };
  });
}
