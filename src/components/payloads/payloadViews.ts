import { getDefaultDecoderId } from '../../services/decoders/decodeMessage';
import type { DecoderId } from '../../services/decoders/decoderTypes';
import type { PayloadFormat } from '../../services/payloads/inspectPayload';
import type { TextEncoding } from '../../services/payloads/textEncoding';
import type { Message } from '../../types/topics';
import type { SearchInput } from './usePayloadSearch';

/** A format of the received bytes, or a decoder. */
export type PayloadView = PayloadFormat | DecoderId;

/** The user's choices, which stay while they step through the history or switch tabs. */
export interface ViewOptions {
  /** `undefined` lets each payload open in its own default view. */
  readonly view?: PayloadView;
  readonly encoding: TextEncoding;
  readonly isFullyLoaded: boolean;
  /** `undefined` while the search bar is closed. */
  readonly searchInput?: SearchInput;
}

export function isPayloadFormat(view: PayloadView | undefined): view is PayloadFormat {
  return view === 'json' || view === 'text' || view === 'hex';
}

/** Returns the chosen decoder if `message` offers it, or else its default decoder. */
export function selectDecoderId(
  message: Message,
  view: PayloadView | undefined,
  offeredDecoderIds: readonly DecoderId[],
): DecoderId | undefined {
  if (isPayloadFormat(view)) {
    return undefined;
  }
  return view && offeredDecoderIds.includes(view) ? view : getDefaultDecoderId(message);
}
