import { DISCONNECTED_STATE, type ConnectionState } from '../../types/connection';
import { useAppStore } from '../app/useAppStore';

export function useConnectionState(brokerId: string): ConnectionState {
  return useAppStore('connectionStore', ({ connections }) => connections[brokerId] ?? DISCONNECTED_STATE);
}
