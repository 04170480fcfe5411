import type { BrokerSettings } from '../../types/broker';
import type { TestStep, TestStepKind } from '../../types/connectionTest';
import type { ConnectionFailure } from '../../types/mqtt';

/** These are found before the socket opens, but belong to a later step. */
const STEP_KIND_BY_FAILURE: Partial<Record<ConnectionFailure['code'], TestStepKind>> = {
  certificateMissing: 'certificate',
  passwordMissing: 'signIn',
};

function createSteps({ tls, transport, subscriptions }: BrokerSettings): TestStep[] {
  const kinds: TestStepKind[] = ['network', 'reach'];
  if (tls) kinds.push('certificate');
  if (transport === 'ws') kinds.push('webSocket');
  kinds.push('signIn');
  return [
    ...kinds.map((kind): TestStep => ({ kind, status: kind === 'network' ? 'running' : 'pending' })),
    ...subscriptions.map(({ filter }): TestStep => ({ kind: 'subscribe', status: 'pending', filter })),
  ];
}

/** Advances through a connection test's steps in order, and times each one. */
export class StepRecorder {
  steps: readonly TestStep[];
  private stepIndex = 0;
  private stepStartedAt = Date.now();

  constructor(
    settings: BrokerSettings,
    private readonly onChange: (steps: readonly TestStep[]) => void,
  ) {
    this.steps = createSteps(settings);
  }

  /** Leaves the time so far out of the running step's duration. */
  restartClock(): void {
    this.stepStartedAt = Date.now();
  }

  /** Ends the running step and starts the next. A `durationMs` leaves the remaining time to the next. */
  finishStep(result: Partial<TestStep> = {}): void {
    const durationMs = result.durationMs ?? Math.max(Date.now() - this.stepStartedAt, 0);
    const finishedIndex = this.stepIndex;
    this.stepStartedAt += durationMs;
    this.stepIndex += 1;
    this.updateSteps((step, index) => {
      if (index === finishedIndex) return { ...step, status: 'passed', durationMs, ...result };
      return index === this.stepIndex ? { ...step, status: 'running' } : step;
    });
  }

  /** Ends the test: one step gets `failure`, and those that did not run are skipped. */
  fail(failure: ConnectionFailure): void {
    if (this.steps[this.stepIndex].kind === 'reach' && failure.tcpConnectMs !== undefined) {
      this.finishStep({ durationMs: failure.tcpConnectMs });
    }
    const laterKind = STEP_KIND_BY_FAILURE[failure.code];
    const failedIndex = laterKind ? this.steps.findIndex(({ kind }) => kind === laterKind) : this.stepIndex;
    const durationMs = laterKind ? undefined : Math.max(Date.now() - this.stepStartedAt, 0);
    this.updateSteps((step, index) => {
      if (index === failedIndex) return { ...step, status: 'failed', durationMs, failure };
      return index < this.stepIndex ? step : { ...step, status: 'skipped' };
    });
  }

  private updateSteps(getNextStep: (step: TestStep, index: number) => TestStep): void {
    this.steps = this.steps.map(getNextStep);
    this.onChange(this.steps);
  }
}
