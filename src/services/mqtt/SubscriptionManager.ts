import type { Subscription } from '../../types/broker';
import type { SubscriptionState } from '../../types/connection';
import type { MqttClient, Qos, SubscribeResult } from '../../types/mqtt';
import { toConnectionFailure } from './MqttError';

const TOPIC_FILTER_INVALID = 0x8f;

/** Keeps a client's subscriptions equal to a list, across edits and connections. */
export class SubscriptionManager {
  private subscriptions: readonly Subscription[] | undefined;
  /** What the broker may hold. A resumed session keeps filters that were removed while offline. */
  private readonly sessionFilters = new Set<string>();
  private readonly requestedQosByFilter = new Map<string, Qos>();
  private readonly resultsByFilter = new Map<string, SubscribeResult>();
  private isConnected = false;
  private currentRunId = 0;

  constructor(
    private readonly client: MqttClient,
    private readonly onChange: (subscriptions: SubscriptionState[]) => void,
  ) {
    // The event also reports a SUBACK that a backlog of messages has delayed past its timeout.
    client.on('suback', (result) => this.recordResult(result));
  }

  start(isSessionPresent: boolean): void {
    if (!isSessionPresent) this.sessionFilters.clear();
    this.isConnected = true;
    void this.synchronize();
  }

  stop(): void {
    this.isConnected = false;
    this.currentRunId += 1;
    this.requestedQosByFilter.clear();
    this.resultsByFilter.clear();
  }

  /** `undefined` sends no request, which leaves a resumed session's subscriptions as they are. */
  setSubscriptions(subscriptions: readonly Subscription[] | undefined): void {
    this.subscriptions = subscriptions;
    if (this.isConnected) void this.synchronize();
  }

  /** Sends one request at a time, so that a broker that closes the socket does so over a known filter. */
  private async synchronize(): Promise<void> {
    const { subscriptions } = this;
    if (!subscriptions) return;
    const runId = ++this.currentRunId;
    const filters = subscriptions.map(({ filter }) => filter);
    this.reportStates();

    for (const filter of [...this.sessionFilters]) {
      if (!filters.includes(filter)) await this.unsubscribe(filter);
      if (runId !== this.currentRunId) return;
    }
    for (const { filter, qos } of subscriptions) {
      if (this.requestedQosByFilter.get(filter) !== qos) await this.subscribe(filter, qos);
      if (runId !== this.currentRunId) return;
    }
  }

  private async subscribe(filter: string, qos: Qos): Promise<void> {
    this.sessionFilters.add(filter);
    this.requestedQosByFilter.set(filter, qos);
    try {
      await this.client.subscribe(filter, qos);
    } catch (error) {
      // After a timeout the subscription stays pending. A lost connection is reported by the client.
      if (toConnectionFailure(error).code === 'invalidTopic') {
        this.recordResult({ filter, status: 'rejected', reasonCode: TOPIC_FILTER_INVALID });
      }
    }
  }

  private async unsubscribe(filter: string): Promise<void> {
    this.requestedQosByFilter.delete(filter);
    this.resultsByFilter.delete(filter);
    try {
      await this.client.unsubscribe(filter);
      if (!this.requestedQosByFilter.has(filter)) this.sessionFilters.delete(filter);
    } catch {
      // The filter stays in `sessionFilters`, so the next run tries again.
    }
  }

  private recordResult(result: SubscribeResult): void {
    if (!this.requestedQosByFilter.has(result.filter)) return;
    this.resultsByFilter.set(result.filter, result);
    this.reportStates();
  }

  private reportStates(): void {
    const { subscriptions = [] } = this;
    this.onChange(
      subscriptions.map(({ filter }) => this.resultsByFilter.get(filter) ?? { filter, status: 'pending' }),
    );
  }
}
