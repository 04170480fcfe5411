import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { LOOPBACK_HOST } from '../../../dev/testing/loopbackServer';
import type { MqttVersion, Qos } from '../../../src/types/mqtt';
import { findProgram } from './programs';

const SUBSCRIBER_TIMEOUT_SEC = 50;
const MESSAGE_PREFIX = 'message ';
/** The fields that `parseMessage` reads, separated by tabs. The payload is hex. */
const MESSAGE_FORMAT = `${MESSAGE_PREFIX}%q\\t%r\\t%x\\t%C\\t%P\\t%R\\t%D\\t%E\\t%t`;

interface ClientOptions {
  /** The port of a plain TCP listener. */
  port: number;
  topic: string;
  qos?: Qos;
  mqttVersion?: MqttVersion;
  /** More command-line arguments, such as `['-u', 'name']` or `['-D', 'publish', 'content-type', 'text']`. */
  extraArguments?: string[];
}

export interface ReceivedMessage {
  topic: string;
  payload: Buffer;
  qos: number;
  retain: boolean;
  contentType: string;
  /** As `key:value key:value`. */
  userProperties: string;
  responseTopic: string;
  /** As text. */
  correlationData: string;
  /** The remaining lifetime, or 0 without the property. */
  messageExpirySec: number;
}

function spawnClient(program: string, options: ClientOptions, programArguments: string[]) {
  const { port, topic, qos = 0, mqttVersion = '5', extraArguments = [] } = options;
  const version = mqttVersion === '5' ? 'mqttv5' : 'mqttv311';
  const commonArguments = ['-h', LOOPBACK_HOST, '-p', `${port}`, '-t', topic, '-q', `${qos}`, '-V', version];
  // On a pipe, mosquitto_sub would hold back the line that reports its SUBACK.
  const child = spawn(findProgram('stdbuf'), [
    '-oL',
    findProgram(program),
    ...commonArguments,
    ...programArguments,
    ...extraArguments,
  ]);
  let errorOutput = '';
  child.stderr.on('data', (data) => (errorOutput += data));
  const exited = once(child, 'close').then(([exitCode]) => {
    if (exitCode) throw new Error(`${program} exited with ${exitCode}: ${errorOutput}`);
  });
  return { child, exited };
}

/** Publishes one message with mosquitto_pub. */
export async function runMosquittoPub(
  options: ClientOptions & { payload: string | Uint8Array; retain?: boolean },
): Promise<void> {
  const { payload, retain } = options;
  const payloadFlag = payload.length === 0 ? '-n' : '-s';
  const { child, exited } = spawnClient(
    'mosquitto_pub',
    options,
    retain ? [payloadFlag, '-r'] : [payloadFlag],
  );
  child.stdin.end(payload.length === 0 ? undefined : payload);
  await exited;
}

function parseMessage(line: string): ReceivedMessage {
  const [
    qos,
    retain,
    hex,
    contentType,
    userProperties,
    responseTopic,
    correlationData,
    messageExpiry,
    topic,
  ] = line.slice(MESSAGE_PREFIX.length).split('\t');
  return {
    topic,
    payload: Buffer.from(hex, 'hex'),
    qos: Number(qos),
    retain: retain === '1',
    contentType,
    userProperties,
    responseTopic,
    correlationData,
    messageExpirySec: Number(messageExpiry),
  };
}

/**
 * Starts mosquitto_sub and resolves once it has subscribed. `messages` resolves when it has received
 * `messageCount` messages, or after `stop`.
 */
export async function startMosquittoSub(
  options: ClientOptions & { messageCount?: number },
): Promise<{ messages: Promise<ReceivedMessage[]>; stop(): void }> {
  const limits = ['-C', `${options.messageCount ?? 1}`, '-W', `${SUBSCRIBER_TIMEOUT_SEC}`];
  const { child, exited } = spawnClient('mosquitto_sub', options, ['-d', '-F', MESSAGE_FORMAT, ...limits]);
  const messages: ReceivedMessage[] = [];
  const subscribed = new Promise<void>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.startsWith('Subscribed')) resolve();
      if (line.startsWith(MESSAGE_PREFIX)) messages.push(parseMessage(line));
    });
  });
  await Promise.race([subscribed, exited]);
  return { messages: exited.then(() => messages), stop: () => child.kill() };
}
