import { formatAddress } from '../../services/formatting';
import { splitWebSocketPath } from '../../types/brokerSchema';
import type { ParsedCertificate } from '../../types/certificates';
import type { TestReport, TestStep } from '../../types/connectionTest';
import { formatFingerprint } from '../certificates/certificateText';
import { describeStep } from './describeStep';

function formatStep(step: TestStep, report: TestReport): string {
  const { title, cause, detail } = describeStep(step, report);
  const duration = step.durationMs === undefined ? '' : ` (${step.durationMs} ms)`;
  const technicalDetail = step.failure && `${step.failure.code}: ${step.failure.message}`;
  return [`[${step.status}] ${title}${duration}`, cause, detail, technicalDetail]
    .filter(Boolean)
    .join('\n  ');
}

function formatCertificate(certificate: ParsedCertificate): string {
  return [
    'Server certificate',
    `Subject: ${certificate.subject}`,
    `Names: ${[...certificate.dnsNames, ...certificate.ipAddresses].join(', ')}`,
    `Issuer: ${certificate.issuer}`,
    `Valid: ${certificate.notBefore} to ${certificate.notAfter}`,
    `SHA-256: ${formatFingerprint(certificate.sha256)}`,
  ].join('\n  ');
}

/** Some services take an access token as the username or in the path's query, so both are hidden. */
function hideSecrets(report: TestReport): TestReport {
  const { username, wsPath } = report.settings;
  const { path, query } = splitWebSocketPath(wsPath);
  const settings = {
    ...report.settings,
    username: username && '(hidden)',
    wsPath: query === '' ? path : `${path}?(hidden)`,
  };
  return { ...report, settings };
}

/** Returns the report as text for a forum post or a ticket. */
export function formatReport(fullReport: TestReport): string {
  const report = hideSecrets(fullReport);
  const { settings, serverCertificate } = report;
  const transport = settings.transport === 'ws' ? `WebSocket ${settings.wsPath}` : 'TCP';
  const security = settings.tls ? `TLS (${settings.validation})` : 'no TLS';
  return [
    `Topicscope connection test: ${report.status}`,
    `${formatAddress(settings)}, ${transport}, ${security}, MQTT ${settings.mqttVersion}`,
    '',
    ...report.steps.map((step) => formatStep(step, report)),
    ...(serverCertificate ? ['', formatCertificate(serverCertificate)] : []),
  ].join('\n');
}
