import type { BrokerSettings } from './broker';
import type { ParsedCertificate } from './certificates';
import type { NetworkType } from './dependencies';
import type { ConnectionFailure, SubscribeResult } from './mqtt';

export type TestStepKind = 'network' | 'reach' | 'certificate' | 'webSocket' | 'signIn' | 'subscribe';

export interface TestStep {
  readonly kind: TestStepKind;
  readonly status: 'pending' | 'running' | 'passed' | 'failed' | 'skipped';
  readonly durationMs?: number;
  /** Set on `subscribe` steps. */
  readonly filter?: string;
  readonly subscribeResult?: SubscribeResult;
  /** Set on the step that ended the test. */
  readonly failure?: ConnectionFailure;
}

export type SettingsFixKind =
  | 'enableTls'
  | 'disableTls'
  | 'useWebSocket'
  | 'useTcp'
  | 'changeVersion'
  | 'changePath'
  | 'removeSubscriptions';

export interface SettingsFix {
  readonly kind: SettingsFixKind;
  readonly changes: Partial<BrokerSettings>;
}

/** A fix that needs more than a change of settings: a file, a confirmation or another screen. */
export interface InteractiveFix {
  readonly kind: 'importCa' | 'trustCertificate' | 'chooseIdentity' | 'allowLocalNetwork' | 'editSettings';
}

export type TestFix = SettingsFix | InteractiveFix;

/** Holds no password, so that any part of it may be shown. */
export interface TestReport {
  readonly status: 'running' | 'passed' | 'failed';
  readonly settings: BrokerSettings;
  readonly hasPassword: boolean;
  /** False when the test signed in with a generated client ID. */
  readonly usesOwnClientId: boolean;
  readonly steps: readonly TestStep[];
  readonly networkType?: NetworkType;
  readonly serverCertificate?: ParsedCertificate;
  /** The most promising one first. */
  readonly fixes: readonly TestFix[];
}
