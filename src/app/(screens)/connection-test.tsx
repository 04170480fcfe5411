import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConnectionTestScreen } from '../../components/connectionTest/ConnectionTestScreen';

export default function ConnectionTestRoute(): ReactNode {
  const { brokerId } = useLocalSearchParams<{ brokerId?: string }>();
  return <ConnectionTestScreen brokerId={brokerId} />;
}
