import { format } from 'date-fns/format';

/** Leaves room for the time and the extension within the 255 bytes of a file name. */
const MAX_STEM_LENGTH = 60;

/** Everything but ASCII letters, digits, `_` and the letters from Latin-1 to Hangul. */
const UNSAFE_CHARACTERS_PATTERN = /[^\w\u00c0-\u1fff\u3040-\ud7a3]+/g;

/** Returns a name such as `home-lamp-20240501-094100.json`, which is safe on every file system. */
export function getExportFileName(topic: string, time: number, extension: string): string {
  const stem = topic.slice(-MAX_STEM_LENGTH).replace(UNSAFE_CHARACTERS_PATTERN, '-').replace(/^-|-$/g, '');
  return `${stem || 'messages'}-${format(time, 'yyyyMMdd-HHmmss')}.${extension}`;
}
