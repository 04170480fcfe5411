import type { ByteSocket, OpenSocket, TransportOptions } from '../../types/transport';
import { toSocketError } from './SocketError';
import { upgradeToWebSocket } from './upgradeToWebSocket';
import { verifyServerName } from './verifyServerName';
import { waitWithTimeout } from './waitWithTimeout';

/**
 * Opens a stream that can carry MQTT packets, within `timeoutMs` overall. Nothing is written before
 * the server's certificate is accepted. Every rejection is a `SocketError` and leaves no socket open.
 */
export async function openTransport(openSocket: OpenSocket, options: TransportOptions): Promise<ByteSocket> {
  const { webSocketPath, onSocketOpen, onTransportOpen, ...socketOptions } = options;
  const deadline = Date.now() + options.timeoutMs;
  const socket = await openSocket(socketOptions);

  try {
    if (options.tls?.validation === 'selfSigned') verifyServerName(socket.peerCertificates, options.tls);
    onSocketOpen?.(socket);

    const opening =
      webSocketPath === undefined
        ? Promise.resolve(socket)
        : upgradeToWebSocket(socket, socketOptions, webSocketPath);
    const transport = await waitWithTimeout(opening, Math.max(deadline - Date.now(), 0), options.signal);
    onTransportOpen?.();
    return transport;
  } catch (error) {
    socket.close();
    throw toSocketError(error, {
      peerCertificates: socket.peerCertificates,
      tcpConnectMs: socket.tcpConnectMs,
    });
  }
}
