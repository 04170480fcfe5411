import type { ReactNode } from 'react';

import type { DecodeErrorCode, DecodeFailure, DecoderId } from '../../services/decoders/decoderTypes';
import {
  MAX_DECOMPRESSED_BYTE_COUNT,
  MAX_NESTING_DEPTH,
  MAX_PIXEL_COUNT,
  MAX_STRUCTURED_BYTE_COUNT,
} from '../../services/decoders/limits';
import { formatByteCount } from '../../services/formatting';
import { Banner } from '../ui/Banner';
import { DECODER_LABELS } from './decoderLabels';

const FAILURE_REASONS: Record<DecodeErrorCode, string> = {
  truncated: 'the data ends too early',
  trailingData: 'more bytes follow the first value',
  invalid: 'the data is damaged or in another format',
  tooDeep: `it is nested more than ${MAX_NESTING_DEPTH} levels deep`,
  inputTooLarge: `it is larger than ${formatByteCount(MAX_STRUCTURED_BYTE_COUNT)}`,
  outputTooLarge: `it would unpack to more than ${formatByteCount(MAX_DECOMPRESSED_BYTE_COUNT)}`,
  tooManyPixels: `it has more than ${MAX_PIXEL_COUNT / 1_000_000} megapixels`,
};

interface DecodeFailureBannerProps {
  decoderId: DecoderId;
  failure: DecodeFailure;
}

export function DecodeFailureBanner({ decoderId, failure }: DecodeFailureBannerProps): ReactNode {
  const formatName = decoderId === 'image' ? 'an image' : DECODER_LABELS[decoderId];
  return (
    <Banner tone="warning">
      {`Could not read this as ${formatName}: ${FAILURE_REASONS[failure.code]}. It is shown as received.`}
    </Banner>
  );
}
