import type { TestFix, TestReport, TestStep, TestStepKind } from '../../types/connectionTest';
import type { NetworkType } from '../../types/dependencies';
import type { ConnectionFailure } from '../../types/mqtt';
import type { CertificateValidation } from '../../types/transport';
import { describeFailure } from '../connection/describeFailure';
import { describeReasonCode } from '../connection/describeReasonCode';

export interface StepDescription {
  title: string;
  /** Set on a failed step. */
  cause?: string;
  detail?: string;
}

const TITLES: Record<TestStepKind, string> = {
  network: 'Network',
  reach: 'Reach the broker',
  certificate: 'Check its certificate',
  webSocket: 'Open the WebSocket',
  signIn: 'Sign in',
  subscribe: 'Subscribe to',
};

const NETWORK_LABELS: Record<NetworkType, string> = {
  none: 'None',
  wifi: 'Wi-Fi',
  cellular: 'Mobile data',
  ethernet: 'Ethernet',
  other: 'Connected',
};

const VALIDATION_RESULTS: Record<CertificateValidation, string> = {
  full: 'Signed by an authority that this device trusts',
  selfSigned: 'Trusted through a certificate that you imported',
  insecure: 'Not checked. Any certificate is accepted.',
};

/** What a probe has found out, which says more than the closed socket did. */
const DIAGNOSES: Partial<Record<TestFix['kind'], Omit<StepDescription, 'title'>>> = {
  enableTls: { cause: 'This port uses TLS', detail: 'TLS is turned off for this broker.' },
  useWebSocket: { cause: 'This port uses WebSocket', detail: 'The transport is set to TCP.' },
};

function describePassedStep(
  { kind, subscribeResult }: TestStep,
  { settings, networkType }: TestReport,
): string | undefined {
  switch (kind) {
    case 'network':
      return networkType && NETWORK_LABELS[networkType];
    case 'reach':
      return `Port ${settings.port} is open`;
    case 'certificate':
      return VALIDATION_RESULTS[settings.validation];
    case 'webSocket':
      return `Accepted at ${settings.wsPath}`;
    case 'signIn':
      return `Accepted${settings.username ? ` as ${settings.username}` : ''} with MQTT ${settings.mqttVersion}`;
    case 'subscribe':
      return subscribeResult?.status === 'granted'
        ? `Granted at QoS ${subscribeResult.grantedQos}`
        : undefined;
  }
}

function describeCause(
  failure: ConnectionFailure,
  { fixes, settings }: TestReport,
): Omit<StepDescription, 'title'> {
  const { title, detail } = describeFailure(failure, settings);
  return DIAGNOSES[fixes[0]?.kind] ?? { cause: title, detail };
}

export function describeStep(step: TestStep, report: TestReport): StepDescription {
  const { kind, status, filter, failure, subscribeResult } = step;
  const title = filter === undefined ? TITLES[kind] : `${TITLES[kind]} ${filter}`;
  if (failure) return { title, ...describeCause(failure, report) };
  if (subscribeResult?.status === 'rejected') {
    return { title, cause: 'Rejected', detail: `${describeReasonCode(subscribeResult.reasonCode)}.` };
  }
  if (status === 'skipped') {
    const isPasswordUnsent = kind === 'signIn' && report.hasPassword;
    return { title, detail: isPasswordUnsent ? 'Not tried. Your password was not sent.' : 'Not tried' };
  }
  return { title, detail: status === 'passed' ? describePassedStep(step, report) : undefined };
}
