import type { Subscription } from '../../types/broker';
import type { MqttClient } from '../../types/mqtt';
import type { RequiredUpdate } from './brokerChanges';
import { MqttError } from './MqttError';
import { ReconnectingClient, type ReconnectingClientContext } from './ReconnectingClient';

export const PROBE_TIMEOUT_MS = 3_000;

export interface BrokerConnectionContext extends ReconnectingClientContext {
  getSubscriptions(): readonly Subscription[];
}

export function createNoNetworkError(): MqttError {
  return new MqttError('noNetwork', 'networkType is none');
}

/** Decides when one broker is connected: for the user until they disconnect, or for the length of a task. */
export class BrokerConnection {
  private readonly connection: ReconnectingClient;
  private temporarySubscriptions: readonly Subscription[] = [];
  private runningTaskCount = 0;
  private isProbeDue = false;
  private runningProbe: Promise<unknown> | undefined;

  constructor(private readonly context: BrokerConnectionContext) {
    this.connection = new ReconnectingClient(context);
  }

  /** True while the broker is connected, or being connected, because the user asked for it. */
  get isKeptConnected(): boolean {
    return this.connection.isReconnectEnabled && this.connection.isActive;
  }

  /** Connects and stays connected. While reconnecting, it retries at once. */
  connect({ isRestoring }: { isRestoring: boolean }): void {
    this.connection.isReconnectEnabled = true;
    this.updateSubscriptions();
    if (this.connection.isActive) this.connection.retryNow();
    else this.connection.start(isRestoring);
  }

  disconnect(): Promise<void> {
    this.connection.isReconnectEnabled = false;
    return this.connection.stop();
  }

  /** Runs `task` once connected. A connection that exists only for tasks is closed after the last one. */
  async runTask<Result>(task: (client: MqttClient) => Promise<Result>): Promise<Result> {
    const { connection } = this;
    this.runningTaskCount += 1;
    try {
      if (!connection.isActive) this.startTaskConnection();
      // A QoS 0 message written to a dead socket would be reported as sent.
      if (this.isProbeDue) this.probe();
      if (this.runningProbe) await this.runningProbe;
      if (!connection.isActive) throw new MqttError('notConnected', 'The connection ended before the task');
      await connection.waitUntilConnected();
      return await task(this.context.client);
    } finally {
      this.runningTaskCount -= 1;
      if (this.runningTaskCount === 0 && !connection.isReconnectEnabled) await connection.stop();
    }
  }

  /** Returns the function that removes the subscription. */
  addTemporarySubscription(filter: string): () => void {
    const subscription: Subscription = { filter, qos: 0 };
    this.temporarySubscriptions = [...this.temporarySubscriptions, subscription];
    this.updateSubscriptions();
    return () => {
      this.temporarySubscriptions = this.temporarySubscriptions.filter((other) => other !== subscription);
      this.updateSubscriptions();
    };
  }

  /** Also retries a failed connection, since the change is the user's attempt to repair it. */
  handleSettingsChange(requiredUpdate: RequiredUpdate): void {
    const { connection } = this;
    if (!connection.isReconnectEnabled) return;
    const isAwaitingNetwork = connection.isActive && connection.state.lastError?.code === 'noNetwork';
    if (requiredUpdate === 'reconnect' && !isAwaitingNetwork) connection.start(false);
    else connection.retryNow();
    this.updateSubscriptions();
  }

  handleNetworkLoss(): void {
    this.connection.interrupt(createNoNetworkError());
  }

  /** A suspended app's socket can die without an error. */
  handleSuspension(): void {
    this.isProbeDue = true;
  }

  /** Checks the connection, and reconnects at once if it is dead or waiting to retry. */
  probe(): void {
    this.isProbeDue = false;
    this.connection.retryNow();
    if (this.connection.state.status !== 'connected') return;
    this.runningProbe ??= this.context.client
      .ping(PROBE_TIMEOUT_MS)
      .catch(() => this.connection.retryNow())
      .finally(() => (this.runningProbe = undefined));
  }

  private startTaskConnection(): void {
    this.connection.isReconnectEnabled = false;
    this.updateSubscriptions();
    this.connection.start(false);
  }

  private updateSubscriptions(): void {
    if (!this.connection.isReconnectEnabled) return this.connection.setSubscriptions(undefined);
    const subscriptions = [...this.context.getSubscriptions(), ...this.temporarySubscriptions];
    this.connection.setSubscriptions(
      subscriptions.filter(
        ({ filter }, index) => subscriptions.findIndex((other) => other.filter === filter) === index,
      ),
    );
  }
}
