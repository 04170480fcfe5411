import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useReorderableDrag } from 'react-native-reorderable-list';

import type { Broker } from '../../types/broker';
import type { MenuItem } from '../dialogs/MenuContent';
import { useDialogs } from '../dialogs/useDialogs';
import { useColors } from '../theme/ThemeContext';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING, TONE_COLORS } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { playHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { BrokerCard } from './BrokerCard';
import { useBrokerActions } from './useBrokerActions';

export const DRAG_DELAY_MS = 400;

function SwipeAction({ item, onPress }: { item: MenuItem; onPress: () => void }): ReactNode {
  const { foreground, background } = TONE_COLORS[item.isDestructive ? 'error' : 'accent'];
  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor: useColors()[background] }]}>
      {item.icon && <Icon name={item.icon} color={foreground} />}
      <AppText
        variant="badge"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {item.label}
      </AppText>
    </Touchable>
  );
}

/** A broker's card with its gestures: swipe for actions, and long-press to drag. */
export function BrokerListItem({ broker }: { broker: Broker }): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const startDrag = useReorderableDrag();
  const dialogs = useDialogs();
  const { openBroker, swipeItems, menuItems } = useBrokerActions(broker);

  function renderSwipeActions(): ReactNode {
    // The container keeps its width while it is empty, since the swipe distance is measured from it.
    return (
      <View style={[styles.actions, { width: swipeItems.length * ACTION_WIDTH }]}>
        {isSwiped &&
          swipeItems.map((item) => (
            <SwipeAction
              key={item.label}
              item={item}
              onPress={() => {
                swipeable.current?.close();
                item.onPress();
              }}
            />
          ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      renderRightActions={renderSwipeActions}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={styles.card}
    >
      <BrokerCard
        broker={broker}
        onPress={() => !isSwiped && openBroker()}
        onLongPress={() => {
          playHaptic('selection');
          startDrag();
        }}
        delayLongPress={DRAG_DELAY_MS}
        onMenuPress={() => dialogs.showMenu({ title: broker.name, items: menuItems })}
      />
    </ReanimatedSwipeable>
  );
}

const ACTION_WIDTH = 84;

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  actions: { flexDirection: 'row', gap: 6, paddingRight: SPACING.lg, paddingVertical: 6 },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
