import type { Subscription } from '../../types/broker';
import { DISCONNECTED_STATE, type ConnectionState } from '../../types/connection';
import type {
  ConnectionFailure,
  ConnectOptions,
  ConnectResult,
  MqttClient,
  MqttMessage,
} from '../../types/mqtt';
import { Deferred } from './Deferred';
import { MqttError, toConnectionFailure } from './MqttError';
import { getReconnectDelayMs, isRetryable } from './reconnectPolicy';
import { SubscriptionManager } from './SubscriptionManager';

/** A connection that has lasted this long resets the backoff. */
export const STABLE_CONNECTION_MS = 30_000;
/** An MQTT 3.1.1 broker gives no reason for a takeover, so this many short connections suggest one. */
const CONFLICT_SHORT_CONNECTION_COUNT = 3;

export interface ReconnectingClientContext {
  readonly client: MqttClient;
  /** Called for each attempt. A rejection fails the attempt. */
  loadConnectOptions(): Promise<ConnectOptions>;
  openMessageSink(): (message: MqttMessage) => void;
  onStateChange(state: ConnectionState): void;
}

/** The connection state machine of one broker. */
export class ReconnectingClient {
  state = DISCONNECTED_STATE;
  /** While false, a failed attempt or a lost connection ends in `disconnected`. */
  isReconnectEnabled = false;
  private readonly subscriptionManager: SubscriptionManager;
  /** Rises whenever an attempt starts or ends, which makes an earlier attempt's outcome stale. */
  private attemptId = 0;
  private isAttemptRunning = false;
  private attemptOutcome: Deferred<void> | undefined;
  /** Waits for the next attempt, or for the connection to become stable. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private shortConnectionCount = 0;
  private removeMessageSink: (() => void) | undefined;

  constructor(private readonly context: ReconnectingClientContext) {
    const { client } = context;
    this.subscriptionManager = new SubscriptionManager(client, (subscriptions) =>
      this.setState({ ...this.state, subscriptions }),
    );
    // A resumed session's messages can arrive before `connect` resolves.
    client.on('state', (clientState) => {
      this.removeMessageSink?.();
      this.removeMessageSink =
        clientState === 'connected' ? client.on('message', context.openMessageSink()) : undefined;
    });
    client.on('error', (failure) => this.handleLostConnection(failure));
  }

  get isActive(): boolean {
    return this.state.status !== 'disconnected' && this.state.status !== 'failed';
  }

  /** Connects afresh, from any state. `isAutomatic` is true when no user is waiting for the outcome. */
  start(isAutomatic: boolean): void {
    void this.closeConnection();
    this.shortConnectionCount = 0;
    this.setState({ ...DISCONNECTED_STATE, status: 'connecting' });
    void this.runAttempt(isAutomatic);
  }

  /** Skips the rest of the backoff delay. Does nothing in any other state. */
  retryNow(): void {
    if (this.state.status !== 'reconnecting' || this.isAttemptRunning) return;
    clearTimeout(this.timer);
    this.setState({ ...this.state, nextAttemptAt: undefined });
    void this.runAttempt(true);
  }

  stop(): Promise<void> {
    const closing = this.closeConnection();
    this.settleAttempt(new MqttError('notConnected', 'The connection attempt was stopped'));
    this.setState(DISCONNECTED_STATE);
    return closing;
  }

  /** Ends the connection or its attempt as if `failure` had occurred. */
  interrupt(failure: ConnectionFailure): void {
    if (!this.isActive) return;
    void this.closeConnection();
    this.handleFailure(failure, true);
  }

  /** Call while active. Rejects with the failure of the next attempt, even if retries continue. */
  async waitUntilConnected(): Promise<void> {
    if (this.state.status === 'connected') return;
    this.attemptOutcome ??= new Deferred();
    const { promise } = this.attemptOutcome;
    this.retryNow();
    await promise;
  }

  setSubscriptions(subscriptions: readonly Subscription[] | undefined): void {
    this.subscriptionManager.setSubscriptions(subscriptions);
  }

  private setState(state: ConnectionState): void {
    this.state = state;
    this.context.onStateChange(state);
  }

  private closeConnection(): Promise<void> {
    this.attemptId += 1;
    this.isAttemptRunning = false;
    clearTimeout(this.timer);
    this.subscriptionManager.stop();
    return this.context.client.disconnect();
  }

  private settleAttempt(failure?: ConnectionFailure): void {
    if (failure) this.attemptOutcome?.reject(failure);
    else this.attemptOutcome?.resolve();
    this.attemptOutcome = undefined;
  }

  private async runAttempt(isAutomatic: boolean): Promise<void> {
    const attemptId = ++this.attemptId;
    this.isAttemptRunning = true;
    try {
      const options = await this.context.loadConnectOptions();
      if (attemptId !== this.attemptId) return;
      const result = await this.context.client.connect(options);
      if (attemptId === this.attemptId) this.handleConnected(result);
    } catch (error) {
      if (attemptId !== this.attemptId) return;
      const failure = toConnectionFailure(error);
      this.isAttemptRunning = false;
      this.handleFailure(failure, isRetryable(failure, isAutomatic));
    }
  }

  private handleConnected({ isSessionPresent, serverLimits }: ConnectResult): void {
    this.isAttemptRunning = false;
    this.timer = setTimeout(() => {
      this.shortConnectionCount = 0;
      this.setState({ ...this.state, attemptCount: 0, isClientIdConflictSuspected: false });
    }, STABLE_CONNECTION_MS);
    this.setState({
      ...this.state,
      status: 'connected',
      lastError: undefined,
      connectedAt: Date.now(),
      serverLimits,
    });
    this.subscriptionManager.start(isSessionPresent);
    this.settleAttempt();
  }

  private handleLostConnection(failure: ConnectionFailure): void {
    const isShort = Date.now() - (this.state.connectedAt ?? Date.now()) < STABLE_CONNECTION_MS;
    const isUnexplained = failure.code === 'connectionClosed';
    this.shortConnectionCount = isShort && isUnexplained ? this.shortConnectionCount + 1 : 0;
    this.interrupt(failure);
  }

  private handleFailure(failure: ConnectionFailure, shouldRetry: boolean): void {
    this.settleAttempt(failure);
    const { attemptCount } = this.state;
    const isClientIdConflictSuspected =
      failure.code === 'sessionTakenOver' ||
      (failure.code === 'connectionClosed' && this.shortConnectionCount >= CONFLICT_SHORT_CONNECTION_COUNT);
    const state = { ...DISCONNECTED_STATE, lastError: failure, attemptCount, isClientIdConflictSuspected };

    if (!this.isReconnectEnabled) {
      this.setState(DISCONNECTED_STATE);
    } else if (!shouldRetry) {
      this.setState({ ...state, status: 'failed' });
    } else if (failure.code === 'noNetwork') {
      // No timer: the network's return starts the next attempt.
      this.setState({ ...state, status: 'reconnecting' });
    } else {
      const delayMs = getReconnectDelayMs(attemptCount);
      this.timer = setTimeout(() => this.retryNow(), delayMs);
      const nextAttemptAt = Date.now() + delayMs;
      this.setState({ ...state, status: 'reconnecting', attemptCount: attemptCount + 1, nextAttemptAt });
    }
  }
}
