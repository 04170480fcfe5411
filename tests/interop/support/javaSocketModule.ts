import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import type { BrokerSocketModule, NativeOpenResult } from '../../../modules/broker-socket';
import { findProgram } from './programs';

const CORE_SOURCE_DIRECTORY = path.join(__dirname, '../../../modules/broker-socket/android/src/main/java');

/** Android's API level 29 has the ALPN methods of Java 9 and few later ones. */
const JAVAC_OPTIONS = ['--release', '9', '-Xlint:all,-options', '-Werror'];

interface BridgeResponse {
  callId: string;
  value?: unknown;
  code?: string;
  message?: string;
}

export interface JavaSocketModule {
  nativeModule: BrokerSocketModule;
  /** Resolves once the JVM has exited, which it does only after every socket thread has ended. */
  close(): Promise<void>;
}

/** Compiles and runs the Android core on the JDK. `full` validation trusts the CA at `systemRootPath`. */
export async function startJavaSocketModule(systemRootPath: string): Promise<JavaSocketModule> {
  const directory = mkdtempSync(path.join(tmpdir(), 'topicscope-java-'));
  const bridgePath = path.join(__dirname, 'SocketBridge.java');
  await promisify(execFile)(findProgram('javac'), [
    ...JAVAC_OPTIONS,
    '-sourcepath',
    CORE_SOURCE_DIRECTORY,
    '-d',
    directory,
    bridgePath,
  ]);

  const trustStorePath = path.join(directory, 'roots.p12');
  const child = spawn(
    findProgram('java'),
    ['-cp', directory, 'SocketBridge', systemRootPath, trustStorePath],
    {
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const responseHandlers = new Map<string, (response: BridgeResponse) => void>();
  createInterface(child.stdout).on('line', (line) => {
    const response: BridgeResponse = JSON.parse(line);
    responseHandlers.get(response.callId)?.(response);
  });

  async function callBridge<Value>(...fields: unknown[]): Promise<Value> {
    const callId = String(responseHandlers.size);
    child.stdin.write(`${[callId, ...fields].join('\t')}\n`);
    const { value, code, message } = await new Promise<BridgeResponse>((resolve) =>
      responseHandlers.set(callId, resolve),
    );
    if (code) throw Object.assign(new Error(message), { code });
    return value as Value;
  }

  const nativeModule: BrokerSocketModule = {
    open(socketId, host, port, timeoutMs, tls) {
      const tlsFields = tls
        ? [tls.validation, tls.serverName, tls.alpnProtocols, tls.trustAnchors, tls.pkcs12, tls.passphrase]
        : [];
      return callBridge<NativeOpenResult>('open', socketId, host, port, timeoutMs, ...tlsFields);
    },
    async read(socketId) {
      const base64 = await callBridge<string>('read', socketId);
      return base64 ? new Uint8Array(Buffer.from(base64, 'base64')) : undefined;
    },
    write: (socketId, chunk) => callBridge('write', socketId, Buffer.from(chunk).toString('base64')),
    close: (socketId) => callBridge('close', socketId),
  };
  // The first response marks the end of the JVM's startup, which must not count against a test's timeout.
  await nativeModule.close('');

  return {
    nativeModule,
    async close() {
      child.stdin.end();
      await once(child, 'close');
      rmSync(directory, { recursive: true });
    },
  };
}
