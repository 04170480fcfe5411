import { z } from 'zod';

import type { Certificate } from '../types/certificates';
import type { KeyValueStore } from '../types/dependencies';
import { createDocumentRepository, type DocumentRepository } from './documentRepository';

const certificateSchema = z.object({
  id: z.string(),
  kind: z.enum(['ca', 'clientIdentity']),
  label: z.string(),
  subject: z.string(),
  issuerName: z.string(),
  notAfter: z.string(),
  sha256: z.string(),
  certificateCount: z.int(),
  dataRef: z.string(),
  passphraseRef: z.string().optional(),
});

/** Holds metadata only. The version also covers the format of the secrets that it refers to. */
export function createCertificateRepository(keyValueStore: KeyValueStore): DocumentRepository<Certificate[]> {
  return createDocumentRepository({
    keyValueStore,
    key: 'certificates',
    version: 1,
    schema: z.array(certificateSchema),
  });
}
