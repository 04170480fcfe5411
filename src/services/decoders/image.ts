import { imageMeta } from 'image-meta';

import { decodeLatin1 } from '../payloads/textEncoding';
import { DecodeError } from './DecodeError';
import type { DecodedImage, ImageFormat } from './decoderTypes';
import { MAX_PIXEL_COUNT } from './limits';
import { findSignatureFormat } from './signatures';

/** Cameras pad their frame buffers, so the end marker may precede the last byte by this much. */
const MAX_PADDING_BYTE_COUNT = 8_192;
const END_MARKERS = { png: 'IEND\xae\x42\x60\x82', jpeg: '\xff\xd9' };
const GIF_TRAILER = '\x00\x3b';
const RIFF_HEADER_BYTE_COUNT = 8;

/** EXIF orientations from this one up rotate the image by 90°. */
const FIRST_TRANSPOSED_ORIENTATION = 5;

function isImageComplete(bytes: Uint8Array, format: ImageFormat): boolean {
  if (format === 'webp') {
    const chunkByteCount = new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true);
    return RIFF_HEADER_BYTE_COUNT + chunkByteCount <= bytes.length;
  }
  const tail = decodeLatin1(bytes.subarray(-MAX_PADDING_BYTE_COUNT));
  return format === 'gif' ? tail.endsWith(GIF_TRAILER) : tail.includes(END_MARKERS[format]);
}

/** Checks the container and reads the dimensions. The phone's own codecs decode the pixels. */
export function decodeImage(bytes: Uint8Array): DecodedImage {
  const format = findSignatureFormat(bytes);
  if (format === undefined || format === 'gzip' || format === 'cbor') {
    throw new DecodeError('invalid', 'the payload has no PNG, JPEG, GIF or WebP signature');
  }
  if (!isImageComplete(bytes, format)) {
    throw new DecodeError('truncated', `the ${format} data of ${bytes.length} bytes has no end marker`);
  }
  const { width, height, orientation = 1 } = imageMeta(bytes);
  if (width * height === 0) {
    throw new DecodeError('invalid', `dimensions ${width} × ${height} are empty`);
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new DecodeError(
      'tooManyPixels',
      `dimensions ${width} × ${height} exceed ${MAX_PIXEL_COUNT} pixels`,
    );
  }
  return orientation >= FIRST_TRANSPOSED_ORIENTATION
    ? { format, bytes, width: height, height: width }
    : { format, bytes, width, height };
}
