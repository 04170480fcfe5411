import type { ConnectionFailure } from '../../types/mqtt';
import type { OpenSocket, TransportOptions } from '../../types/transport';
import { toConnectionFailure } from '../mqtt/MqttError';
import { openTransport } from '../transport/openTransport';

const PROBE_TIMEOUT_MS = 3_000;

/** The paths of Mosquitto, EMQX, HiveMQ, VerneMQ, RabbitMQ and AWS IoT. */
const COMMON_WEBSOCKET_PATHS = ['/mqtt', '/', '/ws'];

/** Finds out what a port speaks. No probe sends an MQTT packet, so none sends the login. */
export interface PortProbes {
  detectTls(): Promise<boolean>;
  /** Resolves with the first common path that accepts the WebSocket upgrade. */
  findWebSocketPath(): Promise<string | undefined>;
}

/** `target` holds the host, port and TLS options of the connection that failed. */
export function createPortProbes(openSocket: OpenSocket, target: TransportOptions): PortProbes {
  const { host, port, tls, signal } = target;

  /** Resolves with `undefined` when the transport opens. */
  async function probeTransport(options: Partial<TransportOptions>): Promise<ConnectionFailure | undefined> {
    const timeoutMs = Math.min(target.timeoutMs, PROBE_TIMEOUT_MS);
    try {
      (await openTransport(openSocket, { host, port, tls, signal, timeoutMs, ...options })).close();
      return undefined;
    } catch (error) {
      return toConnectionFailure(error);
    }
  }

  return {
    async detectTls() {
      const failure = await probeTransport({
        tls: { validation: 'full', serverName: host, alpnProtocols: [], trustAnchors: [] },
      });
      return (
        !failure || failure.code === 'clientCertificateRequired' || Boolean(failure.peerCertificates?.length)
      );
    },

    async findWebSocketPath() {
      for (const webSocketPath of COMMON_WEBSOCKET_PATHS) {
        const failure = await probeTransport({ webSocketPath });
        if (!failure) return webSocketPath;
        if (failure.code === 'timeout' || failure.code === 'aborted') break;
      }
      return undefined;
    },
  };
}
