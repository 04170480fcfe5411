import { startPeriodicTasks } from './periodicTasks';
import type { RunningBroker } from './startBroker';

const PUBLISH_INTERVAL_MS = 5_000;

/** Publishes the broker's own figures under Mosquitto's `$SYS` names. Returns the function that stops it. */
export function startSystemTopics(broker: RunningBroker): () => void {
  const startedAt = Date.now();
  let messageCount = 0;
  let byteCount = 0;

  function countMessage({ topic, payload }: { topic: string; payload: Buffer | string }): void {
    if (topic.startsWith('$')) return;
    messageCount += 1;
    byteCount += payload.length;
  }

  function publishFigures(): void {
    const figures = {
      version: 'aedes (Topicscope sample broker)',
      uptime: `${Math.round((Date.now() - startedAt) / 1_000)} seconds`,
      'clients/connected': broker.aedes.connectedClients,
      'messages/received': messageCount,
      'bytes/received': byteCount,
      'heap/current': process.memoryUsage().heapUsed,
    };
    for (const [name, value] of Object.entries(figures)) {
      void broker.publish(`$SYS/broker/${name}`, String(value), { retain: true });
    }
  }

  broker.aedes.on('publish', countMessage);
  const stopTasks = startPeriodicTasks([{ intervalMs: PUBLISH_INTERVAL_MS, run: publishFigures }]);
  return () => {
    stopTasks();
    broker.aedes.off('publish', countMessage);
  };
}
