import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../services/formatting';
import type { RetainedList } from '../../services/retained/listRetainedMessages';
import type { MqttMessage } from '../../types/mqtt';
import { goBack } from '../navigation/goBack';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { MessageChecklist } from './MessageChecklist';

interface ClearReviewProps {
  list: RetainedList;
  onClear: (messages: MqttMessage[]) => void;
}

/** The confirmation: it lists every topic that would be cleared. */
export function ClearReview({ list: { messages, isTruncated }, onClear }: ClearReviewProps): ReactNode {
  if (messages.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        title="Nothing is retained here"
        message="The broker holds no retained message for these topics."
      >
        <Button label="Done" variant="secondary" onPress={goBack} />
      </EmptyState>
    );
  }

  return (
    <MessageChecklist
      messages={messages}
      defaultMessages={messages}
      header={
        <>
          <Banner tone="warning">
            Clearing deletes these from the broker, for every client. Subscribers will receive an empty
            message on each topic.
          </Banner>
          {isTruncated && (
            <Banner tone="neutral">
              The broker holds more than fits in this list. Clear these, then look again.
            </Banner>
          )}
        </>
      }
      renderActions={(selectedMessages) => (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={`Clear ${formatCount(selectedMessages.length, 'message')}`}
          disabled={selectedMessages.length === 0}
          onPress={() => onClear(selectedMessages)}
          style={styles.action}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
