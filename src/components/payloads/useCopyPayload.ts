import { formatHex } from '../../services/payloads/hex';
import type { PayloadFormat } from '../../services/payloads/inspectPayload';
import { extractJsonValue } from '../../services/payloads/jsonLines';
import { decodeText, type TextEncoding } from '../../services/payloads/textEncoding';
import { useCopy } from '../ui/useCopy';

interface PayloadCopyActions {
  /** Copies hex pairs in the hex view, and the text as it was sent otherwise. */
  copyPayload: () => void;
  copyJsonValue: (valueStart: number) => void;
}

/** Both actions read all of `bytes`, also while the view shows only their start. */
export function useCopyPayload(
  bytes: Uint8Array,
  format: PayloadFormat,
  encoding: TextEncoding,
): PayloadCopyActions {
  const copy = useCopy();
  return {
    copyPayload: () => copy(format === 'hex' ? formatHex(bytes) : decodeText(bytes, encoding), 'Payload'),
    copyJsonValue: (valueStart) => copy(extractJsonValue(decodeText(bytes), valueStart), 'Value'),
  };
}
