import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { decodeTextParam } from '../../components/navigation/routes';
import { PublishScreen } from '../../components/publish/PublishScreen';

export default function PublishRoute(): ReactNode {
  const { brokerId, topic, messageId, templateId, payload } =
    useLocalSearchParams<
      Partial<Record<'brokerId' | 'topic' | 'messageId' | 'templateId' | 'payload', string>>
    >();
  return (
    <PublishScreen
      brokerId={brokerId}
      topic={decodeTextParam(topic)}
      messageId={messageId === undefined ? undefined : Number(messageId)}
      templateId={templateId}
      payload={decodeTextParam(payload)}
    />
  );
}
