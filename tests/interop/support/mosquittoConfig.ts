import { pbkdf2Sync, randomBytes } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { machine, userInfo } from 'node:os';
import path from 'node:path';

import {
  getCertificatePath,
  type ServerCertificateName,
} from '../../../dev/certificates/brokers/brokerCertificates';
import { LOOPBACK_HOST } from '../../../dev/testing/loopbackServer';

const PLUGIN_FILE_NAME = 'mosquitto_dynamic_security.so';
const PLUGIN_DIRECTORIES = [
  `/usr/lib/${machine()}-linux-gnu`,
  '/usr/lib',
  '/usr/lib64',
  '/usr/local/lib',
  '/opt/homebrew/lib',
];
const PASSWORD_ITERATION_COUNT = 101;

export interface ListenerOptions {
  isWebSocket?: boolean;
  /** Turns TLS on. */
  certificate?: ServerCertificateName;
  /** Demands a client certificate issued by `ca`. */
  requiresClientCertificate?: boolean;
  /** More lines of mosquitto.conf for this listener. */
  configLines?: string[];
}

export interface BrokerOptions {
  /** Passwords by user name. When set, anonymous clients are refused. */
  logins?: Record<string, string>;
  /** The dynamic security plugin refuses subscriptions and publishes that match these filters. */
  deniedFilters?: string[];
  /** More lines of mosquitto.conf, such as `max_qos 1` or `persistence true`. */
  configLines?: string[];
}

function findPluginPath(): string {
  const pluginPath = PLUGIN_DIRECTORIES.map((directory) => path.join(directory, PLUGIN_FILE_NAME)).find(
    existsSync,
  );
  if (!pluginPath)
    throw new Error(`Mosquitto's ${PLUGIN_FILE_NAME} is not in ${PLUGIN_DIRECTORIES.join(', ')}`);
  return pluginPath;
}

function createSecurityConfig({ logins = {}, deniedFilters = [] }: BrokerOptions) {
  const roles = [{ rolename: 'restricted' }];
  const clients = Object.entries(logins).map(([username, password]) => {
    const salt = randomBytes(12);
    const hash = pbkdf2Sync(password, salt, PASSWORD_ITERATION_COUNT, 64, 'sha512');
    return {
      username,
      password: hash.toString('base64'),
      salt: salt.toString('base64'),
      iterations: PASSWORD_ITERATION_COUNT,
      roles,
    };
  });
  const acls = deniedFilters.flatMap((topic) =>
    ['subscribePattern', 'publishClientSend'].map((acltype) => ({ acltype, topic, allow: false })),
  );
  return {
    defaultACLAccess: {
      publishClientSend: true,
      publishClientReceive: true,
      subscribe: true,
      unsubscribe: true,
    },
    clients,
    groups: [{ groupname: 'anonymous', roles }],
    anonymousGroup: 'anonymous',
    roles: [{ ...roles[0], acls }],
  };
}

function getListenerLines(port: number, listener: ListenerOptions, sharedLines: string[]): string[] {
  const { isWebSocket, certificate, requiresClientCertificate, configLines = [] } = listener;
  const lines = [`listener ${port} ${LOOPBACK_HOST}`, 'socket_domain ipv4'];
  if (isWebSocket) lines.push('protocol websockets');
  if (certificate) {
    lines.push(
      `certfile ${getCertificatePath(certificate)}`,
      `keyfile ${getCertificatePath(certificate, 'key')}`,
    );
  }
  if (requiresClientCertificate) lines.push(`cafile ${getCertificatePath('ca')}`, 'require_certificate true');
  return [...lines, ...sharedLines, ...configLines];
}

/** Writes the broker's files to `directory` and returns the path of mosquitto.conf. */
export function writeMosquittoConfig(
  directory: string,
  listenersByPort: [number, ListenerOptions][],
  options: BrokerOptions,
): string {
  const lines = [
    // Started by root, Mosquitto would switch to a user that cannot read these files.
    `user ${userInfo().username}`,
    `allow_anonymous ${!options.logins}`,
    `persistence_location ${directory}/`,
    'max_queued_messages 0',
    'set_tcp_nodelay true',
  ];
  if (options.logins || options.deniedFilters) {
    const securityConfigPath = path.join(directory, 'dynamic-security.json');
    writeFileSync(securityConfigPath, JSON.stringify(createSecurityConfig(options)));
    lines.push(`plugin ${findPluginPath()}`, `plugin_opt_config_file ${securityConfigPath}`);
  }
  // Some options, such as `max_qos`, apply to the listener above them, so each listener repeats them all.
  for (const [port, listener] of listenersByPort) {
    lines.push(...getListenerLines(port, listener, options.configLines ?? []));
  }

  const configPath = path.join(directory, 'mosquitto.conf');
  writeFileSync(configPath, `${lines.join('\n')}\n`);
  return configPath;
}
