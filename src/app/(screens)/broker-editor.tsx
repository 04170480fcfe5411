import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BrokerEditorScreen } from '../../components/brokerEditor/BrokerEditorScreen';

export default function BrokerEditorRoute(): ReactNode {
  const { brokerId } = useLocalSearchParams<{ brokerId?: string }>();
  return <BrokerEditorScreen brokerId={brokerId} />;
}
