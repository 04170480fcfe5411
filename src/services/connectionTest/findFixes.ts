import type { BrokerSettings } from '../../types/broker';
import type { TestFix, TestReport } from '../../types/connectionTest';
import type { ConnectionFailure } from '../../types/mqtt';
import type { PortProbes } from './portProbes';

const EDIT_SETTINGS: TestFix = { kind: 'editSettings' };
const DISABLE_TLS: TestFix = { kind: 'disableTls', changes: { tls: false } };

/** An upgrade that is refused for lack of a login says nothing about the path. */
const HTTP_AUTHORIZATION_STATUSES = [401, 407];

function createVersionFix({ mqttVersion }: BrokerSettings): TestFix {
  return { kind: 'changeVersion', changes: { mqttVersion: mqttVersion === '5' ? '3.1.1' : '5' } };
}

function createSubscriptionFix({ subscriptions }: BrokerSettings, filters: (string | undefined)[]): TestFix {
  const remainingSubscriptions = subscriptions.filter(({ filter }) => !filters.includes(filter));
  // Removing every filter would connect to a broker and show nothing.
  return remainingSubscriptions.length === 0
    ? EDIT_SETTINGS
    : { kind: 'removeSubscriptions', changes: { subscriptions: remainingSubscriptions } };
}

/** A port that speaks another protocol just closes or stays silent, so probes must tell which one. */
async function findProtocolFix(
  failure: ConnectionFailure,
  settings: BrokerSettings,
  probes: PortProbes,
): Promise<TestFix> {
  if (!settings.tls && (await probes.detectTls())) return { kind: 'enableTls', changes: { tls: true } };
  if (HTTP_AUTHORIZATION_STATUSES.includes(failure.httpStatus ?? 0)) return EDIT_SETTINGS;

  const wsPath = await probes.findWebSocketPath();
  if (wsPath && settings.transport === 'tcp')
    return { kind: 'useWebSocket', changes: { transport: 'ws', wsPath } };
  const isUpgradeFailure = failure.code === 'webSocketUpgradeRefused' || failure.code === 'notWebSocketPort';
  if (wsPath && isUpgradeFailure && wsPath !== settings.wsPath)
    return { kind: 'changePath', changes: { wsPath } };
  if (failure.code === 'notWebSocketPort') return { kind: 'useTcp', changes: { transport: 'tcp' } };

  // Some MQTT 3.1.1 brokers close on an MQTT 5 CONNECT without sending a return code.
  const mayLackVersion5 = failure.code === 'closedBeforeConnack' && settings.mqttVersion === '5';
  return mayLackVersion5 ? createVersionFix(settings) : EDIT_SETTINGS;
}

/** Returns what the user can do about the failed steps of `report`, the most promising fix first. */
export async function findFixes(report: TestReport, probes: PortProbes): Promise<TestFix[]> {
  const { settings, steps, serverCertificate } = report;
  const failedSteps = steps.filter(({ status }) => status === 'failed');
  const { kind, failure } = failedSteps[failedSteps.length - 1];
  if (!failure || failure.code === 'closedAfterSubscribe') {
    return [
      createSubscriptionFix(
        settings,
        failedSteps.map(({ filter }) => filter),
      ),
    ];
  }

  const trustFixes: TestFix[] = serverCertificate ? [{ kind: 'trustCertificate' }] : [];
  switch (failure.code) {
    case 'noNetwork':
      return [];
    case 'localNetworkDenied':
      return [{ kind: 'allowLocalNetwork' }];
    case 'certificateUntrusted':
      return [{ kind: 'importCa' }, ...trustFixes];
    case 'certificateNameMismatch':
      return [...trustFixes, { kind: 'importCa' }];
    case 'clientCertificateRequired':
    case 'clientCertificateRejected':
      return [{ kind: 'chooseIdentity' }];
    case 'notTlsPort':
      return [DISABLE_TLS];
    case 'timeout':
      // A plain listener may take the ClientHello for the start of a long packet, and wait.
      return kind === 'certificate' ? [EDIT_SETTINGS, DISABLE_TLS] : [EDIT_SETTINGS];
    case 'unsupportedVersion':
      return [createVersionFix(settings)];
    case 'notWebSocketPort':
    case 'webSocketUpgradeRefused':
    case 'notMqttPort':
    case 'closedBeforeConnack':
    case 'connackTimeout':
      return [await findProtocolFix(failure, settings, probes)];
    default:
      return [EDIT_SETTINGS];
  }
}
