import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MessageScreen } from '../../../../components/messageDetails/MessageScreen';
import { decodeTextParam, type MessageTab } from '../../../../components/navigation/routes';

export default function MessageRoute(): ReactNode {
  const { brokerId, topic, messageId, tab, query, matchCase } = useLocalSearchParams<{
    brokerId: string;
    topic?: string;
    messageId?: string;
    tab?: MessageTab;
    query?: string;
    matchCase?: string;
  }>();
  return (
    <MessageScreen
      brokerId={brokerId}
      topic={decodeTextParam(topic) ?? ''}
      messageId={messageId === undefined ? undefined : Number(messageId)}
      tab={tab}
      query={decodeTextParam(query)}
      matchCase={matchCase === 'true'}
    />
  );
}
