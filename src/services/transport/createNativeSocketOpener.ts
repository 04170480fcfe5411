import type { BrokerSocketModule, NativeTlsOptions } from '../../../modules/broker-socket';
import {
  type ByteSocket,
  type OpenSocket,
  SOCKET_ERROR_CODES,
  type SocketOptions,
  type TlsOptions,
} from '../../types/transport';
import { decodeBase64, encodeBase64, toPlainUint8Array } from '../bytes';
import { createId } from '../identifiers';
import { SocketError, type SocketErrorDetails } from './SocketError';
import { waitWithTimeout } from './waitWithTimeout';

/**
 * The native side applies `timeoutMs` itself and reports how far it got. The later timer here covers
 * name resolution on Android, which takes no timeout.
 */
const NATIVE_TIMEOUT_MARGIN_MS = 500;

function toNativeTlsOptions({ identity, trustAnchors, ...options }: TlsOptions): NativeTlsOptions {
  return {
    ...options,
    trustAnchors: trustAnchors.map(encodeBase64),
    pkcs12: identity ? encodeBase64(identity.pkcs12) : '',
    passphrase: identity?.passphrase ?? '',
  };
}

/** Expo's own errors, such as a failed argument conversion, have other codes and become `socketFailed`. */
function createNativeError(nativeCode: unknown, message: string, details?: SocketErrorDetails): SocketError {
  const code = SOCKET_ERROR_CODES.find((knownCode) => knownCode === nativeCode) ?? 'socketFailed';
  return new SocketError(code, message, details);
}

function throwAsSocketError(error: Error & { code?: string }): never {
  throw createNativeError(error.code, error.message);
}

async function connectSocket(
  nativeModule: BrokerSocketModule,
  socketId: string,
  { host, port, timeoutMs, tls }: SocketOptions,
): Promise<ByteSocket> {
  const result = await nativeModule
    .open(socketId, host, port, timeoutMs, tls ? toNativeTlsOptions(tls) : null)
    .catch(throwAsSocketError);
  const { errorCode, errorMessage = '', tcpConnectMs } = result;
  const peerCertificates = result.peerCertificates.map(decodeBase64);
  if (errorCode) throw createNativeError(errorCode, errorMessage, { peerCertificates, tcpConnectMs });

  return {
    peerCertificates,
    tcpConnectMs: tcpConnectMs ?? 0,
    readChunk: () => nativeModule.read(socketId).then((chunk) => chunk ?? null, throwAsSocketError),
    writeChunk: (chunk) => nativeModule.write(socketId, toPlainUint8Array(chunk)).catch(throwAsSocketError),
    close: () => void nativeModule.close(socketId),
  };
}

/** Adapts the native module's four functions to `OpenSocket`. */
export function createNativeSocketOpener(nativeModule: BrokerSocketModule): OpenSocket {
  return async (options) => {
    const socketId = createId();
    try {
      const timeoutMs = options.timeoutMs + NATIVE_TIMEOUT_MARGIN_MS;
      return await waitWithTimeout(connectSocket(nativeModule, socketId, options), timeoutMs, options.signal);
    } catch (error) {
      void nativeModule.close(socketId);
      throw error;
    }
  };
}
