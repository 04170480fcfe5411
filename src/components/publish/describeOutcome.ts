import type { Broker } from '../../types/broker';
import type { PublishResult } from '../../types/mqtt';
import type { PublishOutcome } from '../../types/templates';
import { describeFailure, type FailureDescription } from '../connection/describeFailure';
import type { Toast } from '../dialogs/useToast';

const RESULT_TITLES: Record<PublishResult, string> = {
  sent: 'Sent',
  acknowledged: 'Acknowledged',
  acknowledgedWithoutSubscribers: 'Acknowledged, no subscribers',
};

export function describeOutcome(outcome: PublishOutcome, broker: Broker | undefined): FailureDescription {
  if (outcome.status === 'invalid' || !broker) {
    return { title: 'Nothing was sent', detail: 'The message is not valid. Edit it and try again.' };
  }
  if (outcome.status === 'failed') {
    return describeFailure(outcome.failure, broker);
  }
  const detail =
    outcome.result === 'sent'
      ? `The message went out to ${broker.name}.`
      : `${broker.name} confirmed the message.`;
  return { title: RESULT_TITLES[outcome.result], detail };
}

export function createOutcomeToast(outcome: PublishOutcome, broker: Broker | undefined): Toast {
  const { title, detail } = describeOutcome(outcome, broker);
  if (outcome.status !== 'delivered') {
    return { tone: 'error', message: `${title}. ${detail}` };
  }
  return {
    tone: outcome.result === 'acknowledgedWithoutSubscribers' ? 'warning' : 'success',
    message: title,
  };
}
