import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePorts, LOOPBACK_HOST } from '../../../dev/testing/loopbackServer';
import { type BrokerOptions, type ListenerOptions, writeMosquittoConfig } from './mosquittoConfig';
import { findProgram } from './programs';

const DEFAULT_LISTENERS = { tcp: {}, ws: { isWebSocket: true } };
const READY_LOG_LINE = /mosquitto version \S+ running/;

export interface MosquittoOptions<ListenerName extends string> extends BrokerOptions {
  /** Defaults to `tcp` and `ws`. Mosquitto needs at least one listener that is not WebSocket. */
  listeners?: Record<ListenerName, ListenerOptions>;
}

export interface Mosquitto<ListenerName extends string = keyof typeof DEFAULT_LISTENERS> {
  host: string;
  ports: Record<ListenerName, number>;
  /** Everything that the broker has logged, across restarts. */
  getLog(): string;
  /** Ends the process and keeps the ports and files for `start`. SIGKILL simulates a crash. */
  stop(signal?: NodeJS.Signals): Promise<void>;
  start(): Promise<void>;
  restart(): Promise<void>;
  /** SIGSTOP makes the broker silent with its sockets open, and SIGCONT resumes it. */
  sendSignal(signal: NodeJS.Signals): void;
  /** Ends the process and deletes its files. */
  close(): Promise<void>;
}

function waitUntilRunning(child: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    let startupLog = '';
    child.stderr?.on('data', function checkLog(data) {
      startupLog += data;
      if (!READY_LOG_LINE.test(startupLog)) return;
      child.stderr?.off('data', checkLog);
      resolve();
    });
    child.on('close', (exitCode) => reject(new Error(`mosquitto exited with ${exitCode}:\n${startupLog}`)));
  });
}

/** Starts Mosquitto on ephemeral loopback ports. */
export async function startMosquitto<ListenerName extends string = keyof typeof DEFAULT_LISTENERS>(
  options: MosquittoOptions<ListenerName> = {},
): Promise<Mosquitto<ListenerName>> {
  const programPath = findProgram('mosquitto');
  const listeners = Object.entries<ListenerOptions>(options.listeners ?? DEFAULT_LISTENERS);
  const ports = await findFreePorts(listeners.length);
  const directory = mkdtempSync(path.join(tmpdir(), 'topicscope-mosquitto-'));
  const configPath = writeMosquittoConfig(
    directory,
    listeners.map(([, listener], index) => [ports[index], listener]),
    options,
  );
  let child: ChildProcess;
  let log = '';

  async function start(): Promise<void> {
    child = spawn(programPath, ['-c', configPath], { stdio: ['ignore', 'ignore', 'pipe'] });
    child.stderr?.on('data', (data) => (log += data));
    await waitUntilRunning(child);
  }

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (child.kill(signal)) await once(child, 'close');
  }

  await start();
  return {
    host: LOOPBACK_HOST,
    ports: Object.fromEntries(listeners.map(([name], index) => [name, ports[index]])) as Record<
      ListenerName,
      number
    >,
    getLog: () => log,
    start,
    stop,
    restart: () => stop().then(start),
    sendSignal: (signal) => child.kill(signal),
    async close() {
      await stop('SIGKILL');
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
