import { memo, type ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { getDefaultDecoderId } from '../../services/decoders/decodeMessage';
import { formatByteCount } from '../../services/formatting';
import { previewPayload } from '../../services/payloads/previewPayload';
import type { MqttMessage } from '../../types/mqtt';
import { DECODER_LABELS } from '../decoders/decoderLabels';
import { AppText } from '../ui/AppText';
import { HighlightedSpans } from './HighlightedSpans';

interface PayloadPreviewProps {
  message: MqttMessage;
  /** Text before the payload, such as the subtopic that it came from. */
  prefix?: string;
  style?: StyleProp<TextStyle>;
}

function PreviewLabel({ children }: { children: string }): ReactNode {
  return <AppText variant="secondary">{children}</AppText>;
}

function PreviewContent({ message }: { message: MqttMessage }): ReactNode {
  if (message.size > message.payload.length) {
    return <PreviewLabel>{`Too large to load · ${formatByteCount(message.size)}`}</PreviewLabel>;
  }
  if (message.size === 0) {
    return <PreviewLabel>Empty</PreviewLabel>;
  }
  const content = previewPayload(message.payload);
  if (content.kind === 'text') {
    return <HighlightedSpans spans={content.tokens} />;
  }
  const decoderId = getDefaultDecoderId(message);
  const formatLabel = decoderId ? DECODER_LABELS[decoderId] : 'Binary';
  return (
    <>
      <PreviewLabel>{`${formatLabel} · ${formatByteCount(message.size)} · `}</PreviewLabel>
      {content.hexText}
    </>
  );
}

/** One highlighted line from the first bytes of a payload. */
export const PayloadPreview = memo(function PayloadPreview({ message, prefix, style }: PayloadPreviewProps) {
  return (
    <AppText variant="mono" color="textSecondary" numberOfLines={1} style={style}>
      {prefix !== undefined && `${prefix} `}
      <PreviewContent message={message} />
    </AppText>
  );
});
