import { Buffer } from 'buffer';

import type { PublishTemplate } from '../../types/templates';
import { encodePayload } from '../publishing/encodePayload';

export const MAX_TEMPLATE_PAYLOAD_BYTE_COUNT = 64 * 1024;

/** All templates share one AsyncStorage row, and Android cannot read a row over about 2 MB. */
const MAX_TEMPLATES_BYTE_COUNT = 1536 * 1024;

export class TemplateLimitError extends Error {
  constructor(
    readonly code: 'payloadTooLarge' | 'storageFull',
    readonly byteCount: number,
    maxByteCount: number,
  ) {
    super(`${code}: byteCount ${byteCount} exceeds maxByteCount ${maxByteCount}`);
    this.name = 'TemplateLimitError';
  }
}

/** Throws a `TemplateLimitError` unless `newTemplates` can be stored beside `otherTemplates`. */
export function checkTemplateLimits(
  newTemplates: PublishTemplate[],
  otherTemplates: PublishTemplate[],
): void {
  for (const template of newTemplates) {
    const payloadByteCount = encodePayload(template).bytes?.length ?? 0;
    if (payloadByteCount > MAX_TEMPLATE_PAYLOAD_BYTE_COUNT) {
      throw new TemplateLimitError('payloadTooLarge', payloadByteCount, MAX_TEMPLATE_PAYLOAD_BYTE_COUNT);
    }
  }
  const totalByteCount = Buffer.byteLength(JSON.stringify([...otherTemplates, ...newTemplates]));
  if (totalByteCount > MAX_TEMPLATES_BYTE_COUNT) {
    throw new TemplateLimitError('storageFull', totalByteCount, MAX_TEMPLATES_BYTE_COUNT);
  }
}
