import type { BrokerSettings } from '../../types/broker';
import type { ParsedCertificate } from '../../types/certificates';
import type { TestReport } from '../../types/connectionTest';
import type { AppDependencies } from '../../types/dependencies';
import type { ConnectionFailure, ConnectOptions } from '../../types/mqtt';
import type { TlsOptions } from '../../types/transport';
import { parseCertificate } from '../certificates/parseCertificate';
import { createClientId } from '../identifiers';
import { buildConnectOptions } from '../mqtt/buildConnectOptions';
import { MqttError, toConnectionFailure } from '../mqtt/MqttError';
import { findFixes } from './findFixes';
import { createPortProbes } from './portProbes';
import { StepRecorder } from './StepRecorder';

export interface ConnectionTestOptions {
  dependencies: Pick<AppDependencies, 'openSocket' | 'createMqttClient' | 'networkMonitor'>;
  settings: BrokerSettings;
  /** `null` when the stored password cannot be read. */
  password: string | null | undefined;
  /** Signs in with `settings.clientId`, which disconnects any client that uses it. */
  usesOwnClientId: boolean;
  loadTlsOptions(settings: BrokerSettings): Promise<TlsOptions | undefined>;
  signal: AbortSignal;
  /** Called synchronously with the first report, and never after `signal` is aborted. */
  onReport(report: TestReport): void;
}

/** The test leaves no session and no last will on the broker. */
function createTestSettings(settings: BrokerSettings, usesOwnClientId: boolean): BrokerSettings {
  const clientId = usesOwnClientId ? settings.clientId : createClientId();
  return { ...settings, clientId, cleanStart: true, sessionExpirySec: undefined, will: undefined };
}

/** A certificate that cannot be parsed is left out of the report, whose steps still stand. */
function parseServerCertificate([der]: Uint8Array[] = []): ParsedCertificate | undefined {
  try {
    return der && parseCertificate(der);
  } catch {
    return undefined;
  }
}

/** Connects once with a client of its own, subscribes to each filter and disconnects. Never rejects. */
export async function runConnectionTest(options: ConnectionTestOptions): Promise<void> {
  const { dependencies, settings, password, usesOwnClientId, signal } = options;
  const client = dependencies.createMqttClient(dependencies.openSocket);
  const recorder = new StepRecorder(settings, (steps) => updateReport({ steps }));
  const hasPassword = password !== undefined;
  let report: TestReport = {
    status: 'running',
    settings,
    hasPassword,
    usesOwnClientId,
    steps: [],
    fixes: [],
  };
  let tls: TlsOptions | undefined;
  let connectionLoss: ConnectionFailure | undefined;

  function updateReport(changes: Partial<TestReport>): void {
    report = { ...report, ...changes };
    if (!signal.aborted) options.onReport(report);
  }

  function getConnectOptions(): ConnectOptions {
    const testSettings = createTestSettings(settings, usesOwnClientId);
    return buildConnectOptions({ settings: testSettings, password: password ?? undefined, tls });
  }

  async function checkNetwork(): Promise<void> {
    const networkType = await dependencies.networkMonitor.getNetworkType();
    updateReport({ networkType });
    if (networkType === 'none') throw new MqttError('noNetwork', 'networkType is none');
    recorder.finishStep();
  }

  async function signIn(): Promise<void> {
    if (password === null) throw new MqttError('passwordMissing', 'the stored password cannot be read');
    tls = await options.loadTlsOptions(settings);
    if (signal.aborted) throw new MqttError('notConnected', 'the test was canceled');

    const connectOptions = getConnectOptions();
    recorder.restartClock();
    await client.connect({
      ...connectOptions,
      transport: {
        ...connectOptions.transport,
        onSocketOpen({ tcpConnectMs, peerCertificates }) {
          recorder.finishStep({ durationMs: tcpConnectMs });
          if (settings.tls) recorder.finishStep();
          updateReport({ serverCertificate: parseServerCertificate(peerCertificates) });
        },
        onTransportOpen() {
          if (settings.transport === 'ws') recorder.finishStep();
        },
      },
    });
    recorder.finishStep();
  }

  async function subscribeToFilters(): Promise<void> {
    for (const { filter, qos } of settings.subscriptions) {
      const subscribeResult = await client.subscribe(filter, qos);
      recorder.finishStep({
        status: subscribeResult.status === 'granted' ? 'passed' : 'failed',
        subscribeResult,
      });
    }
  }

  client.on('error', (failure) => (connectionLoss = failure));
  signal.addEventListener('abort', () => void client.disconnect());
  updateReport({ steps: recorder.steps });
  try {
    await checkNetwork();
    await signIn();
    await subscribeToFilters();
  } catch (error) {
    // After a loss between two steps, the next step knows only that it is not connected.
    const failure = connectionLoss ?? toConnectionFailure(error);
    recorder.fail(failure);
    updateReport({
      serverCertificate: report.serverCertificate ?? parseServerCertificate(failure.peerCertificates),
    });
  }
  await client.disconnect();

  if (report.steps.every(({ status }) => status === 'passed')) {
    updateReport({ status: 'passed' });
  } else if (!signal.aborted) {
    const probes = createPortProbes(dependencies.openSocket, { ...getConnectOptions().transport, signal });
    updateReport({ status: 'failed', fixes: await findFixes(report, probes) });
  }
}
