import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { PickedFile } from '../../src/types/dependencies';

// The passphrases of dev/certificates/imports/generate.sh.
export const FIXTURE_PASSPHRASE = 'correct-horse';
export const NON_ASCII_FIXTURE_PASSPHRASE = 'Grüße-密码-🔑';

export function getFixturePath(name: string): string {
  return path.join(__dirname, '../certificates/imports', name);
}

export function readFixture(name: string): PickedFile {
  return { name, bytes: new Uint8Array(readFileSync(getFixturePath(name))) };
}

/** Returns the first certificate of a fixture, decoded by Node. */
export function readFixtureDer(name: string): Uint8Array {
  return new Uint8Array(new X509Certificate(readFixture(name).bytes).raw);
}
