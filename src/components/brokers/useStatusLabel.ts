import type { ConnectionState, ConnectionStatus } from '../../types/connection';
import type { Tone } from '../theme/tokens';
import type { IconName } from '../ui/Icon';
import { useClock } from '../ui/useClock';

export interface StatusLabel {
  label: string;
  tone: Tone;
  icon?: IconName;
}

const STATUS_LABELS: Record<ConnectionStatus, StatusLabel> = {
  disconnected: { label: 'Disconnected', tone: 'neutral' },
  connecting: { label: 'Connecting', tone: 'warning', icon: 'sync' },
  connected: { label: 'Connected', tone: 'success', icon: 'checkmark-circle' },
  reconnecting: { label: 'Reconnecting', tone: 'warning', icon: 'sync' },
  failed: { label: 'Failed', tone: 'error', icon: 'alert-circle' },
};

/** Returns the words for a connection state, with a live countdown while an attempt is scheduled. */
export function useStatusLabel({ status, nextAttemptAt, lastError }: ConnectionState): StatusLabel {
  const remainingSec = useClock(
    (nowMs) => (nextAttemptAt === undefined ? 0 : Math.ceil((nextAttemptAt - nowMs) / 1_000)),
    nextAttemptAt !== undefined,
  );

  if (status === 'reconnecting' && lastError?.code === 'noNetwork') {
    return { label: 'No network', tone: 'warning', icon: 'cloud-offline' };
  }
  if (status === 'reconnecting' && remainingSec > 0) {
    return { ...STATUS_LABELS.reconnecting, label: `Reconnecting in ${remainingSec} s` };
  }
  return STATUS_LABELS[status];
}
