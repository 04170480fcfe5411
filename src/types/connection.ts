import type { ConnectionFailure, ServerLimits, SubscribeResult } from './mqtt';

export type ConnectionStatus = 'disconnected' | 'connecting' | 'connected' | 'reconnecting' | 'failed';

export type SubscriptionState = SubscribeResult | { filter: string; status: 'pending' };

export interface ConnectionState {
  readonly status: ConnectionStatus;
  readonly lastError?: ConnectionFailure;
  /** The number of failed attempts since the last connection that lasted. */
  readonly attemptCount: number;
  /** Epoch milliseconds of the next attempt, while one is scheduled. */
  readonly nextAttemptAt?: number;
  /** Epoch milliseconds of the current connection's CONNACK. */
  readonly connectedAt?: number;
  readonly subscriptions: readonly SubscriptionState[];
  readonly serverLimits?: ServerLimits;
  /** True after reason 0x8E or repeated short connections. */
  readonly isClientIdConflictSuspected: boolean;
}

export const DISCONNECTED_STATE: ConnectionState = {
  status: 'disconnected',
  attemptCount: 0,
  subscriptions: [],
  isClientIdConflictSuspected: false,
};
