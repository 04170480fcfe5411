import { formatByteCount } from '../../services/formatting';
import { MAX_TEMPLATE_PAYLOAD_BYTE_COUNT, TemplateLimitError } from '../../services/shortcuts/templateLimits';

/** Puts the rejection of a `templateStore` action in the user's words. */
export function describeSaveError(error: unknown): string {
  if (!(error instanceof TemplateLimitError)) {
    return 'Could not save the shortcut. Check the free space on this device.';
  }
  return error.code === 'payloadTooLarge'
    ? `A shortcut holds up to ${formatByteCount(MAX_TEMPLATE_PAYLOAD_BYTE_COUNT)}. Shorten the payload to save it.`
    : 'There is no room for more shortcuts. Delete one with a large payload first.';
}
