import type { CertificateState } from '../../stores/certificateStore';
import type { Certificate, CertificateKind } from '../../types/certificates';
import type { PickedFile } from '../../types/dependencies';
import type { Dialogs } from '../dialogs/useDialogs';
import { describeImportError, getImportErrorCode } from './describeImportError';

export interface ImportFlowContext {
  dialogs: Dialogs;
  store: Pick<CertificateState, 'pickFile' | 'importCa' | 'importIdentity'>;
}

/** Long enough for the busy indicator to be drawn before key derivation blocks the thread. */
const RENDER_DELAY_MS = 50;

function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
}

async function importWithPassphrase(
  { dialogs, store }: ImportFlowContext,
  files: PickedFile[],
): Promise<Certificate | undefined> {
  let lastAttempt: Promise<Certificate> | undefined;
  const passphrase = await dialogs.prompt({
    title: 'Enter the passphrase',
    message: 'The private key is locked. The passphrase is needed only this once.',
    label: 'Passphrase',
    confirmLabel: 'Import',
    isSecure: true,
    // Any other failure closes the prompt, and is reported through `lastAttempt`.
    findError(value) {
      lastAttempt = waitForRender().then(() => store.importIdentity(files, value));
      return lastAttempt.then(
        () => undefined,
        (error) => (getImportErrorCode(error) === 'wrongPassphrase' ? describeImportError(error) : undefined),
      );
    },
  });
  return passphrase === undefined ? undefined : lastAttempt;
}

async function importWithSecondFile(
  context: ImportFlowContext,
  firstFile: PickedFile,
  missingPart: 'private key' | 'certificate',
): Promise<Certificate | undefined> {
  const isConfirmed = await context.dialogs.confirm({
    title: `Now choose the ${missingPart}`,
    message: `${firstFile.name} holds no ${missingPart}. Choose the file that was issued with it.`,
    confirmLabel: 'Choose file',
  });
  const secondFile = isConfirmed ? await context.store.pickFile() : undefined;
  return secondFile && importIdentity(context, [firstFile, secondFile]);
}

/** Asks only for what `files` turn out to lack. */
async function importIdentity(
  context: ImportFlowContext,
  files: PickedFile[],
): Promise<Certificate | undefined> {
  try {
    return await context.store.importIdentity(files, '');
  } catch (error) {
    const code = getImportErrorCode(error);
    if (code === 'wrongPassphrase') return importWithPassphrase(context, files);
    if (files.length === 1 && (code === 'keyMissing' || code === 'certificateMissing')) {
      return importWithSecondFile(context, files[0], code === 'keyMissing' ? 'private key' : 'certificate');
    }
    throw error;
  }
}

/** Leads from the file picker to a stored certificate. Resolves with `undefined` when the user gives up. */
export async function runImportFlow(
  context: ImportFlowContext,
  kind: CertificateKind,
): Promise<Certificate | undefined> {
  try {
    const file = await context.store.pickFile();
    if (!file) return undefined;
    return await (kind === 'ca' ? context.store.importCa(file) : importIdentity(context, [file]));
  } catch (error) {
    const shouldRetry = await context.dialogs.confirm({
      title: 'Nothing was imported',
      message: describeImportError(error),
      confirmLabel: 'Choose a file',
    });
    return shouldRetry ? runImportFlow(context, kind) : undefined;
  }
}
