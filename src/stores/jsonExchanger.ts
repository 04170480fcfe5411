import type { StoreApi } from 'zustand/vanilla';

import { MqttError } from '../services/mqtt/MqttError';
import { encodeText } from '../services/payloads/textEncoding';
import { parseJsonObject } from '../services/zigbee2mqtt/jsonPayload';
import type { JsonObject } from '../types/zigbee2mqtt';
import type { ConnectionStoreState } from './connectionStore';
import type { TopicState } from './topicStore';

export interface JsonExchangeContext {
  topicStore: StoreApi<TopicState>;
  connectionStore: StoreApi<ConnectionStoreState>;
}

interface Exchange {
  topic: string;
  content: JsonObject;
  answerTopic: string;
  isAnswer(content: JsonObject): boolean;
  timeoutMs: number;
}

export interface JsonExchanger {
  /** Rejects with `notConnected` instead of opening a connection. */
  publishJson(brokerId: string, topic: string, content: JsonObject): Promise<void>;
  /** Resolves with the first answer that arrives after the call, or with `undefined` on a timeout. */
  exchangeMessages(brokerId: string, exchange: Exchange): Promise<JsonObject | undefined>;
  /** Stops waiting for every answer. */
  dispose(): void;
}

/** Publishes JSON requests and finds their answers in the topic tree. */
export function createJsonExchanger({ topicStore, connectionStore }: JsonExchangeContext): JsonExchanger {
  const stopFunctions = new Set<() => void>();

  async function publishJson(brokerId: string, topic: string, content: JsonObject): Promise<void> {
    const { connections, publish } = connectionStore.getState();
    const connection = connections[brokerId];
    // A connection opened for the command would not yet be subscribed to the answer.
    if (connection?.status !== 'connected') {
      throw new MqttError('notConnected', `broker ${brokerId} is not connected for topic ${topic}`);
    }
    // At QoS 1 an MQTT 5 broker reports a denied publish.
    const qos = connection.serverLimits?.maximumQos === 0 ? 0 : 1;
    const payload = encodeText(JSON.stringify(content));
    await publish(brokerId, { topic, payload, qos, retain: false }, { keepConnected: true });
  }

  async function exchangeMessages(brokerId: string, exchange: Exchange): Promise<JsonObject | undefined> {
    const { getLiveReader } = topicStore.getState();
    let lastCheckedId = getLiveReader(brokerId).getLatestMessage(exchange.answerTopic)?.id ?? -1;

    function findAnswer(): JsonObject | undefined {
      const history = getLiveReader(brokerId).getHistory(exchange.answerTopic);
      for (const { id, payload } of history.filter((message) => message.id > lastCheckedId)) {
        lastCheckedId = id;
        const content = parseJsonObject(payload);
        if (content && exchange.isAnswer(content)) return content;
      }
      return undefined;
    }

    await publishJson(brokerId, exchange.topic, exchange.content);
    return new Promise((resolve) => {
      const timer = setTimeout(() => finish(findAnswer()), exchange.timeoutMs);
      const unsubscribe = topicStore.subscribe(checkForAnswer);

      function stop(): void {
        clearTimeout(timer);
        unsubscribe();
        stopFunctions.delete(stop);
      }
      function finish(answer: JsonObject | undefined): void {
        stop();
        resolve(answer);
      }
      function checkForAnswer(): void {
        const answer = findAnswer();
        if (answer) finish(answer);
      }

      stopFunctions.add(stop);
      checkForAnswer();
    });
  }

  return { publishJson, exchangeMessages, dispose: () => stopFunctions.forEach((stop) => stop()) };
}
