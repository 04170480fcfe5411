import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { decodeTextParam } from '../../../../components/navigation/routes';
import { BrokerScreen } from '../../../../components/topics/BrokerScreen';

export default function BrokerRoute(): ReactNode {
  const { brokerId, path, tab, topic, messageId } = useLocalSearchParams<{
    brokerId: string;
    path?: string;
    tab?: string;
    topic?: string;
    messageId?: string;
  }>();
  return (
    <BrokerScreen
      brokerId={brokerId}
      path={decodeTextParam(path) ?? null}
      tab={tab}
      topic={decodeTextParam(topic)}
      messageId={Number(messageId) || undefined}
    />
  );
}
