import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../services/formatting';
import { createLiveFeedStore } from '../../stores/liveFeedStore';
import type { BranchPath, Message } from '../../types/topics';
import { useAppStores } from '../app/useAppStore';
import { useScreenStore } from '../app/useScreenStore';
import { SPACING } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { LiveRow } from './LiveRow';

/** Scrolled further than this, the list holds still. */
const HOLD_OFFSET = 8;

interface LiveListProps {
  brokerId: string;
  path: BranchPath;
  filter: string;
  onOpenMessage: (topic: string, messageId: number) => void;
}

export function LiveList({ brokerId, path, filter, onOpenMessage }: LiveListProps): ReactNode {
  const { topicStore } = useAppStores();
  const list = useRef<FlashListRef<Message>>(null);
  const feedStore = useMemo(
    () => createLiveFeedStore(topicStore, { brokerId, path, filter }),
    [topicStore, brokerId, path, filter],
  );
  const { messages, waitingCount, setIsHeld } = useScreenStore(feedStore);

  function showNewest(): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setIsHeld(false);
  }

  if (messages?.length === 0) {
    return filter === '' ? (
      <EmptyState
        icon="pulse"
        title="No messages yet"
        message="Messages appear here in the order they arrive."
      />
    ) : (
      <EmptyState
        icon="funnel-outline"
        tone="neutral"
        title="Nothing matches this filter"
        message="A filter matches the whole topic. Use + for one level, and end with # for everything below."
      />
    );
  }

  // Rows are keyed by position, so that an update changes their text and mounts nothing.
  return (
    <View style={styles.container}>
      <Divider />
      <FlashList
        ref={list}
        data={messages}
        renderItem={({ item }) => <LiveRow message={item} onOpenMessage={onOpenMessage} />}
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={100}
        onScroll={({ nativeEvent }) => setIsHeld(nativeEvent.contentOffset.y > HOLD_OFFSET)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {waitingCount > 0 && (
        <Button
          icon="arrow-up"
          label={formatCount(waitingCount, 'new message')}
          onPress={showNewest}
          style={styles.newestButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  newestButton: {
    position: 'absolute',
    top: SPACING.md,
    alignSelf: 'center',
    borderRadius: SPACING.xl,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.25)',
  },
});
