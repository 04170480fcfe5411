import { runConnectionTest } from '../../src/services/connectionTest/runConnectionTest';
import type { BrokerSettings } from '../../src/types/broker';
import type { TestReport } from '../../src/types/connectionTest';
import type { TlsOptions } from '../../src/types/transport';
import { createTlsOptions } from '../certificates/brokers/brokerCertificates';
import { createBrokerSettings } from './createBrokerSettings';
import { createTestDependencies } from './createTestDependencies';

/** Runs a connection test to its end. With TLS it trusts the test CA, unless `tlsOptions` differs. */
export async function testConnection(
  overrides: Partial<BrokerSettings>,
  { password, tlsOptions }: { password?: string | null; tlsOptions?: Partial<TlsOptions> } = {},
): Promise<TestReport> {
  const reports: TestReport[] = [];
  await runConnectionTest({
    dependencies: createTestDependencies().dependencies,
    settings: createBrokerSettings(overrides),
    password,
    usesOwnClientId: false,
    loadTlsOptions: async ({ tls }) => (tls ? createTlsOptions(tlsOptions) : undefined),
    signal: new AbortController().signal,
    onReport: (report) => reports.push(report),
  });
  return reports[reports.length - 1];
}

/** Returns one text per step, such as `signIn failed: badCredentials`. */
export function summarizeSteps({ steps }: TestReport): string[] {
  return steps.map(({ kind, status, failure }) => `${kind} ${status}${failure ? `: ${failure.code}` : ''}`);
}
