import { FlashList } from '@shopify/flash-list';
import { millisecondsInSecond } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { comparePayloads } from '../../services/changes/comparePayloads';
import { formatCount } from '../../services/formatting';
import type { Message } from '../../types/topics';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { CardSegment } from '../ui/CardSegment';
import { EmptyState } from '../ui/EmptyState';
import { ChangeRow } from './ChangeRow';

interface ChangeListProps {
  message: Message;
  previousMessage: Message;
}

function describeInterval({ receivedAt: previousTime }: Message, { receivedAt: time }: Message): string {
  const intervalMs = Math.max(Math.abs(time - previousTime), 1);
  return `${intervalMs < millisecondsInSecond ? `${intervalMs} ms` : formatDistanceStrict(time, previousTime)} earlier`;
}

export function ChangeList({ message, previousMessage }: ChangeListProps): ReactNode {
  const { changes, hasMoreChanges, isIdentical } = useMemo(
    () => comparePayloads(previousMessage.payload, message.payload),
    [previousMessage, message],
  );
  const interval = describeInterval(previousMessage, message);

  if (changes.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone="neutral"
        title="No changes"
        message={
          isIdentical
            ? `The payload is the same as in the previous message, ${interval}.`
            : `The values are the same as in the previous message, ${interval}. Only their order or formatting differs.`
        }
      />
    );
  }
  return (
    <FlashList
      data={changes}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText role="heading" variant="label" isTabular>
            {`${hasMoreChanges ? 'First ' : ''}${formatCount(changes.length, 'change')}`}
          </AppText>
          <AppText variant="secondary" isTabular>{`Previous message: ${interval}`}</AppText>
        </View>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === changes.length - 1}>
          <ChangeRow change={item} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    padding: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
