import { Buffer } from 'buffer';

import { normalizeIpAddress } from '../certificates/ipAddress';
import {
  findPublishTopicProblem,
  findTopicFilterProblem,
  MAX_STRING_BYTE_COUNT,
} from '../mqtt/topicValidation';
import { TOPIC_PROBLEM_MESSAGES } from '../topics/topicProblemMessages';
import { brokerFormShape, type BrokerFormValues, splitAlpnProtocols } from './brokerForm';

const MAX_PORT = 65_535;
const MAX_KEEP_ALIVE_SEC = 65_535;
const MAX_SESSION_EXPIRY_SEC = 4_294_967_295;
const MAX_CONNECT_TIMEOUT_SEC = 300;

/** What every broker must accept (MQTT 3.1.1, section 3.1.3.1). */
const MAX_PORTABLE_CLIENT_ID_LENGTH = 23;

/** Underscores are not valid in DNS, but container and LAN names have them. */
const HOST_NAME_PATTERN = /^(?=.{1,254}$)[\w-]+(\.[\w-]+)*\.?$/;
const ALPN_PROTOCOL_PATTERN = /^[\x21-\x7e]{1,255}$/;

/** Messages by field path. A field without a problem has a falsy value. */
type FieldMessages = Record<string, string | false | undefined>;

function checkInteger(label: string, text: string, minimum: number, maximum: number): string | false {
  const isValid = /^\d+$/.test(text.trim()) && Number(text) >= minimum && Number(text) <= maximum;
  return !isValid && `${label} must be ${minimum}–${maximum}`;
}

function checkHost(text: string): string | false {
  const host = text.trim();
  if (host === '') return 'Enter a host name or IP address';
  if (normalizeIpAddress(host)) return false;
  if (/^[\d.]+$/.test(host)) return 'An IP address has four numbers from 0 to 255';
  return !HOST_NAME_PATTERN.test(host) && 'This is not a host name or IP address';
}

function checkLength(text: string): string | false {
  return Buffer.byteLength(text) > MAX_STRING_BYTE_COUNT && 'MQTT allows at most 65,535 bytes here';
}

function checkServer({ host, port, transport, wsPath }: BrokerFormValues): FieldMessages {
  return {
    host: checkHost(host),
    port: checkInteger('Port', port, 1, MAX_PORT),
    wsPath: transport === 'ws' && !wsPath.trim().startsWith('/') && 'Path must start with /',
  };
}

function checkTls({ validation, caCertIds, sniHost, alpnProtocols }: BrokerFormValues): FieldMessages {
  const isAlpnValid = splitAlpnProtocols(alpnProtocols).every((name) => ALPN_PROTOCOL_PATTERN.test(name));
  return {
    caCertIds: validation === 'selfSigned' && caCertIds.length === 0 && 'Choose or import a CA certificate',
    sniHost: sniHost.trim() !== '' && checkHost(sniHost),
    alpnProtocols: !isAlpnValid && 'Use ASCII names of up to 255 characters',
  };
}

function checkSignIn(values: BrokerFormValues): FieldMessages {
  const { mqttVersion, clientId, username, password, isPasswordRequired } = values;
  const isUsernameMissing = mqttVersion === '3.1.1' && password !== '' && username === '';
  const isPasswordMissing = isPasswordRequired && password === '';
  return {
    clientId: checkLength(clientId),
    username: isUsernameMissing ? 'MQTT 3.1.1 needs a username with a password' : checkLength(username),
    password: isPasswordMissing
      ? 'The saved password cannot be read. Enter it again.'
      : checkLength(password),
  };
}

function checkSubscriptions({ subscriptions }: BrokerFormValues): FieldMessages {
  const filters = subscriptions.map(({ filter }) => filter);
  return Object.fromEntries(
    filters.map((filter, index) => {
      const problem = findTopicFilterProblem(filter);
      const isRepeated = filters.indexOf(filter) < index;
      const message = problem
        ? TOPIC_PROBLEM_MESSAGES[problem]
        : isRepeated && 'This filter is already in the list';
      return [`subscriptions.${index}.filter`, message];
    }),
  );
}

function checkSession(values: BrokerFormValues): FieldMessages {
  const { mqttVersion, keepAliveSec, sessionExpirySec, connectTimeoutSec } = values;
  const hasSessionExpiry = mqttVersion === '5' && sessionExpirySec.trim() !== '';
  return {
    keepAliveSec: checkInteger('Keep-alive', keepAliveSec, 0, MAX_KEEP_ALIVE_SEC),
    sessionExpirySec:
      hasSessionExpiry && checkInteger('Session expiry', sessionExpirySec, 0, MAX_SESSION_EXPIRY_SEC),
    connectTimeoutSec: checkInteger('Timeout', connectTimeoutSec, 1, MAX_CONNECT_TIMEOUT_SEC),
  };
}

function checkWill({ will }: BrokerFormValues): FieldMessages {
  const problem = findPublishTopicProblem(will.topic);
  return {
    'will.topic': problem && TOPIC_PROBLEM_MESSAGES[problem],
    'will.payload': checkLength(will.payload),
  };
}

/** A field that the editor hides, such as the path without WebSocket, never blocks saving. */
export const brokerFormSchema = brokerFormShape.superRefine((values, context) => {
  const messages = {
    ...checkServer(values),
    ...(values.tls && checkTls(values)),
    ...checkSignIn(values),
    ...checkSubscriptions(values),
    ...checkSession(values),
    ...(values.hasWill && checkWill(values)),
  };
  for (const [path, message] of Object.entries(messages)) {
    if (message) context.addIssue({ code: 'custom', path: path.split('.'), message });
  }
});

/** Such spaces are legal and are sent as typed, but they are usually left over from pasting. */
export function getOuterSpaceWarning(text: string): string | undefined {
  return text === text.trim() ? undefined : 'Starts or ends with a space';
}

export function getClientIdWarning(
  values: Pick<BrokerFormValues, 'clientId' | 'mqttVersion'>,
): string | undefined {
  return values.mqttVersion === '3.1.1' && values.clientId.length > MAX_PORTABLE_CLIENT_ID_LENGTH
    ? `Some MQTT 3.1.1 brokers refuse more than ${MAX_PORTABLE_CLIENT_ID_LENGTH} characters`
    : getOuterSpaceWarning(values.clientId);
}
