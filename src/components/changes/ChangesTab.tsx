import { type ReactNode, useMemo, useState } from 'react';

import {
  MAX_COMPARISON_BYTE_COUNT,
  MAX_LIVE_COMPARISON_BYTE_COUNT,
} from '../../services/changes/comparePayloads';
import { getDecodedMessage } from '../../services/decoders/decodeMessage';
import type { DecoderId } from '../../services/decoders/decoderTypes';
import { formatByteCount } from '../../services/formatting';
import type { Message } from '../../types/topics';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ChangeList } from './ChangeList';

interface ChangesTabProps {
  message: Message;
  previousMessage: Message | undefined;
  decoderId: DecoderId | undefined;
}

/** What differs between a message and the one before it, after both are decoded. */
export function ChangesTab({ message, previousMessage, decoderId }: ChangesTabProps): ReactNode {
  const [requestedMessageId, setRequestedMessageId] = useState<number>();
  const current = useMemo(() => getDecodedMessage(message, decoderId), [message, decoderId]);
  const previous = useMemo(
    () => previousMessage && getDecodedMessage(previousMessage, decoderId),
    [previousMessage, decoderId],
  );

  if (previous === undefined) {
    return (
      <EmptyState
        icon="git-compare-outline"
        tone="neutral"
        title="Nothing to compare"
        message="This is the oldest stored message. Go to a newer one to see what changed."
      />
    );
  }
  const byteCount = Math.max(previous.size, current.size);
  if (byteCount > MAX_COMPARISON_BYTE_COUNT) {
    return (
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title="Too large to compare"
        message={`Payloads of up to ${formatByteCount(MAX_COMPARISON_BYTE_COUNT)} can be compared, and one of these is ${formatByteCount(byteCount)}. Export them to compare on a computer.`}
      />
    );
  }
  if (byteCount > MAX_LIVE_COMPARISON_BYTE_COUNT && requestedMessageId !== message.id) {
    return (
      <EmptyState
        icon="git-compare-outline"
        title="Large payload"
        message={`Comparing ${formatByteCount(byteCount)} can take a moment, so it is not done for every message.`}
      >
        <Button label="Compare" variant="secondary" onPress={() => setRequestedMessageId(message.id)} />
      </EmptyState>
    );
  }
  return <ChangeList message={current} previousMessage={previous} />;
}
