import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { decodeTextParam } from '../../../../components/navigation/routes';
import { RetainedScreen } from '../../../../components/retained/RetainedScreen';

export default function RetainedRoute(): ReactNode {
  const { brokerId, path, isTopicOnly } = useLocalSearchParams<{
    brokerId: string;
    path?: string;
    isTopicOnly?: string;
  }>();
  return (
    <RetainedScreen
      brokerId={brokerId}
      path={decodeTextParam(path) ?? null}
      isTopicOnly={isTopicOnly === 'true'}
    />
  );
}
