import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { useAppStore } from '../app/useAppStore';
import { useConnectionState } from '../connection/useConnectionState';

function ActiveKeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the display on while the setting is on and the broker is connected or about to be. */
export function KeepAwake({ brokerId }: { brokerId: string }): ReactNode {
  const keepScreenAwake = useAppStore('settingsStore', (state) => state.keepScreenAwake);
  const { status } = useConnectionState(brokerId);
  return keepScreenAwake && status !== 'disconnected' && status !== 'failed' ? <ActiveKeepAwake /> : null;
}
