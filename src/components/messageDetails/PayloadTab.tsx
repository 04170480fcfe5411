import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_LIVE_COMPARISON_BYTE_COUNT } from '../../services/changes/comparePayloads';
import { decodeMessage, getDecodedMessage } from '../../services/decoders/decodeMessage';
import type { DecoderId } from '../../services/decoders/decoderTypes';
import { formatByteCount } from '../../services/formatting';
import { MAX_INCOMING_PACKET_BYTE_COUNT } from '../../services/mqtt/PacketSplitter';
import { isPayloadSkipped } from '../../services/payloads/isPayloadSkipped';
import type { Message } from '../../types/topics';
import { DecodeFailureBanner } from '../decoders/DecodeFailureBanner';
import { ImageView } from '../decoders/ImageView';
import { PayloadToolbar } from '../payloads/PayloadToolbar';
import { PayloadViewer } from '../payloads/PayloadViewer';
import type { ViewOptions } from '../payloads/payloadViews';
import { Card, Divider } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

interface PayloadTabProps {
  message: Message;
  previousMessage: Message | undefined;
  decoderId: DecoderId | undefined;
  offeredDecoderIds: readonly DecoderId[];
  options: ViewOptions;
  onChangeOptions: (changes: Partial<ViewOptions>) => void;
}

/** The payload in the chosen view or through the chosen decoder, or the reason why there is none. */
export function PayloadTab({
  message,
  previousMessage,
  decoderId,
  ...viewerProps
}: PayloadTabProps): ReactNode {
  const result = useMemo(() => decoderId && decodeMessage(message, decoderId), [message, decoderId]);
  const decodedMessage = result?.kind === 'message' ? result.message : undefined;
  const appliedDecoderId = decodedMessage && decoderId;
  // Large payloads get no change marks, so their previous message is not worth decoding.
  const isComparable = (decodedMessage ?? message).size <= MAX_LIVE_COMPARISON_BYTE_COUNT;
  const comparedMessage = useMemo(
    () =>
      isComparable ? previousMessage && getDecodedMessage(previousMessage, appliedDecoderId) : undefined,
    [isComparable, previousMessage, appliedDecoderId],
  );

  if (isPayloadSkipped(message)) {
    return (
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title="Too large to load"
        message={`This payload is ${formatByteCount(message.size)}. Topicscope skips messages over ${formatByteCount(MAX_INCOMING_PACKET_BYTE_COUNT)} and stays connected.`}
      />
    );
  }
  if (message.size === 0) {
    return (
      <EmptyState
        icon="document-outline"
        tone="neutral"
        title="Empty"
        message="This message has no payload. Clients send one to clear a retained message or to trigger an action."
      />
    );
  }
  if (result?.kind === 'image') {
    return (
      <Card style={styles.imageCard}>
        <PayloadToolbar
          views={['image', 'text', 'hex']}
          selectedView="image"
          onChangeOptions={viewerProps.onChangeOptions}
        />
        <Divider />
        <ImageView image={result.image} />
      </Card>
    );
  }
  return (
    <>
      {decoderId && result?.kind === 'failure' && (
        <DecodeFailureBanner decoderId={decoderId} failure={result.failure} />
      )}
      <PayloadViewer
        message={decodedMessage ?? message}
        previousMessage={comparedMessage}
        decoderId={appliedDecoderId}
        {...viewerProps}
      />
    </>
  );
}

const styles = StyleSheet.create({ imageCard: { flex: 1 } });
