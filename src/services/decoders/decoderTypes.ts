import type { Message } from '../../types/topics';

export type DecoderId = 'image' | 'gzip' | 'cbor' | 'messagePack' | 'sparkplug' | 'protobuf';

export type ImageFormat = 'png' | 'jpeg' | 'gif' | 'webp';

export interface DecodedImage {
  readonly format: ImageFormat;
  readonly bytes: Uint8Array;
  /** In pixels, after the EXIF orientation is applied. */
  readonly width: number;
  readonly height: number;
}

export type DecodeErrorCode =
  'truncated' | 'trailingData' | 'invalid' | 'tooDeep' | 'inputTooLarge' | 'outputTooLarge' | 'tooManyPixels';

export interface DecodeFailure {
  readonly code: DecodeErrorCode;
  /** Technical English. */
  readonly message: string;
}

export type DecodeResult =
  /** `message` is a copy of the original whose payload is JSON text or the decompressed bytes. */
  | { readonly kind: 'message'; readonly message: Message }
  | { readonly kind: 'image'; readonly image: DecodedImage }
  | { readonly kind: 'failure'; readonly failure: DecodeFailure };
