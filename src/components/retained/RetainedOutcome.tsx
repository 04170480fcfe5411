import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount, formatNumber } from '../../services/formatting';
import type { PublishReport, Refusal } from '../../services/retained/publishRetained';
import { isCommandTopic, isRestorable } from '../../services/retained/retainedRules';
import { formatTopic } from '../../services/topics/formatTopic';
import type { Broker } from '../../types/broker';
import type { MqttMessage } from '../../types/mqtt';
import { describeFailure } from '../connection/describeFailure';
import { useDialogs } from '../dialogs/useDialogs';
import { goBack } from '../navigation/goBack';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { MessageChecklist } from './MessageChecklist';

const MAX_LISTED_REFUSAL_COUNT = 100;

interface RetainedOutcomeProps {
  name: 'cleared' | 'restored';
  report: PublishReport;
  totalCount: number;
  broker: Broker;
  clearedMessages: MqttMessage[];
  onRestore: (messages: MqttMessage[]) => void;
}

function RefusalList({ refusals, broker }: { refusals: Refusal[]; broker: Broker }): ReactNode {
  const unlistedCount = refusals.length - MAX_LISTED_REFUSAL_COUNT;
  return (
    <Section footer={unlistedCount > 0 ? `And ${formatNumber(unlistedCount)} more.` : undefined}>
      {refusals.slice(0, MAX_LISTED_REFUSAL_COUNT).map(({ message, failure }) => (
        <Row
          key={message.topic}
          label={formatTopic(message.topic)}
          detail={
            failure
              ? describeFailure(failure, broker).detail
              : 'Still retained. This account may not publish here.'
          }
        />
      ))}
    </Section>
  );
}

function RestoreChecklist({
  messages,
  onRestore,
  onCancel,
}: {
  messages: MqttMessage[];
  onRestore: (messages: MqttMessage[]) => void;
  onCancel: () => void;
}): ReactNode {
  return (
    <MessageChecklist
      messages={messages}
      defaultMessages={messages.filter(({ topic }) => !isCommandTopic(topic))}
      header={
        <Banner tone="neutral">
          Each selected value is published again, retained. Commands are left out, because sending one
          operates the device.
        </Banner>
      }
      renderActions={(selectedMessages) => (
        <>
          <Button label="Cancel" variant="neutral" onPress={onCancel} />
          <Button
            label={`Restore ${formatCount(selectedMessages.length, 'message')}`}
            disabled={selectedMessages.length === 0}
            onPress={() => onRestore(selectedMessages)}
            style={styles.action}
          />
        </>
      )}
    />
  );
}

export function RetainedOutcome({
  name,
  report,
  totalCount,
  broker,
  clearedMessages,
  onRestore,
}: RetainedOutcomeProps): ReactNode {
  const dialogs = useDialogs();
  const [isChoosing, setIsChoosing] = useState(false);
  const { sentMessages, refusals, failure } = report;
  const restorableMessages = clearedMessages.filter(isRestorable);
  const isComplete = sentMessages.length === totalCount && !failure;

  function showRefusals(): void {
    void dialogs.showSheet({
      title: 'Refused by the broker',
      renderContent: () => <RefusalList refusals={refusals} broker={broker} />,
    });
  }

  if (isChoosing) {
    return (
      <RestoreChecklist
        messages={restorableMessages}
        onRestore={onRestore}
        onCancel={() => setIsChoosing(false)}
      />
    );
  }
  const countText = isComplete
    ? formatCount(totalCount, 'message')
    : `${formatNumber(sentMessages.length)} of ${formatNumber(totalCount)}`;
  return (
    <EmptyState
      icon={isComplete ? 'checkmark-circle' : 'warning'}
      tone={isComplete ? 'success' : 'warning'}
      title={`${countText} ${name}`}
      message={
        restorableMessages.length > 0
          ? 'Cleared values can be restored until you leave this screen.'
          : undefined
      }
    >
      {failure && (
        <Banner tone="error">
          {describeFailure(failure, broker).title}. The last messages may not have reached the broker.
        </Banner>
      )}
      {refusals.length > 0 && (
        <Banner tone="warning" action={{ label: 'Show', onPress: showRefusals }}>
          The broker refused {formatCount(refusals.length, 'message')}
        </Banner>
      )}
      <Button label="Done" onPress={goBack} />
      {restorableMessages.length > 0 && (
        <Button
          label="Restore"
          icon="arrow-undo-outline"
          variant="secondary"
          onPress={() => setIsChoosing(true)}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
