import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DeviceScreen } from '../../../../components/devices/DeviceScreen';
import { decodeTextParam } from '../../../../components/navigation/routes';

export default function DeviceRoute(): ReactNode {
  const { brokerId, baseTopic, ieeeAddress } = useLocalSearchParams<{
    brokerId: string;
    baseTopic?: string;
    ieeeAddress?: string;
  }>();
  return (
    <DeviceScreen
      brokerId={brokerId}
      baseTopic={decodeTextParam(baseTopic) ?? ''}
      ieeeAddress={ieeeAddress ?? ''}
    />
  );
}
