import { FlashList } from '@shopify/flash-list';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { formatByteCount } from '../../services/formatting';
import type { Message } from '../../types/topics';
import { PayloadPreview } from '../payloads/PayloadPreview';
import { createThemedStyles } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';
import { formatShortReceivedTime } from './formatReceivedTime';

interface HistoryRowProps {
  message: Message;
  isSelected: boolean;
  onOpen: (message: Message) => void;
}

const HistoryRow = memo(function HistoryRow({ message, isSelected, onOpen }: HistoryRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      feedback="highlight"
      accessibilityHint={isSelected ? 'The open message' : undefined}
      onPress={() => onOpen(message)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={styles.heading}>
        <AppText variant="label" isTabular>
          {formatShortReceivedTime(message.receivedAt)}
        </AppText>
        {message.retain && <Badge label="Retained" />}
        <AppText variant="secondary" isTabular style={styles.facts}>
          QoS {message.qos} · {formatByteCount(message.size)}
        </AppText>
      </View>
      <PayloadPreview message={message} />
    </Touchable>
  );
});

interface HistoryTabProps {
  /** Oldest first. */
  history: readonly Message[];
  selectedMessage: Message;
  onOpen: (message: Message) => void;
}

/** The topic's stored messages, newest first. The list holds still once it is scrolled. */
export function HistoryTab({ history, selectedMessage, onOpen }: HistoryTabProps): ReactNode {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  const messages = useMemo(() => [...history].reverse(), [history]);
  return (
    <View style={styles.list}>
      <FlashList
        data={messages}
        extraData={selectedMessage}
        keyExtractor={(message) => String(message.id)}
        maintainVisibleContentPosition={{ disabled: !isScrolled }}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.sm)}
        renderItem={({ item }) => (
          <HistoryRow message={item} isSelected={item === selectedMessage} onOpen={onOpen} />
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, borderTopColor: colors.border, borderTopWidth: 1 },
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  selectedRow: { backgroundColor: colors.accentBackground },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: 22,
  },
  facts: { marginLeft: 'auto' },
}));
