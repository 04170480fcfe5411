import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { useAppStore } from '../app/useAppStore';
import { useReportFailure } from '../dialogs/useToast';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { BrokerListItem, DRAG_DELAY_MS } from './BrokerListItem';

/** The pan starts just after the card's long press, so that it does not take scrolls and swipes. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

export function BrokerList(): ReactNode {
  const brokers = useAppStore('brokerStore', (state) => state.brokers);
  const moveBroker = useAppStore('brokerStore', (state) => state.moveBroker);
  const reportFailure = useReportFailure();
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);

  return (
    <ReorderableList
      data={brokers}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <BrokerListItem broker={item} />}
      onReorder={({ from, to }) => reportFailure(moveBroker(from, to), 'Could not save the new order')}
      panGesture={panGesture}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingBottom: SPACING.md },
});
